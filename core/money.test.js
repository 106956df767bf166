import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatYen, parseSignedYen, parseYen, parseYenSum, sumYen } from './money.js';

test('yen are shown exactly, with their sign', () => {
  assert.deepEqual(
    [25500, -4500, 0, 1234567890].map((amount) => formatYen(amount)),
    ['¥25,500', '-¥4,500', '¥0', '¥1,234,567,890'],
  );
  assert.equal(formatYen(300, { signed: true }), '+¥300');
});

test('amounts are read as people type them', () => {
  for (const typed of ['4500', '4,500', ' ¥4,500 ', '４５００円', '￥４，５００']) {
    assert.equal(parseYen(typed), 4500, typed);
  }
  assert.equal(parseYen(' '), null);
});

test('anything that might not be whole yen is not guessed at', () => {
  for (const typed of ['45.00', '4,50', '4.500', '-5', '1e3', '4 500', 'abc']) {
    assert.ok(Number.isNaN(parseYen(typed)), typed);
  }
  assert.throws(() => sumYen([{ amount: 1 }, { amount: 0.5 }]), /whole yen/);
});

test('a sum is read in either width, and anything else is not a number', () => {
  const sums = {
    '1280+450': 1730,
    '１，２８０＋４５０円': 1730,
    '3000 - 500+1': 2501,
    '1280+': 1280,
    '5ー2': 3,
  };
  for (const [text, amount] of Object.entries(sums)) assert.equal(parseYenSum(text), amount);
  for (const text of ['1++2', '1+x', '-5', '1.5+1', '2*3'])
    assert.equal(parseYenSum(text), NaN, text);
  assert.equal(parseYenSum(' '), null);
});

test("a bank's balance may be zero or below", () => {
  assert.deepEqual(['0', '－3,000', '-¥5', '', '-'].map(parseSignedYen), [0, -3000, -5, null, NaN]);
});
