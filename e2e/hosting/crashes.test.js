/** A SQLite server that is killed, or runs out of disk. `KILLS=100` makes the long trial. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { linkCouple } from '../../backend/testing/client.js';
import { freePort } from '../../scripts/support/ports.js';
import { assertMatchesServer, phoneOf } from '../sync/testing/twoPhones.js';
import { install } from './testing/command.js';
import { DAY, DepositStream, until } from './testing/writing.js';

const KILLS = Number(process.env.KILLS ?? 3);

test(`${KILLS} hard kills during writes lose nothing and double nothing`, async (t) => {
  const wallet = install(t, { PORT: await freePort() });
  let server = await wallet.serve();
  const { a, b } = await linkCouple(server.url);
  const stream = new DepositStream();
  for (let kill = 0; kill < KILLS; kill++) {
    await stream.interrupt([a, b], 5 + ((kill * 37) % 120), () => server.stop('SIGKILL'));
    server = await wallet.serve();
    await stream.verify(a);
  }
  t.diagnostic(`${stream.acknowledged.size} writes`);

  await server.stop();
  const file = new Database(path.join(wallet.dataDir, 'wallet.db'));
  assert.equal(file.pragma('integrity_check', { simple: true }), 'ok');
  file.close();
});

/** Runs what follows it with a disk of 4 MB on `folder`, which no other process sees. */
const onSmallDisk = (folder) => [
  ...['unshare', '--map-root-user', '--mount'],
  ...['sh', '-c', 'mount -t tmpfs -o size=4m small "$0" && exec "$@"', folder],
];
const [unshare, ...probe] = [...onSmallDisk(tmpdir()), 'true'];
const skip = spawnSync(unshare, probe).status !== 0 && 'this system cannot mount a private disk';

test('a full disk is named, and the queue is sent once there is room', { skip }, async (t) => {
  const wallet = install(t);
  mkdirSync(wallet.dataDir);
  const server = await wallet.serve({}, onSmallDisk(wallet.dataDir));
  const disk = `/proc/${server.pid}/root${wallet.dataDir}`;
  await until(() => readdirSync(`${disk}/backups`).some((name) => name.endsWith('.db')));
  const { a } = await linkCouple(server.url);
  const phone = await phoneOf(t, { url: server.url, clock: Date }, a);
  await a.post('/deposits', { amount: 1000, on: DAY });

  assert.throws(() => writeFileSync(`${disk}/ballast`, Buffer.alloc(4 << 20)), { code: 'ENOSPC' });
  const { status, body } = await a.call('POST', '/deposits', { amount: 5, on: DAY });
  assert.deepEqual([status, body.error.code], [507, 'disk_full']);
  assert.equal((await a.get('/balance')).balance, 1000);
  await phone.save('deposits', null, { amount: 300, on: DAY });
  await phone.sync().catch(() => {});
  assert.deepEqual([phone.state.unsent, phone.state.trouble], [1, 'disk_full']);

  rmSync(`${disk}/ballast`);
  await phone.sync();
  await assertMatchesServer(phone, a);
  assert.equal(phone.state.balance, 1300);
  assert.match((await server.stop()).output, /disk is full/);
});
