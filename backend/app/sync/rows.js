/**
 * How a record is laid in the `records` table: its JSON, and the columns that queries need.
 * - `copied`: 1 for the shared part of a partner's record, kept in the reader's own feed.
 *   A copy that is taken back has no body.
 * - `sortKey`: orders lists, and is null unless the record is live.
 * - `key0` to `key4`: a live record's keys in its kind's indexes, in the order of the definition.
 * - `dueAt`: when its kind has something to do by itself.
 * - `eraseAt`: when a tombstone loses its content.
 * - `bytes`: the size of the body, so that a page can be cut before it is read.
 */
import {
  RETENTION_MS,
  inPresentShape,
  isErased,
  isLive,
  sortKeyOf,
  viewOf,
} from '@couple-wallet/core/records/record';

export const KEY_COLUMNS = ['key0', 'key1', 'key2', 'key3', 'key4'];

export const BLANK_COLUMNS = {
  copied: 0,
  sortKey: null,
  dueAt: null,
  eraseAt: null,
  ...Object.fromEntries(KEY_COLUMNS.map((column) => [column, null])),
};

/** The column that holds the keys of one of a kind's indexes. */
export function keyColumnOf({ indexes = {} }, index) {
  const column = KEY_COLUMNS[Object.keys(indexes).indexOf(index)];
  if (!column) throw new Error(`The server has no index named ${index}`);
  return column;
}

/** The columns by which a live record is found. A copy is only listed, never looked up. */
export function indexColumns(definition, record, { copied }) {
  const columns = { sortKey: sortKeyOf(definition, record) };
  for (const [index, keyOf] of Object.entries(definition.indexes ?? {})) {
    columns[keyColumnOf(definition, index)] = (!copied && keyOf(record)) || null;
  }
  return columns;
}

/** The columns that follow from a record stored at the time `now`. */
export function columnsOf(definition, record, { now, copied = 0, dueAt = null }) {
  const blank = { ...BLANK_COLUMNS, copied };
  if (isLive(record)) return { ...blank, dueAt, ...indexColumns(definition, record, { copied }) };
  if (!record || isErased(record)) return blank;
  return { ...blank, eraseAt: new Date(now + RETENTION_MS).toISOString() };
}

/** The whole record in a row, in today's shape; undefined with no row, or no body. */
export const recordIn = (definition, row) =>
  row?.body ? inPresentShape(definition, JSON.parse(row.body)) : undefined;

/** What a user may read of the record in a row; undefined if nothing. */
export function recordFor(userId, definition, row) {
  const record = recordIn(definition, row);
  return (record && viewOf(definition, record, userId)) ?? undefined;
}
