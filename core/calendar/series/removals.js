/** How many dates a change to a series takes off the calendar, so that the app can say so first. */
import { addMonthsToDay, makeDay, yearOf } from '../../days.js';
import { indexOf, occurrencesBetween } from '../occurrences.js';
import { finalDayOf } from '../repeat.js';
import { isIdea, ownDayOf } from '../when.js';

const MOST_MONTHS_AHEAD = 120;
// A move in the same edit can carry a date past the last day that is counted.
const MONTHS_OF_SLACK = 2;

/**
 * `{count, through}`. An endless series is counted to the end of the year `through`, the one after
 * the change. That is null when the count is whole.
 * @param before the series' parts and records before the change, and `after` those after it
 */
export function countRemoved(before, after, today) {
  const all = [...before, ...after].filter((event) => !isIdea(event));
  const days = all.flatMap((event) => [ownDayOf(event), event.repeat && finalDayOf(event)]);
  const limit = addMonthsToDay(today, MOST_MONTHS_AHEAD);
  const known = [today, ...days.filter((day) => day && day < limit)].sort();
  const year = yearOf(known.at(-1)) + 1;
  const last = makeDay(year, 12, 31);

  const left = occurrencesBetween(after, known[0], addMonthsToDay(last, MONTHS_OF_SLACK), 'UTC');
  // A new frequency can give the date on a day another id.
  const staying = new Set(left.flatMap(({ id, occurrenceDay }) => [id, occurrenceDay ?? id]));
  const { length: count } = occurrencesBetween(before, known[0], last, 'UTC').filter(
    ({ id, occurrenceDay }) => !staying.has(id) && !staying.has(occurrenceDay),
  );
  const goesOn = indexOf(before).series.some((part) => (finalDayOf(part) ?? limit) >= limit);
  return { count, through: count > 0 && goesOn ? year : null };
}
