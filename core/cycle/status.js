/** Where a day stands in the cycle: the status line, and what the calendar draws. */
import { addDays, daysBetween } from '../days.js';
import { isPeriodDay } from './cycles.js';
import { estimatedCycles, lastStartOf } from './prediction.js';

function phaseOn(today, prediction, cycleDay, log) {
  if (log ? isPeriodDay(log) : cycleDay <= prediction.periodDays) return 'period';
  if (today > prediction.nextPeriodStart) return 'past';
  if (today === prediction.ovulationDay) return 'ovulation';
  if (today > prediction.fertileEnd) return 'luteal';
  return today >= prediction.fertileStart ? 'fertile' : 'follicular';
}

/**
 * `{cycleDay, phase, daysLeft}`; `daysLeft` is negative once the estimate has passed.
 * @param log today's log, if there is one
 */
export function cycleStatus(prediction, today, log) {
  // A partner in a zone further west can still be in the day before her start.
  const cycleDay = Math.max(1, daysBetween(lastStartOf(prediction), today) + 1);
  return {
    cycleDay,
    phase: phaseOn(today, prediction, cycleDay, log),
    daysLeft: daysBetween(today, prediction.nextPeriodStart),
  };
}

/**
 * A function from a day to its estimate, or null: `{kind, distance, first, last}`. `kind` is
 * 'predicted', 'ovulation' or 'fertile', and `first` and `last` bound the stretch that holds the day.
 * @param log today's log, if there is one
 */
export function estimateFinder(prediction, today, log) {
  if (!prediction) return () => null;
  const stretch = (kind, distance, first, last) => ({ kind, distance, first, last });
  const firstUnlogged = log ? addDays(today, 1) : today;
  const restOfPeriod = addDays(lastStartOf(prediction), prediction.periodDays - 1);
  const stretches = [
    ...(log && !isPeriodDay(log) ? [] : [stretch('predicted', 0, firstUnlogged, restOfPeriod)]),
    ...estimatedCycles(prediction, today).flatMap((cycle) => [
      stretch('predicted', cycle.distance, cycle.periodStart, cycle.periodEnd),
      stretch('fertile', cycle.distance, cycle.fertileStart, cycle.fertileEnd),
    ]),
  ];
  return (day) => {
    const found = stretches.find(({ first, last }) => day >= first && day <= last);
    if (found?.kind !== 'fertile') return found ?? null;
    return day === addDays(found.last, -1) ? { ...found, kind: 'ovulation' } : found;
  };
}

/**
 * What the calendar draws, by day: `{logged, kind?, distance?, opens?, closes?}`. A recorded period
 * outranks any estimate. `opens` and `closes` say whether the day is at an end of a fertile window.
 * @param estimateOn from `estimateFinder`
 */
export function calendarMarks(days, logs, estimateOn) {
  const logOn = new Map(logs.map((log) => [log.day, log]));
  function markOn(day) {
    if (isPeriodDay(logOn.get(day))) return { kind: 'period' };
    const { kind, distance, first, last } = estimateOn(day) ?? {};
    if (!kind || kind === 'predicted') return { kind, distance };
    return { kind, distance, opens: day === first, closes: day === last };
  }
  return Object.fromEntries(days.map((day) => [day, { logged: logOn.has(day), ...markOn(day) }]));
}
