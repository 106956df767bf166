/** What the app and the server must agree on to exchange changes. */

/** The version of the kinds, the named changes, the cache and the queue. */
export const FORMAT = 2;

/** The most that one batch may hold. */
export const BATCH_LIMITS = { changes: 5000, bytes: 8 * 1024 * 1024 };
