/** `npm run phone`: the server on the local network, and Expo with its QR code beside it. */
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { inReadyCheckout } from './support/checkout.js';
import { expoOptions, say, start, tool } from './support/commands.js';
import { inProject } from './support/project.js';
import { stopWithNpm } from './support/stopWithNpm.js';

// Pressing W in Expo opens the app in a browser, from a port of Expo's own.
const EXPO_IN_BROWSER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function explainExpoGo() {
  const { dependencies } = JSON.parse(readFileSync(inProject('mobile/package.json'), 'utf8'));
  const [sdk] = dependencies.expo.match(/\d+/);
  say(`This needs the Expo Go for SDK ${sdk}. The one in the app stores may be for another.
    Android: install it from https://expo.dev/go?sdkVersion=${sdk}&platform=android&device=true
    iPhone:  choose SDK ${sdk} at https://sign.expo.dev, then sign in to one Expo account
             both in Expo Go and here, with: npx expo login`);
}

async function serveBesideExpo() {
  const { isLoopback } = await import('../backend/app/http/addresses.js');
  const { serve } = await import('../backend/cli/serve.js');
  const { readSettings } = await import('../backend/cli/settings.js');
  const host = process.env.HOST || '0.0.0.0';
  const settings = { ...readSettings(), host, tls: undefined, allowedOrigins: [EXPO_IN_BROWSER] };
  const server = await serve(settings);

  explainExpoGo();
  say('Starting Expo. Scan its QR code with Expo Go, on a phone on the same network.');
  const network = isLoopback(host) ? '--localhost' : '--lan';
  const expo = start(tool('expo', 'start', '--go', network, ...process.argv.slice(2)), {
    ...expoOptions({
      EXPO_PUBLIC_SERVER_PORT: String(server.port),
      // Otherwise each import() is a bundle of its own, which repeats all the code that they share.
      EXPO_NO_METRO_LAZY: '1',
      // Expo Go may need Expo's servers, so being offline is left to the user.
      EXPO_OFFLINE: process.env.EXPO_OFFLINE,
    }),
    stdio: 'inherit',
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => expo.kill(signal));
  const [status] = await once(expo, 'exit');
  await server.stop();
  process.exitCode = status ?? 0;
}

stopWithNpm();
await inReadyCheckout(async () => {
  const { runCommand } = await import('../backend/cli/failures.js');
  await runCommand(serveBesideExpo);
});
