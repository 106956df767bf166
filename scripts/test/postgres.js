/** A PostgreSQL in a temporary folder, on a free loopback port. */
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { attempt, run } from '../support/commands.js';
import { freePort } from '../support/ports.js';
import { findProgram } from '../support/programs.js';

// Debian keeps the server's programs off PATH.
const DEBIAN = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN)
  ? readdirSync(DEBIAN).map((version) => path.join(DEBIAN, version, 'bin'))
  : [];

/** The path of one of PostgreSQL's programs, or undefined if it is not installed. */
export const postgresProgram = (name) => findProgram(name, debianFolders.toReversed());

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function serverAccount() {
  if (process.getuid?.() !== 0) return {};
  const idOf = async (flag) =>
    Number(await run(['id', flag, 'postgres'], { failure: 'There is no postgres user.' }));
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** Starts a new server: `{url, stop, start, remove}`. `stop` is as abrupt as a crash. */
export async function startPostgres() {
  const folder = await mkdtemp(path.join(tmpdir(), 'wallet-postgres-'));
  const account = await serverAccount();
  const password = randomBytes(16).toString('hex');
  await writeFile(path.join(folder, 'password'), password);
  if (account.uid) await chown(folder, account.uid, account.gid);

  const port = await freePort();
  const options = { ...account, cwd: folder, failure: 'PostgreSQL could not be started.' };
  const command = (name, ...args) => [postgresProgram(name) ?? name, '-D', 'data', ...args];
  const settings = `-p ${port} -h 127.0.0.1 -k '' -c max_connections=300`;
  const start = () => run(command('pg_ctl', 'start', '-l', 'log', '-o', settings), options);
  const stop = () => attempt(command('pg_ctl', 'stop', '-m', 'immediate'), options);
  const remove = () => stop().then(() => rm(folder, { recursive: true }));

  const access = ['-U', 'wallet', '-A', 'scram-sha-256', '--pwfile', 'password'];
  await run(command('initdb', ...access, '-E', 'UTF8', '--no-locale', '--no-sync'), options);
  await start();
  return { url: `postgres://wallet:${password}@127.0.0.1:${port}/postgres`, stop, start, remove };
}
