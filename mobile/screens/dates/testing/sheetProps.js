/** What this folder's sheets cannot open without, for the test that opens them all. */
export default ({ id }) => ({
  dateDetail: { id },
  dateLinks: { id },
  dateMemory: { id },
  dateMove: { id },
});
