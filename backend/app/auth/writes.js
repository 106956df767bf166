/** Accounts, sessions and passwords. */
import { randomUUID } from 'node:crypto';
import { Problem } from '@couple-wallet/core/problem';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { readMember } from '../couples/reads.js';
import { forgetTries } from '../http/throttle.js';
import { Ledger, inLedger } from '../sync/ledger.js';
import { seedRecord } from '../sync/writes.js';
import {
  digest,
  digestCode,
  groupedCode,
  hashPassword,
  passwordFits,
  randomToken,
} from './secrets.js';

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

/** Makes an account: `{token, user, recoveryCode}`. */
export async function signUp({ database, now, settings }, { email, password, timezone }) {
  if (settings.signUp === false) {
    throw new Problem('signup_closed', 'This server takes no new accounts');
  }
  const passwordHash = await hashPassword(password);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  return database.transact(async (tx, wake) => {
    const ledger = new Ledger(tx, wake, now());
    const id = randomUUID();
    const profile = { displayName: '', timezone: timezone ?? KINDS.settings.defaults.timezone };
    const added = await tx
      .insertInto('users')
      .values({ id, email, passwordHash, recoveryHash, ...profile, createdAt: ledger.instant })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) {
      throw new Problem('email_taken', 'This e-mail address has an account', { field: 'email' });
    }
    await ledger.openFeed(id);
    for (const kind of ['preferences', 'tracking']) {
      await seedRecord(ledger, { kind, id }, { userId: id, coupleId: null });
    }
    await ledger.close();
    return { ...(await openSession(ledger, id)), recoveryCode };
  });
}

/** Runs `work(ledger)` if the user's password is still the one that was just checked. */
const whilePasswordHolds = (context, { id, passwordHash }, refusal, work) =>
  inLedger(context, { userId: id }, async (ledger) => {
    if ((await findUser(ledger.tx, 'id', id)).passwordHash !== passwordHash) throw refusal();
    return work(ledger);
  });

/** Opens a session: `{token, user}`. */
export async function signIn(context, { email, password }) {
  const user = await findUser(context.database.db, 'email', email);
  if (!(await passwordFits(user?.passwordHash, password))) throw badCredentials();
  return whilePasswordHolds(context, user, badCredentials, (ledger) =>
    openSession(ledger, user.id),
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
export async function changePassword(context, { userId, sessionHash }, { password, newPassword }) {
  const user = await confirmPassword(context, userId, password);
  const changes = { passwordHash: await hashPassword(newPassword), ...NO_RESET };
  await whilePasswordHolds(context, user, wrongPassword, async (ledger) => {
    await ledger.tx.updateTable('users').set(changes).where('id', '=', userId).execute();
    await closeSessions(ledger, userId, '!=', sessionHash);
  });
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
export async function resetPassword({ database, now }, { email, code, password }) {
  const passwordHash = await hashPassword(password);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  const typed = digestCode(code);
  return database.transact(async (tx, wake) => {
    const ledger = new Ledger(tx, wake, now());
    const user = await tx
      .updateTable('users')
      .set({ passwordHash, recoveryHash, ...NO_RESET })
      .where('email', '=', email)
      .where(({ eb, or }) =>
        or([
          eb('recoveryHash', '=', typed),
          eb('resetHash', '=', typed).and('resetExpiresAt', '>', ledger.instant),
        ]),
      )
      .returning('id')
      .executeTakeFirst();
    if (!user) throw badCode();
    await closeSessions(ledger, user.id, '!=', '');
    await forgetTries(tx, email);
    return { ...(await openSession(ledger, user.id)), recoveryCode };
  });
}
