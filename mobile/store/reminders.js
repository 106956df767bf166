/** The reminders as screens show them, and what this device remembers about them. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const MEMORY_KEY = 'reminders';

/** `permission` is 'granted', 'denied', 'unavailable' in a browser, or null until known. */
export const NO_REMINDERS = { permission: null, due: [], upcoming: [] };

export const useReminderStore = create(() => NO_REMINDERS);

/** Replaces the parts that differ, so that an unchanged plan renders nothing. */
export function showReminders(parts) {
  const shown = useReminderStore.getState();
  const changed = Object.entries(parts).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(shown[name]),
  );
  if (changed.length > 0) useReminderStore.setState(Object.fromEntries(changed));
}

// With full or damaged storage the reminders still come; at worst one is shown twice.

/** What was last kept, or null. */
export const loadMemory = () =>
  AsyncStorage.getItem(MEMORY_KEY)
    .then(JSON.parse)
    .catch(() => null);

export const keepMemory = (memory) =>
  AsyncStorage.setItem(MEMORY_KEY, JSON.stringify(memory)).catch(() => {});

export const forgetMemory = () => AsyncStorage.removeItem(MEMORY_KEY);
