/** The server's records as last seen, and the tables that show them with unsent changes on top. */
import { Draft, inRange } from '@couple-wallet/core/records/draft';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { inPresentShape, isLive } from '@couple-wallet/core/records/record';
import { Table } from '@couple-wallet/core/records/table';
import { cached, sameValue } from '@couple-wallet/core/values';
import { Chunk, chunkNameOf } from './chunks.js';

const perKind = (make) =>
  Object.fromEntries(Object.entries(KINDS).map(([kind, definition]) => [kind, make(definition)]));

const keyOf = (kind, id) => `${kind}/${id}`;

export class Replica {
  tables = perKind((definition) => new Table(definition));
  /** The tombstones that still have their content. */
  deleted = perKind(() => new Table({}));
  chunks = new Map();
  /** The summaries of the chunks that are still only on disk, by name. */
  unread = new Map();
  /** Rises whenever a table changes. */
  version = 0;
  /** Rises whenever the server's records do, and the unsent changes must be run again. */
  confirmedVersion = 0;
  // It also holds the kinds of a later release, which no table shows.
  #confirmed = new Map();
  #unsent = new Map();

  /** The records as they are shown, for a `Draft` to lie over. */
  source = {
    find: (kind, id) => this.latest(kind, id),
    by: (kind, index, key) => this.tables[kind].by(index, key),
    between: (kind, first, last) => inRange(KINDS[kind], this.tables[kind].all(), first, last),
    all: (kind) => this.tables[kind].all(),
    total: (name) => this.totals()[name] ?? 0,
  };

  /** Every kind's running sums by name. They are exact even before the old months are read. */
  totals() {
    const sums = {};
    const unread = [...this.unread.values()].map(([, , totals]) => totals);
    for (const totals of [...Object.values(this.tables).map((table) => table.totals), ...unread]) {
      for (const [name, amount] of Object.entries(totals)) sums[name] = (sums[name] ?? 0) + amount;
    }
    return sums;
  }

  /** The server's copy of a record, or its tombstone. */
  confirmed(kind, id) {
    return this.#confirmed.get(kind)?.get(id);
  }

  /** The server's copies as `[kind, record]`, tombstones included. */
  allConfirmed() {
    const kinds = new Set([...Object.keys(KINDS), ...this.#confirmed.keys()]);
    return [...kinds].flatMap((kind) =>
      [...(this.#confirmed.get(kind)?.values() ?? [])].map((record) => [kind, record]),
    );
  }

  /** A record or tombstone as it stands after this device's unsent changes. */
  latest(kind, id) {
    return this.#unsent.get(keyOf(kind, id))?.record ?? this.confirmed(kind, id);
  }

  /** Keeps the server's copy of a record; without one, forgets the record. */
  confirm(kind, id, stored) {
    const records = cached(this.#confirmed, kind, () => new Map());
    const old = records.get(id);
    if (old) {
      const name = chunkNameOf(kind, old);
      const chunk = this.chunks.get(name);
      chunk.remove(old);
      if (chunk.records.size === 0) this.chunks.delete(name);
      records.delete(id);
    }
    if (stored) {
      const record = inPresentShape(KINDS[kind], stored);
      cached(this.chunks, chunkNameOf(kind, record), () => new Chunk(kind)).add(record);
      records.set(id, record);
    }
    this.confirmedVersion += 1;
    this.#show(kind, id);
  }

  /** Like `confirm`, but a reply that another has overtaken changes nothing. */
  confirmIfNewer(kind, record) {
    if (this.confirmed(kind, record.id)?.revision >= record.revision) return;
    this.confirm(kind, record.id, record);
  }

  /** An empty draft over what is shown. */
  draft() {
    return new Draft(KINDS, this.source);
  }

  /** An empty draft over the server's records alone. */
  draftOnConfirmed() {
    const confirmed = this.draft();
    for (const { kind, id } of this.#unsent.values()) {
      confirmed.put(kind, id, this.confirmed(kind, id));
    }
    return new Draft(KINDS, confirmed);
  }

  /** Shows what unsent changes wrote, each `{kind, id, record}`, beside or in place of the rest. */
  showUnsent(entries, { replace }) {
    const before = this.#unsent;
    if (replace) this.#unsent = new Map();
    for (const entry of entries) {
      const key = keyOf(entry.kind, entry.id);
      const same = sameValue(before.get(key)?.record, entry.record);
      this.#unsent.set(key, same ? before.get(key) : entry);
    }
    for (const { kind, id } of replace ? [...before.values(), ...entries] : entries) {
      this.#show(kind, id);
    }
  }

  #show(kind, id) {
    if (!this.tables[kind]) return;
    const record = this.latest(kind, id);
    this.tables[kind].put(id, isLive(record) ? record : undefined);
    this.deleted[kind].put(id, record?.deletedAt && record.stamps ? record : undefined);
    this.version += 1;
  }
}
