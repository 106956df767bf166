/** Browsers offer only a coarse buzz, so the web app gives no touch feedback. */

export const feelChoice = () => {};
export const feelOutcome = () => {};
