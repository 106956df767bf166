/** A user's profile, and the record of each signed-in device. */
import { Problem } from '@couple-wallet/core/problem';
import { meOf, readMember } from '../couples/reads.js';
import { copyEverything } from '../health/copies.js';
import { inLedger } from '../sync/ledger.js';
import { once } from '../sync/receipts.js';

async function changeProfile(ledger, member, changes) {
  const { user, partner } = member;
  const { displayName, timezone, isTracker } = { ...user, ...changes };
  if (isTracker && partner?.isTracker) {
    throw new Problem('tracker_taken', 'Your partner is the tracker', { field: 'isTracker' });
  }
  await ledger.tx
    .updateTable('users')
    .set({ displayName, timezone, isTracker: Number(isTracker) })
    .where('id', '=', user.id)
    .execute();
  ledger.wake(user.id);
  if (!partner) return;
  ledger.wake(partner.id);
  if (isTracker !== user.isTracker) {
    await copyEverything(ledger, { ...member, user: { ...user, isTracker } });
  }
}

/** Changes any of `{displayName, isTracker, timezone}`, and returns the new `me`. */
export const updateProfile = (context, writer, changes) =>
  inLedger(context, writer, async (ledger, member) => {
    await once(ledger.tx, writer, { kind: 'me' }, () => changeProfile(ledger, member, changes));
    return meOf(await readMember(ledger.tx, writer.userId));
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
