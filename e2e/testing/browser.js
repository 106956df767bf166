/** Starts Chromium. */
import { chromium } from 'playwright-core';
import { ensureChromium } from '../../scripts/test/chromium.js';

/** A headless Chromium; `HEADED=1` shows its window. */
export const launchBrowser = async () =>
  chromium.launch({
    executablePath: await ensureChromium(),
    headless: !process.env.HEADED,
    args: ['--disable-gpu', '--disable-quic'],
  });
