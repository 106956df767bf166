/** Other browser tabs share the session and the queue through localStorage. */

/** Calls back when another tab changes either, and when this one comes to the front. */
export function watchOtherTabs(listener) {
  window.addEventListener('storage', () => listener());
  document.addEventListener('visibilitychange', () => document.hidden || listener());
}
