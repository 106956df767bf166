/**
 * The only place where instants and wall clocks are converted.
 * It asks Intl for plain numeric fields, which Hermes has, so phones need no polyfill.
 */
import { cached } from './values.js';

const DAY_MS = 86_400_000;
const MOST_REMEMBERED = 50_000;
const formatters = new Map();
const midnightOffsets = new Map();

const remember = (cache, key, compute) => cached(cache, key, compute, MOST_REMEMBERED);

const formatterFor = (timeZone) =>
  remember(
    formatters,
    timeZone.toLowerCase(),
    () =>
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
        second: 'numeric',
      }),
  );

function askOffset(ms, zone) {
  const [month, date, year, hour, minute, second] = formatterFor(zone)
    .format(ms)
    .match(/\d+/g)
    .map(Number);
  return Date.UTC(year, month - 1, date, hour % 24, minute, second) - Math.floor(ms / 1000) * 1000;
}

const offsetAtMidnight = (dayNumber, zone) =>
  remember(midnightOffsets, `${zone}${dayNumber}`, () => askOffset(dayNumber * DAY_MS, zone));

// Intl is slow, so it is asked about an exact instant only on a day when the clocks change.
function offsetAt(ms, zone) {
  if (zone === 'UTC') return 0;
  const dayNumber = Math.floor(ms / DAY_MS);
  const offset = offsetAtMidnight(dayNumber, zone);
  return offset === offsetAtMidnight(dayNumber + 1, zone) ? offset : askOffset(ms, zone);
}

/** Whether the value names an IANA time zone. */
export function isZone(value) {
  if (typeof value !== 'string' || !/^[A-Za-z][\w+/-]{0,63}$/.test(value)) return false;
  try {
    formatterFor(value);
    return true;
  } catch {
    return false;
  }
}

/** What a zone's clocks show at an instant (ISO text or milliseconds): `{day, time: 'HH:mm'}`. */
export function wallClock(instant, zone) {
  const ms = new Date(instant).getTime();
  const shifted = new Date(ms + offsetAt(ms, zone)).toISOString();
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** The day in a zone at an instant. */
export const dayIn = (instant, zone) => wallClock(instant, zone).day;

/**
 * The ISO instant at which a zone's clocks show this day and time ('HH:mm' or 'HH:mm:ss').
 * As in RFC 5545, a repeated time means its first pass and a skipped one keeps the earlier offset.
 */
export function instantAt(day, time, zone) {
  const wall = Date.parse(`${day}T${time}Z`);
  const before = offsetAt(wall - DAY_MS, zone);
  const after = offsetAt(wall + DAY_MS, zone);
  const offset = [before, after].find((guess) => offsetAt(wall - guess, zone) === guess) ?? before;
  return new Date(wall - offset).toISOString();
}
