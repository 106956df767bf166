/** The eleven acceptance checks, through the screens of two phones against the real server. */
import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import {
  addEntry,
  choose,
  press,
  reportRows,
  sheetsGone,
  type,
  upcomingReminders,
} from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const inTokyo = (time) => `2027-${time}:00+09:00`;
const LINK_SCREEN = 'Link with your partner';
const OFFLINE = 'Offline – changes will sync.';

let world;
before(async () => (world = await startWorld()));
beforeEach(() => world.setTime(inTokyo('03-10T06:00')));
after(() => world.close());

const openPhones = (t, ...users) => Promise.all(users.map((user) => world.openPhone(t, { user })));

async function coupleWithThreeStarts() {
  const couple = await world.linkCouple();
  for (const day of ['2027-01-01', '2027-01-29', '2027-02-26']) {
    await couple.a.post('/logs', { day, periodFlag: 'start' });
  }
  return couple;
}

async function twoPeopleWithACode(t) {
  const users = [
    await world.signUp({ displayName: 'Aoi' }),
    await world.signUp({ displayName: 'Ben' }),
  ];
  const [a, b] = await openPhones(t, ...users);
  await press(a, 'Create code');
  await a.sees('Waiting for partner');
  await press(b, 'Enter code');
  await type(b, 'Invite code', await a.page.getByTestId('invite-code').textContent());
  const statuses = () =>
    Promise.all(users.map(async (user) => (await user.get('/me')).couple?.status));
  return { a, b, statuses };
}

test('1. Invite link', async (t) => {
  const { a, b, statuses } = await twoPeopleWithACode(t);
  await press(b, 'Link');
  await Promise.all([a.sees('Hi, Aoi'), b.sees('Hi, Ben')]);
  assert.deepEqual(await statuses(), ['active', 'active']);
});

test('2. Expired code', async (t) => {
  const { b, statuses } = await twoPeopleWithACode(t);
  await world.setTime(inTokyo('03-11T06:05'));
  await press(b, 'Link');
  await b.sees(/^Code expired/);
  assert.deepEqual(await statuses(), ['pending', undefined]);
});

test('3. Live balance', async (t) => {
  const couple = await world.linkCouple();
  const phones = await openPhones(t, couple.a, couple.b);
  const bothShow = (text, timeout) =>
    Promise.all(
      phones.map(({ page }) =>
        page.getByTestId('balance').getByText(text, { exact: true }).waitFor({ timeout }),
      ),
    );
  await bothShow('¥0');
  await addEntry(phones[0], '30000');
  await addEntry(phones[1], '4500', 'Food');
  await bothShow('¥25,500', 5000);
});

test('4. Monthly report', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  await a.post('/expenses', { amount: 6000, on: '2027-03-01', categoryId: categories.food });
  await b.post('/expenses', { amount: 4000, on: '2027-03-31', categoryId: categories.transport });
  await world.setTime(inTokyo('04-02T12:00'));
  const [phone] = await openPhones(t, a);
  await phone.openTab('Wallet');
  await press(phone, 'Previous month');
  await press(phone, 'Report');
  assert.deepEqual(await reportRows(phone), [
    ['Food', '¥6,000', '60%', '+¥6,000'],
    ['Transport', '¥4,000', '40%', '+¥4,000'],
  ]);
});

test('5. Date total', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  const date = await a.post('/events', { title: 'Aquarium', startsAt: inTokyo('03-10T13:00') });
  for (const amount of [3000, 2200]) {
    await b.post('/expenses', { amount, on: '2027-03-10', categoryId: categories.dates });
  }
  const links = async () => (await b.get('/expenses')).items.map(({ dateEventId }) => dateEventId);
  const [phone, partner] = await openPhones(t, a, b);
  const total = ({ page }) => page.getByTestId('date-total').getByText('¥5,200').waitFor();
  for (const each of [phone, partner]) {
    await each.openTab('Dates');
    await choose(each, 'Agenda');
    await press(each, /^Aquarium/);
  }
  await press(phone, 'Link expenses');
  await choose(phone, /¥3,000/, 'checkbox');
  await choose(phone, /¥2,200/, 'checkbox');
  await press(phone, 'Save');
  await Promise.all([total(phone), total(partner)]);
  assert.deepEqual(await links(), [date.id, date.id]);

  await press(phone, 'Delete');
  await partner.sees('This date is no longer in the calendar.');
  await phone.openTab('Wallet');
  await Promise.all([phone.sees('¥3,000'), phone.sees('¥2,200')]);
  assert.deepEqual(await links(), [null, null]);
});

test('6. Cycle prediction', async (t) => {
  const { a, b } = await coupleWithThreeStarts();
  for (const phone of await openPhones(t, a, b)) {
    await phone.openTab('Health');
    const fact = (name) => phone.page.getByText(name).filter({ visible: true }).first().waitFor();
    await fact(/^Next period\s*Mar 26/);
    await fact(/^Ovulation\s*Mar 12$/);
    await fact(/^Fertile window\s*Mar 7–13$/);
    await phone.sees('Estimate only – not for contraception or diagnosis.');
  }
});

test('7. Partner notice', async (t) => {
  const { a, b } = await coupleWithThreeStarts();
  const [tracker, supporter] = await openPhones(t, a, b);
  const periodNotices = async (phone) =>
    (await upcomingReminders(phone)).filter((text) => text.includes('period'));
  assert.deepEqual(await periodNotices(supporter), [
    "Tue, Mar 23 · 9:00 AM Aoi's period may start soon Around Fri, Mar 26. Estimate only.",
  ]);
  assert.deepEqual(await periodNotices(tracker), []);

  await Promise.all([tracker.openTab('Home'), supporter.openTab('Home')]);
  await world.setTime(inTokyo('03-23T09:01'));
  await supporter.sees('Around Fri, Mar 26. Estimate only.');
  await tracker.seesNo(/period may start/);
});

test('8. Read-only logs', async (t) => {
  const { a, b } = await coupleWithThreeStarts();
  await a.post('/logs', { day: '2027-03-09', mood: 4, basalTemp: 36.55, note: 'Slept well' });
  const [tracker, supporter] = await openPhones(t, a, b);
  const editControls = async ({ page }) =>
    (await page
      .getByRole('button', { name: /^(Log today|Period started|Save|Clear this day|Import)/ })
      .count()) + (await page.getByRole('textbox').count());

  await Promise.all([tracker.openTab('Health'), supporter.openTab('Health')]);
  await Promise.all([tracker.sees('Slept well'), supporter.sees('Slept well')]);
  assert.ok((await editControls(tracker)) > 0);
  assert.equal(await editControls(supporter), 0);

  await press(supporter, /Slept well/);
  await supporter.page
    .getByRole('dialog')
    .getByText(/36\.55/)
    .waitFor();
  assert.equal(await editControls(supporter), 0);
});

test('9. Offline save', async (t) => {
  const { a, b } = await world.linkCouple();
  const [phone, partner] = await Promise.all([
    world.openPhone(t, { user: a, installed: true }),
    world.openPhone(t, { user: b }),
  ]);
  await phone.sees('¥0');
  await partner.openTab('Wallet');
  await phone.goOffline();
  await addEntry(phone, '1200', 'Transport');
  await Promise.all([phone.sees(OFFLINE), phone.sees('-¥1,200')]);
  assert.deepEqual((await b.get('/expenses')).items, []);

  await phone.goOnline();
  await Promise.all([phone.seesNo(OFFLINE), partner.sees('Transport'), partner.sees('-¥1,200')]);
});

test('10. Morning prompt skip', async (t) => {
  const PROMPT = 'How are you today?';
  const couples = [await world.linkCouple(), await world.linkCouple()];
  const [logged, unlogged] = await openPhones(t, couples[0].a, couples[1].a);
  await press(logged, 'Log today');
  await choose(logged, /^Good/);
  await press(logged, 'Save');
  await sheetsGone(logged);
  await Promise.all([upcomingReminders(logged), upcomingReminders(unlogged)]);
  await Promise.all([logged.openTab('Home'), unlogged.openTab('Home')]);

  await world.setTime(inTokyo('03-10T08:01'));
  // The tracker who has not logged shows that the prompt's time has come.
  await unlogged.sees(PROMPT);
  assert.equal(await logged.page.getByText(PROMPT).count(), 0);
  assert.match((await upcomingReminders(logged))[0], /^Thu, Mar 11 · 8:00 AM How are you/);
});

test('11. Unlink', async (t) => {
  const { a, b } = await coupleWithThreeStarts();
  await a.post('/logs', { day: '2027-03-09', note: 'Mine to keep' });
  const [tracker, supporter] = await openPhones(t, a, b);
  await supporter.sees('Hi, Ben');
  await tracker.openTab('Settings');
  await press(tracker, 'Unlink couple');
  await press(tracker, 'Unlink');
  await Promise.all([tracker.sees(LINK_SCREEN), supporter.sees(LINK_SCREEN)]);

  await press(tracker, 'My health log');
  await tracker.sees('Mine to keep');
  assert.equal((await a.get('/logs')).items.length, 4);
  assert.deepEqual((await b.get('/logs')).items, []);
});
