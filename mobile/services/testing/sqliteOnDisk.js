/** Stands in for expo-sqlite with a real SQLite file, so that its kv-store runs as on a phone. */
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';

/** Where the files are. */
export const folder = mkdtempSync(path.join(tmpdir(), 'wallet-phone-sqlite-'));

/** The calls that the kv-store and the app use. As in the library, none waits for a lock. */
export async function openDatabaseAsync(name) {
  const sqlite = new Database(path.join(folder, name), { timeout: 0 });
  const database = {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, ...values) => sqlite.prepare(sql).run(...values),
    getFirstAsync: async (sql, ...values) => sqlite.prepare(sql).get(...values) ?? null,
    getAllAsync: async (sql, ...values) => sqlite.prepare(sql).all(...values),
    withTransactionAsync: inTransaction,
    withExclusiveTransactionAsync: async (work) =>
      (await openDatabaseAsync(name)).withTransactionAsync(work),
  };
  async function inTransaction(work) {
    sqlite.exec('BEGIN');
    await work(database);
    sqlite.exec('COMMIT');
  }
  return database;
}
