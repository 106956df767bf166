import assert from 'node:assert/strict';
import { test } from 'node:test';
import { A, B } from '../records/testing/memoryRecords.js';
import { closingFor, payInStatus } from './payingIn.js';
import { pairedRepaymentId } from './settling.js';
import { DATES, FOOD, idOf, walletOn } from './testing/wallet.js';

const on = '2027-03-10';
const settle = (wallet, name, args, options) =>
  wallet.change(
    'settleUp',
    { id: idOf(name), payeeId: A.id, on, way: 'payBack', repaidBefore: 0, ...args },
    options,
  );

function owing(amount) {
  const wallet = walletOn(on);
  return { wallet, expense: wallet.spend(amount, { ownPocket: true }) };
}

test('own pocket lowers the balance and is owed; paying back leaves the balance alone', () => {
  const { wallet } = owing(18_900);
  wallet.spend(1000);
  assert.deepEqual([wallet.balance(), wallet.owedTo(A), wallet.owedTo(B)], [-19_900, 18_900, 0]);
  settle(wallet, 'part', { amount: 10_000 });
  assert.deepEqual([wallet.balance(), wallet.owedTo(A)], [-19_900, 8900]);
  settle(wallet, 'rest', { amount: 8900, repaidBefore: 10_000 });
  assert.equal(wallet.owedTo(A), 0);
});

test('a refund after being paid back leaves the partner owing, until they settle', () => {
  const { wallet } = owing(5000);
  settle(wallet, 'all', { amount: 5000 });
  wallet.deposit(2000, { purpose: 'refund', categoryId: FOOD, ownPocket: true });
  assert.equal(wallet.owedTo(A), -2000);
  const back = { amount: 2000, way: 'toWallet', repaidBefore: 5000 };
  settle(wallet, 'back', back);
  assert.deepEqual([wallet.balance(), wallet.owedTo(A)], [-3000, 0]);
  assert.throws(() => settle(wallet, 'again', back, { user: B }), { code: 'settled_meanwhile' });
});

test('a settlement made without seeing another is refused, in either form', () => {
  for (const way of ['payBack', 'asPayIn']) {
    const { wallet } = owing(18_900);
    settle(wallet, 'first', { amount: 18_900 }, { user: B });
    assert.throws(() => settle(wallet, 'second', { amount: 18_900, way }), {
      code: 'settled_meanwhile',
    });
    assert.deepEqual([wallet.balance(), wallet.owedTo(A)], [-18_900, 0]);
  }
});

test('a settlement that is run again, or beside a new expense, counts once', () => {
  const { wallet } = owing(3000);
  wallet.spend(500, { ownPocket: true });
  settle(wallet, 'once', { amount: 3000 });
  settle(wallet, 'once', { amount: 3000 });
  assert.equal(wallet.owedTo(A), 500);
});

test('a pay-in and its repayment are edited, deleted and brought back together', () => {
  const { wallet } = owing(18_900);
  const [payIn, repayment] = [idOf('pair'), pairedRepaymentId(idOf('pair'))];
  const figures = () => [wallet.balance(), wallet.owedTo(A)];
  settle(wallet, 'pair', { amount: 18_900, way: 'asPayIn' });
  assert.deepEqual(figures(), [0, 0]);

  wallet.save('deposits', payIn, { amount: 10_000 });
  assert.deepEqual(figures(), [-8900, 8900]);
  wallet.save('repayments', repayment, { amount: 12_000, on: '2027-03-09' }, { user: B });
  assert.deepEqual(figures(), [-6900, 6900]);
  assert.equal(wallet.get('deposits', payIn).on, '2027-03-09');
  assert.throws(() => wallet.save('deposits', payIn, { purpose: 'correction' }), {
    code: 'paired_entry',
  });

  for (const [kind, id] of Object.entries({ deposits: payIn, repayments: repayment })) {
    const { undo } = wallet.remove(kind, id);
    assert.deepEqual(figures(), [-18_900, 18_900]);
    undo();
    assert.deepEqual(figures(), [-6900, 6900]);
  }
  wallet.remove('repayments', repayment);
  wallet.save('deposits', payIn, { amount: 900 });
  assert.deepEqual(figures(), [-18_000, 18_000]);
});

test('a refund follows its expense to another category, payer and pocket', () => {
  const { wallet, expense } = owing(5000);
  const filing = { categoryId: FOOD, ownPocket: true };
  const { id } = wallet.deposit(2000, { purpose: 'refund', refundOf: expense.id, ...filing });
  wallet.save('expenses', expense.id, { categoryId: DATES, payerId: B.id });
  const { categoryId, payerId } = wallet.get('deposits', id);
  assert.deepEqual([categoryId, payerId], [DATES, B.id]);
  assert.deepEqual([wallet.owedTo(A), wallet.owedTo(B)], [0, 3000]);
});

test('a pay-in on December 26 counts for the January 25 closing, and only pay-ins count', () => {
  assert.equal(closingFor('2026-12-26', 25), '2027-01-25');
  assert.equal(closingFor('2026-12-25', 25), '2026-12-25');
  const paid = (day, amount, more) => ({ on: day, amount, payerId: A.id, ...more });
  const deposits = [
    paid('2026-12-25', 1),
    paid('2026-12-26', 20_000),
    paid('2027-01-25', 5000),
    paid('2027-01-26', 2),
    paid('2027-01-10', 4, { purpose: 'refund' }),
    paid('2027-01-10', 8, { purpose: 'correction' }),
    paid('2027-01-10', 16, { payerId: B.id }),
  ];
  const status = (shares) => payInStatus({ deposits, shares }, A.id, '2027-01-25');
  assert.deepEqual(status([{ payerId: A.id, amount: 30_000 }]), {
    share: 30_000,
    paid: 25_000,
    left: 5000,
    done: false,
  });
  assert.equal(status([]).done, true);
});

test('paying the rest from two phones counts once', () => {
  const wallet = walletOn(on);
  const args = { payerId: A.id, amount: 5000, on, closing: '2027-03-25', paidBefore: 0 };
  wallet.change('payRest', { id: idOf('phone'), ...args });
  assert.throws(() => wallet.change('payRest', { id: idOf('tablet'), ...args }), {
    code: 'paid_meanwhile',
  });
  assert.equal(wallet.balance(), 5000);
});
