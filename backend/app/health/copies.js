/**
 * The partner never reads the tracker's records. What is shared is copied into the partner's own
 * feed as it is written, and taken back when it stops being shared, so no read has to filter.
 */
import {
  SHARING_SWITCHES,
  logForPartner,
  trackingForPartner,
} from '@couple-wallet/core/cycle/sharing';
import { recordIn } from '../sync/rows.js';

const BATCH = 250;
const DECIDES_LOG_COPIES = [...Object.keys(SHARING_SWITCHES), 'historySharedWith'];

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

async function copyTracking(ledger, { user, partner, couple }) {
  const tracking = await trackingOf(ledger, user.id);
  const copy = user.isTracker ? trackingForPartner(tracking, couple) : null;
  await keepCopy(ledger, { feed: partner.id, kind: 'tracking', id: user.id }, copy);
  return tracking;
}

async function copyAllLogs(ledger, member, afterId = '') {
  const logs = await ledger.select(member.user.id, (rows) =>
    rows
      .where((eb) => eb.and({ kind: 'logs', copied: 0 }))
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(BATCH),
  );
  await copyLogs(ledger, member, logs);
  await ledger.forget();
  return logs.length === BATCH ? copyAllLogs(ledger, member, logs.at(-1).id) : undefined;
}

/** Brings all the partner's copies up to date, after a link or a change of role. */
export async function copyEverything(ledger, member) {
  await copyTracking(ledger, member);
  await copyAllLogs(ledger, member);
}

/** Does the same after a change to `tracking`, but leaves the logs alone unless it bears on them. */
export async function followTracking(ledger, member, before) {
  const tracking = await copyTracking(ledger, member);
  if (DECIDES_LOG_COPIES.some((field) => tracking[field] !== before[field])) {
    await copyAllLogs(ledger, member);
  }
}

/** Removes every copy that these users hold. Their phones drop theirs on seeing the unlink. */
export const dropCopies = (tx, userIds) =>
  tx.deleteFrom('records').where('feed', 'in', userIds).where('copied', '=', 1).execute();
