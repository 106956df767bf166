import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatYen, parseYen, sumYen } from './money.js';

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
