/** Filling in period days, by scenario. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkPeriod,
  checkStarts,
  flagForFlow,
  flowForFlag,
  isEarlyForPeriod,
  isStartInDoubt,
} from './logging.js';
import { handOverStart, markPeriod, nearbyStart } from './periods.js';
import { logOn, periodOf, startsOn } from './testing/logs.js';

const flags = (changes) =>
  changes.map(({ day, periodFlag }) => `${day.slice(5)} ${periodFlag}`).sort();
const june = startsOn('2027-06-01');

test('a second start on June 3 is asked about, and yes saves it as ongoing', () => {
  const sameAs = nearbyStart({ first: '2027-06-03' }, june);
  assert.equal(sameAs.day, '2027-06-01');
  assert.deepEqual(flags(markPeriod({ first: '2027-06-03', sameAs }, june)), ['06-03 ongoing']);
});

test('a start 14 days away is asked about, and one 15 days away is not', () => {
  assert.ok(nearbyStart({ first: '2027-06-15' }, june));
  assert.equal(nearbyStart({ first: '2027-06-16' }, june), undefined);
  assert.equal(nearbyStart({ first: '2027-06-01' }, june), undefined);
});

test('an earlier day of the same period becomes its start, and keeps her answers', () => {
  const logs = [logOn('2027-06-01', { periodFlag: 'start', excludeCycle: true })];
  const changes = markPeriod({ first: '2027-05-31', sameAs: logs[0] }, logs);
  assert.deepEqual(flags(changes), ['05-31 start', '06-01 ongoing']);
  assert.equal(changes.find(({ day }) => day === '2027-05-31').excludeCycle, true);
});

test('a period marked over an existing start has one start', () => {
  const period = { first: '2027-05-31', last: '2027-06-02' };
  assert.equal(nearbyStart(period, june), undefined);
  assert.deepEqual(flags(markPeriod(period, june)), [
    '05-31 start',
    '06-01 ongoing',
    '06-02 ongoing',
  ]);
});

test('moving a period unmarks the days that it left', () => {
  const logs = periodOf('2027-06-01', 4);
  const replacing = { first: '2027-06-01', last: '2027-06-04' };
  const period = { first: '2027-06-02', last: '2027-06-03', replacing };
  assert.equal(nearbyStart(period, logs), undefined);
  assert.deepEqual(flags(markPeriod(period, logs)), [
    '06-01 none',
    '06-02 start',
    '06-03 ongoing',
    '06-04 none',
  ]);
});

test('taking away the first day of a period leaves the rest as a period', () => {
  const logs = periodOf('2027-06-01', 3);
  assert.deepEqual(flags(handOverStart(logs[0], logs)), ['06-02 start']);
  assert.deepEqual(handOverStart(june[0], june), []);
});

test('flow suggests a start, or ongoing when a period is under way', () => {
  assert.equal(flagForFlow('light', logOn('2027-06-03'), june), 'ongoing');
  assert.equal(flagForFlow('light', logOn('2027-06-28'), june), 'start');
  assert.equal(flagForFlow('heavy', june[0], june), 'start');
  assert.equal(flagForFlow('heavy', logOn('2027-06-16', { flow: 'light' }), june), 'none');
});

test('taking the flow away takes the flag, unless that was logged without one', () => {
  for (const periodFlag of ['start', 'ongoing']) {
    assert.equal(
      flagForFlow('none', logOn('2027-06-03', { periodFlag, flow: 'light' }), []),
      'none',
    );
  }
  assert.equal(flagForFlow('none', june[0], june), 'start');
});

test('bleeding on cycle day 16 is early for a period, and near the estimate it is not', () => {
  assert.equal(isEarlyForPeriod('2027-06-16', june, []), true);
  assert.equal(isEarlyForPeriod('2027-06-22', june, []), false);
  assert.equal(isEarlyForPeriod('2027-06-16', [], []), false);
});

test('an earlier start is in doubt beside a whole period, or after two days unlogged', () => {
  const inDoubt = (first, last) => isStartInDoubt(june[0], { first, last }, june);
  assert.deepEqual(
    [inDoubt('2027-06-03'), inDoubt('2027-06-04'), inDoubt('2027-06-02', '2027-06-05')],
    [false, true, true],
  );
  assert.equal(inDoubt('2027-05-20', '2027-05-24'), false);
});

test('the flag suggests a flow without replacing hers', () => {
  assert.equal(flowForFlag('start', { flow: 'none' }), 'medium');
  assert.equal(flowForFlag('ongoing', { flow: 'heavy' }), 'heavy');
  assert.equal(flowForFlag('none', { flow: 'heavy' }), 'none');
});

test('a period cannot lie ahead, run backwards or last over 30 days', () => {
  const codes = (first, last) => checkPeriod({ first, last }, '2027-06-10').map(({ code }) => code);
  assert.deepEqual(codes('2027-06-08', '2027-06-11'), ['day_ahead']);
  assert.deepEqual(codes('2027-06-08', '2027-06-07'), ['ends_before_start']);
  assert.deepEqual(codes('2027-05-01', '2027-05-31'), ['period_too_long']);
  assert.deepEqual(codes('2027-05-01', '2027-05-30'), []);
});

test('remembered starts may be blank, but not ahead or within 14 days of another', () => {
  const days = { a: '2027-05-04', b: null, c: '2027-05-10', d: '2027-05-25', e: '2027-07-01' };
  assert.deepEqual(
    checkStarts(days, june, '2027-06-10').map(({ field, code }) => `${field} ${code}`),
    ['c starts_too_close', 'd starts_too_close', 'e day_ahead'],
  );
});
