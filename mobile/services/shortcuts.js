/** The menu that a long press on the app's icon opens. Expo Go has none, and these do nothing. */
import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

// Android takes only icons that are built into the app, and shows the app's own without one.
const ICONS = Platform.OS === 'ios' ? { expense: 'symbol:plus.circle', log: 'symbol:heart' } : {};

let launchedWith = QuickActions.initial?.id;

/** Fills the menu with `{id, title}`s. */
export const setShortcuts = (items) =>
  QuickActions.setItems(items.map((item) => ({ ...item, icon: ICONS[item.id] })));

/** Calls back with the id that opened the app, once, and with each later one. Returns how to stop. */
export function watchShortcuts(onShortcut) {
  if (launchedWith) onShortcut(launchedWith);
  launchedWith = undefined;
  const subscription = QuickActions.addListener(({ id }) => onShortcut(id));
  return () => subscription.remove();
}
