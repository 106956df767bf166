/** What the temperature chart draws, by scenario. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chartDays, chartRows, cyclesInChart } from './chart.js';
import { listCycles } from './cycles.js';
import { predictCycle } from './prediction.js';
import { cyclesOf, periodOf, readingsFrom, startsOn } from './testing/logs.js';

test('sixty days have gaps, bands, and a cover line that ends with its cycle', () => {
  const today = '2027-03-20';
  const logs = [
    ...startsOn('2026-12-01', '2027-01-01', '2027-02-01'),
    ...readingsFrom('2027-02-10', [36.3, 36.4, null, 36.3, 36.4, 36.3, 36.3, 36.7, 36.7, 36.7]),
    ...periodOf('2027-03-01', 2),
  ];
  const cycles = cyclesInChart(listCycles(logs), today);
  const days = chartDays({ today, logs, cycles, prediction: predictCycle(logs) });
  const on = (monthAndDay) => days.find(({ day }) => day === `2027-${monthAndDay}`);

  assert.deepEqual([days.length, days[0].day, cycles.length], [60, '2027-01-20', 3]);
  assert.deepEqual(
    ['02-11', '02-12'].map((day) => on(day).reading),
    [36.4, null],
  );
  assert.deepEqual(
    ['02-09', '02-10', '02-16', '03-02', '03-03', '03-17'].map((day) => on(day).band),
    [null, 'fertile', 'fertile', 'period', null, 'fertile'],
  );
  assert.deepEqual(
    ['02-09', '02-10', '02-28', '03-01'].map((day) => on(day).coverLine),
    [null, 36.4, 36.4, null],
  );
});

test('the doctor’s chart has the last three cycles, and a long one goes on in a second row', () => {
  const starts = cyclesOf([28, 28, 70], '2027-01-01');
  const readings = readingsFrom('2027-01-01', Array(130).fill(36.5));
  const rows = chartRows({ today: '2027-05-10', logs: readings, cycles: listCycles(starts) });
  assert.deepEqual(
    rows.map(({ days, firstCycleDay, dayCount }) => [days[0].day, firstCycleDay, dayCount]),
    [
      ['2027-01-29', 1, 28],
      ['2027-02-26', 1, 45],
      ['2027-04-12', 46, 25],
      ['2027-05-07', 1, 4],
    ],
  );
  assert.equal(rows.flatMap(({ days }) => days).filter(({ reading }) => reading).length, 102);
});
