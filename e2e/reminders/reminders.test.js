/** Reminders that depend on what the server lets each partner see, in a browser. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { choose, press, upcomingReminders } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

let world;
before(async () => (world = await startWorld({ now: '2027-03-10T06:00:00+09:00' })));
after(() => world.close());

test('he hears of her start and of a surprise’s time, and not of her own plans', async (t) => {
  const { a, b } = await world.linkCouple();
  const { couple } = await a.get('/me');
  await a.post('/events', { title: 'Dentist', startDay: '2027-03-15', who: a.id });
  await a.post('/events', {
    title: 'Hakone',
    place: 'Gora',
    startDay: '2027-03-20',
    surprise: true,
  });
  await a.patch(`/tracking/${a.id}`, { startNoticeFor: couple.id });
  const phone = await world.openPhone(t, { user: b });
  await phone.sees('Hi, Ben');
  await a.post('/logs', { day: '2027-03-10', periodFlag: 'start' });
  await phone.sees("Aoi's period has started");

  const listed = (await upcomingReminders(phone)).join('\n');
  assert.match(listed, /Fri, Mar 19 · 7:00 PM Coming up: A surprise/);
  assert.doesNotMatch(listed, /Dentist|Hakone|Gora/);
});

test('she gets a notice of her own only once she turns it on', async (t) => {
  const { a } = await world.linkCouple();
  await a.post('/logs', { day: '2027-02-26', periodFlag: 'start' });
  const phone = await world.openPhone(t, { user: a });
  assert.doesNotMatch((await upcomingReminders(phone)).join(), /period/);
  await choose(phone, 'My period notice', 'switch');
  await press(phone, 'Upcoming reminders');
  await phone.sees('Your period may start soon');
  await phone.sees(/Tue, Mar 23 · 9:00\sAM/);
});

test('a tracker with no partner is prompted on the Link screen, and can log from there', async (t) => {
  const user = await world.signUp({ displayName: 'Aoi', isTracker: true });
  const phone = await world.openPhone(t, { user });
  await press(phone, 'My account');
  await press(phone, 'Upcoming reminders');
  await phone.sees('Then each morning, unless the day is already logged.');
  await phone.page.goto('about:blank');
  await world.setTime('2027-03-10T08:30:00+09:00');
  await phone.page.goto(world.url);
  await press(phone, 'Open: How are you today?');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Save' }).waitFor();
});
