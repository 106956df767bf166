import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  addMonthsToDay,
  daysBetween,
  eachDay,
  isDay,
  lastDayOf,
  weekdayOf,
} from './days.js';
import { setDeviceZone } from './testing/deviceZone.js';

test('only real days in the one spelling are days', () => {
  assert.ok(isDay('2028-02-29'));
  for (const wrong of [
    '2027-02-29',
    '2027-13-01',
    '2027-1-6',
    '0027-01-06',
    '2027-01-06T00:00',
    20270106,
  ]) {
    assert.equal(isDay(wrong), false, String(wrong));
  }
});

test('months keep their ends', () => {
  assert.equal(lastDayOf('2028-02'), '2028-02-29');
  assert.equal(addMonths('2027-01', -1), '2026-12');
  assert.equal(addMonthsToDay('2028-02-29', 12), '2029-02-28');
  assert.deepEqual(eachDay('2027-02-27', '2027-03-01'), ['2027-02-27', '2027-02-28', '2027-03-01']);
});

describe('day arithmetic agrees with a clock that never changes', () => {
  const DAY_MS = 86_400_000;
  const dayNumbered = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);
  for (const zone of [
    'Asia/Tokyo',
    'America/Los_Angeles',
    'Pacific/Auckland',
    'America/Santiago',
  ]) {
    test(`on a device in ${zone}`, (t) => {
      setDeviceZone(t, zone);
      const property = fc.property(
        fc.nat(30_000),
        fc.integer({ min: -800, max: 800 }),
        (from, count) => {
          const [start, end] = [dayNumbered(from), dayNumbered(from + count)];
          assert.equal(addDays(start, count), end);
          assert.equal(daysBetween(start, end), count);
          assert.equal(weekdayOf(start), new Date(from * DAY_MS).getUTCDay());
        },
      );
      fc.assert(property, { seed: 1, numRuns: 500 });
    });
  }
});
