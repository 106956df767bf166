/** The Wallet tab, its form and the report, in a browser. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { formatYen } from '../../core/money.js';
import {
  checkBothSchemes,
  choose,
  field,
  pick,
  press,
  reportRows,
  sheetsGone,
  type,
} from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

let world;
// March 31 in Los Angeles, and already April 1 in the couple's Tokyo.
before(async () => (world = await startWorld({ now: '2027-03-31T20:00:00Z' })));
after(() => world.close());

async function openWallet(t, user, options) {
  const phone = await world.openPhone(t, { user, ...options });
  await phone.openTab('Wallet');
  return phone;
}

const save = async (phone) => {
  await press(phone, 'Save');
  await sheetsGone(phone);
};

test('the whole form: limits, a linked date, a payer, then edit, delete and undo', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  const trip = await a.post('/events', {
    title: 'Kyoto',
    startDay: '2027-05-03',
    endDay: '2027-05-05',
  });
  const phone = await openWallet(t, a, { timezone: 'America/Los_Angeles' });
  const partner = await openWallet(t, b);
  await phone.sees('No records this month.');
  await phone.checkAccess();

  await press(phone, 'Add a record');
  assert.equal(await field(phone, 'Day').inputValue(), '2027-04-01');
  await type(phone, 'Amount', '10,000,000');
  await type(phone, 'Note', 'x'.repeat(101));
  await press(phone, 'Save');
  for (const error of [/from ¥1 to ¥9,999,999/, 'This is required.', /100 characters/])
    await phone.sees(error);
  await phone.checkAccess();

  await type(phone, 'Amount', '￥２４，０００');
  await type(phone, 'Note', 'Hotel');
  await choose(phone, 'Dates');
  await type(phone, 'Day', '2028-04-02');
  await press(phone, 'Save');
  await phone.sees(/no more than a year ahead/);

  await type(phone, 'Day', '2027-04-10');
  await pick(phone, 'Paid by', 'Ben');
  await pick(phone, 'Linked date', 'May 3 · Kyoto');
  await save(phone);
  await Promise.all([
    partner.sees('Hotel'),
    partner.sees('Dates · Ben'),
    partner.sees('Dated ahead'),
  ]);
  await partner.sees('Includes -¥24,000 dated ahead');
  const [{ id, amount, on, payerId, categoryId, dateEventId }] = (await b.get('/expenses')).items;
  assert.deepEqual(
    [amount, on, payerId, categoryId, dateEventId],
    [24_000, '2027-04-10', b.id, categories.dates, trip.id],
  );
  const balance = partner.page.getByText('-¥24,000', { exact: true }).filter({ visible: true });
  assert.equal(await balance.evaluate((text) => getComputedStyle(text).color), 'rgb(183, 28, 28)');

  // An edit leaves alone what the partner changed while the form was open.
  await press(phone, /Hotel/);
  await type(phone, 'Amount', '26000');
  await b.patch(`/expenses/${id}`, { note: 'Ryokan' });
  await save(phone);
  await Promise.all([partner.sees('-¥26,000'), partner.sees('Ryokan')]);

  await press(phone, /Ryokan/);
  await press(phone, 'Delete');
  await partner.sees('No records this month.');
  await press(phone, 'Undo');
  await partner.sees('Ryokan');
  assert.equal((await b.get(`/events/${trip.id}`)).total, 26_000);
});

test('a new entry keeps its amount when its type changes, and the list turns to its month', async (t) => {
  const { a, categories } = await world.linkCouple();
  for (const [on, note] of [
    ['2027-02-03', 'first'],
    ['2027-02-20', 'second'],
    ['2027-02-20', 'third'],
  ]) {
    await a.post('/expenses', { amount: 100, on, note, categoryId: categories.food });
  }
  const phone = await openWallet(t, a, { colorScheme: 'dark' });
  await press(phone, 'Add a record');
  await type(phone, 'Amount', '50000');
  await pick(phone, 'Type', 'Deposit');
  await type(phone, 'Day', '2027-02-10');
  await type(phone, 'Note', 'salary');
  await phone.checkAccess();
  await save(phone);
  await Promise.all([phone.sees('February 2027'), phone.sees('+¥50,000')]);
  const notes = phone.page.getByText(/^(first|second|third|salary)$/).filter({ visible: true });
  assert.deepEqual(await notes.allTextContents(), ['third', 'second', 'salary', 'first']);
  await phone.sees('Spent ¥200');
  await phone.checkAccess();
});

test('offline, the report agrees with GET /report', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  const spend = (on, name, amount) => ({
    kind: 'expenses',
    fields: { on, amount, categoryId: categories[name] },
  });
  await world.seed(a, [
    spend('2026-11-30', 'food', 900),
    spend('2027-03-31', 'dates', 8000),
    spend('2027-03-02', 'food', 1500),
    ...['food', 'transport', 'other'].map((name) => spend('2027-04-01', name, 1000)),
    { kind: 'deposits', fields: { on: '2027-04-01', amount: 30_000, payerId: b.id } },
  ]);
  const report = await a.get('/report?month=2027-04');
  const phone = await openWallet(t, a, { installed: true });
  await phone.sees('+¥30,000');
  await phone.goOffline();
  await press(phone, 'Report');

  const rows = await reportRows(phone);
  assert.deepEqual(
    rows.map(([name, ...figures]) => [categories[name.toLowerCase()], ...figures]),
    report.categories.map(({ categoryId, amount, percent, change }) => [
      categoryId,
      formatYen(amount),
      `${percent}%`,
      formatYen(change, { signed: true }),
    ]),
  );
  assert.deepEqual(
    rows.map((row) => row[2]),
    ['34%', '33%', '33%', '0%'],
  );
  await field(phone, 'Aoi ¥0; Ben ¥30,000').waitFor();
  await field(phone, /^November 2026 ¥900; .*March 2027 ¥9,500; April 2027 ¥3,000$/).waitFor();
  await checkBothSchemes(phone);

  await press(phone, 'Next month');
  await phone.sees('No records this month.');
});
