/** Turns an event's DTSTART, DTEND and other moments into a date's times. */
import { addDays, isDay } from '@couple-wallet/core/days';
import { OWN_PROPERTIES } from '@couple-wallet/core/transfer/calendarFile';
import { dayIn, instantAt, isZone, wallClock } from '@couple-wallet/core/zones';
import ICAL from 'ical.js';
import { Skip, quote } from '../refusals.js';
import { propertiesOf, valueOf } from './components.js';

const MOMENT = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-3]):?([0-5]\d):?([0-5]\d)?)?(Z?)$/i;
const DURATION = /^\+?P(?:\d{1,3}W)?(?:\d{1,4}D)?(?:T(?:\d{1,5}H)?(?:\d{1,6}M)?(?:\d{1,8}S)?)?$/;

/** `{day}` for a date; for a time also `time`, `instant`, and `zone` unless it is in UTC. */
function readMoment(text, { tzid }, { findZone, floatingZone }) {
  const [, year, month, date, hour, minute, second = '00', utc] = MOMENT.exec(text.trim()) ?? [];
  const day = `${year}-${month}-${date}`;
  if (!isDay(day)) throw new Skip('bad_day', { value: quote(text) });
  if (!hour) return { day };
  const time = `${hour}:${minute}:${second}`;
  if (utc) return { day, time, instant: `${day}T${time}.000Z` };
  const zone = tzid ? findZone(tzid.trim(), day) : floatingZone;
  return { day, time, zone, instant: instantAt(day, time, zone) };
}

/**
 * Every moment that an event lists under a name.
 * @param zones `{findZone, floatingZone}`
 */
export const momentsOf = (component, name, zones) =>
  propertiesOf(component, name).flatMap(({ params, value }) =>
    value
      .split(',')
      .filter((text) => text.trim() !== '')
      .map((text) => readMoment(text.split('/')[0], params, zones)),
  );

function endAfterDuration(start, text) {
  if (!DURATION.test(text) || !/\d/.test(text)) {
    throw new Skip('bad_value', { column: 'DURATION', value: quote(text) });
  }
  const { weeks, days, hours, minutes, seconds } = ICAL.Duration.fromString(text);
  // Days are counted on the wall clock, and the rest exactly.
  const day = addDays(start.day, weeks * 7 + days);
  if (!start.instant) return { day: addDays(day, Math.ceil(hours / 24)) };
  const exact = ((hours * 60 + minutes) * 60 + seconds) * 1000;
  const from = Date.parse(instantAt(day, start.time, start.zone ?? 'UTC'));
  return { day, instant: new Date(from + exact).toISOString() };
}

/** The times of an event. One in UTC is shown in the floating zone, unless it repeats. */
export function readTimes(component, zones) {
  const [start] = momentsOf(component, 'dtstart', zones);
  if (!start) throw new Skip('no_start');
  const duration = valueOf(component, 'duration').toUpperCase();
  const [stated] = momentsOf(component, 'dtend', { ...zones, floatingZone: start.zone ?? 'UTC' });
  const end = stated ?? (duration ? endAfterDuration(start, duration) : undefined);

  const outlookAllDay = /true/i.test(valueOf(component, 'x-microsoft-cdo-alldayevent'));
  if (!start.instant || (outlookAllDay && start.time === '00:00:00')) {
    if (end?.day < start.day) throw new Skip('ends_before_start');
    return { startDay: start.day, endDay: end?.day > start.day ? addDays(end.day, -1) : start.day };
  }
  const inUtc = valueOf(component, 'rrule') ? 'UTC' : zones.floatingZone;
  const timezone = start.zone ?? [valueOf(component, OWN_PROPERTIES.timezone), inUtc].find(isZone);
  const endsAt = end && (end.instant ?? instantAt(end.day, '00:00', timezone));
  if (endsAt < start.instant) throw new Skip('ends_before_start');
  return { startsAt: start.instant, endsAt: endsAt > start.instant ? endsAt : null, timezone };
}

/**
 * The day that an instant begins or ends in one of these zones, if it does. Outlook writes an all-day
 * event's days as local midnight in UTC, and Google its last day as the second before the next.
 */
export const wholeDayAt = (instant, zones) =>
  zones
    .map((zone) => wallClock(instant, zone))
    .find(({ time }) => time === '00:00' || time === '23:59')?.day;

/**
 * The day that a moment names in a series' own zone.
 * @param localZones the file's own zones, and last the couple's
 */
export function dayInSeries(moment, series, localZones) {
  if (!moment.instant) return moment.day;
  if (series.timezone) return dayIn(moment.instant, series.timezone);
  if (moment.time === '00:00:00') return moment.day;
  return wholeDayAt(moment.instant, localZones) ?? dayIn(moment.instant, localZones.at(-1));
}
