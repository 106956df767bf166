import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  DAY_MS,
  dumpDatabase,
  holdPoll,
  onEachEngine,
  refused,
} from '../../testing/onEachEngine.js';
import { startServer } from '../../testing/startServer.js';
import { runUpkeep } from '../upkeep.js';

onEachEngine('leaving', (server) => {
  async function coupleWithRecords(word) {
    const couple = await server.linkCouple();
    const headers = { 'Idempotency-Key': word };
    await couple.a.post(
      '/deposits',
      { amount: 1, on: '2027-03-01', note: `${word}-wallet` },
      headers,
    );
    await couple.a.post('/logs', { day: '2027-03-01', periodFlag: 'start', note: `${word}-log` });
    return couple;
  }
  const isStored = async (text) => (await dumpDatabase(server)).includes(text);
  async function upkeepAfter(days) {
    server.clock.advance(days * DAY_MS);
    await runUpkeep(server.context);
  }

  test('after an unlink both lose the wallet at once, and the tracker keeps her logs', async () => {
    const { a, b } = await coupleWithRecords('kept');
    const { answer } = await holdPoll(server, a);
    assert.equal((await b.post('/couples/unlink')).couple, null);
    const [{ kind, record }] = (await answer).body.changes;
    assert.deepEqual([kind, record.couple, record.partner], ['me', null, null]);
    for (const user of [a, b]) await refused(user.get('/deposits'), 403, 'not_linked');
    assert.equal((await a.get('/logs')).items[0].note, 'kept-log');
    assert.equal((await a.get('/prediction')).prediction.nextPeriodStart, '2027-03-29');
    assert.deepEqual((await b.get('/logs')).items, []);
    assert.deepEqual(await b.get('/prediction'), { prediction: null });
  });

  test("a couple's data goes 30 days after the unlink, and no sooner", async () => {
    const { a } = await coupleWithRecords('purged');
    await coupleWithRecords('bystander');
    await a.post('/couples/unlink');
    await upkeepAfter(29.9);
    assert.ok(await isStored('purged-wallet'));
    await upkeepAfter(0.1);
    assert.ok(!(await isStored('purged-wallet')));
    assert.ok((await isStored('purged-log')) && (await isStored('bystander-wallet')));
    if (server.place.file) {
      const files = ['', '-wal'].map((end) => readFileSync(server.place.file + end));
      assert.ok(!files.some((bytes) => bytes.includes('purged-wallet')));
    }
  });

  test('a server that was down on that day purges when it starts', async () => {
    const { a } = await coupleWithRecords('late');
    await a.post('/couples/unlink');
    const later = await startServer({ place: server.place, now: server.clock.now() + 45 * DAY_MS });
    await later.close();
    assert.ok(!(await isStored('late-wallet')));
  });

  test('deleting an account needs the password, unlinks, and leaves no row of the user', async () => {
    const { a, b } = await coupleWithRecords('gone');
    await a.put('/me/device', { token: 'gone-device', platform: 'ios' });
    await refused(a.delete('/me', { password: 'not it' }), 403, 'wrong_password', 'password');
    const { answer } = await holdPoll(server, b);
    assert.equal((await a.call('DELETE', '/me', { password: a.password })).status, 204);
    assert.equal((await answer).body.changes[0].record.couple, null);
    await refused(a.get('/me'), 401, 'unauthorized');
    for (const trace of [a.id, a.email, 'gone-log', 'gone-device']) {
      assert.ok(!(await isStored(trace)), trace);
    }
    await server.signUp({ email: a.email });
    await upkeepAfter(30);
    assert.ok(!(await isStored('gone-wallet')));
  });

  test('both partners can delete their accounts at the same moment', async () => {
    const { a, b } = await coupleWithRecords('both');
    await Promise.all([a, b].map((user) => user.delete('/me', { password: user.password })));
    assert.ok(!(await isStored(a.id)) && !(await isStored(b.id)));
  });

  test("deleting an inviter's account voids the code", async () => {
    const [a, b] = [await server.signUp(), await server.signUp()];
    const { code } = await a.post('/couples/invite');
    await a.delete('/me', { password: a.password });
    await refused(b.post('/couples/join', { code }), 400, 'invalid', 'code');
    assert.ok(!(await isStored(a.id)));
  });

  test("a deleted record's content is erased after 30 days, a log's at once", async () => {
    const { a } = await coupleWithRecords('erased');
    const [[deposit], [log]] = [(await a.get('/deposits')).items, (await a.get('/logs')).items];
    await a.delete(`/logs/${log.id}`);
    assert.ok(!(await isStored('erased-log')));
    const { revision, deletedAt } = await a.delete(`/deposits/${deposit.id}`);
    await upkeepAfter(29.9);
    assert.ok(await isStored('erased-wallet'));
    await upkeepAfter(0.1);
    assert.ok(!(await isStored('erased-wallet')));

    const tombstone = (await a.get('/changes')).changes.find(({ id }) => id === deposit.id);
    assert.deepEqual(tombstone, { ...tombstone, record: null, revision, deletedAt });
    await refused(a.patch(`/deposits/${deposit.id}`, { amount: 2 }), 404, 'not_found');
    await a.post('/deposits', { id: deposit.id, amount: 2, on: deposit.on });
    assert.equal((await a.get('/balance')).balance, 2);
  });
});
