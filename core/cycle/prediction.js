/** The next period, ovulation day and fertile window, estimated from the days between starts. */
import { addDays } from '../days.js';
import { meanDays, sum } from './averages.js';
import { CYCLES_AVERAGED, averagedCycles, listCycles, periodMeasurer } from './cycles.js';

export const USUAL_CYCLE_DAYS = 28;
export const USUAL_LUTEAL_DAYS = 14;
const USUAL_PERIOD_DAYS = 5;
const CYCLES_AHEAD = 3;

/** The average of some cycles, and how many days either side of it the next is likely to end. */
export function expectedLength(cycles) {
  const lengths = cycles.map((cycle) => cycle.length);
  const avgCycleDays = meanDays(lengths, USUAL_CYCLE_DAYS);
  const deviation = sum(lengths.map((length) => Math.abs(length - avgCycleDays)));
  const margin = Math.max(1, Math.round((8 + 1.5 * deviation) / (lengths.length + 2)));
  return { avgCycleDays, margin };
}

/** `{ovulationDay, fertileStart, fertileEnd}`, counted back from a period's start. */
export function fertileDaysBefore(periodStart) {
  const ovulationDay = addDays(periodStart, -USUAL_LUTEAL_DAYS);
  return {
    ovulationDay,
    fertileStart: addDays(ovulationDay, -5),
    fertileEnd: addDays(ovulationDay, 1),
  };
}

/** The lengths of the last six periods whose length is known. */
function periodLengths(cycles, measure) {
  const lengths = [];
  for (let index = cycles.length - 1; index >= 0 && lengths.length < CYCLES_AVERAGED; index--) {
    // A start alone says nothing of how long the period lasted.
    const length = cycles[index].ignored === 'paused' ? 1 : measure(cycles[index]);
    if (length > 1) lengths.push(length);
  }
  return lengths;
}

const meanPeriodDays = (cycles, measure) =>
  meanDays(periodLengths(cycles, measure), USUAL_PERIOD_DAYS);

/** Whether her latest logs reach so far back that no earlier one could change the estimate. */
export function coverEstimate(logs, pauses) {
  const cycles = listCycles(logs, pauses);
  const periods = periodLengths(cycles.slice(0, -1), periodMeasurer(logs));
  return [averagedCycles(cycles), periods].every(({ length }) => length === CYCLES_AVERAGED);
}

/**
 * The estimate, or null with no start yet, during a pause, or with no start since one.
 * @param logs one user's live logs in any order; only period days matter
 * @param pauses `{from, to}` stretches to leave out
 */
export function predictCycle(logs, pauses = []) {
  const cycles = listCycles(logs, pauses);
  const current = cycles.at(-1);
  if (current?.ignored !== 'current') return null;
  const averaged = averagedCycles(cycles);
  const { avgCycleDays, margin } = expectedLength(averaged);
  const measure = periodMeasurer(logs);
  const nextPeriodStart = addDays(current.start, avgCycleDays);
  return {
    avgCycleDays,
    nextPeriodStart,
    ...fertileDaysBefore(nextPeriodStart),
    basedOnCycles: averaged.length,
    likelyStart: addDays(nextPeriodStart, -margin),
    likelyEnd: addDays(nextPeriodStart, margin),
    periodDays: meanPeriodDays(cycles, measure),
    // The latest period may still be going on, so its own days so far must not cut it short.
    currentPeriodDays: Math.max(measure(current), meanPeriodDays(cycles.slice(0, -1), measure)),
  };
}

/**
 * Whether some of her logs lead to the same prediction as all of them did. If not, a log that
 * matters is missing, and a cycle list made from these would be wrong.
 */
export function leadToPrediction(logs, pauses, prediction) {
  const own = predictCycle(logs, pauses);
  if (!own || !prediction) return !own && !prediction;
  return Object.keys(own).every((field) => own[field] === prediction[field]);
}

/** The start that a prediction counts from. */
export const lastStartOf = (prediction) =>
  addDays(prediction.nextPeriodStart, -prediction.avgCycleDays);

/**
 * The next three estimated periods, each with the fertile window before it, nearest first.
 * Once `today` is past the likely range there is only the first, as an estimate never rolls forward.
 */
export function estimatedCycles(prediction, today) {
  if (!prediction) return [];
  const count = today > prediction.likelyEnd ? 1 : CYCLES_AHEAD;
  return Array.from({ length: count }, (_, distance) => {
    const later = (day, extra = 0) => addDays(day, distance * prediction.avgCycleDays + extra);
    return {
      distance,
      periodStart: later(prediction.nextPeriodStart),
      periodEnd: later(prediction.nextPeriodStart, prediction.periodDays - 1),
      likelyStart: later(prediction.likelyStart),
      likelyEnd: later(prediction.likelyEnd),
      ...fertileDaysBefore(later(prediction.nextPeriodStart)),
    };
  });
}
