/** One person's phone: a browser context of its own, with the app open. */
import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axe from 'axe-core';
import { createClient } from '../../backend/testing/client.js';

const WAIT_MS = 15_000;
const SCREENSHOT_DIR = process.env.SCREENSHOT_DIR ?? path.join(tmpdir(), 'wallet-screenshots');

/** Playwright's context options for the usual phone. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  hasTouch: true,
};

/** Collects what must never happen: uncaught errors, blocked content, and calls to other hosts. */
function watchForFaults(context, origin) {
  const faults = [];
  context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) faults.push(`Request to ${url}`);
  });
  return faults;
}

async function seriousAccessFaults(page, rules) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // Contrast measured halfway through a fade is wrong. Spinners never finish.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getComputedTiming().endTime < Infinity)
        .map(({ finished }) => finished),
    ),
  );
  const { violations } = await page.evaluate((options) => window.axe.run(options), {
    resultTypes: ['violations'],
    ...(rules && { runOnly: rules }),
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Fills in the sign-in form, in either language, and waits until it has gone. */
async function signIn(page, { email, password }) {
  const passwordField = page.locator('input[type=password]');
  await page.getByLabel(/^(E-mail|メールアドレス)$/).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: /^(Sign in|ログイン)$/ }).click();
  await passwordField.waitFor({ state: 'detached' });
}

/** Opens the app with a new session already stored, which is quicker than typing into its form. */
async function openSignedIn(page, url, { email, password }) {
  const server = new URL(url).origin;
  const { token } = await createClient(server).post('/auth/login', { email, password });
  const me = await createClient(server, token).get('/me');
  const seeding = await page.addInitScript(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ server, token, me, clockOffset: 0 }),
  );
  await page.goto(url);
  await seeding.dispose();
  await page.getByRole('heading').first().waitFor();
}

/** Stands in for the service worker, so that no test depends on which code had loaded by then. */
const serveFilesOffline = (context) =>
  context.route(/\/(_expo|assets)\//, (route) =>
    route
      .fetch()
      .then((response) => route.fulfill({ response }))
      // The phone was closed meanwhile.
      .catch(() => {}),
  );

/**
 * Opens the app at `url`, on a clock that starts at `time` and keeps running.
 * @param options `{user, installed, time}` and any of Playwright's context options, with `timezone`
 *   for `timezoneId`. An `installed` app has its service worker, so it loads and reloads offline.
 */
export async function openPhone(browser, url, options = {}) {
  const { user, installed = false, time, timezone = PHONE.timezoneId, ...contextOptions } = options;
  const context = await browser.newContext({
    ...PHONE,
    timezoneId: timezone,
    reducedMotion: 'reduce',
    serviceWorkers: installed ? 'allow' : 'block',
    ...contextOptions,
  });
  context.setDefaultTimeout(WAIT_MS);
  const faults = watchForFaults(context, new URL(url).origin);
  if (time) await context.clock.install({ time: time() });
  const page = await context.newPage();
  await (user ? openSignedIn(page, url, user) : page.goto(url));
  if (installed) await page.waitForFunction(() => navigator.serviceWorker.controller);

  return {
    page,
    context,
    faults,
    signIn: (account) => signIn(page, account),
    openTab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    /** Waits until this text is visible. A string must match whole. */
    sees: (text) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
    /** Waits until this text is visible nowhere. */
    seesNo: (text) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .first()
        .waitFor({ state: 'detached' }),
    async goOffline() {
      if (!installed) await serveFilesOffline(context);
      await context.setOffline(true);
    },
    goOnline: () => context.setOffline(false),
    /** Fails on any serious or critical fault that axe-core finds, by all its rules or by these. */
    checkAccess: async (rules) => assert.deepEqual(await seriousAccessFaults(page, rules), []),
    /** Saves a picture in SCREENSHOT_DIR, and returns its path. */
    async screenshot(name) {
      const file = path.join(SCREENSHOT_DIR, `${name}.png`);
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ path: file, animations: 'disabled' });
      return file;
    },
    /** Closes the phone, and fails if it met a fault. */
    async close() {
      await context.close();
      assert.deepEqual(faults.splice(0), []);
    },
  };
}
