/** How the cache is cut up: by kind and month, so that one save rewrites one small chunk. */
import { monthOf } from '@couple-wallet/core/days';

const UNDATED = 'undated';
const DELETED = 'deleted';

function lastDayOfEvent({ repeat, endDay, endsAt, startsAt, occurrenceDay }) {
  const end = endDay ?? endsAt ?? startsAt;
  if (repeat || !end) return null;
  return occurrenceDay > end ? occurrenceDay : end;
}

/** The name of the chunk that holds a record or tombstone. */
export function chunkNameOf(kind, record) {
  if (record.deletedAt) return `${kind}/${DELETED}-${record.id[0]}`;
  const day = kind === 'events' ? lastDayOfEvent(record) : (record.on ?? record.day);
  return `${kind}/${day ? monthOf(day) : UNDATED}`;
}

/** The kind of the records in a chunk. */
export const kindOfChunk = (name) => name.split('/')[0];

/** Whether a chunk can hold anything that is undated, repeats, or falls in `month` or later. */
export function reachesMonth(name, month) {
  const part = name.split('/')[1];
  return part === UNDATED || (!part.startsWith(DELETED) && part >= month);
}

/** One chunk's records, with sums that tell two versions of it apart without reading them. */
export class Chunk {
  records = new Map();
  revisions = 0;
  total = 0;

  add(record) {
    this.records.set(record.id, record);
    this.#count(record, 1);
  }

  remove(record) {
    this.records.delete(record.id);
    this.#count(record, -1);
  }

  /** `[count, sum of revisions, sum of amounts]`, as the manifest lists it. */
  summary() {
    return [this.records.size, this.revisions, this.total];
  }

  #count({ revision = 0, amount = 0 }, sign) {
    this.revisions += sign * revision;
    this.total += sign * amount;
  }
}
