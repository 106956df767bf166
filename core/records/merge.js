/**
 * How a write changes a record: the later stamp wins, field by field, and a tie goes to the write.
 * `record.stamps` holds the stamp of each field or group written since creation; '*' covers the rest.
 */
import { sameValue, withFields } from '../values.js';
import {
  contentOf,
  erased,
  hasTextsOf,
  isErased,
  isLive,
  isShown,
  textsOf,
  typedFieldsOf,
} from './record.js';

/** The name under which a field is stamped: its group's, or its own. */
export function stampKey({ groups }, field) {
  for (const name in groups) if (groups[name].includes(field)) return name;
  return field;
}

/** When a field was last written; '' if never. */
export const stampOf = (definition, record, field) =>
  record.stamps?.[stampKey(definition, field)] ?? record.stamps?.['*'] ?? '';

/** When a record was first written, which orders the entries of one day. */
export const createdAtOf = (record) => record.stamps?.['*'] ?? record.updatedAt;

/** Who typed the text that a field holds. */
export const authorOf = (record, field) =>
  record.authors?.[field] ?? record.createdBy ?? record.userId;

/**
 * How often a record has come back from being deleted. It orders a copy and a tombstone where stamps
 * cannot: on a tie, and where a rule deleted or revived the record.
 */
export const revivalsOf = (record) => record?.revivals ?? 0;

/** A tombstone as the live record that it was. */
export const revived = ({ deletedAt, deletedByRule, ...record }) => ({
  ...record,
  revivals: revivalsOf(record) + 1,
});

const MOST_REPLACED_STAMPS = 20;

/** The latest stamps of texts that a record once held, or was sent, and no longer holds. */
export const replacedStampsOf = (record, more) =>
  [...new Set([...(record.replacedStamps ?? []), ...more])].sort().slice(-MOST_REPLACED_STAMPS);

const textStampsOf = (definition, record, fields = typedFieldsOf(definition)) =>
  fields
    .filter((field) => textsOf(record[field]).length > 0)
    .map((field) => stampOf(definition, record, field));

/** The text fields of one copy of a record that the other copy has neither got nor replaced. */
export function textsUnknownTo(definition, other, copy) {
  const known = other?.replacedStamps;
  if (!known || !isShown(definition, copy)) return [];
  return typedFieldsOf(definition).filter((field) => {
    const stamp = stampOf(definition, copy, field);
    const isTooOldToTell = known.length === MOST_REPLACED_STAMPS && stamp < known[0];
    const isSame =
      hasTextsOf(other[field], copy[field]) || stampOf(definition, other, field) === stamp;
    return !isSame && !known.includes(stamp) && !isTooOldToTell;
  });
}

function blank({ owner, defaults }, { id }, { userId, coupleId }) {
  const author = owner === 'user' ? { userId } : { createdBy: userId };
  return { id, coupleId, ...author, ...defaults, updatedAt: '', stamps: {} };
}

const lastWriter = ({ owner }, { updatedAt, by }) =>
  owner === 'couple' && by ? { updatedAt, updatedBy: by } : { updatedAt };

function mergeFields(definition, record, write) {
  const { fields, updatedAt, by } = write;
  const typedFields = typedFieldsOf(definition);
  const merged = withFields(record, { stamps: withFields(record.stamps) });
  for (const [field, value] of Object.entries(fields)) {
    const combine = definition.combine?.[field] ?? ((winner) => winner);
    const loses = updatedAt < stampOf(definition, record, field);
    const isText = typedFields.includes(field);
    // Also where the words stay the same, since their old stamp is how a stale copy is recognised.
    if (isText && updatedAt !== record.stamps['*']) {
      const replaced = loses ? [updatedAt] : textStampsOf(definition, record, [field]);
      merged.replacedStamps = replacedStampsOf(merged, replaced);
    }
    if (loses) {
      merged[field] = combine(record[field], value);
      continue;
    }
    merged[field] = combine(value, record[field]);
    if (updatedAt !== record.stamps['*']) merged.stamps[stampKey(definition, field)] = updatedAt;
    if (isText && !hasTextsOf(record[field], value) && by && by !== authorOf(record, field)) {
      merged.authors = { ...merged.authors, [field]: by };
    }
  }
  return updatedAt < record.updatedAt ? merged : withFields(merged, lastWriter(definition, write));
}

function create(definition, write, origin) {
  const record = blank(definition, write, origin);
  // Where two devices can each fill part of one record, a default must not beat an earlier value.
  if (!definition.filledPiecemeal && !definition.single) record.stamps['*'] = write.updatedAt;
  return mergeFields(definition, record, write);
}

/** A record that is being deleted, with its texts noted as replaced. */
export const withTextsReplaced = (definition, record) =>
  definition.texts
    ? { ...record, replacedStamps: replacedStampsOf(record, textStampsOf(definition, record)) }
    : record;

function remove(definition, record, write) {
  if (write.updatedAt < record.updatedAt) return record;
  const { deletedByRule, ...whole } = withTextsReplaced(definition, record);
  const kept = definition.erasedOnDelete ? erased(definition, whole) : whole;
  return { ...kept, ...lastWriter(definition, write), deletedAt: write.updatedAt };
}

function editDeleted(definition, record, write, origin) {
  // What a rule deleted was nobody's decision, so any edit brings it back.
  const { deletedAt, deletedByRule } = record;
  if (!deletedByRule && write.updatedAt < deletedAt) {
    // An edit from before the delete is kept under the tombstone, so that Undo does not lose it.
    return isErased(record) ? record : mergeFields(definition, record, write);
  }
  if (!isErased(record)) return mergeFields(definition, revived(record), write);
  const { replacedStamps, revivals } = revived(record);
  const fresh = {
    ...blank(definition, write, origin),
    stamps: { '*': deletedByRule ? write.updatedAt : deletedAt },
    ...(replacedStamps && { replacedStamps }),
    revivals,
  };
  return mergeFields(definition, fresh, write);
}

/**
 * The record after a write, or undefined when a delete finds nothing.
 * @param write `{id, action: 'save' | 'delete', fields, updatedAt, by}`
 * @param origin `{userId, coupleId}` for a record that this write creates
 */
export function applyWrite(definition, record, write, origin) {
  if (write.action === 'delete') return record && remove(definition, record, write);
  if (!record) return create(definition, write, origin);
  if (record.deletedAt) return editDeleted(definition, record, write, origin);
  return mergeFields(definition, record, write);
}

/** These fields of a record, with the rest of each one's group. */
export function withGroups(definition, record, fields) {
  const keys = fields.map((field) => stampKey(definition, field));
  return Object.fromEntries(
    Object.entries(contentOf(record)).filter(([field]) =>
      keys.includes(stampKey(definition, field)),
    ),
  );
}

/** The values that differ from a record's, with the whole of any group that they touch. */
export function changedFields(definition, record, values) {
  const differing = Object.keys(values).filter((field) => !sameValue(values[field], record[field]));
  return withGroups(definition, { ...record, ...values }, differing);
}

/** Whether a live copy of a record came after a tombstone of it. */
function outlives(live, { deletedAt, deletedByRule, ...tombstone }) {
  const cameBack = revivalsOf(live) > revivalsOf(tombstone);
  return (
    live.updatedAt > deletedAt || (cameBack && (deletedByRule || live.updatedAt === deletedAt))
  );
}

/** Whether a rule deleted the held record, and the stored one has not yet been through that. */
export const lacksRuleDeletion = (held, stored) =>
  Boolean(held.deletedByRule) && isLive(stored) && revivalsOf(stored) <= revivalsOf(held);

/**
 * The writes, oldest first, that give a server what it lacks of a record, with the original stamps.
 * @param stored the server's record or tombstone, if it has one
 */
export function writesToRestore(definition, held, stored) {
  const { id } = held;
  if (held.deletedAt) {
    // A server that never heard of the record needs its tombstone, or a stale phone would revive it.
    const lost =
      !stored || (isLive(stored) ? !outlives(stored, held) : stored.deletedAt < held.deletedAt);
    return lost ? [{ id, action: 'delete', updatedAt: held.deletedAt }] : [];
  }
  if (stored?.deletedAt && !outlives(held, stored)) return [];
  const content = contentOf(held);
  const byStamp = new Map();
  if (!isLive(stored) && held.stamps['*']) byStamp.set(held.stamps['*'], content);
  for (const [field, value] of Object.entries(content)) {
    const stamp = stampOf(definition, held, field);
    if (stamp > (isLive(stored) ? stampOf(definition, stored, field) : '')) {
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

/** Whether rules changed the held record later than the stored one, which no stamp shows. */
export const followedLater = (held, stored) =>
  isLive(held) && isLive(stored) && (held.followedAt ?? '') > (stored.followedAt ?? '');

/** Whether a phone holds something of a record that the server has lost. */
export const needsRestoring = (definition, held, stored) =>
  definition.restorable !== false &&
  (!held.withheld || Boolean(held.deletedAt)) &&
  (lacksRuleDeletion(held, stored) ||
    revivalsOf(held) > revivalsOf(stored) ||
    writesToRestore(definition, held, stored).length > 0 ||
    textsUnknownTo(definition, stored, held).length > 0 ||
    followedLater(held, stored));
