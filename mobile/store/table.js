/** The live records of one kind, indexed so that a screen pays only for what it shows. */
import { monthOf } from '@couple-wallet/core/days';

const NONE = Object.freeze([]);
const byMonth = (entry) => monthOf(entry.on);

const INDEXES = {
  deposits: { month: byMonth },
  expenses: {
    month: byMonth,
    dateEventId: (expense) => expense.dateEventId,
    categoryId: (expense) => expense.categoryId,
  },
  logs: {
    userId: (log) => log.userId,
    userMonth: (log) => `${log.userId}/${monthOf(log.day)}`,
    periodOf: (log) => log.periodFlag !== 'none' && log.userId,
  },
};

/** A set of records whose list keeps its identity until the set changes. */
class Group extends Map {
  list = null;

  toList() {
    return (this.list ??= [...this.values()]);
  }
}

export class Table {
  /** The sum of the records' amounts, kept as they come and go. */
  total = 0;
  #records = new Group();
  #indexes;

  constructor(kind) {
    this.#indexes = Object.entries(INDEXES[kind] ?? {}).map(([name, keyOf]) => ({
      name,
      keyOf,
      groups: new Map(),
    }));
  }

  get(id) {
    return this.#records.get(id);
  }

  all() {
    return this.#records.toList();
  }

  by(indexName, key) {
    const { groups } = this.#indexes.find(({ name }) => name === indexName);
    return groups.get(key)?.toList() ?? NONE;
  }

  /** Replaces the record with this id; without a record, removes it. */
  put(id, record) {
    const old = this.get(id);
    if (old === record) return;
    this.total += (record?.amount ?? 0) - (old?.amount ?? 0);
    if (old) this.#eachGroupOf(old, (group) => group.delete(id));
    if (record) this.#eachGroupOf(record, (group) => group.set(id, record));
  }

  #eachGroupOf(record, change) {
    change(this.#records);
    this.#records.list = null;
    for (const { keyOf, groups } of this.#indexes) {
      const key = keyOf(record);
      if (!key) continue;
      if (!groups.has(key)) groups.set(key, new Group());
      const group = groups.get(key);
      change(group);
      group.list = null;
    }
  }
}
