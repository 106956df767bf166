/** The dated copies that a SQLite server makes of itself, and keeps for seven days. */
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { backupsFolder, databaseFile } from './dataFolder.js';
import { snapshotSqlite } from './snapshot.js';

const HOUR_MS = 3_600_000;
const KEPT_MS = 7 * 24 * HOUR_MS;
// Only files named like this are ever removed, whatever else is put in the folder.
const DATED = /^\d{4}-\d\d-\d\dT\d{6}Z-(daily|before-upgrade|before-restore|damaged|restoring)\.db/;

/** An instant as a part of a file's name, which sorts by time: '2027-01-06T063000Z'. */
export const nameForTime = (time) => new Date(time).toISOString().replace(/:|\.\d+/g, '');

/** The path for a copy made at this time, for one of the reasons in DATED. */
export const datedCopy = (dataDir, time, reason) =>
  path.join(backupsFolder(dataDir), `${nameForTime(time)}-${reason}.db`);

const datedFiles = async (dataDir) =>
  (await readdir(backupsFolder(dataDir))).filter((name) => DATED.test(name)).sort();

/** The path of the latest daily copy, if there is one. */
export async function latestDailyCopy(dataDir) {
  const name = (await datedFiles(dataDir)).findLast((each) => each.endsWith('-daily.db'));
  return name && path.join(backupsFolder(dataDir), name);
}

/** Copies the database into the backups' folder. */
export const saveDatedCopy = (dataDir, time, reason) =>
  snapshotSqlite(databaseFile(dataDir), datedCopy(dataDir, time, reason));

/** Removes the copies that are over seven days old, but never the latest daily one. */
export async function removeOldCopies(dataDir, time) {
  const latest = await latestDailyCopy(dataDir);
  for (const name of await datedFiles(dataDir)) {
    const file = path.join(backupsFolder(dataDir), name);
    if (name < nameForTime(time - KEPT_MS) && file !== latest) await rm(file);
  }
}

/** Makes the copy for this day in UTC, unless there is one, and removes those that are too old. */
export async function keepDailyCopies(dataDir, time) {
  const today = nameForTime(time).slice(0, 10);
  const names = await datedFiles(dataDir);
  try {
    if (!names.some((name) => name.startsWith(today) && name.endsWith('-daily.db'))) {
      await saveDatedCopy(dataDir, time, 'daily');
    }
  } finally {
    await removeOldCopies(dataDir, time);
  }
}

/** Runs `work(time)` now and then hourly. Returns a function that stops this, once it is idle. */
export function everyHour(work, onFailure) {
  let running;
  const run = () => (running = work(Date.now()).catch(onFailure));
  const timer = setInterval(run, HOUR_MS);
  run();
  return () => {
    clearInterval(timer);
    return running;
  };
}
