/** Whether the page is in front ('active'), has lost focus ('inactive') or is hidden ('background'). */

/** The presence at this moment. */
export const readPresence = () => (document.hidden ? 'background' : 'active');

/** Calls back with each new presence. */
export function watchPresence(listener) {
  const report = () => listener(readPresence());
  document.addEventListener('visibilitychange', report);
  window.addEventListener('focus', report);
  // A phone may take the switcher's picture before it calls the page hidden. Focus that moves into
  // one of the page's own frames is also a blur, but leaves `hasFocus` true.
  window.addEventListener('blur', () => {
    if (!document.hidden && !document.hasFocus()) listener('inactive');
  });
}
