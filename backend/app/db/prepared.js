/** Queries that run on every request, compiled once: building one costs more than running it. */
import { cached } from '@couple-wallet/core/values';
import { SqliteAdapter } from 'kysely';

class Placeholder {
  constructor(name, place) {
    Object.assign(this, { name, place });
  }

  valueIn(values, list) {
    return (this.place === undefined ? values : list[this.place])[this.name];
  }
}

/** A name for each of these queries, by its text, under which PostgreSQL can keep its plan. */
export const statementNames = new Map();

/** Whether a Kysely instance or transaction talks to SQLite. */
export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

const placeholder = (name, place) => new Placeholder(name, place);

function compile(build, db) {
  const query = build(db, placeholder).compile();
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `q${statementNames.size}`);
  return query;
}

/**
 * Turns `build(db, value)`, where `value('name')` stands for a value, into `(db, values) => rows`.
 * `build` must make the same query each time it is given the same sort of database.
 */
export function prepared(build) {
  const byDialect = new Map();
  return async (db, values, list) => {
    const dialect = isSqlite(db);
    if (!byDialect.has(dialect)) byDialect.set(dialect, compile(build, db));
    const query = byDialect.get(dialect);
    const parameters = query.parameters.map((each) =>
      each instanceof Placeholder ? each.valueIn(values, list) : each,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

// One query is kept for each length up to this, and a longer list is taken in slices.
const LONGEST_LIST = 50;

/**
 * The same for a query about a list: `(db, list, values) => rows`. `build(db, items, value)` gets
 * a function like `value` for each item of the list.
 */
export function preparedForList(build) {
  const byLength = new Map();
  const forLength = (length) =>
    prepared((db, value) => {
      const items = Array.from({ length }, (_, place) => (name) => value(name, place));
      return build(db, items, value);
    });
  return async (db, list, values) => {
    const rows = [];
    for (let at = 0; at < list.length; at += LONGEST_LIST) {
      const some = list.slice(at, at + LONGEST_LIST);
      const query = cached(byLength, some.length, () => forLength(some.length));
      rows.push(...(await query(db, values, some)));
    }
    return rows;
  };
}
