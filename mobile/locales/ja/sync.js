/** Needs a look, and the state of sync. */
export default {};
