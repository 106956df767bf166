/** Serves the app and its API until the process is told to stop. */
import { existsSync, statSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { Problem } from '@couple-wallet/core/problem';
import { createApp } from '../app/createApp.js';
import { isLoopback } from '../app/http/addresses.js';
import {
  everyHour,
  latestDailyCopy,
  removeOldCopies,
  keepDailyCopies,
} from '../backups/automatic.js';
import { backupsFolder, claimDataFolder, databaseFile } from '../backups/dataFolder.js';
import { followRenewals, readCertificate } from './certificate.js';
import { openConfigured } from './databases.js';

// Less than the ten seconds that Docker waits before it kills.
const GRACE_MS = 8000;
const EVERY_ADDRESS = ['0.0.0.0', '::'];

function addressOf({ host, tls }, port) {
  const name = isIPv6(host) ? `[${host}]` : host;
  return `${tls ? 'https' : 'http'}://${EVERY_ADDRESS.includes(host) ? 'localhost' : name}:${port}`;
}

/**
 * Serves an open database: `{url, port, stop}`. SIGTERM and SIGINT call `stop`, which lets the
 * requests under way finish, closes the database, and then awaits `afterwards()`.
 */
export async function listen(database, settings, afterwards) {
  const { host, tls } = settings;
  const app = await createApp({
    database,
    settings: { ...settings, https: tls && readCertificate(tls) },
  });
  await app.listen({ host, port: settings.port });
  if (tls) followRenewals(app, tls);

  let stopping;
  async function shutDown() {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
    await database.close();
    await afterwards?.();
  }
  const stop = () => (stopping ??= shutDown());
  // npm passes Ctrl-C on, so one press can arrive twice.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, stop);

  const { port } = app.server.address();
  return { url: addressOf(settings, port), port, stop };
}

/** Starting empty would hide the loss, and a week later the backups would be gone too. */
async function refuseIfDatabaseVanished(dataDir) {
  const size = statSync(databaseFile(dataDir), { throwIfNoEntry: false })?.size;
  const backup = !size && (await latestDailyCopy(dataDir));
  if (!backup) return;
  throw new Problem(
    'no_data',
    `The database in ${dataDir} is missing or empty. Bring it back with: couple-wallet restore "${backup}"\n` +
      `To start afresh instead, remove ${backupsFolder(dataDir)}.`,
  );
}

function keepBackups({ databaseUrl, dataDir }) {
  // On PostgreSQL, the only copies here are those that a restore left.
  if (databaseUrl && !existsSync(backupsFolder(dataDir))) return undefined;
  return everyHour(
    (time) => (databaseUrl ? removeOldCopies : keepDailyCopies)(dataDir, time),
    ({ message }) =>
      console.error(`The daily backup failed, and is tried again in an hour: ${message}`),
  );
}

/** Serves the database that the settings name. Returns what `listen` does. */
export async function serve(settings) {
  const { databaseUrl, dataDir, host, tls, trustProxy } = settings;
  const release = databaseUrl ? undefined : claimDataFolder(dataDir);
  if (!databaseUrl) await refuseIfDatabaseVanished(dataDir);
  const database = await openConfigured(settings);
  const stopBackups = keepBackups(settings);
  const server = await listen(database, settings, async () => {
    await stopBackups?.();
    release?.();
  });

  console.log(`Couple Shared Wallet is at ${server.url}`);
  console.log(`Its data is in ${databaseUrl ? 'PostgreSQL' : dataDir}`);
  if (!isLoopback(host) && !tls && !trustProxy) {
    console.log(
      'This is plain HTTP, which is not encrypted. For daily use, set TLS_CERT and TLS_KEY, or put an HTTPS proxy in front and set TRUST_PROXY.',
    );
  }
  return server;
}
