/** What the forms suggest, ask and refuse while she fills in period days. */
import { addDays, daysBetween } from '../days.js';
import { Problem } from '../problem.js';
import { LONGEST_MARKED_PERIOD, continuesPeriod, nearbyStart, periodFrom } from './periods.js';
import { predictCycle } from './prediction.js';

// A start this little ahead of its likely range is no surprise.
const DAYS_EARLY_UNASKED = 3;
const LONGEST_LIKELY_PERIOD = 10;

/** The period flag that goes with a newly chosen flow. `saved` is the day as it is stored. */
export function flagForFlow(flow, saved, logs) {
  if (flow === 'none') return saved.flow === 'none' ? saved.periodFlag : 'none';
  if (saved.periodFlag !== 'none' || saved.flow !== 'none') return saved.periodFlag;
  return continuesPeriod(saved.day, logs) ? 'ongoing' : 'start';
}

/** The flow that goes with a newly chosen period flag. */
export function flowForFlag(periodFlag, { flow }) {
  if (periodFlag === 'none') return 'none';
  return flow === 'none' ? 'medium' : flow;
}

/** Whether a period that began on this day would be so early that it may be other bleeding. */
export function isEarlyForPeriod(day, logs, pauses) {
  const expected = predictCycle(
    logs.filter((log) => log.day < day),
    pauses,
  );
  return Boolean(expected) && day < addDays(expected.likelyStart, -DAYS_EARLY_UNASKED);
}

/** Whether bleeding on this day comes too long after a start to be likely the same period. */
export const isLongAfter = (start, day) => daysBetween(start.day, day) >= LONGEST_LIKELY_PERIOD;

/**
 * Whether an earlier start of the same period may have been a mistake: she is marking the period
 * whole, or two days or more lie unlogged between the two.
 */
export const isStartInDoubt = (start, { first, last = first }, logs) =>
  start.day < first && (last > first || daysBetween(periodFrom(start, logs).last, first) > 2);

/** The Problem for a day that has not come yet, in a list that is empty if it has. */
export const checkNotAhead = (field, day, today) =>
  day > today ? [new Problem('day_ahead', `${field} has not come yet`, { field })] : [];

/** What is wrong with a period's first and last day, as a list of Problems. */
export function checkPeriod({ first, last }, today) {
  const refuse = (code, reason, params) => [
    new Problem(code, `last ${reason}`, { field: 'last', params }),
  ];
  if (!first) return [new Problem('required', 'first is required', { field: 'first' })];
  const ahead = [...checkNotAhead('first', first, today), ...checkNotAhead('last', last, today)];
  if (ahead.length > 0) return ahead;
  if (last < first) return refuse('ends_before_start', 'is before first');
  const max = LONGEST_MARKED_PERIOD;
  return daysBetween(first, last) < max
    ? []
    : refuse('period_too_long', `must be within ${max} days of first`, { max });
}

/** What is wrong with remembered starts, given as days by field name, as a list of Problems. */
export function checkStarts(daysByField, logs, today) {
  const known = [...logs];
  return Object.entries(daysByField).flatMap(([field, day]) => {
    if (!day) return [];
    const tooClose = nearbyStart({ first: day }, known);
    known.push({ day, periodFlag: 'start' });
    if (!tooClose) return checkNotAhead(field, day, today);
    return [new Problem('starts_too_close', `${field} is within 14 days of a start`, { field })];
  });
}
