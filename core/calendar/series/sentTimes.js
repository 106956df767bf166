/**
 * What a program means by the times that it sends for a stretch of a series. Unlike the app, it does
 * not say what it saw. But a write made before the partner's change reached the server cannot have
 * known of it, so a part keeps its `formerTimes`, and a day or a clock that repeats those is no change.
 */
import { addDays, daysBetween } from '../../days.js';
import { sameValue } from '../../values.js';
import { seriesOf } from '../occurrences.js';
import { dayOfSlot, slotIdOf } from '../slots.js';
import { partsAround } from '../storedDates.js';
import { ownDayOf, timesOf, timesOn } from '../when.js';
import { changedTimes } from './timing.js';

/** The `formerTimes` of a part whose times this change replaces. */
export function formerTimesOf(records, part) {
  const { startsAt, endsAt, timezone, startDay, endDay, repeat, slots } = part;
  const times = startDay ? { startDay, endDay } : { startsAt, endsAt, timezone };
  const until = new Date(records.now).toISOString();
  return { until, changedBy: records.user.id, times, repeat, slots };
}

/** The times that an occurrence had for a writer who missed the partner's change; else null. */
function timesBeforePartnersChange(records, date) {
  const series = seriesOf(partsAround(records, date), date);
  const former = series?.formerTimes;
  if (!former || former.changedBy === records.user.id || records.at >= former.until) return null;
  const wasMovedByHand = !sameValue(timesOf(date), timesOn(series, date.occurrenceDay));
  const was = { ...series, ...timesOf(former.times), repeat: former.repeat, slots: former.slots };
  const day = !wasMovedByHand && dayOfSlot(was, slotIdOf(date));
  return day ? timesOn(was, day) : null;
}

/** The end that keeps the length of `seen` when it starts at these times. */
function endKeepingLength(seen, { startsAt, startDay }) {
  if (startDay && seen.startDay) {
    return { endDay: addDays(startDay, daysBetween(seen.startDay, seen.endDay ?? seen.startDay)) };
  }
  if (!startsAt || !seen.endsAt) return {};
  const length = Date.parse(seen.endsAt) - Date.parse(seen.startsAt);
  return { endsAt: new Date(Date.parse(startsAt) + length).toISOString() };
}

/** The whole times that a write's new start stands for, or null if it has none. It throws a Problem. */
export function timesMeant(records, date, fields) {
  if (!fields.startsAt && !fields.startDay) return null;
  // A new rule is for the day that it was sent with.
  const former = !('repeat' in fields) && timesBeforePartnersChange(records, date);
  const seen = former || timesOf(date);
  const sent = timesOf(
    records.check('events', { ...fields, repeat: null }, { timezone: seen.timezone }),
  );
  const hasEnd = 'endsAt' in fields || 'endDay' in fields;
  const times = hasEnd ? sent : { ...sent, ...endKeepingLength(seen, sent) };
  if (!former) return times;
  const { day = ownDayOf(date), clock = date } = changedTimes(former, times);
  return timesOn(clock, day);
}
