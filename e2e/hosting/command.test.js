/** The `couple-wallet` command, as whoever runs a server meets it. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { createClient, signUp } from '../../backend/testing/client.js';
import { npm } from '../../scripts/support/commands.js';
import { findProgram } from '../../scripts/support/programs.js';
import { inProject } from '../../scripts/support/project.js';
import { addressOf, install } from './testing/command.js';
import { until } from './testing/writing.js';

async function assertRefused(running, message, status = 1) {
  const ended = await running;
  assert.match(ended.output, message);
  assert.doesNotMatch(ended.output, /\n\s+at /, 'a stack trace is no clear message');
  assert.equal(ended.status, status);
}

test('it gives its help and version, and says how it was misused', async (t) => {
  const { run, folder } = install(t);
  const { version } = JSON.parse(readFileSync(inProject('package.json')));
  assert.deepEqual(await run(['--version']), { status: 0, output: `${version}\n` });
  assert.match((await run(['--help'])).output, /backup.*restore.*reset-password.*DATA_DIR/s);
  await assertRefused(run(['bakup']), /no command "bakup"/, 2);
  await assertRefused(run(['--port=80']), /no option "port"/, 2);
  await assertRefused(run(['restore']), /needs a backup/, 2);
  await assertRefused(run([], { PORT: 'eighty' }), /^PORT must be a whole number/);
  await assertRefused(run(['backup', folder]), /no database in/);
  assert.deepEqual(readdirSync(folder), []);
});

test('it serves private data, refuses a second server, and stops cleanly', async (t) => {
  const wallet = install(t);
  const server = await wallet.serve();
  const user = await signUp(server.url);
  const elsewhere = install(t);
  await Promise.all([
    assertRefused(wallet.run([]), /already running on the data/),
    assertRefused(elsewhere.run([], { PORT: server.port }), /Port \d+ is already in use/),
  ]);
  for (const name of ['', ...readdirSync(wallet.dataDir, { recursive: true })]) {
    assert.equal(statSync(path.join(wallet.dataDir, name)).mode & 0o077, 0, name);
  }

  const { cursor } = await user.get('/changes');
  const poll = user.call('GET', `/changes?since=${cursor}&wait=3`);
  await user.get('/me');
  const { status, output } = await server.stop();
  assert.equal((await poll).status, 200);
  assert.equal(status, 0);
  assert.ok(!output.includes(user.email) && !output.includes(user.token));
  assert.deepEqual(readdirSync(wallet.dataDir).sort(), ['backups', 'in-use.lock', 'wallet.db']);
});

test('with sign-up closed, the operator can still let a user back in', async (t) => {
  const wallet = install(t);
  const first = await wallet.serve();
  const { email } = await signUp(first.url);
  await first.stop();

  const { url } = await wallet.serve({ SIGN_UP: 'closed' });
  await assert.rejects(signUp(url), { code: 'signup_closed' });
  await assertRefused(wallet.run(['reset-password', 'nobody@example.com']), /no account/);
  const { output } = await wallet.run(['reset-password', ` ${email.toUpperCase()}`]);
  const [, code] = /: (\S+)\n/.exec(output);
  const stranger = createClient(url);
  await stranger.post('/auth/password-reset/confirm', { email, code, password: 'a new password' });
  assert.ok((await stranger.post('/auth/login', { email, password: 'a new password' })).token);
});

test('a newer, damaged or vanished database stops it with the reason', async (t) => {
  const wallet = install(t);
  await (await wallet.serve()).stop();
  const file = path.join(wallet.dataDir, 'wallet.db');

  const database = new Database(file);
  database.exec("insert into kysely_migration values ('999-from-the-future', '2099-01-01')");
  database.close();
  await assertRefused(wallet.run([]), /newer release/);
  writeFileSync(file, 'not a database, and long enough to have a header '.repeat(100));
  await assertRefused(wallet.run([]), /damaged.*couple-wallet restore/);
  rmSync(file);
  await assertRefused(wallet.run([]), /missing.*couple-wallet restore.*daily\.db/);
  await assertRefused(wallet.run([], { DATA_DIR: inProject('package.json') }), /^DATA_DIR must/);
});

// Root may write any file, unless it gives that up.
const AS_ANY_USER = process.getuid?.() === 0 ? ['setpriv', '--bounding-set=-dac_override'] : [];

test('a read-only database stops it with the reason, until that is mended', async (t) => {
  const wallet = install(t);
  await (await wallet.serve()).stop();
  const file = path.join(wallet.dataDir, 'wallet.db');
  chmodSync(file, 0o400);
  await assertRefused(wallet.run([], {}, AS_ANY_USER), /^The database is read-only.*wallet\.db/);
  chmodSync(file, 0o600);
  await signUp((await wallet.serve({}, AS_ANY_USER)).url);
});

test('SIGTERM to npm stops the server that `npm start` began', async (t) => {
  const wallet = install(t);
  const running = wallet.begin(npm('start'));
  const url = await addressOf(running);
  // The output closes only once the server, which shares it, has ended too.
  await running.stop('SIGTERM');
  await assert.rejects(fetch(`${url}/status`));
  assert.ok(!readdirSync(wallet.dataDir).includes('wallet.db-wal'), 'the database was closed');
});

const skip = !findProgram('openssl') && 'openssl is not installed';

test('it serves HTTPS, and takes up a renewed certificate', { skip }, async (t) => {
  const wallet = install(t);
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => path.join(wallet.folder, name));
  function issueCertificate() {
    const request =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=wallet -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
      stdio: 'ignore',
    });
    return readFileSync(TLS_CERT);
  }
  const first = issueCertificate();
  await assertRefused(
    wallet.run([], { TLS_CERT, TLS_KEY: TLS_CERT }),
    /^TLS_CERT and TLS_KEY must/,
  );

  const { url } = await wallet.serve({ TLS_CERT, TLS_KEY });
  async function statusTrusting(ca) {
    const [response] = await once(get(`${url}/status`, { ca, agent: false }), 'response');
    return response.resume().statusCode;
  }
  assert.equal(await statusTrusting(first), 200);
  const second = issueCertificate();
  assert.equal(await until(() => statusTrusting(second).catch(() => null)), 200);
});
