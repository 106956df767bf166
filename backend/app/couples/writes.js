/** Inviting and joining. */
import { randomUUID } from 'node:crypto';
import { INVITE_LENGTH, readInviteCode } from '@couple-wallet/core/accounts/inviteCode';
import { Problem } from '@couple-wallet/core/problem';
import { DEFAULT_CATEGORIES, defaultCategoryId } from '@couple-wallet/core/wallet/categories';
import { dayIn } from '@couple-wallet/core/zones';
import { noteFirstLink } from '../auth/admission.js';
import { randomCode } from '../auth/secrets.js';
import { copyEverything } from '../sync/copies.js';
import { inTransaction } from '../sync/inTransaction.js';
import { once } from '../sync/receipts.js';
import { seedRecord } from '../sync/apply.js';
import { endCouple } from './leaving.js';
import { meOf, readMember } from '../sync/members.js';

const INVITE_LIFE_MS = 24 * 3_600_000;

const refusal = (code, message) => new Problem(code, message, { field: 'code' });

function refuseIfLinked(member) {
  if (member.coupleId) throw new Problem('full', 'You are already in a couple of two');
}

const findInvite = (db, code) =>
  db.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirst();

async function startCouple({ tx, instant }, userId) {
  const id = randomUUID();
  await tx
    .insertInto('couples')
    .values({ id, status: 'pending', creatorId: userId, createdAt: instant })
    .execute();
  await tx.updateTable('users').set({ coupleId: id }).where('id', '=', userId).execute();
  return id;
}

async function issueCode(tx, invite) {
  const issued = await tx
    .insertInto('invites')
    .values({ ...invite, code: randomCode(INVITE_LENGTH) })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  return issued?.code ?? issueCode(tx, invite);
}

/** Makes a new invite code, which voids the last: `{code, expiresAt}`. */
export const createInvite = (context, writer) =>
  inTransaction(context, writer, async (transaction, member) => {
    const { tx } = transaction;
    refuseIfLinked(member);
    const code = await once(transaction, writer, { kind: 'invite' }, async () => {
      const coupleId = member.couple?.id ?? (await startCouple(transaction, writer.userId));
      await tx.deleteFrom('invites').where('coupleId', '=', coupleId).execute();
      transaction.wake(writer.userId);
      const expiresAt = new Date(transaction.now + INVITE_LIFE_MS).toISOString();
      return issueCode(tx, { coupleId, createdBy: writer.userId, expiresAt });
    });
    const invite = await findInvite(tx, code);
    if (!invite) throw refusal('invalid', 'That code has been replaced');
    return { code, expiresAt: invite.expiresAt };
  });

async function redeem({ tx, instant }, { code, coupleId }, userId) {
  const redeemed = await tx
    .updateTable('invites')
    .set({ usedAt: instant })
    .where((eb) => eb.and({ code, coupleId }))
    .where('createdBy', '!=', userId)
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', instant)
    .returning('code')
    .executeTakeFirst();
  if (redeemed) return;
  const invite = await findInvite(tx, code);
  if (!invite || invite.createdBy === userId) throw refusal('invalid', 'That code is not valid');
  if (invite.usedAt) throw refusal('used', 'That code has already been used');
  throw refusal('expired', 'Code expired');
}

async function seedCouple(transaction, coupleId, creator) {
  const origin = { userId: creator.id, coupleId };
  await transaction.openFeed(coupleId);
  const settings = { timezone: creator.timezone };
  await seedRecord(transaction, { kind: 'settings', id: coupleId, fields: settings }, origin);
  for (const [sortOrder, { key, icon }] of DEFAULT_CATEGORIES.entries()) {
    const id = defaultCategoryId(coupleId, key);
    const fields = { name: key, icon, sortOrder };
    await seedRecord(transaction, { kind: 'categories', id, fields }, origin);
  }
}

async function link(transaction, joiner, { coupleId, createdBy }) {
  const { tx } = transaction;
  const { user: creator } = await readMember(tx, createdBy);
  const { id: joinerId } = joiner.user;
  await endCouple(transaction, joiner);
  await tx
    .updateTable('couples')
    .set({ status: 'active', joinerId, linkedOn: dayIn(transaction.now, creator.timezone) })
    .where('id', '=', coupleId)
    .execute();
  await tx
    .updateTable('users')
    .set({ coupleId, isTracker: Number(joiner.user.isTracker && !creator.isTracker) })
    .where('id', '=', joinerId)
    .execute();
  await tx
    .updateTable('users')
    .set({ partnerLeft: null })
    .where('coupleId', '=', coupleId)
    .execute();
  await noteFirstLink(tx, transaction.instant);
  await seedCouple(transaction, coupleId, creator);
  for (const userId of [createdBy, joinerId]) {
    const member = await readMember(tx, userId);
    await transaction.advance(userId);
    if (member.user.isTracker) await copyEverything(transaction, member);
  }
}

/** Joins by a typed code. Returns the new `me`, with `trackerTaken` if the role was given up. */
export async function joinCouple(context, writer, typed) {
  const code = readInviteCode(typed);
  const invite = (await findInvite(context.database.db, code)) ?? { code, coupleId: '' };
  return inTransaction(
    context,
    { ...writer, alsoLock: invite.createdBy },
    async (transaction, member) => {
      await once(transaction, writer, { kind: 'join' }, async () => {
        refuseIfLinked(member);
        await redeem(transaction, invite, writer.userId);
        await link(transaction, member, invite);
      });
      await transaction.flush();
      const me = meOf(await readMember(transaction.tx, writer.userId));
      return member.user.isTracker && !me.user.isTracker ? { ...me, trackerTaken: true } : me;
    },
  );
}
