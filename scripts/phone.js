/** `npm run phone`: the server on the local network, and Expo with its QR code beside it. */
import { once } from 'node:events';
import { inReadyCheckout } from './support/checkout.js';
import { expoOptions, say, start, tool } from './support/commands.js';

// Pressing W in Expo opens the app in a browser, from a port of Expo's own.
const EXPO_IN_BROWSER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function serveBesideExpo() {
  const { isLoopback, serve } = await import('../backend/cli/serve.js');
  const { readSettings } = await import('../backend/cli/settings.js');
  const host = process.env.HOST || '0.0.0.0';
  const settings = { ...readSettings(), host, tls: undefined, allowedOrigins: [EXPO_IN_BROWSER] };
  const server = await serve(settings);

  say('Starting Expo. Scan its QR code with Expo Go, on a phone on the same network.');
  const network = isLoopback(host) ? '--localhost' : '--lan';
  const [node, ...args] = tool('expo', 'start', '--go', network, ...process.argv.slice(2));
  const expo = start([node, `--import=${import.meta.resolve('./support/node20.js')}`, ...args], {
    // Expo Go may need Expo's servers, so being offline is left to the user.
    ...expoOptions({
      EXPO_PUBLIC_SERVER_PORT: String(server.port),
      EXPO_OFFLINE: process.env.EXPO_OFFLINE,
    }),
    stdio: 'inherit',
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => expo.kill(signal));
  const [status] = await once(expo, 'exit');
  await server.stop();
  process.exitCode = status ?? 0;
}

await inReadyCheckout(async () => {
  const { runCommand } = await import('../backend/cli/failures.js');
  await runCommand(serveBesideExpo);
});
