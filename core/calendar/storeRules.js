/** What every write to a date passes through, whatever made it, and what follows from it. */
import { photosFollowDate } from '../photos/dates.js';
import { Problem } from '../problem.js';
import { isErased } from '../records/record.js';
import { entriesFollowDate, withLink } from './dateLinks.js';
import { withSecrecy } from './secrecy.js';
import { partsFollowTrip } from './tripRules.js';

/** The kind's `beforeStore`: the date to store. It throws a Problem. */
export function checkDate(records, date, { before, fields }) {
  if (isErased(date)) return date;
  if (fields.who && !records.couple.memberIds.includes(fields.who)) {
    throw new Problem('unknown_reference', 'who is not a member of this couple', { field: 'who' });
  }
  if (date.repeat && date.tripId) {
    throw new Problem('part_repeats', 'A part of a trip cannot repeat', { field: 'tripId' });
  }
  const write = { before: before && !isErased(before) ? before : undefined, fields };
  return withSecrecy(records, withLink(records, 'tripId', date, write), write);
}

/** The kind's `afterStore`. */
export function followDate(records, date, before) {
  entriesFollowDate(records, date, before);
  partsFollowTrip(records, date, before);
  photosFollowDate(records, date);
}
