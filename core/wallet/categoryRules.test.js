import assert from 'node:assert/strict';
import { test } from 'node:test';
import { B } from '../records/testing/memoryRecords.js';
import { DATES, FOOD, OTHER, idOf, walletOn } from './testing/wallet.js';

const start = () => walletOn('2027-03-10');

test('both adding "Rent" makes one category, which takes the expenses of both', () => {
  const wallet = start();
  wallet.save('categories', idOf('hers'), { name: 'Rent' });
  const his = wallet.save('categories', idOf('his'), { name: ' ｒｅｎｔ\u200b' }, { user: B });
  const expense = wallet.spend(90_000, { categoryId: idOf('his') }, { user: B });
  wallet.save('categories', idOf('his'), { monthlyLimit: 95_000 }, { user: B });
  assert.deepEqual([his.id, expense.categoryId], [idOf('hers'), idOf('hers')]);
  assert.equal(wallet.get('categories', idOf('hers')).monthlyLimit, 95_000);
  assert.deepEqual([wallet.all('categories').length, wallet.kept], [7, []]);
});

test("a default's name in the other language is taken, until it is renamed", () => {
  const wallet = start();
  assert.equal(wallet.save('categories', idOf('new'), { name: '食費' }).id, FOOD);
  assert.throws(() => wallet.save('categories', DATES, { name: '食費' }), {
    code: 'category_exists',
  });
  wallet.save('categories', FOOD, { name: 'Groceries' });
  assert.equal(wallet.save('categories', DATES, { name: '食費' }).name, '食費');
});

test('a name that draws nothing is refused, and an emoji is a name', () => {
  const wallet = start();
  for (const name of ['\u200b', '\u3164', ' \u2060\ufe0f', '\u2800', '\u{e0020}']) {
    assert.throws(() => wallet.save('categories', null, { name }), { code: 'required' });
  }
  assert.equal(wallet.save('categories', null, { name: '🐕‍🦺' }).name, '🐕‍🦺');
});

test('a category that a refund or a recurring entry uses is in use', () => {
  const fields = { amount: 100, categoryId: DATES };
  for (const [kind, more] of [
    ['deposits', { purpose: 'refund', on: '2027-03-01' }],
    ['recurring', { kind: 'expenses', firstOn: '2027-04-01', repeat: 'FREQ=YEARLY' }],
  ]) {
    const wallet = start();
    const { id } = wallet.save(kind, null, { ...fields, ...more });
    assert.throws(() => wallet.remove('categories', DATES), { code: 'category_in_use' });
    wallet.remove(kind, id);
    wallet.remove('categories', DATES);
  }
});

test('an expense whose category was deleted goes to Other, and its writer is told', () => {
  const wallet = start();
  wallet.remove('categories', DATES);
  const { id, categoryId } = wallet.spend(800, { categoryId: DATES }, { user: B });
  assert.equal(categoryId, OTHER);
  const [{ userId, recordId, problem }] = wallet.kept;
  assert.deepEqual([userId, recordId, problem.code], [B.id, id, 'category_replaced']);
});
