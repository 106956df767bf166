/** Brings a backup back. All is prepared on a copy, which takes the database's place in one step. */
import { existsSync } from 'node:fs';
import { chmod, copyFile, rename } from 'node:fs/promises';
import { Problem } from '@couple-wallet/core/problem';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase } from '../app/db/openDatabase.js';
import { datedCopy } from './automatic.js';
import { carryOver, revokeAccess } from './carryOver.js';
import { claimDataFolder, databaseFile } from './dataFolder.js';
import {
  SUFFIXES,
  flushToDisk,
  removeDatabase,
  snapshotPostgres,
  snapshotSqlite,
  using,
} from './snapshot.js';
import { copyTables } from './tables.js';

// A full disk or a refused permission can be put right, so those stop a restore and this does not.
const isDamage = (error) =>
  /^SQLITE_(CORRUPT|NOTADB)/.test(error.code) || error instanceof SyntaxError;

function damageIn(file) {
  const backup = new Database(file);
  try {
    const verdict = backup.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') return verdict;
    // A changed byte inside a record leaves the file's own structure whole.
    const broken = backup
      .prepare("select 1 from records where not json_valid(coalesce(body, '0'))")
      .get();
    return broken && 'a record cannot be read';
  } catch (error) {
    return error.message;
  } finally {
    backup.close();
  }
}

/** Copies a backup file to `copy`, and refuses one that is not whole. */
export async function copyBackupFile(file, copy) {
  if (!existsSync(file)) throw new Problem('no_backup', `There is no file ${file}.`);
  // A data folder that was copied by hand has its latest writes in the second file.
  for (const suffix of ['', '-wal'].filter((each) => existsSync(file + each))) {
    await copyFile(file + suffix, copy + suffix);
    await chmod(copy + suffix, 0o600);
  }
  const damage = damageIn(copy);
  if (damage) {
    throw new Problem(
      'bad_backup',
      `${file} is damaged, or is not a backup of this app (${damage}). Nothing was changed.`,
    );
  }
}

const carryInto = (copy, replaced) =>
  using(openDatabase({ file: copy }), (restored) => carryOver(restored, replaced.db));

/** Gives the copy all that can be read of the SQLite database, and keeps that database. */
async function takeOverFrom(dataDir, copy) {
  const file = databaseFile(dataDir);
  const time = Date.now();
  const outcome = { keptAs: datedCopy(dataDir, time, 'before-restore') };
  let damaged = false;
  await snapshotSqlite(file, outcome.keptAs).catch((error) => {
    if (!isDamage(error)) throw error;
    damaged = true;
  });
  try {
    // Damage is usually to a few pages, which need not be those that are read here.
    outcome.carried = await using(openDatabase({ file }), (replaced) => carryInto(copy, replaced));
  } catch (error) {
    const isNewer = error.code === 'newer_database';
    if (!isNewer && !damaged && !isDamage(error)) throw error;
    outcome.unreadable = `the replaced database is ${isNewer ? 'from a newer release' : 'damaged'}`;
  }
  if (!damaged) return outcome;
  const keptAs = datedCopy(dataDir, time, 'damaged');
  for (const suffix of SUFFIXES) {
    if (existsSync(file + suffix)) await rename(file + suffix, keptAs + suffix);
  }
  return { ...outcome, keptAs };
}

async function replaceSqlite(dataDir, copy) {
  const file = databaseFile(dataDir);
  const outcome = existsSync(file)
    ? await takeOverFrom(dataDir, copy)
    : { unreadable: 'there was no database to replace' };
  await flushToDisk(copy);
  // A log left from the old database would be replayed into the new one.
  await removeDatabase(file, SUFFIXES.slice(1));
  await rename(copy, file);
  return outcome;
}

async function refuseIfServed(db) {
  const { rows } = await sql`
    select 1 from pg_stat_activity
    where datname = current_database() and application_name = 'couple-wallet listener'`.execute(db);
  // Every process that has the database open listens, this one included.
  if (rows.length > 1) {
    throw new Problem(
      'in_use',
      'A server is still running on this database. Stop every one first.',
    );
  }
}

async function replacePostgres(dataDir, copy, replaced) {
  await refuseIfServed(replaced.db);
  const keptAs = datedCopy(dataDir, Date.now(), 'before-restore');
  await snapshotPostgres(replaced.db, keptAs);
  const carried = await carryInto(copy, replaced);
  await refuseIfServed(replaced.db);
  await using(openDatabase({ file: copy }), ({ db }) =>
    replaced.transact((tx) => copyTables(db, tx)),
  );
  return { carried, keptAs };
}

/**
 * Replaces the data with a backup, which `fetchBackup(file)` writes to a file.
 * @param postgres the opened database to replace, unless it is the SQLite one in `dataDir`
 * @returns `{carried, keptAs}`: what `carryOver` counted, and where the replaced data now is.
 *   If that could not be done, `unreadable` says why.
 */
export async function restoreBackup({ dataDir, postgres }, fetchBackup) {
  const release = claimDataFolder(dataDir);
  // Named as a dated copy, so that one left by a killed restore is removed with the rest.
  const copy = datedCopy(dataDir, Date.now(), 'restoring');
  try {
    await removeDatabase(copy);
    await fetchBackup(copy);
    await using(openDatabase({ file: copy }), revokeAccess);
    return await (postgres
      ? replacePostgres(dataDir, copy, postgres)
      : replaceSqlite(dataDir, copy));
  } finally {
    await removeDatabase(copy);
    release();
  }
}
