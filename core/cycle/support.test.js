/** What the partner is told, by scenario. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { predictCycle } from './prediction.js';
import { comingSigns, isTimeToHelp, startToAnnounce } from './support.js';
import { periodOf, startsOn } from './testing/logs.js';

test('a start is announced for two days, if she chose that for this couple', () => {
  const announced = (today, startNoticeFor = 'ours', logs = periodOf('2027-03-01', 4)) =>
    startToAnnounce({ tracking: { startNoticeFor }, coupleId: 'ours', logs, today });
  assert.equal(announced('2027-03-01'), '2027-03-01');
  assert.equal(announced('2027-03-02'), '2027-03-01');
  assert.equal(announced('2027-03-03'), null);
  assert.equal(announced('2027-03-01', null), null);
  assert.equal(announced('2027-03-01', 'former'), null);
  assert.equal(announced('2027-03-02', 'ours', periodOf('2027-03-01', 4).slice(1)), null);
});

test('her words show from the notice until the period ends, and not for ever if it is late', () => {
  const shown = (daysLeft, periodDay = null) => isTimeToHelp({ daysLeft, periodDay });
  assert.deepEqual(
    [shown(4), shown(3), shown(-14), shown(-15), shown(24, 5), shown(23)],
    [false, true, true, false, true, false],
  );
});

test('the coming signs run on into the next cycle', () => {
  const prediction = predictCycle(startsOn('2027-03-01'));
  const signs = [
    { sign: 'cramps', usualDays: [[1, 2]] },
    { sign: 'headache', usualDays: [[25, 26]] },
    { sign: 'nausea', usualDays: [] },
  ];
  const on = (today) => comingSigns({ signs }, prediction, today).map(({ sign }) => sign);
  assert.deepEqual(on('2027-03-21'), []);
  assert.deepEqual(on('2027-03-22'), ['headache']);
  assert.deepEqual(on('2027-03-26'), ['cramps', 'headache']);
  assert.deepEqual(on('2027-04-03'), ['cramps']);
});
