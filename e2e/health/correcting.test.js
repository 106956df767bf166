/** Putting a period right, and what the form says of hidden days, in a browser against the real server. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { link } from '../../backend/testing/client.js';
import { sheetsGone, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';
import { coupleWith, openHealth, serverHolds, starts } from './testing/tracker.js';

let world;
before(async () => {
  world = await startWorld({ now: '2026-12-28T08:00:00+09:00' });
});
after(() => world.close());

const december = (values, first) =>
  Object.fromEntries(values.map((value, index) => [`2026-12-${first + index}`, value]));

async function changePeriod(phone, first, last) {
  await phone.page.getByRole('button', { name: 'Cycle history' }).click();
  await phone.page.getByRole('button', { name: /^Change the period of Since/ }).click();
  await type(phone, 'First day', first);
  if (last) await type(phone, 'Last day', last);
  await phone.press('Save');
  await phone.sees('Period saved');
}

test('a period moves with its flows', async (t) => {
  const flows = ['heavy', 'heavy', 'medium', 'light'];
  const logs = Object.entries(december(flows, 16)).map(([day, flow], index) => ({
    day,
    flow,
    periodFlag: index === 0 ? 'start' : 'ongoing',
  }));
  const { a } = await coupleWith(world, logs);
  const phone = await openHealth(world, t, { user: a });
  await changePeriod(phone, '2026-12-19', '2026-12-22');
  await serverHolds(a, 'flow', december(flows, 19));
  await phone.press('Undo');
  await serverHolds(a, 'flow', december(flows, 16));
});

test('a start from before the couple moves alone, and stays hidden until logged afresh', async (t) => {
  const [a, b] = [
    await world.signUp({ isTracker: true }),
    await world.signUp({ displayName: 'Ben' }),
  ];
  await a.post('/logs', { day: '2026-12-16', periodFlag: 'start' });
  await link(a, b);
  const phone = await openHealth(world, t, { user: a });
  await changePeriod(phone, '2026-12-06');
  await serverHolds(a, 'periodFlag', { '2026-12-06': 'start' });
  await serverHolds(b, 'periodFlag', {});
  await phone.page.getByRole('button', { name: 'Close' }).last().click();
  await sheetsGone(phone);

  await phone.openDay('2026-12-06');
  await phone.sees('Only you can see this log.');
  await phone.press('Clear this day');
  await sheetsGone(phone);
  await phone.openDay('2026-12-06');
  await phone.sees('Ben can see this log.');
  await phone.choose('Mood', 'Good');
  await phone.press('Save');
  await serverHolds(b, 'mood', { '2026-12-06': 4 });
});

test('a flow on cycle day 16 asks first, and taking it back leaves nothing', async (t) => {
  const { a } = await coupleWith(world, starts('2026-12-13'));
  const phone = await openHealth(world, t, { user: a });
  async function saveFlow(opener, flow) {
    await sheetsGone(phone);
    await phone.press(opener);
    if (flow) await phone.choose('Flow', flow);
    await phone.press('Save');
  }
  await saveFlow('Log today');
  await saveFlow('Log today', 'Light');
  await phone.press('Yes, a new period');
  await phone.sees('Period, day 1');
  await saveFlow('Edit today’s log', 'None');
  await phone.sees('Jan 10, 2027');
  await serverHolds(a, 'periodFlag', { '2026-12-13': 'start' });

  await saveFlow('Log today', 'Light');
  await phone.press('No, just some bleeding');
  await serverHolds(a, 'periodFlag', { '2026-12-13': 'start', '2026-12-28': 'none' });
  assert.equal((await a.get('/prediction')).prediction.nextPeriodStart, '2027-01-10');
});

test('a flow on cycle day 13 is not taken for the last period', async (t) => {
  const { a } = await coupleWith(world, starts('2026-12-16'));
  const phone = await openHealth(world, t, { user: a });
  await phone.press('Log today');
  await phone.choose('Flow', 'Light');
  await phone.press('Save');
  await phone.sees('Did a new period start?');
  await phone.press('Yes, a new period');
  await serverHolds(a, 'periodFlag', { '2026-12-16': 'start', '2026-12-28': 'start' });
});

test('beside a wrong start, the same period asks which day it began', async (t) => {
  const { a } = await coupleWith(world, starts('2026-12-16'));
  const phone = await openHealth(world, t, { user: a });
  await phone.press('Mark a past period');
  await type(phone, 'First day', '2026-12-19');
  await type(phone, 'Last day', '2026-12-22');
  await phone.press('Save');
  await phone.press('Yes, the same period');
  await phone.press('It began on Dec 19');
  await serverHolds(a, 'periodFlag', december(['start', 'ongoing', 'ongoing', 'ongoing'], 19));
});

test('a tablet that still shows Private keeps its note private after the phone shared one', async (t) => {
  const day = '2026-12-28';
  const { a, b } = await coupleWith(world, [{ day, mood: 3, note: 'first', notePrivate: true }]);
  const tablet = await openHealth(world, t, { user: a });
  await tablet.sees('first');
  await tablet.goOffline();
  await a.post('/logs', { day, notePrivate: false });
  await serverHolds(b, 'note', { [day]: 'first' });
  await tablet.press('Edit today’s log');
  await tablet.sees('Ben can see this log, but not your note.');
  await type(tablet, 'Note', 'second');
  await tablet.press('Save');
  await tablet.goOnline();
  await serverHolds(a, 'note', { [day]: 'second' });
  await serverHolds(b, 'note', { [day]: '' });
});
