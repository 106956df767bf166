/** Decides on which days of a file a period starts and goes on. */
import { SHORTEST_CYCLE, byDay } from '@couple-wallet/core/cycle/cycles';
import { addDays, daysBetween, eachDay } from '@couple-wallet/core/days';

/**
 * Gives each day its `periodFlag`, unless the file stated one. Where a file marks no starts,
 * bleeding starts a period 15 or more days after the last start.
 * @param days each day's facts, oldest first
 */
export function markPeriods(days) {
  const marksStarts = days.some((facts) => facts.markedStart || facts.periodFlag === 'start');
  const marked = new Map();
  let start, lastPeriodDay;

  function flagOf({ day, periodFlag, markedStart, markedEnd, bleeding }) {
    if (periodFlag) return periodFlag;
    if (!markedStart && !markedEnd && !bleeding) return 'none';
    // Some apps mark every day of a period as its start.
    if (lastPeriodDay === addDays(day, -1)) return 'ongoing';
    if (marksStarts) return markedStart ? 'start' : 'ongoing';
    return !start || daysBetween(start.day, day) >= SHORTEST_CYCLE ? 'start' : 'ongoing';
  }

  for (const facts of days) {
    const log = { ...facts, periodFlag: flagOf(facts) };
    marked.set(log.day, log);
    if (log.periodFlag === 'start') start = log;
    if (log.periodFlag !== 'none') lastPeriodDay = log.day;
    if (log.inExcludedCycle && start) start.excludeCycle = true;
    if (log.markedEnd && start && daysBetween(start.day, log.day) < SHORTEST_CYCLE) {
      for (const day of eachDay(addDays(start.day, 1), log.day)) {
        marked.set(day, { ...marked.get(day), day, periodFlag: 'ongoing' });
      }
    }
  }
  return [...marked.values()].sort(byDay);
}
