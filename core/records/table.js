/** The live records of one kind, indexed so that a reader pays only for what it asks for. */
import { cached } from '../values.js';
import { addToTotals } from './record.js';

const NONE = Object.freeze([]);

/** A set of records whose list keeps its identity until the set changes. */
class Group extends Map {
  list = null;

  toList() {
    return (this.list ??= [...this.values()]);
  }
}

export class Table {
  /** The kind's running sums by name, kept as records come and go. */
  totals = {};
  #records = new Group();
  #definition;
  #indexes = new Map();

  constructor(definition) {
    this.#definition = definition;
  }

  get(id) {
    return this.#records.get(id);
  }

  all() {
    return this.#records.toList();
  }

  by(index, key) {
    // Built at its first use, so that opening the app pays only for the indexes that Home reads.
    const groups = cached(this.#indexes, index, () => {
      const made = new Map();
      for (const record of this.#records.values()) this.#file(made, index, record.id, record);
      return made;
    });
    return groups.get(key)?.toList() ?? NONE;
  }

  /** Replaces the record with this id; without a record, removes it. */
  put(id, record) {
    const old = this.get(id);
    if (old === record) return;
    addToTotals(this.totals, this.#definition, old, -1);
    addToTotals(this.totals, this.#definition, record);
    if (record) this.#records.set(id, record);
    else this.#records.delete(id);
    this.#records.list = null;
    for (const [index, groups] of this.#indexes) {
      const former = old && groups.get(this.#keyOf(index, old));
      if (former?.delete(id)) former.list = null;
      if (record) this.#file(groups, index, id, record);
    }
  }

  #keyOf(index, record) {
    const { indexes, phoneIndexes } = this.#definition;
    return (phoneIndexes?.[index] ?? indexes[index])(record);
  }

  #file(groups, index, id, record) {
    const key = this.#keyOf(index, record);
    if (!key) return;
    const group = cached(groups, key, () => new Group());
    group.set(id, record);
    group.list = null;
  }
}
