/** Inviting and joining. */
import { randomUUID } from 'node:crypto';
import { INVITE_LENGTH, readInviteCode } from '@couple-wallet/core/accounts/inviteCode';
import { Problem } from '@couple-wallet/core/problem';
import { DEFAULT_CATEGORIES, defaultCategoryId } from '@couple-wallet/core/wallet/categories';
import { dayIn } from '@couple-wallet/core/zones';
import { randomCode } from '../auth/secrets.js';
import { copyEverything } from '../health/copies.js';
import { inLedger } from '../sync/ledger.js';
import { once } from '../sync/receipts.js';
import { seedRecord } from '../sync/writes.js';
import { endCouple } from './leaving.js';
import { meOf, readMember } from './reads.js';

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
  inLedger(context, writer, async (ledger, member) => {
    const { tx } = ledger;
    refuseIfLinked(member);
    const code = await once(tx, writer, { kind: 'invite' }, async () => {
      const coupleId = member.couple?.id ?? (await startCouple(ledger, writer.userId));
      await tx.deleteFrom('invites').where('coupleId', '=', coupleId).execute();
      ledger.wake(writer.userId);
      const expiresAt = new Date(ledger.now + INVITE_LIFE_MS).toISOString();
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

async function seedCouple(ledger, coupleId, creator) {
  const origin = { userId: creator.id, coupleId };
  await ledger.openFeed(coupleId);
  const settings = { timezone: creator.timezone };
  await seedRecord(ledger, { kind: 'settings', id: coupleId, fields: settings }, origin);
  for (const [sortOrder, { key, icon }] of DEFAULT_CATEGORIES.entries()) {
    const id = defaultCategoryId(coupleId, key);
    const fields = { name: key, icon, sortOrder };
    await seedRecord(ledger, { kind: 'categories', id, fields }, origin);
  }
}

async function link(ledger, joiner, { coupleId, createdBy }) {
  const { tx } = ledger;
  const { user: creator } = await readMember(tx, createdBy);
  const { id: joinerId } = joiner.user;
  await endCouple(ledger, joiner);
  await tx
    .updateTable('couples')
    .set({ status: 'active', joinerId, linkedOn: dayIn(ledger.now, creator.timezone) })
    .where('id', '=', coupleId)
    .execute();
  await tx
    .updateTable('users')
    .set({ coupleId, isTracker: Number(joiner.user.isTracker && !creator.isTracker) })
    .where('id', '=', joinerId)
    .execute();
  await seedCouple(ledger, coupleId, creator);
  for (const userId of [createdBy, joinerId]) {
    const member = await readMember(tx, userId);
    await ledger.advance(userId);
    if (member.user.isTracker) await copyEverything(ledger, member);
  }
}

/** Joins by a typed code. Returns the new `me`, with `trackerTaken` if the role was given up. */
export async function joinCouple(context, writer, typed) {
  const code = readInviteCode(typed);
  const invite = (await findInvite(context.database.db, code)) ?? { code, coupleId: '' };
  return inLedger(context, { ...writer, alsoLock: invite.createdBy }, async (ledger, member) => {
    await once(ledger.tx, writer, { kind: 'join' }, async () => {
      refuseIfLinked(member);
      await redeem(ledger, invite, writer.userId);
      await link(ledger, member, invite);
    });
    await ledger.flush();
    const me = meOf(await readMember(ledger.tx, writer.userId));
    return member.user.isTracker && !me.user.isTracker ? { ...me, trackerTaken: true } : me;
  });
}
