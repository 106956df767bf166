/**
 * Records laid over a source, which stays as it is. A source, and so a draft, has `find(kind, id)`,
 * `by(kind, index, key)`, `between(kind, first, last)`, `all(kind)` and `total(name)`.
 */
import { cached } from '../values.js';
import { addToTotals, isLive, sortKeyOf } from './record.js';
import { Table } from './table.js';

/** Those of some records whose sort key lies from `first` to `last`. */
export const inRange = (definition, records, first, last) =>
  records.filter((record) => {
    const key = sortKeyOf(definition, record);
    return key >= first && key <= last;
  });

/** A source with no records. */
export const EMPTY_SOURCE = {
  find: () => undefined,
  by: () => [],
  between: () => [],
  all: () => [],
  total: () => 0,
};

export class Draft {
  #kinds;
  #source;
  #layers = new Map();
  #entries = [];
  #totals = {};

  constructor(kinds, source) {
    this.#kinds = kinds;
    this.#source = source;
  }

  /** Each `{kind, id, before, record}` that was put, in the order of its first put. */
  entries() {
    return this.#entries;
  }

  /** Lays a record or tombstone over the source's; undefined hides the source's. */
  put(kind, id, record) {
    const definition = this.#kinds[kind];
    const before = this.find(kind, id);
    addToTotals(this.#totals, definition, before, -1);
    addToTotals(this.#totals, definition, record);
    const layer = cached(this.#layers, kind, () => ({
      entries: new Map(),
      table: new Table(definition),
    }));
    if (!layer.entries.has(id)) {
      layer.entries.set(id, { kind, id, before });
      this.#entries.push(layer.entries.get(id));
    }
    layer.entries.get(id).record = record;
    layer.table.put(id, isLive(record) ? record : undefined);
  }

  find(kind, id) {
    const entry = this.#layers.get(kind)?.entries.get(id);
    return entry ? entry.record : this.#source.find(kind, id);
  }

  by(kind, index, key) {
    return this.#over(kind, this.#source.by(kind, index, key), (table) => table.by(index, key));
  }

  between(kind, first, last) {
    return this.#over(kind, this.#source.between(kind, first, last), (table) =>
      inRange(this.#kinds[kind], table.all(), first, last),
    );
  }

  all(kind) {
    return this.#over(kind, this.#source.all(kind), (table) => table.all());
  }

  total(name) {
    return this.#source.total(name) + (this.#totals[name] ?? 0);
  }

  #over(kind, below, pick) {
    const layer = this.#layers.get(kind);
    if (!layer) return below;
    return below.filter(({ id }) => !layer.entries.has(id)).concat(pick(layer.table));
  }
}
