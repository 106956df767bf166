/** Lets a write name an occurrence that has no record, and keeps copies in step with their series. */
import { COPIED_AT, outdatedFields, ownRecord } from '@couple-wallet/core/calendar/edits';
import {
  computedOccurrence,
  familyOf,
  hasRecord,
  seriesOf,
} from '@couple-wallet/core/calendar/occurrences';
import { dayInId } from '@couple-wallet/core/records/ids';
import { holdsLive, recordIn } from '../sync/rows.js';
import { expenseRowsOf, recurringRows } from './reads.js';

const readRecurring = async (ledger, feed) =>
  (await ledger.select(feed, recurringRows)).map(recordIn);

/** The write, if one is needed, that gives the occurrence with this id a record. */
async function copyFor(ledger, feed, id) {
  if (!id || !dayInId(id) || (await ledger.find(feed, 'events', id))) return [];
  const events = await readRecurring(ledger, feed);
  const occurrence = computedOccurrence(events, id);
  const copies = occurrence ? ownRecord(events, occurrence) : [];
  return copies.map(({ values, ...copy }) => ({ ...copy, fields: values }));
}

/** As with any record, the later of an edit and a delete wins. Undo sends no fields. */
function editOrRevive(write) {
  const isEdit = Object.keys(write.fields ?? {}).length > 0;
  return isEdit ? { ...write, fields: { skipped: false, ...write.fields } } : write;
}

/** Removing an occurrence's record would bring the computed one back, so it is marked instead. */
async function skipOrDelete(ledger, feed, write, date) {
  const events = (await readRecurring(ledger, feed)).filter(({ id }) => id !== date.id);
  if (!seriesOf(events, date) || hasRecord(events, date)) return [write];
  const edit = { action: 'edit', updatedAt: write.updatedAt };
  // Those linked to the occurrence itself follow its life, as with any date.
  const linked = (await ledger.select(feed, expenseRowsOf(events, date))).filter(
    ({ dateEventId }) => dateEventId !== date.id,
  );
  return [
    ...linked.map(({ kind, id }) => ({ ...edit, kind, id, fields: { dateEventId: null } })),
    { ...write, ...edit, fields: { skipped: true } },
  ];
}

/** The writes that a write to an event stands for. */
async function writesFor(ledger, feed, write) {
  const row = await ledger.find(feed, 'events', write.id);
  const date = holdsLive(row) && recordIn(row);
  if (!date.occurrenceDay) return [write];
  return write.action === 'delete'
    ? skipOrDelete(ledger, feed, write, date)
    : [editOrRevive(write)];
}

/** A phone may copy a series that has changed, or change one without knowing of a copy. */
async function refreshCopies(ledger, feed, family) {
  const events = await readRecurring(ledger, feed);
  for (const record of events.filter(({ seriesId }) => seriesId === family)) {
    const fields = outdatedFields(events, record);
    if (Object.keys(fields).length === 0) continue;
    await ledger.put({ feed, kind: 'events', id: record.id }, { ...record, ...fields });
  }
}

/**
 * Makes a write together with what a series needs around it.
 * @param apply makes one write, and returns `{before, row}`
 */
export async function applyWithOccurrences(ledger, { coupleId: feed }, write, apply) {
  const isEvent = write.kind === 'events';
  const dateId = isEvent ? write.id : write.fields?.dateEventId;
  if (!feed || !dateId) return apply(write);
  for (const copy of await copyFor(ledger, feed, dateId)) await apply(copy);
  if (!isEvent) return apply(write);

  let change;
  for (const each of await writesFor(ledger, feed, write)) change = await apply(each);
  const record = recordIn(change.row);
  const isNewSeries = !change.before && !record.seriesId;
  if (write.updatedAt === COPIED_AT || (record.repeat && !isNewSeries)) {
    await refreshCopies(ledger, feed, familyOf(record));
  }
  return change;
}
