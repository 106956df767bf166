/** Queries that run on every request, compiled once: building one costs more than running it. */
import { SqliteAdapter } from 'kysely';

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

/** A name for each of these queries, by its text, under which PostgreSQL can keep its plan. */
export const statementNames = new Map();

/** Whether a Kysely instance or transaction talks to SQLite. */
export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

const placeholder = (name) => new Placeholder(name);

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
  return async (db, values) => {
    const dialect = isSqlite(db);
    if (!byDialect.has(dialect)) byDialect.set(dialect, compile(build, db));
    const query = byDialect.get(dialect);
    const parameters = query.parameters.map((each) =>
      each instanceof Placeholder ? values[each.name] : each,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
