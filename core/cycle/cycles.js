/** Turns daily logs into cycles, and says which of them an average may use. */
import { addDays, daysBetween } from '../days.js';

export const SHORTEST_CYCLE = 15;
export const LONGEST_CYCLE = 60;
export const CYCLES_AVERAGED = 6;
// A period goes on across up to three days on which she logged no bleeding.
export const LONGEST_STEP_IN_PERIOD = 4;

/** Whether a log, which may be missing, marks a period day. */
export const isPeriodDay = (log) => Boolean(log) && log.periodFlag !== 'none';

/** Orders logs from the earliest day. */
export const byDay = (a, b) => (a.day < b.day ? -1 : 1);

// A pause ends on the morning of its `to`, so a period that starts that day begins a usual cycle.
const overlaps = (pause, start, nextStart) =>
  (pause.to === null || start < pause.to) && (nextStart === null || nextStart > pause.from);

function reasonToIgnore(log, nextStart, length, pauses) {
  if (pauses.some((pause) => overlaps(pause, log.day, nextStart))) return 'paused';
  if (nextStart === null) return 'current';
  if (length < SHORTEST_CYCLE) return 'short';
  if (length > LONGEST_CYCLE) return 'long';
  return log.excludeCycle ? 'excluded' : null;
}

/**
 * Every cycle, oldest first, as `{start, nextStart, length, ignored, answered}`. The last is still
 * running and has no `nextStart` or `length`. `ignored` is null for a cycle that an average may use,
 * or else 'paused', 'current', 'short', 'long' or 'excluded'. `answered` is whether she has kept it
 * or left it out.
 */
export function listCycles(logs, pauses = []) {
  const starts = logs.filter((log) => log.periodFlag === 'start').sort(byDay);
  return starts.map((log, index) => {
    const nextStart = starts[index + 1]?.day ?? null;
    const length = nextStart && daysBetween(log.day, nextStart);
    const ignored = reasonToIgnore(log, nextStart, length, pauses);
    const answered = Boolean(log.longCycleKept || log.excludeCycle);
    return { start: log.day, nextStart, length, ignored, answered };
  });
}

/** The cycles behind an estimate: the last six that are not ignored. */
export const averagedCycles = (cycles) =>
  cycles.filter((cycle) => !cycle.ignored).slice(-CYCLES_AVERAGED);

/** The cycles from the oldest one that is averaged; earlier ones cannot affect the estimate. */
export function recentCycles(cycles) {
  const averaged = averagedCycles(cycles);
  return averaged.length < CYCLES_AVERAGED ? cycles : cycles.slice(cycles.indexOf(averaged[0]));
}

/** The lengths of her last three cycles, if all of those that she has are too long to count; or null. */
export function lengthsBeyondRule(cycles) {
  const latest = cycles.filter(({ length, ignored }) => length && ignored !== 'paused').slice(-3);
  const allLong = latest.length > 0 && latest.every(({ ignored }) => ignored === 'long');
  return allLong ? latest.map(({ length }) => length) : null;
}

/** A function that gives how many days a cycle's period lasted, by the logs marked "ongoing". */
export function periodMeasurer(logs) {
  const ongoing = new Set(logs.filter((log) => log.periodFlag === 'ongoing').map((log) => log.day));
  return ({ start, length }) => {
    let last = 0;
    for (let offset = 1; offset <= last + LONGEST_STEP_IN_PERIOD && offset !== length; offset++) {
      if (ongoing.has(addDays(start, offset))) last = offset;
    }
    return last + 1;
  };
}

/** The logs that fall in a cycle. */
export const logsInCycle = (logs, { start, nextStart }) =>
  logs.filter(({ day }) => day >= start && (nextStart === null || day < nextStart));
