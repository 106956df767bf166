/** What a restore brings back, and what it must not. */
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { MOST_SIGNS } from '@couple-wallet/core/cycle/defaults';
import { ENGINES } from '../testing/databases.js';
import { databaseFile } from './dataFolder.js';
import { BACKED_UP_TABLES, SESSION_TABLES } from './tables.js';
import { temporaryFolder } from './testing/folders.js';
import { startInstallation } from './testing/installation.js';

const signIdOf = (name) => `00000000-0000-4000-8000-${name.padStart(12, '0')}`;

const logsOf = async (user) =>
  (await user.get('/logs')).items.sort((x, y) => x.day.localeCompare(y.day));

for (const engine of ENGINES) {
  describe(`restoring on ${engine}`, () => {
    test('withdrawn sharing stays withdrawn', async (t) => {
      const wallet = await startInstallation(t, engine);
      const { a, b } = await wallet.server.linkCouple();
      const gaveUp = await wallet.server.linkCouple();
      const log = (user, day, fields) => user.post('/logs', { day, flow: 'light', ...fields });
      await a.patch(`/tracking/${a.id}`, { historySharedWith: (await a.get('/me')).couple.id });
      const [hidden, reworded, deleted] = [
        await log(a, '2026-03-01', { note: 'To be hidden', mood: 2 }),
        await log(a, '2026-03-02', { note: 'To be reworded' }),
        await log(a, '2026-03-03', { periodFlag: 'start' }),
      ];
      await log(gaveUp.a, '2026-03-01', { periodFlag: 'start' });
      const backup = await wallet.backUp();

      await a.patch(`/tracking/${a.id}`, { shareMood: false, historySharedWith: null });
      await a.patch(`/logs/${hidden.id}`, { notePrivate: true });
      await a.patch(`/logs/${reworded.id}`, { note: 'Fine' });
      await a.delete(`/logs/${deleted.id}`);
      await gaveUp.a.patch('/me', { isTracker: false });
      await wallet.restore(backup);

      const partner = await wallet.signIn(b);
      assert.deepEqual(
        (await logsOf(partner)).map(({ note, mood }) => [note, mood]),
        [
          ['', null],
          ['Fine', null],
        ],
      );
      assert.equal((await partner.get('/prediction')).prediction, null);
      const tracker = await wallet.signIn(a);
      assert.deepEqual(
        (await logsOf(tracker)).map(({ note }) => note),
        ['To be hidden', 'Fine'],
      );
      assert.equal((await tracker.get(`/tracking/${a.id}`)).historySharedWith, null);
      assert.deepEqual(await logsOf(await wallet.signIn(gaveUp.b)), []);
      assert.equal((await logsOf(await wallet.signIn(gaveUp.a))).length, 1);
    });

    test('signs swapped at their limit do not stop the restore', async (t) => {
      const wallet = await startInstallation(t, engine);
      const { a } = await wallet.server.linkCouple();
      const sign = (name, archived) => ({
        kind: 'signs',
        id: signIdOf(name),
        fields: { name, archived },
      });
      const offered = Array.from({ length: MOST_SIGNS }, (_, at) => sign(`${at + 1}`, false));
      await wallet.server.seed(a, [sign('0', true), ...offered]);
      const backup = await wallet.backUp();
      await wallet.server.seed(a, [sign('1', true), sign('0', false), sign('1', true)]);
      await wallet.restore(backup);
      const tracker = await wallet.signIn(a);
      const archived = (await tracker.get('/signs')).items.filter((each) => each.archived);
      assert.deepEqual(
        archived.map(({ name }) => name),
        ['1'],
      );
    });

    test('deletions and unlinks hold, through one restore after another', async (t) => {
      const wallet = await startInstallation(t, engine);
      const empty = await wallet.backUp();
      const [left, parted] = [await wallet.server.linkCouple(), await wallet.server.linkCouple()];
      await parted.a.post('/logs', { day: '2026-03-01', mood: 3 });
      const backup = await wallet.backUp();
      await left.a.delete('/me', { password: left.a.password });
      await parted.b.post('/couples/unlink');
      const unlinkTimes = async () =>
        wallet.server.database.db
          .selectFrom('couples')
          .select('unlinkedAt')
          .orderBy('id')
          .execute();
      const unlinkedAt = await unlinkTimes();

      assert.equal((await wallet.restore(empty)).carried.lost, 3);
      const { carried } = await wallet.restore(backup);
      assert.deepEqual(carried, { deleted: 1, unlinked: 2, followed: 0, unknown: 3, lost: 0 });
      assert.deepEqual(await unlinkTimes(), unlinkedAt);
      await assert.rejects(wallet.signIn(left.a), { code: 'bad_credentials' });
      for (const user of [left.b, parted.a, parted.b]) {
        const client = await wallet.signIn(user);
        assert.equal((await client.get('/me')).partner, null);
        assert.equal((await logsOf(client)).length, user === parted.a ? 1 : 0);
      }
    });

    test('no old session, password or code opens an account', async (t) => {
      const wallet = await startInstallation(t, engine);
      const [user, other] = [await wallet.server.signUp(), await wallet.server.signUp()];
      const invite = await user.post('/couples/invite');
      const backup = await wallet.backUp();
      const reset = { email: user.email, code: user.recoveryCode, password: 'a newer password' };
      await wallet.server.stranger.post('/auth/password-reset/confirm', reset);
      await wallet.restore(backup);

      const { stranger, client } = wallet.server;
      await assert.rejects(client(other.token).get('/me'), { status: 401 });
      await assert.rejects(wallet.signIn(user), { code: 'bad_credentials' });
      await assert.rejects(stranger.post('/auth/password-reset/confirm', reset), {
        code: 'bad_code',
      });
      await assert.rejects((await wallet.signIn(other)).post('/couples/join', invite), {
        code: 'invalid',
      });
      assert.equal((await (await wallet.signIn(reset)).get('/me')).user.id, user.id);
    });

    test('a backup from SQLite moves in whole, and a later one is not held back by it', async (t) => {
      const [source, wallet] = [
        await startInstallation(t, 'sqlite'),
        await startInstallation(t, engine),
      ];
      const { a, b } = await source.server.linkCouple();
      const deposit = {
        kind: 'deposits',
        fields: { amount: 9_999_999, on: '2026-03-01', note: '🎉 入金' },
      };
      await source.server.seed(b, Array(1100).fill(deposit));
      await a.patch('/me', { isTracker: false });
      assert.equal((await wallet.restore(await source.backUp())).carried.unknown, 2);

      await a.patch('/me', { isTracker: true });
      await a.post('/logs', { day: '2026-03-01', periodFlag: 'start' });
      await wallet.restore(await source.backUp());
      assert.deepEqual(
        (await (await wallet.signIn(b)).get('/changes')).changes,
        (await b.get('/changes')).changes,
      );
    });
  });
}

test('what is not a whole backup is refused, and the data stays', async (t) => {
  const wallet = await startInstallation(t, 'sqlite');
  const { a } = await wallet.server.linkCouple();
  const file = await wallet.backUp();
  const whole = readFileSync(file);
  const brokenRecord = Buffer.from(whole).fill(
    '?',
    whole.indexOf('"closingDay"'),
    whole.indexOf('"closingDay"') + 1,
  );

  for (const content of ['', 'a,b\n1,2\n', whole.subarray(0, -4096), brokenRecord]) {
    writeFileSync(file, content);
    await assert.rejects(wallet.restore(file), { code: 'bad_backup' });
  }
  await assert.rejects(wallet.restore(`${file}.absent`), { code: 'no_backup' });
  assert.equal((await wallet.server.client(a.token).get('/me')).couple.status, 'active');
});

test('a database that is damaged in part still hands on its deletions', async (t) => {
  const dataDir = temporaryFolder();
  const wallet = await startInstallation(t, 'sqlite', dataDir);
  const { a, b } = await wallet.server.linkCouple();
  const backup = await wallet.backUp();
  await a.delete('/me', { password: a.password });
  const { sqlite } = wallet.server.database;
  const page = sqlite
    .prepare("select rootpage from sqlite_schema where name = 'invites'")
    .pluck()
    .get();
  const size = sqlite.pragma('page_size', { simple: true });
  await wallet.server.close();
  const file = databaseFile(dataDir);
  writeFileSync(file, readFileSync(file).fill(0xff, (page - 1) * size, page * size));

  const { carried, keptAs } = await wallet.restore(backup);
  assert.match(keptAs, /damaged\.db$/);
  assert.equal(carried.deleted, 1);
  assert.equal((await (await wallet.signIn(b)).get('/me')).partner, null);
});

test('every table is either restored or deliberately emptied', async (t) => {
  const { server } = await startInstallation(t, 'sqlite');
  const tables = await server.database.db.introspection.getTables();
  assert.deepEqual(
    tables.map(({ name }) => name).sort(),
    [...BACKED_UP_TABLES, ...SESSION_TABLES].sort(),
  );
});
