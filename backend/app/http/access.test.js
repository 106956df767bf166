import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { link } from '../../testing/client.js';
import { dumpDatabase, onEachEngine } from '../../testing/onEachEngine.js';
import { callsToEveryRoute, sampleFields, saveOneOfEach, send } from '../../testing/routeTable.js';

onEachEngine('every route', (server) => {
  let owner, partner, former, categoryId, ids;

  before(async () => {
    const earlier = await server.linkCouple();
    [owner, former, partner] = [earlier.a, earlier.b, await server.signUp()];
    const fields = sampleFields('secret', earlier.categories.food);
    await owner.post('/expenses', fields.expenses);
    await owner.post('/logs', { ...fields.logs, day: '2026-12-01' });
    await owner.post('/couples/unlink');
    const { coupleId, categories } = await link(owner, partner);
    categoryId = categories.food;
    ids = await saveOneOfEach(owner, coupleId, sampleFields('shared', categoryId));
    await owner.patch(`/tracking/${owner.id}`, fields.tracking);
    await owner.post('/logs', { day: '2027-03-02', mood: 1, note: 'secret', notePrivate: true });
    await owner.put('/me/device', { token: 'secret', platform: 'ios' });
  });

  const calls = () => callsToEveryRoute(ids, sampleFields('intruder', categoryId));
  const guarded = () => calls().filter(({ open }) => !open);

  async function ownersData() {
    const { exportedAt, ...data } = await owner.get('/me/export');
    return data;
  }

  async function assertShutOut(client) {
    const before = await dumpDatabase(server);
    for (const call of guarded()) {
      const { status, body } = await send(client, call);
      assert.deepEqual([status, body.error.code], [401, 'unauthorized'], call.route);
    }
    assert.equal(await dumpDatabase(server), before);
  }

  async function assertLearnsNothing(outsider) {
    const before = await ownersData();
    for (const call of guarded()) {
      const { status, body } = await send(outsider, call);
      assert.ok(status < 500 && status !== 401, call.route);
      const leak = new RegExp(`secret|shared"|${owner.id}|${partner.id}|${ids.settings}`);
      assert.doesNotMatch(JSON.stringify(body), leak, call.route);
      // The POST just before a DELETE has made the outsider a record of their own under that id.
      if (!call.id || call.method === 'DELETE') continue;
      assert.equal(status, 404, call.route);
      assert.deepEqual(body, (await send(outsider, { ...call, id: randomUUID() })).body);
    }
    assert.deepEqual(await ownersData(), before);
  }

  test('refuses a stranger', () => assertShutOut(server.stranger));

  test('refuses a token that has signed out', async () => {
    const { email, password } = owner;
    const { token } = await server.stranger.post('/auth/login', { email, password });
    await server.client(token).post('/auth/logout');
    await assertShutOut(server.client(token));
  });

  test('tells another couple nothing, and lets them change nothing', async () => {
    const { a: outsider } = await server.linkCouple();
    for (const call of guarded().filter(({ id, method }) => id && method === 'DELETE')) {
      assert.equal((await send(outsider, call)).status, 404, call.route);
    }
    await assertLearnsNothing(outsider);
  });

  test('tells a former partner nothing, and lets them change nothing', () =>
    assertLearnsNothing(former));

  test("gives the partner the couple's records, and nothing private", async () => {
    const personal = ({ logs, signs, tracking, preferences, devices }) => [
      logs,
      signs,
      tracking,
      preferences,
      devices,
    ];
    const before = personal(await ownersData());
    for (const call of guarded()) {
      const { status, body } = await send(partner, call);
      assert.doesNotMatch(JSON.stringify(body), new RegExp(`secret|${owner.email}`), call.route);
      assert.ok(status < 500 && status !== 401, call.route);
      if (!call.id) continue;
      if (call.kind === 'signs') {
        // Her signs do not exist for him, so he can delete only the one that his POST made.
        assert.ok(status === 404 || body.userId === partner.id, call.route);
        continue;
      }
      const reading = call.kind === 'preferences' ? 404 : 200;
      const ofOwner = call.method === 'GET' ? reading : 403;
      assert.equal(status, KINDS[call.kind].owner === 'user' ? ofOwner : 200, call.route);
    }
    assert.deepEqual(personal(await ownersData()), before);
  });

  test('is in the OpenAPI description, with its need of a session', async () => {
    const { paths } = await server.stranger.get('/openapi.json');
    for (const { route, url, method, open } of calls()) {
      const { summary, security } = paths[url.replace(':id', '{id}')][method.toLowerCase()];
      assert.ok(summary, route);
      assert.deepEqual(security, open ? [] : undefined, route);
    }
    const { schema } = paths['/expenses'].post.requestBody.content['application/json'];
    assert.equal(schema.properties.amount.type, 'number');
  });
});
