/** Who may sign up. `settings.signUp` is true for anyone, false for nobody, and usually unset. */
import { readInviteCode } from '@couple-wallet/core/accounts/inviteCode';
import { Problem } from '@couple-wallet/core/problem';

const FIRST_LINK = 'firstLink';

/** Notes for good that a couple has linked here, so that its leaving does not open the server. */
export const noteFirstLink = (tx, instant) =>
  tx
    .insertInto('serverEvents')
    .values({ name: FIRST_LINK, at: instant })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

const inviteNeeded = (reason) =>
  new Problem('signup_closed', `This server takes new accounts only by invite, and ${reason}`, {
    params: { inviteNeeded: true },
  });

/** Whether this caller may sign up only with an invite. It refuses if they may not at all. */
export async function needsInvite({ database, settings }, isLocal) {
  if (settings.signUp === false) {
    throw new Problem('signup_closed', 'This server takes no new accounts');
  }
  if (settings.signUp || isLocal) return false;
  const linked = await database.db
    .selectFrom('serverEvents')
    .select('at')
    .where('name', '=', FIRST_LINK)
    .executeTakeFirst();
  return Boolean(linked);
}

/** Uses up a live code's one admission, or refuses. The code can still be joined by. */
export async function admitByInvite({ tx, instant }, typed) {
  if (!typed) throw inviteNeeded('no code was sent');
  const admitted = await tx
    .updateTable('invites')
    .set({ admittedAt: instant })
    .where('code', '=', readInviteCode(typed))
    .where('admittedAt', 'is', null)
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', instant)
    .returning('code')
    .executeTakeFirst();
  if (!admitted) throw inviteNeeded('that code is wrong, used or out of date');
}
