/** A phone runs one copy of the app, so there are no other tabs to hear from. */
export const watchOtherTabs = () => {};
