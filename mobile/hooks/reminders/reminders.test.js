/** Reminders from the store to the phone's notices, with the library's own JavaScript between. */
import { installPhone, newPhone, ringAlarms } from '@/services/reminders/testing/phoneSystem';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { signOut } from '@/hooks/account';
import { takeRequestedTab } from '@/hooks/navigation';
import { closeAllSheets, useSheetStore } from '@/hooks/sheets';
import { showToast } from '@/hooks/toasts';
import { savePreferences, saveRecord } from '@/hooks/writes';
import { systemPush } from '@/services/reminders/systemPush';
import { appStore } from '@/store';
import * as clock from '@/store/clock';
import { useReminderStore } from '@/store/reminders';
import { signInOffline, startSignedOut } from '@/store/testing/signInOffline';
import { AKI, AS_AKI, AS_BEN, BEN, COUPLE_ID } from '@/testing/renderScreen';
import { startReminders } from './index';
import {
  allowExactAlarms,
  dismiss,
  inAppPush,
  refreshReminders,
  watchReminders,
} from './scheduling';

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

const dueTitles = () => useReminderStore.getState().due.map(({ title }) => title);
const lockScreenText = () =>
  JSON.stringify([...phone.pending.values()].map(({ content: c }) => c.title + c.body));
const androidTest = Platform.OS === 'android' ? test : () => {};

async function open(me, system, records = { events: [DINNER] }) {
  phone = installPhone(newPhone(system));
  await signInOffline({ me, records, prediction: PREDICTION });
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
    await open(AS_BEN);
    expect(lockScreenText()).not.toMatch(/period|Aki|Dinner|Sushi/i);
    await savePreferences({ noticeDetails: true });
    await refreshReminders();
    expect(lockScreenText()).toMatch(/Dinner.*Sushi Kan/);
    expect(lockScreenText()).toMatch(/Aki's period/);
  });

  test('a surprise is named on neither lock screen, even with details on', async () => {
    const hidden = { ...DINNER, surprise: true, hiddenBy: AKI.id };
    const preferences = (user) => [{ id: user.id, noticeDetails: true }];
    await open(AS_AKI, {}, { events: [hidden], preferences: preferences(AKI) });
    expect(pendingOf('dateReminder')[0].content.title).toBe('You have a date tomorrow');
    expect(JSON.stringify([...phone.pending.values()])).not.toMatch(/Dinner|Sushi/);

    await open(
      AS_BEN,
      {},
      { events: [{ ...hidden, withheld: true }], preferences: preferences(BEN) },
    );
    expect(pendingOf('dateReminder')[0].content.title).toBe('Coming up: A surprise');
    expect(JSON.stringify([...phone.pending.values()])).not.toMatch(/Dinner|Sushi/);
  });

  test('sixty prompts leave room for a date three months off', async () => {
    await open(AS_AKI, {}, { events: [{ ...DINNER, startsAt: '2027-06-05T09:00:00.000Z' }] });
    expect(timesOf('dateReminder')).toEqual([inTokyo('06-04T19:00')]);
    expect(phone.pending.size).toBe(60);
  });

  test('a tracker with no partner gets her prompt, and it opens her log', async () => {
    await open({ user: { ...AKI, coupleId: null }, partner: null, couple: null }, {}, {});
    expect(pendingOf('morningPrompt')).toHaveLength(60);
    const stop = watchReminders();
    phone.tap(pendingOf('morningPrompt')[0]);
    stop();
    expect(useSheetStore.getState().sheets).toMatchObject([{ name: 'log' }]);
  });

  test("an unlink takes the couple's notices off her phone, and leaves her prompts", async () => {
    await open(AS_AKI);
    appStore.state.setState({ me: { user: AKI, couple: null, partner: null } });
    await refreshReminders();
    expect(phone.steps).toContain('dismiss delivered');
    expect(pendingOf('morningPrompt')).toHaveLength(phone.pending.size);
    expect(phone.pending.size).toBe(60);
  });

  test('what the system has shown is not repeated on Home, even if permission then goes', async () => {
    await open(AS_BEN);
    jest.setSystemTime(inTokyo('03-06T20:00'));
    ringAlarms(phone);
    await refreshReminders();
    phone.permission = 'denied';
    await refreshReminders();
    expect([phone.shown.length, dueKinds()]).toEqual([1, []]);
  });

  test('a date that arrives after its reminder was due waits on Home', async () => {
    await open(AS_BEN, {}, {});
    await reopenAt('03-06T21:00');
    await saveRecord('events', null, { title: 'Picnic', startDay: '2027-03-07' });
    await refreshReminders();
    expect(dueTitles()).toEqual(['Coming up: Picnic']);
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

  test('a wake-up with no connection still schedules the next days', async () => {
    await open(AS_AKI);
    const last = Math.max(...timesOf('morningPrompt'));
    jest.setSystemTime(inTokyo('03-04T06:00'));
    jest.spyOn(appStore, 'syncOnce').mockRejectedValueOnce(new Error('unreachable'));
    await wakeInBackground();
    expect(Math.max(...timesOf('morningPrompt'))).toBeGreaterThan(last);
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
    expect(takeRequestedTab()).toBe('Dates');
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
    expect(takeRequestedTab()).toBe('Health');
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

describe('a start that she wants him told of', () => {
  const records = {
    tracking: [{ id: AKI.id, userId: AKI.id, startNoticeFor: COUPLE_ID }],
    logs: [{ userId: AKI.id, day: '2027-03-02', periodFlag: 'start' }],
  };
  async function wakeAt(time) {
    AppState.currentState = 'background';
    jest.setSystemTime(inTokyo(time));
    jest.spyOn(appStore, 'syncOnce').mockResolvedValueOnce();
    await wakeInBackground();
  }
  beforeEach(() => jest.setSystemTime(inTokyo('02-27T12:00')));

  test('rings once at a wake-up, discreetly, and not at night', async () => {
    await open(AS_BEN, {}, records);
    await wakeAt('03-02T03:00');
    expect(phone.shown).toEqual([]);
    await wakeAt('03-02T09:00');
    await wakeAt('03-02T10:00');
    expect(phone.shown.map(({ content }) => content.title)).toEqual(['A note about today']);
    expect(dueKinds()).toEqual([]);
  });

  test('does not ring after he has had it on Home', async () => {
    await open(AS_BEN, {}, records);
    await reopenAt('03-02T09:00');
    expect(dueTitles()).toEqual(["Aki's period has started"]);
    await wakeAt('03-02T10:00');
    expect(phone.shown).toEqual([]);
  });

  test('names no period on Home while the cycle is hidden there', async () => {
    await open(AS_BEN, {}, { ...records, preferences: [{ id: BEN.id, hideCycleOnHome: true }] });
    await reopenAt('03-02T09:00');
    expect(useReminderStore.getState().due).toMatchObject([
      { title: 'A note about today', body: 'Open it to see more.', discreet: true },
    ]);
  });
});

describe('when the system falls short', () => {
  /** Ends the app and its alarms, but not the library's saved list; then starts the app at `time`. */
  async function forceStopUntil(time) {
    phone.alarms.clear();
    jest.setSystemTime(inTokyo(time));
    let relaunched;
    jest.isolateModules(() => {
      jest.doMock('expo-notifications', () => Notifications);
      relaunched = jest.requireActual('@/services/reminders/systemPush').systemPush;
    });
    Object.assign(systemPush, relaunched);
    await refreshReminders();
  }

  androidTest('after a force-stop every alarm is set again, once', async () => {
    await open(AS_AKI);
    await forceStopUntil('03-01T07:00');
    expect([phone.pending.size, phone.alarms.size]).toEqual([60, 60]);
    phone.steps.length = 0;
    await refreshReminders();
    expect(phone.steps).not.toContain('schedule');
  });

  androidTest('what a force-stop kept from ringing waits on Home until dismissed', async () => {
    await open(AS_BEN);
    await forceStopUntil('03-06T21:00');
    await refreshReminders();
    expect(dueTitles()).toEqual(['Coming up: Dinner']);
    await dismiss(useReminderStore.getState().due[0]);
    expect([dueKinds(), pendingOf('dateReminder')]).toEqual([[], []]);
  });

  androidTest('exact alarms are offered, and allowing them sets every alarm again', async () => {
    const exactness = () => [...new Set([...phone.alarms.values()].map(({ exact }) => exact))];
    await open(AS_BEN, { exact: false });
    expect([useReminderStore.getState().offerExactAlarms, exactness()]).toEqual([true, [false]]);
    await allowExactAlarms();
    expect([useReminderStore.getState().offerExactAlarms, exactness()]).toEqual([false, [true]]);
  });

  androidTest('with no channel, as in Expo Go, notices are still scheduled', async () => {
    await open(AS_BEN, { broken: ['setNotificationChannelAsync'] });
    expect(timesOf('dateReminder')).toEqual([inTokyo('03-06T19:00')]);
  });

  test.each(['getPermissionsAsync', 'scheduleNotificationAsync'])(
    'if %s throws, reminders still show in the app',
    async (call) => {
      console.warn.mockImplementation(() => {});
      await open(AS_BEN, { broken: [call] });
      await reopenAt('03-06T19:00');
      expect(dueTitles()).toEqual(['Coming up: Dinner']);
      expect(console.warn).toHaveBeenCalledWith(new Error(`${call} failed`));
      console.warn.mockClear();
    },
  );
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
