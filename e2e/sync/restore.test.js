/** The server goes back to an older copy of its database, and the phones fill in what it lacks. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumYen } from '@couple-wallet/core/money';
import { runUpkeep } from '../../backend/app/upkeep.js';
import { link } from '../../backend/testing/client.js';
import { createPlace } from '../../backend/testing/databases.js';
import { startServer } from '../../backend/testing/startServer.js';
import { backUp, signInAgain } from './testing/backups.js';
import {
  NOW,
  TODAY,
  assertMatchesServer,
  phoneOf,
  syncPhones,
  twoPhones,
} from './testing/twoPhones.js';

for (const sessions of ['kept', 'ended']) {
  test(`nothing since the backup is lost, with sessions ${sessions}`, async (t) => {
    const [server, backup] = await Promise.all([
      startServer({ engine: 'sqlite', now: NOW }),
      createPlace('sqlite'),
    ]);
    const { phoneA, phoneB, a, b, expense } = await twoPhones(t, server);
    const edited = await phoneA.save('expenses', null, expense());
    const removed = await phoneA.save('expenses', null, expense({ amount: 7 }));
    await syncPhones(phoneA, phoneB);
    await server.database.sqlite.backup(backup.file);

    server.clock.advance(60_000);
    const event = await phoneB.save('events', null, { title: 'Zoo', startDay: TODAY });
    const added = await phoneB.save(
      'expenses',
      null,
      expense({ amount: 300, dateEventId: event.id }),
    );
    await phoneA.save('expenses', edited.id, { amount: 2000 });
    await phoneA.store.remove('expenses', removed.id);
    await phoneA.save('logs', null, { day: TODAY, periodFlag: 'start', note: 'Mine' });
    await phoneA.save('tracking', null, { shareNotes: false });
    await syncPhones(phoneA, phoneB);
    phoneA.network = phoneB.network = 'offline';
    await phoneB.save('expenses', added.id, { note: 'Queued' });
    await server.close();

    const restored = await startServer({ place: backup, clock: server.clock });
    t.after(() => restored.close().then(backup.remove));
    const [newA, newB] = [a, b].map(({ token }) => restored.client(token));
    server.clock.advance(60_000);
    await newB.patch(`/expenses/${edited.id}`, { note: 'After the restore' });
    for (const [phone, user, client] of [
      [phoneA, a, newA],
      [phoneB, b, newB],
    ]) {
      Object.assign(phone, { reroute: restored.url, network: 'online' });
      if (sessions === 'kept') continue;
      await client.post('/auth/logout-others');
      await phone.sync();
      await phone.signIn(user);
    }
    await syncPhones(phoneA, phoneB);

    await assertMatchesServer(phoneA, newA);
    await assertMatchesServer(phoneB, newB);
    assert.equal(phoneA.state.balance, -2300);
    assert.equal(phoneA.get('expenses', edited.id).note, 'After the restore');
    const { note, dateEventId, createdBy } = phoneA.get('expenses', added.id);
    assert.deepEqual([note, dateEventId, createdBy], ['Queued', event.id, b.id]);
    assert.deepEqual(
      [phoneA, phoneB].map((phone) => phone.list('logs')[0].note),
      ['Mine', ''],
    );
  });
}

async function startOwnServer(t) {
  const server = await startServer({ now: NOW });
  t.after(server.close);
  return server;
}

test('what was added and deleted after the backup stays deleted, whatever a stale device holds', async (t) => {
  const server = await startOwnServer(t);
  const { phoneA, phoneB, a, b, expense } = await twoPhones(t, server);
  const tablet = await phoneOf(t, server, a);
  const restore = await backUp(t, server);
  const added = await phoneA.save('expenses', null, expense());
  const log = await phoneA.save('logs', null, { day: TODAY, note: 'Taken back' });
  await syncPhones(phoneA, tablet);
  server.clock.advance(60_000);
  await phoneA.store.remove('expenses', added.id);
  await phoneA.store.remove('logs', log.id);
  await phoneA.sync();
  await restore();
  for (const [phone, user] of [
    [phoneA, a],
    [tablet, a],
    [phoneB, b],
  ])
    await signInAgain(phone, user);
  for (const phone of [phoneA, tablet, phoneB]) {
    assert.deepEqual([phone.state.balance, phone.list('logs')], [0, []]);
  }
  assert.doesNotMatch(JSON.stringify(phoneB.replies), /Taken back/);
});

test('after a backup from before the link the phone keeps its copy, but not after an unlink', async (t) => {
  const server = await startOwnServer(t);
  const [a, b] = [await server.signUp(), await server.signUp()];
  const restore = await backUp(t, server);
  await link(a, b);
  await a.post('/deposits', { amount: 5000, on: TODAY });
  const phone = await phoneOf(t, server, a);
  phone.network = 'offline';
  await phone.save('deposits', null, { amount: 7, on: TODAY });
  await restore();
  await signInAgain(phone, a);
  await phone.restart();
  await phone.until(({ lostCopies }) => lostCopies.length > 0);
  const { deposits } = await phone.store.readLostCopy(phone.state.lostCopies[0].id);
  assert.deepEqual([phone.state.me.couple, sumYen(deposits)], [null, 5007]);
  await phone.store.discardLostCopy(phone.state.lostCopies[0].id);

  const [newA, other] = [server.client(phone.store.connection().token), await server.signUp()];
  await link(newA, other);
  await phone.sync();
  await other.post('/couples/unlink');
  await newA.post('/auth/logout');
  await signInAgain(phone, a);
  assert.deepEqual([phone.state.me.couple, phone.state.lostCopies], [null, []]);
});

test('after a backup from before the account, signing up again finds the copy', async (t) => {
  const server = await startOwnServer(t);
  const restore = await backUp(t, server);
  const { phoneA, a } = await twoPhones(t, server);
  await phoneA.save('deposits', null, { amount: 5000, on: TODAY });
  await phoneA.save('logs', null, { day: TODAY, mood: 4 });
  await phoneA.sync();
  await restore();
  await phoneA.sync();
  await server.stranger.post('/auth/signup', { email: a.email, password: a.password });
  // With no room for the copy, the old data stays for the next sign-in.
  const { multiSet } = phoneA.disk;
  const filling = t.mock.method(phoneA.disk, 'multiSet', async (pairs) => {
    if (pairs.some(([key]) => key.includes('-lost'))) throw new Error('The disk is full');
    return multiSet(pairs);
  });
  t.mock.method(console, 'error', () => {});
  await phoneA.signIn(a);
  filling.mock.restore();
  await phoneA.store.signOut();
  await phoneA.signIn(a);
  await phoneA.until(({ lostCopies }) => lostCopies.length > 0);
  const { deposits, logs } = await phoneA.store.readLostCopy(phoneA.state.lostCopies[0].id);
  assert.deepEqual([sumYen(deposits), logs[0].mood], [5000, 4]);
});

test('a phone that was offline for years, with a reply lost, loses and doubles nothing', async (t) => {
  const server = await startOwnServer(t);
  const { phoneA, phoneB, a, expense } = await twoPhones(t, server);
  const { id } = await phoneB.save('expenses', null, expense());
  await syncPhones(phoneB, phoneA);
  phoneA.network = 'deaf';
  await phoneA.save('deposits', null, { amount: 500, on: TODAY });
  await phoneA.sync();
  await phoneB.store.remove('expenses', id);
  for (let month = 0; month < 60; month += 1) {
    server.clock.advance(30 * 86_400_000);
    await phoneB.save('deposits', null, { amount: 1, on: TODAY });
    await phoneB.sync();
  }
  await runUpkeep(server.context);
  const count = async (table) =>
    (await server.database.db.selectFrom(table).selectAll().execute()).length;
  assert.ok((await count('receipts')) <= 5 && (await count('commits')) <= 7);

  await syncPhones(phoneA, phoneB);
  assert.ok(phoneA.replies.some((reply) => reply.reset));
  assert.equal(phoneA.state.balance, 560);
  await assertMatchesServer(phoneA, a);
});
