/** Stretches in which nothing is predicted: `{from, to, reason}`, with no `to` while one lasts. */
import { daysBetween } from '../days.js';
import { Problem } from '../problem.js';
import { LONGEST_CYCLE } from './cycles.js';
import { checkNotAhead } from './logging.js';

/** The pause that is still going on, if any. */
export const openPause = (pauses) => pauses.find((pause) => pause.to === null);

/** The pauses without this one. */
export const withoutPause = (pauses, { from, to }) =>
  pauses.filter((pause) => pause.from !== from || pause.to !== to);

/** The pauses with the open one ended. One that ends on the day it began never happened. */
export const endPause = (pauses, to) =>
  pauses.flatMap((pause) => {
    if (pause.to !== null) return [pause];
    return to > pause.from ? [{ ...pause, to }] : [];
  });

/** Her latest start inside a pause, if it is recent enough to begin the cycle that she is in. */
export function startToResumeFrom(pause, cycles, today) {
  const start = cycles.at(-1)?.start;
  const recent = start > pause.from && start < today && daysBetween(start, today) < LONGEST_CYCLE;
  return recent ? start : null;
}

/** What is wrong with the day on which a pause is to begin, or the open one to end, as Problems. */
export const checkPauseDay = (day, pauses, today) =>
  day < openPause(pauses)?.from
    ? [new Problem('ends_before_start', 'day is before the pause began', { field: 'day' })]
    : checkNotAhead('day', day, today);
