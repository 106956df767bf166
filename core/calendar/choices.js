/** The repeats that the form offers, `{kind, interval, until}`, and the rules that they stand for. */
import { addDays, dateOf, monthOf, weekdayOf } from '../days.js';
import { partsOf } from './occurrences.js';
import { finalDayOf } from './repeat.js';
import { WEEKDAY_CODES, endingOn, kindOf, patternIn, readRule, writeRule } from './rule.js';
import { ownDayOf } from './when.js';

export const NO_REPEAT = { kind: 'none', interval: 1, until: null };

const weekOfMonth = (day) => Math.ceil(dateOf(day) / 7);
const isLastOfItsWeekday = (day) => monthOf(addDays(day, 7)) !== monthOf(day);

/** The kinds of repeat that can start on a day. */
export const repeatKindsFor = (day) => [
  'weekly',
  'monthlyByDay',
  ...(weekOfMonth(day) <= 4 ? ['monthlyByWeekday'] : []),
  ...(isLastOfItsWeekday(day) ? ['monthlyByLastWeekday'] : []),
  'yearly',
];

/** The kind itself, or its nearest relative if it cannot start on this day. */
export function kindFitting(kind, day) {
  if (kind === 'monthlyByWeekday' && weekOfMonth(day) > 4) return 'monthlyByLastWeekday';
  if (kind === 'monthlyByLastWeekday' && !isLastOfItsWeekday(day)) return 'monthlyByWeekday';
  return kind;
}

// RFC 5545 skips a month that lacks the day, so late days fall back to the month's end instead.
const LATE_DAYS = {
  29: { BYMONTHDAY: '28,29', BYSETPOS: '-1' },
  30: { BYMONTHDAY: '28,29,30', BYSETPOS: '-1' },
  31: { BYMONTHDAY: '-1' },
};

/** The parts of the rule that repeats a day in this way. */
export function patternFor(kind, day) {
  const weekday = WEEKDAY_CODES[weekdayOf(day)];
  return {
    daily: { FREQ: 'DAILY' },
    weekly: { FREQ: 'WEEKLY', BYDAY: weekday },
    monthlyByDay: { FREQ: 'MONTHLY', BYMONTHDAY: String(dateOf(day)), ...LATE_DAYS[dateOf(day)] },
    monthlyByWeekday: { FREQ: 'MONTHLY', BYDAY: `${weekOfMonth(day)}${weekday}` },
    monthlyByLastWeekday: { FREQ: 'MONTHLY', BYDAY: `-1${weekday}` },
    yearly: { FREQ: 'YEARLY', ...(day.endsWith('02-29') && { BYMONTH: '2', BYMONTHDAY: '-1' }) },
  }[kindFitting(kind, day)];
}

/**
 * The rule for a choice.
 * @param times the date's times and zone
 * @param pattern parts to keep in place of the choice's own
 */
export function ruleFor({ kind, interval, until }, times, pattern) {
  const parts = patternIn({
    ...(pattern ?? patternFor(kind, ownDayOf(times))),
    INTERVAL: interval,
  });
  return writeRule(endingOn(parts, until, times));
}

/** The choice behind a series. An imported rule that the form cannot make is of kind 'custom'. */
export function choiceOf(series) {
  const parts = readRule(series.repeat);
  return { kind: kindOf(parts), interval: Number(parts.INTERVAL ?? 1), until: finalDayOf(series) };
}

/** The same, but ending where the last part of a split series does. */
export function familyChoiceOf(events, series) {
  const [last = series] = partsOf(events, series);
  return { ...choiceOf(series), until: finalDayOf(last) };
}

/** What words a rule needs: `{kind, frequency, interval, weekdays, week, date}`; date -1 is the last. */
export function describePattern(parts, start) {
  const codes = parts.BYDAY?.split(',');
  return {
    kind: kindOf(parts),
    frequency: parts.FREQ,
    interval: Number(parts.INTERVAL ?? 1),
    weekdays: codes?.map((code) => WEEKDAY_CODES.indexOf(code.slice(-2))) ?? [weekdayOf(start)],
    week: parseInt(parts.BYDAY, 10),
    date: Number(parts.BYMONTHDAY?.split(',').at(-1) ?? dateOf(start)),
  };
}
