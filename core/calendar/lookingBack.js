/** What Home brings back to mind: yesterday's date, and the one a year ago. */
import { addDays, addMonthsToDay } from '../days.js';
import { occurrencesBetween } from './occurrences.js';
import { isOurs, spanOf } from './when.js';

/** The dates that ended yesterday and have no rating or words yet. A trip is asked about as a whole. */
export function datesToRemember(events, today, zone) {
  const yesterday = addDays(today, -1);
  return occurrencesBetween(events, yesterday, yesterday, zone).filter(
    (date) =>
      isOurs(date) &&
      !date.tripId &&
      !date.withheld &&
      spanOf(date, zone).last === yesterday &&
      !date.rating &&
      !date.memory,
  );
}

/** The date of a year ago today, or null. The best rated wins, and a one-off beats a routine. */
export function aYearAgo(events, today, zone) {
  const day = addMonthsToDay(today, -12);
  const weight = (date) => (date.rating ?? 0) * 2 + Number(!date.seriesId);
  const dates = occurrencesBetween(events, day, day, zone).filter(isOurs);
  return dates.sort((a, b) => weight(b) - weight(a))[0] ?? null;
}
