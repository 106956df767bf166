import assert from 'node:assert/strict';
import { test } from 'node:test';
import { A, B } from '../records/testing/memoryRecords.js';
import { reportOf } from './report.js';
import { noonOn, walletOn } from './testing/wallet.js';

const on = '2027-03-10';
const minutes = (count) => new Date(Date.parse(noonOn(on)) + count * 60_000).toISOString();
const open = (wallet, amount, options) =>
  wallet.change('setOpeningBalance', { amount, on, matchedBefore: 0 }, options);
const match = (wallet, bank, options, day = on) =>
  wallet.change('matchBank', { bank, on: day }, options);
const entriesOf = (wallet) => ({
  deposits: wallet.all('deposits'),
  expenses: wallet.all('expenses'),
});

test('an opening balance is neither spending nor a pay-in, above or below zero', () => {
  const wallet = walletOn(on);
  for (const amount of [414_990, -3000, 0, 500]) {
    open(wallet, amount);
    const { total, deposits, categories, corrections } = reportOf('2027-03', entriesOf(wallet));
    assert.deepEqual([total, deposits, categories], [0, [], []]);
    assert.deepEqual([corrections, wallet.balance()], [amount, amount]);
  }
});

test('of two opening balances the later stands, whichever arrives first', () => {
  for (const later of [120_000, -5000]) {
    const settings = [
      [100_000, { user: A, at: minutes(-9) }],
      [later, { user: B, at: minutes(-5) }],
    ];
    for (const order of [settings, [...settings].reverse()]) {
      const wallet = walletOn(on);
      for (const [amount, options] of order) open(wallet, amount, options);
      assert.equal(wallet.balance(), later);
    }
  }
});

test('the bank is compared with the balance plus what is owed, without entries dated ahead', () => {
  const wallet = walletOn(on);
  wallet.deposit(100_000);
  wallet.spend(18_900, { ownPocket: true });
  wallet.spend(30_000, { on: '2027-03-27' });
  wallet.spend(700, { on: '2027-03-11', ownPocket: true });
  wallet.save('repayments', null, { payeeId: A.id, amount: 900, on: '2027-04-01' });
  assert.equal(match(wallet, 100_000).result, 0);
  assert.equal(wallet.all('expenses').length + wallet.all('deposits').length, 4);
  const { result, undo } = match(wallet, 99_560);
  assert.deepEqual([result, wallet.balance()], [-440, 49_960]);
  undo();
  assert.equal(wallet.balance(), 50_400);
});

test('both matching offline counts once, on one day or two, in either order', () => {
  for (const secondDay of [on, '2027-03-11']) {
    const matches = [
      [{ user: A, at: minutes(5) }, on],
      [{ user: B, at: `${secondDay}T04:00:00.000Z` }, secondDay],
    ];
    for (const order of [matches, [...matches].reverse()]) {
      const wallet = walletOn(on);
      wallet.deposit(50_000);
      wallet.goTo('2027-03-12');
      for (const [options, day] of order) match(wallet, 48_000, options, day);
      assert.equal(wallet.balance(), 48_000);
    }
  }
});

test('a match that arrives late does not cancel what was spent after it', () => {
  const wallet = walletOn(on);
  wallet.deposit(50_000, {}, { at: minutes(-60) });
  wallet.spend(1000, {}, { user: B });
  match(wallet, 48_000, { at: minutes(-30) });
  assert.equal(wallet.balance(), 47_000);
});

test('a second match on a day replaces the first, and a huge difference is refused', () => {
  const wallet = walletOn(on);
  match(wallet, 3000);
  match(wallet, -200);
  assert.deepEqual([wallet.balance(), wallet.all('deposits').length], [-200, 0]);
  assert.throws(() => match(wallet, 10_000_000), { code: 'difference_too_large' });
});

test('an opening balance set without seeing a match is not added on top of it', () => {
  const wallet = walletOn(on);
  match(wallet, 100_000, { user: B });
  assert.throws(() => open(wallet, 100_000), { code: 'matched_meanwhile' });
});
