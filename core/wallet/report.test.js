import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { totalOf } from '../calendar/edits.js';
import { MAX_AMOUNT, sumYen } from '../money.js';
import { monthlyReport } from './report.js';
import { balanceOf } from './totals.js';

const spend = (on, categoryId, amount, more) => ({ on, categoryId, amount, ...more });
const reportOf = (month, expenses, deposits = []) => monthlyReport(month, { expenses, deposits });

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
  const expensesOf = (id) => expenses.filter(({ dateEventId }) => dateEventId === id);
  assert.equal(totalOf({ events: [], expensesOf }, { id: 'trip' }), 27_000);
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
