/** The server's records as last seen, and the tables that show them with unsent writes on top. */
import { KINDS, isLive } from '@couple-wallet/core/records/kinds';
import { applyWrite } from '@couple-wallet/core/records/merge';
import { Chunk, chunkNameOf } from './chunks.js';
import { Table } from './table.js';

const perKind = (make) => Object.fromEntries(Object.keys(KINDS).map((kind) => [kind, make(kind)]));

/** A record as the device keeps it: of a deleted one, only the fact. */
function trimTombstone(record, held) {
  if (!record.deletedAt) return record;
  const { id, userId = held?.userId, deletedAt, revision } = record;
  return { id, userId, deletedAt, updatedAt: deletedAt, revision };
}

function overlay(record, write) {
  const { kind, action, userId, coupleId } = write;
  // Tombstones hold no content here, so an edit that revives one starts from what its author saw.
  const needsContent = action === 'save' && !KINDS[kind].erasedOnDelete && !write.isNew;
  const base =
    needsContent && !record?.stamps ? { ...write.record, deletedAt: record?.deletedAt } : record;
  return applyWrite(kind, base, write, { userId, coupleId });
}

export class Replica {
  tables = perKind((kind) => new Table(kind));
  chunks = new Map();
  /** Rises whenever a table changes. */
  version = 0;
  #confirmed = perKind(() => new Map());
  #unsent = perKind(() => new Map());

  /** The server's copy of a record, or its tombstone. */
  confirmed(kind, id) {
    return this.#confirmed[kind].get(id);
  }

  /** The server's copies of a kind, tombstones included. */
  allConfirmed(kind) {
    return [...this.#confirmed[kind].values()];
  }

  /** A record or tombstone as it stands after this device's unsent writes. */
  latest(kind, id) {
    const confirmed = this.confirmed(kind, id);
    return this.#unsent[kind].get(id)?.reduce(overlay, confirmed) ?? confirmed;
  }

  /** Keeps the server's copy of a record; without one, forgets the record. */
  confirm(kind, id, record) {
    const old = this.confirmed(kind, id);
    if (old) {
      const name = chunkNameOf(kind, old);
      const chunk = this.chunks.get(name);
      chunk.remove(old);
      if (chunk.records.size === 0) this.chunks.delete(name);
      this.#confirmed[kind].delete(id);
    }
    if (record) {
      const name = chunkNameOf(kind, record);
      if (!this.chunks.has(name)) this.chunks.set(name, new Chunk());
      this.chunks.get(name).add(record);
      this.#confirmed[kind].set(id, record);
    }
    this.#show(kind, id);
  }

  /** Like `confirm`, but a reply that another has overtaken changes nothing. */
  confirmIfNewer(kind, record) {
    const held = this.confirmed(kind, record.id);
    if (held?.revision >= record.revision) return;
    this.confirm(kind, record.id, trimTombstone(record, held));
  }

  /** Sets the unsent writes, oldest first. */
  setUnsent(writes) {
    const before = this.#unsent;
    this.#unsent = perKind(() => new Map());
    for (const write of writes) {
      const ofKind = this.#unsent[write.kind];
      ofKind.set(write.id, [...(ofKind.get(write.id) ?? []), write]);
    }
    for (const kind of Object.keys(KINDS)) {
      for (const id of new Set([...before[kind].keys(), ...this.#unsent[kind].keys()])) {
        const [was, now] = [before[kind].get(id), this.#unsent[kind].get(id)];
        const same = was?.length === now?.length && was.every((write, at) => write === now[at]);
        if (!same) this.#show(kind, id);
      }
    }
  }

  #show(kind, id) {
    const record = this.latest(kind, id);
    this.tables[kind].put(id, isLive(record) ? record : undefined);
    this.version += 1;
  }
}
