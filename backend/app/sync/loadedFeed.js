/**
 * The part of one feed that a transaction has read or written. Named changes read synchronously, so
 * a read of anything else gives nothing and is noted; the change runs again once that is loaded.
 */
import { inRange } from '@couple-wallet/core/records/draft';
import { isLive } from '@couple-wallet/core/records/record';
import { Table } from '@couple-wallet/core/records/table';
import { cached } from '@couple-wallet/core/values';
import { preparedForList } from '../db/prepared.js';
import { keyColumnOf, recordIn } from './rows.js';

const VALUES_PER_QUERY = 500;
const COLUMNS = ['kind', 'id', 'revision', 'copied', 'bytes', 'body'];

/** The rows of a `feed` with any of a list of `{kind, id}`. */
export const rowsByKeys = preparedForList((db, keys, value) =>
  keys
    .map((key) =>
      db
        .selectFrom('records')
        .select(COLUMNS)
        .where('feed', '=', value('feed'))
        .where('kind', '=', key('kind'))
        .where('id', '=', key('id')),
    )
    .reduce((all, one) => all.unionAll(one)),
);

export class LoadedFeed {
  #feed;
  #kinds;
  #entries = new Map();
  #tables = new Map();
  #asked = new Set();
  #wantedKeys = new Map();
  /** By kind and column, the index keys to look for. */
  #wantedValues = new Map();
  #wantedRanges = [];

  constructor(feed, kinds) {
    this.#feed = feed;
    this.#kinds = kinds;
  }

  /** Whether something was read that is not loaded. */
  get isWaiting() {
    return this.#wantedKeys.size + this.#wantedValues.size + this.#wantedRanges.length > 0;
  }

  /** `{row, record}` for an id; both are undefined if there is none, or it is not loaded. */
  entry(kind, id) {
    const entry = this.#entries.get(`${kind}/${id}`);
    if (!entry) this.#wantedKeys.set(`${kind}/${id}`, { kind, id });
    return entry ?? {};
  }

  /** Notes a row as read or written. With no row, it notes that there is none. */
  set(kind, id, row, record) {
    this.#entries.set(`${kind}/${id}`, { row, record });
    this.#table(kind).put(id, isLive(record) && !row.copied ? record : undefined);
  }

  by(kind, index, key) {
    const column = keyColumnOf(this.#kinds[kind], index);
    if (!key) return [];
    if (this.#asked.has(`${kind}/${column}/${key}`)) return this.#table(kind).by(index, key);
    const wanted = () => ({ kind, column, values: new Set() });
    cached(this.#wantedValues, `${kind}/${column}`, wanted).values.add(key);
    return [];
  }

  /** The live records between two sort keys, or with none given all of them. */
  between(kind, first, last) {
    const name = `${kind}/${first}/${last}`;
    if (!this.#asked.has(name)) {
      if (!this.#wantedRanges.some((range) => range.name === name)) {
        this.#wantedRanges.push({ name, kind, first, last });
      }
      return [];
    }
    const all = this.#table(kind).all();
    return first === undefined ? all : inRange(this.#kinds[kind], all, first, last);
  }

  /** Reads all that was missed. */
  async load(tx) {
    const rowsOf = (kind) =>
      tx
        .selectFrom('records')
        .select(COLUMNS)
        .where('feed', '=', this.#feed)
        .where('kind', '=', kind);
    this.take(await rowsByKeys(tx, [...this.#wantedKeys.values()], { feed: this.#feed }));
    for (const [key, { kind, id }] of this.#wantedKeys) {
      if (!this.#entries.has(key)) this.set(kind, id);
    }
    for (const { kind, column, values } of this.#wantedValues.values()) {
      const left = [...values];
      while (left.length > 0) {
        this.take(
          await rowsOf(kind).where(column, 'in', left.splice(0, VALUES_PER_QUERY)).execute(),
        );
      }
      for (const value of values) this.#asked.add(`${kind}/${column}/${value}`);
    }
    for (const { name, kind, first, last } of this.#wantedRanges) {
      const live = rowsOf(kind).where('sortKey', '>=', first ?? '');
      this.take(await (last === undefined ? live : live.where('sortKey', '<=', last)).execute());
      this.#asked.add(name);
    }
    this.#wantedKeys.clear();
    this.#wantedValues.clear();
    this.#wantedRanges = [];
  }

  /** Takes in rows from the database. One that is here already may have been written since. */
  take(rows) {
    for (const row of rows) {
      if (this.#entries.has(`${row.kind}/${row.id}`)) continue;
      this.set(row.kind, row.id, row, recordIn(this.#kinds[row.kind], row));
    }
  }

  #table(kind) {
    return cached(this.#tables, kind, () => new Table(this.#kinds[kind]));
  }
}
