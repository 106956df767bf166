/** Every released format, as a database and as a backup, must open whole. */
import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { openConfigured } from '../cli/databases.js';
import { ENGINES } from '../testing/databases.js';
import { backupsFolder, databaseFile, makeDataFolder } from './dataFolder.js';
import { temporaryFolder } from './testing/folders.js';
import { startInstallation } from './testing/installation.js';
import { STORED_FORMATS, within } from './testing/storedFormats.js';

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

for (const { format, stored } of STORED_FORMATS) {
  // At the time it was stored, or recurring entries would have been posted since.
  const { users, balance, storedAt } = JSON.parse(stored('expected.json'));

  test(`a database of ${format} opens with its records, sessions and cursors`, async (t) => {
    const dataDir = temporaryFolder();
    writeFileSync(databaseFile(dataDir), stored('wallet.db'));
    const { server } = await startInstallation(t, 'sqlite', dataDir, storedAt);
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
      const wallet = await startInstallation(t, engine, undefined, storedAt);
      await wallet.restore(file);
      for (const user of users) await assertReadsAll(await wallet.signIn(user), user, balance);
    });
  }
}

test('a database that lacks a migration is copied as it was, then migrated', async () => {
  const dataDir = temporaryFolder();
  makeDataFolder(dataDir);
  const file = databaseFile(dataDir);
  writeFileSync(file, STORED_FORMATS[0].stored('wallet.db'));
  new Database(file)
    .exec("drop index records_categoryId; delete from kysely_migration where name like '002-%'")
    .close();
  await (await openConfigured({ dataDir })).close();
  const [copy] = readdirSync(backupsFolder(dataDir));
  assert.equal(migrationsIn(path.join(backupsFolder(dataDir), copy)), 1);
  assert.ok(migrationsIn(file) > 1);
});
