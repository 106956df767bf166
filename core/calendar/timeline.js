/** Dates in order from now, forwards or backwards, read a month at a time and no further than asked. */
import { addMonths, monthOf } from '../days.js';
import { dayIn } from '../zones.js';
import { indexOf, occurrencesIn } from './occurrences.js';
import { hasEnded, isOurs, spanOf, startOf } from './when.js';

/** How far ahead repeats are followed. It reaches the next February 29. */
export const MONTHS_OF_REPEATS = 96;

function* walkForward(events, now, zone) {
  const { byMonth, series } = indexOf(events);
  const first = monthOf(dayIn(now, zone));
  const starts = [first, ...series.map((each) => monthOf(startOf(each)))].sort();
  const reach = series.length > 0 ? addMonths(starts.at(-1), MONTHS_OF_REPEATS) : first;
  const last = addMonths([reach, ...byMonth.keys()].sort().at(-1), 1);
  for (let month = first; month <= last; month = addMonths(month, 1)) {
    for (const date of occurrencesIn(events, month, zone)) {
      const isNew = month === first || spanOf(date, zone).first.startsWith(month);
      if (isNew && !hasEnded(date, now, zone)) yield date;
    }
  }
}

function* walkBack(events, now, zone) {
  const { byMonth, series } = indexOf(events);
  const latest = monthOf(dayIn(now, zone));
  const starts = series.map((each) => monthOf(startOf(each)));
  const first = addMonths([latest, ...starts, ...byMonth.keys()].sort()[0], -1);
  for (let month = latest; month >= first; month = addMonths(month, -1)) {
    for (const date of occurrencesIn(events, month, zone).reverse()) {
      if (spanOf(date, zone).first.startsWith(month) && hasEnded(date, now, zone)) yield date;
    }
  }
}

function take(dates, limit, keep) {
  const taken = [];
  for (const date of dates) {
    if (keep(date)) taken.push(date);
    if (taken.length >= limit) break;
  }
  return taken;
}

/** The next dates that have not ended, soonest first. */
export const comingDates = (events, { now, zone, limit, keep = () => true }) =>
  take(walkForward(events, now, zone), limit, keep);

/** The dates for both that have ended, newest first, without the cancelled ones. */
export const pastDates = (events, { now, zone, limit }) =>
  take(walkBack(events, now, zone), limit, isOurs);

/** The next date for both. One that began earlier today gives way to a later one today. */
export function nextDate(events, { now, zone }) {
  const today = dayIn(now, zone);
  const coming = comingDates(events, { now, zone, limit: 1, keep: isOurs });
  const isUnderWay = (date) => date.startsAt && !date.endsAt && Date.parse(date.startsAt) < now;
  if (!coming[0] || !isUnderWay(coming[0])) return coming[0] ?? null;
  const keep = (date) => isOurs(date) && !isUnderWay(date);
  const [later] = comingDates(events, { now, zone, limit: 1, keep });
  return later && spanOf(later, zone).first <= today ? later : coming[0];
}
