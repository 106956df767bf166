/** A couple's first minutes in WebKit, since the other browser tests all run in Chromium. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../../backend/testing/startServer.js';
import { WEB_DIR, buildWebApp } from '../../scripts/web/build.js';
import { missingWebKit, openWebKit } from './testing/webkit.js';

async function signUp(phone, name, tracks) {
  await phone.press('Sign up');
  await phone.sees('Create your account');
  await phone.type('E-mail', `${name}@example.com`);
  await phone.type('Password', 'correct horse');
  await phone.press('Create account');
  await phone.press('I have saved it');
  await phone.type('Display name', name);
  await phone.press(tracks);
  await phone.press('Continue');
}

test('two people sign up, link, add an expense and reload', { skip: missingWebKit }, async (t) => {
  await buildWebApp();
  const server = await startServer({ settings: { webDir: WEB_DIR, rateLimit: false } });
  let stopping;
  const stopServer = () => (stopping ??= server.close());
  t.after(stopServer);
  const [aoi, ben] = await Promise.all([openWebKit(t, server.url), openWebKit(t, server.url)]);
  await Promise.all([signUp(aoi, 'Aoi', 'Yes, I will'), signUp(ben, 'Ben', 'No')]);

  await aoi.press('Create code');
  await ben.press('Enter code');
  await ben.type('Invite code', await aoi.textOf('invite-code'));
  await ben.press('Link');
  await Promise.all([aoi.sees('Hi, Aoi'), ben.sees('Hi, Ben')]);

  await ben.press('Add expense');
  await ben.type('Amount', '4500');
  await ben.press('Food');
  await ben.press('Save');
  await Promise.all([aoi.sees('-¥4,500'), ben.sees('-¥4,500')]);

  // With no server, only the service worker and what the browser has stored can bring Home back.
  await ben.until('the service worker', () => Boolean(navigator.serviceWorker.controller));
  await stopServer();
  await ben.reload();
  await ben.sees('Offline');
  assert.match(await ben.textOf('balance'), /-¥4,500/);
});
