/** The batch call, the size of a page, and the storage limit. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@couple-wallet/core/days';

import { onEachEngine, refused } from '../../testing/onEachEngine.js';
import { startServer } from '../../testing/startServer.js';

const deposit = (amount, more) => ({
  key: randomUUID(),
  name: 'save',
  args: { kind: 'deposits', id: randomUUID(), fields: { amount, on: '2027-03-01' } },
  ...more,
});
const send = (user, changes) => user.post('/changes', { changes });
const statuses = ({ results }) => results.map(({ status, problem }) => problem?.code ?? status);

onEachEngine('batches', (server) => {
  test('each change has its own result, and sending the batch again changes nothing', async () => {
    const { a } = await server.linkCouple();
    const changes = [deposit(1), deposit(0), deposit(20)];
    const first = await send(a, changes);
    assert.deepEqual(statuses(first), ['applied', 'amount_range', 'applied']);
    assert.deepEqual(
      first.changes.map(({ kind }) => kind),
      ['deposits', 'keptChanges', 'deposits'],
    );
    await a.delete(`/deposits/${changes[0].args.id}`);
    const again = await send(a, changes);
    assert.deepEqual(again.results, first.results);
    assert.deepEqual(
      [again.changes[0].record, again.changes.slice(1)],
      [null, first.changes.slice(1)],
    );
    assert.equal((await a.get('/balance')).balance, 20);
  });

  for (const [what, newer] of [
    ['name', { name: 'wish' }],
    ['format', { format: 3 }],
  ]) {
    test(`a change of an unknown ${what} is held with all after it`, async () => {
      const { a } = await server.linkCouple();
      const reply = await send(a, [deposit(1), deposit(20, newer), deposit(300)]);
      assert.deepEqual(statuses(reply), ['applied', 'held', 'held']);
      assert.equal((await a.get('/balance')).balance, 1);
    });
  }

  test('no change reaches the records of a partner or of another couple', async () => {
    const [{ a, b }, other] = [await server.linkCouple(), await server.linkCouple()];
    const log = await a.post('/logs', { day: '2027-03-01', mood: 2 });
    const theirs = await other.a.post('/deposits', { amount: 5, on: '2027-03-01' });
    const aimedAt = (kind, record) => {
      const { id } = record;
      const step = { kind, id, was: null, became: {}, followed: false, created: true };
      return [
        { name: 'save', args: { kind, id, fields: { mood: 5 }, existing: true } },
        { name: 'delete', args: { kind, id } },
        { name: 'revert', args: { kind, of: '', steps: [step] } },
        {
          name: 'restore',
          args: { kind, record: { ...record, deletedAt: '2027-12-01T00:00:00Z' } },
        },
      ].map((change) => ({ ...change, key: randomUUID() }));
    };
    assert.deepEqual(statuses(await send(b, aimedAt('logs', log))), Array(4).fill('forbidden'));
    await send(b, aimedAt('deposits', theirs));
    assert.deepEqual(await a.get(`/logs/${log.id}`), log);
    assert.deepEqual(await other.a.get(`/deposits/${theirs.id}`), theirs);
  });

  test('a page of long notes is cut by its bytes, and the pages hold them all', async () => {
    const user = await server.signUp();
    const note = '👨‍👩‍👧‍👦'.repeat(2000);
    const logOn = (_, back) => ({
      kind: 'logs',
      fields: { day: addDays('2027-01-01', -back), note },
    });
    await server.seed(user, Array.from({ length: 100 }, logOn));
    let [page, logs] = [{ cursor: '' }, 0];
    do {
      page = await user.get(`/changes?since=${page.cursor}`);
      assert.ok(Buffer.byteLength(JSON.stringify(page)) < 2.2 * 1024 * 1024);
      logs += page.changes.filter(({ kind }) => kind === 'logs').length;
    } while (page.more);
    assert.equal(logs, 100);
    const first = await user.get('/logs?limit=1000');
    const rest = await user.get(`/logs?limit=1000&after=${first.next}`);
    assert.deepEqual([first.items.length + rest.items.length, rest.next], [100, null]);
  });
});

test('past the storage limit nothing is added, but deleting makes room', async (t) => {
  const server = await startServer({ settings: { storageLimit: 10_000 } });
  t.after(server.close);
  const user = await server.signUp();
  const { id } = await user.post('/logs', { day: '2026-01-01', note: '😀'.repeat(2000) });
  await user.post('/logs', { day: '2026-01-02', note: 'x'.repeat(2000) });
  await refused(user.post('/logs', { day: '2026-01-03', mood: 1 }), 413, 'storage_limit');
  await user.delete(`/logs/${id}`);
  assert.equal((await user.post('/logs', { day: '2026-01-03', mood: 1 })).mood, 1);
});

test('a fault in a rule refuses that change alone, and one in due work stops no request', async (t) => {
  const server = await startServer({ now: '2027-03-01T03:00:00Z' });
  t.after(server.close);
  const { a } = await server.linkCouple();
  const { changes, kinds } = server.context.rules;
  const fail = () => JSON.parse('');
  t.mock.method(changes.matchBank, 'run', fail);
  const match = { key: randomUUID(), name: 'matchBank', args: { bank: 5, on: '2027-03-01' } };
  assert.deepEqual(statuses(await send(a, [match, deposit(20)])), ['server_error', 'applied']);

  const rule = { kind: 'deposits', amount: 300, firstOn: '2027-03-02', repeat: 'FREQ=MONTHLY' };
  await a.post('/recurring', rule);
  const onDue = t.mock.method(kinds.recurring, 'onDue', fail);
  const logged = t.mock.method(console, 'error', () => {});
  server.clock.advance(86_400_000);
  assert.deepEqual([(await a.get('/balance')).balance, logged.mock.callCount()], [20, 1]);
  onDue.mock.restore();
  server.clock.advance(3_600_000);
  assert.equal((await a.get('/balance')).balance, 320);
});
