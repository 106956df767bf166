/** What surrounds the screens: sheets, banners, toasts and the keyboard. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { WEB_DIR } from '../../scripts/web/build.js';
import { control, sheetsGone, storedText } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

let world;
before(async () => (world = await startWorld({ now: '2027-03-10T03:00:00Z' })));
after(() => world.close());

async function openHome(t, options) {
  const couple = await world.linkCouple();
  const phone = await world.openPhone(t, { user: couple.a, ...options });
  const { page } = phone;
  await page.getByTestId('balance').getByText('¥0').waitFor();
  return {
    ...couple,
    ...phone,
    sheet: page.getByRole('dialog'),
    amount: page.getByLabel('Amount'),
    button: (name) => control(phone, 'button', name),
  };
}

const hasFocus = (locator) => locator.and(locator.page().locator(':focus')).waitFor();

test('a sheet owns the keyboard, asks before losing text, and gives the focus back', async (t) => {
  const { page, amount, button, sees, checkAccess } = await openHome(t, {
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
    colorScheme: 'dark',
  });
  await button('Add expense').focus();
  await page.keyboard.press('Enter');
  await hasFocus(amount);
  // The page is covered just after the sheet is drawn, and keys at this speed would put that off.
  await page.locator('[inert]', { has: page.getByTestId('balance') }).waitFor();
  await page.keyboard.type('1200');
  for (let step = 0; step < 25; step += 1) {
    await page.keyboard.press('Tab');
    const outside = page.locator('#root :focus:not([role=dialog] *)');
    assert.deepEqual(await outside.evaluateAll((all) => all.map((one) => one.outerHTML)), []);
  }

  await page.keyboard.press('Escape');
  await sees('Discard your changes?');
  await checkAccess();
  await page.keyboard.press('Escape');
  await button('Keep editing').waitFor({ state: 'detached' });
  assert.equal(await amount.inputValue(), '1200');

  await page.mouse.click(20, 20);
  await button('Discard').click();
  await sheetsGone({ page });
  await hasFocus(button('Add expense'));
});

test('a sheet closes on a long drag and stays on a short one', async (t) => {
  const { page, sheet, button } = await openHome(t, { reducedMotion: 'no-preference' });
  await button('Add deposit').click();
  const title = sheet.getByRole('heading');
  async function drag(distance) {
    await title.hover();
    const { x, y } = await title.boundingBox();
    await page.mouse.move(x + 50, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + 50, y + 10 + distance, { steps: 12 });
    await page.mouse.up();
  }
  await drag(30);
  await button('Save').hover();
  await drag(160);
  await sheet.waitFor({ state: 'detached' });
});

async function doubleTap({ page }, target, gapMs) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  // The events are sent on time, however long the page takes over the first.
  const first = page.touchscreen.tap(x + width / 2, y + height / 2);
  await sleep(gapMs);
  await Promise.all([first, page.touchscreen.tap(x + width / 2, y + height / 2)]);
}

const amountsOn = async (user) => (await user.get('/deposits')).items.map(({ amount }) => amount);

test('Enter twice, or a double tap on Save, makes one entry and stays on the tab', async (t) => {
  const phone = await openHome(t, { reducedMotion: 'no-preference' });
  const { page, b, amount, button } = phone;
  for (const gapMs of [0, 50, 150]) {
    await button('Add deposit').click();
    await amount.fill('100');
    await page.keyboard.press('Enter');
    await sleep(gapMs);
    await page.keyboard.press('Enter');
    await sheetsGone(phone);
    await button('Add deposit').click();
    await amount.fill('2000');
    await doubleTap(phone, button('Save'), gapMs + 50);
    await sheetsGone(phone);
    assert.equal(await control(phone, 'tab', 'Home').getAttribute('aria-selected'), 'true');
  }
  await page.getByTestId('balance').getByText('¥6,300').waitFor();
  while ((await amountsOn(b)).length < 6) await sleep(50, null, { signal: t.signal });
  assert.equal((await b.get('/balance')).balance, 6300);

  await doubleTap(phone, button('Add deposit'), 120);
  await hasFocus(amount);
  assert.equal(await page.getByRole('dialog', { includeHidden: true }).count(), 1);
});

test('two deletes in a row can both be undone, and a toast leaves a sheet usable', async (t) => {
  const phone = await openHome(t, { viewport: { width: 320, height: 568 } });
  const { page, b, sheet, button } = phone;
  for (const amount of [111, 222]) await b.post('/deposits', { amount, on: '2027-03-09' });
  await phone.openTab('Wallet');
  const row = (amount) => page.getByRole('button', { name: amount });
  await row('¥111').click();
  await button('Delete').click();
  await sheetsGone(phone);
  await row('¥222').press('Enter');

  await button('Undo').hover();
  await sheet.getByRole('heading').first().hover();
  await button('Close').hover();
  const toast = await page.getByRole('alert').filter({ hasText: 'Undo' }).boundingBox();
  assert.ok(toast.y + toast.height <= (await sheet.boundingBox()).y);

  await button('Delete').click();
  await sheetsGone(phone);
  await button('Undo').nth(1).click();
  await row('¥222').waitFor();
  await button('Undo').click();
  await row('¥111').waitFor();
});

test('a field that is drawn late keeps its caret while it is typed in', async (t) => {
  const { page, button } = await openHome(t);
  await button('Add expense').click();
  const note = page.getByLabel('Note');
  await note.pressSequentially('Cafe');
  await note.press('Home');
  await note.pressSequentially('The ');
  assert.equal(await note.inputValue(), 'The Cafe');
});

test('where the keyboard covers the page, as in Safari, a sheet stands above it', async (t) => {
  const { page, sheet, button } = await openHome(t);
  await button('Add expense').click();
  for (const [offsetTop, height] of [
    [0, 500],
    [200, 500],
    [0, 844],
  ]) {
    await page.evaluate(
      (seen) => {
        for (const [name, value] of Object.entries(seen)) {
          Object.defineProperty(visualViewport, name, { value, configurable: true });
        }
        visualViewport.dispatchEvent(new Event('resize'));
      },
      { offsetTop, height },
    );
    await page.waitForFunction(
      (bottom) => document.querySelector('[role=dialog]').getBoundingClientRect().bottom === bottom,
      offsetTop + height,
    );
    const save = await button('Save').boundingBox();
    assert.ok(save.y + save.height <= offsetTop + height);
    assert.ok((await sheet.boundingBox()).y >= offsetTop);
  }
});

test('on a screen that the keyboard has made short, Save and an error are in view', async (t) => {
  const { page, button } = await openHome(t, { viewport: { width: 320, height: 400 } });
  const isInView = (locator) =>
    locator.evaluate(
      (node) =>
        new Promise((resolve) => {
          const watch = (seen) => seen.at(-1).intersectionRatio > 0.99 && resolve(true);
          new IntersectionObserver(watch, { threshold: [0.99, 1] }).observe(node);
          setTimeout(resolve, 10_000, false);
        }),
    );
  await button('Add expense').click();
  assert.ok(await isInView(button('Save')));
  await page.getByLabel('Note').fill('No amount');
  await button('Save').click();
  assert.ok(await isInView(page.getByRole('dialog').getByRole('alert').first()));
});

test('a write that the server refuses is named, and what was typed reopens', async (t) => {
  const { page, b, amount, button, sees, seesNo } = await openHome(t);
  const isWrite = (request) => request.method() === 'POST' && request.url().includes('/changes');
  await page.route('**/changes*', (route) =>
    isWrite(route.request()) ? route.abort() : route.fallback(),
  );
  await button('Add deposit').click();
  await amount.fill('30000');
  await page.getByLabel('Day', { exact: true }).fill('2028-03-10');
  await page.getByLabel('Note').fill('For next spring');
  await button('Save').click();
  await sees('Offline – changes will sync.');

  // By the server's clock, that day is now more than a year ahead.
  world.clock.set('2027-03-01T03:00:00Z');
  await page.unroute('**/changes*');
  await sees('The deposit of ¥30,000 was not saved. Choose a day no more than a year ahead.');
  await seesNo('Offline – changes will sync.');
  await button('Reopen').click();
  assert.equal(await page.getByLabel('Note').inputValue(), 'For next spring');

  await page.getByLabel('Day', { exact: true }).fill('2027-03-01');
  await Promise.all([
    page.waitForResponse((reply) => isWrite(reply.request())),
    button('Save').click(),
  ]);
  assert.equal((await b.get('/balance')).balance, 30000);
});

test('the manifest’s shortcuts open their forms, offline too, and only once', async (t) => {
  const phone = await openHome(t, { installed: true });
  const { page, sheet, amount, sees } = phone;
  const { shortcuts } = await world.stranger.get('/manifest.json');
  assert.deepEqual(
    shortcuts.map(({ name }) => name),
    ['Add expense', 'Log today'],
  );
  while (!(await storedText(phone)).includes('manifest')) t.signal.throwIfAborted();
  await phone.goOffline();
  await page.goto(world.url + shortcuts[0].url);
  await hasFocus(amount);
  await page.goto(world.url + shortcuts[1].url);
  await page.getByLabel('Basal temperature').first().waitFor();
  await page.reload();
  await sees('Shared balance');
  assert.equal(await sheet.count(), 0);
});

test('the partner who did not unlink is told why the tabs have gone', async (t) => {
  const { b, sees } = await openHome(t);
  await b.post('/couples/unlink');
  await sees('Link with your partner');
  await sees(/^You are no longer linked/);
});

test('the language follows the device until one is chosen', async (t) => {
  const { a, page, sees } = await openHome(t, { locale: 'ja-JP' });
  await sees('ふたりの残高');
  assert.equal(await page.locator('html').getAttribute('lang'), 'ja');
  await a.patch(`/preferences/${a.id}`, { language: 'en' });
  await sees('Shared balance');
});

test('Home fills from the cache, with no server and no fonts', async (t) => {
  const { a, b } = await world.linkCouple();
  await b.post('/deposits', { amount: 25500, on: '2027-03-01' });
  const { page, context, sees } = await world.openPhone(t, { user: a });
  await sees('¥25,500');
  while (!(await storedText({ context })).includes('25500')) t.signal.throwIfAborted();

  const html = readFileSync(path.join(WEB_DIR, 'index.html'), 'utf8');
  const namedByPage = ({ pathname }) => pathname === '/' || html.includes(`"${pathname}"`);
  await page.route(
    (url) => !namedByPage(url),
    () => {},
  );
  await page.reload({ waitUntil: 'commit' });
  await page.getByTestId('balance').getByText('¥25,500').waitFor();
});

test('Android’s Back in a browser, and leaving the page, both ask before losing text', async (t) => {
  const { page, sheet, amount, button, sees } = await openHome(t);
  // No test can press the system's Back; this is the request that it makes of the page.
  await page.evaluate(() => {
    window.CloseWatcher = class extends window.CloseWatcher {
      constructor() {
        super();
        window.pressBack = () => this.requestClose();
      }
    };
  });
  const pressBack = () => page.evaluate(() => window.pressBack());
  await button('Add deposit').click();
  await amount.fill('1200');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => window.location.reload()));
  await (await asked).dismiss();

  await pressBack();
  await sees('Discard your changes?');
  await button('Keep editing').hover();
  await pressBack();
  await button('Keep editing').waitFor({ state: 'detached' });
  assert.equal(await amount.inputValue(), '1200');
  await amount.fill('');
  await pressBack();
  await sheet.waitFor({ state: 'detached' });
});
