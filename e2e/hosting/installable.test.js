/** The web app as it is installed: offline, across releases, and talking to its server alone. */
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { FORMAT } from '@couple-wallet/core/records/format';
import { seedSampleCouple } from '../../backend/demo/seedCouple.js';
import { SIZES } from '../../backend/demo/sampleRecords.js';
import { startServer } from '../../backend/testing/startServer.js';
import { WEB_DIR } from '../../scripts/web/build.js';
import { openPhone } from '../testing/phone.js';
import { startWorld } from '../testing/world.js';
import { filesOf, publishRelease } from './testing/releases.js';
import { until } from './testing/writing.js';

const world = await startWorld({ now: '2027-03-10T03:00:00Z' });
after(() => world.close());

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const cache = await caches.open((await caches.keys()).at(-1));
    return (await cache.keys()).map(({ url }) => decodeURI(new URL(url).pathname));
  });

async function addDeposit({ page }, amount) {
  await page.getByRole('button', { name: 'Add deposit' }).click();
  await page.getByLabel('Amount').fill(amount);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

const loadUpdate = ({ page }) =>
  Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Load it' }).click()]);

test('hashed files are compressed and kept for good, and the rest is asked for anew', async () => {
  const get = (file) => world.stranger.call('GET', file, undefined, { 'Accept-Encoding': 'br' });
  const page = await get('/');
  const script = await get(/\/_expo\/[^"]+\.js/.exec(page.body)[0]);
  assert.equal(script.headers.get('Content-Encoding'), 'br');
  assert.match(script.headers.get('Cache-Control'), /immutable/);
  for (const { status, headers } of [page, await get('/worker.js')]) {
    assert.deepEqual([status, headers.get('Cache-Control')], [200, 'public, max-age=0']);
  }
  const missing = await get('/_expo/gone.js');
  assert.deepEqual([missing.status, missing.body.error.code], [404, 'not_found']);
  assert.doesNotMatch(missing.headers.get('Cache-Control') ?? '', /immutable/);
});

test('it can be installed, keeps only its own files, and opens every tab offline', async (t) => {
  const { a } = await seedSampleCouple(world.context, { sizes: SIZES.month });
  const phone = await world.openPhone(t, { user: a, installed: true });
  const { page, context } = phone;
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  assert.deepEqual([errors, JSON.parse(data).display], [[], 'standalone']);
  for (const { src, sizes } of JSON.parse(data).icons) {
    const { width, height } = await page.evaluate(async (url) => {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      return { width: image.width, height: image.height };
    }, src);
    assert.equal(`${width}x${height}`, sizes);
  }
  const files = filesOf(WEB_DIR).filter((file) => file !== 'worker.js');
  const paths = files.map((file) => (file === 'index.html' ? '/' : `/${file}`));
  assert.deepEqual((await cachedPaths(page)).sort(), paths.sort());

  const balance = await page.getByTestId('balance').textContent();
  await devtools.send('Network.clearBrowserCache');
  // Leaving cuts off whatever code the app was still loading, which must not count as a failure.
  await page.goto('about:blank');
  await phone.goOffline();
  const failed = [];
  page.on('requestfailed', (request) => failed.push(new URL(request.url()).pathname));
  await page.goto(world.url);
  await phone.sees(balance);
  await phone.sees('Offline – changes will sync.');
  for (const tab of ['Wallet', 'Dates', 'Health', 'Settings']) {
    await phone.openTab(tab);
    await page.getByRole('heading', { name: tab, exact: true }).waitFor();
  }
  assert.deepEqual(
    failed.filter((each) => paths.includes(each)),
    [],
  );
});

test('it contacts no other host, and its content policy would stop it', async (t) => {
  const other = await startServer();
  t.after(() => other.close());
  let contacts = 0;
  other.app.server.on('request', () => (contacts += 1));
  const { b } = await seedSampleCouple(world.context, {
    sizes: SIZES.month,
    domain: 'example.org',
  });
  const phone = await world.openPhone(t, { user: b });
  for (const tab of ['Wallet', 'Dates', 'Health', 'Settings']) {
    await phone.openTab(tab);
    await phone.page.getByRole('heading', { name: tab, exact: true }).waitFor();
  }
  assert.deepEqual(phone.faults, []);

  await assert.rejects(
    phone.page.evaluate((url) => fetch(url, { mode: 'no-cors' }), `${other.url}/status`),
  );
  await until(() => phone.faults.length > 0);
  assert.match(phone.faults.join(), /Content Security Policy/);
  assert.equal(contacts, 0);
  await phone.page.close();
  phone.faults.length = 0;
});

/** A server of its own, whose `webDir` takes new releases, and a phone with the first installed. */
async function installFirstRelease(t) {
  const webDir = mkdtempSync(path.join(tmpdir(), 'wallet-release-'));
  t.after(() => rmSync(webDir, { recursive: true }));
  await publishRelease(webDir, 'first');
  const server = await startServer({ settings: { webDir } });
  t.after(() => server.close());
  const { a } = await server.linkCouple();
  const phone = await openPhone(world.browser, server.url, { user: a, installed: true });
  t.after(() => phone.close());
  const release = () => phone.page.locator('[data-release]').getAttribute('data-release');
  return { webDir, server, a, phone, release };
}

test('a new release waits for the next opening, breaks no open page, and loses no write', async (t) => {
  const { webDir, server, a, phone, release } = await installFirstRelease(t);
  const { page, context } = phone;
  const kept = () => page.evaluate(() => caches.keys());
  // The browser also looks for releases by itself, and may find one before the app does.
  const watchForWorkers = () =>
    page.evaluateHandle(async () => {
      const workers = [];
      const registration = await navigator.serviceWorker.ready;
      registration.onupdatefound = () => workers.push(registration.installing);
      return workers;
    });
  let found = await watchForWorkers();
  /** Comes back to the app, and gives the state in which the new release's worker ends up. */
  async function resume() {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    const state = () => found.evaluate((workers) => workers[0]?.state ?? 'not found');
    await until(async () => (await state()) !== 'not found');
    await until(async () => (await state()) !== 'installing');
    await until(async () => ['activated', 'redundant'].includes(await state()));
    return found.evaluate((workers) => workers.shift().state);
  }

  const first = await release();
  const firstScripts = (await cachedPaths(page)).filter((each) => /^\/_expo.*\.js$/.test(each));
  await context.route('**/changes*', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await addDeposit(phone, '4500');
  await phone.sees('¥4,500');

  await publishRelease(webDir, 'spoilt');
  writeFileSync(path.join(webDir, 'index.html'), 'Welcome to the hotel');
  assert.equal(await resume(), 'redundant');

  await publishRelease(webDir, 'second');
  assert.equal(await resume(), 'activated');
  assert.equal((await server.stranger.call('GET', firstScripts[0])).status, 404);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  const loads = (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).ok));
  assert.ok((await page.evaluate(loads, firstScripts)).every(Boolean));

  await page.reload();
  await phone.sees('¥4,500');
  const second = await release();
  assert.notEqual(second, first);
  assert.ok(readFileSync(path.join(webDir, 'index.html'), 'utf8').includes(second));
  assert.equal((await a.get('/balance')).balance, 0);
  await context.unrouteAll();
  await until(async () => (await a.get('/balance')).balance === 4500);

  found = await watchForWorkers();
  await publishRelease(webDir, 'third');
  assert.equal(await resume(), 'activated');
  assert.deepEqual((await kept()).slice(0, -1), [second]);
  await loadUpdate(phone);
  assert.equal(await release(), (await kept()).at(-1));
});

test('"Load it" fetches the release of a newer server, and keeps an unsent write', async (t) => {
  const { webDir, a, phone, release } = await installFirstRelease(t);
  await phone.context.route('**/changes*', (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Server-Time': String(Date.now()), 'Server-Format': String(FORMAT + 1) },
    }),
  );
  await addDeposit(phone, '4500');
  await phone.sees('An update is ready.');

  await publishRelease(webDir, 'second');
  await loadUpdate(phone);
  assert.ok(readFileSync(path.join(webDir, 'index.html'), 'utf8').includes(await release()));
  await phone.sees('¥4,500');
  assert.equal((await a.get('/balance')).balance, 0);
  await phone.context.unrouteAll();
  await until(async () => (await a.get('/balance')).balance === 4500);
});
