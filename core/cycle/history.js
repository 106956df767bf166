/** Looking back over cycles: averages, how past estimates fared, and what tends to fall when. */
import { addDays, daysBetween } from '../days.js';
import { mean, meanDays } from './averages.js';
import { CYCLES_AVERAGED, averagedCycles, logsInCycle } from './cycles.js';
import { SYMPTOMS } from './defaults.js';
import { expectedLength } from './prediction.js';
import { signNamesOf } from './signs.js';

const CYCLES_FOR_PATTERNS = 3;
const LOW_MOOD = 2;

/** `{count, average, shortest, longest}` of some lengths in days, or null if there are none. */
const spreadOf = (lengths) =>
  lengths.length === 0
    ? null
    : {
        count: lengths.length,
        average: meanDays(lengths),
        shortest: Math.min(...lengths),
        longest: Math.max(...lengths),
      };

/**
 * The spread of the averaged cycles and of their periods: `{cycle, period}`.
 * @param measure from `periodMeasurer`
 */
export function summarizeCycles(cycles, measure) {
  const averaged = averagedCycles(cycles);
  return {
    cycle: spreadOf(averaged.map((cycle) => cycle.length)),
    period: spreadOf(averaged.map(measure).filter((days) => days > 1)),
  };
}

/**
 * What the rule would have said for each averaged cycle from the cycles before it, or null if there
 * are none: `{estimates: [{cycle, estimated, daysLate, inRange}], meanError, inRange}`.
 */
export function reviewEstimates(cycles) {
  const usable = cycles.filter((cycle) => !cycle.ignored).slice(-2 * CYCLES_AVERAGED);
  const estimates = averagedCycles(usable).map((cycle) => {
    const before = averagedCycles(usable.slice(0, usable.indexOf(cycle)));
    const { avgCycleDays, margin } = expectedLength(before);
    const daysLate = cycle.length - avgCycleDays;
    return {
      cycle,
      estimated: addDays(cycle.start, avgCycleDays),
      daysLate,
      inRange: Math.abs(daysLate) <= margin,
    };
  });
  if (estimates.length === 0) return null;
  return {
    estimates,
    meanError: mean(estimates.map(({ daysLate }) => Math.abs(daysLate))),
    inRange: estimates.filter(({ inRange }) => inRange).length,
  };
}

const signsOf = ({ symptoms, signs, mood }) => [
  ...symptoms,
  ...signs,
  ...(mood && mood <= LOW_MOOD ? ['lowMood'] : []),
];

/** Rising numbers as runs: 1, 2, 3, 7 gives [[1, 3], [7, 7]]. */
function runsOf(numbers) {
  const runs = [];
  for (const number of numbers) {
    if (runs.at(-1)?.[1] === number - 1) runs.at(-1)[1] = number;
    else runs.push([number, number]);
  }
  return runs;
}

/** The days that had a sign in two cycles or more, and at least half as often as its commonest. */
function usualDaysOf(counts) {
  const enough = Math.max(2, Math.max(...counts) / 2);
  return runsOf(counts.flatMap((count, index) => (count >= enough ? [index + 1] : [])));
}

/**
 * On which days of the averaged cycles each symptom, 'lowMood' and own sign fell; null before three
 * cycles. Gives `{cycles, days, signs: [{sign, name?, counts, usualDays}]}`: `counts[0]` is how many
 * cycles had it on day 1, and `usualDays` are the runs of days on which it tends to fall. For a sign
 * of her own, `sign` is its id.
 */
export function findPatterns(cycles, logs, ownSigns = []) {
  const averaged = averagedCycles(cycles);
  if (averaged.length < CYCLES_FOR_PATTERNS) return null;
  const days = Math.max(...averaged.map((cycle) => cycle.length));
  const names = Object.assign({}, ...logs.map((log) => signNamesOf(log, ownSigns)));
  const known = [...SYMPTOMS, 'lowMood', ...Object.keys(names).sort()];
  const tally = new Map(known.map((sign) => [sign, Array(days).fill(0)]));
  for (const cycle of averaged) {
    for (const log of logsInCycle(logs, cycle)) {
      for (const sign of signsOf(log).filter((sign) => tally.has(sign))) {
        tally.get(sign)[daysBetween(cycle.start, log.day)] += 1;
      }
    }
  }
  const signs = [...tally]
    .filter(([, counts]) => counts.some(Boolean))
    .map(([sign, counts]) => ({
      sign,
      ...(names[sign] && { name: names[sign] }),
      counts,
      usualDays: usualDaysOf(counts),
    }));
  return { cycles: averaged.length, days, signs };
}
