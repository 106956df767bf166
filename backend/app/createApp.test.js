import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holdPoll, refused } from '../testing/onEachEngine.js';
import { startServer } from '../testing/startServer.js';

async function start(t, options) {
  const server = await startServer(options);
  t.after(() => server.close());
  return server;
}

test("every reply carries the server's time and the security headers", async (t) => {
  const { stranger } = await start(t, { now: '2030-01-01T00:00:00Z' });
  for (const path of ['/status', '/me', '/nowhere']) {
    const { headers } = await stranger.call('GET', path);
    assert.equal(new Date(Number(headers.get('Server-Time'))).getUTCFullYear(), 2030);
    assert.match(headers.get('Content-Security-Policy'), /^default-src 'self';/);
    assert.doesNotMatch(headers.get('Content-Security-Policy'), /https?:|\*|unsafe-eval/);
    assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
    assert.equal(headers.get('Cache-Control'), 'no-store');
  }
});

test('only a named origin may call from another page', async (t) => {
  const allowed = 'http://localhost:8081';
  const ask = async ({ stranger }, Origin) => {
    const asking = { Origin, 'Access-Control-Request-Method': 'PATCH' };
    const { headers } = await stranger.call('OPTIONS', '/me', undefined, asking);
    return headers.get('Access-Control-Allow-Origin');
  };
  const open = await start(t, { settings: { allowedOrigins: [allowed] } });
  assert.deepEqual(
    [
      await ask(open, allowed),
      await ask(open, 'https://example.com'),
      await ask(await start(t), allowed),
    ],
    [allowed, null, null],
  );
});

test('closing answers the held polls', { timeout: 15_000 }, async () => {
  const server = await startServer();
  const { answer } = await holdPoll(server, await server.signUp());
  await server.close();
  const { status, body } = await answer;
  assert.deepEqual([status, body.changes], [200, []]);
});

test('a full disk is named, loses nothing, and logs nothing personal', async (t) => {
  const lines = [];
  const logger = { level: 'trace', stream: { write: (line) => lines.push(line) } };
  const server = await start(t, { engine: 'sqlite', settings: { logger } });
  const { a } = await server.linkCouple();
  const { sqlite } = server.database;
  lines.length = 0;
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`);

  const log = { day: '2027-03-01', basalTemp: 36.57, note: '秘密'.repeat(1000) };
  const save = () => a.post('/logs', log, { 'Idempotency-Key': 'one' });
  await refused(save(), 507, 'disk_full');
  assert.deepEqual((await a.get('/logs')).items, []);
  sqlite.pragma('max_page_count = 100000');
  assert.equal((await save()).note, log.note);

  assert.match(lines.join(), /SQLITE_FULL/);
  assert.doesNotMatch(
    lines.join(),
    new RegExp(`秘密|36\\.57|${a.token}|${a.email}|127\\.0\\.0\\.1`),
  );
});
