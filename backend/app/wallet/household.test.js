/** Own pocket, refunds, corrections and recurring entries, by the names that programs use. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine, refused } from '../../testing/onEachEngine.js';
import { startServer } from '../../testing/startServer.js';
import { runUpkeep } from '../upkeep.js';

const on = '2027-03-05';

onEachEngine('a household', (server) => {
  test('the balance, what is owed and the report each count their own entries', async () => {
    const { a, b, categories } = await server.linkCouple();
    const { food, dates } = categories;
    const { id: dateEventId } = await a.post('/events', { title: 'Concert' });
    await a.post('/deposits', { on, amount: 400_000, purpose: 'correction' });
    await a.post('/expenses', { on, amount: 10, purpose: 'correction' });
    await a.post('/deposits', { on, amount: 30_000 });
    await a.post('/expenses', { on, amount: 6000, categoryId: food });
    const ticket = { on, categoryId: dates, dateEventId, ownPocket: true };
    await b.post('/expenses', { ...ticket, amount: 18_900 });
    await b.post('/deposits', { ...ticket, amount: 900, purpose: 'refund' });
    await a.post('/repayments', { on, amount: 10_000, payeeId: b.id });

    assert.deepEqual(await b.get('/balance'), {
      balance: 405_990,
      owed: [
        { userId: a.id, amount: 0 },
        { userId: b.id, amount: 8000 },
      ],
    });
    for (const query of ['month=2027-03', 'year=2027']) {
      const report = await a.get(`/report?${query}`);
      assert.deepEqual(
        [report.total, report.categories.map(({ amount }) => amount), report.corrections],
        [24_000, [18_000, 6000], 399_990],
      );
      assert.deepEqual(report.deposits, [{ payerId: a.id, amount: 30_000 }]);
    }
    assert.equal((await a.get(`/events/${dateEventId}`)).total, 18_900);
  });

  test('bad input names its field', async () => {
    const { a, categories } = await server.linkCouple();
    const { a: stranger } = await server.linkCouple();
    const entry = { on, amount: 100 };
    const rule = { amount: 1, kind: 'deposits', firstOn: on, repeat: 'FREQ=WEEKLY' };
    for (const [path, body, code, field] of [
      ['/expenses', entry, 'required', 'categoryId'],
      ['/deposits', { ...entry, purpose: 'refund' }, 'required', 'categoryId'],
      ['/deposits', { ...entry, purpose: 'spending' }, 'bad_value', 'purpose'],
      ['/deposits', { ...entry, ownPocket: true }, 'wrong_purpose', 'ownPocket'],
      ['/deposits', { ...entry, refundOf: categories.food }, 'unknown_reference', 'refundOf'],
      ['/repayments', { ...entry, payeeId: stranger.id }, 'unknown_reference', 'payeeId'],
      ['/repayments', { ...entry, amount: -5 }, 'amount_range', 'amount'],
      ['/recurring', { ...rule, repeat: 'FREQ=MONTHLY;BYDAY=XX' }, 'bad_repeat', 'repeat'],
      ['/recurring', { ...rule, kind: 'events' }, 'bad_value', 'kind'],
      ['/shares', { payerId: stranger.id, amount: 5 }, 'unknown_reference', 'payerId'],
      ['/categories', { name: 'Pets', monthlyLimit: 0 }, 'amount_range', 'monthlyLimit'],
      ['/categories', { name: '\u200b' }, 'required', 'name'],
    ]) {
      await refused(a.post(path, body), 400, code, field);
    }
    await refused(a.get('/report?year=27'), 400, 'bad_value', 'year');
  });

  test('a member has one monthly amount, and a name one category', async () => {
    const { a, b } = await server.linkCouple();
    await a.post('/shares', { amount: 40_000 });
    await b.post('/shares', { amount: 45_000, payerId: a.id });
    const { items } = await a.get('/shares');
    assert.deepEqual(
      items.map(({ payerId, amount }) => [payerId, amount]),
      [[a.id, 45_000]],
    );
    const [hers, his] = await Promise.all(
      [a, b].map((user) => user.post('/categories', { name: 'Rent' })),
    );
    assert.equal(hers.id, his.id);
  });
});

test('the server posts on the day, catches up when it starts, and stops at an unlink', async (t) => {
  const first = await startServer({ engine: 'sqlite', now: '2027-01-10T03:00:00Z' });
  t.after(() => first.close());
  const { a, coupleId, categories } = await first.linkCouple();
  const rent = { kind: 'expenses', amount: 90_000, categoryId: categories.other };
  await a.post('/recurring', { ...rent, firstOn: '2027-01-25', repeat: 'FREQ=MONTHLY' });
  // Read from the table, since any call of the couple's would post what is due.
  async function stored() {
    const rows = first.database.db.selectFrom('records').select('id');
    return (await rows.where((eb) => eb.and({ feed: coupleId, kind: 'expenses' })).execute())
      .length;
  }

  first.clock.set('2027-01-24T14:59:00Z');
  assert.equal((await a.get('/balance')).balance, 0);
  first.clock.set('2027-01-24T15:00:00Z');
  const balances = await Promise.all([1, 2, 3].map(() => a.get('/balance')));
  assert.deepEqual(
    balances.map(({ balance }) => balance),
    [-90_000, -90_000, -90_000],
  );

  const second = await startServer({ place: first.place, now: '2027-04-01T03:00:00Z' });
  await second.close();
  assert.equal(await stored(), 3);

  first.clock.set('2027-04-10T03:00:00Z');
  await a.post('/couples/unlink');
  first.clock.set('2027-04-26T03:00:00Z');
  await runUpkeep(first.context);
  assert.equal(await stored(), 3);
});
