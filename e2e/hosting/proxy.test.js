/** The hosting recipe: the server behind a real Caddy with the shipped Caddyfile, over HTTPS. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { freePort } from '../../scripts/support/ports.js';
import { findProgram } from '../../scripts/support/programs.js';
import { inProject } from '../../scripts/support/project.js';
import { install } from './testing/command.js';
import { until } from './testing/writing.js';

const skip = !findProgram('caddy') && 'caddy is not installed';

// Caddy then stays on loopback, and signs with an authority that only this test trusts.
const TEST_OPTIONS = [
  'admin off',
  'default_bind 127.0.0.1',
  'auto_https disable_redirects',
  'local_certs',
  'skip_install_trust',
];

async function startCaddy({ folder, begin }, upstream) {
  const config = path.join(folder, 'Caddyfile');
  const shipped = readFileSync(inProject('hosting/Caddyfile'), 'utf8');
  writeFileSync(config, shipped.replace(/^{$/m, ['{', ...TEST_OPTIONS].join('\n')));
  const DOMAIN = `localhost:${await freePort()}`;
  const homes = { XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder };
  const running = begin(['caddy', 'run', '--config', config], {
    DOMAIN,
    UPSTREAM: upstream,
    ...homes,
  });
  await until(() => running.output.includes('certificate obtained successfully'));
  const ca = readFileSync(path.join(folder, 'caddy/pki/authorities/local/root.crt'));
  return { running, ca, origin: `https://${DOMAIN}` };
}

/** `call(method, url, {token, body})`, which gives `{status, body}`. */
const clientOf =
  ({ origin, ca }) =>
  async (method, url, { token, body } = {}) => {
    const isFile = Buffer.isBuffer(body);
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': isFile ? 'application/octet-stream' : 'application/json' }),
    };
    const sent = request(new URL(url, origin), { method, headers, ca, family: 4, agent: false });
    const [response] = await once(sent.end(isFile ? body : JSON.stringify(body)), 'response');
    const reply = await text(response);
    const isJson = response.headers['content-type']?.includes('json');
    return { status: response.statusCode, body: isJson ? JSON.parse(reply) : reply };
  };

test(
  'behind Caddy a couple sign up, sync and import, and strangers stay out',
  { skip },
  async (t) => {
    const wallet = install(t, { TRUST_PROXY: 'loopback' });
    const server = await wallet.serve();
    const caddy = await startCaddy(wallet, `127.0.0.1:${server.port}`);
    const call = clientOf(caddy);
    const signUp = (name) =>
      call('POST', '/auth/signup', {
        body: { email: `${name}@example.com`, password: 'a long password' },
      });
    async function signedUp(name) {
      const { token } = (await signUp(name)).body;
      return async (method, url, body) => (await call(method, url, { token, body })).body;
    }

    await until(() => call('GET', '/status').catch(() => null));
    assert.match((await call('GET', '/')).body, /<div id="root">/);
    const [aoi, ben] = [await signedUp('aoi'), await signedUp('ben')];
    await ben('POST', '/couples/join', await aoi('POST', '/couples/invite'));
    assert.equal((await signUp('stranger')).body.error.code, 'signup_closed');

    const { cursor } = await ben('GET', '/changes');
    const poll = ben('GET', `/changes?since=${cursor}&wait=20`);
    await aoi('POST', '/deposits', { amount: 30_000, on: '2026-03-01' });
    assert.ok((await poll).changes.some(({ record }) => record?.amount === 30_000));

    await aoi('PATCH', '/me', { isTracker: true });
    const log = Buffer.from('date,mood\n2026-02-01,3\n2026-02-02,4\n');
    assert.equal((await aoi('POST', '/logs/import?heartbeat=1', log)).added, 2);

    const feed = new URL((await aoi('POST', '/me/feed')).url);
    assert.equal(feed.origin, caddy.origin);
    assert.match((await call('GET', feed.href)).body, /^BEGIN:VCALENDAR/);

    const { output } = await server.stop();
    assert.equal((await call('GET', feed.href)).status, 502);
    await until(() => caddy.running.output.includes('http.log.error'));
    const secret = path.basename(feed.pathname, '.ics');
    assert.ok(!(output + caddy.running.output).includes(secret));
  },
);
