/**
 * Marking, moving and removing whole periods. Each rule gives edits, `{day, ...fields}`, of the logs
 * that it is handed. An edit with `flowFrom` takes its flow from that day.
 */
import { addDays, daysBetween, eachDay } from '../days.js';
import {
  LONGEST_STEP_IN_PERIOD,
  SHORTEST_CYCLE,
  byDay,
  isPeriodDay,
  periodMeasurer,
} from './cycles.js';

export const LONGEST_MARKED_PERIOD = 30;

/** Her answers about a cycle go with its start, or a later start on that day would inherit them. */
export const NO_CYCLE_ANSWERS = { excludeCycle: false, longCycleKept: false };
const NOT_A_PERIOD_DAY = { periodFlag: 'none', flow: 'none', ...NO_CYCLE_ANSWERS };
const ONGOING = { periodFlag: 'ongoing', ...NO_CYCLE_ANSWERS };

const isStart = (log) => log?.periodFlag === 'start';

/** The logs from one day to another, earliest first. */
export const logsBetween = (logs, from, to) =>
  logs.filter(({ day }) => day >= from && day <= to).sort(byDay);

/** The `{first, last}` of the period that a start begins. */
export const periodFrom = (start, logs) => ({
  first: start.day,
  last: addDays(start.day, periodMeasurer(logs)({ start: start.day }) - 1),
});

/** Whether bleeding on this day would carry on a period that is already logged. */
export const continuesPeriod = (day, logs) =>
  logsBetween(logs, addDays(day, -LONGEST_STEP_IN_PERIOD), addDays(day, -1)).some(isPeriodDay);

/** The log of another start within 14 days of `first`, outside the days being marked. */
export function nearbyStart({ first, last = first, replacing }, logs) {
  const reach = SHORTEST_CYCLE - 1;
  return logsBetween(logs, addDays(first, -reach), addDays(first, reach)).find(
    (log) => isStart(log) && (log.day < first || log.day > last) && log.day !== replacing?.first,
  );
}

/** Marks a start, which takes over her answers about the cycle from the start that it replaces. */
const startOn = (day, former) => ({
  day,
  periodFlag: 'start',
  ...(former?.excludeCycle && { excludeCycle: true }),
  ...(former?.longCycleKept && { longCycleKept: true }),
});

/** The edits that take a period away and leave the rest of those days' logs. */
export const unmarkPeriod = ({ first, last }, logs) =>
  logsBetween(logs, first, last)
    .filter(isPeriodDay)
    .map(({ day }) => ({ day, ...NOT_A_PERIOD_DAY }));

/** How many days a period moved. Unless both its ends went one way, it only grew or shrank. */
function daysMoved(former, { first, last }) {
  const distance = daysBetween(former.first, first);
  return distance * daysBetween(former.last, last) > 0 ? distance : 0;
}

/** The days of a period that takes the place of another, with that one's flows and days off. */
function carryOver(former, period, logs) {
  const distance = daysMoved(former, period);
  const logOn = new Map(logs.map((log) => [log.day, log]));
  const wasInPeriod = (day) => day >= former.first && day <= former.last;
  return eachDay(period.first, period.last).flatMap((day) => {
    const flowFrom = addDays(day, -distance);
    const source = wasInPeriod(flowFrom) ? logOn.get(flowFrom) : undefined;
    const isInner = day !== period.first && day !== period.last;
    if (isInner && wasInPeriod(flowFrom) && !isPeriodDay(source)) return [];
    if (distance === 0) return { day };
    if (source && source.flow !== 'none') return { day, flow: source.flow, flowFrom };
    return wasInPeriod(day) ? { day, flow: 'none' } : { day };
  });
}

/**
 * The edits that mark a period from `first` to `last`.
 * @param period also has `replacing`, the `{first, last}` that it had until now, and `sameAs`, the
 *   log of a nearby start of the same period. The earlier of the two starts stays, unless
 *   `beginsHere` says that the other was wrong.
 */
export function markPeriod({ first, last = first, replacing, sameAs, beginsHere }, logs) {
  const wrong = sameAs && beginsHere && periodFrom(sameAs, logs);
  const formers = [replacing, wrong].filter(Boolean);
  const days =
    formers.length > 0
      ? carryOver(formers[0], { first, last }, logs)
      : eachDay(first, last).map((day) => ({ day }));
  const formerStart = [...formers, { first, last }]
    .flatMap((period) => logsBetween(logs, period.first, period.last))
    .concat(sameAs ?? [])
    .find(isStart);
  const joinsEarlier = sameAs && !wrong && sameAs.day < first;
  const edits = [
    ...formers.flatMap((period) => unmarkPeriod(period, logs)),
    ...(sameAs && !wrong && !joinsEarlier ? [{ day: sameAs.day, ...ONGOING }] : []),
    ...days.map((edit) => ({
      ...edit,
      ...(edit.day === first && !joinsEarlier ? startOn(first, formerStart) : ONGOING),
    })),
  ];
  // The last edit of a day stands.
  return [...new Map(edits.map((edit) => [edit.day, edit])).values()];
}

/** The edit that makes a period's next day its start, when the start itself is taken away. */
export function handOverStart(start, logs) {
  const following = [1, LONGEST_STEP_IN_PERIOD].map((days) => addDays(start.day, days));
  const next = logsBetween(logs, ...following).find(isPeriodDay);
  return next?.periodFlag === 'ongoing' ? [startOn(next.day, start)] : [];
}
