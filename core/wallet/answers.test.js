/** Limits, search, shops, the trace of a change, and the CSV file. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { cellToText } from '../csv.js';
import { A, B } from '../records/testing/memoryRecords.js';
import { changesSince, recentRows } from './activity.js';
import { writeWalletCsv } from './csv.js';
import { listEntries } from './entries.js';
import { limitsOf, passedLimits } from './limits.js';
import { searchEntries } from './search.js';
import { recentShops } from './shops.js';
import { DATES, FOOD, noonOn, walletOn } from './testing/wallet.js';
import { summarise } from './totals.js';

const today = '2027-03-22';
const entriesOf = (wallet) => ({
  deposits: wallet.all('deposits'),
  expenses: wallet.all('expenses'),
  repayments: wallet.all('repayments'),
});

test('a limit counts spending less refunds, and shares what is left over the days left', () => {
  const wallet = walletOn(today);
  wallet.save('categories', FOOD, { monthlyLimit: 30_000 });
  wallet.save('categories', DATES, { monthlyLimit: 5000 });
  wallet.spend(25_000);
  wallet.deposit(5005, { purpose: 'refund', categoryId: FOOD });
  wallet.spend(5000, { categoryId: DATES });
  wallet.spend(9999, { purpose: 'correction' });
  const limited = { settings: { monthlyLimit: 24_000 }, categories: wallet.all('categories') };
  const limits = limitsOf(limited, entriesOf(wallet), today);
  assert.deepEqual(Object.fromEntries(limits.map(({ id, left, perDay }) => [id, [left, perDay]])), {
    month: [-995, 0],
    [FOOD]: [10_005, 1000],
    [DATES]: [0, 0],
  });
  assert.deepEqual(passedLimits(limits), [limits[0]]);
});

test('search finds by words, amount, category and payer, and its total is net of refunds', () => {
  const wallet = walletOn(today);
  wallet.spend(1280, { note: 'ローソン 渋谷', on: '2019-05-01' });
  wallet.spend(450, { note: 'ﾛｰｿﾝ', payerId: B.id });
  wallet.spend(8000, { note: 'Sushi', categoryId: DATES });
  wallet.deposit(280, { note: 'ローソン', purpose: 'refund', categoryId: FOOD });
  const labelOf = (kind, { categoryId }) => (categoryId === DATES ? 'Dates' : 'Food');
  const spent = (query) => summarise(searchEntries(entriesOf(wallet), query, labelOf)).spent;
  assert.equal(spent({ words: 'ろーそん' }), 1450);
  assert.equal(spent({ words: '渋谷　ローソン' }), 1280);
  assert.equal(spent({ words: '¥1,280' }), 1280);
  assert.equal(spent({ words: 'DATES sushi' }), 8000);
  assert.equal(spent({ words: '.*' }), 0);
  assert.equal(spent({ least: 450, most: 1280 }), 1730);
  assert.equal(spent({ categoryId: FOOD, payerId: A.id }), 1000);
});

test('shops come most visited first, with the category of the last visit', () => {
  const wallet = walletOn(today);
  wallet.spend(1, { note: 'Aeon', on: '2027-03-01' });
  wallet.spend(1, { note: 'AEON ', on: '2027-03-02', categoryId: DATES });
  wallet.spend(1, { note: 'Bakery' });
  wallet.spend(1, { note: ' ' });
  assert.deepEqual(recentShops(wallet.all('expenses')), [
    { note: 'AEON', categoryId: DATES },
    { note: 'Bakery', categoryId: FOOD },
  ]);
});

test('an entry keeps who last changed it, and its earlier amount with who changed that', () => {
  const wallet = walletOn(today);
  const { id } = wallet.spend(11_800);
  assert.equal(wallet.save('expenses', id, { amount: 21_800 }, { user: B }).changedBy, B.id);
  const { changedBy, earlierAmount, amountChangedBy } = wallet.save('expenses', id, { note: 'x' });
  assert.deepEqual([changedBy, earlierAmount, amountChangedBy], [A.id, 11_800, B.id]);
});

test('a change is news from when it arrives, and what only follows from another is none', () => {
  const wallet = walletOn(today);
  const date = wallet.save('events', null, { title: 'Walk' });
  const [changed, deleted] = [1, 2].map((amount) => wallet.spend(amount));
  wallet.spend(3, { dateEventId: date.id });
  const lookedAt = new Date(wallet.now).toISOString();
  wallet.remove('events', date.id);
  wallet.save('expenses', changed.id, { amount: 10 });
  wallet.remove('expenses', deleted.id);
  wallet.spend(4, { on: '2026-01-01' }, { at: noonOn('2027-03-01') });
  const entries = entriesOf(wallet);
  const expenses = [...entries.expenses, wallet.read().find('expenses', deleted.id)];
  const marked = changesSince({ ...entries, expenses }, lookedAt);
  const told = (rows) => rows.map(({ entry, mark }) => `${entry.amount} ${mark}`);
  assert.deepEqual(told(marked), ['4 added', '2 deleted', '10 changed']);
  assert.deepEqual(told(recentRows(marked.slice(2), entries, today)), [
    '10 changed',
    '3 undefined',
    '4 undefined',
  ]);
});

test('the CSV file has every entry, and no typed text in it can run as a formula', () => {
  const wallet = walletOn(today);
  const note = '=HYPERLINK("x"),\n;寿司';
  wallet.spend(1280, { note, ownPocket: true, on: '2027-03-01' });
  wallet.save('repayments', null, { payeeId: A.id, amount: 280, on: '2027-03-02' });
  wallet.change('setOpeningBalance', { amount: -5, on: today, matchedBefore: 0 });
  const file = writeWalletCsv(entriesOf(wallet), { category: () => '+1', member: () => '@Aoi' });
  const { data } = Papa.parse(file, { header: true, skipEmptyLines: true });
  assert.ok(file.startsWith('\ufeff'));
  assert.deepEqual(
    data.map((row) => [row.kind, row.purpose, row.amount, row.ownPocket, row.relatedId].join()),
    [
      'expense,spending,1280,true,',
      'repayment,payBack,280,false,',
      'expense,correction,5,false,opening',
    ],
  );
  assert.ok(data.flatMap(Object.values).every((cell) => !/^[=+\-@]/.test(cell)));
  assert.equal(cellToText(data[0].note), note);
});

test('a list cut short is the start of the whole one, and ends with a whole day', () => {
  const expenses = Array.from({ length: 300 }, (_, index) => ({
    id: String(index),
    on: `2027-03-${String(1 + ((index * index) % 28)).padStart(2, '0')}`,
    updatedAt: noonOn(today),
  }));
  const all = listEntries({ expenses });
  for (const length of [1, 3, 60, 299, 300, 400]) {
    const { on } = (all[length - 1] ?? all.at(-1)).entry;
    assert.deepEqual(
      listEntries({ expenses }, length),
      all.filter(({ entry }) => entry.on >= on),
    );
  }
});
