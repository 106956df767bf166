/** The sharper estimate, by scenario. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays, daysBetween } from '../days.js';
import { listCycles } from './cycles.js';
import { refineEstimate } from './refined.js';
import { cyclesOf, logOn, readingsFrom, startsOn } from './testing/logs.js';

const positive = (day) => logOn(day, { ovulationTest: 'positive' });
const refine = (logs, pauses) =>
  refineEstimate(listCycles(logs, pauses), { tests: logs, readings: logs });
const shiftFrom = (first) =>
  readingsFrom(first, [36.3, 36.4, 36.5, 36.35, 36.4, 36.3, 36.7, 36.7, 36.7]);

describe('the estimate from a test', () => {
  /** `[days after the test, margin]` for a tracker whose earlier cycles had these gaps. */
  function after(gaps) {
    const starts = cyclesOf(gaps.map(() => 30));
    const tests = gaps.map((gap, index) => positive(addDays(starts[index + 1].day, -gap)));
    const latest = addDays(starts.at(-1).day, 12);
    const estimate = refine([...starts, ...tests, positive(latest)]);
    const margin = daysBetween(estimate.nextPeriodStart, estimate.likelyEnd);
    assert.equal(estimate.likelyStart, addDays(estimate.nextPeriodStart, -margin));
    return [daysBetween(latest, estimate.nextPeriodStart), margin];
  }

  for (const [scenario, gaps, expected] of [
    ['is 15 days on, give or take 2, with no history', [], [15, 2]],
    ['rounds a half up', [12], [14, 2]],
    ['narrows to a day after six equal gaps', [13, 13, 13, 13, 13, 13], [13, 1]],
    ['widens with uneven gaps', [9, 20, 10, 19], [15, 6]],
    ['leaves out gaps under 9 and over 20 days', [8, 21], [15, 2]],
    ['uses only the last six gaps', [20, 20, 20, 20, 11, 11, 11, 11, 11, 11], [11, 1]],
    ['looks past an implausible gap for a sixth', [9, 15, 15, 15, 15, 15, 25], [15, 2]],
  ]) {
    test(scenario, () => assert.deepEqual(after(gaps), expected));
  }

  const march = [...startsOn('2027-03-01'), positive('2027-03-15'), positive('2027-03-14')];

  test('counts from the first positive test, and comes before a temperature shift', () => {
    const { nextPeriodStart, source } = refine([...march, ...shiftFrom('2027-03-04')]);
    assert.deepEqual([nextPeriodStart, source], ['2027-03-29', 'test']);
  });

  test('is absent with only a negative test, in the next cycle and in a pause', () => {
    const negative = logOn('2027-03-14', { ovulationTest: 'negative' });
    assert.equal(refine([...startsOn('2027-03-01'), negative]), null);
    assert.equal(refine([...march, ...startsOn('2027-03-29')]), null);
    assert.equal(refine(march, [{ from: '2027-03-20', to: null }]), null);
    assert.equal(refine([positive('2027-03-14')]), null);
  });
});

describe('the estimate from temperature', () => {
  const march = [...startsOn('2027-03-01'), ...shiftFrom('2027-03-10')];

  test('is 14 days from the day before the rise, until her own time is known', () => {
    const { likelyStart, nextPeriodStart, likelyEnd, source } = refine(march);
    assert.deepEqual(
      [likelyStart, nextPeriodStart, likelyEnd, source],
      ['2027-03-27', '2027-03-29', '2027-03-31', 'temperature'],
    );
  });

  test('then moves toward her own time', () => {
    const february = [...startsOn('2027-02-01'), ...shiftFrom('2027-02-13')];
    const { nextPeriodStart, days } = refine([...february, ...march]);
    assert.deepEqual([nextPeriodStart, days], ['2027-03-28', 13]);
  });

  test('is absent in the next cycle and in a pause', () => {
    assert.equal(refine([...march, ...startsOn('2027-03-29')]), null);
    assert.equal(refine(march, [{ from: '2027-03-20', to: null }]), null);
  });
});
