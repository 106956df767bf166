/** Removes the receipts and commit tags that no phone can still need. */

const DAY_MS = 86_400_000;
const KEPT_DAYS = 90;
// A phone drops a change from its queue moments after the answer, and then never sends it again.
const KEPT_BEFORE_LAST_BATCH_DAYS = 7;

const daysBefore = (time, days) => new Date(time - days * DAY_MS).toISOString();

/** A device's last receipts stay for good: it may have missed that reply and gone offline. */
async function pruneReceipts({ db, transact }, cutoff) {
  const devices = await db
    .selectFrom('receipts')
    .select((eb) => ['userId', 'device', eb.fn.max('at').as('last'), eb.fn.min('at').as('first')])
    .groupBy(['userId', 'device'])
    .execute();
  for (const { userId, device, first, last } of devices) {
    const recent = daysBefore(Date.parse(last), KEPT_BEFORE_LAST_BATCH_DAYS);
    const before = device && recent < cutoff ? recent : cutoff;
    if (first >= before) continue;
    await transact((tx) =>
      tx
        .deleteFrom('receipts')
        .where('userId', '=', userId)
        .where('device', device ? '=' : 'is', device)
        .where('at', '<', before)
        .execute(),
    );
  }
}

/** A cursor that names a pruned commit gets `reset`, and its phone compares everything. */
async function pruneCommits({ db, transact }, cutoff) {
  const feeds = await db
    .selectFrom('commits')
    .select((eb) => ['feed', eb.fn.max('revision').as('revision')])
    .where('at', '<', cutoff)
    .groupBy('feed')
    .having((eb) => eb.fn.countAll(), '>', 1)
    .execute();
  for (const { feed, revision } of feeds) {
    await transact((tx) =>
      tx.deleteFrom('commits').where('feed', '=', feed).where('revision', '<', revision).execute(),
    );
  }
}

/** Prunes both. */
export async function pruneHistory({ database, now }) {
  const cutoff = daysBefore(now(), KEPT_DAYS);
  await pruneReceipts(database, cutoff);
  await pruneCommits(database, cutoff);
}
