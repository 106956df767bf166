/** Reads and writes the text of an RFC 5545 repeat rule, refusing what the calendar cannot keep. */
import { addDays, isDay } from '../days.js';
import { Problem } from '../problem.js';
import { instantAt, wallClock } from '../zones.js';

const MOST_REPEATS = 5000;
const LONGEST_INTERVAL = 999;
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
const CLOCK_PARTS = ['BYHOUR', 'BYMINUTE', 'BYSECOND'];
const UNTIL = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-3])([0-5]\d)([0-5]\d)(Z?))?$/;

const number = (min, max) => (value) => /^\d+$/.test(value) && +value >= min && +value <= max;
const position = (max) => (value) => number(1, max)(value.replace(/^[+-]/, ''));
const listOf = (test) => (value) => value.split(',').every(test);
const weekday = (value) =>
  WEEKDAY_CODES.includes(value.slice(-2)) &&
  (value.length === 2 || position(53)(value.slice(0, -2)));

const PART_CHECKS = new Map([
  ['FREQ', (value) => [...FREQUENCIES, 'HOURLY', 'MINUTELY', 'SECONDLY'].includes(value)],
  ['INTERVAL', number(1, LONGEST_INTERVAL)],
  ['COUNT', number(0, MOST_REPEATS)],
  ['UNTIL', (value) => UNTIL.test(value)],
  ['WKST', (value) => WEEKDAY_CODES.includes(value)],
  ['BYDAY', listOf(weekday)],
  ['BYMONTHDAY', listOf(position(31))],
  ['BYYEARDAY', listOf(position(366))],
  ['BYWEEKNO', listOf(position(53))],
  ['BYMONTH', listOf(number(1, 12))],
  ['BYSETPOS', listOf(position(366))],
  ['BYHOUR', listOf(number(0, 23))],
  ['BYMINUTE', listOf(number(0, 59))],
  ['BYSECOND', listOf(number(0, 59))],
]);

/** The Problem for a refused rule. */
export const repeatProblem = (code, reason, params) =>
  new Problem(code, `repeat ${reason}`, { field: 'repeat', params });

const badPart = (part) =>
  repeatProblem('bad_repeat', `has a part that is missing or cannot be used: ${part}`, { part });

function checkCombination({ FREQ, BYDAY, BYYEARDAY, BYWEEKNO }) {
  const short = FREQ === 'DAILY' || FREQ === 'WEEKLY';
  if (short && /\d/.test(BYDAY)) throw badPart(`BYDAY=${BYDAY}`);
  if (FREQ !== 'YEARLY' && BYYEARDAY) throw badPart('BYYEARDAY');
  if (FREQ !== 'YEARLY' && BYWEEKNO) throw badPart('BYWEEKNO');
}

/** A rule's parts by name, such as `{FREQ: 'WEEKLY', BYDAY: 'SA'}`. Throws a Problem. */
export function readRule(text) {
  const parts = {};
  const body = text
    .trim()
    .toUpperCase()
    .replace(/^RRULE:/, '');
  for (const part of body.split(';').filter(Boolean)) {
    const [name, value = '', ...extra] = part.split('=');
    if (extra.length > 0 || name in parts || !PART_CHECKS.get(name)?.(value)) {
      throw badPart(part.slice(0, 40));
    }
    parts[name] = value;
  }
  if (!parts.FREQ) throw badPart('FREQ');
  if (!FREQUENCIES.includes(parts.FREQ) || CLOCK_PARTS.some((name) => parts[name]?.includes(','))) {
    throw repeatProblem('repeat_too_frequent', 'is more frequent than daily');
  }
  checkCombination(parts);
  return parts;
}

/** Whether `readRule` takes a text. */
export function isRule(text) {
  try {
    return Boolean(readRule(text));
  } catch {
    return false;
  }
}

/** The text of a rule; parts with no value are left out. */
export const writeRule = ({ FREQ, ...parts }) =>
  Object.entries({ FREQ, ...parts })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');

/** Refuses a rule that names another time of day than its date's. */
export function checkClockParts(parts, { startsAt, timezone }) {
  if (!startsAt) return;
  const clock = [...wallClock(startsAt, timezone).time.split(':'), startsAt.slice(17, 19)];
  const wrong = CLOCK_PARTS.find((name, index) => parts[name] && +parts[name] !== +clock[index]);
  if (wrong) throw badPart(`${wrong}=${parts[wrong]}`);
}

/** The last day, in the date's own zone, on which UNTIL lets it start; null if there is no UNTIL. */
export function untilDayOf(parts, { startsAt, timezone }) {
  if (!parts.UNTIL) return null;
  const [, year, month, date, hour, minute, second, utc] = UNTIL.exec(parts.UNTIL);
  const day = `${year}-${month}-${date}`;
  // Some calendars write "never" as a year that ours does not reach.
  if (year >= '3000') return null;
  if (!isDay(day)) throw badPart(`UNTIL=${parts.UNTIL}`);
  if (!hour || !startsAt) return day;
  const time = `${hour}:${minute}`;
  const limit = utc ? wallClock(`${day}T${time}:${second}Z`, timezone) : { day, time };
  return limit.time >= wallClock(startsAt, timezone).time ? limit.day : addDays(limit.day, -1);
}

/** The parts of a rule that ends with `day`, in the form that RFC 5545 asks of this sort of date. */
export function endingOn(parts, day, { startsAt, timezone }) {
  const until = day && startsAt ? instantAt(day, '23:59:59', timezone) : day;
  return { ...parts, COUNT: null, UNTIL: until?.replace(/[-:]|\.\d+/g, '') };
}

/**
 * The parts of a rule that choose its days. The end is left out, and so is the time of day, which is
 * the date's own and would only go stale.
 */
export function patternIn({ COUNT, UNTIL, BYHOUR, BYMINUTE, BYSECOND, INTERVAL, ...days }) {
  return { ...days, ...(INTERVAL > 1 && { INTERVAL: String(INTERVAL) }) };
}

const KIND_SHAPES = Object.entries({
  daily: /^FREQ=DAILY$/,
  weekly: /^FREQ=WEEKLY(;BYDAY=\w\w)?$/,
  monthlyByDay: /^FREQ=MONTHLY(;BYMONTHDAY=(\d+|-1|28,29(,30)?;BYSETPOS=-1))?$/,
  monthlyByWeekday: /^FREQ=MONTHLY;BYDAY=\+?[1-4]\w\w$/,
  monthlyByLastWeekday: /^FREQ=MONTHLY;BYDAY=-1\w\w$/,
  yearly: /^FREQ=YEARLY(;BYMONTH=\d+(;BYMONTHDAY=(\d+|-1))?)?$/,
});

/** The form's name for a rule's pattern, or 'custom' for one that the form cannot make. */
export function kindOf({ FREQ, BYMONTH, BYMONTHDAY, BYDAY, BYSETPOS, BYYEARDAY, BYWEEKNO }) {
  const shape = writeRule({ FREQ, BYMONTH, BYMONTHDAY, BYDAY, BYSETPOS, BYYEARDAY, BYWEEKNO });
  return KIND_SHAPES.find(([, test]) => test.test(shape))?.[0] ?? 'custom';
}
