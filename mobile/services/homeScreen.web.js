/** Whether the page is in a phone's browser, from where it can be added to the home screen. */

function findPhoneBrowser() {
  if (window.matchMedia('(display-mode: standalone)').matches) return null;
  const { userAgent, maxTouchPoints } = navigator;
  // An iPad calls itself a Mac.
  if (/iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 0) return 'iphone';
  return /Android/.test(userAgent) ? 'android' : null;
}

/** 'iphone' or 'android'; null on a computer, and in the app that was added. */
export const phoneBrowser = findPhoneBrowser();

/** Asks the browser not to clear the cache and the unsent changes when it runs short of room. */
export async function askToKeepStorage() {
  await navigator.storage?.persist();
}
