/** Own pocket, refunds, rent, paying in, limits and the partner's changes, in a browser. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { choose, control, field, press, sheetsGone, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const TODAY = '2027-03-10';

let world;
before(async () => (world = await startWorld({ now: `${TODAY}T03:00:00Z` })));
after(() => world.close());

async function save(phone) {
  await press(phone, 'Save');
  await sheetsGone(phone);
}

test('own pocket is owed, paid back in part, counted as a pay-in, refunded and settled', async (t) => {
  const { a, b } = await world.linkCouple();
  const [phone, partner] = await Promise.all([a, b].map((user) => world.openPhone(t, { user })));
  await press(phone, 'Add expense');
  await type(phone, 'Amount', '18000');
  await press(phone, 'Plus');
  await phone.page.keyboard.type('900');
  await phone.sees('= ¥18,900');
  await choose(phone, 'Dates');
  await type(phone, 'Note', 'Concert');
  await choose(phone, 'Paid from own pocket', 'switch');
  await save(phone);

  await Promise.all([partner.sees('The wallet owes Aoi ¥18,900'), partner.sees('Added by Aoi')]);
  await press(partner, 'Pay back');
  await type(partner, 'Amount', '10000');
  await save(partner);
  await phone.sees('The wallet owes Aoi ¥8,900');
  await control(phone, 'button', 'Count as my pay-in').dblclick();
  await partner.seesNo(/^The wallet owes/);

  await press(partner, /Concert/);
  await press(partner, 'Add refund');
  await partner.sees(/^It lowers its category/);
  await type(partner, 'Amount', '2000');
  await save(partner);
  await phone.sees('Aoi owes the wallet ¥2,000');
  await press(phone, 'Settle up');
  await save(phone);
  await partner.seesNo(/owes the wallet/);

  const { total, deposits } = await a.get('/report');
  assert.deepEqual([total, deposits], [16_900, [{ payerId: a.id, amount: 8900 }]]);
  assert.equal((await a.get('/balance')).balance, -8000);
});

test('offline: an opening balance, past rent, the bank, paying in, search and the export', async (t) => {
  const { a } = await world.linkCouple();
  await a.post('/shares', { payerId: a.id, amount: 50_000 });
  await a.post('/deposits', { amount: 20_000, on: '2027-02-26' });
  const phone = await world.openPhone(t, { user: a, installed: true });
  await phone.sees('¥20,000 of ¥50,000 paid');
  await phone.goOffline();
  await press(phone, 'Pay in ¥30,000');
  await phone.seesNo('Paying in for Mar 25');

  await phone.openTab('Wallet');
  await press(phone, 'Recurring');
  await press(phone, 'Add recurring entry');
  await type(phone, 'Amount', '90000');
  await choose(phone, 'Other');
  await type(phone, 'Note', 'Rent');
  await type(phone, 'First day', '2027-01-27');
  await press(phone, 'Save');
  await phone.sees('Starting there adds 2 past entries, ¥180,000 in all.');
  await press(phone, 'Add 2 past entries');
  await phone.sees('Mar 27');
  await press(phone, 'Pause Rent');
  await control(phone, 'button', 'Resume Rent').waitFor();
  await press(phone, 'Close');
  await sheetsGone(phone);

  await press(phone, 'More');
  await press(phone, /^Opening balance/);
  await type(phone, 'Amount', '200000');
  await press(phone, 'Save');
  await press(phone, /^Match my bank/);
  await type(phone, 'In the bank today', '69,560');
  await phone.sees(/^Saving adds a correction of -¥440/);
  await press(phone, 'Save');
  const download = phone.page.waitForEvent('download');
  await press(phone, /^Export as CSV/);
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  assert.equal(lines.length, 7);
  assert.match(lines[1], /^2027-01-27,expense,spending,90000,Other,Rent,Aoi,false,/);
  await press(phone, 'Close');
  await sheetsGone(phone);

  await press(phone, 'Search');
  await field(phone, 'Shop, category or amount').fill('ＲＥＮＴ');
  await Promise.all([phone.sees('2 entries'), phone.sees('¥180,000')]);

  await phone.goOnline();
  await phone.seesNo('Offline – changes will sync.');
  while ((await a.get('/balance')).balance !== 69_560) await phone.page.waitForTimeout(100);
  const { total, deposits, corrections } = await a.get('/report');
  assert.deepEqual([total, deposits[0].amount, corrections], [0, 30_000, 199_560]);
});

test("Home marks the partner's changes until the next look, and tells of a passed limit", async (t) => {
  const { a, b, categories } = await world.linkCouple();
  const spend = (amount, note) =>
    a.post('/expenses', { amount, note, on: TODAY, categoryId: categories.food });
  const [dinner, bread] = [await spend(11_800, 'Dinner'), await spend(300, 'Bread')];
  await a.patch(`/categories/${categories.food}`, { monthlyLimit: 22_000 });
  const phone = await world.openPhone(t, { user: a });
  await phone.sees('Dinner');
  await b.patch(`/expenses/${dinner.id}`, { amount: 21_800 });
  await b.delete(`/expenses/${bread.id}`);
  await Promise.all([phone.sees('Changed by Ben · was ¥11,800'), phone.sees('Deleted by Ben')]);
  await press(phone, /Dinner/);
  await phone.sees('Ben changed the amount from ¥11,800 to ¥21,800.');
  await press(phone, 'Close');
  await sheetsGone(phone);

  await phone.openTab('Wallet');
  await phone.openTab('Home');
  await Promise.all([phone.seesNo('Deleted by Ben'), phone.seesNo(/^Changed by/)]);

  await press(phone, 'Add expense');
  await type(phone, 'Amount', '500');
  await choose(phone, 'Dinner', 'checkbox');
  await save(phone);
  await phone.sees(/Expense of ¥500 saved/);
  await phone.sees('Spending on Food is ¥300 over its limit.');
  await press(phone, 'See limits');
  await phone.sees('¥22,300 of ¥22,000 this month');
});
