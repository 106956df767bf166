/** This feature's named changes. */
export default {};
