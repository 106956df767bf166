/** The screen lock. */
export default {};

export const errors = {};
