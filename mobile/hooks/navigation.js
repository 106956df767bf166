/** Which tab is showing, and moving between tabs from anywhere, also from outside React. */
import { create } from 'zustand';

export const TABS = ['Home', 'Wallet', 'Dates', 'Health', 'Settings'];

/** `tab` follows the navigator; `move` names a tab that it has yet to go to. */
export const useTabStore = create(() => ({ tab: 'Home', move: null }));

/**
 * Shows one of TABS.
 * A call made before the tabs are up, as by a reminder that starts the app, waits for them.
 */
export const goToTab = (tab) => useTabStore.setState({ tab, move: tab });

/** Notes where the navigator now is. */
export const arriveAt = (tab) => useTabStore.setState({ tab, move: null });
