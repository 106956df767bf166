/** A closed browser tab is never woken. */

export const defineRefresh = () => {};
export const enableRefresh = async () => {};
export const disableRefresh = async () => {};
