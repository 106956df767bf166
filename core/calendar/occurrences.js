/**
 * Turns event records into what the calendar shows.
 *
 * A record with `repeat` is a series. Each of its occurrences has the id `occurrenceId(seriesId,
 * occurrenceDay)`, and is computed until a record with that `seriesId` and `occurrenceDay` stands
 * in for it. Such a record has its own times, so it outlives any change to its series.
 * "This and the following" starts a new series whose `seriesId` names the first one; all the parts
 * share that id, so an occurrence keeps its identity across the split.
 *
 * Work is cached on the identity of the list and of its records, so neither may be mutated.
 */
import { addDays, daysBetween, firstDayOf, lastDayOf, monthOf, monthsFrom } from '../days.js';
import { dayInId, occurrenceId } from '../records/ids.js';
import { cached } from '../values.js';
import { repeatDaysIn } from './repeat.js';
import { byStart, isIdea, ownDayOf, spanOf, startOf, timesOn, touches } from './when.js';

// Two zones' calendars are never further apart than this.
const ZONE_SLACK_DAYS = 2;

/** The id that a series shares with its other parts and its occurrences. */
export const familyOf = (series) => series.seriesId ?? series.id;

const append = (lists, key, item) => cached(lists, key, () => []).push(item);

function buildIndex(events) {
  const index = { byMonth: new Map(), series: [], ideas: [], standIns: new Map() };
  for (const event of events) {
    if (event.repeat) index.series.push(event);
    else if (event.seriesId) {
      cached(index.standIns, event.seriesId, () => new Map()).set(event.occurrenceDay, event);
    }
    if (event.repeat || event.skipped) continue;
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
  // Where two parts of one series claim a day, the part that starts later has it.
  index.series.sort(byStart('UTC')).reverse();
  return index;
}

const indexes = new WeakMap();

/** The records sorted by what they are: `{byMonth, series, ideas, standIns}`. */
export const indexOf = (events) => cached(indexes, events, () => buildIndex(events));

/** What a date starts with when it is planned afresh: no memory, and nothing ticked. */
export const unlived = ({ checklist = [] }) => ({
  rating: null,
  memory: '',
  checklist: checklist.map(({ text }) => ({ text, done: false, flips: 0 })),
});

/** A series' occurrence on a day. The first keeps what the date had before it began to repeat. */
export const occurrenceOn = (series, day) => ({
  ...series,
  ...(day !== ownDayOf(series) && unlived(series)),
  ...timesOn(series, day),
  id: occurrenceId(familyOf(series), day),
  repeat: null,
  seriesId: familyOf(series),
  occurrenceDay: day,
  sourceUid: null,
});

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
    const { length } = expansionOf(series);
    const reach = length === 0 ? earliest : addDays(earliest, -length);
    const taken = standIns.get(familyOf(series));
    for (const month of length === 0 ? months : monthsFrom(monthOf(reach), monthOf(latest))) {
      for (const day of daysIn(series, month)) {
        if (day >= reach && day <= latest && !taken?.has(day)) offer(computedOn(series, day));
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

/** The series that an occurrence belongs to; null for a single date, or one left behind. */
export function seriesOf(events, { seriesId, occurrenceDay }) {
  if (!seriesId || !occurrenceDay) return null;
  const owns = (series) => familyOf(series) === seriesId && repeatsOn(series, occurrenceDay);
  return indexOf(events).series.find(owns) ?? null;
}

/** Every part of a series that "this and the following" has split, the latest first. */
export const partsOf = (events, seriesId) =>
  indexOf(events).series.filter((series) => familyOf(series) === seriesId);

/** Whether a date is stored, as opposed to computed from its series. */
export const hasRecord = (events, { seriesId, occurrenceDay }) =>
  !seriesId || Boolean(indexOf(events).standIns.get(seriesId)?.has(occurrenceDay));

/** The occurrence of a series on a day as it now stands: its record, or else the computed one. */
export const currentOccurrence = (events, series, day) =>
  indexOf(events).standIns.get(familyOf(series))?.get(day) ?? computedOn(series, day);

/** The occurrence with this id, if a series has it and no record stands in for it; else null. */
export function computedOccurrence(events, id) {
  const day = dayInId(id);
  const owns = (series) => occurrenceId(familyOf(series), day) === id && repeatsOn(series, day);
  const series = day && indexOf(events).series.find(owns);
  return series && !hasRecord(events, computedOn(series, day)) ? computedOn(series, day) : null;
}

/** The date or occurrence with this id, or null. A series' own id means its first occurrence. */
export function findOccurrence(events, id) {
  const record = events.find((event) => event.id === id);
  if (!record) return computedOccurrence(events, id);
  const occurrence = record.repeat ? currentOccurrence(events, record, ownDayOf(record)) : record;
  return occurrence.skipped ? null : occurrence;
}
