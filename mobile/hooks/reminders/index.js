/** Reminders, as the entry point and the screens use them. The planner itself loads after Home. */
import { readState, watchStore } from '@/hooks/records';
import { syncOnce } from '@/hooks/sync';
import { defineRefresh } from '@/services/pushRefresh';
import { useReminderStore } from '@/store/reminders';

const loadSchedule = () => import('./schedule');

/** Keeps reminders in line from now on. Call it once, as the bundle loads. */
export function startReminders() {
  defineRefresh(async () => {
    await syncOnce();
    await (await loadSchedule()).refreshReminders();
  });
  let watching = false;
  watchStore(async () => {
    const { status, complete } = readState();
    if (watching || !(complete || status === 'signedOut')) return;
    watching = true;
    try {
      (await loadSchedule()).watchReminders();
    } catch {
      // The browser could not fetch the code; the next change of the store tries again.
      watching = false;
    }
  });
}

/** 'granted', 'denied', 'unavailable' in a browser, or null until known. */
export const useNoticePermission = () => useReminderStore(({ permission }) => permission);

/** The reminders that fell due, still matter, and were shown nowhere else. */
export const useDueReminders = () => useReminderStore(({ due }) => due);

/** The scheduled reminders, earliest first. */
export const useUpcomingReminders = () => useReminderStore(({ upcoming }) => upcoming);

/** Takes a due reminder away for good. */
export const dismissReminder = async (reminder) => (await loadSchedule()).dismiss(reminder);

/** Opens what a reminder is about. */
export const openReminder = async (reminder) => (await loadSchedule()).follow(reminder);
