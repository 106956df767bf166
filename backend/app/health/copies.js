/**
 * The partner never reads the tracker's records. What is shared is copied into the partner's own
 * feed as it is written, and taken back when it stops being shared, so no read has to filter.
 */
import { logForPartner, trackingForPartner } from '@couple-wallet/core/cycle/sharing';
import { recordIn } from '../sync/rows.js';

/** A user's `tracking` record. */
export const trackingOf = async (ledger, userId) =>
  recordIn(await ledger.find(userId, 'tracking', userId));

async function keepCopy(ledger, key, copy) {
  const row = await ledger.find(key.feed, key.kind, key.id);
  const body = copy && JSON.stringify({ ...copy, revision: row?.revision });
  if (body !== (row?.body ?? null)) await ledger.put(key, copy, { copied: 1, periodDay: null });
  await ledger.giveWay();
}

/** Brings the partner's copies of some of the user's logs up to date. */
export async function copyLogs(ledger, { user, partner, couple }, rows) {
  const tracking = await trackingOf(ledger, user.id);
  const ids = rows.map(({ id }) => id);
  if (ids.length > 1) await ledger.preload(partner.id, 'logs', ids);
  for (const row of rows) {
    const copy = user.isTracker ? logForPartner(recordIn(row), tracking, couple.id) : null;
    await keepCopy(ledger, { feed: partner.id, kind: 'logs', id: row.id }, copy);
  }
}

/** Brings all the partner's copies up to date, after a change of role or of what is shared. */
export async function copyEverything(ledger, member) {
  const { user, partner, couple } = member;
  const tracking = await trackingOf(ledger, user.id);
  const copy = user.isTracker ? trackingForPartner(tracking, couple) : null;
  await keepCopy(ledger, { feed: partner.id, kind: 'tracking', id: user.id }, copy);
  const logs = await ledger.select(user.id, (rows) =>
    rows.where('kind', '=', 'logs').where('copied', '=', 0),
  );
  await copyLogs(ledger, member, logs);
}

/** Removes every copy that these users hold. Their phones drop theirs on seeing the unlink. */
export const dropCopies = (tx, userIds) =>
  tx.deleteFrom('records').where('feed', 'in', userIds).where('copied', '=', 1).execute();
