/** What happens to queued writes when the network, the server, the session or the couple changes. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { runUpkeep } from '../../backend/app/upkeep.js';
import { link } from '../../backend/testing/client.js';
import { startServer } from '../../backend/testing/startServer.js';
import {
  NOW,
  TODAY,
  assertMatchesServer,
  phoneOf,
  syncPhones,
  twoPhones,
} from './testing/twoPhones.js';
import { VirtualPhone } from './testing/virtualPhone.js';

const DAY_MS = 86_400_000;
const server = await startServer({ now: NOW });
after(server.close);

test('an edit sends only what changed, so both partners keep theirs', async (t) => {
  const { phoneA, phoneB } = await twoPhones(t, server);
  const { id } = await phoneA.save('events', null, { title: 'Tea', startDay: TODAY });
  await syncPhones(phoneA, phoneB);
  phoneA.network = phoneB.network = 'offline';
  await phoneA.save('events', id, { title: 'Tea', memo: 'Book ahead' });
  await phoneB.save('events', id, { title: 'Dinner', memo: '' });
  await syncPhones(phoneA, phoneB);
  const { title, memo } = phoneA.get('events', id);
  assert.deepEqual({ title, memo }, { title: 'Dinner', memo: 'Book ahead' });
});

test('a phone whose clock is a day fast does not beat a later edit', async (t) => {
  const { phoneA, phoneB, expense } = await twoPhones(t, server);
  phoneA.clockError = DAY_MS;
  const { id } = await phoneB.save('expenses', null, expense());
  await syncPhones(phoneB, phoneA);
  phoneA.network = 'offline';
  await phoneA.restart();
  await phoneA.save('expenses', id, { amount: 1 });
  server.clock.advance(60_000);
  await phoneB.save('expenses', id, { amount: 2 });
  await syncPhones(phoneB, phoneA);
  assert.equal(phoneA.get('expenses', id).amount, 2);
});

test("a proxy's errors and a hotel's login page keep the queue", async (t) => {
  const { phoneA, a, expense } = await twoPhones(t, server);
  let reply;
  const hotel = createServer((request, response) => {
    response.writeHead(reply.status, { 'Content-Type': 'application/json', ...reply.headers });
    response.end(JSON.stringify({ error: { code: 'no', message: 'No' } }));
  });
  await once(hotel.listen(0, '127.0.0.1'), 'listening');
  t.after(() => hotel.close().closeAllConnections());
  const ours = { 'Server-Time': server.clock.now() };
  const replies = [
    ...[200, 400, 401, 404].map((status) => ({ status })),
    ...[408, 429, 500, 503].map((status) => ({ status, headers: ours })),
  ];
  for (reply of replies) {
    phoneA.reroute = `http://127.0.0.1:${hotel.address().port}`;
    await phoneA.save('expenses', null, expense());
    await phoneA.until(({ trouble }) => trouble);
    assert.deepEqual([phoneA.state.unsent, phoneA.state.status], [1, 'signedIn']);
    phoneA.reroute = null;
    await phoneA.sync();
    assert.equal(phoneA.state.trouble, null);
  }
  assert.equal((await a.get('/balance')).balance, -1000 * replies.length);
});

test('three refused deposits are all listed, also after a restart', async (t) => {
  const { phoneA, a, b } = await twoPhones(t, server);
  phoneA.network = 'offline';
  for (const amount of [1, 2, 3]) await phoneA.save('deposits', null, { amount, on: TODAY });
  await phoneA.save('logs', null, { day: TODAY, mood: 3 });
  await b.post('/couples/unlink');
  await syncPhones(phoneA);
  assert.equal(phoneA.refusals.length, 3);
  phoneA.network = 'offline';
  await phoneA.restart();
  const kept = phoneA
    .list('keptChanges')
    .map(({ fields, problem }) => [fields.amount, problem.code]);
  assert.deepEqual(
    kept.sort(),
    [1, 2, 3].map((amount) => [amount, 'couple_changed']),
  );
  assert.equal((await a.get('/logs')).items[0].mood, 3);
});

test('an ended session keeps a full queue until the same user signs in again', async (t) => {
  const { phoneA, a, b, expense } = await twoPhones(t, server);
  phoneA.network = 'offline';
  for (let count = 0; count < 300; count += 1) await phoneA.save('expenses', null, expense());
  await a.post('/auth/logout-others');
  await syncPhones(phoneA);
  assert.deepEqual(
    [phoneA.state.status, phoneA.state.endedSession],
    ['signedOut', { reason: 'expired', email: a.email, unsent: 300 }],
  );

  await phoneA.signIn(b);
  assert.deepEqual([phoneA.state.unsent, phoneA.state.balance], [0, 0]);
  await phoneA.store.signOut();
  await phoneA.signIn(a);
  assert.equal((await b.get('/balance')).balance, -300_000);
});

test('signing out offline wipes the data at once, and ends the session on reconnecting', async (t) => {
  const { phoneA, expense } = await twoPhones(t, server);
  const keysLeft = () => [...phoneA.disk.texts.keys()].filter((key) => key !== 'device');
  const session = server.client(phoneA.store.connection().token);
  phoneA.network = 'offline';
  const { id } = await phoneA.save('expenses', null, expense());
  const undo = await phoneA.store.remove('expenses', id);
  await phoneA.store.signOut();
  await assert.rejects(undo(), { code: 'unauthorized' });
  assert.deepEqual(keysLeft(), ['formerSessions']);
  await phoneA.restart();
  await syncPhones(phoneA);
  assert.equal((await session.call('GET', '/me')).status, 401);
  assert.deepEqual(keysLeft(), []);
});

test('writes queued for an earlier couple never reach the new one, but logs survive', async (t) => {
  const { phoneA, phoneB, a, b } = await twoPhones(t, server);
  await phoneA.save('logs', null, { day: '2027-03-01', periodFlag: 'start', note: 'Shared then' });
  await phoneB.save('deposits', null, { amount: 77_777, on: TODAY });
  await syncPhones(phoneA, phoneB);
  phoneA.network = 'offline';
  await phoneA.save('deposits', null, { amount: 500, on: TODAY });
  await phoneA.save('logs', null, { day: TODAY, note: 'Unsent' });
  await b.post('/couples/unlink');
  const next = await server.signUp();
  await link(a, next);
  await syncPhones(phoneA, phoneB);

  assert.deepEqual(
    phoneA.refusals.map(({ problem }) => problem.code),
    ['couple_changed'],
  );
  await phoneA.restart();
  await assertMatchesServer(phoneA, a);
  assert.deepEqual([phoneA.state.balance, phoneA.list('logs').length], [0, 2]);
  assert.deepEqual((await next.get('/logs')).items, []);
  assert.doesNotMatch([...phoneA.disk.texts.values()].join(), /"amount":77777/);
  assert.doesNotMatch(
    [...phoneB.disk.texts.values()].join(),
    /"amount":77777|Shared then|nextPeriodStart/,
  );
});

test('an offline edit brings back a record whose content the server has erased', async (t) => {
  const { phoneA, phoneB, a, expense } = await twoPhones(t, server);
  const { id } = await phoneA.save('expenses', null, expense({ note: 'Hotel' }));
  await syncPhones(phoneA, phoneB);
  await phoneB.store.remove('expenses', id);
  await phoneB.sync();
  phoneA.network = 'offline';
  server.clock.advance(31 * DAY_MS);
  await runUpkeep(server.context);
  await phoneA.save('expenses', id, { amount: 2000 });
  await syncPhones(phoneA, phoneB);
  assert.deepEqual([phoneB.get('expenses', id).note, phoneB.state.balance], ['Hotel', -2000]);
  await assertMatchesServer(phoneA, a);
});

test('undo brings back a date with its expenses, and a log with all it held', async (t) => {
  const { phoneA, phoneB, expense } = await twoPhones(t, server);
  const event = await phoneA.save('events', null, { title: 'Zoo', startDay: TODAY });
  const { id } = await phoneA.save('expenses', null, expense({ dateEventId: event.id }));
  const log = await phoneA.save('logs', null, { day: TODAY, mood: 4 });
  const undos = [
    await phoneA.store.remove('events', event.id),
    await phoneA.store.remove('logs', log.id),
  ];
  await syncPhones(phoneA, phoneB);
  assert.deepEqual([phoneB.get('expenses', id).dateEventId, phoneB.list('logs')], [null, []]);
  for (const undo of undos) await undo();
  await syncPhones(phoneA, phoneB);
  assert.equal(phoneB.get('expenses', id).dateEventId, event.id);
  assert.equal(phoneB.get('logs', log.id).mood, 4);
});

test('a note made private while offline is never shared on its way out', async (t) => {
  const { phoneA, b } = await twoPhones(t, server);
  phoneA.network = 'offline';
  await phoneA.save('logs', null, { day: TODAY, mood: 2, note: 'Only for me' });
  await phoneA.save('logs', null, { day: TODAY, notePrivate: true });
  phoneA.network = 'deaf';
  await phoneA.sync();
  const [{ mood, note }] = (await b.get('/logs')).items;
  assert.deepEqual([phoneA.state.unsent, mood, note], [2, 2, '']);
});

test('two tabs share one queue and cache without loss', async (t) => {
  const { a, b, expense } = await twoPhones(t, server);
  const first = await phoneOf(t, server, a);
  const second = await new VirtualPhone({
    server: server.url,
    now: server.clock.now,
    disk: first.disk,
  }).start();
  t.after(() => second.kill());
  first.network = second.network = 'offline';
  await Promise.all([first, second].map((tab) => tab.save('expenses', null, expense())));
  second.polling = true;
  await second.device.onOtherTab();
  second.polling = false;
  assert.equal(second.state.balance, -2000);

  await syncPhones(second);
  await b.post('/deposits', { amount: 5000, on: '2026-01-01' });
  await syncPhones(first);
  second.network = 'offline';
  await second.sync();
  await first.kill();
  second.network = 'online';
  await second.restart();
  await syncPhones(second);
  assert.equal(second.state.balance, 3000);
  await assertMatchesServer(second, a);
});

test('a change whose reply was lost stays on screen when its retry is answered', async (t) => {
  const { phoneA } = await twoPhones(t, server);
  phoneA.network = 'deaf';
  await phoneA.save('deposits', null, { amount: 500, on: TODAY });
  await phoneA.until(({ trouble }) => trouble);
  phoneA.network = 'online';
  await phoneA.save('deposits', null, { amount: 20, on: TODAY });
  await phoneA.until(({ unsent }) => unsent === 0);
  assert.equal(phoneA.state.balance, 520);
});

test('a hidden tab does not put its old copy back into the shared cache', async (t) => {
  const { phoneA: front, a, b } = await twoPhones(t, server);
  const hidden = await phoneOf(t, server, a, { disk: front.disk });
  await b.post('/deposits', { amount: 5000, on: TODAY });
  await syncPhones(front);
  front.network = 'offline';
  await front.save('deposits', null, { amount: 100, on: TODAY });
  hidden.calls = [];
  await hidden.device.onOtherTab();
  assert.deepEqual(hidden.calls, []);
  await hidden.device.onBackground();
  await front.restart();
  assert.equal(front.state.balance, 5100);
});

test("a partner's change arrives through the held poll", async (t) => {
  const { phoneA, phoneB } = await twoPhones(t, server, { polling: true });
  await phoneA.save('deposits', null, { amount: 30_000, on: TODAY });
  await phoneB.until(({ balance }) => balance === 30_000);
  assert.ok(phoneB.calls.some(({ params }) => params?.wait === 3));
});

test('a reply that is read only after a long sleep does not set the clock back', async (t) => {
  const { phoneA } = await twoPhones(t, server);
  phoneA.onArrival = () => server.clock.advance(DAY_MS * 2);
  await phoneA.sync();
  phoneA.network = 'offline';
  const { updatedAt } = await phoneA.save('deposits', null, { amount: 500, on: TODAY });
  assert.ok(Math.abs(Date.parse(updatedAt) - server.clock.now()) < DAY_MS);
});

test('a change that a background refresh has refused waits in "Needs a look"', async (t) => {
  const { phoneA, b, categories, expense } = await twoPhones(t, server);
  phoneA.network = 'offline';
  await phoneA.store.remove('categories', categories.food);
  await b.post('/expenses', expense());
  await syncPhones(phoneA);
  await phoneA.restart();
  const [{ problem, recordId }] = phoneA.list('keptChanges');
  assert.deepEqual([problem.code, recordId], ['category_in_use', categories.food]);
  assert.ok(phoneA.get('categories', categories.food));
});
