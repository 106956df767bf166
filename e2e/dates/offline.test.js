/** Dates through the app's real store and server, with no browser: the queue, and a restore. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { occurrencesBetween } from '@couple-wallet/core/calendar/occurrences';
import { seenOf } from '@couple-wallet/core/calendar/series/timing';
import { addDays } from '@couple-wallet/core/days';
import { occurrenceId } from '@couple-wallet/core/records/ids';
import { writeRecords } from '../../backend/app/sync/writes.js';
import { startServer } from '../../backend/testing/startServer.js';
import { backUp, signInAgain } from '../sync/testing/backups.js';
import {
  NOW,
  TODAY,
  assertMatchesServer,
  syncPhones,
  twoPhones,
} from '../sync/testing/twoPhones.js';

const RECORDS = 200;

async function start(t) {
  const server = await startServer({ now: NOW, settings: { rateLimit: false } });
  const couple = await twoPhones(t, server);
  t.after(() => server.close());
  return { server, ...couple };
}

const dateOn = (phone, day) => occurrencesBetween(phone.list('events'), day, day, 'UTC')[0];

function edit(phone, day, scope, fields) {
  const date = dateOn(phone, day);
  const args = { id: date.id, scope, fields, seen: seenOf(phone.list('events'), date) };
  return phone.change('editDate', args, { opened: date });
}

test('renaming a series with many occurrence records is one queued change, and so is its Undo', async (t) => {
  const { server, a, phoneA, phoneB } = await start(t);
  const { id } = await a.post('/events', { title: 'Walk', startDay: TODAY, repeat: 'FREQ=DAILY' });
  const rated = (_, at) => ({
    kind: 'events',
    id: occurrenceId(id, addDays(TODAY, at)),
    fields: { rating: 4 },
  });
  await writeRecords(server.context, { userId: a.id }, Array.from({ length: RECORDS }, rated));
  await syncPhones(phoneA, phoneB);
  const titles = () => new Set(phoneB.list('events').map(({ title }) => title));

  phoneA.network = 'offline';
  const { undo } = await edit(phoneA, TODAY, 'all', { title: 'Stroll' });
  assert.equal(phoneA.state.unsent, 1);
  await syncPhones(phoneA, phoneB);
  assert.deepEqual(titles(), new Set(['Stroll']));
  phoneA.network = 'offline';
  await undo();
  assert.equal(phoneA.state.unsent, 1);
  await syncPhones(phoneA, phoneB);
  assert.deepEqual(titles(), new Set(['Walk']));
});

test('words for a stretch that the partner has ended, and a memo that lost, wait in Needs a look', async (t) => {
  const { a, phoneA, phoneB } = await start(t);
  await a.post('/events', { title: 'Run', startDay: TODAY, repeat: 'FREQ=WEEKLY' });
  await syncPhones(phoneA, phoneB);
  phoneA.network = phoneB.network = 'offline';
  await edit(phoneB, TODAY, 'all', { memo: 'Bring water' });
  await edit(phoneB, addDays(TODAY, 21), 'following', { place: 'Riverside' });
  await phoneA.change('deleteDate', {
    id: dateOn(phoneA, addDays(TODAY, 14)).id,
    scope: 'following',
  });
  await edit(phoneA, TODAY, 'all', { memo: 'Bring tea' });
  await syncPhones(phoneA, phoneB);
  const kept = phoneB.list('keptChanges').map(({ fields }) => fields.memo ?? fields.place);
  assert.deepEqual(kept.sort(), ['Bring water', 'Riverside']);
  assert.deepEqual(
    [dateOn(phoneB, TODAY).memo, dateOn(phoneB, addDays(TODAY, 21))],
    ['Bring tea', undefined],
  );
});

test("after a restore the partner's copy of a surprise is not sent back, and its planner's stays hidden", async (t) => {
  const { server, a, b, phoneA, phoneB } = await start(t);
  const restore = await backUp(t, server);
  const days = { startDay: addDays(TODAY, 9), endDay: addDays(TODAY, 10) };
  const trip = await phoneA.save('events', null, { title: 'Secret trip', ...days, surprise: true });
  await phoneA.save('events', null, { title: 'Secret inn', ...days, tripId: trip.id });
  await syncPhones(phoneA, phoneB);
  await restore();

  await signInAgain(phoneB, b);
  await syncPhones(phoneB);
  const clientOf = (phone) => server.client(phone.store.connection().token);
  assert.deepEqual((await clientOf(phoneB).get('/events')).items, []);
  await signInAgain(phoneA, a);
  await syncPhones(phoneA, phoneB);
  assert.deepEqual(
    phoneB.list('events').map(({ title }) => title),
    ['A surprise'],
  );
  assert.equal(phoneA.list('events').length, 2);
  assert.doesNotMatch(JSON.stringify(phoneB.replies), /Secret/);
  for (const phone of [phoneA, phoneB]) await assertMatchesServer(phone, clientOf(phone));
});

test('a series that moved after the backup comes back with its skip and its cost in their places', async (t) => {
  const { server, a, b, phoneA, phoneB, expense } = await start(t);
  await a.post('/events', { title: 'Run', startDay: TODAY, repeat: 'FREQ=WEEKLY' });
  await syncPhones(phoneA);
  await phoneA.change('deleteDate', { id: dateOn(phoneA, addDays(TODAY, 14)).id });
  const dateEventId = dateOn(phoneA, addDays(TODAY, 21)).id;
  await phoneA.save('expenses', null, expense({ dateEventId }));
  await syncPhones(phoneA);
  const restore = await backUp(t, server);
  const later = addDays(TODAY, 8);
  await edit(phoneA, addDays(TODAY, 7), 'following', { startDay: later, endDay: later });
  await syncPhones(phoneA, phoneB);
  await restore();
  await signInAgain(phoneB, b);
  await signInAgain(phoneA, a);
  await syncPhones(phoneB, phoneA);
  const dates = occurrencesBetween(phoneA.list('events'), TODAY, addDays(TODAY, 30), 'UTC');
  assert.deepEqual(
    dates.map(({ startDay }) => startDay),
    [0, 8, 22, 29].map((days) => addDays(TODAY, days)),
  );
  assert.equal(dates[2].id, dateEventId);
});

test('checklists that grew apart across a restore keep every item, wording and tick', async (t) => {
  for (const lostEditIsLater of [false, true]) {
    const { server, a, b, phoneA, phoneB } = await start(t);
    const item = (text) => ({ id: randomUUID(), text, done: false });
    const [hat, map, pen] = ['Hat', 'Map', 'Pen'].map(item);
    const { id } = await phoneA.save('events', null, { title: 'Zoo', checklist: [hat, map, pen] });
    await syncPhones(phoneA, phoneB);
    const restore = await backUp(t, server);
    phoneB.network = 'offline';
    const list = (phone, ...checklist) => phone.change('editDate', { id, fields: { checklist } });
    const edits = [
      async () => {
        await phoneA.change('tickItem', { id, itemId: pen.id, done: true });
        await list(phoneA, { ...hat, text: 'Cap' }, map, pen, item('Tea'));
        await phoneA.sync();
      },
      () => list(phoneB, { ...hat, text: 'Beret' }, map, pen, item('Rug')),
    ];
    for (const edit of lostEditIsLater ? edits.reverse() : edits) {
      server.clock.advance(60_000);
      await edit();
    }
    await restore();
    await signInAgain(phoneB, b);
    await signInAgain(phoneA, a);
    await syncPhones(phoneA, phoneB);
    for (const phone of [phoneA, phoneB]) {
      const items = phone
        .get('events', id)
        .checklist.map(({ text, done }) => text + (done ? '✓' : ''));
      assert.equal(items.sort().join(' '), 'Beret Cap Map Pen✓ Rug Tea');
      assert.deepEqual(phone.list('keptChanges'), []);
    }
  }
});
