/** A month of a household's money, which a restored server gets back from the phones. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { owedTotal } from '@couple-wallet/core/wallet/totals';
import { startServer } from '../../backend/testing/startServer.js';
import { backUp, signInAgain } from '../sync/testing/backups.js';
import { NOW, TODAY, syncPhones, twoPhones } from '../sync/testing/twoPhones.js';

const KINDS = ['deposits', 'expenses', 'repayments', 'categories', 'shares'];

test('corrections, a refund, a pay-in with its repayment and a limit come back once', async (t) => {
  const server = await startServer({ now: NOW });
  const { a, b, phoneA, phoneB, expense, categories } = await twoPhones(t, server);
  t.after(() => server.close());
  await phoneA.change('setOpeningBalance', { amount: -500, on: TODAY, matchedBefore: 0 });
  const bought = await phoneB.save('expenses', null, expense({ amount: 18_900, ownPocket: true }));
  await syncPhones(phoneA, phoneB);
  const restore = await backUp(t, server);

  server.clock.advance(60_000);
  await phoneA.change('setOpeningBalance', { amount: 100_000, on: TODAY, matchedBefore: 0 });
  const refund = { amount: 2000, purpose: 'refund', refundOf: bought.id, ownPocket: true };
  await phoneB.save('deposits', null, expense(refund));
  const payIn = { id: randomUUID(), payeeId: b.id, amount: 10_000, on: TODAY, repaidBefore: 0 };
  await phoneB.change('settleUp', { ...payIn, way: 'asPayIn' });
  await phoneB.save('deposits', payIn.id, { amount: 9000 });
  await phoneB.save('expenses', bought.id, { categoryId: categories.dates });
  await phoneA.save('categories', categories.food, { monthlyLimit: 30_000 });
  await syncPhones(phoneA, phoneB);
  await phoneA.change('matchBank', { bank: 99_560, on: TODAY });
  await syncPhones(phoneA, phoneB);

  const shown = (phone) => ({
    figures: [phone.state.balance, phone.state.totals[owedTotal(b.id)]],
    rows: KINDS.flatMap((kind) => phone.list(kind)).map(
      ({ id, amount, categoryId, monthlyLimit }) => [id, amount, categoryId, monthlyLimit],
    ),
    kept: phone.list('keptChanges'),
  });
  const before = shown(phoneA);
  assert.deepEqual([before.figures, before.kept], [[91_660, 7900], []]);
  await restore();
  await signInAgain(phoneA, a);
  await signInAgain(phoneB, b);
  await syncPhones(phoneA, phoneB);
  assert.deepEqual([shown(phoneA), shown(phoneB)], [before, before]);
});
