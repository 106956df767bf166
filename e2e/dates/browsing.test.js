/** Moving about the calendar and looking back, in a browser. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startWorld } from '../testing/world.js';
import { NOW, openDates } from './testing/calendar.js';

const world = await startWorld({ now: NOW });
after(() => world.close());

test('the month turns by swipe, comes back by Today, and redraws for a scheme or a language', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await openDates(world, t, { user: a });
  const { page } = phone;
  const touch = await phone.context.newCDPSession(page);
  for (const month of ['June', 'July', 'August']) {
    await page.getByTestId(/^day-/).filter({ visible: true }).first().waitFor();
    for (const [at, x] of [320, 280, 200, 100, null].entries()) {
      const type = x ? (at === 0 ? 'touchStart' : 'touchMove') : 'touchEnd';
      await touch.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: 300 }] : [] });
    }
    await phone.sees(`${month} 2027`);
  }
  await phone.sees('Sun, Aug 1');
  await phone.press('Today');
  await phone.sees('May 2027');

  const number = phone.cell('2027-05-20').getByText('20');
  const inkOf = () => number.evaluate((text) => getComputedStyle(text).color);
  const light = await inkOf();
  await page.emulateMedia({ colorScheme: 'dark' });
  await a.patch(`/preferences/${a.id}`, { language: 'ja', firstWeekday: 1 });
  await phone.sees('2027年5月');
  assert.notEqual(await inkOf(), light);
  const first = await page
    .getByTestId(/^day-/)
    .filter({ visible: true })
    .first()
    .getAttribute('aria-label');
  assert.equal(first, '2027年4月26日月曜日');
});

test("the day after, Home takes a date's expenses and a memory, which past dates then show", async (t) => {
  const { a, b, categories } = await world.linkCouple();
  const place = 'すみだ水族館';
  const first = await b.post('/events', { title: 'Penguins', place, startDay: '2026-05-06' });
  const weekly = { title: 'Aquarium', place, startDay: '2027-05-05', repeat: 'FREQ=WEEKLY' };
  await b.post('/events', weekly);
  const spend = (amount, on, rest) =>
    b.post('/expenses', { amount, on, categoryId: categories.food, ...rest });
  await spend(4100, '2026-05-06', { dateEventId: first.id });
  await spend(700, '2027-05-06', { note: 'Milk' });
  await spend(3000, '2027-05-05', { note: 'Lunch' });
  await spend(2200, '2027-05-05', { note: 'Tea' });
  const phone = await openDates(world, t, { user: a, tab: null });
  const { page } = phone;
  await phone.sees('A year ago today');
  await phone.sees('Wed, May 12');

  await phone.press('Link expenses');
  for (const at of [0, 1]) await page.getByRole('checkbox').nth(at).click();
  await phone.sees('2 chosen · ¥5,200');
  await phone.checkAccess();
  await phone.leave('Link expenses', 'Save');
  await phone.press('Add a memory');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await phone.type('A few words', 'The jellyfish');
  await phone.checkAccess();
  await phone.leave('How was “Aquarium”?', 'Save');
  await phone.seesNo('How was “Aquarium”?');

  await phone.openTab('Dates');
  await phone.show('Past dates');
  const rows = page.getByRole('button', { name: /^(Aquarium|Penguins)/ });
  await phone.sees('May 2026');
  const totals = (await rows.allInnerTexts()).map((row) => /¥[\d,]+/.exec(row)?.[0]);
  assert.deepEqual(totals, ['¥5,200', '¥4,100']);
  await phone.checkAccess();
  await phone.press(/^Year in review/);
  await phone.sees('1 date');
  await phone.checkAccess();
  await phone.leave('Year in review', 'Close');

  await phone.press('Search dates');
  await phone.type('Title, place or memo', 'ｽﾐﾀﾞ PENG');
  await rows.filter({ hasText: 'Penguins' }).waitFor();
  assert.equal(await rows.count(), 1);
  await phone.type('Title, place or memo', 'jellyfish');
  await phone.press(/^Aquarium/);
  await page.getByRole('button', { name: /^Last time here.*¥4,100/ }).waitFor();
});
