/** Opens the database, SQLite or PostgreSQL, behind one interface. */
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';
import { Wakeups } from './wakeups.js';

/**
 * Opens and migrates a database: `{db, transact, wakeups, close, sqlite?, tidy?}`.
 * - `db` is Kysely, for reads.
 * - `transact(work)` runs `work(tx, wake)` all or nothing, and resolves once it is on disk.
 *   `wake(userId)` has that user's held polls answered after the commit. With the option
 *   `turnOf`, it waits for this process's other transactions under that name.
 * - `sqlite` is a better-sqlite3 handle, for backups, and `tidy()` empties its write-ahead log.
 * @param options `{file}` (which may be ':memory:') or `{url}`; `beforeMigrate(sqlite)` is awaited
 *   before an existing database is changed
 */
export async function openDatabase({ file, url, beforeMigrate }) {
  const wakeups = new Wakeups();
  const engine = url ? openPostgres(url, wakeups) : openSqlite(file);
  try {
    await migrate(engine.writer, () => beforeMigrate?.(engine.sqlite));
    await engine.listen?.();
  } catch (error) {
    await engine.close();
    throw error;
  }

  async function transact(work, options) {
    const userIds = new Set();
    const result = await engine.transact(
      (tx) => work(tx, (userId) => userIds.add(userId)),
      options,
    );
    if (userIds.size > 0) {
      wakeups.wake(userIds);
      engine.announce?.(userIds);
    }
    return result;
  }

  const { reader: db, sqlite, tidy, close } = engine;
  return { db, transact, wakeups, close, sqlite, tidy };
}
