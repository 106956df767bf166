/** Questions a health file whose result is unlikely, which mostly means that a column was misread. */
import { LONGEST_CYCLE, SHORTEST_CYCLE } from '@couple-wallet/core/cycle/cycles';
import { daysBetween } from '@couple-wallet/core/days';
import { warning } from '../refusals.js';

/** The longest stretch of days in which each follows the last by at most `gap` days. */
function longestRun(days, gap) {
  let [longest, run] = [[], []];
  for (const day of days) {
    if (run.length > 0 && daysBetween(run.at(-1), day) > gap) run = [];
    if (run.push(day) > longest.length) longest = run;
  }
  return { count: longest.length, first: longest[0], last: longest.at(-1) };
}

/** The warnings for logs that are in order of day. */
export function warningsAbout(logs) {
  const daysWith = (...flags) =>
    logs.filter(({ periodFlag }) => flags.includes(periodFlag)).map(({ day }) => day);
  const starts = longestRun(daysWith('start'), SHORTEST_CYCLE - 1);
  if (starts.count > 1) return [warning('close_starts', starts)];
  const period = longestRun(daysWith('start', 'ongoing'), 1);
  if (period.count > SHORTEST_CYCLE) return [warning('long_period', period)];
  const [first, last] = [logs[0]?.day, logs.at(-1)?.day];
  const lacksPeriods = starts.count === 0 && first && daysBetween(first, last) >= LONGEST_CYCLE;
  return lacksPeriods ? [warning('no_periods', { first, last })] : [];
}
