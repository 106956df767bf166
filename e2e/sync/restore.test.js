/** The server goes back to an older copy of its database, and the phones fill in what it lacks. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlace } from '../../backend/testing/databases.js';
import { startServer } from '../../backend/testing/startServer.js';
import { NOW, TODAY, assertMatchesServer, settle, twoPhones } from './testing/twoPhones.js';

for (const sessions of ['kept', 'ended']) {
  test(`nothing since the backup is lost, with sessions ${sessions}`, async (t) => {
    const [server, backup] = await Promise.all([
      startServer({ engine: 'sqlite', now: NOW }),
      createPlace('sqlite'),
    ]);
    const { phoneA, phoneB, a, b, expense } = await twoPhones(t, server);
    const edited = await phoneA.save('expenses', null, expense());
    const removed = await phoneA.save('expenses', null, expense({ amount: 7 }));
    await settle(phoneA, phoneB);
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
    await settle(phoneA, phoneB);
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
    await settle(phoneA, phoneB);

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
