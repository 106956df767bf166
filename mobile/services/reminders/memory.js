/**
 * What this device remembers about reminders: `{owner, since, token, asked, seen, handed, onHome}`.
 * The last three are ids: dealt with, given to the system, and shown in the open app.
 */
import { sameValue } from '@couple-wallet/core/values';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'reminders';

// What full storage would not take is held here, so that reminders go on while the app is open.
let unsaved = null;

/** What was last kept; null if nothing was, or if it is damaged. */
export const loadMemory = async () =>
  unsaved ??
  AsyncStorage.getItem(KEY)
    .then(JSON.parse)
    .catch(() => null);

/** Stores the memory, if it has changed. */
export async function saveMemory(memory) {
  if (sameValue(memory, await loadMemory())) return;
  await AsyncStorage.setItem(KEY, JSON.stringify(memory)).then(
    () => (unsaved = null),
    () => (unsaved = memory),
  );
}

/** Removes it. */
export function forgetMemory() {
  unsaved = null;
  return AsyncStorage.removeItem(KEY);
}
