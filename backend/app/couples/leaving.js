/** Unlinking, deleting an account, and the purge of what a couple leaves behind. */
import { RETENTION_MS } from '@couple-wallet/core/records/record';
import { sql } from 'kysely';
import { dropCopies } from '../sync/copies.js';
import { endCalendarFeeds } from '../feed/writes.js';
import { forgetTries } from '../http/throttle.js';
import { inTransaction } from '../sync/inTransaction.js';
import { once } from '../sync/receipts.js';
import { KEY_COLUMNS } from '../sync/rows.js';
import { noteDeparture } from '../sync/departures.js';
import { meOf, readMember, refuseIfCoupleChanged } from '../sync/members.js';

const NOBODY = '00000000-0000-0000-0000-000000000000';

async function removeCouple(tx, coupleId) {
  await tx.deleteFrom('couples').where('id', '=', coupleId).execute();
  await tx.deleteFrom('feeds').where('id', '=', coupleId).execute();
}

/**
 * Takes the member, and any partner, out of their couple. One that nobody joined goes at once.
 * @param reason what the partner is told: 'unlinked' or 'deleted'
 */
export async function endCouple(transaction, { couple, partner }, reason = 'unlinked') {
  if (!couple) return;
  const { tx } = transaction;
  await tx.updateTable('users').set({ coupleId: null }).where('coupleId', '=', couple.id).execute();
  for (const userId of couple.memberIds) await transaction.advance(userId);
  if (couple.status === 'pending') return removeCouple(tx, couple.id);
  await tx
    .updateTable('couples')
    .set({ status: 'unlinked', unlinkedAt: transaction.instant })
    .where('id', '=', couple.id)
    .execute();
  await tx
    .updateTable('users')
    .set({ partnerLeft: JSON.stringify({ reason, at: transaction.instant }) })
    .where('id', '=', partner.id)
    .execute();
  await endCalendarFeeds(tx, couple.memberIds);
  await dropCopies(transaction, couple.memberIds);
  await noteDeparture(transaction, couple.id);
}

/** Ends the writer's couple, if they have one. Returns the new `me`. */
export const unlinkCouple = (context, writer) =>
  inTransaction(context, writer, async (transaction, member) => {
    await once(transaction, writer, { kind: 'unlink' }, async () => {
      if (member.coupleId) refuseIfCoupleChanged(member, writer);
      await endCouple(transaction, member);
    });
    return meOf(await readMember(transaction.tx, writer.userId));
  });

/** Former couples wait out their 30 days, but without the id of someone who has left for good. */
async function removeFromFormerCouples(tx, userId) {
  for (const role of ['creatorId', 'joinerId']) {
    const couples = tx.selectFrom('couples').select('id').where(role, '=', userId);
    const without = (column) => sql`replace(${sql.ref(column)}, ${userId}, ${NOBODY})`;
    await tx
      .updateTable('records')
      .set(Object.fromEntries(['body', ...KEY_COLUMNS].map((column) => [column, without(column)])))
      .where('feed', 'in', couples)
      .execute();
    await tx.updateTable('feeds').set({ totals: '{}' }).where('id', 'in', couples).execute();
    await tx.updateTable('couples').set(role, null).where(role, '=', userId).execute();
  }
}

/** Unlinks a user, then removes them with their logs, sessions and devices. */
export const deleteAccount = (context, userId) =>
  inTransaction(context, { userId }, async (transaction, member) => {
    const { tx } = transaction;
    await endCouple(transaction, member, 'deleted');
    await removeFromFormerCouples(tx, userId);
    await transaction.closeFeed(userId);
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await forgetTries(tx, member.user.email);
    await noteDeparture(transaction, userId);
    transaction.wake(userId);
  });

/** Removes every couple that was unlinked 30 days ago or more, with all its records. */
export async function purgeCouples({ database, now }) {
  const due = await database.db
    .selectFrom('couples')
    .select('id')
    .where('unlinkedAt', '<=', new Date(now() - RETENTION_MS).toISOString())
    .execute();
  for (const { id } of due) await database.transact((tx) => removeCouple(tx, id));
}
