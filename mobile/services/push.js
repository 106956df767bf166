/**
 * The phone's PushService: local notices through expo-notifications, with no push vendor.
 * `scheduled()` stands beside the three calls so that a schedule is mended, not made again.
 */
import { instantAt } from '@couple-wallet/core/zones';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'reminders';

export const systemPush = {
  /** 'granted' or 'denied'. It shows the system's question only with `ask`. */
  async registerDevice({ ask, channelName }) {
    // Android 13 shows no question until a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    // Android answers 'denied' before it was ever asked, so `canAskAgain` decides, not the status.
    let permission = await Notifications.getPermissionsAsync();
    if (ask && permission.status !== 'granted' && permission.canAskAgain) {
      permission = await Notifications.requestPermissionsAsync();
    }
    return permission.status === 'granted' ? 'granted' : 'denied';
  },

  /** Schedules a notice for `{day, time, zone}`, in place of any with the same `payload.id`. */
  schedule(kind, { day, time, zone }, { id, title, body, ...rest }) {
    const at = instantAt(day, time, zone);
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { kind, at, ...rest } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** The pending notices, each as `{kind, at, ...payload}`. */
  async scheduled() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(noticeFrom);
  },
};

function noticeFrom({ identifier, content: { title, body, data } }) {
  return { ...data, id: identifier, title, body };
}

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
