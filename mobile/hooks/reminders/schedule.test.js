import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { signOut } from '@/hooks/account';
import { useTabStore } from '@/hooks/navigation';
import { closeAllSheets, useSheetStore } from '@/hooks/sheets';
import { showToast } from '@/hooks/toasts';
import { savePreferences, saveRecord } from '@/hooks/writes';
import { appStore } from '@/store';
import * as clock from '@/store/clock';
import { useReminderStore } from '@/store/reminders';
import { signInOffline, startSignedOut } from '@/store/testing/signInOffline';
import { AS_AKI, AS_BEN, BEN } from '@/testing/renderScreen';
import { startReminders } from './index';
import { resetPhoneSystem } from './testing/phoneSystem';
import { dismiss, inAppPush, refreshReminders, watchReminders } from './schedule';

// The preset lacks Android's channels, and the last two only serve remote pushes.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => {
  const library = jest.requireActual('expo-task-manager');
  return { ...library, defineTask: jest.fn(library.defineTask) };
});
jest.mock('@/hooks/toasts');
jest.mock('@/services/api', () => ({ request: jest.fn(async () => ({})) }));
jest.mock('@/store/clock', () => ({
  ...jest.requireActual('@/store/clock'),
  deviceZone: jest.fn(),
}));

const DINNER = {
  id: 'd0000000-0000-4000-8000-000000000000',
  title: 'Dinner',
  place: 'Sushi Kan',
  startsAt: '2027-03-07T09:00:00.000Z',
  timezone: 'Asia/Tokyo',
};
const PREDICTION = { nextPeriodStart: '2027-03-26' };
const inTokyo = (time) => Date.parse(`2027-${time}+09:00`);

// Only its background task is wanted; each test starts watching for itself.
jest.spyOn(appStore.state, 'subscribe').mockImplementationOnce(() => {});
startReminders();
const [[, wakeInBackground]] = defineTask.mock.calls;

let phone;
const pendingOf = (kind) => [...phone.pending.values()].filter((n) => n.content.data.kind === kind);
const timesOf = (kind) => pendingOf(kind).map(({ trigger }) => trigger.timestamp);
const dueKinds = () => useReminderStore.getState().due.map(({ kind }) => kind);

async function open(me, system) {
  phone = resetPhoneSystem(system);
  await signInOffline({ me, records: { events: [DINNER] }, prediction: PREDICTION });
  await refreshReminders();
}

async function reopenAt(time) {
  jest.setSystemTime(inTokyo(time));
  await refreshReminders();
}

beforeEach(() => {
  jest.useFakeTimers({ now: inTokyo('03-01T06:00'), advanceTimers: true });
  jest.spyOn(console, 'warn');
  clock.deviceZone.mockReturnValue('Asia/Tokyo');
  AppState.currentState = 'active';
});

afterEach(async () => {
  await startSignedOut();
  await refreshReminders();
  closeAllSheets();
  expect(console.warn).not.toHaveBeenCalled();
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('with permission', () => {
  test('asks once, after making the Android channel, and schedules single notices on it', async () => {
    await open(AS_BEN);
    const setUp = Platform.OS === 'android' ? ['channel', 'ask'] : ['ask'];
    expect(phone.steps.slice(0, setUp.length)).toEqual(setUp);
    expect(pendingOf('periodNotice').map(({ trigger }) => trigger)).toEqual([
      { type: 'date', timestamp: inTokyo('03-23T09:00'), channelId: 'reminders' },
    ]);
    expect(timesOf('dateReminder')).toEqual([inTokyo('03-06T19:00')]);
    expect(phone.tasks.size).toBe(1);

    phone.steps.length = 0;
    await refreshReminders();
    expect(phone.steps.filter((step) => step !== 'channel')).toEqual([]);
  });

  test('the lock screen names no period, title or place until details are on', async () => {
    const allText = () =>
      JSON.stringify([...phone.pending.values()].map(({ content: c }) => c.title + c.body));
    await open(AS_BEN);
    expect(allText()).not.toMatch(/period|Aki|Dinner|Sushi/i);
    await savePreferences({ noticeDetails: true });
    await refreshReminders();
    expect(allText()).toMatch(/Dinner.*Sushi Kan/);
    expect(allText()).toMatch(/Aki's period/);
  });

  test('logging today cancels its prompt, and the next day takes the free place', async () => {
    await open(AS_AKI);
    expect(Math.min(...timesOf('morningPrompt'))).toBe(inTokyo('03-01T08:00'));
    await saveRecord('logs', null, { day: '2027-03-01', mood: 3 });
    await refreshReminders();
    expect(Math.min(...timesOf('morningPrompt'))).toBe(inTokyo('03-02T08:00'));
    expect(phone.pending.size).toBe(60);
    expect(timesOf('periodNotice')).toEqual([]);
  });

  test('a moved date and a changed zone move the notices, without being told', async () => {
    await open(AS_BEN);
    const stop = watchReminders();
    await saveRecord('events', DINNER.id, { startsAt: '2027-03-06T09:00:00.000Z' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(timesOf('dateReminder')).toEqual([inTokyo('03-05T19:00')]);

    clock.deviceZone.mockReturnValue('America/Los_Angeles');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(timesOf('periodNotice')).toEqual([Date.parse('2027-03-23T09:00-07:00')]);
    stop();
  });

  test('a background wake-up syncs, then schedules what came', async () => {
    await open(AS_BEN);
    jest.spyOn(appStore, 'syncOnce').mockImplementationOnce(async () => {
      appStore.state.setState({ prediction: { nextPeriodStart: '2027-03-30' } });
    });
    await wakeInBackground();
    expect(timesOf('periodNotice')).toEqual([inTokyo('03-27T09:00')]);
  });

  test('a notice that the system is late with is left to it', async () => {
    await open(AS_BEN);
    await reopenAt('03-06T19:02');
    expect(timesOf('dateReminder')).toEqual([inTokyo('03-06T19:00')]);
    expect(dueKinds()).toEqual([]);
  });

  test('the notice that launched the app opens its screen, once', async () => {
    await open(AS_BEN);
    [phone.launchedBy] = pendingOf('dateReminder');
    watchReminders()();
    expect(useTabStore.getState().tab).toBe('Dates');
    expect(useSheetStore.getState().sheets).toMatchObject([
      { name: 'dateDetail', props: { id: DINNER.id } },
    ]);
    expect(phone.launchedBy).toBeNull();
  });

  test("tapping a morning prompt opens that day's log", async () => {
    await open(AS_AKI);
    const stop = watchReminders();
    phone.tap(pendingOf('morningPrompt')[0]);
    stop();
    expect(useTabStore.getState().tab).toBe('Health');
    expect(useSheetStore.getState().sheets).toMatchObject([
      { name: 'log', props: { day: '2027-03-01' } },
    ]);
  });

  test.each([
    ['signing out', signOut],
    [
      'an unlink',
      () => appStore.state.setState({ me: { user: BEN, couple: null, partner: null } }),
    ],
  ])('%s takes every notice off the phone', async (name, leave) => {
    await open(AS_BEN);
    await leave();
    await refreshReminders();
    expect([phone.pending.size, phone.tasks.size]).toEqual([0, 0]);
    expect(phone.steps.at(-1)).toBe('dismiss delivered');
  });
});

describe('with permission denied', () => {
  const denied = { answer: 'denied' };

  test('nothing goes to the system, and it is not asked again', async () => {
    await open(AS_BEN, denied);
    await refreshReminders();
    expect(useReminderStore.getState().permission).toBe('denied');
    expect(phone.steps.filter((step) => step !== 'channel')).toEqual(['ask']);
  });

  test('a notice shows in the open app at its time, or on demand', async () => {
    await open(AS_AKI, denied);
    await jest.advanceTimersByTimeAsync(2 * 3_600_000 + 1000);
    expect(showToast.mock.calls.map(([text]) => text)).toEqual(['How are you today?']);
    expect(dueKinds()).toEqual(['morningPrompt']);

    inAppPush.fire(`dateReminder:${DINNER.id}:2027-03-07`);
    expect(showToast).toHaveBeenLastCalledWith('Coming up: Dinner', expect.anything());
  });

  test('what fell due while the app was closed waits, until it is dismissed or past', async () => {
    await open(AS_BEN, denied);
    await reopenAt('03-24T07:00');
    expect(dueKinds()).toEqual(['periodNotice', 'depositReminder']);
    await dismiss(useReminderStore.getState().due[0]);
    await reopenAt('03-25T07:00');
    expect(dueKinds()).toEqual(['depositReminder']);
    await reopenAt('03-26T07:00');
    expect(dueKinds()).toEqual([]);
  });

  test('allowing it later hands the schedule to the system', async () => {
    await open(AS_BEN, denied);
    phone.permission = 'granted';
    await refreshReminders();
    expect(timesOf('periodNotice')).toEqual([inTokyo('03-23T09:00')]);
    expect(await inAppPush.scheduled()).toEqual([]);
  });
});
