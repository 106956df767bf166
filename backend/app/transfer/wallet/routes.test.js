/** Wallet imports, their corrections and their undo over HTTP, on each database. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { packTicks } from '@couple-wallet/core/transfer/ticks';
import { defaultCategoryId } from '@couple-wallet/core/wallet/categories';
import { openingBalanceId } from '@couple-wallet/core/wallet/corrections';
import { WALLET_CSV_HEADER } from '@couple-wallet/core/wallet/csv';
import { ENGINES } from '../../../testing/databases.js';
import { startServer } from '../../../testing/startServer.js';
import { TODAY } from '../testing/files.js';
import { moneyForward, payPay, zaim } from '../testing/walletFiles.js';

const send = (user, text, choices = {}) =>
  user.post(`/wallet/import?${new URLSearchParams(choices)}`, Buffer.from(text));
const counts = ({ added, unchanged, skipped }) => [added, unchanged, ...skipped.map((s) => s.code)];
const items = async (user, kind) => (await user.get(`/${kind}?limit=1000`)).items;
const balanceOf = async (user) => (await user.get('/balance')).balance;
const spentIn = async (user, month) => (await user.get(`/report?month=${month}`)).total;
const noted = async (user, note) => (await items(user, 'expenses')).find((e) => e.note === note);

async function correctionsOf(user) {
  const signed = async (kind, sign) =>
    (await items(user, kind))
      .filter(({ purpose }) => purpose === 'correction')
      .map(({ on, amount }) => `${on.slice(0, 7)} ${sign * amount}`);
  return [...(await signed('deposits', 1)), ...(await signed('expenses', -1))].sort();
}

const COFFEE = ['2027-01-05', 'Coffee', -500, '食費'];
const HISTORY = moneyForward(
  ['2027-02-10', 'Vet', -8000, 'ペット'],
  ['2027-01-20', 'Returned', 300, '食費'],
  ['2027-01-15', 'Pay', 250000, '収入'],
  COFFEE,
  COFFEE,
);

for (const engine of ENGINES) {
  describe(`on ${engine}`, () => {
    let server;
    before(async () => {
      const settings = { rateLimit: false };
      server = await startServer({ engine, now: `${TODAY}T03:00:00Z`, settings });
    });
    after(() => server.close());

    test('a known format comes in as previewed, paid by the caller, with the balance unchanged', async () => {
      const { a, b, coupleId } = await server.linkCouple();
      await a.post('/deposits', { amount: 10000, on: TODAY });
      const preview = await send(b, HISTORY, { preview: 1 });
      assert.deepEqual(preview.categories, [
        { name: 'ペット', id: null },
        { name: '食費', id: defaultCategoryId(coupleId, 'food') },
      ]);
      assert.deepEqual(await items(a, 'expenses'), []);

      assert.deepEqual(counts(preview), [4, 0, 'income']);
      assert.deepEqual(counts(await send(b, HISTORY)), counts(preview));
      assert.equal(await balanceOf(a), 10000);
      assert.deepEqual([await spentIn(a, '2027-01'), await spentIn(a, '2027-02')], [700, 8000]);
      assert.deepEqual(await correctionsOf(a), ['2027-01 700', '2027-02 8000']);
      const { payerId, ownPocket, categoryId } = await noted(a, 'Vet');
      assert.deepEqual([payerId, ownPocket], [b.id, false]);
      assert.equal((await a.get(`/categories/${categoryId}`)).name, 'ペット');
    });

    test('the same or an overlapping file adds nothing twice, from either partner at once', async () => {
      const { a, b } = await server.linkCouple();
      const both = await Promise.all([a, b].map((user) => send(user, HISTORY)));
      assert.equal(both[0].added + both[1].added, 4);
      const later = moneyForward(['2027-01-05', 'Tea', -500, '食費'], COFFEE, COFFEE, COFFEE);
      assert.deepEqual(counts(await send(a, later)), [2, 2]);
      assert.deepEqual([await spentIn(a, '2027-01'), await balanceOf(a)], [1700, 0]);
    });

    test('a row that matches a typed entry, or another app’s row, comes in only when ticked', async () => {
      const { a, coupleId } = await server.linkCouple();
      const categoryId = defaultCategoryId(coupleId, 'food');
      await a.post('/expenses', { amount: 500, on: '2027-01-05', categoryId });
      await send(a, payPay('ja', ['2027/02/10 12:00:00', '支払い', 'Vet clinic', '8,000']));
      const { rows } = await send(a, HISTORY, { preview: 1 });
      assert.deepEqual(
        rows.map(({ status }) => status),
        ['similar', 'new', 'similar', 'new'],
      );
      const pick = packTicks([false, false, true, true]);
      assert.deepEqual(counts(await send(a, HISTORY, { pick })), [2, 0, 'income', 'matches_entry']);
      assert.equal(await balanceOf(a), -500);
    });

    test('the payer, the categories and the balance follow the choices', async () => {
      const { a, b, coupleId } = await server.linkCouple();
      const other = defaultCategoryId(coupleId, 'other');
      await send(a, HISTORY, { payer: b.id, offset: 0, categories: JSON.stringify({ 0: other }) });
      const vet = await noted(a, 'Vet');
      assert.deepEqual([vet.payerId, vet.categoryId], [b.id, other]);
      assert.deepEqual([await balanceOf(a), await correctionsOf(a)], [-8700, []]);
      const stranger = await server.signUp();
      const path = `/wallet/import?payer=${stranger.id}`;
      const { body } = await a.call('POST', path, Buffer.from(HISTORY));
      assert.equal(body.error.code, 'unknown_reference');
    });

    test('corrections are split at the limit, and follow every edit of a row', async () => {
      const { a, b } = await server.linkCouple();
      await send(
        a,
        zaim(['2027-01-05', 'Car', 9_000_000, '車'], ['2027-01-06', 'Roof', 2_000_000, '住まい']),
      );
      assert.deepEqual(await correctionsOf(a), ['2027-01 1000001', '2027-01 9999999']);
      const [car, roof] = [await noted(a, 'Car'), await noted(a, 'Roof')];
      await b.patch(`/expenses/${roof.id}`, { amount: 5000, on: '2027-03-01' });
      assert.deepEqual(await correctionsOf(a), ['2027-01 9000000', '2027-03 5000']);
      await a.delete(`/expenses/${car.id}`);
      assert.deepEqual([await correctionsOf(a), await balanceOf(a)], [['2027-03 5000'], 0]);

      const codeOf = async (...call) => (await a.call(...call)).body.error.code;
      const [offset] = await items(a, 'deposits');
      assert.equal(
        await codeOf('PATCH', `/expenses/${roof.id}`, { ownPocket: true }),
        'imported_own_pocket',
      );
      assert.equal(await codeOf('DELETE', `/deposits/${offset.id}`), 'import_offset');
    });

    test('an undo takes the rows, corrections and unused categories, and the file can come again', async () => {
      const { a, b } = await server.linkCouple();
      const { importId } = await send(a, HISTORY, { name: 'mf.csv' });
      assert.deepEqual(
        (await b.get('/wallet/imports')).items.map(({ name }) => name),
        ['mf.csv'],
      );
      await a.delete(`/expenses/${(await noted(a, 'Coffee')).id}`);
      await b.delete(`/wallet/imports/${importId}`);
      assert.deepEqual([await items(a, 'expenses'), await items(a, 'deposits')], [[], []]);
      assert.equal((await items(a, 'categories')).length, 6);
      assert.deepEqual((await a.get('/wallet/imports')).items, []);

      assert.deepEqual(counts(await send(a, HISTORY)), [3, 0, 'income', 'deleted_before']);
      assert.deepEqual([await spentIn(a, '2027-01'), await balanceOf(a)], [200, 0]);
    });

    test('another couple cannot undo an import', async () => {
      const [{ a }, other] = [await server.linkCouple(), await server.linkCouple()];
      const { importId } = await send(a, HISTORY);
      assert.equal((await other.a.call('DELETE', `/wallet/imports/${importId}`)).status, 404);
      assert.equal((await items(a, 'expenses')).length, 3);
    });

    test('an opening balance and a pay-in with its repayment come back as such', async () => {
      const { a, b, coupleId } = await server.linkCouple();
      const [opening, payIn, repayment] = [1, 2, 3].map(() => randomUUID());
      const fileWith = (amount) =>
        [
          WALLET_CSV_HEADER.trim(),
          `2027-03-01,repayment,payBack,700,,,Someone,false,${repayment},,${payIn}`,
          `2027-03-01,deposit,payIn,700,,,Someone,false,${payIn},,`,
          `2027-01-01,deposit,correction,${amount},,,Someone,false,${opening},,opening`,
        ].join('\n');
      const payers = JSON.stringify([b.id]);
      assert.deepEqual(counts(await send(a, fileWith(5000), { payers })), [3, 0]);
      assert.deepEqual(counts(await send(a, fileWith(6000))), [0, 2, 'opening_exists']);
      assert.equal((await a.get(`/deposits/${openingBalanceId(coupleId)}`)).corrects, 'opening');
      const [{ payInId, payeeId }] = await items(a, 'repayments');
      assert.equal(payeeId, b.id);
      await a.delete(`/deposits/${payInId}`);
      assert.deepEqual(await items(a, 'repayments'), []);
    });

    test('our own export adds nothing here, and comes back whole in another couple', async () => {
      const [{ a, b, coupleId }, other] = [await server.linkCouple(), await server.linkCouple()];
      const on = '2027-03-01';
      const { id: categoryId } = await a.post('/categories', { name: '交通' });
      await b.post('/deposits', { amount: 30000, on });
      await a.post('/expenses', { amount: 70, on, purpose: 'correction' });
      const spent = { amount: 4000, on, categoryId, ownPocket: true, note: '=1+1' };
      const { id: refundOf } = await b.post('/expenses', spent);
      await b.post('/deposits', { ...spent, amount: 500, purpose: 'refund', refundOf, note: '' });
      await a.post('/repayments', { payeeId: b.id, amount: 1000, on });
      await a.post('/expenses', {
        amount: 900,
        on,
        categoryId: defaultCategoryId(coupleId, 'food'),
      });

      const file = await a.get('/wallet/export');
      assert.deepEqual(counts(await send(b, file)), [0, 6]);
      assert.deepEqual(counts(await send(other.b, file)), [6, 0]);
      assert.deepEqual(counts(await send(other.a, file)), [0, 6]);
      const withoutIds = (text) =>
        text
          .replace(/[\da-f-]{36}/g, 'id')
          .split('\r\n')
          .sort();
      assert.deepEqual(withoutIds(await other.a.get('/wallet/export')), withoutIds(file));
      const { balance, owed } = await other.a.get('/balance');
      assert.equal(balance, await balanceOf(a));
      assert.equal(owed.find(({ userId }) => userId === other.b.id).amount, 2500);
    });
  });
}
