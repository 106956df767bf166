/** How many dates a change to a series takes off the calendar, so that the app can say so first. */
import { addMonthsToDay } from '../../days.js';
import { indexOf, occurrencesBetween } from '../occurrences.js';
import { finalDayOf } from '../repeat.js';
import { isIdea, ownDayOf } from '../when.js';

const MONTHS_COUNTED = 12;
const MOST_MONTHS_AHEAD = 120;
// A move in the same edit can carry a date past the last day that is counted.
const MONTHS_OF_SLACK = 2;

/**
 * `{count, through}`. An endless series is counted for a year past the change, up to the day
 * `through`, which is null when the count is whole.
 * @param before the series' parts and records before the change, and `after` those after it
 */
export function countRemoved(before, after, today) {
  const all = [...before, ...after].filter((event) => !isIdea(event));
  const days = all.flatMap((event) => [ownDayOf(event), event.repeat && finalDayOf(event)]);
  const limit = addMonthsToDay(today, MOST_MONTHS_AHEAD);
  const known = [today, ...days.filter((day) => day && day < limit)].sort();
  const through = addMonthsToDay(known.at(-1), MONTHS_COUNTED);

  const left = occurrencesBetween(after, known[0], addMonthsToDay(through, MONTHS_OF_SLACK), 'UTC');
  // A new frequency can give the date on a day another id.
  const staying = new Set(left.flatMap(({ id, occurrenceDay }) => [id, occurrenceDay ?? id]));
  const { length: count } = occurrencesBetween(before, known[0], through, 'UTC').filter(
    ({ id, occurrenceDay }) => !staying.has(id) && !staying.has(occurrenceDay),
  );
  const goesOn = indexOf(before).series.some((part) => (finalDayOf(part) ?? limit) >= limit);
  return { count, through: count > 0 && goesOn ? through : null };
}
