import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkWrite } from './check.js';

const context = { now: Date.parse('2027-01-06T16:00:00Z'), userId: 'aki', timezone: 'Asia/Tokyo' };
const deposit = { amount: 100, on: '2027-01-07' };
const problemsOf = (kind, input) =>
  checkWrite(kind, input, context).problems.map(({ field, code }) => `${field} ${code}`);

test('a new entry is paid by its writer, and unknown fields are dropped', () => {
  const { fields } = checkWrite('deposits', { ...deposit, createdBy: 'ren' }, context);
  assert.deepEqual(fields, { ...deposit, payerId: 'aki' });
});

test('every wrong field is named with its cause', () => {
  assert.deepEqual(problemsOf('expenses', { amount: 10_000_000, on: '2027-02-30', note: 'a\0' }), [
    'amount amount_range',
    'note bad_text',
    'on bad_day',
  ]);
});

test("an entry may be up to a year ahead of the couple's today", () => {
  assert.deepEqual(problemsOf('deposits', { ...deposit, on: '2028-01-07' }), []);
  assert.deepEqual(problemsOf('deposits', { ...deposit, on: '2028-01-08' }), ['on too_far_ahead']);
});

test('a note holds a hundred emoji and no more', () => {
  assert.deepEqual(problemsOf('deposits', { ...deposit, note: '👨‍👩‍👧'.repeat(100) }), []);
  assert.deepEqual(problemsOf('deposits', { ...deposit, note: '😀'.repeat(101) }), [
    'note too_long',
  ]);
});
