/** Planning dates in a browser, as both partners. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startWorld } from '../testing/world.js';
import { NOW, openDates } from './testing/calendar.js';

const world = await startWorld({ now: NOW });
after(() => world.close());

const LOS_ANGELES = 'America/Los_Angeles';

test('a trip planned offline gets a budget and expenses, and Undo restores their links', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  await a.post('/deposits', { amount: 100_000, on: '2027-05-01' });
  const hotel = { amount: 32_000, on: '2027-04-10', categoryId: categories.other, note: 'Hotel' };
  await b.post('/expenses', hotel);
  const phone = await openDates(world, t, { user: a, installed: true });
  await phone.cell('2027-05-14').click();
  await phone.goOffline();

  await phone.press('Add date');
  await phone.press('Several days');
  await phone.sheet('Add date').getByTestId('day-2027-05-16').click();
  await phone.press('Budget');
  await phone.type('Title', 'Hakone');
  await phone.type('Budget', 'lots');
  await phone.press('Save');
  await phone.sees('Enter a number.');
  await phone.type('Budget', '５０，０００円');
  await phone.press('Checklist');
  await phone.type('Item 1', 'Book the train');
  await phone.checkAccess();
  await phone.leave('Add date', 'Save');

  await phone.openDate('2027-05-15', 'Hakone');
  await phone.page.getByRole('checkbox', { name: 'Book the train' }).click();
  await phone.press('Link expenses');
  await phone.page.getByRole('checkbox', { name: /Hotel/ }).click();
  await phone.leave('Link expenses', 'Save');
  await phone.press('Add expense');
  await phone.type('Amount', '9800');
  await phone.leave('Add expense', 'Save');
  await phone.sees('¥8,200 left of the ¥50,000 budget');
  await phone.leave('Hakone', 'Delete');
  await phone.daySays('2027-05-15', '');
  await phone.press('Undo');
  await phone.sees('¥58,200 now, less ¥8,200 of budgets');

  await phone.goOnline();
  const partner = await openDates(world, t, { user: b, colorScheme: 'dark' });
  await partner.daySays('2027-05-16', 'Hakone');
  await partner.checkAccess();
  await partner.openDate('2027-05-16', 'Hakone');
  await partner.page.getByTestId('date-total').getByText('¥41,800').waitFor();
  await partner.page.getByRole('checkbox', { name: 'Book the train', checked: true }).waitFor();
  await partner.sees('Added by Aoi');
  await partner.checkAccess();
});

test('a repeat is edited for this one, for the following and for all', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await openDates(world, t, { user: a });
  await phone.cell('2027-05-08').click();
  await phone.press('Add date');
  await phone.type('Title', 'Run');
  await phone.type('Start time', '09:00');
  await phone.press('Repeat');
  await phone.leave('Add date', 'Save');

  async function edit(day, title, [label, text], scope) {
    await phone.openDate(day, title);
    await phone.press('Edit');
    await phone.type(label, text);
    await phone.press('Save');
    await phone.press(scope);
    await phone.sheet('Edit date').waitFor({ state: 'detached' });
    await phone.leave(label === 'Title' ? text : title, 'Close');
  }
  await edit('2027-05-15', 'Run', ['Title', 'Race'], 'Only this one');
  await edit('2027-05-29', 'Run', ['Start time', '07:00'], 'This and the following');
  await edit('2027-05-22', 'Run', ['Title', 'Jog'], 'All of them');
  await phone.openDate('2027-06-05', 'Jog');
  await phone.sees('Weekly on Saturday');
  const lastWrite = phone.page.waitForResponse((reply) =>
    /"deleteDate"/.test(reply.request().postData()),
  );
  await phone.press('Delete');
  await phone.press('Only this one');
  await lastWrite;

  const { items } = await a.get('/events?from=2027-05-01&to=2027-06-12');
  assert.deepEqual(
    items.map(({ title, startsAt }) => `${title} ${startsAt.slice(5, 13)}`),
    ['Jog 05-08T00', 'Race 05-15T00', 'Jog 05-22T00', 'Jog 05-28T22', 'Jog 06-11T22'],
  );
});

test('an anniversary counts its years, and Home counts the days together', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await openDates(world, t, { user: a });
  await phone.press('Add date');
  await phone.type('Title', 'First date');
  await phone.press('Anniversary');
  await phone.press(/^Day: /);
  await phone.press('May 2027');
  for (let years = 0; years < 3; years += 1) await phone.press('Previous year');
  await phone.press('May');
  await phone.cell('2024-05-12').click();
  await phone.leave('Add date', 'Save');

  await phone.press('Calendar options');
  await phone.type('Together since', '2024-08-22');
  await phone.checkAccess();
  await phone.leave('Calendar options', 'Close');
  await phone.daySays('2027-05-19', '1,000 days together');
  await phone.daySays('2027-05-05', "Children's Day");
  await phone.openTab('Home');
  await phone.sees('3rd anniversary');
  await phone.sees('In 6 days');
  await phone.sees('987 days together');
});

test('an idea becomes a date with one tap on a day', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await openDates(world, t, { user: a });
  await phone.show('Ideas');
  await phone.press('Add idea');
  await phone.type('Title', 'Pottery');
  await phone.leave('Add idea', 'Save');
  await phone.press('Pick a day for Pottery');
  await phone.cell('2027-05-23').click();
  await phone.sees('No ideas yet');
  await phone.show('Agenda');
  await phone.sees('Sun, May 23');
});

test('the form tells of the estimated period, and a trip shows an estimate that moves onto it', async (t) => {
  const { a, b } = await world.linkCouple();
  await a.post('/logs', { day: '2027-04-24', periodFlag: 'start' });
  await a.post('/events', { title: 'Kyoto', startDay: '2027-06-04', endDay: '2027-06-06' });
  const phone = await openDates(world, t, { user: b, colorScheme: 'dark' });
  await phone.daySays('2027-05-22', 'estimated period');
  await phone.cell('2027-05-23').click();
  await phone.press('Add date');
  await phone.type('Title', 'Pool');
  await phone.sees(/likely within May 18–26\)\. The nearest clear weekend is May 29–30\.$/);
  await phone.checkAccess();
  await phone.press('Move to that weekend');
  await phone.leave('Add date', 'Save');
  await phone.daySays('2027-05-30', 'Pool');

  await phone.cell('2027-06-05').click();
  await phone.sees('Fri, Jun 4 – Sun, Jun 6');
  await phone.seesNo('May fall in the estimated period');
  await a.post('/logs', { day: '2027-05-06', periodFlag: 'start' });
  await phone.sees('May fall in the estimated period');
  await a.patch(`/tracking/${a.id}`, { pauses: [{ from: '2027-05-06', to: null, reason: '' }] });
  await phone.seesNo('May fall in the estimated period');
  await phone.seesNo(/^Estimated period/);
});

test('partners in Tokyo and Los Angeles each see dates by their own clock', async (t) => {
  const { a, b } = await world.linkCouple();
  const tokyo = await openDates(world, t, { user: a });
  const away = await openDates(world, t, { user: b, timezone: LOS_ANGELES });
  const call = { title: 'Call', startsAt: '2027-05-08T00:00:00Z', repeat: 'FREQ=WEEKLY' };
  await a.post('/events', call);
  await tokyo.daySays('2027-05-08', 'Call');
  await away.daySays('2027-05-07', 'Call');
  await away.openDate('2027-05-14', 'Call');
  await away.sees(/^Fri, May 14 · 5:00\sPM$/);
  await away.sees(/^Sat, May 15 · 9:00\sAM in Tokyo$/);
  await away.leave('Call', 'Close');

  for (const phone of [away, away, tokyo, tokyo]) await phone.press('Previous month');
  await away.cell('2027-03-28').click();
  await away.press('Add date');
  await away.type('Title', 'Picnic');
  await away.leave('Add date', 'Save');
  await away.sees('Sun, Mar 28');
  await tokyo.daySays('2027-03-28', 'Picnic');
});

test('both partners tick one occurrence offline while its series is renamed, and all is kept', async (t) => {
  const { a, b } = await world.linkCouple();
  const checklist = ['Water', 'Towel'].map((text) => ({ text, done: false }));
  const run = { title: 'Run', startDay: '2027-05-08', repeat: 'FREQ=WEEKLY', checklist };
  const { id } = await a.post('/events', run);
  const item = ({ page }, name, checked) => page.getByRole('checkbox', { name, checked });
  const phones = [];
  for (const [user, name] of [
    [a, 'Water'],
    [b, 'Towel'],
  ]) {
    const phone = await openDates(world, t, { user, installed: true });
    await phone.openDate('2027-05-15', 'Run');
    await phone.goOffline();
    await item(phone, name).click();
    await item(phone, name, true).waitFor();
    phones.push(phone);
  }
  await a.patch(`/events/${id}`, { title: 'Jog' });
  for (const phone of phones) await phone.goOnline();
  for (const phone of phones) {
    await item(phone, 'Water', true).waitFor();
    await item(phone, 'Towel', true).waitFor();
    await phone.sheet('Jog').waitFor();
  }
});

test('a date exported from its page comes back through the calendar options', async (t) => {
  const { a } = await world.linkCouple();
  await a.post('/events', { title: 'Zoo', startDay: '2027-05-08', repeat: 'FREQ=WEEKLY' });
  const phone = await openDates(world, t, { user: a });
  await phone.openDate('2027-05-15', 'Zoo');
  const download = phone.page.waitForEvent('download');
  await phone.press('Export as .ics');
  const file = await (await download).path();

  const other = await openDates(world, t, { user: (await world.linkCouple()).a });
  await other.press('Calendar options');
  await other.press('Import an .ics file');
  const chooser = other.page.waitForEvent('filechooser');
  await other.press(/^Choose/);
  await (await chooser).setFiles(file);
  await other.press('Import 1 date');
  await other.daySays('2027-05-22', 'Zoo');
});
