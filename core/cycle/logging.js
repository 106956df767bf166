/** The rules of filling in period days. A change is `{day, ...fields}` for that day's log. */
import { addDays, daysBetween, eachDay } from '../days.js';
import { Problem } from '../problem.js';
import { LONGEST_STEP_IN_PERIOD, SHORTEST_CYCLE, byDay, isPeriodDay } from './cycles.js';
import { LOG_DEFAULTS } from './defaults.js';

const LONGEST_MARKED_PERIOD = 30;

/** Her answers about a cycle go with its start, or a later start on that day would inherit them. */
export const NO_CYCLE_ANSWERS = { excludeCycle: false, longCycleKept: false };
const NOT_A_PERIOD_DAY = { periodFlag: 'none', flow: 'none', ...NO_CYCLE_ANSWERS };

const between = (logs, from, to) => logs.filter(({ day }) => day >= from && day <= to).sort(byDay);

/** Whether a log holds nothing. */
export const isBlank = (log) =>
  Object.entries(LOG_DEFAULTS).every(([field, blank]) => String(log[field]) === String(blank));

/** Whether bleeding on this day would carry on a period that is already logged. */
export const continuesPeriod = (day, logs) =>
  between(logs, addDays(day, -LONGEST_STEP_IN_PERIOD), addDays(day, -1)).some(isPeriodDay);

/** The period flag that goes with a newly chosen flow. */
export function flagForFlow(flow, { day, periodFlag }, logs) {
  if (flow === 'none') return periodFlag === 'start' ? 'start' : 'none';
  if (periodFlag !== 'none') return periodFlag;
  return continuesPeriod(day, logs) ? 'ongoing' : 'start';
}

/** The flow that goes with a newly chosen period flag. */
export function flowForFlag(periodFlag, { flow }) {
  if (periodFlag === 'none') return 'none';
  return flow === 'none' ? 'medium' : flow;
}

/** The log of another start within 14 days of `first`, outside the days being marked. */
export function nearbyStart({ first, last = first, replacing }, logs) {
  const reach = SHORTEST_CYCLE - 1;
  return between(logs, addDays(first, -reach), addDays(first, reach)).find(
    ({ day, periodFlag }) =>
      periodFlag === 'start' && (day < first || day > last) && day !== replacing?.first,
  );
}

/** Marks a start, which takes over her answers about the cycle from the start that it replaces. */
const startOn = (day, former) => ({
  day,
  periodFlag: 'start',
  ...(former?.excludeCycle && { excludeCycle: true }),
  ...(former?.longCycleKept && { longCycleKept: true }),
});

/**
 * The changes that mark a period from `first` to `last`.
 * `sameAs` is a nearby start of the same period, and the earlier of the two stays the start.
 * `replacing` is the `{first, last}` that the period had until now.
 */
export function markPeriod({ first, last = first, sameAs, replacing }, logs) {
  const formerDays = replacing ? between(logs, replacing.first, replacing.last) : [];
  const formerStart = [...formerDays, ...between(logs, first, last), sameAs].find(
    (log) => log?.periodFlag === 'start',
  );
  const begins = !sameAs || sameAs.day > first;
  return [
    ...eachDay(first, last).map((day) =>
      day === first && begins ? startOn(day, formerStart) : { day, periodFlag: 'ongoing' },
    ),
    ...(sameAs && begins ? [{ day: sameAs.day, periodFlag: 'ongoing' }] : []),
    ...unmarkPeriod(replacing, formerDays).filter(({ day }) => day < first || day > last),
  ];
}

/** The changes that take a period away and leave the rest of those days' logs. */
export const unmarkPeriod = (period, logs) =>
  period
    ? between(logs, period.first, period.last).map(({ day }) => ({ day, ...NOT_A_PERIOD_DAY }))
    : [];

/** The change that makes a period's next day its start, when the start itself is taken away. */
export function handOverStart(start, logs) {
  const next = between(
    logs,
    addDays(start.day, 1),
    addDays(start.day, LONGEST_STEP_IN_PERIOD),
  ).find(isPeriodDay);
  return next?.periodFlag === 'ongoing' ? [startOn(next.day, start)] : [];
}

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
    known.push(startOn(day));
    if (!tooClose) return checkNotAhead(field, day, today);
    return [new Problem('starts_too_close', `${field} is within 14 days of a start`, { field })];
  });
}
