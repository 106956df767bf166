/** Makes the system's notices, and the app's own, match the reminder plan. */
import { fitForSystem, mayRingAt, sortDue } from '@couple-wallet/core/reminders/delivery';
import { planReminders } from '@couple-wallet/core/reminders/plan';
import { wallClock } from '@couple-wallet/core/zones';
import { AppState } from 'react-native';
import { newId } from '../ids';
import { disableRefresh, enableRefresh } from './backgroundRefresh';
import { createInAppPush } from './inAppPush';
import { forgetMemory, loadMemory, saveMemory } from './memory';
import { dismissDelivered, systemPush } from './systemPush';

const NO_SYSTEM = { permission: 'unavailable', offerExactAlarms: false, listed: null };

const idsOf = (reminders) => reminders.map(({ id }) => id);
const sameNotice = (a, b) => ['id', 'at', 'title', 'body'].every((part) => a[part] === b[part]);

/** Leaves `push` holding `wanted`, each with a live alarm, and whatever it has of the ids `kept`. */
async function matchSchedule(push, { wanted = [], kept = [], zone } = {}) {
  const pending = await push.scheduled();
  for (const { id } of pending) {
    if (!kept.includes(id) && !wanted.some((notice) => notice.id === id)) await push.cancel(id);
  }
  for (const notice of wanted) {
    const { kind, day, time, at, ...payload } = notice;
    const isArmed = pending.some((other) => other.armed && sameNotice(other, notice));
    if (!isArmed) await push.schedule(kind, { day, time, zone }, payload);
  }
}

async function askSystem(options) {
  const permission = await systemPush.registerDevice(options);
  if (permission !== 'granted') return { ...NO_SYSTEM, permission };
  const offerExactAlarms = await systemPush.checkExactAlarms();
  return { permission, offerExactAlarms, listed: await systemPush.scheduled() };
}

// Whatever the system fails at, reminders go on inside the app.
async function readSystem(options) {
  if (!systemPush) return NO_SYSTEM;
  return askSystem(options).catch((error) => {
    console.warn(error);
    return NO_SYSTEM;
  });
}

async function memoryOf(owner) {
  const kept = await loadMemory();
  const since = new Date().toISOString();
  const fresh = { owner, since, token: newId(), asked: false, seen: [], handed: [], onHome: [] };
  return kept?.owner === owner ? { ...fresh, ...kept } : fresh;
}

/**
 * `{refresh, dismiss, inAppPush}`.
 * @param readFacts gives the plan's facts with `owner`, a name for whose reminders they are, or
 *   null if nobody's; and undefined while they are still loading
 * @param wordsFor takes the facts, and gives `{channelName, full, inApp, onLockScreen}`; the last
 *   three each turn a reminder into a notice
 * @param onPlan gets `{permission, offerExactAlarms, due, upcoming}`, or null when there is none
 * @param onNotice gets a notice whose time comes while the app is open and the system is silent
 * @param onDevice gets `{token}`, which names this device to the server, after each refresh
 */
export function createScheduler({ readFacts, wordsFor, onPlan, onNotice, onDevice }) {
  let scheduledFor;
  let lastStep = Promise.resolve();
  // One step at a time, so that two never change one schedule. The next refresh mends a failed one.
  const enqueue = (step) => (lastStep = lastStep.then(step).catch(console.warn));

  const inAppPush = createInAppPush((notice) => {
    if (Date.parse(notice.until) <= Date.now()) return;
    onNotice(notice);
    enqueue(refresh);
  });

  async function clear() {
    onPlan(null);
    await Promise.all([matchSchedule(inAppPush), forgetMemory()]);
    if (systemPush) await matchSchedule(systemPush);
    await Promise.all([dismissDelivered(), disableRefresh()]);
    scheduledFor = null;
  }

  async function refresh({ wokenBySystem = false } = {}) {
    const first = readFacts();
    if (!first || (first.owner === null && scheduledFor === null)) return;
    const { owner } = first;
    // After an unlink, the couple's notices also leave the lock screen.
    const lastOwner = (await loadMemory())?.owner ?? owner;
    if (owner === null || owner !== lastOwner) await clear();
    if (owner === null) return;
    scheduledFor = owner;

    const memory = await memoryOf(owner);
    const isOpen = AppState.currentState === 'active';
    const { listed, ...system } = await readSystem({
      ask: isOpen && !memory.asked,
      channelName: wordsFor(first).channelName,
    });
    // Read again, since the system's question may have stood open for long.
    const facts = readFacts();
    if (facts?.owner !== owner) return;
    const { zone } = facts;
    const words = wordsFor(facts);
    const now = Date.now();
    const plan = planReminders({ ...facts, now });
    const { seen, late, unseen } = sortDue(plan.due, memory, listed);

    const isNews = ({ id }) => !memory.onHome.includes(id);
    const mayRing = listed && wokenBySystem && !isOpen && mayRingAt(wallClock(now, zone).time);
    const ringNow = mayRing ? unseen.filter(isNews) : [];
    const onHome = unseen.filter((reminder) => !ringNow.includes(reminder));
    onPlan({ ...system, due: onHome.map(words.inApp), upcoming: plan.upcoming.map(words.full) });
    await matchSchedule(inAppPush, { wanted: listed ? [] : plan.upcoming.map(words.inApp), zone });

    const remembered = {
      ...memory,
      asked: memory.asked || isOpen,
      seen: idsOf(seen),
      onHome: idsOf(onHome.filter((reminder) => isOpen || !isNews(reminder))),
    };
    // Nothing new counts as handed over until the system has taken it.
    const planned = listed ? idsOf([...late, ...plan.upcoming]) : [];
    await saveMemory({ ...remembered, handed: memory.handed.filter((id) => planned.includes(id)) });
    onDevice(memory);
    if (system.permission === 'unavailable') return;

    const wanted = listed ? fitForSystem(plan.upcoming).map(words.onLockScreen) : [];
    await matchSchedule(systemPush, { wanted, kept: idsOf(late), zone });
    for (const reminder of ringNow) await systemPush.deliver(words.onLockScreen(reminder));
    await saveMemory({
      ...remembered,
      seen: idsOf([...seen, ...ringNow]),
      handed: idsOf([...late, ...wanted]),
    });
    if (listed) await enableRefresh();
  }

  async function markSeen(id) {
    const memory = await loadMemory();
    if (memory) await saveMemory({ ...memory, seen: [...memory.seen, id] });
  }

  return {
    inAppPush,
    /** Plans again, and resolves once the device matches. Takes `{wokenBySystem}`. */
    refresh: (options) => enqueue(() => refresh(options)),
    /** Takes a due reminder away for good. */
    dismiss: ({ id }) => enqueue(() => markSeen(id).then(refresh)),
  };
}
