/** Reminders, as the entry point and the screens use them. The planner itself loads after Home. */
import { readState, watchStore } from '@/hooks/records';
import { syncOnce } from '@/hooks/sync';
import { defineRefresh } from '@/services/reminders/backgroundRefresh';
import { useReminderStore } from '@/store/reminders';

const loadScheduling = () => import('./scheduling');

/** Keeps reminders in line from now on. Call it once, as the bundle loads. */
export function startReminders() {
  defineRefresh(async () => {
    const { refreshReminders } = await loadScheduling();
    // Also with no connection, since the schedule still needs its next days.
    await syncOnce().finally(() => refreshReminders({ wokenBySystem: true }));
  });
  let watching = false;
  watchStore(async () => {
    const { status, complete } = readState();
    if (watching || !(complete || status === 'signedOut')) return;
    watching = true;
    try {
      (await loadScheduling()).watchReminders();
    } catch {
      // The browser could not fetch the code; the next change of the store tries again.
      watching = false;
    }
  });
}

/** 'granted', 'denied', 'unavailable' as in a browser, or null until known. */
export const useNoticePermission = () => useReminderStore(({ permission }) => permission);

/** The reminders that fell due, still matter, and were shown nowhere else. */
export const useDueReminders = () => useReminderStore(({ due }) => due);

/** Whether Android rings only at about the right time, and the user can change that. */
export const useOfferExactAlarms = () =>
  useReminderStore(({ offerExactAlarms }) => offerExactAlarms);

/** Opens the system's page for exact alarms. */
export const allowExactAlarms = async () => (await loadScheduling()).allowExactAlarms();

/** The coming reminders, earliest first. */
export const useUpcomingReminders = () => useReminderStore(({ upcoming }) => upcoming);

/** Takes a due reminder away for good. */
export const dismissReminder = async (reminder) => (await loadScheduling()).dismiss(reminder);

/** Opens what a reminder is about. */
export const openReminder = async (reminder) => (await loadScheduling()).openAndDismiss(reminder);
