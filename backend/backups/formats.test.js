/** Every released format, as a database and as a backup, must open whole. */
import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { openConfigured } from '../cli/databases.js';
import { ENGINES } from '../testing/databases.js';
import { backupsFolder, databaseFile, makeDataFolder } from './dataFolder.js';
import { FORMATS_FOLDER, temporaryFolder } from './testing/folders.js';
import { startInstallation } from './testing/installation.js';

/** `actual` without the fields that `expected` lacks, since a later release may add some. */
function within(actual, expected) {
  if (!actual || expected?.constructor !== Object) return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, within(actual[key], expected[key])]),
  );
}

function migrationsIn(file) {
  const database = new Database(file);
  const count = database.prepare('select count(*) from kysely_migration').pluck().get();
  database.close();
  return count;
}

async function assertReadsAll(client, { changes: expected }, balance) {
  const { changes } = await client.get('/changes');
  assert.equal(changes.length, expected.length);
  for (const change of expected) {
    const found = changes.find(({ kind, id }) => kind === change.kind && id === change.id);
    assert.deepEqual(within(found, change), change);
  }
  assert.equal((await client.get('/balance')).balance, balance);
}

for (const format of readdirSync(FORMATS_FOLDER)) {
  const stored = (name) =>
    gunzipSync(readFileSync(path.join(FORMATS_FOLDER, format, `${name}.gz`)));
  const { users, balance } = JSON.parse(stored('expected.json'));

  test(`a database of ${format} opens with its records, sessions and cursors`, async (t) => {
    const dataDir = temporaryFolder();
    writeFileSync(databaseFile(dataDir), stored('wallet.db'));
    const { server } = await startInstallation(t, 'sqlite', dataDir);
    for (const user of users) {
      const client = server.client(user.token);
      await assertReadsAll(client, user, balance);
      assert.equal((await client.get(`/changes?since=${user.cursor}`)).reset, false);
    }
  });

  test(`a database of ${format} is copied first if, and only if, it is migrated`, async () => {
    const dataDir = temporaryFolder();
    makeDataFolder(dataDir);
    const file = databaseFile(dataDir);
    writeFileSync(file, stored('wallet.db'));
    const before = migrationsIn(file);
    await (await openConfigured({ dataDir })).close();
    const folder = backupsFolder(dataDir);
    const copies = readdirSync(folder).map((name) => migrationsIn(path.join(folder, name)));
    assert.deepEqual(copies, migrationsIn(file) > before ? [before] : []);
  });

  for (const engine of ENGINES) {
    test(`a backup of ${format} is restored on ${engine}`, async (t) => {
      const file = path.join(temporaryFolder(), 'backup.db');
      writeFileSync(file, stored('backup.db'));
      const wallet = await startInstallation(t, engine);
      await wallet.restore(file);
      for (const user of users) await assertReadsAll(await wallet.signIn(user), user, balance);
    });
  }
}
