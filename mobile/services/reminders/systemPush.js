/**
 * The phone's PushService: local notices through expo-notifications, with no push vendor.
 * `scheduled()` stands beside the spec's three calls so that a schedule is mended, not made again.
 */
import { instantAt } from '@couple-wallet/core/zones';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'reminders';

// Android lists saved requests, not alarms, and a force-stop takes only the alarms. So only those
// that were set since this launch are known to be live.
const setSinceLaunch = new Set();
const isArmed = (id) => Platform.OS !== 'android' || setSinceLaunch.has(id);
let alarmsAreExact = false;

const request = ({ id, title, body, ...data }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data },
    trigger: { ...trigger, channelId: CHANNEL },
  });

export const systemPush = {
  /** 'granted' or 'denied'. It shows the system's question only with `ask`. */
  async registerDevice({ ask, channelName }) {
    // Android 13 shows no question until a channel exists. Expo Go may fail to make one, and the
    // library then delivers on a channel of its own.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      }).catch(() => {});
    }
    // Android answers 'denied' before it was ever asked, so `canAskAgain` decides, not the status.
    let permission = await Notifications.getPermissionsAsync();
    if (ask && permission.status !== 'granted' && permission.canAskAgain) {
      permission = await Notifications.requestPermissionsAsync();
    }
    return permission.status === 'granted' ? 'granted' : 'denied';
  },

  /** Schedules a notice for `{day, time, zone}`, in place of any with the same `payload.id`. */
  async schedule(kind, { day, time, zone }, payload) {
    const at = instantAt(day, time, zone);
    const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(at) };
    const id = await request({ kind, at, ...payload }, trigger);
    setSinceLaunch.add(id);
    return id;
  },

  /** Shows a notice at once. */
  deliver: (notice) => request(notice),

  /** Whether Android rings only at about the right time, and the user can change that. */
  async checkExactAlarms() {
    const { granted, canAskAgain } = await Notifications.getExactAlarmPermissionsAsync();
    // An alarm stays as inexact as it was when it was set.
    if (granted && !alarmsAreExact) setSinceLaunch.clear();
    alarmsAreExact = granted;
    return !granted && canAskAgain;
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** The pending notices, each as `{kind, at, armed, ...payload}`. */
  async scheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(noticeFrom).map((notice) => ({ ...notice, armed: isArmed(notice.id) }));
  },
};

function noticeFrom({ identifier, content: { title, body, data } }) {
  return { ...data, id: identifier, title, body };
}

/** Opens Android's "Alarms & reminders" for the app, and resolves on the way back. */
export const askForExactAlarms = () => Notifications.requestExactAlarmPermissionsAsync();

/** Takes the notices that were already delivered off the lock screen. */
export const dismissDelivered = () => Notifications.dismissAllNotificationsAsync();

/** Reports each tapped notice once, also the one that launched the app. Returns unsubscribe. */
export function onNoticeTap(listener) {
  function report(response) {
    Notifications.clearLastNotificationResponse();
    listener(noticeFrom(response.notification.request));
  }
  const launch = Notifications.getLastNotificationResponse();
  if (launch) report(launch);
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
