/** Brings the device's notices in line with the plan, whenever what the plan depends on changes. */
import { planReminders } from '@couple-wallet/core/reminders/plan';
import { sameValue } from '@couple-wallet/core/values';
import { AppState, Platform } from 'react-native';
import { shallow } from 'zustand/shallow';
import { callServer, readAccount } from '@/hooks/account';
import { readDeviceZone, watchClock } from '@/hooks/clock';
import {
  readCoupleSettings,
  readPreferences,
  readRecords,
  readRecordsBy,
  readState,
  readTracking,
  watchStore,
} from '@/hooks/records';
import { showToast } from '@/hooks/toasts';
import { getText, t } from '@/locales';
import { newId } from '@/services/ids';
import { dismissDelivered, onNoticeTap, systemPush } from '@/services/push';
import { createMemoryPush } from '@/services/pushInMemory';
import { disableRefresh, enableRefresh } from '@/services/pushRefresh';
import {
  NO_REMINDERS,
  forgetMemory,
  keepMemory,
  loadMemory,
  showReminders,
} from '@/store/reminders';
import { noticeFor, openNotice } from './notices';

const SETTLE_MS = 300;

/** The PushService of a browser, and of a phone that may not notify. */
export const inAppPush = createMemoryPush((notice) => {
  if (Date.parse(notice.until) <= Date.now()) return;
  const action = { label: t('reminders.open'), onPress: () => follow(notice) };
  showToast(notice.title, { tone: 'info', action });
  refreshReminders();
});

function readFacts() {
  const { user, partner } = readAccount();
  const { status, complete, prediction } = readState();
  return {
    status,
    complete,
    user,
    partner,
    prediction,
    preferences: readPreferences(),
    closingDay: readCoupleSettings().closingDay,
    events: readRecords('events'),
    deposits: readRecords('deposits'),
    logs: readRecordsBy('logs', 'userId', user?.id),
    pauses: readTracking(user?.id).pauses,
  };
}

const sameNotice = (a, b) => ['id', 'at', 'title', 'body'].every((part) => a[part] === b[part]);

// A due notice that is still pending is kept: Android may deliver it some minutes late.
async function align(push, { upcoming, due }, zone) {
  const pending = await push.scheduled();
  const wanted = [...upcoming, ...due];
  for (const notice of pending) {
    if (!wanted.some((other) => sameNotice(notice, other))) await push.cancel(notice.id);
  }
  for (const { kind, day, time, at, ...payload } of upcoming) {
    const isPending = pending.some((notice) => sameNotice(notice, { at, ...payload }));
    if (!isPending) await push.schedule(kind, { day, time, zone }, payload);
  }
}

const NOTHING = { upcoming: [], due: [] };
let cleared = false;

async function clear() {
  showReminders(NO_REMINDERS);
  registered = null;
  await align(inAppPush, NOTHING);
  if (systemPush) await align(systemPush, NOTHING);
  await Promise.all([dismissDelivered(), disableRefresh(), forgetMemory()]);
  cleared = true;
}

// `since` keeps a device from announcing what fell due before it knew of the couple.
async function recall(owner) {
  const kept = await loadMemory();
  if (kept?.owner === owner) return kept;
  const since = new Date().toISOString();
  return { owner, since, token: newId(), asked: false, seen: [] };
}

let registered = null;

// Once in each run of the app; a failure waits for the next refresh.
function registerOnServer({ owner, token }) {
  if (registered === owner || readState().trouble) return;
  registered = owner;
  callServer({ method: 'PUT', url: '/me/device', data: { token, platform: Platform.OS } }).catch(
    (problem) => (registered = problem.refused ? owner : null),
  );
}

async function refresh() {
  const { status, complete } = readState();
  const { user, couple, linked } = readAccount();
  if (status === 'starting') return;
  if (!linked) return cleared || clear();
  if (!complete) return;
  const recalled = await recall(`${user.id}/${couple.id}`);
  const ask = !recalled.asked && AppState.currentState === 'active';
  const permission =
    (await systemPush?.registerDevice({ ask, channelName: t('reminders.title') })) ?? 'unavailable';

  // Read only now, since the system's question may have stood open for long.
  const facts = readFacts();
  if (!facts.complete) return;
  const zone = readDeviceZone();
  const plan = planReminders({ ...facts, zone, now: Date.now() });
  const words = getText(facts.preferences.language);
  const worded = (options) => ({
    due: plan.due.map((reminder) => noticeFor(reminder, words, options)),
    upcoming: plan.upcoming.map((reminder) => noticeFor(reminder, words, options)),
  });
  const notices = worded();
  const granted = permission === 'granted';

  // What the system has shown counts as seen, so that it is not repeated if permission is withdrawn.
  const stillPlanned = (id) => [...plan.due, ...plan.upcoming].some((other) => other.id === id);
  const seen = granted ? plan.due.map(({ id }) => id) : recalled.seen.filter(stillPlanned);
  const memory = { ...recalled, asked: recalled.asked || ask, seen };
  if (!sameValue(memory, await loadMemory())) await keepMemory(memory);

  cleared = false;
  showReminders({
    permission,
    upcoming: notices.upcoming,
    due: notices.due.filter(({ id, at }) => at >= memory.since && !seen.includes(id)),
  });
  await align(inAppPush, granted ? NOTHING : notices, zone);
  if (systemPush) {
    const discreet = !facts.preferences.noticeDetails;
    await align(systemPush, granted ? worded({ discreet }) : NOTHING, zone);
  }
  registerOnServer(memory);
  if (granted) await enableRefresh();
}

let turn = Promise.resolve();

// One step at a time, so that two never mend the same schedule. The next refresh mends a failed one.
const inTurn = (work) => (turn = turn.then(work).catch(console.warn));

/** Plans again now, and resolves once the device's schedule matches. */
export const refreshReminders = () => inTurn(refresh);

/** Takes a due reminder away for good. */
export function dismiss({ id }) {
  inTurn(async () => {
    const memory = await loadMemory();
    if (memory) await keepMemory({ ...memory, seen: [...memory.seen, id] });
  });
  return refreshReminders();
}

/** Opens what a notice is about, which also dismisses it. */
export function follow(notice) {
  openNotice(notice);
  return dismiss(notice);
}

/** Refreshes on every change that matters, each minute, and as the app comes and goes. */
export function watchReminders() {
  let facts = readFacts();
  let timer;
  const stops = [
    watchStore(() => {
      const before = facts;
      facts = readFacts();
      if (shallow(facts, before)) return;
      clearTimeout(timer);
      timer = setTimeout(refreshReminders, SETTLE_MS);
    }),
    watchClock(refreshReminders),
    onNoticeTap(follow),
    () => clearTimeout(timer),
  ];
  refreshReminders();
  return () => stops.forEach((stop) => stop());
}
