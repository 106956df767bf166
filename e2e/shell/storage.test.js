/** The browser's own storage: shared by two tabs, full, and damaged. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addEntry, field, press, sheetsGone, storedText, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const OFFLINE = 'Offline – changes will sync.';
const API_CALLS = /\/(changes|deposits|expenses)\b/;

let world;
before(async () => (world = await startWorld({ now: '2027-03-10T03:00:00Z' })));
after(() => world.close());

const balanceIs = ({ page }, text) =>
  page.getByTestId('balance').getByText(text, { exact: true }).waitFor();

async function openHome(t) {
  const couple = await world.linkCouple();
  await couple.b.post('/deposits', { amount: 30000, on: '2027-03-01' });
  const phone = await world.openPhone(t, { user: couple.a });
  await balanceIs(phone, '¥30,000');
  while (!(await storedText(phone)).includes('30000')) t.signal.throwIfAborted();
  return {
    ...couple,
    ...phone,
    // Scripts still load, so that pages can open without a service worker.
    cutOff: () => phone.context.route(API_CALLS, (route) => route.abort()),
    reconnect: () => phone.context.unroute(API_CALLS),
    async serverReaches(balance) {
      while ((await couple.b.get('/balance')).balance !== balance) t.signal.throwIfAborted();
    },
  };
}

test('two tabs share what each saved offline, and one sends it after the other closed', async (t) => {
  const first = await openHome(t);
  await first.cutOff();
  const second = { page: await first.context.newPage() };
  await second.page.goto(world.url);
  await addEntry(first, '4500', 'Food');
  await addEntry(second, '1000');
  await Promise.all([balanceIs(first, '¥26,500'), balanceIs(second, '¥26,500')]);

  await first.page.close();
  await first.reconnect();
  await first.serverReaches(26500);
  assert.equal((await first.b.get('/expenses')).items.length, 1);
});

test('signing out in one tab signs the other out', async (t) => {
  const first = await openHome(t);
  const page = await first.context.newPage();
  await page.goto(world.url);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await press({ page }, 'Sign out');
  await first.sees('Forgot password?');
  await first.seesNo('¥30,000');
});

const fillStorage = ({ page }) =>
  page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too much; half as much may fit.
      }
    }
  });

test('full storage says so, and keeps the form and the writes already queued', async (t) => {
  const phone = await openHome(t);
  await phone.cutOff();
  await addEntry(phone, '1000');
  await fillStorage(phone);
  await press(phone, 'Add deposit');
  await type(phone, 'Amount', '200');
  await press(phone, 'Save');
  await phone.sees('This device is out of storage. Free some space and try again.');
  assert.equal(await field(phone, 'Amount').inputValue(), '200');

  await phone.page.evaluate(() => localStorage.removeItem('filler'));
  await press(phone, 'Save');
  await sheetsGone(phone);
  await phone.reconnect();
  await phone.serverReaches(31200);
});

test('full storage is named at sign-in too', async (t) => {
  const { email, password } = await world.signUp();
  const phone = await world.openPhone(t);
  await type(phone, 'E-mail', email);
  await type(phone, 'Password', password);
  await fillStorage(phone);
  await press(phone, 'Sign in');
  await phone.sees(/^This device is out of storage/);
});

const damageDeposits = ({ page }) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('couple-wallet'));
    const store = database.transaction('cache', 'readwrite').objectStore('cache');
    const keys = await done(store.getAllKeys());
    await done(
      store.put(
        '[{"amou',
        keys.find(([, name]) => name.startsWith('deposits')),
      ),
    );
  });

test('a damaged cache shows no wrong balance, says what is missing, and mends', async (t) => {
  const phone = await openHome(t);
  await phone.cutOff();
  await addEntry(phone, '1000');
  // From a page of the same origin, so that the app cannot write over the damage as it closes.
  await phone.page.goto(`${world.url}/status`);
  await damageDeposits(phone);
  await phone.page.goto(world.url);
  await phone.sees(OFFLINE);
  await phone.sees(/^Some of your records are not on this device/);
  await balanceIs(phone, '…');

  await phone.reconnect();
  await balanceIs(phone, '¥31,000');
  await phone.serverReaches(31000);
  await phone.seesNo(OFFLINE);
});
