/** The `restore` command. */
import { Problem } from '@couple-wallet/core/problem';
import { copyBackupFile, restoreBackup } from '../backups/restore.js';
import { snapshotPostgres, using } from '../backups/snapshot.js';
import { connect } from './databases.js';
import { isPostgresUrl } from './settings.js';

const count = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;

const notCarried = (reason) =>
  `WARNING: ${reason}, so account deletions, unlinks, password changes and withdrawn sharing ` +
  'since the backup could not be carried over. Tell those concerned before starting the server.';

function describe({ carried = {}, unreadable, keptAs }) {
  const { deleted, unlinked, followed, unknown, lost } = carried;
  return [
    'Restored. Everyone must sign in again, and their phones then send back what the backup lacks.',
    deleted + unlinked + followed > 0 &&
      `Carried over ${count(deleted, 'account deletion')}, ${count(unlinked, 'unlink')}, and ` +
        `the passwords and withdrawn sharing of ${count(followed, 'account')}.`,
    unreadable && notCarried(unreadable),
    unknown > 0 && notCarried(`the replaced database knew nothing of ${count(unknown, 'account')}`),
    lost > 0 && `The backup lacks ${count(lost, 'account')} that the replaced database had.`,
    keptAs && `The replaced data is kept for seven days in ${keptAs}`,
  ].filter(Boolean);
}

/** A database that pg_restore filled becomes an ordinary backup first. */
const copyPostgres = (url, copy) =>
  using(connect(url), async ({ db }) => {
    if (!(await db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
      throw new Problem('bad_backup', 'That database holds no accounts. Nothing was changed.');
    }
    await snapshotPostgres(db, copy);
  });

/** Replaces the data with that of a backup file, or of another PostgreSQL database. */
export async function restore({ dataDir, databaseUrl }, source) {
  if (source === databaseUrl) {
    throw new Problem('usage', 'That is the live database. Load the dump into another one first.');
  }
  const fetchBackup = (copy) =>
    (isPostgresUrl(source) ? copyPostgres : copyBackupFile)(source, copy);
  const restoreOver = (postgres) => restoreBackup({ dataDir, postgres }, fetchBackup);
  const outcome = await (databaseUrl ? using(connect(databaseUrl), restoreOver) : restoreOver());
  console.log(describe(outcome).join('\n'));
}
