/** The reminders as screens show them, and what this device remembers about them. */
import { sameValue } from '@couple-wallet/core/values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const MEMORY_KEY = 'reminders';

/** `permission` is 'granted', 'denied', 'unavailable' in a browser, or null until known. */
export const NO_REMINDERS = { permission: null, due: [], upcoming: [] };

export const useReminderStore = create(() => NO_REMINDERS);

/** Replaces the parts that differ, so that an unchanged plan renders nothing. */
export function showReminders(parts) {
  const shown = useReminderStore.getState();
  const changed = Object.entries(parts).filter(([name, value]) => !sameValue(value, shown[name]));
  if (changed.length > 0) useReminderStore.setState(Object.fromEntries(changed));
}

// What full storage would not take is held here, so that reminders go on while the app is open.
let unsaved = null;

/** What was last kept; null if nothing was, or if it is damaged. */
export const loadMemory = async () =>
  unsaved ??
  AsyncStorage.getItem(MEMORY_KEY)
    .then(JSON.parse)
    .catch(() => null);

/** Keeps `{owner, since, token, asked, seen}`. */
export const keepMemory = (memory) =>
  AsyncStorage.setItem(MEMORY_KEY, JSON.stringify(memory)).then(
    () => (unsaved = null),
    () => (unsaved = memory),
  );

export function forgetMemory() {
  unsaved = null;
  return AsyncStorage.removeItem(MEMORY_KEY);
}
