/** Queries that run on every request, compiled once: building one costs more than running it. */
import { SelectQueryNode, SqliteAdapter } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

/** A name for each of these queries, by its text, under which PostgreSQL can keep its plan. */
export const statementNames = new Map();

/** By a Kysely adapter, a quicker way to read from its database (see directReads.js). */
export const shortcuts = new WeakMap();

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/** Whether a Kysely instance or transaction talks to SQLite. */
export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

function compile(build, db) {
  const query = build(db, slots).compile();
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `q${statementNames.size}`);
  return query;
}

/**
 * Turns `build(db, $)`, where `$.name` stands for a value, into `(db, values) => rows`.
 * `build` must make the same query each time it is given the same sort of database.
 */
export function prepared(build) {
  const byDialect = new Map();
  return async (db, values) => {
    const dialect = isSqlite(db);
    if (!byDialect.has(dialect)) byDialect.set(dialect, compile(build, db));
    const { query, queryId, sql, parameters: template } = byDialect.get(dialect);
    const parameters = template.map((value) =>
      value instanceof Slot ? values[value.name] : value,
    );
    const shortcut = SelectQueryNode.is(query) ? shortcuts.get(db.getExecutor().adapter) : null;
    return (
      shortcut?.(db, sql, parameters) ??
      (await db.executeQuery({ query, queryId, sql, parameters })).rows
    );
  };
}
