/** Which anniversary a date is. */
import { partsOf } from './occurrences.js';
import { ownDayOf } from './when.js';

/** How many years an anniversary lies after its series' first day; 0 for any other date. */
export function anniversaryCount(events, date) {
  const original = date.anniversary && date.occurrenceDay && partsOf(events, date).at(-1);
  if (!original) return 0;
  return Math.max(0, parseInt(date.occurrenceDay, 10) - parseInt(ownDayOf(original), 10));
}
