/** The links with which the page is opened. */

/** Calls back with the link that opened the page, and with each later one. Returns how to stop. */
export function watchLinks(onLink) {
  function take() {
    const { href, hash, pathname } = window.location;
    if (!hash) return;
    // A reload or a bookmark must not bring the invite back.
    window.history.replaceState(window.history.state, '', pathname);
    onLink(href);
  }
  take();
  window.addEventListener('hashchange', take);
  return () => window.removeEventListener('hashchange', take);
}
