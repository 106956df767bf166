/** A native app is updated through its store, so it neither hears of a release nor loads one. */

export const watchForUpdate = () => () => {};

export const loadUpdate = null;
