/** How the cache is cut up: by kind and month, so that one save rewrites one small chunk. */
import { monthOf } from '@couple-wallet/core/days';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { addToTotals } from '@couple-wallet/core/records/record';

const UNDATED = 'undated';
const DELETED = 'deleted';

/** The month under which a record is filed: '' for a tombstone, and null if it has none. */
export function monthOfRecord(kind, record) {
  if (record.deletedAt) return '';
  const { dayOf, cacheDay = dayOf } = KINDS[kind] ?? {};
  const day = cacheDay?.(record);
  return day ? monthOf(day) : null;
}

/** The name of the chunk that holds a record or tombstone. */
export function chunkNameOf(kind, record) {
  if (record.deletedAt) return `${kind}/${DELETED}-${record.id[0]}`;
  return `${kind}/${monthOfRecord(kind, record) ?? UNDATED}`;
}

/** The kind of the records in a chunk. */
export const kindOfChunk = (name) => name.split('/')[0];

/** Whether a chunk can hold anything that is undated, repeats, or falls in `month` or later. */
export function reachesMonth(name, month) {
  const part = name.split('/')[1];
  return part === UNDATED || (part.startsWith(DELETED) ? month === '' : part >= month);
}

/** One chunk's records, with sums that tell two versions of it apart without reading them. */
export class Chunk {
  records = new Map();
  #revisions = 0;
  #totals = {};
  #definition;

  constructor(kind) {
    this.#definition = KINDS[kind];
  }

  add(record) {
    this.records.set(record.id, record);
    this.#count(record, 1);
  }

  remove(record) {
    this.records.delete(record.id);
    this.#count(record, -1);
  }

  /** `[count, sum of revisions, the kind's totals]`, as the manifest lists it. */
  summary() {
    return [this.records.size, this.#revisions, this.#totals];
  }

  #count(record, sign) {
    this.#revisions += sign * (record.revision ?? 0);
    addToTotals(this.#totals, this.#definition, record, sign);
  }
}
