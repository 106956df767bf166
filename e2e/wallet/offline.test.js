/** Two phones that use the wallet without seeing each other, against the real server. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { owedTotal } from '@couple-wallet/core/wallet/totals';
import { startServer } from '../../backend/testing/startServer.js';
import {
  NOW,
  TODAY,
  assertMatchesServer,
  syncPhones,
  twoPhones,
} from '../sync/testing/twoPhones.js';

const DAY_MS = 86_400_000;

async function start(t) {
  const server = await startServer({ now: NOW });
  const couple = await twoPhones(t, server);
  t.after(() => server.close());
  const phones = [couple.phoneA, couple.phoneB];
  return {
    ...couple,
    server,
    phones,
    async goOffline() {
      await syncPhones(...phones);
      for (const phone of phones) phone.network = 'offline';
    },
    /** A's queue arrives first. */
    async meet() {
      await syncPhones(couple.phoneA);
      await syncPhones(...phones);
      await assertMatchesServer(couple.phoneA, couple.a);
      await assertMatchesServer(couple.phoneB, couple.b);
    },
  };
}

const needingALook = (phone) => phone.list('keptChanges').map(({ problem }) => problem.code);

test('both settle one debt: it counts once, and the second needs a look', async (t) => {
  const { a, phoneA, phoneB, phones, expense, goOffline, meet } = await start(t);
  await phoneA.save('expenses', null, expense({ amount: 18_900, ownPocket: true }));
  await goOffline();
  const args = { payeeId: a.id, amount: 18_900, on: TODAY, repaidBefore: 0 };
  await phoneA.change('settleUp', { ...args, id: randomUUID(), way: 'payBack' });
  await phoneB.change('settleUp', { ...args, id: randomUUID(), way: 'asPayIn' });
  await meet();
  assert.deepEqual([phoneB.state.balance, phoneB.state.totals[owedTotal(a.id)] ?? 0], [-18_900, 0]);
  assert.deepEqual(phones.map(needingALook), [[], ['settled_meanwhile']]);
});

test('a settlement whose reply was lost is not taken for a second one', async (t) => {
  const { a, phoneA, expense, meet } = await start(t);
  await phoneA.save('expenses', null, expense({ ownPocket: true }));
  await phoneA.sync();
  phoneA.network = 'deaf';
  const args = { payeeId: a.id, amount: 1000, on: TODAY, repaidBefore: 0, way: 'asPayIn' };
  await phoneA.change('settleUp', { ...args, id: randomUUID() });
  await phoneA.sync().catch(() => {});
  await meet();
  assert.deepEqual([phoneA.list('repayments').length, needingALook(phoneA)], [1, []]);
});

test('both set the opening balance, then both match the bank: each counts once', async (t) => {
  const { phones, goOffline, meet } = await start(t);
  for (const [name, args, balance] of [
    ['setOpeningBalance', { amount: 100_000, matchedBefore: 0 }, 100_000],
    ['matchBank', { bank: 97_500 }, 97_500],
  ]) {
    await goOffline();
    for (const phone of phones) await phone.change(name, { ...args, on: TODAY });
    await meet();
    assert.equal(phones[0].state.balance, balance);
  }
  assert.deepEqual(phones.map(needingALook), [[], []]);
});

test('two offline phones and the server post one rent, and an edit and a delete stand', async (t) => {
  const { server, a, phoneA, phoneB, phones, categories, goOffline, meet } = await start(t);
  const rule = { kind: 'expenses', amount: 9000, categoryId: categories.other };
  const { id } = await a.post('/recurring', {
    ...rule,
    firstOn: '2027-03-11',
    repeat: 'FREQ=WEEKLY',
  });
  await goOffline();
  server.clock.advance(15 * DAY_MS);
  for (const phone of phones) await phone.change('postRecurring', { id, through: '2027-03-25' });
  const postedOn = (day) => phoneA.list('expenses').find(({ on }) => on === day).id;
  await phoneA.save('expenses', postedOn('2027-03-11'), { amount: 500 });
  await phoneB.store.remove('expenses', postedOn('2027-03-18'));
  assert.equal((await a.get('/balance')).balance, -27_000);
  await meet();
  assert.equal(phoneA.state.balance, -9500);
});

test("a phone's posting of a paused rule is dropped without a word", async (t) => {
  const { server, a, phoneB, goOffline, meet } = await start(t);
  const rule = { kind: 'deposits', amount: 9000, firstOn: '2027-03-11', repeat: 'FREQ=MONTHLY' };
  const { id } = await a.post('/recurring', rule);
  await goOffline();
  await a.patch(`/recurring/${id}`, { paused: true });
  server.clock.advance(DAY_MS);
  await phoneB.change('postRecurring', { id, through: '2027-03-11' });
  assert.equal(phoneB.state.balance, 9000);
  await meet();
  assert.deepEqual([phoneB.state.balance, needingALook(phoneB)], [0, []]);
});

test('both add "Rent" and spend on it, and one spends on a deleted category', async (t) => {
  const { a, phoneA, phoneB, phones, categories, expense, goOffline, meet } = await start(t);
  await goOffline();
  for (const phone of phones) {
    const { id: categoryId } = await phone.save('categories', null, { name: 'Rent' });
    await phone.save('expenses', null, expense({ categoryId }));
  }
  await phoneA.store.remove('categories', categories.dates);
  await phoneB.save('expenses', null, expense({ amount: 5, categoryId: categories.dates }));
  await meet();
  const rows = (await a.get('/report')).categories;
  assert.deepEqual(
    rows.map(({ amount }) => amount),
    [2000, 5],
  );
  assert.deepEqual(phones.map(needingALook), [[], ['category_replaced']]);
});
