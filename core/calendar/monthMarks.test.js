/** How many of a day's plans its cell names. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitDay, markDays } from './monthMarks.js';

const DAY = '2027-05-12';
const ROOM = { lines: 3, linesWithMore: 2 };

function fitted(plans, trips) {
  const dates = [
    ...Array.from({ length: trips }, () => ({ startDay: '2027-05-10', endDay: '2027-05-13' })),
    ...Array.from({ length: plans }, () => ({ startDay: DAY, endDay: DAY })),
  ];
  const { shown, more, spare } = fitDay(
    markDays(dates, '2027-05-09', '2027-05-15', 'UTC').get(DAY),
    ROOM,
  );
  return [shown.length, more, spare];
}

test('plans that fit are all named, and otherwise the rest are counted', () => {
  assert.deepEqual(fitted(1, 0), [1, 0, 2]);
  assert.deepEqual(fitted(3, 0), [3, 0, 0]);
  assert.deepEqual(fitted(4, 0), [2, 2, 0]);
});

test('trips take their lines first, and a third trip is counted with the plans', () => {
  assert.deepEqual(fitted(2, 1), [2, 0, 0]);
  assert.deepEqual(fitted(3, 1), [1, 2, 0]);
  assert.deepEqual(fitted(1, 3), [0, 2, 0]);
});
