/**
 * The days on which a series falls, in its own zone.
 *
 * rrule walks from a series' first day and stops only on a match, so an old series is slow and a
 * rule that never matches spins until the year 9999. It is therefore asked about one month or year
 * at a time; whether that period takes part (INTERVAL, COUNT, UNTIL) is arithmetic.
 */
import * as rrule from 'rrule';
import {
  LAST_DAY,
  addDays,
  addMonths,
  dateOf,
  daysBetween,
  monthOf,
  weekdayOf,
  yearOf,
} from '../days.js';
import { cached } from '../values.js';
import {
  WEEKDAY_CODES,
  checkClockParts,
  readRule,
  repeatProblem,
  untilDayOf,
  writeRule,
} from './rule.js';
import { ownDayOf, startOf } from './when.js';

// Node finds the package's CommonJS build, and Metro its ES module.
const { RRule } = Reflect.get(rrule, 'default') ?? rrule;

// An interval that steps past rrule's last year, which ends its walk after one period.
const ONE_PERIOD_ONLY = 120_000;
// Weekdays and leap days fall together again after 28 years, or 40 across a century.
const YEARS_TO_FIRST_MATCH = 40;
const MOST_ANSWERS = 5000;

const numbers = (list) => list?.split(',').map(Number);

/** A month as a count of months, so that two can be subtracted. */
export const monthNumber = (day) => yearOf(day) * 12 + Number(day.slice(5, 7));

/** The options that pick a period's days, with what RFC 5545 takes from the first day spelt out. */
function patternOf({ FREQ, BYDAY, BYMONTHDAY, BYYEARDAY, BYWEEKNO, BYMONTH, WKST = 'MO' }, start) {
  const free = !BYDAY && !BYMONTHDAY && !BYYEARDAY && !BYWEEKNO;
  const ownWeekday = (FREQ === 'WEEKLY' || BYWEEKNO) && WEEKDAY_CODES[weekdayOf(start)];
  const weekdays = BYDAY || (free && FREQ === 'DAILY' && WEEKDAY_CODES.join()) || ownWeekday;
  const ownMonth = free && FREQ === 'YEARLY' ? start.slice(5, 7) : undefined;
  return {
    ...RRule.parseString(`WKST=${WKST}${weekdays ? `;BYDAY=${weekdays}` : ''}`),
    freq: FREQ === 'YEARLY' ? RRule.YEARLY : RRule.MONTHLY,
    interval: ONE_PERIOD_ONLY,
    bymonth: numbers(BYMONTH ?? ownMonth),
    bymonthday: numbers(free && !weekdays ? start.slice(8) : BYMONTHDAY),
    byyearday: numbers(BYYEARDAY),
    byweekno: numbers(BYWEEKNO),
  };
}

function askLibrary(periodStart, { pattern }) {
  const dtstart = new Date(`${periodStart}T00:00:00Z`);
  const { byweekday: all = [] } = pattern;
  // rrule wants a day to match both sorts of weekday in "MO,1FR"; RFC 5545 takes either.
  const [numbered, plain] = [all.filter(({ n }) => n), all.filter(({ n }) => !n)];
  const sorts = numbered.length > 0 && plain.length > 0 ? [numbered, plain] : [pattern.byweekday];
  const days = sorts
    .flatMap((byweekday) => new RRule({ ...pattern, byweekday, dtstart }, true).all())
    .map((date) => date.toISOString().slice(0, 10));
  return [...new Set(days)].sort();
}

// Many series share a pattern, such as "Saturdays", and so share the library's answers.
const answers = new Map();

const matchesFrom = (periodStart, plan) =>
  cached(answers, periodStart + plan.patternKey, () => askLibrary(periodStart, plan), MOST_ANSWERS);

/** Those of one period's days that BYSETPOS keeps. */
const atPositions = (days, { positions }) =>
  positions
    ? days.filter((_, at) => positions.includes(at + 1) || positions.includes(at - days.length))
    : days;

function dailyOrWeeklyDaysIn(month, plan) {
  const { parts, interval, origin, positions } = plan;
  const days = matchesFrom(`${month}-01`, plan);
  if (interval === 1 && !positions) return days;
  const step = parts.FREQ === 'WEEKLY' ? 7 : 1;
  const periodOf = (day) => Math.floor(daysBetween(origin, day) / step);
  const inStep = days.filter((day) => periodOf(day) % interval === 0);
  if (!positions) return inStep;
  // A week can reach into the months on either side.
  const around = [-1, 0, 1].flatMap((by) => matchesFrom(`${addMonths(month, by)}-01`, plan));
  const periods = around.map(periodOf);
  return inStep.filter((day) => {
    const period = periodOf(day);
    return atPositions(
      around.filter((_, at) => periods[at] === period),
      plan,
    ).includes(day);
  });
}

function patternDaysIn(month, plan) {
  const { parts, start, interval, pattern } = plan;
  if (pattern.bymonth && !pattern.bymonth.includes(Number(month.slice(5)))) return [];
  if (parts.FREQ === 'YEARLY') {
    const year = yearOf(month);
    if ((year - yearOf(start)) % interval !== 0) return [];
    return atPositions(matchesFrom(`${year}-01-01`, plan), plan).filter((day) =>
      day.startsWith(month),
    );
  }
  if (parts.FREQ !== 'MONTHLY') return dailyOrWeeklyDaysIn(month, plan);
  if ((monthNumber(month) - monthNumber(start)) % interval !== 0) return [];
  return atPositions(matchesFrom(`${month}-01`, plan), plan);
}

function makePlan(series) {
  const parts = readRule(series.repeat);
  const start = ownDayOf(series);
  const pattern = patternOf(parts, start);
  const intoWeek = (weekdayOf(start) - WEEKDAY_CODES.indexOf(parts.WKST ?? 'MO') + 7) % 7;
  return {
    parts,
    start,
    origin: parts.FREQ === 'WEEKLY' ? addDays(start, -intoWeek) : start,
    interval: Number(parts.INTERVAL ?? 1),
    pattern,
    patternKey: JSON.stringify(pattern),
    positions: numbers(parts.BYSETPOS),
    last: untilDayOf(parts, series) ?? LAST_DAY,
    // How far COUNT has been followed. The first day always counts as one.
    counted: parts.COUNT && { month: monthOf(start), left: Number(parts.COUNT) - 1 },
  };
}

const plans = new WeakMap();

const planOf = (series) => cached(plans, series, () => makePlan(series));

/** Follows COUNT as far as a month, and lowers `plan.last` if it runs out on the way. */
function countThrough(month, plan) {
  const { counted, start } = plan;
  while (counted && counted.month <= month && counted.month <= monthOf(plan.last)) {
    const days = patternDaysIn(counted.month, plan).filter((day) => day > start);
    const final = days.length >= counted.left ? (days[counted.left - 1] ?? start) : LAST_DAY;
    if (final < plan.last) plan.last = final;
    counted.left -= days.length;
    counted.month = addMonths(counted.month, 1);
  }
}

// Rules with a day in every one of their periods, so that COUNT cannot outlast as many periods.
const DAY_IN_EVERY_PERIOD =
  /^FREQ=(DAILY|WEEKLY(;BYDAY=[A-Z,]+)?|MONTHLY(;BYDAY=(-1|[1-4])[A-Z]{2})?|YEARLY)$/;
const MONTHS_IN_PERIOD = { DAILY: 1 / 28, WEEKLY: 1 / 4, MONTHLY: 1, YEARLY: 12 };
// For the series' zone, and for a start that lies outside its own pattern.
const MONTHS_OF_SLACK = 2;

function monthsToEnd(series) {
  const { COUNT, UNTIL, INTERVAL = 1, WKST, ...pattern } = readRule(series.repeat);
  if (UNTIL)
    return monthNumber(`${UNTIL.slice(0, 4)}-${UNTIL.slice(4, 6)}`) - monthNumber(startOf(series));
  const periodMonths = MONTHS_IN_PERIOD[pattern.FREQ];
  // Some months lack the days after the 28th.
  const maySkip = COUNT && periodMonths >= 1 && !pattern.BYDAY && dateOf(ownDayOf(series)) > 28;
  const isCounted = COUNT && !maySkip && DAY_IN_EVERY_PERIOD.test(writeRule(pattern));
  return isCounted ? Math.ceil(COUNT * INTERVAL * periodMonths) : Infinity;
}

const ends = new WeakMap();

/**
 * Whether a series is certainly over before a month. It reads only the rule's text, so that series
 * which ended years ago cost nothing.
 */
export function endsBefore(series, month) {
  const lastMonth = cached(ends, series, () => {
    const firstEnd = series.endDay ?? series.endsAt ?? startOf(series);
    return monthNumber(firstEnd) + monthsToEnd(series) + MONTHS_OF_SLACK;
  });
  return lastMonth < monthNumber(month);
}

/** The days of a month on which a series starts an occurrence. Its own first day is always one. */
export function repeatDaysIn(series, month) {
  const plan = planOf(series);
  const { start } = plan;
  countThrough(month, plan);
  if (month < monthOf(start) || month > monthOf(plan.last)) return [];
  const days = patternDaysIn(month, plan).filter((day) => day > start && day <= plan.last);
  return start.startsWith(month) ? [start, ...days] : days;
}

/** The days of a month that fit a series' pattern, were it to have no beginning and no end. */
export const fittingDaysIn = (series, month) => patternDaysIn(month, planOf(series));

/** The first day from `earliest` on that fits a series' pattern; null if there is none in time. */
export function firstFittingDay(series, earliest) {
  for (let ahead = 0; ahead <= YEARS_TO_FIRST_MATCH * 12; ahead += 1) {
    const days = fittingDaysIn(series, addMonths(monthOf(earliest), ahead));
    const found = days.find((day) => day >= earliest);
    if (found) return found;
  }
  return null;
}

/**
 * Refuses, with a Problem, a date whose `repeat` is malformed, is more frequent than daily or can
 * never occur.
 * @param event a date's times, zone and `repeat`
 */
export function checkRepeat(event) {
  const plan = planOf(event);
  checkClockParts(plan.parts, event);
  if (plan.last < plan.start) throw repeatProblem('repeat_ended', 'ends before the date starts');
  if (Number(plan.parts.COUNT) === 0 || !firstFittingDay(event, plan.start)) {
    throw repeatProblem('repeat_never', 'can never occur');
  }
}

/** The last day on which a series may start an occurrence, by UNTIL or COUNT; null if endless. */
export function finalDayOf(series) {
  const plan = planOf(series);
  countThrough(monthOf(LAST_DAY), plan);
  return plan.last === LAST_DAY ? null : plan.last;
}

/** The day of a series' last occurrence; null if it is endless. */
export function lastRepeatDay(series) {
  const final = finalDayOf(series);
  for (
    let month = final && monthOf(final);
    month >= monthOf(ownDayOf(series));
    month = addMonths(month, -1)
  ) {
    const last = repeatDaysIn(series, month).at(-1);
    if (last) return last;
  }
  return null;
}
