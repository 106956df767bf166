/** Accounts, sessions and passwords. Where a function takes `keep`, see sealedReplies.js. */
import { randomUUID } from 'node:crypto';
import { Problem } from '@couple-wallet/core/problem';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { memberBySession, readMember, signedOut } from '../sync/members.js';
import { endCalendarFeeds } from '../feed/writes.js';
import { forgetTries } from '../http/throttle.js';
import { inTransaction } from '../sync/inTransaction.js';
import { digest } from '../digest.js';
import { Transaction } from '../sync/transaction.js';
import { seedRecord } from '../sync/apply.js';
import { admitByInvite } from './admission.js';
import { forgetReplies } from './sealedReplies.js';
import { digestCode, groupedCode, hashPassword, passwordFits, randomToken } from './secrets.js';

const NO_RESET = { resetHash: null, resetExpiresAt: null };

const badCredentials = () => new Problem('bad_credentials', 'Wrong e-mail address or password');
const wrongPassword = () => new Problem('wrong_password', 'Wrong password', { field: 'password' });
const badCode = () =>
  new Problem('bad_code', 'That code is wrong, used or out of date', { field: 'code' });

const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

function newRecoveryCode() {
  const recoveryCode = groupedCode(5);
  return { recoveryCode, recoveryHash: digestCode(recoveryCode) };
}

async function openSession({ tx, instant }, userId) {
  const token = randomToken();
  await tx
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, createdAt: instant })
    .execute();
  return { token, user: (await readMember(tx, userId)).user };
}

async function closeSessions({ tx, wake }, userId, comparison, tokenHash) {
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', comparison, tokenHash)
    .execute();
  wake(userId);
}

/** Opens a session for a user who has just been given a recovery code, and keeps that reply. */
async function openWithCode(transaction, userId, recoveryCode, keep) {
  const reply = { ...(await openSession(transaction, userId)), recoveryCode };
  await keep?.(transaction.tx, digest(reply.token), reply);
  return reply;
}

/** Ends all that the last password gave access to, except the session `sparedHash`. */
async function revokeOldAccess(transaction, userId, sparedHash = '') {
  await closeSessions(transaction, userId, '!=', sparedHash);
  await forgetReplies(transaction.tx, userId);
  await endCalendarFeeds(transaction.tx, [userId]);
}

/** Makes an account: `{token, user, recoveryCode}`. If `byInvite`, its code must admit it. */
export async function signUp(
  context,
  { email, password, timezone, code },
  { byInvite, keep } = {},
) {
  const { database } = context;
  const passwordHash = await hashPassword(password);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  return database.transact(async (tx, wake) => {
    const transaction = new Transaction(context, tx, wake);
    if (byInvite) await admitByInvite(transaction, code);
    const id = randomUUID();
    const profile = { displayName: '', timezone: timezone ?? KINDS.settings.defaults.timezone };
    const added = await tx
      .insertInto('users')
      .values({ id, email, passwordHash, recoveryHash, ...profile, createdAt: transaction.instant })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) {
      throw new Problem('email_taken', 'This e-mail address has an account', { field: 'email' });
    }
    await transaction.openFeed(id);
    for (const kind of ['preferences', 'tracking']) {
      await seedRecord(transaction, { kind, id }, { userId: id, coupleId: null });
    }
    await transaction.close();
    return openWithCode(transaction, id, recoveryCode, keep);
  });
}

/** Runs `work(transaction)` if the user's password is still the one that was just checked. */
const whilePasswordHolds = (context, { id, passwordHash }, refusal, work) =>
  inTransaction(context, { userId: id }, async (transaction) => {
    if ((await findUser(transaction.tx, 'id', id)).passwordHash !== passwordHash) throw refusal();
    return work(transaction);
  });

/** Opens a session: `{token, user}`. */
export async function signIn(context, { email, password }) {
  const user = await findUser(context.database.db, 'email', email);
  if (!(await passwordFits(user?.passwordHash, password))) throw badCredentials();
  return whilePasswordHolds(context, user, badCredentials, (transaction) =>
    openSession(transaction, user.id),
  );
}

/** Ends one session. */
export const signOut = ({ database }, userId, sessionHash) =>
  database.transact((tx, wake) => closeSessions({ tx, wake }, userId, '=', sessionHash));

/** Ends all of a user's sessions but one. */
export const signOutOthers = ({ database }, userId, sessionHash) =>
  database.transact((tx, wake) => closeSessions({ tx, wake }, userId, '!=', sessionHash));

/** Refuses unless this is the user's password. Returns the user's row. */
export async function confirmPassword({ database }, userId, password) {
  const user = await findUser(database.db, 'id', userId);
  if (!(await passwordFits(user?.passwordHash, password))) throw wrongPassword();
  return user;
}

/** Sets a new password, and ends every session but the caller's. */
export async function changePassword(
  context,
  { userId, sessionHash },
  { password, newPassword },
  keep,
) {
  const user = await confirmPassword(context, userId, password);
  const changes = { passwordHash: await hashPassword(newPassword), ...NO_RESET };
  await whilePasswordHolds(context, user, wrongPassword, async (transaction) => {
    await transaction.tx.updateTable('users').set(changes).where('id', '=', userId).execute();
    // Another device may have ended this session while the password was being checked.
    if (!(await memberBySession(transaction.tx, sessionHash))) throw signedOut();
    await revokeOldAccess(transaction, userId, sessionHash);
    await keep?.(transaction.tx, sessionHash, {});
  });
}

/** Voids the user's recovery code, and returns a new one: `{recoveryCode}`. */
export async function replaceRecoveryCode(context, userId, password) {
  const user = await confirmPassword(context, userId, password);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  await whilePasswordHolds(context, user, wrongPassword, async ({ tx }) => {
    await tx.updateTable('users').set({ recoveryHash }).where('id', '=', userId).execute();
    await forgetReplies(tx, userId);
  });
  return { recoveryCode };
}

/**
 * Makes a single-use code that resets the account's password, and voids the last such code.
 * The recovery code stays valid. Returns undefined if there is no such account.
 */
export async function issueResetCode({ database, now }, email, lifeMs = 24 * 3_600_000) {
  const code = groupedCode(3);
  const resetExpiresAt = new Date(now() + lifeMs).toISOString();
  const user = await database.transact((tx) =>
    tx
      .updateTable('users')
      .set({ resetHash: digestCode(code), resetExpiresAt })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst(),
  );
  return user && code;
}

/** Sets a password by a recovery or reset code, and ends every other session. */
export async function resetPassword(context, { email, code, password }, keep) {
  const { database } = context;
  const passwordHash = await hashPassword(password);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  const typed = digestCode(code);
  return database.transact(async (tx, wake) => {
    const transaction = new Transaction(context, tx, wake);
    const user = await tx
      .updateTable('users')
      .set({ passwordHash, recoveryHash, ...NO_RESET })
      .where('email', '=', email)
      .where(({ eb, or }) =>
        or([
          eb('recoveryHash', '=', typed),
          eb('resetHash', '=', typed).and('resetExpiresAt', '>', transaction.instant),
        ]),
      )
      .returning('id')
      .executeTakeFirst();
    if (!user) throw badCode();
    await revokeOldAccess(transaction, user.id);
    await forgetTries(tx, email);
    return openWithCode(transaction, user.id, recoveryCode, keep);
  });
}
