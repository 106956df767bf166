/** A VTIMEZONE for an IANA zone, which RFC 5545 asks for wherever a time names its zone. */
import { wallClock } from '../zones.js';

const MINUTE_MS = 60_000;
// No zone has changed its clocks twice within this time.
const STEP_MINUTES = 14 * 24 * 60;

const minuteOf = (year) => Date.UTC(year, 0, 1) / MINUTE_MS;
const clockAt = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(0, 19);

function offsetAt(minute, zone) {
  const { day, time } = wallClock(minute * MINUTE_MS, zone);
  return Date.parse(`${day}T${time}Z`) / MINUTE_MS - minute;
}

const formatOffset = (minutes) =>
  `${minutes < 0 ? '-' : '+'}${clockAt(Math.abs(minutes)).slice(11, 16)}`;

function changeBetween(before, after, zone) {
  if (after - before === 1) return after;
  const middle = Math.floor((before + after) / 2);
  return offsetAt(middle, zone) === offsetAt(before, zone)
    ? changeBetween(middle, after, zone)
    : changeBetween(before, middle, zone);
}

const observance = ({ from, to, onsets }) => [
  to > from ? 'daylight' : 'standard',
  [
    ['dtstart', {}, 'date-time', onsets[0]],
    ...(onsets.length > 1 ? onsets.map((onset) => ['rdate', {}, 'date-time', onset]) : []),
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(from)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(to)],
  ],
  [],
];

/** The component, in jCal, that lists a zone's clock changes in these years. */
export function zoneDefinition(zone, firstYear, lastYear) {
  const start = minuteOf(firstYear);
  const offset = offsetAt(start, zone);
  const kinds = new Map([['first', { from: offset, to: offset, onsets: [clockAt(start)] }]]);
  for (let minute = start; minute < minuteOf(lastYear + 1); minute += STEP_MINUTES) {
    const [from, to] = [offsetAt(minute, zone), offsetAt(minute + STEP_MINUTES, zone)];
    if (from === to) continue;
    const kind = `${from}/${to}`;
    if (!kinds.has(kind)) kinds.set(kind, { from, to, onsets: [] });
    kinds.get(kind).onsets.push(clockAt(changeBetween(minute, minute + STEP_MINUTES, zone) + from));
  }
  return ['vtimezone', [['tzid', {}, 'text', zone]], [...kinds.values()].map(observance)];
}
