/** Which planned reminders go to the phone's system, and which of the due ones nobody has seen. */
import { isPrompt } from './plan.js';

// iOS keeps 64 pending notices and silently drops the rest.
const SYSTEM_ROOM = 60;
const LEAST_PROMPTS = 14;
const WAKING_HOURS = ['08:00', '22:00'];

/**
 * Those of `upcoming` that the system has room for. Prompts get what the others leave, but two
 * weeks at least. A reminder that is left out goes in once nearer ones have rung.
 */
export function fitForSystem(upcoming) {
  const prompts = upcoming.filter(isPrompt);
  const others = upcoming
    .filter((reminder) => !isPrompt(reminder))
    .slice(0, SYSTEM_ROOM - Math.min(prompts.length, LEAST_PROMPTS));
  return [...others, ...prompts.slice(0, SYSTEM_ROOM - others.length)];
}

/**
 * Sorts the due reminders into `{seen, late, unseen}`. The system has shown one only if it was
 * given it and no longer lists it. One that it lists with a live alarm is `late`, and left to it.
 * @param memory `{since, seen, handed}`: when this device met the couple, and two lists of ids
 * @param listed the system's pending notices, `{id, at, armed}`; null if it may not show any
 */
export function sortDue(due, { since, seen, handed }, listed) {
  function placeOf({ id, kind, at }) {
    if (seen.includes(id)) return 'seen';
    const pending = listed?.find((notice) => notice.id === id);
    if (pending?.armed && pending.at === at) return 'late';
    if (listed && !pending && handed.includes(id)) return 'seen';
    // A start is news whenever it arrives; the rest fell due before this device could have told.
    return at < since && kind !== 'periodStarted' ? 'seen' : 'unseen';
  }
  const sorted = { seen: [], late: [], unseen: [] };
  for (const reminder of due) sorted[placeOf(reminder)].push(reminder);
  return sorted;
}

/** Whether a reminder that a closed app has only now learnt of may ring at this local time. */
export const mayRingAt = (time) => time >= WAKING_HOURS[0] && time < WAKING_HOURS[1];
