/** When the app locks, and how long wrong PINs make someone wait. */

export const PIN_LENGTH = 4;

/** The times away, in minutes, after which the app can be set to lock. */
export const AWAY_MINUTES = [0, 1, 5, 15, 60];
export const DEFAULT_AWAY_MINUTES = 1;

const MINUTE_MS = 60_000;
const FREE_TRIES = 5;
const WAIT_MINUTES = [0.5, 1, 5, 15, 60];

/** The milliseconds until another PIN may be tried, after `failures` wrong ones in a row. */
export function waitLeft({ failures, failedAt }, now) {
  if (failures < FREE_TRIES) return 0;
  const wait = (WAIT_MINUTES[failures - FREE_TRIES] ?? WAIT_MINUTES.at(-1)) * MINUTE_MS;
  // The distance either way, so that correcting a clock that ran ahead shuts nobody out for long.
  return Math.max(0, wait - Math.abs(now - failedAt));
}

/**
 * Whether an absence locks the app. `left` and `back` are `{clock, uptime}` in milliseconds. Both
 * are read because the clock can be set back, and the uptime stands still while a phone sleeps.
 */
export function wasAwayTooLong({ awayMinutes }, left, back) {
  const away = Math.max(Math.abs(back.clock - left.clock), back.uptime - left.uptime);
  return away >= awayMinutes * MINUTE_MS;
}
