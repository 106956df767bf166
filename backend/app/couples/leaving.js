/** Unlinking, deleting an account, and the purge of what a couple leaves behind. */
import { sql } from 'kysely';
import { digest } from '../auth/secrets.js';
import { dropCopies } from '../health/copies.js';
import { forgetTries } from '../http/throttle.js';
import { inLedger } from '../sync/ledger.js';
import { once } from '../sync/receipts.js';
import { RETENTION_MS } from '../sync/rows.js';
import { meOf, readMember, refuseIfCoupleChanged } from './reads.js';

const NOBODY = '00000000-0000-0000-0000-000000000000';

const noteDeparture = ({ tx, instant }, id) =>
  tx
    .insertInto('departures')
    .values({ idHash: digest(id), at: instant })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

async function removeCouple(tx, coupleId) {
  await tx.deleteFrom('couples').where('id', '=', coupleId).execute();
  await tx.deleteFrom('feeds').where('id', '=', coupleId).execute();
}

/** Takes the member, and any partner, out of their couple. One that nobody joined goes at once. */
export async function endCouple(ledger, { couple }) {
  if (!couple) return;
  const { tx } = ledger;
  await tx.updateTable('users').set({ coupleId: null }).where('coupleId', '=', couple.id).execute();
  for (const userId of couple.memberIds) await ledger.advance(userId);
  if (couple.status === 'pending') return removeCouple(tx, couple.id);
  await tx
    .updateTable('couples')
    .set({ status: 'unlinked', unlinkedAt: ledger.instant })
    .where('id', '=', couple.id)
    .execute();
  await dropCopies(tx, couple.memberIds);
  await noteDeparture(ledger, couple.id);
}

/** Ends the writer's couple, if they have one. Returns the new `me`. */
export const unlinkCouple = (context, writer) =>
  inLedger(context, writer, async (ledger, member) => {
    await once(ledger.tx, writer, { kind: 'unlink' }, async () => {
      if (member.coupleId) refuseIfCoupleChanged(member, writer);
      await endCouple(ledger, member);
    });
    return meOf(await readMember(ledger.tx, writer.userId));
  });

/** Former couples wait out their 30 days, but without the id of someone who has left for good. */
async function removeFromFormerCouples(tx, userId) {
  for (const role of ['creatorId', 'joinerId']) {
    const couples = tx.selectFrom('couples').select('id').where(role, '=', userId);
    const without = (column) => sql`replace(${sql.ref(column)}, ${userId}, ${NOBODY})`;
    await tx
      .updateTable('records')
      .set({ body: without('body'), payerId: without('payerId') })
      .where('feed', 'in', couples)
      .execute();
    await tx.updateTable('couples').set(role, null).where(role, '=', userId).execute();
  }
}

/** Unlinks a user, then removes them with their logs, sessions and devices. */
export const deleteAccount = (context, userId) =>
  inLedger(context, { userId }, async (ledger, member) => {
    const { tx } = ledger;
    await endCouple(ledger, member);
    await removeFromFormerCouples(tx, userId);
    await ledger.closeFeed(userId);
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await forgetTries(tx, member.user.email);
    await noteDeparture(ledger, userId);
    ledger.wake(userId);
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
