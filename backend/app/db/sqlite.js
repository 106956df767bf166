/** The embedded database: one connection that writes, and one that reads without waiting for it. */
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { groupCommit } from './groupCommit.js';

const MOST_KEPT_STATEMENTS = 500;

// SQLite can roll a schema change back, so a kill never leaves a migration half done.
class WholeMigrations extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new WholeMigrations();
  }
}

/** Kysely over a handle. It would prepare each statement anew, so they are kept here. */
function kyselyOver(handle) {
  const statements = new Map();
  const database = {
    prepare(sql) {
      if (!statements.has(sql)) {
        if (statements.size >= MOST_KEPT_STATEMENTS) statements.clear();
        // Taking the write lock at once waits for another process; taking it later would fail.
        statements.set(sql, handle.prepare(sql === 'begin' ? 'begin immediate' : sql));
      }
      return statements.get(sql);
    },
    close: () => {},
    get inTransaction() {
      return handle.inTransaction;
    },
  };
  return new Kysely({ dialect: new Dialect({ database }) });
}

/** Empties the write-ahead log, unless that means waiting for a backup that is reading it. */
function emptyLog(handle) {
  const patience = handle.pragma('busy_timeout', { simple: true });
  handle.pragma('busy_timeout = 0');
  try {
    handle.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    handle.pragma(`busy_timeout = ${patience}`);
  }
}

/** Opens a SQLite file, or ':memory:'. */
export function openSqlite(file) {
  const writing = new Database(file);
  try {
    writing.pragma('journal_mode = WAL');
    // SQLite opens a file that it may not write without a word, and fails at the first write.
    writing.exec('begin immediate; pragma user_version = 0; rollback');
  } catch (error) {
    writing.close();
    throw error;
  }
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  // Without this, deleted text stays readable in the file's free pages.
  writing.pragma('secure_delete = ON');
  writing.pragma('temp_store = MEMORY');
  // Each write touches several indexes; rarer checkpoints copy each of their pages fewer times.
  writing.pragma('wal_autocheckpoint = 8000');
  const reading = writing.memory ? writing : new Database(file, { readonly: true });
  // Every commit empties a reader's cache, so a large one would only hold memory.
  if (!writing.memory) reading.pragma('cache_size = -4000');
  const writer = kyselyOver(writing);
  const { transact, drained } = groupCommit(writer);
  return {
    writer,
    reader: writing.memory ? writer : kyselyOver(reading),
    sqlite: writing,
    transact,
    // The log still holds the old pages of what was erased.
    async tidy() {
      await drained();
      if (!writing.inTransaction) emptyLog(writing);
    },
    async close() {
      await drained();
      reading.close();
      writing.close();
    },
  };
}
