import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine } from '../../testing/onEachEngine.js';

const NOTES = ['', 'a "quote", a \\ and a\ttab', 'ラーメン 🍜\u2028', '"]},{'];

onEachEngine('the export of everything', (server) => {
  async function coupleWithDeposits() {
    const { a } = await server.linkCouple();
    const deposit = (_, index) => ({
      kind: 'deposits',
      fields: { amount: index + 1, on: '2027-03-01', note: NOTES[index % NOTES.length] },
    });
    await server.seed(a, Array.from({ length: 600 }, deposit));
    return a;
  }

  test('holds each record as the list gives it, across pages', async () => {
    const a = await coupleWithDeposits();
    const { deposits, expenses } = await a.get('/me/export');
    assert.equal(deposits.length, 600);
    assert.deepEqual(deposits, (await a.get('/deposits?limit=1000')).items);
    assert.deepEqual(expenses, []);
  });

  test('breaks off at a fault, so that a part never passes for the whole', async () => {
    const a = await coupleWithDeposits();
    const { id } = (await a.get('/deposits?limit=1000')).items.at(-1);
    await server.database.transact((tx) =>
      tx.updateTable('records').set({ body: '{' }).where('id', '=', id).execute(),
    );
    await assert.rejects(a.get('/me/export'), { name: 'TypeError', message: 'terminated' });
    assert.equal((await a.get('/me')).user.id, a.id);
  });
});
