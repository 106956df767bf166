/** What an upgrade and a restore mean for sign-up, calendar feeds and the news of an unlink. */
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { ENGINES } from '../testing/databases.js';
import { databaseFile } from './dataFolder.js';
import { temporaryFolder } from './testing/folders.js';
import { startInstallation } from './testing/installation.js';
import { STORED_FORMATS } from './testing/storedFormats.js';

const assertClosed = ({ server }) =>
  assert.rejects(
    server.stranger.post(
      '/auth/signup',
      { email: 'stranger@example.com', password: 'a long password' },
      { 'X-Forwarded-For': '203.0.113.7' },
    ),
    { code: 'signup_closed' },
  );

for (const { format, stored } of STORED_FORMATS) {
  test(`a database of ${format} with a linked couple opens with sign-up closed`, async (t) => {
    const dataDir = temporaryFolder();
    writeFileSync(databaseFile(dataDir), stored('wallet.db'));
    await assertClosed(await startInstallation(t, 'sqlite', dataDir));
  });
}

for (const engine of ENGINES) {
  describe(`accounts after a restore on ${engine}`, () => {
    test('a calendar feed has ended', async (t) => {
      const wallet = await startInstallation(t, engine);
      const { a } = await wallet.server.linkCouple();
      const { pathname } = new URL((await a.post('/me/feed')).url);
      await wallet.server.stranger.get(pathname);
      await wallet.restore(await wallet.backUp());
      await assert.rejects(wallet.server.stranger.get(pathname), { status: 404 });
      assert.deepEqual(await (await wallet.signIn(a)).get('/me/feed'), { feed: null });
    });

    test('sign-up stays closed, though the backup is from before the first link', async (t) => {
      const wallet = await startInstallation(t, engine);
      const backup = await wallet.backUp();
      await wallet.server.linkCouple();
      await wallet.restore(backup);
      await assertClosed(wallet);
    });

    test('an unlink since the backup is told to the one who was left, whichever it is', async (t) => {
      const wallet = await startInstallation(t, engine);
      const [first, second] = [await wallet.server.linkCouple(), await wallet.server.linkCouple()];
      const backup = await wallet.backUp();
      for (const user of [first.a, second.b]) await user.post('/couples/unlink');
      await wallet.restore(backup);
      const reasons = [];
      for (const user of [first.a, first.b, second.a, second.b]) {
        reasons.push((await (await wallet.signIn(user)).get('/me')).partnerLeft?.reason);
      }
      assert.deepEqual(reasons, [undefined, 'unlinked', 'unlinked', undefined]);
    });
  });
}
