import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BATCH_LIMITS } from '@couple-wallet/core/records/format';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { schemasOf } from '@couple-wallet/core/records/schemas';
import fc from 'fast-check';
import { dumpDatabase, onEachEngine, refused } from '../../testing/onEachEngine.js';
import { callsToEveryRoute, sampleFields, saveOneOfEach, send } from '../../testing/routeTable.js';
import { BODY_LIMIT } from './input.js';

const TRIES_PER_ROUTE = Number(process.env.TRIES_PER_ROUTE ?? 14);

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...['', ' ', '\0', 'a\0b', '\ud800', '\u202egnp', 'İẞ', '１２３', `e${'\u0301'.repeat(2000)}`],
    ...['__proto__', 'constructor', "'; drop table users --", '<script>', '=1+1', '-1', '1e99'],
    ...['0000-01-01', '1900-01', '1900-01-01', '2999-12', '2999-12-31', '2027-02-30'],
    ...['1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59-23:59', '2027-03-01T24:00:00Z'],
    ...['FREQ=SECONDLY', 'FREQ=DAILY;INTERVAL=0', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=31'],
  ),
);
const oddValue = fc.oneof(
  { weight: 3, arbitrary: oddText },
  fc.jsonValue({ maxDepth: 3 }),
  fc.constantFrom(null, 0, -1, 2 ** 31, 2 ** 53, 1e308, 0.1, true, [], {}, [[]], [null], [{}]),
);
const oddBody = fc.oneof(
  fc.uint8Array(),
  fc.string({ unit: 'binary' }),
  fc.json(),
  fc.constantFrom('{"a":', '{"__proto__":{"amount":1}}', '[]', 'null', '\ufeff{}', '['.repeat(1e5)),
);
const oddHeaders = fc.dictionary(
  fc.constantFrom('Idempotency-Key', 'Couple-Id', 'Restored-Author', 'Content-Type'),
  fc.oneof(fc.string(), fc.constantFrom('k'.repeat(5000), 'é', 'text/plain', 'none')),
  { minKeys: 1 },
);

/** A valid call with one thing about it made wrong. */
function spoiled(call) {
  const kind = call.url.split('/')[1];
  const oneOdd = (base, names, value) =>
    fc.tuple(fc.constantFrom(...names), value).map(([name, odd]) => ({ ...base, [name]: odd }));
  const queryNames = [...Object.keys(call.query ?? {}), 'after', 'updatedAt'];
  const ways = [fc.record({ query: oneOdd(call.query, queryNames, oddText) })];
  const oddId = oddText.map((text) => `x${encodeURIComponent(text.toWellFormed())}`);
  if (call.id) ways.push(fc.record({ id: fc.oneof(oddId, fc.constant('%E0%A4%A')) }));
  if (call.method !== 'GET')
    ways.push(fc.record({ body: oddBody }), fc.record({ headers: oddHeaders }));
  if (call.body?.constructor === Object) {
    const names = Object.keys({
      ...call.body,
      ...(KINDS[kind] && schemasOf(KINDS[kind]).whole.shape),
      updatedAt: 1,
    });
    ways.push({ weight: 6, arbitrary: fc.record({ body: oneOdd(call.body, names, oddValue) }) });
  }
  return fc.oneof(...ways).map((change) => ({ ...call, ...change }));
}

onEachEngine('bad input', (server) => {
  const counters = async () =>
    JSON.stringify(
      await server.database.db.selectFrom('feeds').selectAll().orderBy('id').execute(),
    );

  test('no route answers it with a 500, or writes half of it', async () => {
    const { a, coupleId, categories } = await server.linkCouple();
    const fields = sampleFields('text', categories.food);
    const calls = callsToEveryRoute(await saveOneOfEach(a, coupleId, fields), fields);
    for (const [seed, call] of calls.entries()) {
      // An import starts a process each time, and has such tests of its own.
      const numRuns = call.url.endsWith('/import') ? 2 : TRIES_PER_ROUTE;
      let user = a;
      for (const odd of fc.sample(spoiled(call), { seed, numRuns })) {
        const before = await counters();
        const { status, body, headers } = await send(user, odd);
        const what = `${status} for ${JSON.stringify(odd).slice(0, 400)}`;
        assert.ok(status < 500 && headers.has('Server-Time'), what);
        if (status < 300 && call.url === '/auth/logout') user = await server.signUp();
        if (status < 300) continue;
        assert.ok(body.error.code && body.error.message, what);
        assert.equal(await counters(), before, what);
      }
    }
  });

  test('every route with a JSON body refuses one too large or too deep', async () => {
    const { a, coupleId, categories } = await server.linkCouple();
    const fields = sampleFields('text', categories.food);
    const calls = callsToEveryRoute(await saveOneOfEach(a, coupleId, fields), fields);
    const before = await dumpDatabase(server);
    for (const call of calls.filter(({ body }) => body?.constructor === Object)) {
      const limit = call.route === 'POST /changes' ? BATCH_LIMITS.bytes : BODY_LIMIT;
      const large = await send(a, { ...call, body: { ...call.body, x: 'x'.repeat(limit) } });
      const deep = await send(a, { ...call, body: `${'['.repeat(1e5)}${']'.repeat(1e5)}` });
      const answers = [large.status, large.body.error.code, deep.status, deep.body.error.code];
      assert.deepEqual(answers, [413, 'too_large', 400, 'too_deep'], call.route);
    }
    assert.equal(await dumpDatabase(server), before);
  });

  test('the refusal names its cause, and odd but valid text comes back as it went', async () => {
    const { a } = await server.linkCouple();
    await refused(a.post('/events', '{"title":'), 400, 'bad_json');
    await refused(a.post('/events', 'x', { 'Content-Type': 'text/xml' }), 415, 'bad_content_type');
    await refused(a.post('/events'), 400, 'required', 'title');
    await refused(a.post('/events', { title: 'a\0b' }), 400, 'bad_text', 'title');
    await refused(a.get('/events/not-an-id'), 404, 'not_found');
    await refused(a.get('/nowhere'), 404, 'not_found');
    const memo = '"\\\u2028</script>\u202e=1+1\r\n👨‍👩‍👧‍👦';
    const { id } = await a.post('/events', { title: 'x', memo });
    assert.equal((await a.get('/changes')).changes.find((c) => c.id === id).record.memo, memo);
  });
});
