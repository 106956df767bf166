/** Backing up while serving, and going back to that backup, by the command and with real phones. */
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createClient, linkCouple } from '../../backend/testing/client.js';
import { freePort } from '../../scripts/support/ports.js';
import { assertMatchesServer, phoneOf, syncPhones } from '../sync/testing/twoPhones.js';
import { install } from './testing/command.js';
import { DAY, DepositStream, allDeposits } from './testing/writing.js';

test('after a restore from an older backup, the phones send back what it lacks', async (t) => {
  const wallet = install(t, { PORT: await freePort() });
  const server = await wallet.serve();
  const { url } = server;
  const { a, b } = await linkCouple(url);
  const file = path.join(wallet.folder, 'backup.db');

  const stream = new DepositStream();
  await stream.interrupt([a, b], 20, async () => {});
  const backingUp = wallet.run(['backup', file]);
  let backedUp = false;
  backingUp.then(() => (backedUp = true));
  for (let round = 0; round < 40 && !backedUp; round++) {
    await stream.interrupt([a, b], 10, async () => {});
  }
  assert.deepEqual(await backingUp, { status: 0, output: `Backed up to ${file}\n` });
  assert.match((await wallet.run(['backup', file])).output, /exists already/);

  const [phoneA, phoneB] = await Promise.all(
    [a, b].map((user) => phoneOf(t, { url, clock: Date }, user)),
  );
  await phoneA.save('logs', null, { day: DAY, periodFlag: 'start' });
  await phoneB.save('events', null, { title: 'After the backup' });
  await syncPhones(phoneA, phoneB);
  phoneB.network = 'offline';
  await phoneB.save('deposits', null, { amount: 7, on: DAY, note: 'Queued' });

  assert.match((await wallet.run(['restore', file])).output, /already running.*Stop it first/);
  await server.stop();
  const restored = await wallet.run(['restore', file]);
  assert.match(restored.output, /^Restored.*Carried over.*2 accounts.*before-restore\.db/s);
  assert.equal(restored.status, 0);

  await wallet.serve();
  assert.equal((await a.call('GET', '/me')).status, 401);
  const again = createClient(url, (await createClient(url).post('/auth/login', a)).token);
  assert.deepEqual((await again.get('/events')).items, []);
  assert.equal((await again.get('/balance')).balance, (await allDeposits(again)).length * 100);

  for (const [phone, user] of [
    [phoneA, a],
    [phoneB, b],
  ]) {
    phone.network = 'online';
    await phone.sync();
    await phone.signIn(user);
  }
  await syncPhones(phoneA, phoneB);
  await assertMatchesServer(phoneA, again);
  assert.equal(phoneA.state.balance, stream.acknowledged.size * 100 + 7);
  assert.deepEqual([phoneA.list('events').length, phoneB.list('logs').length], [1, 1]);
});

test('a damaged backup changes nothing, and a damaged database is replaced with a warning', async (t) => {
  const wallet = install(t);
  const server = await wallet.serve();
  const { a } = await linkCouple(server.url);
  await server.stop();
  const [good, cut] = ['good.db', 'cut.db'].map((name) => path.join(wallet.folder, name));
  await wallet.run(['backup', good]);
  writeFileSync(cut, readFileSync(good).subarray(0, 50_000));
  const database = path.join(wallet.dataDir, 'wallet.db');
  const before = readFileSync(database);

  const refused = await wallet.run(['restore', cut]);
  assert.match(refused.output, /cut\.db is damaged.*Nothing was changed/);
  assert.equal(refused.status, 1);
  assert.ok(readFileSync(database).equals(before));

  writeFileSync(database, before.subarray(0, 50_000));
  const { output } = await wallet.run(['restore', good]);
  assert.match(output, /WARNING: the replaced database is damaged.*could not be carried over/);
  assert.equal(readFileSync(/ in (\S+damaged\.db)/.exec(output)[1]).length, 50_000);
  const { url } = await wallet.serve();
  assert.equal((await createClient(url).post('/auth/login', a)).user.id, a.id);
});
