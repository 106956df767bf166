import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { reportOf } from '@couple-wallet/core/wallet/report';
import { balanceOf } from '@couple-wallet/core/wallet/totals';
import fc from 'fast-check';
import { minutesAgo, onEachEngine, refused } from '../../testing/onEachEngine.js';

const spend = (user, categoryId, fields) =>
  user.post('/expenses', { amount: 1000, on: '2027-03-05', categoryId, ...fields });

onEachEngine('the wallet', (server) => {
  test('the report gives shares, changes and the trend', async () => {
    const { a, b, categories } = await server.linkCouple();
    const { food, transport } = categories;
    await a.post('/deposits', { amount: 30_000, on: '2027-03-01', payerId: b.id });
    await spend(a, food, { amount: 6000, on: '2027-03-31' });
    await spend(b, transport, { amount: 4000, on: '2027-03-01' });
    await spend(b, food, { amount: 500, on: '2027-02-28' });
    const { total, categories: rows, deposits, trend } = await a.get('/report?month=2027-03');
    assert.deepEqual(rows, [
      { categoryId: food, amount: 6000, percent: 60, change: 5500 },
      { categoryId: transport, amount: 4000, percent: 40, change: 4000 },
    ]);
    assert.deepEqual([total, deposits], [10_000, [{ payerId: b.id, amount: 30_000 }]]);
    assert.deepEqual(
      trend.map(({ amount }) => amount),
      [0, 0, 0, 0, 500, 10_000],
    );
    assert.equal((await b.get('/balance')).balance, 19_500);
    await refused(a.get('/report?month=2027-13'), 400, 'bad_month', 'month');
  });

  test('after any edits, the balance and the report agree with the records', async () => {
    const { a, categories } = await server.linkCouple();
    const ids = [1, 2, 3, 4, 5].map(() => randomUUID());
    const step = fc.record({
      kind: fc.constantFrom('deposits', 'expenses'),
      id: fc.constantFrom(...ids),
      remove: fc.boolean(),
      amount: fc.integer({ min: 1, max: 9_999_999 }),
      on: fc.constantFrom('2026-09-30', '2026-10-01', '2027-02-28', '2027-03-31', '2027-04-01'),
      categoryId: fc.constantFrom(categories.food, categories.other),
      updatedAt: fc.nat(3).map(minutesAgo),
    });
    const steps = fc.sample(step, { seed: 5, numRuns: 80 });
    for (const [index, { kind, remove, ...fields }] of steps.entries()) {
      if (remove)
        await a.call('DELETE', `/${kind}/${fields.id}?updatedAt=${minutesAgo(index % 4)}`);
      else await a.post(`/${kind}`, fields);
      if (index % 10 !== 9) continue;
      const records = await a.get('/me/export');
      assert.equal((await a.get('/balance')).balance, balanceOf(records));
      assert.deepEqual(await a.get('/report'), reportOf('2027-03', records));
    }
  });

  test('a balance past 32 bits is exact', async () => {
    const { a } = await server.linkCouple();
    const fields = { amount: 9_999_999, on: '2027-03-01' };
    await server.seed(a, Array(500).fill({ kind: 'deposits', fields }));
    assert.equal((await a.get('/balance')).balance, 4_999_999_500);
    assert.equal((await a.get('/report')).deposits[0].amount, 4_999_999_500);
  });

  test("limits hold, and another couple's ids are refused by field", async () => {
    const { a, categories } = await server.linkCouple();
    const other = await server.linkCouple();
    const { id: theirDate } = await other.a.post('/events', { title: 'Theirs' });
    await spend(a, categories.food, { on: '2028-03-10', note: '🍣'.repeat(100) });
    for (const [field, value, code] of [
      ['amount', 10_000_000, 'amount_range'],
      ['amount', 1.5, 'amount_range'],
      ['amount', undefined, 'required'],
      ['on', '2028-03-11', 'too_far_ahead'],
      ['on', '2027-02-29', 'bad_day'],
      ['note', 'x'.repeat(101), 'too_long'],
      ['payerId', other.a.id, 'unknown_reference'],
      ['categoryId', other.categories.food, 'unknown_reference'],
      ['dateEventId', theirDate, 'unknown_reference'],
    ]) {
      await refused(spend(a, categories.food, { [field]: value }), 400, code, field);
    }
  });

  test('a category in use cannot be deleted, and "other" never', async () => {
    const { a, categories } = await server.linkCouple();
    const expense = await spend(a, categories.food);
    await refused(a.delete(`/categories/${categories.food}`), 409, 'category_in_use');
    await refused(a.delete(`/categories/${categories.other}`), 409, 'category_fixed');
    await a.delete(`/expenses/${expense.id}`);
    await a.delete(`/categories/${categories.food}`);
    assert.equal((await a.patch(`/expenses/${expense.id}`, {})).categoryId, categories.other);
  });

  test('a late expense keeps an archived category, and leaves a deleted one', async () => {
    const { a, b, categories } = await server.linkCouple();
    await a.patch(`/categories/${categories.food}`, { archived: true });
    await a.delete(`/categories/${categories.dates}`);
    assert.equal((await spend(b, categories.food)).categoryId, categories.food);
    assert.equal((await spend(b, categories.dates)).categoryId, categories.other);
  });

  test("an expense that races its category's deletion never points at nothing", async () => {
    const { a, b } = await server.linkCouple();
    for (let round = 0; round < 10; round += 1) {
      const { id } = await a.post('/categories', { name: `Pets ${round}` });
      const [{ categoryId }] = await Promise.all([
        spend(b, id),
        a.call('DELETE', `/categories/${id}`),
      ]);
      assert.equal((await a.call('GET', `/categories/${categoryId}`)).status, 200);
    }
  });
});
