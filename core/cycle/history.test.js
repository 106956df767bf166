/** Looking back over cycles, by scenario. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../days.js';
import { listCycles, periodMeasurer } from './cycles.js';
import { findPatterns, reviewEstimates, summarizeCycles } from './history.js';
import { cyclesOf, logOn, periodOf } from './testing/logs.js';

test('each ignored cycle has its reason', () => {
  const logs = cyclesOf([28, 10, 70, 30, 29]);
  logs[3].excludeCycle = true;
  const pauses = [{ from: addDays(logs[4].day, 3), to: addDays(logs[4].day, 9) }];
  assert.deepEqual(
    listCycles(logs, pauses).map(({ ignored }) => ignored),
    [null, 'short', 'long', 'excluded', 'paused', 'current'],
  );
});

test('the summary gives the average and spread of cycles and of whole periods', () => {
  const logs = [
    ...periodOf('2027-01-01', 4),
    ...periodOf('2027-01-27', 7),
    ...cyclesOf([31], '2027-02-26'),
  ];
  assert.deepEqual(summarizeCycles(listCycles(logs), periodMeasurer(logs)), {
    cycle: { count: 3, average: 29, shortest: 26, longest: 31 },
    period: { count: 2, average: 6, shortest: 4, longest: 7 },
  });
});

test('each past estimate is made only from the cycles before it', () => {
  const { estimates, meanError, inRange } = reviewEstimates(listCycles(cyclesOf([30, 30, 26])));
  assert.deepEqual(
    estimates.map(({ daysLate }) => daysLate),
    [2, 0, -4],
  );
  assert.deepEqual([meanError, inRange], [2, 2]);
});

test('patterns wait for three cycles, then name the days on which a sign came back', () => {
  const starts = cyclesOf([28, 28, 28]);
  const on = (cycle, cycleDay, fields) => logOn(addDays(starts[cycle].day, cycleDay - 1), fields);
  const logs = [
    ...[0, 1, 2].flatMap((cycle) => [2, 3].map((day) => on(cycle, day, { symptoms: ['cramps'] }))),
    on(0, 26, { mood: 2 }),
    on(1, 26, { mood: 1 }),
    on(2, 26, { mood: 3 }),
    on(1, 12, { symptoms: ['headache'] }),
  ];
  assert.equal(findPatterns(listCycles(starts.slice(0, 3)), logs), null);
  assert.deepEqual(
    findPatterns(listCycles(starts), logs).signs.map(({ sign, usualDays }) => [sign, usualDays]),
    [
      ['cramps', [[2, 3]]],
      ['headache', []],
      ['lowMood', [[26, 26]]],
    ],
  );
});
