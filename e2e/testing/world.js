/** The real server with the web build, and a browser for the phones that use it. */
import { startServer } from '../../backend/testing/startServer.js';
import { WEB_DIR, buildWebApp } from '../../scripts/web/build.js';
import { launchBrowser } from './browser.js';
import { openPhone } from './phone.js';

const MINUTE_MS = 60_000;
// A test's page lasts seconds, too short to gain from compiling ahead, optimising or tidying memory.
const SHORT_LIVED_PAGES = [
  '--js-flags=--no-compile-hints-magic --max-opt=1',
  '--initial-old-space-size=256 --min-semi-space-size=16 --no-flush-bytecode',
].join(' ');

/**
 * Takes `startServer`'s options and returns all that it does, with `browser`, `openPhone` and
 * `setTime`. Start one for a whole file, and `close()` it in `after`.
 */
export async function startWorld(options = {}) {
  await buildWebApp();
  const settings = { webDir: WEB_DIR, rateLimit: false, ...options.settings };
  const server = await startServer({ ...options, settings });
  const browser = await launchBrowser([SHORT_LIVED_PAGES]);

  return {
    ...server,
    browser,

    /** Opens a phone on the server's clock. It closes with the test `t`, and fails it on a fault. */
    async openPhone(t, phoneOptions) {
      const phone = await openPhone(browser, server.url, {
        time: server.clock.now,
        ...phoneOptions,
      });
      t?.after(() => phone.close());
      return phone;
    },

    /** Moves the server's clock and every phone's, and fires the timers of the last minute. */
    async setTime(time) {
      server.clock.set(time);
      for (const { clock } of browser.contexts()) {
        await clock.setSystemTime(server.clock.now() - MINUTE_MS);
        await clock.fastForward(MINUTE_MS);
      }
    },

    async close() {
      await browser.close();
      await server.close();
    },
  };
}
