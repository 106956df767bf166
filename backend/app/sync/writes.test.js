import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { link } from '../../testing/client.js';
import { minutesAgo, onEachEngine, readChanges, refused } from '../../testing/onEachEngine.js';

const DEPOSIT = { amount: 1000, on: '2027-03-01' };

onEachEngine('the write path', (server) => {
  test('a new record gets its defaults, and its author cannot be forged', async () => {
    const { a, b, coupleId } = await server.linkCouple();
    const saved = await a.post('/deposits', { ...DEPOSIT, createdBy: b.id, coupleId: a.id, x: 1 });
    assert.deepEqual(
      [saved.note, saved.payerId, saved.createdBy, saved.coupleId, saved.x],
      ['', a.id, a.id, coupleId, undefined],
    );
    assert.deepEqual(await b.get(`/deposits/${saved.id}`), saved);
  });

  test('only a member can be named as the author of a restored record', async () => {
    const { a, b } = await server.linkCouple();
    const authorOf = async (id) =>
      (await a.post('/deposits', DEPOSIT, { 'Restored-Author': id })).createdBy;
    assert.deepEqual([await authorOf(b.id), await authorOf(randomUUID())], [b.id, a.id]);
  });

  test('the later stamp wins field by field, and a tie goes to the later arrival', async () => {
    const { a, b } = await server.linkCouple();
    const { id } = await a.post('/events', { title: 'Dinner', updatedAt: minutesAgo(9) });
    await a.patch(`/events/${id}`, { title: 'Lunch', updatedAt: minutesAgo(2) });
    const late = { title: 'Tea', memo: 'Book', updatedAt: minutesAgo(5) };
    const merged = await b.patch(`/events/${id}`, late);
    assert.deepEqual([merged.title, merged.memo], ['Lunch', 'Book']);
    const tied = await b.post('/events', { id, title: 'Brunch', updatedAt: minutesAgo(2) });
    assert.deepEqual([tied.title, tied.memo], ['Brunch', 'Book']);
  });

  test("a stamp from the future is capped, and a server's clock set back loses no edit", async () => {
    const { a, b } = await server.linkCouple();
    const { id } = await a.post('/deposits', { ...DEPOSIT, updatedAt: '2099-01-01T00:00:00Z' });
    assert.equal((await b.patch(`/deposits/${id}`, { amount: 2 })).updatedAt.slice(0, 4), '2027');
    server.clock.advance(-60_000);
    assert.equal((await b.patch(`/deposits/${id}`, { amount: 3 })).amount, 3);
    server.clock.advance(60_000);
  });

  test('a delete loses to a later edit, whichever arrives first', async () => {
    const { a, b } = await server.linkCouple();
    const { id } = await a.post('/deposits', { ...DEPOSIT, updatedAt: minutesAgo(9) });
    const path = `/deposits/${id}`;
    assert.ok((await a.delete(`${path}?updatedAt=${minutesAgo(6)}`)).deletedAt);
    assert.ok((await b.patch(path, { note: 'early', updatedAt: minutesAgo(7) })).deletedAt);
    await refused(b.get(path), 404, 'not_found');
    assert.equal((await b.patch(path, { updatedAt: minutesAgo(4) })).note, 'early');
    assert.equal((await a.delete(`${path}?updatedAt=${minutesAgo(5)}`)).deletedAt, undefined);
    assert.equal((await a.get('/balance')).balance, 1000);
  });

  test('a retry changes nothing, even when it races the first try', async () => {
    const { a, b } = await server.linkCouple();
    const send = (user) => user.post('/deposits', DEPOSIT, { 'Idempotency-Key': 'one' });
    const [first, ...retries] = await Promise.all([a, a, a, a].map(send));
    for (const retry of retries) assert.deepEqual(retry, first);
    await b.patch(`/deposits/${first.id}`, { amount: 5 });
    assert.equal((await send(a)).amount, 5);
    assert.notEqual((await send(b)).id, first.id);
    await refused(
      a.post('/events', { title: 'x' }, { 'Idempotency-Key': 'one' }),
      409,
      'key_reused',
    );
  });

  test('a refusal spends no key, and spoils no write committed with it', async () => {
    const { a } = await server.linkCouple();
    const send = (key, fields) =>
      a.call('POST', '/deposits', { ...DEPOSIT, ...fields }, { 'Idempotency-Key': key });
    const payers = [a.id, randomUUID(), a.id, randomUUID()];
    const replies = await Promise.all(payers.map((payerId, key) => send(key, { payerId })));
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 400, 200, 400],
    );
    await send(1);
    assert.equal((await a.get('/balance')).balance, 3000);
  });

  test('a write queued for an earlier couple never lands in a new one', async () => {
    const { a, b, coupleId } = await server.linkCouple();
    await a.post('/couples/unlink');
    await link(a, b);
    const stale = { 'Couple-Id': coupleId };
    await refused(a.post('/deposits', DEPOSIT, stale), 409, 'couple_changed');
    await refused(a.post('/couples/unlink', undefined, stale), 409, 'couple_changed');
    assert.equal((await a.post('/logs', { day: '2027-03-01', mood: 3 }, stale)).coupleId, null);
    assert.deepEqual((await b.get('/logs')).items, []);
  });

  test('many writes are saved all or not at all', async () => {
    const { a } = await server.linkCouple();
    const { cursor } = await readChanges(a);
    const good = Array.from({ length: 450 }, () => ({ kind: 'deposits', fields: DEPOSIT }));
    const bad = { kind: 'deposits', fields: { ...DEPOSIT, amount: 0 } };
    await assert.rejects(server.seed(a, [...good, bad]), { code: 'amount_range', index: 450 });
    assert.equal((await readChanges(a, cursor)).cursor, cursor);
    await server.seed(a, good);
    assert.equal((await a.get('/balance')).balance, 450_000);
  });

  test('pages hold each live record once, in the order of its day', async () => {
    const { a } = await server.linkCouple();
    const writes = [3, 1, 2, 1, 3, 2, 1].map((date) => ({
      kind: 'deposits',
      fields: { amount: 1, on: `2027-03-0${date}` },
    }));
    const [deleted, ...live] = await server.seed(a, writes);
    await a.delete(`/deposits/${deleted.id}`);
    const first = await a.get('/deposits?limit=3');
    const second = await a.get(`/deposits?limit=3&after=${first.next}`);
    assert.deepEqual(await a.get('/deposits?limit=3&after='), first);
    assert.equal(second.next, null);
    const inOrder = live.sort((x, y) => (x.on + x.id < y.on + y.id ? -1 : 1));
    assert.deepEqual([...first.items, ...second.items], inOrder);
    await refused(a.get('/deposits?limit=1001'), 400, 'number_range', 'limit');
  });

  test('settings belong to the couple, and preferences to one user', async () => {
    const { a, b, coupleId } = await server.linkCouple();
    await b.patch(`/settings/${coupleId}`, { closingDay: 28, updatedAt: minutesAgo(60) });
    assert.equal((await a.get('/me')).couple.closingDay, 28);
    const tooLate = a.patch(`/settings/${coupleId}`, { closingDay: 29 });
    await refused(tooLate, 400, 'number_range', 'closingDay');
    await a.patch(`/preferences/${a.id}`, { language: 'ja' });
    assert.equal((await a.get(`/preferences/${a.id}`)).language, 'ja');
    assert.equal((await b.get(`/preferences/${b.id}`)).language, null);
  });

  test('the export holds every record, across its pages', async () => {
    const { a, b } = await server.linkCouple();
    await server.seed(a, Array(1001).fill({ kind: 'deposits', fields: DEPOSIT }));
    const { user, deposits, categories, logs } = await b.get('/me/export');
    assert.deepEqual([user.id, categories.length, logs], [b.id, 6, []]);
    assert.equal(new Set(deposits.map(({ id }) => id)).size, 1001);
  });
});
