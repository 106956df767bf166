/** Reads of records. They touch only the reader's own feed and their couple's. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Problem } from '@couple-wallet/core/problem';
import { prepared } from '../db/prepared.js';
import { notFound } from '../http/errors.js';
import { feedOf, rowsByKey } from './ledger.js';
import { columnsOf, holdsLive, recordIn } from './rows.js';

const PAGE_AMONG_MANY = 250;

/** A query for the live records of a kind in a feed. */
export const liveRows = (db, feed, kind) =>
  db
    .selectFrom('records')
    .where('feed', '=', feed)
    .where('kind', '=', kind)
    .where('sortKey', 'is not', null);

const rowsAfter = prepared((db, $) =>
  liveRows(db, $.feed, $.kind)
    .select('body')
    .where(({ eb, refTuple, tuple }) => eb(refTuple('sortKey', 'id'), '>', tuple($.sortKey, $.id)))
    .orderBy('sortKey')
    .orderBy('id')
    .limit($.limit),
);

/** The couple's feed, or a refusal for someone who is not in a couple of two. */
export function coupleFeed(member) {
  if (!member.coupleId) throw new Problem('not_linked', 'Link with your partner first');
  return member.coupleId;
}

/** Those of these records that the member or their couple owns, by id, tombstones included. */
export async function readByIds(db, member, kind, ids) {
  const rows = await db
    .selectFrom('records')
    .select(['id', 'body'])
    .where('feed', '=', feedOf(member, kind) ?? coupleFeed(member))
    .where('kind', '=', kind)
    .where('id', 'in', ids)
    .where('copied', '=', 0)
    .execute();
  return new Map(rows.map((row) => [row.id, recordIn(row)]));
}

/** One live record that the member may read, as JSON text. */
export async function readOne(db, member, kind, id) {
  const [row] = await rowsByKey(db, { feed: feedOf(member, kind), kind, id });
  if (!holdsLive(row)) throw notFound();
  return row.body;
}

/** A page of the live records that the member may read: `{bodies, next}`, each as JSON text. */
export async function readPage(db, member, kind, { limit, after = '' }) {
  const feed = feedOf(member, kind) ?? coupleFeed(member);
  const [sortKey, id = ''] = after.split('_');
  const rows = await rowsAfter(db, { feed, kind, sortKey, id, limit: limit + 1 });
  const last = rows.length > limit && recordIn(rows[limit - 1]);
  return {
    bodies: rows.slice(0, limit).map(({ body }) => body),
    next: last ? `${columnsOf(kind, last).sortKey}_${last.id}` : null,
  };
}

/** Every page's `bodies` in turn. Other requests are answered in between. */
export async function* readPages(db, member, kind) {
  let after;
  do {
    const { bodies, next } = await readPage(db, member, kind, { limit: PAGE_AMONG_MANY, after });
    if (bodies.length > 0) yield bodies;
    after = next;
    await nextTurn();
  } while (after);
}
