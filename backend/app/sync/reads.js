/**
 * Reads of records. They touch only the reader's own feed and their couple's, and give each record
 * in today's shape, as that reader may see it. Each takes `{db, kinds}`; see `readerOf`.
 */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Problem, notFound } from '@couple-wallet/core/problem';
import { isLive } from '@couple-wallet/core/records/record';
import { prepared } from '../db/prepared.js';
import { rowsByKeys } from './loadedFeed.js';
import { keyColumnOf, recordFor } from './rows.js';
import { feedOf } from './source.js';

const PAGE_AMONG_MANY = 250;
// A page of long notes ends early, and is read in parts so that it can.
const PAGE_BYTES = 4 * 1024 * 1024;
const ROWS_PER_READ = 101;

/** What these reads take first. Inside a transaction, pass its `tx`. */
export const readerOf = ({ database, rules }, db = database.db) => ({ db, kinds: rules.kinds });

/** The couple's feed, or a refusal for someone who is not in a couple of two. */
export function coupleFeed(member) {
  if (!member.coupleId) throw new Problem('not_linked', 'Link with your partner first');
  return member.coupleId;
}

const feedToRead = (member, definition) => feedOf(member, definition) ?? coupleFeed(member);

const visible = (member, definition, rows) =>
  rows.flatMap((row) => recordFor(member.user.id, definition, row) ?? []);

/**
 * The live records that `narrow(query, column)` picks, in no order. The query has `sortKey`, and
 * `column(index)` names the column of one of the kind's indexes.
 */
export async function readWhere({ db, kinds }, member, kind, narrow) {
  const definition = kinds[kind];
  const live = db
    .selectFrom('records')
    .select('body')
    .where('feed', '=', feedToRead(member, definition))
    .where('kind', '=', kind)
    .where('sortKey', 'is not', null);
  const rows = await narrow(live, (index) => keyColumnOf(definition, index)).execute();
  return visible(member, definition, rows);
}

/** The live records under some keys of an index. */
export const readBy = async (reader, member, kind, index, keys) =>
  keys.length === 0
    ? []
    : readWhere(reader, member, kind, (rows, column) =>
        // Without the order, SQLite looks for several keys by reading the whole kind.
        rows.where(column(index), 'in', keys).orderBy(column(index)),
      );

/** The live records whose day, or other sort key, lies from `first` to `last`. */
export const readBetween = (reader, member, kind, first, last) =>
  readWhere(reader, member, kind, (rows) =>
    rows.where('sortKey', '>=', first).where('sortKey', '<=', last),
  );

/** Those of these records that the member or their couple owns, by id, tombstones included. */
export async function readByIds({ db, kinds }, member, kind, ids) {
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('feed', '=', feedToRead(member, kinds[kind]))
    .where('kind', '=', kind)
    .where('id', 'in', ids)
    .where('copied', '=', 0)
    .execute();
  return new Map(visible(member, kinds[kind], rows).map((record) => [record.id, record]));
}

/** One live record that the member may read, or undefined. */
export async function findOne({ db, kinds }, member, kind, id) {
  const rows = await rowsByKeys(db, [{ kind, id }], { feed: feedOf(member, kinds[kind]) });
  return visible(member, kinds[kind], rows).find(isLive);
}

/** The same, but it refuses where there is none. */
export async function readOne(reader, member, kind, id) {
  const record = await findOne(reader, member, kind, id);
  if (!record) throw notFound();
  return record;
}

const rowsAfter = prepared((db, value) =>
  db
    .selectFrom('records')
    .select(['id', 'sortKey', 'bytes', 'body'])
    .where('feed', '=', value('feed'))
    .where('kind', '=', value('kind'))
    .where('sortKey', 'is not', null)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('sortKey', 'id'), '>', tuple(value('sortKey'), value('id'))),
    )
    .orderBy('sortKey')
    .orderBy('id')
    .limit(value('limit')),
);

/** A page of the live records that the member may read: `{items, next}`. */
export async function readPage({ db, kinds }, member, kind, { limit, after = '' }) {
  const feed = feedToRead(member, kinds[kind]);
  const items = [];
  let [sortKey, id = ''] = after.split('_');
  const count = Math.min(limit + 1, ROWS_PER_READ);
  let bytes = 0;
  // It reads on past hidden records, so that `next` never names one.
  for (;;) {
    const rows = await rowsAfter(db, { feed, kind, sortKey, id, limit: count });
    for (const row of rows) {
      const record = recordFor(member.user.id, kinds[kind], row);
      if (record && (items.length === limit || bytes > PAGE_BYTES)) return { items, next: after };
      ({ sortKey, id } = row);
      if (!record) continue;
      items.push(record);
      bytes += row.bytes;
      after = `${sortKey}_${id}`;
    }
    if (rows.length < count) return { items, next: null };
  }
}

/** Every page's records in turn. Other requests are answered in between. */
export async function* readPages(reader, member, kind) {
  let after;
  do {
    const { items, next } = await readPage(reader, member, kind, { limit: PAGE_AMONG_MANY, after });
    if (items.length > 0) yield items;
    after = next;
    await nextTurn();
  } while (after);
}
