/** The Settings tab and reminders inside the app, in a browser. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { addEntry, checkBothSchemes, choose, field, pick, press, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

let world;
before(async () => (world = await startWorld({ now: '2027-03-10T03:00:00Z' })));
after(() => world.close());

async function openSettings(t, user, options) {
  const phone = await world.openPhone(t, { user, ...options });
  await phone.openTab('Settings');
  return phone;
}

const statusOf = async (user) => (await user.call('GET', '/me')).status;

test("name, role, closing day, zone and reminders reach the server and the partner's phone", async (t) => {
  const { a, b, coupleId } = await world.linkCouple();
  const [phone, partner] = await Promise.all([openSettings(t, a), openSettings(t, b)]);
  await partner.sees(/^Aoi is the tracker/);
  await checkBothSchemes(phone);

  await press(phone, /Display name/);
  await type(phone, 'Name', ' ');
  await press(phone, 'Save');
  await phone.sees('This is required.');
  await type(phone, 'Name', 'あおい');
  await press(phone, 'Save');
  await partner.sees('Shared with あおい');

  await choose(phone, 'I track my cycle', 'switch');
  await choose(partner, 'I track my cycle', 'switch');
  await Promise.all([phone.sees(/^Ben is the tracker/), partner.sees('Morning prompt')]);

  await type(phone, 'Period notice time', '07:30');
  await choose(phone, 'Date reminder', 'switch');
  await pick(phone, 'Closing day', 'Day 1 of each month');
  await press(phone, /^Time zone/);
  await type(phone, 'City or country', 'new zealand');
  await checkBothSchemes(phone);
  await choose(phone, /Auckland/);
  await partner.sees('Auckland');

  const { closingDay, timezone } = await b.get(`/settings/${coupleId}`);
  const { dateReminder, periodNoticeTime } = await a.get(`/preferences/${a.id}`);
  assert.deepEqual(
    [closingDay, timezone, dateReminder, periodNoticeTime],
    [1, 'Pacific/Auckland', false, '07:30'],
  );
  assert.deepEqual(
    (await a.get('/me/devices')).items.map(({ platform }) => platform),
    ['web'],
  );
});

test('categories are added, renamed, archived, restored and deleted, in each language', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  await a.post('/expenses', { amount: 500, on: '2027-03-09', categoryId: categories.food });
  const [phone, partner] = await Promise.all([openSettings(t, a), openSettings(t, b)]);
  await pick(partner, 'Language', '日本語');
  await partner.openTab('財布');
  await partner.sees('食費');

  await press(phone, 'Categories');
  await press(phone, 'Food');
  await phone.sees(/^1 entry uses this category/);
  await type(phone, 'Name', 'transport');
  await press(phone, 'Save');
  await phone.sees('There is already a category with this name.');
  await checkBothSchemes(phone);
  await type(phone, 'Name', 'Groceries');
  await press(phone, 'Save');
  await partner.sees('Groceries');

  await press(phone, 'Add category');
  await type(phone, 'Name', 'Cat');
  await press(phone, 'Save');
  await press(phone, 'Archive Groceries');
  await press(partner, '記録を追加');
  const offered = (name, state) => partner.page.getByRole('radio', { name }).waitFor({ state });
  await Promise.all([offered('Cat'), offered('Groceries', 'detached')]);
  await checkBothSchemes(phone);

  await press(phone, 'Restore Groceries');
  await press(phone, 'Cat');
  await press(phone, 'Delete category');
  await Promise.all([offered('Groceries'), offered('Cat', 'detached')]);
});

test('changing the password and signing out other devices end only the other sessions', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await openSettings(t, a);
  await press(phone, 'Change password');
  await type(phone, 'Current password', 'not my password');
  await type(phone, 'New password', 'a fresh password');
  await press(phone, 'Save');
  await field(phone, 'Current password').and(phone.page.locator('[aria-invalid=true]')).waitFor();
  await checkBothSchemes(phone);
  await type(phone, 'Current password', a.password);
  await press(phone, 'Save');
  await phone.sees('Password changed');
  assert.equal(await statusOf(a), 401);

  const { token } = await world.stranger.post('/auth/login', {
    email: a.email,
    password: 'a fresh password',
  });
  await press(phone, 'Sign out other devices');
  await press(phone, 'Sign them out');
  await phone.sees('Your other devices were signed out');
  assert.equal(await statusOf(world.client(token)), 401);
});

test('signing out asks first while a write is unsent', async (t) => {
  const { a, b } = await world.linkCouple();
  const [phone, partner] = await Promise.all([
    world.openPhone(t, { user: a, installed: true }),
    world.openPhone(t, { user: b }),
  ]);
  await phone.sees('¥0');
  await phone.goOffline();
  await addEntry(phone, '7000');
  await phone.openTab('Settings');
  await press(phone, 'Sign out');
  await phone.sees(/^1 change is only on this device/);
  await press(phone, 'Cancel');
  await phone.goOnline();
  await Promise.all([partner.sees('¥7,000'), phone.seesNo('Offline – changes will sync.')]);
  await press(phone, 'Sign out');
  await phone.sees('Sign in');
});

test('deleting the account offers the export, asks for the password, and frees the partner', async (t) => {
  const { a, b } = await world.linkCouple();
  await a.post('/logs', { day: '2027-03-09', note: 'Take me along' });
  const [phone, partner] = await Promise.all([openSettings(t, a), world.openPhone(t, { user: b })]);
  await press(phone, 'Delete account');
  await phone.sees('You and Ben both lose the shared wallet and dates at once.');
  await checkBothSchemes(phone);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    press(phone, 'Export my data first'),
  ]);
  assert.match(await readFile(await download.path(), 'utf8'), /Take me along/);

  await press(phone, 'Delete my account');
  await phone.sees('This is required.');
  await type(phone, 'Your password', a.password);
  await press(phone, 'Delete my account');
  await Promise.all([phone.sees('Sign in'), partner.sees('Link with your partner')]);
  assert.equal(await statusOf(a), 401);
});

test('reminders that fell due while the app was closed wait on Home, and only once', async (t) => {
  const { a, b } = await world.linkCouple();
  await a.post('/events', { title: 'Picnic', place: 'Ueno', startsAt: '2027-03-24T03:00:00Z' });
  const phone = await openSettings(t, b);
  await press(phone, 'Upcoming reminders');
  await phone.sees('Coming up: Picnic');
  await checkBothSchemes(phone);

  await phone.page.goto('about:blank');
  await world.setTime('2027-03-24T07:00:00+09:00');
  await phone.page.goto(world.url);
  await Promise.all([phone.sees('Coming up: Picnic'), phone.sees('Time to pay in')]);
  await checkBothSchemes(phone);

  await press(phone, 'Open: Coming up: Picnic');
  await phone.page.getByRole('dialog').getByText('Ueno').first().waitFor();
  await phone.page.reload();
  await phone.sees('Time to pay in');
  await phone.seesNo('Coming up: Picnic');

  await addEntry(phone, '30000');
  await phone.seesNo('Time to pay in');
});
