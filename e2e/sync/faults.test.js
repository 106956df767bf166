/** Two devices that change the same thing unseen, and what goes wrong on the way to the server. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { addDays } from '@couple-wallet/core/days';
import { startServer } from '../../backend/testing/startServer.js';
import {
  NOW,
  TODAY,
  assertMatchesServer,
  phoneOf,
  syncPhones,
  twoPhones,
} from './testing/twoPhones.js';

const [MINUTE_MS, YEAR_MS] = [60_000, 365 * 86_400_000];
const server = await startServer({ now: NOW, settings: { rateLimit: false } });
after(server.close);

const goOffline = (...phones) => phones.forEach((phone) => (phone.network = 'offline'));
const keptOn = (phone) => phone.list('keptChanges').map(({ reason, fields }) => [reason, fields]);
const batchesOf = (phone) => phone.calls.filter(({ url, method }) => url === '/changes' && method);

const WITHDRAWALS = {
  reworded: (phone) => phone.save('logs', null, { day: TODAY, note: 'Fine' }),
  deleted: (phone, id) => phone.store.remove('logs', id),
  'switched off': (phone) => phone.save('tracking', null, { shareNotes: false }),
};

for (const [how, withdraw] of Object.entries(WITHDRAWALS)) {
  test(`a note ${how} offline never reaches the partner, however long the queue`, async (t) => {
    const { phoneA, phoneB, expense } = await twoPhones(t, server);
    goOffline(phoneA);
    const { id } = await phoneA.save('logs', null, { day: TODAY, note: 'Withdrawn words' });
    await phoneA.store.save(
      Array.from({ length: 300 }, () => ({ kind: 'expenses', values: expense() })),
    );
    await withdraw(phoneA, id);
    // The signal drops after the first batch.
    phoneA.network = 'online';
    phoneA.onArrival = () => batchesOf(phoneA).length > 0 && goOffline(phoneA);
    await phoneA.sync();
    await phoneB.sync();
    assert.ok(phoneA.state.unsent > 0 && phoneB.state.balance < 0);
    phoneA.onArrival = () => {};
    await syncPhones(phoneA, phoneB);
    assert.equal(phoneB.state.balance, -300_000);
    assert.doesNotMatch(JSON.stringify(phoneB.replies), /Withdrawn/);
  });
}

test('500 queued writes arrive in two calls', async (t) => {
  const { phoneA, a, expense } = await twoPhones(t, server);
  goOffline(phoneA);
  await phoneA.sync();
  for (let count = 0; count < 500; count += 1) await phoneA.save('expenses', null, expense());
  await syncPhones(phoneA);
  assert.deepEqual([batchesOf(phoneA).length, phoneA.state.balance], [2, -500_000]);
  await assertMatchesServer(phoneA, a);
});

for (const field of ['memo', 'memory']) {
  for (const order of ['earlier', 'later']) {
    test(`of two ${field}s the later wins and the other is kept, the ${order} arriving first`, async (t) => {
      const { phoneA, phoneB } = await twoPhones(t, server);
      const { id } = await phoneA.save('events', null, { title: 'Tea', startDay: TODAY });
      await syncPhones(phoneA, phoneB);
      goOffline(phoneA, phoneB);
      await phoneA.save('events', id, { [field]: 'Hers' });
      server.clock.advance(MINUTE_MS);
      await phoneB.save('events', id, { [field]: 'His' });
      await syncPhones(...(order === 'earlier' ? [phoneA, phoneB] : [phoneB, phoneA]));
      assert.equal(phoneA.get('events', id)[field], 'His');
      assert.deepEqual(
        [keptOn(phoneA), keptOn(phoneB)],
        [[['overwritten', { [field]: 'Hers' }]], []],
      );
    });
  }
}

test('text that was seen is replaced quietly, but not text that came while the form was open', async (t) => {
  const { phoneA, phoneB } = await twoPhones(t, server);
  const { id } = await phoneA.save('events', null, { title: 'Tea', startDay: TODAY, memo: 'One' });
  await syncPhones(phoneA, phoneB);
  const opened = await phoneB.save('events', id, { memo: 'Two' });
  await syncPhones(phoneB, phoneA);
  await phoneA.save('events', id, { memo: 'Three' });
  await syncPhones(phoneA, phoneB);
  await phoneB.store.save([{ kind: 'events', id, values: { memo: 'Four' }, opened }]);
  await syncPhones(phoneB, phoneA);
  assert.deepEqual([keptOn(phoneA), keptOn(phoneB)], [[['overwritten', { memo: 'Three' }]], []]);
});

test('of a memo reworded offline only the last wording is kept, and none if it was cleared', async (t) => {
  const { phoneA, phoneB } = await twoPhones(t, server);
  const ids = [];
  for (const title of ['Tea', 'Zoo', 'Gym']) {
    ids.push((await phoneA.save('events', null, { title, startDay: TODAY })).id);
  }
  await syncPhones(phoneA, phoneB);
  goOffline(phoneA);
  for (const memo of ['Frist', 'First']) await phoneA.save('events', ids[0], { memo });
  for (const memo of ['Never mind', '']) await phoneA.save('events', ids[1], { memo });
  await phoneA.save('events', ids[2], { memo: 'Undeleted' });
  await (
    await phoneA.store.remove('events', ids[2])
  )();
  server.clock.advance(MINUTE_MS);
  for (const id of ids) await phoneB.save('events', id, { memo: 'His' });
  await syncPhones(phoneB, phoneA);
  const memos = keptOn(phoneA).map(([, { memo }]) => memo);
  assert.deepEqual(memos.sort(), ['First', 'Undeleted']);
});

test('a series’ memo that lost is kept, though one occurrence was reworded since', async (t) => {
  const { phoneA, phoneB, a } = await twoPhones(t, server);
  await a.post('/events', { title: 'Gym', startDay: TODAY, repeat: 'FREQ=WEEKLY' });
  const [first, second] = (await a.get(`/events?from=${TODAY}&to=${addDays(TODAY, 7)}`)).items;
  await a.patch(`/events/${second.id}`, { place: 'Annex' });
  await syncPhones(phoneA, phoneB);
  goOffline(phoneA);
  await phoneA.change('editDate', { id: first.id, scope: 'all', fields: { memo: 'Hers' } });
  await phoneA.change('editDate', { id: second.id, fields: { memo: '' } });
  server.clock.advance(MINUTE_MS);
  await phoneB.change('editDate', { id: first.id, scope: 'all', fields: { memo: 'His' } });
  await syncPhones(phoneB, phoneA);
  assert.ok(keptOn(phoneA).some(([, { memo }]) => memo === 'Hers'));
});

test('a note that loses to a delete is kept, with the entry to make again', async (t) => {
  const { phoneA, phoneB, expense } = await twoPhones(t, server);
  const { id } = await phoneA.save('expenses', null, expense());
  await syncPhones(phoneA, phoneB);
  goOffline(phoneA);
  await phoneA.save('expenses', id, { note: 'For the trip' });
  server.clock.advance(MINUTE_MS);
  await phoneB.store.remove('expenses', id);
  await syncPhones(phoneB, phoneA);
  const [{ fields, record }] = phoneA.list('keptChanges');
  assert.deepEqual(
    [phoneA.state.balance, fields, record.amount],
    [0, { note: 'For the trip' }, 1000],
  );
});

test('a memo on an occurrence is kept when its stretch is deleted unseen, and only then', async (t) => {
  const { phoneA, phoneB, a } = await twoPhones(t, server);
  await a.post('/events', { title: 'Gym', startDay: TODAY, repeat: 'FREQ=WEEKLY' });
  const { items } = await a.get(`/events?from=${addDays(TODAY, 7)}&to=${addDays(TODAY, 21)}`);
  const [first, seen, unseen] = items.map(({ id }) => id);
  await phoneA.sync();
  await phoneA.change('editDate', { id: seen, fields: { memo: 'Bring shoes' } });
  await syncPhones(phoneA, phoneB);
  await phoneA.change('editDate', { id: unseen, fields: { memo: 'Ask about the pool' } });
  await phoneA.sync();
  await phoneB.change('deleteDate', { id: first, scope: 'following' });
  await syncPhones(phoneB, phoneA);
  assert.deepEqual(
    [keptOn(phoneA), keptOn(phoneB)],
    [[['overwritten', { memo: 'Ask about the pool' }]], []],
  );
  const [{ recordId: id, fields, record: opened }] = phoneA.list('keptChanges');
  await phoneA.change('save', { kind: 'events', id, fields, opened });
  await syncPhones(phoneA, phoneB);
  assert.equal(phoneB.get('events', unseen).memo, 'Ask about the pool');
});

const UNSEEN_EDITS = {
  memory: { memory: 'A good class' },
  'checklist item': { checklist: [{ id: randomUUID(), text: 'A good class', done: false }] },
};

for (const [what, fields] of Object.entries(UNSEEN_EDITS)) {
  for (const repeat of [null, 'FREQ=WEEKLY']) {
    test(`a ${what} is kept when its ${repeat ? 'occurrence' : 'date'} is deleted unseen`, async (t) => {
      for (const arrivesFirst of [true, false]) {
        const { phoneA, phoneB, b } = await twoPhones(t, server);
        await b.post('/events', { title: 'Gym', startDay: TODAY, repeat });
        const { id } = (await b.get(`/events?from=${TODAY}&to=${addDays(TODAY, 7)}`)).items.at(-1);
        await syncPhones(phoneA, phoneB);
        goOffline(phoneA, phoneB);
        await phoneA.change('editDate', { id, fields });
        server.clock.advance(MINUTE_MS);
        await phoneB.change('deleteDate', { id });
        await syncPhones(...(arrivesFirst ? [phoneA, phoneB] : [phoneB, phoneA]));
        assert.deepEqual([keptOn(phoneA).length, keptOn(phoneB)], [1, []]);

        const [kept] = phoneA.list('keptChanges');
        assert.match(JSON.stringify(kept.fields), /A good class/);
        await phoneA.change('save', { kind: 'events', id, fields: kept.fields });
        await phoneA.sync();
        const date = await b.get(`/events/${id}`);
        assert.ok(!date.skipped && JSON.stringify(date).includes('A good class'));
      }
    });
  }
}

test('deleting an occurrence does not bring back its deleted expense', async (t) => {
  const { phoneA, phoneB, a, expense } = await twoPhones(t, server);
  await a.post('/events', { title: 'Gym', startDay: TODAY, repeat: 'FREQ=WEEKLY' });
  const day = addDays(TODAY, 7);
  const [{ id: dateEventId }] = (await a.get(`/events?from=${day}&to=${day}`)).items;
  const { id } = await a.post('/expenses', expense({ dateEventId }));
  await syncPhones(phoneA, phoneB);
  goOffline(phoneA);
  await phoneB.store.remove('expenses', id);
  server.clock.advance(MINUTE_MS);
  await phoneA.store.remove('events', dateEventId);
  await syncPhones(phoneB, phoneA);
  assert.deepEqual([phoneA.state.balance, phoneB.list('expenses')], [0, []]);
});

test('saving an untouched form leaves a deleted entry deleted, and an edit brings it back', async (t) => {
  const { phoneA, phoneB, expense } = await twoPhones(t, server);
  const opened = await phoneA.save('expenses', null, expense());
  await syncPhones(phoneA, phoneB);
  await phoneB.store.remove('expenses', opened.id);
  await syncPhones(phoneB, phoneA);
  const save = (values) => phoneA.store.save([{ kind: 'expenses', id: opened.id, values, opened }]);
  await save({});
  await syncPhones(phoneA, phoneB);
  assert.equal(phoneB.state.balance, 0);
  await save({ amount: 5 });
  await syncPhones(phoneA, phoneB);
  assert.equal(phoneB.state.balance, -5);
});

test('Undo leaves what the partner has changed since, and a second tap does nothing', async (t) => {
  const { phoneA, phoneB, expense } = await twoPhones(t, server);
  const { id } = await phoneA.save('expenses', null, expense({ note: 'Old' }));
  const fields = { amount: 2, note: 'New' };
  const { undo } = await phoneA.change('save', { kind: 'expenses', id, fields });
  await syncPhones(phoneA, phoneB);
  goOffline(phoneA);
  await phoneB.save('expenses', id, { amount: 3 });
  await phoneB.sync();
  await Promise.all([undo(), undo()]);
  assert.equal(phoneA.state.unsent, 1);
  await syncPhones(phoneA, phoneB);
  assert.deepEqual([phoneB.state.balance, phoneB.get('expenses', id).note], [-3, 'Old']);
});

test('Undo of a change made on a stale copy puts back what the server had', async (t) => {
  const { phoneA, phoneB, a, expense } = await twoPhones(t, server);
  const log = await phoneA.save('logs', null, { day: TODAY, mood: 3, note: 'Withdrawn words' });
  const { id } = await phoneA.save('expenses', null, expense());
  await phoneA.sync();
  await a.patch(`/logs/${log.id}`, { notePrivate: true });
  await a.patch(`/expenses/${id}`, { amount: 1500 });
  server.clock.advance(MINUTE_MS);
  goOffline(phoneA);
  const made = [
    await phoneA.change('clearDay', { day: TODAY }),
    await phoneA.change('save', { kind: 'expenses', id, fields: { amount: 2 } }),
  ];
  await syncPhones(phoneA);
  for (const { undo } of made) await undo();
  await syncPhones(phoneA, phoneB);
  assert.deepEqual([phoneA.get('logs', log.id).note, phoneB.state.balance], [log.note, -1500]);
  assert.doesNotMatch(JSON.stringify(phoneB.replies), /Withdrawn/);
});

const CLOCK_FAULTS = {
  'jumps a year ahead': { before: 0, after: YEAR_MS },
  'is corrected': { before: YEAR_MS, after: 0 },
  'jumps three hours ahead': { before: 0, after: 180 * MINUTE_MS },
};

for (const [what, errors] of Object.entries(CLOCK_FAULTS)) {
  for (const restarts of [false, true]) {
    test(`edits keep their order when a clock ${what} offline${restarts ? ', over a restart' : ''}`, async (t) => {
      const { phoneA, phoneB, expense } = await twoPhones(t, server);
      const { id } = await phoneB.save('expenses', null, expense());
      phoneA.clockError = errors.before;
      await syncPhones(phoneB, phoneA);
      goOffline(phoneA);
      phoneA.clockError = errors.after;
      if (restarts) await phoneA.restart();
      for (const [phone, values] of [
        [phoneA, { amount: 1 }],
        [phoneB, { amount: 2, on: '2027-01-01' }],
        [phoneA, { on: '2027-02-02' }],
      ]) {
        server.clock.advance(MINUTE_MS);
        await phone.save('expenses', id, values);
      }
      await phoneA.save('expenses', null, expense({ amount: 10 }));
      await syncPhones(phoneB, phoneA);
      const { amount, on } = phoneB.get('expenses', id);
      assert.deepEqual([amount, on, phoneB.state.balance], [2, '2027-02-02', -12]);
    });
  }
}

/** A proxy before the server, which passes each reply through `alter({headers, text}, request)`. */
async function proxyFor(t, phone, alter) {
  const proxy = createServer(async (request, response) => {
    const {
      method,
      url,
      headers: { authorization },
    } = request;
    const body = method === 'POST' ? Buffer.concat(await request.toArray()) : undefined;
    const headers = { authorization, 'content-type': 'application/json', 'app-format': '2' };
    const real = await fetch(server.url + url, { method, headers, body });
    const stamps = ['server-time', 'server-format'].map((name) => [name, real.headers.get(name)]);
    const reply = { headers: Object.fromEntries(stamps), text: await real.text() };
    alter(reply, request);
    response.writeHead(real.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(reply.text);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close().closeAllConnections());
  phone.reroute = `http://127.0.0.1:${proxy.address().port}`;
}

for (const method of ['GET', 'POST']) {
  test(`a reply to ${method} that a proxy cuts short is tried again`, async (t) => {
    const { phoneA, a, expense } = await twoPhones(t, server);
    await proxyFor(t, phoneA, (reply, request) => {
      if (request.method === method) reply.text = reply.text.slice(0, reply.text.length / 2);
    });
    await phoneA.save('expenses', null, expense());
    await phoneA.sync();
    assert.equal(phoneA.state.trouble, 'unreachable');
    phoneA.reroute = null;
    await phoneA.restart();
    await phoneA.sync();
    assert.deepEqual([phoneA.state.trouble, phoneA.state.balance], [null, -1000]);
    await assertMatchesServer(phoneA, a);
  });
}

test('a fault in the loop is logged, and not called an outage', async (t) => {
  const { phoneA } = await twoPhones(t, server);
  const logged = t.mock.method(console, 'error', () => {});
  await proxyFor(t, phoneA, (reply) => (reply.text = '{}'));
  await phoneA.sync();
  assert.deepEqual([phoneA.state.trouble, logged.mock.callCount()], ['sync_fault', 1]);
});

test('changes are held for a server that is too old, and sent once it is updated', async (t) => {
  const { phoneA, a, expense } = await twoPhones(t, server);
  await proxyFor(t, phoneA, ({ headers }) => delete headers['server-format']);
  await phoneA.sync();
  await phoneA.save('expenses', null, expense());
  await phoneA.sync();
  assert.deepEqual(
    [phoneA.state.trouble, phoneA.state.unsent, batchesOf(phoneA)],
    ['server_too_old', 1, []],
  );
  phoneA.reroute = null;
  await phoneA.sync();
  assert.deepEqual([phoneA.state.trouble, (await a.get('/balance')).balance], [null, -1000]);
});

test('kinds and fields of a later release are kept, and dropped with their couple', async (t) => {
  const { phoneA, a, b, expense } = await twoPhones(t, server);
  const { id } = await a.post('/expenses', expense());
  await proxyFor(t, phoneA, (reply) => {
    const page = JSON.parse(reply.text);
    for (const { record } of page.changes) record.receiptNumber = 'R-17';
    page.changes.push({ kind: 'wishes', id, record: { id, wish: 'A lighthouse', revision: 1 } });
    Object.assign(reply, { text: JSON.stringify(page) }).headers['server-format'] = 3;
  });
  await phoneA.sync();
  assert.equal(phoneA.state.serverFormat, 3);
  goOffline(phoneA);
  await phoneA.restart();
  assert.equal((await phoneA.save('expenses', id, { amount: 2 })).receiptNumber, 'R-17');
  const onDisk = () => [...phoneA.disk.texts.values()].join();
  assert.match(onDisk(), /A lighthouse/);
  phoneA.reroute = null;
  await b.post('/couples/unlink');
  await syncPhones(phoneA);
  assert.doesNotMatch(onDisk(), /A lighthouse/);
});

test('an open form’s draft survives an ended session, and an unlink', async (t) => {
  const { phoneA, a, b } = await twoPhones(t, server);
  let note = 'Half written';
  phoneA.store.onDraftsWanted(() => ({ kind: 'deposits', recordId: null, fields: { note } }));
  await a.post('/auth/logout-others');
  await phoneA.sync();
  assert.equal(phoneA.state.status, 'signedOut');
  await phoneA.signIn(a);
  note = 'Another';
  await b.post('/couples/unlink');
  await syncPhones(phoneA);
  const drafts = keptOn(phoneA).map(([reason, fields]) => `${reason}: ${fields.note}`);
  assert.deepEqual(drafts.sort(), ['draft: Another', 'draft: Half written']);
});

test('every device wipes a deleted account, also if the reply is lost, but never on a bare 401', async (t) => {
  const { phoneA, a } = await twoPhones(t, server);
  await phoneA.save('logs', null, { day: TODAY, note: 'Private words', notePrivate: true });
  await phoneA.sync();
  const expired = await phoneOf(t, server, a);
  const holds = (phone) => [...phone.disk.texts.values()].join().includes('Private words');
  await phoneA.store.call({ method: 'POST', url: '/auth/logout-others' });
  await expired.sync();
  assert.deepEqual([expired.state.endedSession.reason, holds(expired)], ['expired', true]);

  const tablet = await phoneOf(t, server, a);
  phoneA.network = 'deaf';
  await assert.rejects(phoneA.store.deleteAccount(a.password), { code: 'unreachable' });
  await expired.restart();
  await syncPhones(phoneA, tablet, expired);
  for (const phone of [phoneA, tablet, expired]) {
    await phone.restart();
    assert.deepEqual([phone.state.endedSession.reason, holds(phone)], ['deleted', false]);
    assert.doesNotMatch([...phone.disk.texts].join(), new RegExp(`${a.id}|${a.email}`));
  }
});
