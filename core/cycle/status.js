/** Where a day stands in the cycle: the status line, and what the calendar draws. */
import { addDays, daysBetween } from '../days.js';
import { byDay, isPeriodDay } from './cycles.js';
import { estimatedCycles, lastStartOf } from './prediction.js';

// "None" is the form's default, so a morning's temperature this early does not say that it is over.
const LEAST_PERIOD_DAYS = 3;

/** The unmarked days, from today, that her latest period is expected to last: `[first, last]` or null. */
function restOfPeriod(prediction, today, logs) {
  const start = lastStartOf(prediction);
  const latest = logs
    .filter(({ day }) => day >= start && day <= today)
    .filter((log) => isPeriodDay(log) || daysBetween(start, log.day) >= LEAST_PERIOD_DAYS)
    .sort(byDay)
    .at(-1);
  if (latest && !isPeriodDay(latest)) return null;
  const first = latest?.day === today ? addDays(today, 1) : today;
  const last = addDays(start, prediction.currentPeriodDays - 1);
  return first <= last ? [first, last] : null;
}

function phaseOn(today, prediction, logs) {
  const marked = isPeriodDay(logs.find(({ day }) => day === today));
  if (marked || restOfPeriod(prediction, today, logs)) return 'period';
  if (today > prediction.nextPeriodStart) return 'past';
  if (today === prediction.ovulationDay) return 'ovulation';
  if (today > prediction.fertileEnd) return 'luteal';
  return today >= prediction.fertileStart ? 'fertile' : 'follicular';
}

/**
 * `{cycleDay, periodDay, phase, daysLeft}`. `periodDay` is null outside a period, and `daysLeft` is
 * negative once the estimate has passed.
 * @param logs her recent logs, today's included. Null for a partner from whom her last start is
 *   hidden, who gets `daysLeft` alone.
 */
export function cycleStatus(prediction, today, logs = []) {
  const daysLeft = daysBetween(today, prediction.nextPeriodStart);
  if (!logs) return { cycleDay: null, periodDay: null, phase: null, daysLeft };
  const sinceStart = daysBetween(lastStartOf(prediction), today);
  // A partner in a zone further west can still be in the day before her start.
  const cycleDay = Math.max(1, sinceStart + 1);
  const phase = phaseOn(today, prediction, logs);
  const inPeriod =
    phase === 'period' && sinceStart >= -1 && cycleDay <= prediction.currentPeriodDays;
  return { cycleDay, periodDay: inPeriod ? cycleDay : null, phase, daysLeft };
}

/**
 * A function from a day to its estimate, or null: `{kind, distance, first, last}`. `kind` is
 * 'predicted', 'ovulation' or 'fertile', and `first` and `last` bound the stretch that holds the day.
 * @param logs as `cycleStatus` takes
 */
export function estimateFinder(prediction, today, logs = []) {
  if (!prediction) return () => null;
  const stretch = (kind, distance, first, last) => ({ kind, distance, first, last });
  const rest = logs && restOfPeriod(prediction, today, logs);
  const stretches = [
    ...(rest ? [stretch('predicted', 0, ...rest)] : []),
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
