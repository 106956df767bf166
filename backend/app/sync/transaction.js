/** One transaction's view of the records. It numbers what is stored, and wakes whoever reads it. */
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Problem } from '@couple-wallet/core/problem';
import { addToTotals } from '@couple-wallet/core/records/record';
import { cached, withFields } from '@couple-wallet/core/values';
import { atOnce } from '../db/atOnce.js';
import { prepared, preparedForList } from '../db/prepared.js';
import { LoadedFeed } from './loadedFeed.js';
import { headIn } from './members.js';
import { BLANK_COLUMNS, columnsOf } from './rows.js';

const KEY = ['feed', 'kind', 'id'];
const VALUES = ['revision', 'body', 'bytes', ...Object.keys(BLANK_COLUMNS)];
const COLUMNS = [...KEY, ...VALUES];
const STEPS_PER_TURN = 200;
// Ten years of a busy couple are about 15 MB.
const STORAGE_LIMIT = 500 * 1024 * 1024;

const fromColumns = (columns, valueOf) => Object.fromEntries(columns.map((c) => [c, valueOf(c)]));

const upsertRows = preparedForList((db, rows) =>
  db
    .insertInto('records')
    .values(rows.map((value) => fromColumns(COLUMNS, value)))
    .onConflict((conflict) =>
      conflict
        .columns(KEY)
        .doUpdateSet(({ ref }) => fromColumns(VALUES, (column) => ref(`excluded.${column}`))),
    ),
);

const readHead = prepared((db, value) =>
  db.selectFrom('feeds').selectAll().where('id', '=', value('id')),
);
const saveHead = prepared((db, value) =>
  db
    .updateTable('feeds')
    .set(fromColumns(['revision', 'tag', 'totals', 'bytes', 'dueAt'], value))
    .where('id', '=', value('feed')),
);
const saveCommit = prepared((db, value) =>
  db.insertInto('commits').values(fromColumns(['feed', 'revision', 'tag', 'at'], value)),
);

export class Transaction {
  #feeds = new Map();
  #unsaved = new Map();
  #heads = new Map();
  #changedFeeds = new Set();
  #lastSteps = new Map();
  #lastQueries = [];
  #steps = 0;

  /** @param member one just read under their lock, which spares reading their feeds' heads */
  constructor(context, tx, wake, member) {
    Object.assign(this, { context, tx, wake });
    /** The transaction's time, in milliseconds and as text. */
    this.now = context.now();
    this.instant = new Date(this.now).toISOString();
    for (const head of Object.values(member?.heads ?? {})) {
      if (head.feed) this.#heads.set(head.feed, { ...head, totals: { ...head.totals } });
    }
  }

  /** What has been read or written of a feed. */
  feed(id) {
    return cached(this.#feeds, id, () => new LoadedFeed(id, this.context.rules.kinds));
  }

  /** The result of `read()`, once everything that it reads from the feeds is loaded. */
  async whenLoaded(read) {
    for (;;) {
      let outcome;
      try {
        outcome = { value: read() };
      } catch (error) {
        outcome = { error };
      }
      const waiting = [...this.#feeds.values()].filter((feed) => feed.isWaiting);
      for (const feed of waiting) await feed.load(this.tx);
      if (waiting.length > 0) continue;
      if (outcome.error) throw outcome.error;
      return outcome.value;
    }
  }

  /** `{feed, revision, tag, totals, bytes, dueAt}` of a feed, as this transaction has left it. */
  async head(id) {
    if (!this.#heads.has(id)) this.#heads.set(id, headIn((await readHead(this.tx, { id }))[0], id));
    return this.#heads.get(id);
  }

  /** Starts the feed of a new user or couple. */
  async openFeed(id) {
    await this.tx.insertInto('feeds').values({ id }).execute();
  }

  /** Removes a feed with all its records. */
  async closeFeed(id) {
    this.#changedFeeds.delete(id);
    await this.tx.deleteFrom('feeds').where('id', '=', id).execute();
  }

  /** Raises a feed's counter. Alone, it marks a change that a restore could undo. */
  async advance(id) {
    const head = await this.head(id);
    head.revision += 1;
    this.#changedFeeds.add(id);
    return head;
  }

  /** Refuses to add to a feed that has reached the storage limit. */
  async refuseIfFull(id) {
    const { storageLimit = STORAGE_LIMIT } = this.context.settings;
    if ((await this.head(id)).bytes < storageLimit) return;
    const params = { megabytes: Math.round(storageLimit / 1024 / 1024) };
    const message = `These records have reached the limit of ${params.megabytes} MB`;
    throw new Problem('storage_limit', message, { params, status: 413 });
  }

  /**
   * Stores a record, or null for a copy that is taken back, under the feed's next revision.
   * @param options `{copied, dueAt}`, as rows.js describes them
   */
  async put({ feed, kind, id }, content, options = {}) {
    const definition = this.context.rules.kinds[kind];
    const before = await this.whenLoaded(() => this.feed(feed).entry(kind, id));
    const head = await this.advance(feed);
    const { revision } = head;
    const record = content ? withFields(content, { revision }) : undefined;
    const body = record ? JSON.stringify(record) : null;
    const bytes = Buffer.byteLength(body ?? '');
    const columns = columnsOf(definition, record, { now: this.now, ...options });
    const row = { feed, kind, id, revision, body, bytes, ...columns };
    head.bytes += bytes - (before.row?.bytes ?? 0);
    if (!row.copied) {
      addToTotals(head.totals, definition, before.record, -1);
      addToTotals(head.totals, definition, record);
    }
    if (row.dueAt && !(head.dueAt <= row.dueAt && head.dueAt)) head.dueAt = row.dueAt;
    this.feed(feed).set(kind, id, row, record);
    this.#unsaved.set(`${feed}/${kind}/${id}`, row);
    return record;
  }

  /** Lets other requests be answered now and then, in a long run of work. */
  async yieldNowAndThen() {
    this.#steps += 1;
    if (this.#steps % STEPS_PER_TURN !== 0) return;
    await this.flush();
    await nextTurn();
  }

  /** Lets go of the loaded rows, so that a long run of work holds only a batch of them. */
  async unload() {
    await this.flush();
    this.#feeds.clear();
  }

  /** Has `step` run once, when the transaction's work is done, however often it is asked for. */
  atClose(name, step) {
    this.#lastSteps.set(name, step);
  }

  /** Has `query()` sent along with the transaction's own last writes. */
  withLastWrites(query) {
    this.#lastQueries.push(query);
  }

  /** Writes the stored rows to the database, so that queries see them. */
  async flush() {
    const rows = [...this.#unsaved.values()];
    this.#unsaved.clear();
    await upsertRows(this.tx, rows);
  }

  /** Ends the transaction's work: saves the counters, and tags this commit in each feed. */
  async close(member) {
    for (const step of this.#lastSteps.values()) await step();
    const queries = [this.flush(), ...this.#lastQueries.map((query) => query())];
    for (const id of this.#changedFeeds) {
      const head = { ...this.#heads.get(id), tag: randomUUID().slice(-12) };
      queries.push(
        saveHead(this.tx, { ...head, totals: JSON.stringify(head.totals) }),
        saveCommit(this.tx, { at: this.instant, ...head }),
      );
      const readers = id === member?.coupleId ? member.couple.memberIds : [id];
      for (const userId of readers) this.wake(userId);
    }
    await atOnce(queries);
  }
}
