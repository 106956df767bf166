/** The folder that holds a SQLite server's database and its automatic backups. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Problem } from '@couple-wallet/core/problem';
import Database from 'better-sqlite3';

/** The path of the database. */
export const databaseFile = (dataDir) => path.join(dataDir, 'wallet.db');

/** The path of the automatic backups' folder. */
export const backupsFolder = (dataDir) => path.join(dataDir, 'backups');

/** Makes the folder, if there is none, for this user alone. */
export function makeDataFolder(dataDir) {
  try {
    mkdirSync(backupsFolder(dataDir), { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new Problem(
      'bad_setting',
      `DATA_DIR must be a folder that can be written (${error.message}).`,
    );
  }
}

/**
 * Takes the folder for this process alone, and returns a function that gives it up.
 * The lock is SQLite's, which the system releases however the process ends.
 */
export function claimDataFolder(dataDir) {
  makeDataFolder(dataDir);
  const lock = new Database(path.join(dataDir, 'in-use.lock'), { timeout: 0 });
  try {
    // With no journal the lock writes nothing, so it can be taken on a full disk.
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Problem(
      'in_use',
      `A server is already running on the data in ${dataDir}. Stop it first.`,
    );
  }
  return () => lock.close();
}
