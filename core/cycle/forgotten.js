/** Notices a cycle so long that a period in it probably went unlogged. */
import { addDays } from '../days.js';
import { median } from './averages.js';
import { averagedCycles, recentCycles } from './cycles.js';
import { USUAL_CYCLE_DAYS } from './prediction.js';

/**
 * The latest unanswered cycle of at least 1.6 times her usual length, as
 * `{cycle, usualDays, suggestedStart}`, or null. Cycles too old to affect the estimate are let be.
 */
export function findForgottenPeriod(cycles) {
  for (const cycle of [...recentCycles(cycles)].reverse()) {
    const open = cycle.ignored === null || cycle.ignored === 'long';
    if (!open || cycle.answered) continue;
    const before = averagedCycles(cycles.slice(0, cycles.indexOf(cycle)));
    const usual = before.length > 0 ? median(before.map(({ length }) => length)) : USUAL_CYCLE_DAYS;
    // In whole numbers, since a product with 1.6 need not be exact in floating point.
    if (cycle.length * 5 < usual * 8) continue;
    const step = Math.round(cycle.length / Math.round(cycle.length / usual));
    return { cycle, usualDays: Math.round(usual), suggestedStart: addDays(cycle.start, step) };
  }
  return null;
}
