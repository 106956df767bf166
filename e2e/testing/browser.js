/** Starts Chromium. */
import { chromium } from 'playwright-core';
import { ensureChromium } from '../../scripts/test/chromium.js';

/** Playwright's options for a headless Chromium; `HEADED=1` shows its window. */
export const browserOptions = async () => ({
  executablePath: await ensureChromium(),
  headless: !process.env.HEADED,
  args: ['--disable-gpu', '--disable-quic'],
});

/** Starts it, with any further `flags`. */
export async function launchBrowser(flags = []) {
  const { args, ...options } = await browserOptions();
  return chromium.launch({ ...options, args: [...args, ...flags] });
}
