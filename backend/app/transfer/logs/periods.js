/** Decides on which days of a file a period starts and goes on. */
import { LONGEST_STEP_IN_PERIOD, SHORTEST_CYCLE, byDay } from '@couple-wallet/core/cycle/cycles';
import { addDays, daysBetween, eachDay } from '@couple-wallet/core/days';

const isMarkedStart = (facts) => facts.markedStart || facts.periodFlag === 'start';
const inOneCycle = (first, last) => daysBetween(first, last) < SHORTEST_CYCLE;

/** Whether the file marks a period that begins less than a cycle after the day at this position. */
function precedesMarkedPeriod(days, position) {
  const { day, markedPeriod } = days[position];
  const soon = days
    .slice(position + 1, position + SHORTEST_CYCLE)
    .filter((later) => inOneCycle(day, later.day));
  if (soon.some(isMarkedStart)) return true;
  const next = !markedPeriod && soon.find((later) => later.markedPeriod);
  return Boolean(next) && daysBetween(day, next.day) > LONGEST_STEP_IN_PERIOD;
}

/**
 * Gives each day its `periodFlag`, unless the file stated one. Bleeding starts a period 15 or more
 * days from the last start and from the next that the file marks, so a marked start always stands.
 * @param days each day's facts, oldest first. `markedStart` or `markedPeriod` is false where the file
 *   says that a day is no start, or no period.
 */
export function markPeriods(days) {
  const marksStarts = days.some(isMarkedStart);
  const marked = new Map();
  let start, lastPeriodDay;

  function flagAt(position) {
    const { day, periodFlag, markedStart, markedEnd, markedPeriod, bleeding, flow } =
      days[position];
    if (periodFlag) return periodFlag;
    if (!markedStart && !markedEnd && (!bleeding || markedPeriod === false)) return 'none';
    const isRecent = start && inOneCycle(start.day, day);
    const goesOn = lastPeriodDay === addDays(day, -1);
    // Some apps mark every day of a period as its start.
    if (markedStart) return isRecent && goesOn ? 'ongoing' : 'start';
    if (isRecent || goesOn || (marksStarts && markedStart === false)) return 'ongoing';
    if (!precedesMarkedPeriod(days, position)) return 'start';
    return flow && !markedPeriod ? 'none' : 'ongoing';
  }

  for (const [position, facts] of days.entries()) {
    const log = { ...facts, periodFlag: flagAt(position) };
    marked.set(log.day, log);
    if (log.periodFlag === 'start') start = log;
    if (log.periodFlag !== 'none') lastPeriodDay = log.day;
    if (log.inExcludedCycle && start) start.excludeCycle = true;
    if (log.markedEnd && start && inOneCycle(start.day, log.day)) {
      for (const day of eachDay(addDays(start.day, 1), log.day)) {
        marked.set(day, { ...marked.get(day), day, periodFlag: 'ongoing' });
      }
    }
  }
  return [...marked.values()].sort(byDay);
}
