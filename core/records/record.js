/** What every record has, whatever its kind. A `definition` is an entry of kinds.js. */
import { sameValue } from '../values.js';

/** The fields that bookkeeping adds to a record; no write can send them. */
const SYSTEM_FIELDS = new Set([
  'id',
  'coupleId',
  'userId',
  'createdBy',
  'updatedAt',
  'updatedBy',
  'deletedAt',
  'stamps',
  'authors',
  'replacedStamps',
  'followedAt',
  'deletedByRule',
  'revivals',
  'withheld',
  'revision',
]);

/** A record's own content, without its bookkeeping. */
export const contentOf = (record) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => !SYSTEM_FIELDS.has(field)));

/** Whether a record exists and is not a tombstone. */
export const isLive = (record) => Boolean(record) && !record.deletedAt;

/** Whether a record is live, and not marked by its kind as standing for a deletion. */
export const isShown = (definition, record) => isLive(record) && !definition.isSkipped?.(record);

/** The fields that hold typed text, or a list of items that do. */
export const typedFieldsOf = ({ texts = [], textLists = [] }) => [...texts, ...textLists];

/** The texts in the value of such a field. */
export const textsOf = (value) => [value ?? []].flat().flatMap((each) => each.text ?? (each || []));

/** Whether one such value has every text of another. */
export function hasTextsOf(value, other) {
  const texts = textsOf(value);
  return textsOf(other).every((text) => texts.includes(text));
}

/** Whether a tombstone has lost its content, so that only a whole record can bring it back. */
export const isErased = (record) => Boolean(record.deletedAt) && !record.stamps;

/** Whether a record holds nothing but its kind's defaults. */
export const isBlank = ({ defaults }, record) =>
  Object.entries(defaults).every(([field, blank]) => sameValue(record[field], blank));

/** How long a deleted record's content, and an unlinked couple's data, are kept. */
export const RETENTION_MS = 30 * 86_400_000;

const OUTLIVES_CONTENT = [
  ...['id', 'coupleId', 'userId', 'updatedAt', 'deletedAt', 'deletedByRule'],
  ...['replacedStamps', 'revivals', 'revision'],
];

/** A record with its content taken out, but for what its kind keeps on delete. */
export function erased({ keptOnDelete = [] }, record) {
  const kept = [...OUTLIVES_CONTENT, ...keptOnDelete].filter((field) => field in record);
  return Object.fromEntries(kept.map((field) => [field, record[field]]));
}

/** A stored record in today's shape, whichever release wrote it. */
export function inPresentShape(definition, record) {
  if (!definition || isErased(record)) return record;
  let filled = record;
  for (const field in definition.defaults) {
    if (record[field] !== undefined) continue;
    if (filled === record) filled = { ...record };
    filled[field] = definition.defaults[field];
  }
  return definition.upgrade?.(filled) ?? filled;
}

/** What a member may read of a record: all of it, a masked copy, or null. */
export const viewOf = (definition, record, userId) =>
  definition.viewFor && !isErased(record) ? definition.viewFor(record, userId) : record;

/** What orders a kind's records in a list, and what `between` compares. */
export const sortKeyOf = (definition, record) =>
  (definition.sortKey ?? definition.dayOf)?.(record) ?? '';

/** Adds what a record counts for to some running sums, or with a `sign` of -1 takes it out. */
export function addToTotals(totals, definition, record, sign = 1) {
  if (!definition?.totals || !isLive(record)) return;
  for (const [name, amount] of Object.entries(definition.totals(record))) {
    totals[name] = (totals[name] ?? 0) + sign * amount;
    if (totals[name] === 0) delete totals[name];
  }
}
