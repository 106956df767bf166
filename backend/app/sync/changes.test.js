import assert from 'node:assert/strict';
import { test } from 'node:test';
import { link } from '../../testing/client.js';
import { holdPoll, onEachEngine, readChanges } from '../../testing/onEachEngine.js';

const DEPOSIT = { amount: 1000, on: '2027-03-01' };
const kindsIn = ({ changes }) => changes.map(({ kind }) => kind);

onEachEngine('/changes', (server) => {
  test('an idle poll returns no changes and the same cursor', async () => {
    const { a } = await server.linkCouple();
    const first = await a.get('/changes');
    assert.deepEqual(kindsIn(first).slice(0, 2), ['me', 'prediction']);
    const { cursor } = first;
    const idle = await a.get(`/changes?since=${cursor}&wait=0.02`);
    assert.deepEqual(idle, { changes: [], cursor, more: false, reset: false, remaining: 0 });
  });

  test("a held poll is answered by the partner's write, rename or delete", async () => {
    const { a, b } = await server.linkCouple();
    async function seenByB(act) {
      const { answer } = await holdPoll(server, b);
      const result = await act();
      return [result, (await answer).body.changes];
    }
    const [record, added] = await seenByB(() => a.post('/deposits', DEPOSIT));
    const { id } = record;
    assert.deepEqual(added, [{ kind: 'deposits', id, record }]);
    const [, [me]] = await seenByB(() => a.patch('/me', { displayName: 'Aoi-chan' }));
    assert.equal(me.record.partner.displayName, 'Aoi-chan');
    const [{ deletedAt, revision }, removed] = await seenByB(() => a.delete(`/deposits/${id}`));
    assert.deepEqual(removed, [{ kind: 'deposits', id, record: null, deletedAt, revision }]);
  });

  test('pages count down, and an edit made between them still arrives', async () => {
    const { a, b } = await server.linkCouple();
    const [{ id }] = await server.seed(a, Array(2100).fill({ kind: 'deposits', fields: DEPOSIT }));
    const first = await b.get('/changes');
    assert.deepEqual([first.changes.length, first.more], [2000, true]);
    await a.patch(`/deposits/${id}`, { amount: 7 });
    const rest = await readChanges(b, first.cursor);
    assert.equal(rest.changes.length, first.remaining + 1);
    assert.equal(rest.changes.at(-1).record.amount, 7);
    const deposits = [...first.changes, ...rest.changes].filter(({ kind }) => kind === 'deposits');
    assert.equal(new Set(deposits.map((change) => change.id)).size, 2100);
  });

  test('a reader misses none of many concurrent commits', async () => {
    const { a, b } = await server.linkCouple();
    let { cursor } = await readChanges(b);
    let writing = true;
    const writers = [a, b, a, b, a, b].map(async (user) => {
      for (let count = 0; count < 25; count += 1) await user.post('/deposits', DEPOSIT);
    });
    const done = Promise.all(writers).finally(() => (writing = false));
    const seen = [];
    for (let last = false; !last;) {
      last = !writing;
      const page = await readChanges(b, cursor);
      seen.push(...page.changes.map(({ id }) => id));
      cursor = page.cursor;
    }
    await done;
    assert.deepEqual([seen.length, new Set(seen).size], [150, 150]);
    assert.equal((await a.get('/balance')).balance, 150_000);
  });

  test('a new couple leads with `me`, and its records follow from their beginning', async () => {
    const { a, b } = await server.linkCouple();
    await a.post('/deposits', DEPOSIT);
    const { cursor } = await readChanges(b);
    await a.post('/couples/unlink');
    await link(b, a);
    const page = await readChanges(b, cursor);
    assert.equal(page.reset, false);
    assert.deepEqual(
      [...new Set(kindsIn(page))],
      ['me', 'prediction', 'tracking', 'settings', 'categories'],
    );
  });

  test("a garbled cursor, or someone else's, is answered with a reset", async () => {
    const { a, b } = await server.linkCouple();
    const everything = await a.get('/changes');
    for (const since of ['12', 'e30', '%00', (await b.get('/changes')).cursor]) {
      assert.deepEqual(await a.get(`/changes?since=${since}`), { ...everything, reset: true });
    }
  });

  test('a cursor from a lost history is reset, even after the counter passes it', async () => {
    const { a, coupleId } = await server.linkCouple();
    const { db, transact } = server.database;
    const older = await readChanges(a);
    const head = await db.selectFrom('feeds').selectAll().where('id', '=', coupleId).execute();
    await a.post('/deposits', DEPOSIT);
    const { cursor } = await readChanges(a);
    await transact(async (tx) => {
      await tx.updateTable('feeds').set(head[0]).where('id', '=', coupleId).execute();
      for (const table of ['commits', 'records']) {
        const inFeed = tx.deleteFrom(table).where('feed', '=', coupleId);
        await inFeed.where('revision', '>', head[0].revision).execute();
      }
    });
    for (let writes = 0; writes < 3; writes += 1) {
      assert.equal((await readChanges(a, cursor)).reset, true);
      assert.equal((await readChanges(a, older.cursor)).reset, false);
      await a.post('/deposits', DEPOSIT);
    }
  });
});
