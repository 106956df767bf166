/** Own plans, trips, surprises and shared checklists in a browser, as both partners. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { choose, storedText } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';
import { NOW, openDates } from './testing/calendar.js';

const world = await startWorld({ now: NOW });
after(() => world.close());

test('a surprise trip with a plan reaches the partner only when it is revealed', async (t) => {
  const { a, b } = await world.linkCouple();
  const [planner, partner] = await Promise.all([a, b].map((user) => openDates(world, t, { user })));
  await planner.cell('2027-05-14').click();
  await planner.press('Add date');
  await planner.type('Title', 'Hakone');
  await planner.press('Several days');
  await planner.sheet('Add date').getByTestId('day-2027-05-15').click();
  await planner.press('Surprise');
  await planner.checkAccess();
  await planner.leave('Add date', 'Save');
  await planner.press(/^Hakone/);
  await planner.sees(/It is revealed after Sat, May 15\.$/);
  await planner.press(/^Add to the plan/);
  await planner.type('Title', 'Ropeway');
  await planner.type('Memo', 'Book at https://example.com/rope or 0460-85-1234');
  await planner.sees(/can’t see this, as it is part of a surprise trip/);
  await planner.seesNo(/^Overlaps/);
  await planner.leave('Add date', 'Save');
  await planner.press('Add expense');
  await planner.sees(/will see this expense/);
  await planner.type('Amount', '30000');
  await planner.leave('Add expense', 'Save');
  await planner.checkAccess();

  await partner.daySays('2027-05-14', 'A surprise');
  await partner.openDate('2027-05-14', 'A surprise');
  await partner.page.getByTestId('date-total').getByText('¥30,000').waitFor();
  await partner.checkAccess();
  await partner.press('Move to another day');
  await partner.cell('2027-05-21').click();
  await planner.sees('Fri, May 21');
  assert.doesNotMatch(await storedText(partner), /Hakone|Ropeway/);

  await planner.press('Reveal now');
  await planner.leave(/^Reveal it to/, 'Reveal now');
  await partner.press('Move to another day');
  await partner.cell('2027-05-28').click();
  await partner.press('Move the trip and its plan');
  await partner.sees('Fri, May 28');
  await partner.press(/^Ropeway/);
  const links = await partner.sheet('Ropeway').getByRole('link').all();
  assert.deepEqual(await Promise.all(links.map((link) => link.getAttribute('href'))), [
    'https://example.com/rope',
    'tel:0460851234',
  ]);
  await partner.checkAccess();
});

test('an own plan is not the next date, clashes by name, and a stay says when it ends', async (t) => {
  const { a, b } = await world.linkCouple();
  await b.post('/events', {
    title: 'Inn',
    startsAt: '2027-05-08T09:00:00Z',
    endsAt: '2027-05-09T02:00:00Z',
  });
  const phone = await openDates(world, t, { user: a });
  await phone.cell('2027-05-07').click();
  await phone.press('Add date');
  for (const label of ['Title', 'Place', 'Memo']) await phone.type(label, 'x'.repeat(501));
  await phone.press('Save');
  for (const most of [40, 80, 500]) await phone.sees(new RegExp(`\\b${most} characters`));
  for (const label of ['Title', 'Place', 'Memo']) await phone.type(label, 'Dentist');
  await choose(phone, 'Aoi');
  await phone.leave('Add date', 'Save');
  await phone.press('Add date');
  await phone.sees('Overlaps with “Dentist” (Aoi · Fri, May 7).');
  await phone.leave('Add date', 'Close');
  await phone.cell('2027-05-09').click();
  await phone.sees(/^Until 11:00\sAM$/);
  await phone.openTab('Home');
  await phone.sees('Inn');
  await phone.seesNo('Dentist');
});

test('a form that was open meanwhile keeps the partner’s items, and ending a repeat has a count and Undo', async (t) => {
  const { a, b } = await world.linkCouple();
  const checklist = [{ text: 'Water', done: false }];
  const { id } = await a.post('/events', {
    title: 'Run',
    startDay: '2027-05-01',
    repeat: 'FREQ=WEEKLY;COUNT=5',
    checklist,
  });
  const phone = await openDates(world, t, { user: b });
  await phone.openDate('2027-05-15', 'Run');
  await phone.press('Edit');
  await a.patch(`/events/${id}`, { checklist: [...checklist, { text: 'Towel', done: false }] });
  await phone.page.getByText('Towel').waitFor({ state: 'attached' });
  await phone.type('Item 2', 'Cap');
  await phone.press('Save');
  await phone.press('All of them');
  for (const name of ['Water', 'Towel', 'Cap'])
    await phone.page.getByRole('checkbox', { name }).waitFor();

  await phone.press('Edit');
  await phone.page
    .getByRole('combobox', { name: 'Repeat' })
    .selectOption({ label: 'Does not repeat' });
  await phone.press('Save');
  await phone.sees(/“This and the following” removes 2 dates\.\s+“All of them” removes 3 dates\./);
  await phone.press('All of them');
  await phone.sheet('Edit date').waitFor({ state: 'detached' });
  await phone.leave('Run', 'Close');
  await phone.daySays('2027-05-22', '');
  await phone.daySays('2027-05-01', 'Run');
  await phone.press('Undo');
  await phone.daySays('2027-05-22', 'Run');
});

test('one tap makes an expense a date with that cost, and Undo takes both back', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  const dinner = { amount: 8400, on: '2027-05-05', categoryId: categories.food, note: 'Sushi' };
  await b.post('/expenses', dinner);
  const phone = await openDates(world, t, { user: a, tab: 'Wallet' });
  await phone.press(/^Sushi/);
  await phone.leave('Edit expense', 'Make this a date');
  await phone.openTab('Dates');
  await phone.openDate('2027-05-05', 'Sushi');
  await phone.page.getByTestId('date-total').getByText('¥8,400').waitFor();
  await phone.leave('Sushi', 'Close');
  await phone.press('Undo');
  await phone.daySays('2027-05-05', 'Children.s Day');
  await phone.openTab('Wallet');
  await phone.press(/^Sushi/);
  await phone.sees('Make this a date');
});
