/** A date's photos. */
export default {};

export const errors = {};
