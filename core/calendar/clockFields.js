/**
 * A date's times as a form holds them: `{day, lastDay, startTime, endTime, zone}`.
 * With no day it is an idea, with no start time it lasts all day, and `lastDay` is null for one day.
 */
import { addDays } from '../days.js';
import { instantAt, wallClock } from '../zones.js';

const MIDNIGHT = '00:00';
const NO_TIMES = { startsAt: null, endsAt: null, timezone: null, startDay: null, endDay: null };

function endOf({ day, lastDay, startTime, endTime, zone }) {
  if (!endTime && !lastDay) return null;
  const time = endTime ?? MIDNIGHT;
  // Midnight closes its day, and "22:00 to 01:00" runs into the next.
  const rollsOver = time === MIDNIGHT || (!lastDay && time < startTime);
  return instantAt(addDays(lastDay ?? day, Number(rollsOver)), time, zone);
}

/** A record's times and zone. */
export function timesFrom(fields) {
  const { day, lastDay, startTime, zone } = fields;
  if (!day) return NO_TIMES;
  if (!startTime) return { ...NO_TIMES, startDay: day, endDay: lastDay ?? day };
  const startsAt = instantAt(day, startTime, zone);
  return { ...NO_TIMES, startsAt, endsAt: endOf(fields), timezone: zone };
}

/** The fields for a record's times. `zone` is offered if it has no zone of its own. */
export function clockFieldsOf({ startsAt, endsAt, timezone, startDay, endDay }, zone) {
  const blank = { day: null, lastDay: null, startTime: null, endTime: null, zone };
  if (startDay) return { ...blank, day: startDay, lastDay: endDay > startDay ? endDay : null };
  if (!startsAt) return blank;
  const start = wallClock(startsAt, timezone ?? zone);
  const fields = { ...blank, day: start.day, startTime: start.time, zone: timezone ?? zone };
  if (!endsAt || endsAt === startsAt) return fields;
  const end = wallClock(endsAt, fields.zone);
  const last = end.time === MIDNIGHT ? addDays(end.day, -1) : end.day;
  const overnight = end.day === addDays(start.day, 1) && end.time < start.time;
  return { ...fields, lastDay: last > start.day && !overnight ? last : null, endTime: end.time };
}
