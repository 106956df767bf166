/** Filling in the health log, in a browser against the real server. */
import { after, before, test } from 'node:test';
import { sheetsGone } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';
import { coupleWith, openHealth, serverHolds, starts } from './testing/tracker.js';

let world;
before(async () => {
  // 23:00 on June 3 in Los Angeles, and already June 4 in UTC.
  world = await startWorld({ now: '2027-06-04T06:00:00Z' });
});
after(() => world.close());

const open = (t, user) => openHealth(world, t, { user, timezone: 'America/Los_Angeles' });

test('a usual morning is typing a temperature, tapping a mood and saving', async (t) => {
  const { a } = await coupleWith(world, [{ day: '2027-06-02', basalTemp: 36.4 }]);
  const phone = await open(t, a);
  const temperature = phone.control('textbox', 'Basal temperature');
  await phone.press('Log today');
  await phone.sees('Yesterday: 36.40 °C');
  await phone.page.keyboard.type('365');
  await phone.choose('Mood', 'Good');
  await phone.press('Save');
  await phone.sees('Enter a temperature from 35.00 to 42.00 °C.');
  await temperature.fill('warm');
  await phone.press('Save');
  await phone.sees('Enter a number.');
  await temperature.fill('３６，５５');
  await temperature.press('Enter');
  await phone.sees('Mood: Good');
  await serverHolds(a, 'basalTemp', { '2027-06-02': 36.4, '2027-06-03': 36.55 });

  await sheetsGone(phone);
  await phone.page.getByTestId('temperature-chart').tap();
  await phone.page.locator('[aria-live]', { hasText: '36.40 °CWed, Jun 2' }).waitFor();
});

test('one tap on Home starts a period offline, and Undo takes it back', async (t) => {
  const { a } = await coupleWith(world, starts('2027-05-05'));
  const phone = await open(t, a);
  await phone.sees('Period was expected yesterday');
  await phone.openTab('Home');
  await phone.press('Period started');
  await serverHolds(a, 'periodFlag', { '2027-05-05': 'start', '2027-06-03': 'start' });
  await phone.press('Undo');
  await serverHolds(a, 'periodFlag', { '2027-05-05': 'start' });

  await phone.goOffline();
  await phone.press('Period started');
  await phone.sees('Jul 2');
  await phone.goOnline();
  await serverHolds(a, 'periodFlag', { '2027-05-05': 'start', '2027-06-03': 'start' });
});

test('a second start two days later asks, and yes saves it as ongoing', async (t) => {
  const { a } = await coupleWith(world, starts('2027-06-01'));
  const phone = await open(t, a);
  await phone.press('Log today');
  await phone.choose('Period', 'Start');
  await phone.press('Save');
  await phone.press('Yes, the same period');
  await serverHolds(a, 'periodFlag', { '2027-06-01': 'start', '2027-06-03': 'ongoing' });
  await serverHolds(a, 'flow', { '2027-06-01': 'none', '2027-06-03': 'medium' });
});

test('a new tracker back-fills starts, a whole period and one day, and clears it', async (t) => {
  const { a } = await coupleWith(world);
  const phone = await open(t, a);
  const fill = (label, day) => phone.page.getByLabel(label, { exact: true }).fill(day);
  await phone.sees('Log a period start to see predictions.');
  await phone.press('Add past starts');
  await fill('Latest start', '2027-05-20');
  await fill('2 periods ago', '2027-04-20');
  await phone.press('Save');
  await phone.sees('Jun 19');

  await phone.press('Mark a past period');
  await fill('First day', '2027-05-19');
  await fill('Last day', '2027-05-21');
  await phone.press('Save');
  await phone.sees('Jun 17');

  await phone.press('Previous month');
  await phone.openDay('2027-05-22');
  await phone.choose('Flow', 'Light');
  await phone.press('Save');
  const rest = { '2027-04-20': 'start', '2027-05-21': 'ongoing', '2027-05-22': 'ongoing' };
  await serverHolds(a, 'periodFlag', { ...rest, '2027-05-19': 'start', '2027-05-20': 'ongoing' });

  await phone.openDay('2027-05-19');
  await phone.press('Clear this day');
  await serverHolds(a, 'periodFlag', { ...rest, '2027-05-20': 'start' });
});

test('a forgotten period is asked about once, and can be left out or filled in', async (t) => {
  const { a } = await coupleWith(world, starts('2027-03-01', '2027-03-29', '2027-05-24'));
  const phone = await open(t, a);
  await phone.sees('Jul 5');
  await phone.press('Leave this cycle out');
  await phone.sees('Jun 21');
  await phone.seesNo('Did you forget to log a period?');

  await phone.page.getByRole('button', { name: 'Cycle history' }).click();
  await phone.control('switch', 'Count Mar 29 – May 23 in the average').click();
  await phone.press('Close');
  await phone.sees('Jul 5');
  await phone.press('Add the missed start');
  await phone.press('Save');
  await phone.seesNo('Did you forget to log a period?');
  const days = ['2027-03-01', '2027-03-29', '2027-04-26', '2027-05-24'];
  await serverHolds(a, 'periodFlag', Object.fromEntries(days.map((day) => [day, 'start'])));
});
