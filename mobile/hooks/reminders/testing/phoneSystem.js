/** Stands in for the phone below expo-notifications, so that the library's own JavaScript runs. */
import backgroundTask from 'expo-background-task/build/ExpoBackgroundTaskModule';
import channels from 'expo-notifications/build/NotificationChannelManager';
import permissions from 'expo-notifications/build/NotificationPermissionsModule';
import presenter from 'expo-notifications/build/NotificationPresenterModule';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import emitter from 'expo-notifications/build/NotificationsEmitterModule';
import taskManager from 'expo-task-manager/build/ExpoTaskManager';

/**
 * Resets the native modules. `pending` holds what is scheduled, `steps` the calls that set things up.
 * @param answer what the user says to the system's question
 */
export function resetPhoneSystem({ answer = 'granted', launchedBy = null } = {}) {
  const phone = { pending: new Map(), steps: [], permission: null, launchedBy };
  const step = (name) => async () => void phone.steps.push(name);
  // As on Android 13, the status is 'denied' until the user is asked.
  const permission = async () => ({
    status: phone.permission ?? 'denied',
    canAskAgain: phone.permission !== 'granted',
  });
  const tasks = new Set();
  Object.assign(scheduler, {
    async scheduleNotificationAsync(identifier, content, trigger) {
      phone.pending.set(identifier, { identifier, content, trigger });
      phone.steps.push('schedule');
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  });
  Object.assign(permissions, {
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      phone.steps.push('ask');
      phone.permission = answer;
      return permission();
    },
  });
  Object.assign(presenter, { dismissAllNotificationsAsync: step('dismiss delivered') });
  Object.assign(emitter, {
    getLastNotificationResponse: () =>
      phone.launchedBy && { notification: { request: phone.launchedBy } },
    addListener(event, listener) {
      phone.tap = (request) => listener({ notification: { request } });
      return { remove: () => delete phone.tap };
    },
    clearLastNotificationResponse: () => (phone.launchedBy = null),
  });
  Object.assign(backgroundTask, {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => void tasks.add(name),
    unregisterTaskAsync: async (name) => void tasks.delete(name),
  });
  Object.assign(taskManager, { isTaskRegisteredAsync: async (name) => tasks.has(name) });
  channels.setNotificationChannelAsync = step('channel');
  return Object.assign(phone, { tasks });
}
