/** The reminders as screens show them. */
import { sameValue } from '@couple-wallet/core/values';
import { create } from 'zustand';

/** `permission` is 'granted', 'denied', 'unavailable' as in a browser, or null until known. */
export const NO_REMINDERS = { permission: null, offerExactAlarms: false, due: [], upcoming: [] };

export const useReminderStore = create(() => NO_REMINDERS);

/** Replaces the parts that differ, so that an unchanged plan renders nothing. */
export function showReminders(parts) {
  const shown = useReminderStore.getState();
  const changed = Object.entries(parts).filter(([name, value]) => !sameValue(value, shown[name]));
  if (changed.length > 0) useReminderStore.setState(Object.fromEntries(changed));
}
