/** Writes backups. Whichever database it came from, a backup is one SQLite file. */
import { once } from 'node:events';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { Problem } from '@couple-wallet/core/problem';
import { openDatabase } from '../app/db/openDatabase.js';
import { copyTables } from './tables.js';

/** The names of a SQLite database's own file and of those that SQLite keeps beside it. */
export const SUFFIXES = ['', '-wal', '-shm', '-journal'];

/** Removes a SQLite database, if it is there. */
export const removeDatabase = (file, suffixes = SUFFIXES) =>
  Promise.all(suffixes.map((suffix) => rm(file + suffix, { force: true })));

/** Runs `work(database)` on a database that is being opened, and closes it. */
export async function using(opening, work) {
  const database = await opening;
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Waits until a file is on the disk. */
export async function flushToDisk(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Has `fill` write a file under another name, so that `file` is whole or absent. */
async function writeWhole(file, fill) {
  const partial = `${file}.partial`;
  await removeDatabase(partial);
  try {
    await writeFile(partial, '', { mode: 0o600 });
    await fill(partial);
    await flushToDisk(partial);
    await rename(partial, file);
  } finally {
    await removeDatabase(partial);
  }
}

/** Copies a SQLite database as it is at one moment, while others may be writing to it. */
export const snapshotSqlite = (from, file) =>
  writeWhole(file, async (to) => {
    const worker = new Worker(new URL('./snapshotWorker.js', import.meta.url), {
      workerData: { from, to },
    });
    let failure;
    worker.on(
      'message',
      ({ code, message }) => (failure = Object.assign(new Error(message), { code })),
    );
    await once(worker, 'exit');
    if (failure) throw failure;
  });

async function releaseOf(db) {
  const applied = await db.selectFrom('kysely_migration').select('name').execute();
  return String(applied.map(({ name }) => name).sort());
}

/** The same for a PostgreSQL database, given as a Kysely. */
export const snapshotPostgres = (db, file) =>
  writeWhole(file, (to) =>
    using(openDatabase({ file: to }), async (copy) => {
      if ((await releaseOf(db)) !== (await releaseOf(copy.db))) {
        throw new Problem(
          'other_release',
          'This database belongs to another release. Back it up with that release, or with pg_dump.',
        );
      }
      const atOneMoment = db.transaction().setIsolationLevel('repeatable read');
      await atOneMoment.execute((source) => copy.transact((target) => copyTables(source, target)));
    }),
  );
