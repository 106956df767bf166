/**
 * What an edit means for a series' times. It is worked out against what the editor saw, so that
 * "Thursdays" and "9 PM" can each be applied alone to a series that has changed meanwhile.
 */
import { Problem } from '../../problem.js';
import { sameValue } from '../../values.js';
import { partsOf, seriesOf } from '../occurrences.js';
import { finalDayOf, lastRepeatDay } from '../repeat.js';
import { endingOn, kindOf, patternIn, readRule, writeRule } from '../rule.js';
import { slotIdOn } from '../slots.js';
import { isIdea, ownDayOf, timesOf, timesOn } from '../when.js';

/** The parts of a series' rule that choose its days. */
export const patternOf = ({ repeat }) => patternIn(readRule(repeat));

/** Whether two patterns are the same, in whatever order their parts are written. */
export const samePattern = (a, b) => sameValue(Object.entries(a).sort(), Object.entries(b).sort());

/** The rule for a pattern that ends with the day `until`, or never. */
export const ruleOf = (pattern, until, times) => writeRule(endingOn(pattern, until, times));

/**
 * What an editor sees of a date, which goes with their edit: its times and checklist, and for an
 * occurrence its series' rule, the day of its slot, and the id of the series' last slot.
 */
export function seenOf(events, date) {
  const { checklist, occurrenceDay } = date;
  const series = seriesOf(events, date);
  if (!series) return { ...timesOf(date), checklist, repeat: null };
  const [last] = partsOf(events, date);
  const lastDay = lastRepeatDay(last);
  return {
    ...(isIdea(date) ? timesOn(series, occurrenceDay) : timesOf(date)),
    checklist,
    repeat: ruleOf(patternOf(series), finalDayOf(last), {}),
    occurrenceDay,
    lastSlotId: lastDay && slotIdOn(last, lastDay),
  };
}

/** The `day` and the `clock` (times that can be put on any day) that differ from those seen. */
export function changedTimes(seen, times) {
  const [was, day] = [ownDayOf(seen), ownDayOf(times)];
  return {
    ...(day !== was && { day }),
    ...(!sameValue(timesOf(times), timesOn(seen, day)) && { clock: times }),
  };
}

/**
 * `{day?, clock?, pattern?, end?}`, each only if it changed. `end` is `{until, count?, seenUntil}`.
 * @param when the edited occurrence's new times and its series' new rule, checked and whole
 */
export function timingOf(seen, when) {
  const timing = changedTimes(seen, timesOf(when));
  const pattern = patternOf(when);
  if (!samePattern(pattern, patternOf(seen))) timing.pattern = pattern;
  else if (timing.day && kindOf(pattern) === 'custom') {
    // There is no telling how an imported pattern such as "Mondays and Thursdays" should move.
    const message = 'repeat must be sent too, since this pattern cannot be moved to another day';
    throw new Problem('pattern_cannot_move', message, { field: 'repeat' });
  }
  const [until, seenUntil] = [when, { ...when, repeat: seen.repeat }].map(finalDayOf);
  if (until !== seenUntil) timing.end = { until, seenUntil, count: readRule(when.repeat).COUNT };
  return timing;
}
