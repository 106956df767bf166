/** An installed web app's shortcuts are in its manifest, and each opens the page as `/?open=ID`. */

/** A page cannot change its manifest's shortcuts. */
export async function setShortcuts() {}

/** Calls back with the id that opened the page, once. Returns how to stop. */
export function watchShortcuts(onShortcut) {
  const url = new URL(window.location);
  const id = url.searchParams.get('open');
  if (id) {
    // A reload must not open the form again.
    url.searchParams.delete('open');
    window.history.replaceState(window.history.state, '', url);
    onShortcut(id);
  }
  return () => {};
}
