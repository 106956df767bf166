/** Runs prepared reads straight on SQLite, since the way there and back costs more than they do. */

/** better-sqlite3 is slow to name a row's values, so they are poured into a copy of a blank row. */
function readerOf(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function rowOf(values) {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  statement.raw();
  return (parameters) => statement.all(parameters).map(rowOf);
}

/**
 * Makes `(db, sql, parameters) => rows` for a Kysely instance or transaction over this handle.
 * It returns undefined for a read that must go through Kysely, to wait for someone else's
 * transaction or to be refused because its own has ended.
 */
export function directReads(handle) {
  const readers = new Map();
  return (db, sql, parameters) => {
    if (db.isTransaction !== handle.inTransaction) return undefined;
    if (!readers.has(sql)) readers.set(sql, readerOf(handle.prepare(sql)));
    return readers.get(sql)(parameters);
  };
}
