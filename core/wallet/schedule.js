/** The days on which a recurring entry posts, by the calendar's repeat rules. */
import { checkRepeat, finalDayOf, fittingDaysIn, repeatDaysIn } from '../calendar/repeat.js';
import { LAST_DAY, addDays, addMonths, monthOf, monthsFrom, weekdayOf } from '../days.js';
import { derivedId } from '../records/ids.js';
import { cached } from '../values.js';

// A rule whose next day is further off than this has ended for any household.
const MOST_MONTHS_AHEAD = 100 * 12;

const seriesByRule = new WeakMap();

/** A rule as the all-day series that the calendar understands. */
export const seriesOf = (rule) =>
  cached(seriesByRule, rule, () => ({ repeat: rule.repeat, startDay: rule.firstOn }));

/** Refuses, with a Problem, a `repeat` that is malformed or can never occur. */
export const checkSchedule = (rule) => checkRepeat(seriesOf(rule));

/** The rule's days from `from` to `to`, at most `most` of them, whether or not it is paused. */
export function scheduledDays(rule, from, to, most = Infinity) {
  const series = seriesOf(rule);
  const first = from > rule.firstOn ? from : rule.firstOn;
  const [last] = [to, rule.lastOn ?? LAST_DAY, finalDayOf(series) ?? LAST_DAY].sort();
  const days = [];
  let month = monthOf(first);
  for (let step = 0; step < MOST_MONTHS_AHEAD && month <= monthOf(last); step += 1) {
    days.push(...repeatDaysIn(series, month).filter((day) => day >= first && day <= last));
    if (days.length >= most) return days.slice(0, most);
    month = addMonths(month, 1);
  }
  return days;
}

/** The rule's days up to `to` that it has yet to post. A paused rule has none. */
export function unpostedDays(rule, to, most) {
  if (rule.paused) return [];
  const from = rule.postedThrough ? addDays(rule.postedThrough, 1) : rule.firstOn;
  return from > to ? [] : scheduledDays(rule, from, to, most);
}

const nextDays = new WeakMap();

/** The day on which the rule next posts; null if it is paused or has ended. */
export const nextDayOf = (rule) =>
  cached(nextDays, rule, () => unpostedDays(rule, LAST_DAY, 1)[0] ?? null);

/** The first day of the day, week, month or year that the rule repeats by. */
function periodStart({ repeat }, day) {
  const [, frequency] = /FREQ=(\w+)/.exec(repeat.toUpperCase());
  if (frequency === 'YEARLY') return `${day.slice(0, 4)}-01-01`;
  if (frequency === 'MONTHLY') return `${monthOf(day)}-01`;
  return frequency === 'WEEKLY' ? addDays(day, -((weekdayOf(day) + 6) % 7)) : day;
}

/**
 * The id of the entry that a rule posts on a day. It comes from the day's place, such as "the first
 * in March", so rent that moves from the 25th to the 27th is still March's one rent.
 */
export function postingId(rule, day) {
  const start = periodStart(rule, day);
  const place = monthsFrom(monthOf(start), monthOf(day))
    .flatMap((month) => fittingDaysIn(seriesOf(rule), month))
    .filter((fitting) => fitting >= start)
    .indexOf(day);
  // A first day counts even if it does not fit the pattern, and then has a place of its own.
  return derivedId('posting', rule.id, start, place < 0 ? day : place);
}

/**
 * `{rule, day}` for each posting still to come up to `to`, the soonest first.
 * @param isPosted `(kind, id)` tells whether that entry exists already
 */
export const comingPostings = (rules, to, isPosted) =>
  rules
    .flatMap((rule) => unpostedDays(rule, to).map((day) => ({ rule, day })))
    .filter(({ rule, day }) => !isPosted(rule.kind, postingId(rule, day)))
    .sort((a, b) => (`${a.day}${a.rule.id}` < `${b.day}${b.rule.id}` ? -1 : 1));
