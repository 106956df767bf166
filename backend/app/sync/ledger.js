/** One transaction's view of the records. It numbers what is stored, and wakes whoever reads it. */
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { balanceOf } from '@couple-wallet/core/wallet/totals';
import { lockMember } from '../couples/reads.js';
import { prepared } from '../db/prepared.js';
import { signedOut } from '../http/session.js';
import { BLANK_COLUMNS, columnsOf } from './rows.js';

const KEY = ['feed', 'kind', 'id'];
const VALUES = ['revision', 'body', ...Object.keys(BLANK_COLUMNS)];
const COLUMNS = [...KEY, ...VALUES];
const BATCH = 50;
const STEPS_PER_TURN = 200;

const keyOf = (feed, kind, id) => `${feed}/${kind}/${id}`;
const fromColumns = (columns, valueOf) => Object.fromEntries(columns.map((c) => [c, valueOf(c)]));

/** A query that stores `count` rows, whose values are given as one flat list. */
const upsert = (count) =>
  prepared((db, $) =>
    db
      .insertInto('records')
      .values(
        Array.from({ length: count }, (_, row) =>
          fromColumns(COLUMNS, (column) => $[row * COLUMNS.length + COLUMNS.indexOf(column)]),
        ),
      )
      .onConflict((conflict) =>
        conflict
          .columns(KEY)
          .doUpdateSet(({ ref }) => fromColumns(VALUES, (column) => ref(`excluded.${column}`))),
      ),
  );
const storeOne = upsert(1);
const storeBatch = upsert(BATCH);

/** The rows, one at most, with this `{feed, kind, id}`. */
export const rowsByKey = prepared((db, $) =>
  db
    .selectFrom('records')
    .selectAll()
    .where('feed', '=', $.feed)
    .where('kind', '=', $.kind)
    .where('id', '=', $.id),
);

const readHead = prepared((db, $) => db.selectFrom('feeds').selectAll().where('id', '=', $.id));
const saveHead = prepared((db, $) =>
  db
    .updateTable('feeds')
    .set({ revision: $.revision, tag: $.tag, balance: $.balance })
    .where('id', '=', $.id),
);
const saveCommit = prepared((db, $) =>
  db.insertInto('commits').values({ feed: $.id, revision: $.revision, tag: $.tag }),
);

const effectOnBalance = (row) =>
  row?.amount ? balanceOf({ deposits: [], expenses: [], [row.kind]: [row] }) : 0;

/** The feed in which a member finds a kind of record; null for a couple's kind with no couple. */
export const feedOf = (member, kind) =>
  KINDS[kind].owner === 'user' ? member.user.id : member.coupleId;

export class Ledger {
  #rows = new Map();
  #unsaved = new Map();
  #heads = new Map();
  #lastSteps = new Map();
  #steps = 0;
  #member;

  /**
   * @param now the transaction's time in milliseconds
   * @param member one just read under their lock, which spares reading their couple's counter
   */
  constructor(tx, wake, now, member) {
    this.tx = tx;
    this.wake = wake;
    this.now = now;
    this.instant = new Date(now).toISOString();
    this.#member = member;
  }

  /** The row with this key, as this transaction has left it. */
  async find(feed, kind, id) {
    const key = keyOf(feed, kind, id);
    if (!this.#rows.has(key))
      this.#rows.set(key, (await rowsByKey(this.tx, { feed, kind, id }))[0]);
    return this.#rows.get(key);
  }

  /** The rows of a feed that `narrow(query)` picks. They are then at hand for `find`. */
  async select(feed, narrow) {
    await this.flush();
    const all = this.tx.selectFrom('records').selectAll().where('feed', '=', feed);
    const rows = await narrow(all).execute();
    for (const row of rows) this.#rows.set(keyOf(feed, row.kind, row.id), row);
    return rows;
  }

  /** Reads many rows in few queries, ahead of the calls to `find`. */
  async preload(feed, kind, ids) {
    const unread = ids.filter((id) => !this.#rows.has(keyOf(feed, kind, id)));
    for (const id of unread) this.#rows.set(keyOf(feed, kind, id), undefined);
    while (unread.length > 0) {
      const some = unread.splice(0, 500);
      await this.select(feed, (rows) => rows.where('kind', '=', kind).where('id', 'in', some));
    }
  }

  /** Starts the feed of a new user or couple. */
  async openFeed(id) {
    await this.tx.insertInto('feeds').values({ id }).execute();
  }

  /** Removes a feed with all its records. */
  async closeFeed(id) {
    this.#heads.delete(id);
    await this.tx.deleteFrom('feeds').where('id', '=', id).execute();
  }

  async #headOf(id) {
    if (id !== this.#member?.coupleId) return (await readHead(this.tx, { id }))[0];
    const { heads, balance } = this.#member;
    return { id, revision: heads.shared.revision, tag: heads.shared.tag, balance };
  }

  /** Raises a feed's counter. Alone, it marks a change that a restore could undo. */
  async advance(id) {
    if (!this.#heads.has(id)) this.#heads.set(id, await this.#headOf(id));
    const head = this.#heads.get(id);
    head.revision += 1;
    return head;
  }

  /** Stores a record, or null for a copy that is taken back, under the feed's next revision. */
  async put({ feed, kind, id }, record, columns) {
    const before = await this.find(feed, kind, id);
    const head = await this.advance(feed);
    const { revision } = head;
    const body = record && JSON.stringify({ ...record, revision });
    const row = { feed, kind, id, revision, body };
    Object.assign(row, columnsOf(kind, record, this.now), columns);
    head.balance += effectOnBalance(row) - effectOnBalance(before);
    this.#rows.set(keyOf(feed, kind, id), row);
    this.#unsaved.set(keyOf(feed, kind, id), row);
    return row;
  }

  /** Lets other requests be answered now and then, in a long run of work. */
  async giveWay() {
    this.#steps += 1;
    if (this.#steps % STEPS_PER_TURN !== 0) return;
    await this.flush();
    await nextTurn();
  }

  /** Lets go of the rows at hand, so that a long run of work holds only a batch of them. */
  async forget() {
    await this.flush();
    this.#rows.clear();
  }

  /** Has `step` run once, when the transaction's work is done, however often it is asked for. */
  atClose(name, step) {
    this.#lastSteps.set(name, step);
  }

  /** Writes the stored rows to the database, so that queries see them. */
  async flush() {
    const rows = [...this.#unsaved.values()];
    this.#unsaved.clear();
    while (rows.length > 0) {
      const [store, count] = rows.length >= BATCH ? [storeBatch, BATCH] : [storeOne, 1];
      const values = [];
      for (const row of rows.splice(0, count)) for (const name of COLUMNS) values.push(row[name]);
      await store(this.tx, values);
    }
  }

  /** Ends the transaction's work: saves the counters, and tags this commit in each feed. */
  async close(member) {
    for (const step of this.#lastSteps.values()) await step();
    await this.flush();
    for (const head of this.#heads.values()) {
      head.tag = randomUUID().slice(-12);
      await saveHead(this.tx, head);
      await saveCommit(this.tx, head);
      const readers = head.id === member?.coupleId ? member.couple.memberIds : [head.id];
      for (const userId of readers) this.wake(userId);
    }
  }
}

/**
 * Runs `work(ledger, member)` as one transaction, with the user and their partner locked.
 * All of a couple's writes take this lock, so their counters rise in commit order.
 * @param alsoLock another user whom the work may change
 */
export const inLedger = ({ database, now }, { userId, alsoLock }, work) =>
  database.transact(async (tx, wake) => {
    const member = await lockMember(tx, userId, alsoLock);
    if (!member) throw signedOut();
    const ledger = new Ledger(tx, wake, now(), member);
    const result = await work(ledger, member);
    await ledger.close(member);
    return result;
  });
