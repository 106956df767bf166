/** Queries of one transaction that need not wait for each other's answers. */

/**
 * `Promise.all` for such queries, which PostgreSQL then gets in one round trip and runs in order.
 * It rejects only once all have ended, so that none is left to run after the rollback.
 */
export async function atOnce(queries) {
  const all = Promise.all(queries);
  await Promise.allSettled([all, ...queries]);
  return all;
}
