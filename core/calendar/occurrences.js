/**
 * Turns event records into what the calendar shows.
 *
 * A record with `repeat` is a series. Each of its occurrences fills one slot (see slots.js), and is
 * computed until a record for that slot stands in for it. Such a record has its own times, so it
 * outlives any change to its series.
 * "This and the following" starts a new series whose `seriesId` names the first one; all the parts
 * share that id, so an occurrence keeps its identity across the split.
 *
 * Work is cached on the identity of the list and of its records, so neither may be mutated.
 */
import { addDays, daysBetween, firstDayOf, lastDayOf, monthOf, monthsFrom } from '../days.js';
import { dayInId } from '../records/ids.js';
import { cached } from '../values.js';
import { endsBefore, repeatDaysIn } from './repeat.js';
import {
  dayOfSlot,
  familyKeyIn,
  familyKeyOf,
  familyOf,
  namesSlotOf,
  slotIdOf,
  slotIdOn,
} from './slots.js';
import { byStart, isIdea, ownDayOf, spanOf, startOf, timesOn, touches } from './when.js';

// Two zones' calendars are never further apart than this.
const ZONE_SLACK_DAYS = 2;

const append = (lists, key, item) => cached(lists, key, () => []).push(item);

function buildIndex(events) {
  const [byMonth, standIns, parts, tripParts] = [new Map(), new Map(), new Map(), new Map()];
  const index = { byMonth, series: [], ideas: [], standIns, parts, tripParts };
  for (const event of events) {
    if (event.repeat) index.series.push(event);
    else if (slotIdOf(event)) index.standIns.set(slotIdOf(event), event);
    if (event.repeat || event.skipped) continue;
    if (event.tripId) append(tripParts, event.tripId, event);
    if (isIdea(event)) index.ideas.push(event);
    else {
      // Filed by UTC month, which costs no zone conversion; readers allow for the difference.
      const start = startOf(event);
      const end = event.endDay ?? event.endsAt ?? start;
      for (const month of monthsFrom(monthOf(start), monthOf(end))) {
        append(index.byMonth, month, event);
      }
    }
  }
  // Where two parts of one series claim a slot, the part that starts later has it.
  index.series.sort(byStart('UTC')).reverse();
  for (const series of index.series) append(index.parts, familyKeyOf(series), series);
  return index;
}

const indexes = new WeakMap();

/** The records sorted by what they are: `{byMonth, series, ideas, standIns, parts, tripParts}`. */
export const indexOf = (events) => cached(indexes, events, () => buildIndex(events));

/** What a date starts with when it is planned afresh: no memory, and nothing ticked. */
export const withoutMemories = ({ checklist = [] }) => ({
  rating: null,
  memory: '',
  checklist: checklist.map((item) => ({ ...item, done: false, flips: 0 })),
});

/** A series' occurrence on a day. The first keeps what the date had before it began to repeat. */
export function occurrenceOn(series, day) {
  const id = slotIdOn(series, day);
  return {
    ...series,
    ...(day !== ownDayOf(series) && withoutMemories(series)),
    ...timesOn(series, day),
    ...{ id, slotId: id, seriesId: familyOf(series), occurrenceDay: day },
    ...{ repeat: null, slots: null, changedAt: null, formerTimes: null, sourceUid: null },
  };
}

const expansions = new WeakMap();

function expansionOf(series) {
  return cached(expansions, series, () => {
    const { first, last } = spanOf(series, 'UTC');
    return { length: daysBetween(first, last), days: new Map(), occurrences: new Map() };
  });
}

const daysIn = (series, month) =>
  cached(expansionOf(series).days, month, () => repeatDaysIn(series, month));

const computedOn = (series, day) =>
  cached(expansionOf(series).occurrences, day, () => occurrenceOn(series, day));

/**
 * Every occurrence that touches the days `from` to `to` in a zone, earliest first. Each is shaped
 * like a record with its own times. Cancelled ones are included; ideas and skipped ones are not.
 * @param events all the live event records
 */
export function occurrencesBetween(events, from, to, zone) {
  const { byMonth, series: allSeries, standIns } = indexOf(events);
  const [earliest, latest] = [addDays(from, -ZONE_SLACK_DAYS), addDays(to, ZONE_SLACK_DAYS)];
  const months = monthsFrom(monthOf(earliest), monthOf(latest));
  const found = new Map();
  const offer = (event) => {
    if (!found.has(event.id)) found.set(event.id, event);
  };
  for (const month of months) byMonth.get(month)?.forEach(offer);
  for (const series of allSeries) {
    if (endsBefore(series, months[0])) continue;
    const { length } = expansionOf(series);
    const reach = length === 0 ? earliest : addDays(earliest, -length);
    for (const month of length === 0 ? months : monthsFrom(monthOf(reach), monthOf(latest))) {
      for (const day of daysIn(series, month)) {
        const date = day >= reach && day <= latest && computedOn(series, day);
        if (date && !standIns.has(date.id)) offer(date);
      }
    }
  }
  return [...found.values()].filter((event) => touches(event, from, to, zone)).sort(byStart(zone));
}

/** The occurrences that touch a month. */
export const occurrencesIn = (events, month, zone) =>
  occurrencesBetween(events, firstDayOf(month), lastDayOf(month), zone);

/** Whether a series has an occurrence on a day in its own zone. */
export const repeatsOn = (series, day) => daysIn(series, monthOf(day)).includes(day);

const partsUnder = (events, familyKey) => indexOf(events).parts.get(familyKey) ?? [];

/** Where a slot falls now, as `{series, day}`; null if no part of its series has it. */
export function findSlot(events, slotId) {
  for (const series of partsUnder(events, familyKeyIn(slotId))) {
    const day = dayOfSlot(series, slotId);
    if (day && repeatsOn(series, day)) return { series, day };
  }
  return null;
}

/** The series that an occurrence belongs to; null for a single date, or one left behind. */
export function seriesOf(events, date) {
  const slotId = slotIdOf(date);
  return (slotId && findSlot(events, slotId)?.series) ?? null;
}

/** Every part of the series that a part or an occurrence belongs to, the latest first. */
export const partsOf = (events, event) => partsUnder(events, familyKeyOf(event));

/** The occurrence of a series on a day as it now stands: its record, or else the computed one. */
export function currentOccurrence(events, series, day) {
  const computed = computedOn(series, day);
  return indexOf(events).standIns.get(computed.id) ?? computed;
}

/** The slot that an id means: its own, or else that of the occurrence on the day that it ends with. */
export function slotMeantBy(events, id) {
  const day = dayInId(id);
  if (!day) return null;
  const isOnDay = (series) => !namesSlotOf(series, id) && repeatsOn(series, day);
  const series = partsUnder(events, familyKeyIn(id)).find(isOnDay);
  return findSlot(events, id) ?? (series ? { series, day } : null);
}

/** The date or occurrence with this id, or null. A series' own id means its first occurrence. */
export function findOccurrence(events, id) {
  const record = events.find((event) => event.id === id);
  const slot = record
    ? record.repeat && { series: record, day: ownDayOf(record) }
    : slotMeantBy(events, id);
  const date = slot ? currentOccurrence(events, slot.series, slot.day) : record;
  return date && !date.skipped ? date : null;
}
