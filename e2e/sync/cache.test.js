/** What the device keeps, how little it rewrites, and how it recovers from full or damaged storage. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../backend/testing/startServer.js';
import {
  NOW,
  TODAY,
  assertMatchesServer,
  dailyExpenses,
  syncPhones,
  twoPhones,
} from './testing/twoPhones.js';
import { VirtualPhone } from './testing/virtualPhone.js';

const server = await startServer({ now: NOW });
after(server.close);

async function withHistory(t) {
  const couple = await twoPhones(t, server);
  await server.seed(couple.a, dailyExpenses(900, couple.expense));
  await couple.phoneA.sync();
  return couple;
}

const chunkKey = (phone, name) => [...phone.disk.texts.keys()].find((key) => key.endsWith(name));

test('Home opens offline from recent months alone, with the exact balance', async (t) => {
  const { phoneA } = await withHistory(t);
  await phoneA.kill();
  phoneA.network = 'offline';
  await phoneA.start();
  assert.deepEqual([phoneA.state.balance, phoneA.state.complete], [-9000, false]);
  assert.ok(phoneA.list('expenses').length < 900);
  await phoneA.until(({ complete }) => complete);
  assert.deepEqual([phoneA.state.balance, phoneA.list('expenses').length], [-9000, 900]);
});

test('an unsent edit of an old record counts from the first moment', async (t) => {
  const { phoneA } = await withHistory(t);
  phoneA.network = 'offline';
  const [old] = phoneA.state.tables.expenses.by('month', '2025-01');
  await phoneA.save('expenses', old.id, { amount: 1010 });
  await phoneA.kill();
  await phoneA.start();
  assert.equal(phoneA.state.balance, -10_000);
});

test('an unsent match with the bank counts the months that are not read yet', async (t) => {
  const { phoneA } = await withHistory(t);
  phoneA.network = 'offline';
  await phoneA.change('matchBank', { bank: 500, on: TODAY });
  await phoneA.kill();
  await phoneA.start();
  assert.deepEqual([phoneA.state.balance, phoneA.state.complete], [500, false]);
});

test('one saved record rewrites one chunk', async (t) => {
  const { phoneA, expense } = await withHistory(t);
  phoneA.disk.written = [];
  await phoneA.save('expenses', null, expense());
  await phoneA.sync();
  const cached = phoneA.disk.written.filter((key) => key.startsWith('cache/'));
  assert.deepEqual(
    [...new Set(cached.map((key) => key.split('/').at(-1)))],
    ['2027-03', 'manifest'],
  );
});

test('an idle poll changes no state and writes nothing', async (t) => {
  const { phoneA } = await twoPhones(t, server);
  const before = phoneA.state;
  t.mock.timers.enable({ apis: ['setTimeout'] });
  phoneA.disk.written = [];
  await phoneA.store.catchUp();
  t.mock.timers.runAll();
  t.mock.timers.reset();
  await phoneA.kill();
  assert.deepEqual(phoneA.disk.written, []);
  assert.ok(phoneA.states.at(-2) === before);
});

test('a new device shows progress, and never a partial balance', async (t) => {
  const { a, expense } = await twoPhones(t, server);
  await server.seed(a, dailyExpenses(4500, expense));
  const phone = await new VirtualPhone({ server: server.url, now: server.clock.now }).start();
  t.after(() => phone.kill());
  await phone.signIn(a);
  assert.deepEqual([...new Set(phone.states.map(({ balance }) => balance))], [null, -45_000]);
  assert.ok(phone.states.some(({ download }) => download && download.done < download.total));
  assert.deepEqual([phone.state.complete, phone.list('expenses').length], [true, 4500]);
});

test('a long catch-up shows all at once', async (t) => {
  const { phoneB, a, expense } = await twoPhones(t, server);
  await server.seed(a, dailyExpenses(4500, expense));
  phoneB.states = [];
  await phoneB.sync();
  assert.deepEqual([...new Set(phoneB.states.map(({ balance }) => balance))], [-45_000]);
});

for (const [damage, name, text] of [
  ['a cut-off chunk', 'expenses/2027-03', '[{"id":"'],
  ['an emptied old chunk', 'expenses/2025-01', '[]'],
  ['a garbled manifest', 'manifest', '\0\0'],
]) {
  test(`${damage} is fetched again, and the queue is kept`, async (t) => {
    const { phoneA, a } = await withHistory(t);
    phoneA.network = 'offline';
    await phoneA.save('deposits', null, { amount: 500, on: TODAY });
    await phoneA.kill();
    phoneA.disk.texts.set(chunkKey(phoneA, name), text);
    await phoneA.restart();
    assert.deepEqual([phoneA.state.balance, phoneA.state.unsent], [null, 1]);
    await syncPhones(phoneA);
    phoneA.network = 'offline';
    await phoneA.restart();
    assert.equal(phoneA.state.balance, -8500);
    await assertMatchesServer(phoneA, a);
  });
}

test('full storage refuses a save openly, and the cache catches up once there is room', async (t) => {
  const { phoneA, a, b } = await twoPhones(t, server);
  phoneA.disk.full = true;
  await assert.rejects(phoneA.save('deposits', null, { amount: 500, on: TODAY }), {
    code: 'storage_full',
  });
  await b.post('/deposits', { amount: 700, on: TODAY });
  await phoneA.sync();
  assert.deepEqual([phoneA.state.balance, phoneA.state.storageFailed], [700, true]);

  phoneA.disk.full = false;
  await phoneA.sync();
  assert.equal(phoneA.state.storageFailed, false);
  phoneA.network = 'offline';
  await phoneA.restart();
  await assertMatchesServer(phoneA, a);
});

test('an app closed between sending a write and hearing back counts it once', async (t) => {
  const { phoneA, a } = await twoPhones(t, server);
  await phoneA.save('deposits', null, { amount: 500, on: TODAY });
  await phoneA.kill();
  assert.equal((await a.get('/balance')).balance, 500);
  await phoneA.start();
  assert.deepEqual([phoneA.state.balance, phoneA.state.unsent], [500, 1]);
  await syncPhones(phoneA);
  assert.equal(phoneA.state.balance, 500);
  await assertMatchesServer(phoneA, a);
});
