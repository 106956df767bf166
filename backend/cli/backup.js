/** The `backup` command. */
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { Problem } from '@couple-wallet/core/problem';
import { openPostgres } from '../app/db/postgres.js';
import { nameForTime } from '../backups/automatic.js';
import { databaseFile } from '../backups/dataFolder.js';
import { snapshotPostgres, snapshotSqlite, using } from '../backups/snapshot.js';
import { onPostgres, requireData } from './databases.js';

function newFileAt(target) {
  const isFolder = statSync(target, { throwIfNoEntry: false })?.isDirectory();
  const file = path.resolve(target, isFolder ? `couple-wallet-${nameForTime(Date.now())}.db` : '');
  if (existsSync(file)) throw new Problem('exists', `${file} exists already. Name a new file.`);
  if (!existsSync(path.dirname(file))) {
    throw new Problem('no_folder', `There is no folder ${path.dirname(file)}.`);
  }
  return file;
}

/** Writes a backup to a new file, or under a dated name in a folder. It never migrates. */
export async function backup(settings, target = '.') {
  const { databaseUrl, dataDir } = settings;
  requireData(settings);
  const file = newFileAt(target);
  if (databaseUrl) {
    await onPostgres(() =>
      using(openPostgres(databaseUrl), ({ reader }) => snapshotPostgres(reader, file)),
    );
  } else {
    await snapshotSqlite(databaseFile(dataDir), file);
  }
  console.log(`Backed up to ${file}`);
}
