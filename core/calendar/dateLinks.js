/**
 * Links to a date: an entry's `dateEventId`, and a part's `tripId`. While the date is deleted, the
 * link waits in `unlinkedFrom`, so that Undo brings it back without anybody's edit being overruled.
 */
import { Problem } from '../problem.js';
import { dayInId } from '../records/ids.js';
import { ENTRY_KINDS, recordToHold, standsAsDate } from './storedDates.js';

/** The refusal of a field that names no date of this couple. */
export const unknownDate = (field) =>
  new Problem('unknown_reference', `${field} is not a date of this couple`, { field });

/** The id that a link names once a write is merged, whether it shows or waits. */
function linkedId(field, record, { before, fields }) {
  const wasSet = field in fields && record.stamps?.[field] !== before?.stamps?.[field];
  return record[field] ?? (wasSet ? null : record.unlinkedFrom) ?? null;
}

const linkTo = (field, id, stands) =>
  stands ? { [field]: id, unlinkedFrom: null } : { [field]: null, unlinkedFrom: id };

/** A record with its link showing or waiting. One to a date that is not at hand stays as it is. */
export function withLink(records, field, record, write) {
  const id = linkedId(field, record, write);
  const date = records.find('events', id);
  return id && !date ? record : { ...record, ...linkTo(field, id, standsAsDate(date)) };
}

/** An expense or a refund as it is to be stored. A new link gives an occurrence its record. */
export function withDateLink(records, entry, write) {
  const id = linkedId('dateEventId', entry, write);
  const { dateEventId, unlinkedFrom } = write.before ?? {};
  if (!id || id === (dateEventId ?? unlinkedFrom) || records.get('events', id)) {
    return withLink(records, 'dateEventId', entry, write);
  }
  const date = recordToHold(records, id) ?? records.find('events', id);
  // The partner may have deleted the whole series meanwhile, and the money must count all the same.
  if (!date && !dayInId(id)) throw unknownDate('dateEventId');
  return { ...entry, ...linkTo('dateEventId', date?.id ?? id, standsAsDate(date)) };
}

/** Unlinks a deleted date's entries, and links them again when it returns. */
export function entriesFollowDate(records, date, before) {
  const stands = standsAsDate(date);
  if (!before || standsAsDate(before) === stands) return;
  for (const kind of ENTRY_KINDS) {
    for (const { id } of records.by(kind, stands ? 'unlinkedFrom' : 'dateEventId', date.id)) {
      records.follow(kind, id, linkTo('dateEventId', date.id, stands));
    }
  }
}
