/** The links with which the native app is opened. */
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** Calls back with the link that opened the app, and with each later one. Returns how to stop. */
export function watchLinks(onLink) {
  function take(url) {
    if (!url) return;
    // The system keeps the last link, and would give it again when the app's script restarts.
    clearInitialURL();
    onLink(url);
  }
  take(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
}
