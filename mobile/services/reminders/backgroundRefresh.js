/** Lets the system wake the closed app now and then, which is how it learns of the partner's changes. */
import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh-reminders';
const MINUTES_APART = 60;

/** Says what a wake-up does. It must be called as the bundle loads, since no screen is mounted. */
export function defineRefresh(work) {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

// Expo Go has no background tasks, and the user can forbid them.
const isAvailable = async () => (await getStatusAsync()) === BackgroundTaskStatus.Available;

/** Asks to be woken. */
export async function enableRefresh() {
  if (await isAvailable()) await registerTaskAsync(TASK, { minimumInterval: MINUTES_APART });
}

/** Asks not to be woken any more. */
export async function disableRefresh() {
  if (await isAvailable()) await unregisterTaskAsync(TASK);
}
