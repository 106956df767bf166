/** Cycle rules give the same days wherever the device is. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { dayIn } from '../zones.js';
import { listCycles, periodMeasurer } from './cycles.js';
import { markPeriod } from './periods.js';
import { predictCycle } from './prediction.js';
import { findShift } from './temperature.js';
import { readingsFrom, startsOn } from './testing/logs.js';
import { setDeviceZone } from '../testing/deviceZone.js';

const RUNS = { seed: 20270326, numRuns: 200 };
// Counted in UTC, apart from the code under test.
const dayNumbered = (number) => new Date(number * 86_400_000).toISOString().slice(0, 10);
const dayNumber = fc.integer({ min: 19_000, max: 23_000 });
const cycleLengths = fc.array(fc.integer({ min: 1, max: 90 }), { maxLength: 12 });

test('a log at 08:00 in Tokyo or 23:00 in California falls on that local day', () => {
  assert.equal(dayIn('2027-03-10T08:00:00+09:00', 'Asia/Tokyo'), '2027-03-10');
  assert.equal(dayIn('2027-03-10T23:00:00-08:00', 'America/Los_Angeles'), '2027-03-10');
});

test('a cycle across the clock change in New York has 28 days', (t) => {
  setDeviceZone(t, 'America/New_York');
  assert.equal(listCycles(startsOn('2026-03-01', '2026-03-29'))[0].length, 28);
});

for (const zone of ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Auckland']) {
  describe(`in ${zone}`, () => {
    const holds = (name, ...property) =>
      test(name, (t) => {
        setDeviceZone(t, zone);
        assert.equal(new Intl.DateTimeFormat().resolvedOptions().timeZone, zone);
        fc.assert(fc.property(...property), RUNS);
      });

    holds(
      'the dates follow the rule, in any order of logs',
      dayNumber,
      cycleLengths,
      (first, lengths) => {
        const starts = lengths.reduce((days, length) => [...days, days.at(-1) + length], [first]);
        const valid = lengths.filter((length) => length >= 15 && length <= 60).slice(-6);
        const total = valid.reduce((a, b) => a + b, 0);
        const next = starts.at(-1) + (valid.length ? Math.floor(total / valid.length + 0.5) : 28);
        const logs = startsOn(...starts.map(dayNumbered));
        const prediction = predictCycle(logs);
        assert.deepEqual(
          [
            prediction.nextPeriodStart,
            prediction.ovulationDay,
            prediction.fertileStart,
            prediction.fertileEnd,
          ],
          [next, next - 14, next - 19, next - 13].map(dayNumbered),
        );
        assert.ok(
          prediction.likelyStart < dayNumbered(next) && dayNumbered(next) < prediction.likelyEnd,
        );
        assert.deepEqual(predictCycle([...logs].reverse()), prediction);
      },
    );

    holds(
      'a marked period measures as long as it was marked',
      dayNumber,
      fc.nat(29),
      (first, extra) => {
        const logs = markPeriod(
          { first: dayNumbered(first), last: dayNumbered(first + extra) },
          [],
        );
        assert.deepEqual(listCycles(logs).map(periodMeasurer(logs)), [extra + 1]);
      },
    );

    holds(
      'later readings never move or undo a confirmed shift',
      dayNumber,
      fc.array(fc.integer({ min: 3620, max: 3650 }), { minLength: 6, maxLength: 12 }),
      fc.array(fc.integer({ min: 3600, max: 3750 }), { maxLength: 10 }),
      (first, lows, later) => {
        const shiftOf = (readings) =>
          findShift(
            readingsFrom(
              dayNumbered(first),
              readings.map((hundredths) => hundredths / 100),
            ),
          );
        const confirmed = [...lows, 3680, 3680, 3680];
        assert.ok(shiftOf(confirmed).riseDay <= dayNumbered(first + lows.length));
        assert.deepEqual(shiftOf([...confirmed, ...later]), shiftOf(confirmed));
      },
    );
  });
}
