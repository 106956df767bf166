/** The prediction, by scenario. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { lengthsBeyondRule, listCycles } from './cycles.js';
import { findForgottenPeriod } from './forgotten.js';
import { endPause, startToResumeFrom } from './pauses.js';
import { estimatedCycles, predictCycle } from './prediction.js';
import { cycleStatus, estimateFinder } from './status.js';
import { cyclesOf, logOn, periodOf, startsOn } from './testing/logs.js';

const threeStarts = startsOn('2027-01-01', '2027-01-29', '2027-02-26');

describe('the average', () => {
  test('starts on January 1, January 29 and February 26 predict March 26', () => {
    assert.deepEqual(predictCycle(threeStarts), {
      avgCycleDays: 28,
      nextPeriodStart: '2027-03-26',
      ovulationDay: '2027-03-12',
      fertileStart: '2027-03-07',
      fertileEnd: '2027-03-13',
      basedOnCycles: 2,
      likelyStart: '2027-03-24',
      likelyEnd: '2027-03-28',
      periodDays: 5,
      currentPeriodDays: 5,
    });
  });

  test('the same starts in a leap year predict March 25', () => {
    const logs = startsOn('2028-01-01', '2028-01-29', '2028-02-26');
    assert.equal(predictCycle(logs).nextPeriodStart, '2028-03-25');
  });

  test('without a start there is no prediction', () => {
    assert.equal(predictCycle([logOn('2027-01-01', { periodFlag: 'ongoing' })]), null);
  });

  test('one start assumes 28 days, give or take four', () => {
    const { basedOnCycles, likelyStart, nextPeriodStart } = predictCycle(startsOn('2027-01-01'));
    assert.deepEqual(
      [basedOnCycles, likelyStart, nextPeriodStart],
      [0, '2027-01-25', '2027-01-29'],
    );
  });

  test('cycles of 28 and 29 days average 29', () => {
    assert.equal(predictCycle(cyclesOf([28, 29])).avgCycleDays, 29);
  });

  test('cycles of 15 and 60 days count, and those of 14 and 61 do not', () => {
    const { avgCycleDays, basedOnCycles } = predictCycle(cyclesOf([14, 15, 61, 60]));
    assert.deepEqual([avgCycleDays, basedOnCycles], [38, 2]);
  });

  test('only the last six valid cycles count, reaching back past ignored ones', () => {
    assert.equal(predictCycle(cyclesOf([50, 36, 30, 30, 90, 30, 30, 30])).avgCycleDays, 31);
  });

  test('steady cycles narrow the likely range, and uneven ones widen it', () => {
    const margin = (lengths) => {
      const prediction = predictCycle(cyclesOf(lengths));
      return -cycleStatus(prediction, prediction.likelyEnd).daysLeft;
    };
    assert.equal(margin([28, 28, 28, 28, 28, 28]), 1);
    assert.equal(margin([24, 34, 26, 32, 25, 33]), 6);
  });
});

describe('the length of a period', () => {
  const periodDays = (...logs) => predictCycle(logs.flat()).periodDays;

  test('is the mean of her own, and a start alone does not count as one day', () => {
    const logs = [periodOf('2027-01-01', 3), periodOf('2027-01-29', 4)];
    assert.equal(periodDays(...logs, startsOn('2027-02-26', '2027-03-26')), 4);
  });

  test('is the mean of the last six, the latest included', () => {
    assert.equal(periodDays(periodOf('2027-01-01', 3)), 3);
    const periods = cyclesOf([28, 28, 28, 28, 28, 28]).map(({ day }, index) =>
      periodOf(day, [9, 6, 4, 4, 4, 3, 2][index]),
    );
    assert.equal(periodDays(...periods), 4);
  });

  test('that is still going on is expected to last as long as the earlier ones', () => {
    const prediction = predictCycle([...periodOf('2027-01-01', 6), ...periodOf('2027-01-29', 2)]);
    assert.equal(estimateFinder(prediction, '2027-01-31')('2027-02-03').kind, 'predicted');
  });

  test('runs across unlogged days, but not to bleeding in mid-cycle', () => {
    const later = ['2027-01-06', '2027-01-15'].map((day) => logOn(day, { periodFlag: 'ongoing' }));
    assert.equal(periodDays(periodOf('2027-01-01', 2), later, startsOn('2027-01-29')), 6);
  });
});

describe('a forgotten period', () => {
  const logs = startsOn('2027-01-01', '2027-01-29', '2027-03-26');
  const answered = (fields) => [logs[0], { ...logs[1], ...fields }, logs[2]];
  const ask = (given, pauses) => findForgottenPeriod(listCycles(given, pauses));

  test('is asked about, and unanswered the estimate is May 7', () => {
    assert.equal(ask(logs).cycle.start, '2027-01-29');
    assert.equal(ask(logs).suggestedStart, '2027-02-26');
    assert.equal(predictCycle(logs).nextPeriodStart, '2027-05-07');
  });

  test('left out, the estimate is April 23', () => {
    assert.equal(predictCycle(answered({ excludeCycle: true })).nextPeriodStart, '2027-04-23');
  });

  test('is asked about only once, whatever the answer', () => {
    assert.equal(ask(answered({ excludeCycle: true })), null);
    assert.equal(ask(answered({ longCycleKept: true })), null);
    assert.equal(ask([...logs, ...startsOn('2027-02-26')]), null);
  });

  test('begins at exactly 1.6 times her median, or 28 days', () => {
    assert.equal(ask(cyclesOf([35, 35, 55])), null);
    assert.equal(ask(cyclesOf([35, 35, 56])).usualDays, 35);
    assert.equal(ask(cyclesOf([44])), null);
    assert.equal(ask(cyclesOf([45])).usualDays, 28);
  });

  test('over 60 days and left out, it is not asked about again', () => {
    const [first, next] = cyclesOf([84]);
    assert.equal(ask([{ ...first, excludeCycle: true }, next]), null);
  });

  test('two missed in a row suggest the first of them', () => {
    assert.equal(ask(cyclesOf([28, 84])).suggestedStart, '2026-02-26');
  });

  test('is not asked about in a pause, or once it no longer affects the estimate', () => {
    assert.equal(ask(logs, [{ from: '2027-02-10', to: '2027-03-20' }]), null);
    assert.equal(ask(cyclesOf([28, 56, 28, 28, 28, 28, 28, 28])), null);
  });
});

describe('a pause', () => {
  const pause = { from: '2027-03-10', to: null };

  test('stops predictions until a start after it', () => {
    assert.equal(predictCycle(threeStarts, [pause]), null);
    assert.equal(predictCycle(threeStarts, endPause([pause], '2027-04-01')), null);
  });

  test('leaves its stretch out of the average, withdrawal bleeds included', () => {
    const logs = [...threeStarts, ...startsOn('2027-03-20', '2027-04-10')];
    const { nextPeriodStart, basedOnCycles } = predictCycle(logs, endPause([pause], '2027-04-10'));
    assert.deepEqual([nextPeriodStart, basedOnCycles], ['2027-05-08', 2]);
  });

  test('can be ended from a recent start inside it', () => {
    const offered = (day, today) => startToResumeFrom(pause, listCycles(startsOn(day)), today);
    assert.equal(offered('2027-12-01', '2027-12-04'), '2027-12-01');
    assert.equal(offered('2027-02-26', '2027-03-20'), null);
    assert.equal(offered('2027-04-01', '2027-12-04'), null);
  });

  test('ended on the day it began is forgotten', () => {
    assert.deepEqual(endPause([pause], '2027-03-10'), []);
  });
});

describe('the status and the calendar', () => {
  const prediction = predictCycle(threeStarts);

  test('starts on January 5 and February 2 still give March 2 on July 30, as past', () => {
    const stale = predictCycle(startsOn('2027-01-05', '2027-02-02'));
    assert.equal(stale.nextPeriodStart, '2027-03-02');
    assert.deepEqual(cycleStatus(stale, '2027-07-30'), {
      cycleDay: 179,
      periodDay: null,
      phase: 'past',
      daysLeft: -150,
    });
    assert.equal(estimatedCycles(stale, '2027-07-30').length, 1);
  });

  test('the phases follow each other through a cycle', () => {
    const days = ['03-02', '03-03', '03-07', '03-12', '03-13', '03-14', '03-26', '03-27'];
    assert.deepEqual(
      days.map((day) => cycleStatus(prediction, `2027-${day}`).phase),
      ['period', 'follicular', 'fertile', 'ovulation', 'fertile', 'luteal', 'luteal', 'past'],
    );
  });

  test('the day of a period is counted, but not for bleeding long after its start', () => {
    const periodDay = (today, logs) => cycleStatus(prediction, today, logs).periodDay;
    assert.equal(periodDay('2027-02-27'), 2);
    assert.equal(periodDay('2027-03-03'), null);
    assert.equal(periodDay('2027-02-20'), null);
    assert.equal(periodDay('2027-03-15', [logOn('2027-03-15', { periodFlag: 'ongoing' })]), null);
  });

  test('a partner from whom the start is hidden gets the estimate alone', () => {
    assert.deepEqual(cycleStatus(prediction, '2027-02-26', null), {
      cycleDay: null,
      periodDay: null,
      phase: null,
      daysLeft: 28,
    });
    assert.equal(estimateFinder(prediction, '2027-02-26', null)('2027-02-27'), null);
  });

  test('cycles are beyond the rule when the last three are all over 60 days', () => {
    const beyond = (lengths) => lengthsBeyondRule(listCycles(cyclesOf(lengths)));
    assert.deepEqual(
      [beyond([]), beyond([61]), beyond([28, 70, 75]), beyond([28, 70, 75, 68]), beyond([70, 60])],
      [null, [61], null, [70, 75, 68], null],
    );
  });

  test('a day logged without a period ends it, that day and the next', () => {
    const logs = [logOn('2027-03-01')];
    for (const today of ['2027-03-01', '2027-03-02']) {
      assert.equal(cycleStatus(prediction, today, logs).phase, 'follicular');
      assert.equal(estimateFinder(prediction, today, logs)('2027-03-02'), null);
    }
    assert.equal(estimateFinder(prediction, '2027-03-01')('2027-03-02').kind, 'predicted');
  });

  test('a temperature on the second and third morning does not end it', () => {
    const logs = ['2027-02-27', '2027-02-28'].map((day) => logOn(day, { basalTemp: 36.4 }));
    const days = ['2027-02-27', '2027-02-28', '2027-03-01'];
    assert.deepEqual(
      days.map((today) => cycleStatus(prediction, today, logs).periodDay),
      [2, 3, 4],
    );
  });

  test('the calendar shows three cycles ahead and no more', () => {
    const find = estimateFinder(prediction, '2027-03-05');
    const days = ['03-06', '03-07', '03-12', '03-30', '04-09', '04-23', '05-21', '06-18'];
    assert.deepEqual(
      days.map((day) => find(`2027-${day}`)).map((mark) => mark && `${mark.kind} ${mark.distance}`),
      [
        null,
        'fertile 0',
        'ovulation 0',
        'predicted 0',
        'ovulation 1',
        'predicted 1',
        'predicted 2',
        null,
      ],
    );
  });
});
