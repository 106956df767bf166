/** The daily copies, and how long they are kept. */
import assert from 'node:assert/strict';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { startServer } from '../testing/startServer.js';
import { saveDatedCopy, keepDailyCopies } from './automatic.js';
import { backupsFolder, databaseFile, makeDataFolder } from './dataFolder.js';
import { temporaryFolder } from './testing/folders.js';

const march = (day, hour = '03') => Date.parse(`2027-03-${day}T${hour}:00:00Z`);

async function served(t) {
  const dataDir = temporaryFolder();
  makeDataFolder(dataDir);
  const server = await startServer({ place: { file: databaseFile(dataDir) } });
  t.after(() => server.close());
  return { dataDir, server, copies: () => readdirSync(backupsFolder(dataDir)).sort() };
}

test('there is one copy a day, each kept for seven days, and other files are left alone', async (t) => {
  const { dataDir, copies } = await served(t);
  writeFileSync(path.join(backupsFolder(dataDir), '2020-mine.db'), '');
  await saveDatedCopy(dataDir, march(10), 'before-upgrade');
  for (const time of [march(10), march(10, 20), march(12), march(17)])
    await keepDailyCopies(dataDir, time);
  assert.equal(copies().length, 5);

  await keepDailyCopies(dataDir, march(17, '04'));
  assert.deepEqual(copies(), [
    '2020-mine.db',
    '2027-03-12T030000Z-daily.db',
    '2027-03-17T030000Z-daily.db',
  ]);
});

test('a database that can no longer be read never pushes out its last good copy', async (t) => {
  const { dataDir, server, copies } = await served(t);
  for (const day of [10, 11]) await keepDailyCopies(dataDir, march(day));
  await server.close();
  rmSync(databaseFile(dataDir));
  writeFileSync(databaseFile(dataDir), 'scribbled over '.repeat(100));

  await assert.rejects(keepDailyCopies(dataDir, march(30)), { code: 'SQLITE_NOTADB' });
  assert.deepEqual(copies(), ['2027-03-11T030000Z-daily.db']);
});
