/** The lock in a browser, against the real server. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  addEntry,
  checkBothSchemes,
  choose,
  control,
  field,
  pick,
  press,
  sheetsGone,
  type,
} from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const PIN = '2580';
let world;
before(async () => (world = await startWorld({ now: '2027-03-24T03:00:00Z' })));
after(() => world.close());

async function enter(phone, pin) {
  await control(phone, 'img', '0 of 4 digits entered').last().waitFor();
  await phone.page.keyboard.type(pin);
}

async function lockedPhone(t, user, options) {
  const phone = await world.openPhone(t, { user, ...options });
  await phone.openTab('Settings');
  await press(phone, /App lock/);
  for (const digit of PIN) await press(phone, digit);
  await phone.sees('Enter it again');
  await enter(phone, PIN);
  await pick(phone, 'Lock after leaving the app', 'Immediately');
  await press(phone, 'Close');
  await sheetsGone(phone);
  await phone.openTab('Home');
  return phone;
}

const setHidden = ({ page }, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

const shownText = ({ page }) => page.locator('body').innerText();

test('it locks at launch and on leaving, keeps a half-typed form, and slows wrong tries', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await lockedPhone(t, a);
  await press(phone, 'Add expense');
  await type(phone, 'Amount', '1280');
  await setHidden(phone, true);
  await phone.page.getByTestId('lock-cover').waitFor();
  await setHidden(phone, false);
  await phone.sees('Enter your PIN');
  assert.doesNotMatch(await shownText(phone), /Aoi|¥|Amount/);
  await checkBothSchemes(phone);
  await enter(phone, PIN);
  await phone.seesNo('Enter your PIN');
  assert.equal(await field(phone, 'Amount').inputValue(), '1280');

  phone.page.on('dialog', (dialog) => dialog.accept());
  await phone.page.reload();
  for (let tries = 0; tries < 5; tries += 1) await enter(phone, '1111');
  await phone.sees(/^Try again in \d+ seconds/);
  await phone.page.reload();
  await phone.sees(/^Try again in \d+ seconds/);
  await enter(phone, PIN);
  assert.doesNotMatch(await shownText(phone), /Aoi|¥/);
  await phone.context.clock.fastForward(30_000);
  await phone.seesNo(/^Try again in/);
  await enter(phone, PIN);
  await phone.sees('Hi, Aoi');
});

test('the password clears a forgotten PIN, and an unsent change is kept', async (t) => {
  const { a, b } = await world.linkCouple();
  const phone = await lockedPhone(t, a, { installed: true });
  await phone.goOffline();
  await addEntry(phone, '1200', 'Transport');
  await phone.page.reload();
  await press(phone, 'Forgot your PIN?');
  await type(phone, 'Password', a.password);
  await press(phone, 'Turn off the lock');
  await phone.sees(/^Can't connect/);

  await phone.goOnline();
  await type(phone, 'Password', 'not the password');
  await press(phone, 'Turn off the lock');
  await phone.sees('That is not your current password.');
  await checkBothSchemes(phone);
  await type(phone, 'Password', a.password);
  await press(phone, 'Turn off the lock');
  await phone.sees('-¥1,200');
  await phone.page.reload();
  await phone.sees('Hi, Aoi');
  await phone.seesNo(/^Offline/);
  assert.equal((await b.get('/balance')).balance, -1200);
});

test('changing the lock needs its PIN, and signing out removes it', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await lockedPhone(t, a);
  await phone.openTab('Settings');
  await press(phone, /App lock/);
  await enter(phone, '1111');
  await phone.sees('Wrong PIN. Try again.');
  assert.equal(await control(phone, 'button', 'Turn off the lock').count(), 0);
  await enter(phone, PIN);
  await phone.sees('Turn off the lock');
  await press(phone, 'Close');
  await sheetsGone(phone);

  await press(phone, 'Sign out');
  await phone.sees('Sign in');
  await phone.page.waitForFunction(() => localStorage.getItem('locks') === null);
});

test('with the cycle hidden, neither Home says anything of it', async (t) => {
  const { a, b } = await world.linkCouple();
  await a.post('/logs', { day: '2027-02-26', periodFlag: 'start' });
  for (const user of [a, b]) {
    const phone = await world.openPhone(t, { user });
    await phone.sees(/period/i);
    await phone.openTab('Settings');
    await choose(phone, 'Hide the cycle on Home', 'switch');
    await phone.openTab('Home');
    await phone.sees('Add expense');
    await phone.seesNo(/period|cycle|fertile/i);
  }
});
