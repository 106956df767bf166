/** A sharper estimate of the next start, counted from an ovulation test or a temperature shift. */
import { addDays, daysBetween } from '../days.js';
import { median, sum } from './averages.js';
import { averagedCycles, byDay, logsInCycle } from './cycles.js';
import { USUAL_LUTEAL_DAYS } from './prediction.js';
import { shiftIn } from './temperature.js';

export const GAPS_USED = 6;
const SHORTEST_GAP = 9;
const LONGEST_GAP = 20;
// A test turns positive about a day before ovulation.
const USUAL_DAYS_AFTER_TEST = USUAL_LUTEAL_DAYS + 1;

export const isPositiveTest = (log) => log.ovulationTest === 'positive';

/** The day of a cycle's first positive test, or undefined. */
export const firstPositiveTest = (cycle, logs) =>
  logsInCycle(logs, cycle).filter(isPositiveTest).sort(byDay)[0]?.day;

/** The days from `dayIn(cycle)` to the next start, in the latest cycles where that is plausible. */
function latestGaps(cycles, dayIn) {
  const gaps = [];
  for (const cycle of [...cycles].reverse()) {
    const day = cycle.nextStart && cycle.ignored !== 'paused' && dayIn(cycle);
    const gap = day && daysBetween(day, cycle.nextStart);
    if (gap >= SHORTEST_GAP && gap <= LONGEST_GAP) gaps.push(gap);
    if (gaps.length === GAPS_USED) break;
  }
  return gaps;
}

function estimateAfter(current, earlier, dayIn, usualGap) {
  const from = current?.ignored === 'current' && dayIn(current);
  if (!from) return null;
  const gaps = latestGaps(earlier, dayIn);
  const days = Math.round(median([usualGap, ...gaps]));
  const deviation = sum(gaps.map((gap) => Math.abs(gap - days)));
  const margin = Math.max(1, Math.round((4 + 1.5 * deviation) / (gaps.length + 2)));
  return {
    nextPeriodStart: addDays(from, days),
    likelyStart: addDays(from, days - margin),
    likelyEnd: addDays(from, days + margin),
    from,
    days,
    basedOnCycles: gaps.length,
  };
}

/**
 * The estimate from the current cycle's first positive test, or null:
 * `{nextPeriodStart, likelyStart, likelyEnd, source, from, days, basedOnCycles}`, where the next
 * start is `days` after the day `from`.
 * @param logs must hold the positive tests of these cycles
 */
function estimateFromTest(cycles, logs) {
  const testIn = (cycle) => firstPositiveTest(cycle, logs);
  const estimate = estimateAfter(cycles.at(-1), cycles, testIn, USUAL_DAYS_AFTER_TEST);
  return estimate && { ...estimate, source: 'test' };
}

/**
 * The same from the day before the current cycle's temperature rise, with its `shift`.
 * @param logs must cover the current cycle and those that are averaged
 */
function estimateFromTemperature(cycles, logs) {
  function lastLowDay(cycle) {
    const shift = shiftIn(cycle, logs);
    return shift && addDays(shift.riseDay, -1);
  }
  const current = cycles.at(-1);
  const estimate = estimateAfter(current, averagedCycles(cycles), lastLowDay, USUAL_LUTEAL_DAYS);
  return estimate && { ...estimate, source: 'temperature', shift: shiftIn(current, logs) };
}

/** The one sharper estimate to show, a test's before a temperature's, or null. */
export const refineEstimate = (cycles, { tests, readings }) =>
  estimateFromTest(cycles, tests) ?? estimateFromTemperature(cycles, readings);
