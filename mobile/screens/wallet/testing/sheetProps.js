/** What this folder's sheets cannot open without, for the test that opens them all. */
export default ({ today }) => ({ report: { month: today.slice(0, 7) } });
