/** Moving between tabs from anywhere, also from outside React. */
import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/**
 * Shows a tab: Home, Wallet, Dates, Health or Settings. Its screen gets `route.params`.
 * A call made before the tabs are up, as by a reminder that starts the app, waits for them.
 */
export function goToTab(name, params) {
  waiting = navigationRef.isReady() ? null : [name, params];
  if (!waiting) navigationRef.navigate(name, params);
}

/** Makes the move that was waiting for the tabs. */
export function resumeNavigation() {
  if (waiting) goToTab(...waiting);
}
