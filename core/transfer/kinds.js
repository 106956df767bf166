/** This feature's kinds of record. */
export default {};
