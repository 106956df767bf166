/**
 * What follows from changing an imported wallet entry.
 *
 * Spending that comes in from another app was paid long ago, so each of its months has corrections
 * that cancel it and leave the balance as it was. They are worked out afresh from the month's rows
 * after every change, so no order of edits can leave them wrong.
 */
import { firstDayOf, lastDayOf, monthOf } from '../days.js';
import { MAX_AMOUNT, sumYen } from '../money.js';
import { Problem } from '../problem.js';
import { derivedId } from '../records/ids.js';
import { isLive } from '../records/record.js';

const ENTRY_KINDS = ['expenses', 'deposits'];

/** Whether an entry is a row of another app's file. */
export const isImportedHistory = (entry) => entry?.importedAs === 'history';

/** Whether an entry is one of the corrections that cancel an imported month. */
export const isImportOffset = (entry) => entry?.importedAs === 'offset';

/** Refuses to make imported history own-pocket: the wallet would owe years of old spending. */
export function refuseImportedEdit(records, record) {
  if (isImportedHistory(record) && record.ownPocket) {
    throw new Problem('imported_own_pocket', 'An imported entry cannot be own-pocket', {
      field: 'ownPocket',
    });
  }
}

/** Refuses a plain edit or delete of a correction that is worked out from imported rows. */
export function refuseOffsetWrite(records, kind, id) {
  if (isImportOffset(records.find(kind, id))) {
    const message = 'This correction follows its import; change the rows, or undo the import';
    throw new Problem('import_offset', message, { status: 409 });
  }
}

/**
 * The corrections, each `{kind, id, fields, derived}`, that cancel a month of an import.
 * @param net the month's spending less its refunds
 * @param on the day of its last row
 */
export function offsetsFor(importId, net, on) {
  const kind = net > 0 ? 'deposits' : 'expenses';
  const size = Math.abs(net);
  return Array.from({ length: Math.ceil(size / MAX_AMOUNT) }, (_, part) => ({
    kind,
    id: derivedId('import offset', importId, monthOf(on), kind, part),
    fields: { purpose: 'correction', amount: Math.min(size - part * MAX_AMOUNT, MAX_AMOUNT), on },
    derived: { importId, importedAs: 'offset' },
  }));
}

function storeOffset(records, { kind, id, fields, derived }) {
  const held = records.find(kind, id);
  if (isLive(held)) {
    if (held.amount !== fields.amount || held.on !== fields.on) records.follow(kind, id, fields);
    return;
  }
  // The edit that needs it back may be older than its removal.
  const at = held?.updatedAt > records.at ? held.updatedAt : records.at;
  records.save(kind, id, fields, { derived, at });
}

/** Makes an import's corrections for a month agree with its rows. */
function offsetMonth(records, importId, month) {
  const [expenses, deposits] = ENTRY_KINDS.map((kind) =>
    records
      .between(kind, firstDayOf(month), lastDayOf(month))
      .filter((entry) => entry.importId === importId),
  );
  const [spent, refunded] = [expenses, deposits].map((list) => list.filter(isImportedHistory));
  const on = [...spent, ...refunded].reduce((last, row) => (row.on > last ? row.on : last), '');
  const wanted = offsetsFor(importId, sumYen(spent) - sumYen(refunded), on);
  for (const [kind, list] of Object.entries({ expenses, deposits })) {
    for (const { id } of list.filter(isImportOffset)) {
      if (!wanted.some((offset) => offset.id === id)) records.followRemove(kind, id);
    }
  }
  for (const offset of wanted) storeOffset(records, offset);
}

/**
 * Keeps the corrections in step once an imported row has changed. A correction that was itself written,
 * by an Undo or from a phone after a restore, is put right too.
 */
export function offsetImportedMonths(records, record, before) {
  const touched = [record, before].filter(
    (entry) => isLive(entry) && (isImportedHistory(entry) || isImportOffset(entry)),
  );
  for (const { importId, on } of touched) {
    if (records.get('imports', importId)?.keepsBalance) offsetMonth(records, importId, monthOf(on));
  }
}
