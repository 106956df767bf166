/** Opens the database that the settings name, with clear words when it cannot be. */
import { accessSync, constants, existsSync } from 'node:fs';
import { Problem } from '@couple-wallet/core/problem';
import { openDatabase } from '../app/db/openDatabase.js';
import { saveDatedCopy } from '../backups/automatic.js';
import { databaseFile } from '../backups/dataFolder.js';

/** Runs work on PostgreSQL, whose driver's failures do not say what they are about. */
export const onPostgres = (work) =>
  work().catch((error) => {
    if (error instanceof Problem || error.path || /^SQLITE_/.test(error.code)) throw error;
    throw new Problem('postgres', `PostgreSQL cannot be used: ${error.message || error.code}.`);
  });

/** Opens a PostgreSQL database. */
export const connect = (url) => onPostgres(() => openDatabase({ url }));

/** Opens the server's database. A SQLite one is copied before a migration changes it. */
export async function openConfigured({ databaseUrl, dataDir }) {
  if (databaseUrl) return connect(databaseUrl);
  const file = databaseFile(dataDir);
  // Opening a read-only file would leave two more beside it, for the operator to mend as well.
  if (existsSync(file)) accessSync(file, constants.W_OK);
  return openDatabase({
    file,
    beforeMigrate: () => saveDatedCopy(dataDir, Date.now(), 'before-upgrade'),
  });
}

/** Refuses to go on where only a mistaken DATA_DIR could have led. */
export function requireData({ databaseUrl, dataDir }) {
  if (databaseUrl || existsSync(databaseFile(dataDir))) return;
  throw new Problem(
    'no_data',
    `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
}
