/** What changed while the app was closed shows before the old months are read, and counts once. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPlace } from '../../backend/testing/databases.js';
import { startServer } from '../../backend/testing/startServer.js';
import { backUp, signInAgain } from './testing/backups.js';
import { NOW, TODAY, assertMatchesServer, dailyExpenses, twoPhones } from './testing/twoPhones.js';

const server = await startServer({ now: NOW });
after(server.close);

const DAYS = 2000;
const BALANCE = -10 * DAYS;

/** A couple with years of expenses, and B's phone. */
async function withYears(t) {
  const couple = await twoPhones(t, server);
  const { a, expense, phoneB } = couple;
  await server.seed(a, dailyExpenses(DAYS, expense));
  await phoneB.sync();
  return { ...couple, phone: phoneB };
}

/** Opens the app in front with a single idle moment. Resolves to the function that lets it finish. */
async function launch(phone, onHome) {
  await phone.kill();
  const { whenIdle } = phone;
  const waiting = [];
  const idleMoment = () => waiting.splice(0).forEach((resolve) => resolve());
  phone.whenIdle = () => new Promise((resolve) => waiting.push(resolve));
  Object.assign(phone, { polling: true, network: 'online', states: [] });
  await phone.start();
  onHome?.();
  idleMoment();
  await phone.quiet();
  assert.equal(phone.state.complete, false);
  return async () => {
    Object.assign(phone, { polling: false, whenIdle });
    idleMoment();
    await phone.store.catchUp();
    await phone.quiet();
  };
}

const balancesShown = ({ states }) => [
  ...new Set(states.filter(({ me }) => me).map(({ balance }) => balance)),
];

const NEWS = {
  'a new expense': ({ a, expense }) => a.post('/expenses', expense()),
  'a new expense in an old month': ({ a, expense }, { on }) => a.post('/expenses', expense({ on })),
  'a changed amount': ({ a }, { id }) => a.patch(`/expenses/${id}`, { amount: 17 }),
  'an expense moved to today': ({ a }, { id }) =>
    a.patch(`/expenses/${id}`, { amount: 17, on: TODAY }),
  'a deleted expense': ({ a }, { id }) => a.delete(`/expenses/${id}`),
};

for (const [news, make] of Object.entries(NEWS)) {
  test(`${news} counts at launch, and only once`, async (t) => {
    const couple = await withYears(t);
    const { phone, b } = couple;
    for (const month of ['2021-11', '2023-06', '2025-01', '2026-08', '2027-03']) {
      await make(couple, phone.state.tables.expenses.by('month', month)[0]);
    }
    const { balance } = await b.get('/balance');
    const finish = await launch(phone);
    assert.equal(phone.state.balance, balance);
    await finish();
    assert.deepEqual(balancesShown(phone), [BALANCE, balance]);
    phone.network = 'offline';
    await phone.restart();
    await assertMatchesServer(phone, b);
  });
}

test('a slow read of an old month does not undo a change that overtook it', async (t) => {
  const { a, b, phone } = await withYears(t);
  const firsts = phone.list('expenses').filter(({ on }) => on.endsWith('-01'));
  await server.seed(
    a,
    firsts.map(({ id }) => ({ kind: 'expenses', id, fields: { amount: 11 } })),
  );
  const { multiGet } = phone.disk;
  let endRead;
  const finish = await launch(phone, () => {
    const held = (keys) => new Promise((resolve) => (endRead = () => resolve(multiGet(keys))));
    t.mock.method(phone.disk, 'multiGet', held, { times: 1 });
  });
  assert.equal(phone.state.balance, BALANCE - firsts.length);
  endRead();
  await finish();
  assert.deepEqual(balancesShown(phone), [BALANCE, BALANCE - firsts.length]);
  await assertMatchesServer(phone, b);
});

test('an old log that she deleted goes at launch, with its prediction, and stays gone', async (t) => {
  const { a, b, phone } = await withYears(t);
  const { id } = await a.post('/logs', { day: '2025-01-05', periodFlag: 'start' });
  await phone.sync();
  assert.equal(phone.get('logs', id).day, '2025-01-05');
  const { prediction } = phone.state;
  await a.delete(`/logs/${id}`);
  const finish = await launch(phone);
  assert.notDeepEqual(phone.state.prediction, prediction);
  await finish();
  phone.network = 'offline';
  await phone.restart();
  assert.deepEqual(phone.list('logs'), []);
  await assertMatchesServer(phone, b);
});

test('a change whose reply was lost is not run again on its own result', async (t) => {
  const { a, b, phone, expense } = await withYears(t);
  phone.network = 'deaf';
  const { id } = await phone.save('expenses', null, expense());
  await phone.sync();
  server.clock.advance(60_000);
  await a.delete(`/expenses/${id}`);
  const finish = await launch(phone);
  assert.deepEqual([phone.state.balance, phone.state.unsent], [BALANCE - 1000, 1]);
  await finish();
  assert.deepEqual(balancesShown(phone), [BALANCE - 1000, BALANCE]);
  await assertMatchesServer(phone, b);
});

test('an unlink leaves none of the old months behind', async (t) => {
  const { a, phone } = await withYears(t);
  await a.post('/couples/unlink');
  const finish = await launch(phone);
  await finish();
  await phone.sync();
  phone.network = 'offline';
  await phone.restart();
  assert.deepEqual([phone.state.me.partner, phone.list('expenses')], [null, []]);
});

test('a restored server is sent what it lacks of the old months', async (t) => {
  const { a, b, phone, expense } = await withYears(t);
  const backup = await createPlace('sqlite');
  await server.database.sqlite.backup(backup.file);
  await a.post('/expenses', expense({ on: '2023-06-01' }));
  await phone.sync();
  const restored = await startServer({ place: backup, clock: server.clock });
  t.after(() => restored.close().then(backup.remove));
  phone.reroute = restored.url;
  const finish = await launch(phone);
  await finish();
  await phone.sync();
  assert.deepEqual(balancesShown(phone), [BALANCE - 1000]);
  await assertMatchesServer(phone, restored.client(b.token));
});

test('a restore that ends the session before the old months are read loses none', async (t) => {
  const { a, b, phone, expense } = await withYears(t);
  const restore = await backUp(t, server);
  await a.post('/expenses', expense({ on: '2023-06-01' }));
  await phone.sync();
  await restore();
  const finish = await launch(phone);
  assert.equal(phone.state.status, 'signedOut');
  await finish();
  await signInAgain(phone, b);
  assert.equal(phone.state.balance, BALANCE - 1000);
  await assertMatchesServer(phone, server.client(phone.store.connection().token));
});

test('more than a page of changes shows all at once', async (t) => {
  const { a, phone } = await withYears(t);
  await server.seed(a, Array(2500).fill({ kind: 'deposits', fields: { amount: 1, on: TODAY } }));
  const finish = await launch(phone);
  await finish();
  assert.deepEqual(balancesShown(phone), [BALANCE, BALANCE + 2500]);
});
