/**
 * How a write changes a record: the later stamp wins, field by field, and a tie goes to the write.
 * `record.stamps` holds the stamp of each field or group written since creation; '*' covers the rest.
 */
import { sameValue } from '../values.js';
import { KINDS, contentOf, isLive } from './kinds.js';

const later = (a, b) => (a > b ? a : b);

/** The name under which a field is stamped: its group's, or its own. */
function stampKey(kind, field) {
  const groups = Object.entries(KINDS[kind].groups ?? {});
  return groups.find(([, fields]) => fields.includes(field))?.[0] ?? field;
}

/** When a field was last written; '' if never. */
export const stampOf = (kind, record, field) =>
  record.stamps?.[stampKey(kind, field)] ?? record.stamps?.['*'] ?? '';

/** When a record was first written, which orders the entries of one day. */
export const createdAtOf = (record) => record.stamps?.['*'] ?? record.updatedAt;

function blank(kind, { id }, { userId, coupleId }) {
  const { owner, defaults } = KINDS[kind];
  const author = owner === 'user' ? { userId } : { createdBy: userId };
  return { id, coupleId, ...author, ...defaults, updatedAt: '', stamps: {} };
}

function mergeFields(kind, record, { fields, updatedAt }) {
  const merged = { ...record, stamps: { ...record.stamps } };
  for (const [field, value] of Object.entries(fields)) {
    const combine = KINDS[kind].combine?.[field] ?? ((winner) => winner);
    if (updatedAt < stampOf(kind, record, field)) {
      merged[field] = combine(record[field], value);
      continue;
    }
    merged[field] = combine(value, record[field]);
    if (updatedAt !== record.stamps['*']) merged.stamps[stampKey(kind, field)] = updatedAt;
  }
  merged.updatedAt = later(record.updatedAt, updatedAt);
  return merged;
}

function create(kind, write, origin) {
  const record = blank(kind, write, origin);
  // Where two devices can each fill part of one record, a default must not beat an earlier value.
  const piecemeal = KINDS[kind].filledPiecemeal || KINDS[kind].single;
  if (!piecemeal) record.stamps['*'] = write.updatedAt;
  return mergeFields(kind, record, write);
}

function remove(kind, record, { updatedAt }) {
  if (updatedAt < record.updatedAt) return record;
  const { id, coupleId, userId } = record;
  const kept = KINDS[kind].erasedOnDelete ? { id, coupleId, userId } : record;
  return { ...kept, updatedAt, deletedAt: updatedAt };
}

/** Whether a tombstone has lost its content, so that only a whole record can bring it back. */
export const isErased = (record) => Boolean(record.deletedAt) && !record.stamps;

function editDeleted(kind, record, write, origin) {
  const tooEarly = write.updatedAt < record.deletedAt;
  if (isErased(record)) {
    if (tooEarly) return record;
    const fresh = { ...blank(kind, write, origin), stamps: { '*': record.deletedAt } };
    return mergeFields(kind, fresh, write);
  }
  // An edit from before the delete is kept under the tombstone, so that Undo does not lose it.
  const { deletedAt, ...merged } = mergeFields(kind, record, write);
  return tooEarly ? { ...merged, deletedAt } : merged;
}

/**
 * The record after a write, or undefined when a delete finds nothing.
 * @param write `{id, action: 'save' | 'delete', fields, updatedAt}`
 * @param origin `{userId, coupleId}` for a record that this write creates
 */
export function applyWrite(kind, record, write, origin) {
  if (write.action === 'delete') return record && remove(kind, record, write);
  if (!record) return create(kind, write, origin);
  if (record.deletedAt) return editDeleted(kind, record, write, origin);
  return mergeFields(kind, record, write);
}

/** The values that differ from a record's, with the whole of any group that they touch. */
export function changedFields(kind, record, values) {
  const touched = Object.keys(values)
    .filter((field) => !sameValue(values[field], record[field]))
    .map((field) => stampKey(kind, field));
  return Object.fromEntries(
    Object.entries(contentOf({ ...record, ...values })).filter(([field]) =>
      touched.includes(stampKey(kind, field)),
    ),
  );
}

/**
 * The writes, oldest first, that give a server what it lacks of a record, with the original stamps.
 * @param stored the server's record or tombstone, if it has one
 */
export function writesToRestore(kind, held, stored) {
  const { id } = held;
  if (held.deletedAt) {
    const lost = isLive(stored) && stored.updatedAt <= held.deletedAt;
    return lost ? [{ id, action: 'delete', updatedAt: held.deletedAt }] : [];
  }
  if (stored?.deletedAt > held.updatedAt) return [];
  const content = contentOf(held);
  const byStamp = new Map();
  if (!isLive(stored) && held.stamps['*']) byStamp.set(held.stamps['*'], content);
  for (const [field, value] of Object.entries(content)) {
    const stamp = stampOf(kind, held, field);
    if (stamp > (isLive(stored) ? stampOf(kind, stored, field) : '')) {
      byStamp.set(stamp, { ...byStamp.get(stamp), [field]: value });
    }
  }
  // Undo writes no field, so its stamp shows only in `updatedAt`.
  if (held.updatedAt > (stored?.updatedAt ?? '') && !byStamp.has(held.updatedAt)) {
    byStamp.set(held.updatedAt, {});
  }
  return [...byStamp.keys()]
    .sort()
    .map((updatedAt) => ({ id, action: 'save', fields: byStamp.get(updatedAt), updatedAt }));
}
