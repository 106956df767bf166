import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_AMOUNT, sumYen } from '../money.js';
import { headlineOf, reportOf as periodReport, spendingByWeek } from './report.js';
import { balanceOf, costWithRefunds, filterEntries } from './totals.js';

const spend = (on, categoryId, amount, more) => ({ on, categoryId, amount, ...more });
const refund = (on, categoryId, amount) => spend(on, categoryId, amount, { purpose: 'refund' });
const reportOf = (month, expenses, deposits = []) => periodReport(month, { expenses, deposits });

test('¥6,000 of food and ¥4,000 of transport are 60% and 40%', () => {
  const report = reportOf('2027-03', [
    spend('2027-03-31', 'transport', 4000),
    spend('2027-03-01', 'food', 2500),
    spend('2027-03-09', 'food', 3500),
    spend('2027-02-28', 'food', 7000),
    spend('2027-04-01', 'food', 999),
  ]);
  assert.equal(report.total, 10_000);
  assert.deepEqual(report.categories, [
    { categoryId: 'food', amount: 6000, percent: 60, change: -1000 },
    { categoryId: 'transport', amount: 4000, percent: 40, change: 4000 },
  ]);
});

test('a category used only in the month before is listed last, with its drop', () => {
  const expenses = [spend('2026-12-24', 'dates', 8000), spend('2027-01-02', 'food', 500)];
  assert.deepEqual(reportOf('2027-01', expenses).categories.at(-1), {
    categoryId: 'dates',
    amount: 0,
    percent: 0,
    change: -8000,
  });
  assert.deepEqual(reportOf('2027-02', expenses).categories, []);
});

test('the trend has six months, across the new year and with the empty ones', () => {
  const expenses = [spend('2026-08-31', 'food', 1), spend('2026-09-01', 'food', 20)];
  assert.deepEqual(
    reportOf('2027-02', expenses).trend.map(({ month, amount }) => `${month} ${amount}`),
    ['2026-09 20', '2026-10 0', '2026-11 0', '2026-12 0', '2027-01 0', '2027-02 0'],
  );
});

test("deposits are the month's own, added up by payer", () => {
  const deposits = [
    { on: '2027-03-01', payerId: 'aki', amount: 10_000 },
    { on: '2027-03-02', payerId: 'ren', amount: 30_000 },
    { on: '2027-03-25', payerId: 'aki', amount: 5000 },
    { on: '2027-02-25', payerId: 'aki', amount: 70_000 },
  ];
  assert.deepEqual(reportOf('2027-03', [], deposits).deposits, [
    { payerId: 'ren', amount: 30_000 },
    { payerId: 'aki', amount: 15_000 },
  ]);
});

test("a hotel paid on April 10 for a May trip is in April's report and in the trip's total", () => {
  const expenses = [
    spend('2027-04-10', 'dates', 24_000, { dateEventId: 'trip' }),
    spend('2027-05-03', 'food', 3000, { dateEventId: 'trip' }),
    spend('2027-05-03', 'food', 800, { dateEventId: null }),
  ];
  assert.equal(reportOf('2027-04', expenses).total, 24_000);
  assert.equal(reportOf('2027-05', expenses).total, 3800);
  const linked = {
    expenses: expenses.slice(0, 2),
    deposits: [refund('2027-05-09', 'dates', 4000)],
  };
  assert.deepEqual(costWithRefunds(linked), { total: 27_000, refunded: 4000, net: 23_000 });
});

test('the balance may go negative', () => {
  assert.equal(balanceOf({ deposits: [{ amount: 1000 }], expenses: [{ amount: 4500 }] }), -3500);
});

test('shares add up to 100, changes to the change in the total, in any order of records', () => {
  const expense = fc.record({
    on: fc.constantFrom('2027-02-10', '2027-03-10'),
    categoryId: fc.constantFrom(...'abcdefghij'),
    amount: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: MAX_AMOUNT })),
  });
  const holds = (expenses) => {
    const report = reportOf('2027-03', expenses);
    const { total, categories, trend } = report;
    fc.pre(total > 0);
    const added = (field) => sumYen(categories.map((row) => ({ amount: row[field] })));
    assert.equal(added('percent'), 100);
    assert.equal(added('change'), total - trend.at(-2).amount);
    for (const row of categories) assert.ok(Math.abs(row.percent - (row.amount * 100) / total) < 1);
    assert.deepEqual(reportOf('2027-03', [...expenses].reverse()), report);
  };
  fc.assert(fc.property(fc.array(expense, { maxLength: 30 }), holds), { seed: 1, numRuns: 300 });
});

test('a refund counts in the month that it arrives, and a category below zero has no share', () => {
  const expenses = [spend('2027-02-20', 'dates', 9000), spend('2027-03-02', 'food', 3000)];
  const deposits = [refund('2027-03-05', 'dates', 4000), refund('2027-03-05', 'food', 500)];
  const report = reportOf('2027-03', expenses, deposits);
  assert.deepEqual([report.total, report.deposits], [-1500, []]);
  assert.deepEqual(report.categories, [
    { categoryId: 'food', amount: 2500, percent: 100, change: 2500 },
    { categoryId: 'dates', amount: -4000, percent: 0, change: -13_000 },
  ]);
  assert.equal(reportOf('2027-02', expenses, deposits).total, 9000);
});

test('the headline of a period under way compares the same days of the one before', () => {
  const days = ['2026-03-10', '2026-03-11', '2027-02-10', '2027-02-28', '2027-03-10', '2027-03-31'];
  const entries = { expenses: days.map((on, index) => spend(on, 'food', 10 ** index)) };
  const change = (period, today) => headlineOf(period, entries, today).change;
  assert.equal(change('2027-03', '2027-03-10'), 10_000 - 100);
  assert.equal(change('2027-03', '2027-03-30'), 10_000 - 1100);
  assert.equal(change('2027-03', '2027-04-01'), 110_000 - 1100);
  assert.equal(change('2027', '2027-03-10'), 11_100 - 1);
});

test('the headline makes no comparison with days in which nothing was spent', () => {
  const entries = { expenses: ['2027-02-20', '2027-03-05'].map((on) => spend(on, 'food', 500)) };
  assert.equal(headlineOf('2027-02', entries, '2027-03-10'), null);
  assert.equal(headlineOf('2027-03', entries, '2027-03-19'), null);
  assert.equal(headlineOf('2027', entries, '2027-03-20'), null);
  assert.equal(headlineOf('2027-03', entries, '2027-03-20').change, 0);
});

test("weeks start on the reader's first weekday, and are cut at the month's ends", () => {
  const starts = (firstWeekday) =>
    spendingByWeek('2027-05', {}, firstWeekday).map(({ from }) => Number(from.slice(8)));
  assert.deepEqual(starts(0), [1, 2, 9, 16, 23, 30]);
  assert.deepEqual(starts(1), [1, 3, 10, 17, 24, 31]);
});

test("a report's parts add up to the change in the balance, for a month and for a year", () => {
  const entry = (...purposes) =>
    fc.record({
      on: fc.constantFrom('2026-12-31', '2027-02-28', '2027-03-01', '2027-03-31', '2028-01-01'),
      amount: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: MAX_AMOUNT })),
      purpose: fc.constantFrom(...purposes),
      categoryId: fc.constantFrom(...'abc'),
      payerId: fc.constantFrom('aki', 'ren'),
      ownPocket: fc.boolean(),
    });
  const wallet = fc.record({
    expenses: fc.array(entry('spending', 'correction'), { maxLength: 20 }),
    deposits: fc.array(entry('payIn', 'refund', 'correction'), { maxLength: 20 }),
  });
  const holds = (entries, period) => {
    const { total, categories, deposits, corrections, trend } = periodReport(period, entries);
    const own = filterEntries(entries, ({ on }) => on.startsWith(period));
    const change = sumYen(own.deposits) - sumYen(own.expenses);
    assert.equal(sumYen(deposits) - sumYen(categories) + corrections, change);
    assert.equal(sumYen(categories), total);
    assert.equal(sumYen(period === '2027' ? trend : spendingByWeek(period, entries, 0)), total);
    const shares = categories.reduce((sum, { percent }) => sum + percent, 0);
    assert.equal(shares, categories.some(({ amount }) => amount > 0) ? 100 : 0);
  };
  const period = fc.constantFrom('2027-03', '2027');
  fc.assert(fc.property(wallet, period, holds), { seed: 2, numRuns: 300 });
});
