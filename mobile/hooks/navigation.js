/** Moving between tabs from anywhere, also from outside React. */
import { createNavigationContainerRef } from '@react-navigation/native';

/** The `ref` of the app's NavigationContainer. */
export const navigationRef = createNavigationContainerRef();

let requestedTab;

/**
 * Shows 'Home', 'Wallet', 'Dates', 'Health' or 'Settings'.
 * A call made before the tabs are up, as by a reminder that starts the app, waits for them.
 */
export function goToTab(tab) {
  if (navigationRef.isReady()) navigationRef.navigate(tab);
  else requestedTab = tab;
}

/** The name of the tab that is showing, if the tabs are up. */
export const readCurrentTab = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;

/** The tab that was asked for before the tabs were up, if any. It is given only once. */
export function takeRequestedTab() {
  const tab = requestedTab;
  requestedTab = undefined;
  return tab;
}
