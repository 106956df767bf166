import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitLeft, wasAwayTooLong } from './rules.js';

const MINUTE = 60_000;

test('the fifth wrong PIN starts a wait, which grows to an hour', () => {
  const minutes = (failures) => waitLeft({ failures, failedAt: 0 }, 0) / MINUTE;
  assert.deepEqual([0, 4, 5, 6, 7, 8, 9, 50].map(minutes), [0, 0, 0.5, 1, 5, 15, 60, 60]);
});

test('a wait runs down, and a clock set back never makes it longer', () => {
  const lock = { failures: 7, failedAt: 1000 * MINUTE };
  assert.equal(waitLeft(lock, 1002 * MINUTE), 3 * MINUTE);
  assert.equal(waitLeft(lock, 1005 * MINUTE), 0);
  assert.equal(waitLeft(lock, 999 * MINUTE), 4 * MINUTE);
  assert.equal(waitLeft(lock, 0), 0);
});

test('time away counts while the phone sleeps, and when its clock is set back', () => {
  const locks = (awayMinutes, clock, uptime) =>
    wasAwayTooLong({ awayMinutes }, { clock: 0, uptime: 0 }, { clock, uptime });
  assert.equal(locks(1, MINUTE - 1, MINUTE - 1), false);
  assert.equal(locks(1, MINUTE, 10), true);
  assert.equal(locks(1, 10, MINUTE), true);
  assert.equal(locks(1, -5 * MINUTE, 10), true);
  assert.equal(locks(0, 0, 0), true);
});
