/** The native app is on the home screen already, and the system keeps its storage. */

export const phoneBrowser = null;

export async function askToKeepStorage() {}
