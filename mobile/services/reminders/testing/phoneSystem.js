/**
 * Stands in for the phone below expo-notifications, so that the library's own JavaScript runs.
 * Import it before anything that loads the library.
 */
import backgroundTask from 'expo-background-task/build/ExpoBackgroundTaskModule';
import channels from 'expo-notifications/build/NotificationChannelManager';
import permissions from 'expo-notifications/build/NotificationPermissionsModule';
import presenter from 'expo-notifications/build/NotificationPresenterModule';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import emitter from 'expo-notifications/build/NotificationsEmitterModule';
import taskManager from 'expo-task-manager/build/ExpoTaskManager';

// The preset lacks Android's channels, and the last two only serve remote pushes.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/**
 * A new phone. As in ExpoSchedulingDelegate.kt, `pending` is the saved requests, which are what the
 * library lists, and `alarms` is what will really ring. `steps` are the calls that set things up.
 * @param options `answer` is what the user says to the system's question; `broken` names the native
 *   calls that throw
 */
export const newPhone = ({ answer = 'granted', exact = true, broken = [] } = {}) => ({
  answer,
  exact,
  broken,
  permission: null,
  launchedBy: null,
  pending: new Map(),
  alarms: new Map(),
  shown: [],
  steps: [],
  tasks: new Set(),
});

/** Rings the alarms whose time has come. */
export function ringAlarms(phone) {
  for (const [id, { timestamp }] of phone.alarms) {
    if (timestamp > Date.now()) continue;
    phone.shown.push(phone.pending.get(id));
    phone.alarms.delete(id);
    phone.pending.delete(id);
  }
}

/** Puts a phone under the native modules. */
export function installPhone(phone) {
  const step = (name) => async () => void phone.steps.push(name);
  // As on Android 13, the status is 'denied' until the user is asked.
  const permission = async () => ({
    status: phone.permission ?? 'denied',
    canAskAgain: phone.permission !== 'granted',
  });
  const exactAlarms = async () => ({ granted: phone.exact, canAskAgain: true });
  const { tasks } = phone;
  Object.assign(scheduler, {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const request = { identifier, content, trigger };
      phone.steps.push('schedule');
      if (trigger?.type === 'date') {
        phone.pending.set(identifier, request);
        phone.alarms.set(identifier, { timestamp: trigger.timestamp, exact: phone.exact });
      } else phone.shown.push(request);
      return identifier;
    },
    async cancelScheduledNotificationAsync(identifier) {
      phone.pending.delete(identifier);
      phone.alarms.delete(identifier);
    },
    getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  });
  Object.assign(permissions, {
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      phone.steps.push('ask');
      phone.permission = phone.answer;
      return permission();
    },
    getExactAlarmPermissionsAsync: exactAlarms,
    requestExactAlarmPermissionsAsync() {
      phone.exact = true;
      return exactAlarms();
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
  for (const name of phone.broken) {
    const module = [channels, permissions, scheduler].find((each) => name in each);
    module[name] = () => Promise.reject(new Error(`${name} failed`));
  }
  return phone;
}
