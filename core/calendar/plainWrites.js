/** What a plain edit or delete of a date means for its series and its expenses. */
import { LAST_DAY } from '../days.js';
import { dayInId } from '../records/ids.js';
import { isLive } from '../records/record.js';
import { COPIED_AT, linkIdsOf, outdatedFields, ownRecord } from './edits.js';
import { computedOccurrence, familyOf, hasRecord, seriesOf } from './occurrences.js';

const recurring = (records) => records.by('events', 'lastDay', LAST_DAY);

/** Whether a date was not deleted, nor left out of its series. */
export const standsAsDate = (event) => isLive(event) && !event.skipped;

/** Whether an id names an occurrence that has no record yet. */
export function isComputed(records, id) {
  if (!dayInId(id) || records.find('events', id)) return false;
  return Boolean(computedOccurrence(recurring(records), id));
}

/** Gives the occurrence with this id a record, if it needs one. */
export function storeOccurrence(records, id) {
  if (!isComputed(records, id)) return;
  const events = recurring(records);
  for (const { values } of ownRecord(events, computedOccurrence(events, id))) {
    records.save('events', id, values, { at: COPIED_AT, asItWas: true });
  }
}

/** Removing an occurrence's record would bring the computed one back, so it is marked instead. */
function skipOrDelete(records, date) {
  const events = recurring(records).filter(({ id }) => id !== date.id);
  if (!seriesOf(events, date) || hasRecord(events, date)) return records.remove('events', date.id);
  // Those linked to the occurrence itself follow its life, as with any date.
  for (const linkId of linkIdsOf(events, date).filter((id) => id !== date.id)) {
    for (const { id } of records.by('expenses', 'dateEventId', linkId)) {
      records.follow('expenses', id, { dateEventId: null });
    }
  }
  return records.save('events', date.id, { skipped: true });
}

/** A phone may copy a series that has changed, or change one without knowing of a copy. */
function refreshCopies(records, family) {
  const events = recurring(records);
  for (const record of events.filter(({ seriesId }) => seriesId === family)) {
    records.follow('events', record.id, outdatedFields(events, record));
  }
}

/** Makes a plain write together with what a series needs around it. */
export function writeEvent(records, { action, id, fields = {}, opened }) {
  storeOccurrence(records, id);
  const before = records.find('events', id);
  const isOccurrence = isLive(before) && before.occurrenceDay;
  let record;
  if (action === 'delete') {
    record = isOccurrence ? skipOrDelete(records, before) : records.remove('events', id);
  } else {
    // As with any record, the later of an edit and a delete wins. Undo sends no fields.
    const revives = isOccurrence && Object.keys(fields).length > 0 && { skipped: false };
    record = records.save('events', id, { ...revives, ...fields }, { opened });
  }
  const isNewSeries = !before && !record?.seriesId;
  if (records.at === COPIED_AT || (record?.repeat && !isNewSeries)) {
    refreshCopies(records, familyOf(record));
  }
  return id;
}

/** Unlinks a deleted date's expenses, and links them again when it returns. */
export function followLife(records, date, before) {
  if (!before || standsAsDate(before) === standsAsDate(date)) return;
  const [index, fields] = standsAsDate(date)
    ? ['unlinkedFrom', { dateEventId: date.id, unlinkedFrom: null }]
    : ['dateEventId', { dateEventId: null, unlinkedFrom: date.id }];
  for (const { id } of records.by('expenses', index, date.id))
    records.follow('expenses', id, fields);
}
