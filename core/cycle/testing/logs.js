/** Builds daily logs for tests. */
import { addDays } from '../../days.js';
import { LOG_DEFAULTS } from '../defaults.js';

export const logOn = (day, fields) => ({ ...LOG_DEFAULTS, day, ...fields });

export const startsOn = (...days) => days.map((day) => logOn(day, { periodFlag: 'start' }));

/** The starts of cycles with these lengths, and of the one after them. */
export const cyclesOf = (lengths, first = '2026-01-01') =>
  startsOn(...lengths.reduce((days, length) => [...days, addDays(days.at(-1), length)], [first]));

/** A whole period. */
export const periodOf = (first, days) =>
  Array.from({ length: days }, (_, index) =>
    logOn(addDays(first, index), { periodFlag: index === 0 ? 'start' : 'ongoing' }),
  );

/** One reading a day; null leaves a day out. */
export const readingsFrom = (first, temperatures) =>
  temperatures.flatMap((basalTemp, index) =>
    basalTemp === null ? [] : [logOn(addDays(first, index), { basalTemp })],
  );
