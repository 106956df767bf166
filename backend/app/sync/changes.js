/** What has changed for a member since a cursor, and the poll that waits for it. */
import { isLive } from '@couple-wallet/core/records/record';
import { prepared } from '../db/prepared.js';
import { digest } from '../digest.js';
import { readCursor, writeCursor } from './cursor.js';
import { memberBySession, signedOut } from './members.js';
import { recordFor } from './rows.js';

const PAGE_SIZE = 2000;
const PAGE_BYTES = 2 * 1024 * 1024;
// So few rows cannot be far over a page's bytes, so their sizes are not read first.
const FEW_ROWS = 20;

const unsent = (db, value) =>
  db
    .selectFrom('records')
    .where('feed', '=', value('feed'))
    .where('revision', '>', value('at'))
    .where('revision', '<=', value('revision'))
    .where(({ eb, or }) => or([eb('revision', '>', value('began')), eb('bytes', '>', 0)]));

const unsentColumns = (columns) =>
  prepared((db, value) =>
    unsent(db, value).select(columns).orderBy('revision').limit(value('limit')),
  );
const unsentSizes = unsentColumns(['revision', 'bytes']);
const unsentRows = unsentColumns(['kind', 'id', 'revision', 'bytes', 'body']);
const unsentCount = prepared((db, value) => unsent(db, value).select(db.fn.countAll().as('count')));

const commitRows = prepared((db, value) =>
  db
    .selectFrom('commits')
    .select('tag')
    .where('feed', '=', value('feed'))
    .where('revision', '=', value('revision')),
);

async function isInHistory(db, head, { revision, tag }) {
  if (head.revision === revision) return head.tag === tag;
  const [commit] = await commitRows(db, { feed: head.feed, revision });
  return commit?.tag === tag;
}

/** The cursor, if this database has the commits that it names. */
async function knownCursor(db, { heads, coupleId }, since) {
  const cursor = readCursor(since);
  if (!cursor || !(await isInHistory(db, heads.own, cursor.own))) return undefined;
  if (!coupleId || cursor.coupleId !== coupleId) return { ...cursor, shared: null };
  return cursor.shared && (await isInHistory(db, heads.shared, cursor.shared)) ? cursor : undefined;
}

/**
 * One change of a page, for a record as its reader sees it; with none, the reader is to forget it.
 * @param format the reader's; from 2 on, a tombstone comes with what is left of its content
 */
export function changeEntry({ kind, id, revision }, record, format) {
  if (isLive(record)) return { kind, id, record };
  const tombstone = format >= 2 ? record : undefined;
  return { kind, id, record: null, deletedAt: record?.deletedAt, revision, tombstone };
}

/** How many of the next rows the page has room for. It always takes one, so that it moves on. */
async function roomFor(db, page, range) {
  const limit = PAGE_SIZE - page.changes.length;
  if (page.bytes >= PAGE_BYTES) return 0;
  if (range.revision - range.at <= FEW_ROWS) return limit;
  let { bytes } = page;
  const sizes = await unsentSizes(db, { ...range, limit });
  const over = sizes.findIndex((row) => (bytes += row.bytes) > PAGE_BYTES);
  return over < 0 ? limit : over + 1;
}

/**
 * Adds a feed's changes to the page while there is room, and returns the reader's new place.
 * It stops at the head that was read with the member, so a page never mixes two couples.
 */
async function readFeed(
  { db, kinds, userId, format },
  page,
  { feed, revision, tag },
  { at = 0, began = 0 },
) {
  if (at >= revision) return { at: revision, revision, tag };
  const range = { feed, at, revision, began };
  const limit = await roomFor(db, page, range);
  const rows = await unsentRows(db, { ...range, limit });
  for (const row of rows) {
    const record = recordFor(userId, kinds[row.kind], row);
    page.bytes += row.bytes;
    // A reader who starts from nothing has nothing to forget.
    if (record || at > 0) page.changes.push(changeEntry(row, record, format));
  }
  if (rows.length < limit) return { at: revision, revision, tag };
  const reached = rows.at(-1)?.revision ?? at;
  const [{ count }] = await unsentCount(db, { ...range, at: reached });
  page.remaining += count;
  return { at: count > 0 ? reached : revision, revision, tag };
}

async function readChanges({ database: { db }, rules, derived }, member, { since, format }) {
  const from = since ? await knownCursor(db, member, since) : undefined;
  const { heads, coupleId, user } = member;
  const page = { changes: [], remaining: 0, bytes: 0 };
  const cursor = { coupleId, began: from?.began ?? heads.own.revision };

  for (const [kind, recordOf] of Object.entries(derived)) {
    const record = recordOf(member);
    cursor[kind] = digest(`${coupleId}${JSON.stringify(record)}`).slice(0, 12);
    if (cursor[kind] !== from?.[kind]) page.changes.push({ kind, id: user.id, record });
  }
  const reader = { db, kinds: rules.kinds, userId: user.id, format };
  cursor.own = await readFeed(reader, page, heads.own, { at: from?.own.at, began: cursor.began });
  cursor.shared =
    coupleId && (await readFeed(reader, page, heads.shared, { at: from?.shared?.at }));
  const { changes, remaining } = page;
  const reset = Boolean(since) && !from;
  return { changes, cursor: writeCursor(cursor), more: remaining > 0, reset, remaining };
}

/** Makes `poll(request)`, which returns a page, and `release()` for a shutdown. */
export function createPolls(context) {
  const { db, wakeups } = context.database;
  const held = new Set();
  let released = false;

  async function poll({ member, sessionHash, wakeupsBeforeRead, headers, query }) {
    const { since, wait = 0 } = query;
    const asked = { since, format: Number(headers['app-format'] ?? 1) };
    let stale = wakeups.count !== wakeupsBeforeRead;
    let over = released || wait === 0;
    let resume;
    const end = () => {
      over = true;
      resume?.();
    };
    const stopListening = wakeups.listen(member.user.id, () => {
      stale = true;
      resume?.();
    });
    const timer = setTimeout(end, wait * 1000);
    held.add(end);
    try {
      let page = await readChanges(context, member, asked);
      while (page.changes.length === 0 && !page.more && !over) {
        if (!stale) await new Promise((resolve) => (resume = resolve));
        if (!stale) break;
        stale = false;
        const fresh = await memberBySession(db, sessionHash);
        if (!fresh) throw signedOut();
        page = await readChanges(context, fresh, asked);
      }
      return page;
    } finally {
      held.delete(end);
      clearTimeout(timer);
      stopListening();
    }
  }

  function release() {
    released = true;
    for (const end of held) end();
  }

  return { poll, release };
}
