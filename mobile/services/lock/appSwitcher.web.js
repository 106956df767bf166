/** A page cannot ask the system to hide it, so the app's own cover is all that there is. */

export const hideInAppSwitcher = async () => {};
