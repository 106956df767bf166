/** A user's profile, and the record of each signed-in device. */
import { Problem } from '@couple-wallet/core/problem';
import { meOf, readMember } from '../sync/members.js';
import { copyEverything } from '../sync/copies.js';
import { inTransaction } from '../sync/inTransaction.js';
import { once } from '../sync/receipts.js';

async function changeProfile(transaction, member, changes) {
  const { user, partner } = member;
  const { displayName, timezone, isTracker } = { ...user, ...changes };
  if (isTracker && partner?.isTracker) {
    throw new Problem('tracker_taken', 'Your partner is the tracker', { field: 'isTracker' });
  }
  await transaction.tx
    .updateTable('users')
    .set({ displayName, timezone, isTracker: Number(isTracker) })
    .where('id', '=', user.id)
    .execute();
  transaction.wake(user.id);
  if (!partner) return;
  transaction.wake(partner.id);
  if (isTracker !== user.isTracker) {
    await copyEverything(transaction, { ...member, user: { ...user, isTracker } });
  }
}

/** Changes any of `{displayName, isTracker, timezone}`, and returns the new `me`. */
export const updateProfile = (context, writer, changes) =>
  inTransaction(context, writer, async (transaction, member) => {
    await once(transaction, writer, { kind: 'me' }, () =>
      changeProfile(transaction, member, changes),
    );
    return meOf(await readMember(transaction.tx, writer.userId));
  });

/** Keeps `{token, platform}` for a session. The record goes when the session does. */
export async function saveDevice({ database, now }, sessionHash, { token, platform }) {
  const device = { token, platform, updatedAt: new Date(now()).toISOString() };
  await database.transact((tx) =>
    tx
      .insertInto('devices')
      .values({ sessionHash, ...device })
      .onConflict((conflict) => conflict.column('sessionHash').doUpdateSet(device))
      .execute(),
  );
  return device;
}
