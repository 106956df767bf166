/**
 * A restore must not undo what people took back since the backup. This repeats it on the restored
 * database, through the server's own writes, so that partners' copies and predictions follow.
 */
import { Problem } from '@couple-wallet/core/problem';
import { needsRestoring } from '@couple-wallet/core/records/merge';
import { createContext } from '../app/context.js';
import { deleteAccount, unlinkCouple } from '../app/couples/leaving.js';
import { updateProfile } from '../app/settings/writes.js';
import { runChange } from '../app/sync/apply.js';
import { digest } from '../app/digest.js';
import { inTransaction } from '../app/sync/inTransaction.js';
import { recordIn } from '../app/sync/rows.js';
import { SESSION_TABLES } from './tables.js';

const all = (db, table) => db.selectFrom(table).selectAll().execute();
const find = (db, table, match) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();

/** Adds the rows of a replaced table that the restored one lacks, and returns them all. */
async function addMissingRows(database, replaced, table) {
  const rows = await all(replaced, table);
  await database.transact(async (tx) => {
    for (const row of rows) {
      await tx
        .insertInto(table)
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });
  return rows;
}

/** Each is repeated at its own time, so that an unlinked couple's 30 days do not start again. */
async function repeatDepartures(database, replaced) {
  // Kept even for those whom this backup never knew, as a later restore may bring one that does.
  const departures = await addMissingRows(database, replaced, 'departures');
  const times = new Map(departures.map(({ idHash, at }) => [idHash, Date.parse(at)]));
  const hasLeft = (id) => Boolean(id) && times.has(digest(id));
  const asItLeft = (id) => createContext({ database, now: () => times.get(digest(id)) });

  const users = await all(database.db, 'users');
  const parted = new Map(
    users.filter(({ coupleId }) => hasLeft(coupleId)).map(({ coupleId, id }) => [coupleId, id]),
  );
  for (const [coupleId, userId] of parted) await unlinkCouple(asItLeft(coupleId), { userId });
  const deleted = users.filter(({ id }) => hasLeft(id));
  for (const { id } of deleted) await deleteAccount(asItLeft(id), id);
  return { deleted: deleted.length, unlinked: parted.size };
}

/** Whether the backup holds all of a user's history in the replaced database, and more. */
async function backupIsAhead(restored, replaced, userId) {
  const { revision, tag } = await find(replaced, 'feeds', { id: userId });
  const head = await find(restored, 'feeds', { id: userId });
  if (head.revision <= revision) return false;
  // Commits are pruned, so a backup that is months ahead no longer has that one.
  const next = await restored
    .selectFrom('commits')
    .select(['revision', 'tag'])
    .where('feed', '=', userId)
    .where('revision', '<=', revision)
    .orderBy('revision', 'desc')
    .executeTakeFirst();
  return !next || (next.revision === revision && next.tag === tag);
}

/** A user's own records of the kinds that a partner can be shown, by kind and id. */
async function shareableRecords(kinds, db, userId) {
  const found = new Map();
  for (const [kind, definition] of Object.entries(kinds)) {
    if (!definition.copyForPartner && !definition.recopies) continue;
    const rows = db.selectFrom('records').select(['id', 'body']);
    for (const row of await rows
      .where((eb) => eb.and({ feed: userId, kind, copied: 0 }))
      .execute()) {
      found.set(`${kind}/${row.id}`, { kind, record: recordIn(definition, row) });
    }
  }
  return found;
}

/**
 * Every later change counts, since rewording a note takes back as much as hiding it does. So does
 * the deletion of what the backup never held, or a stale phone would send that back.
 */
async function carryWithdrawals(context, replaced, userId) {
  const { kinds } = context.rules;
  const restored = await shareableRecords(kinds, context.database.db, userId);
  const later = [...(await shareableRecords(kinds, replaced, userId))].filter(
    ([key, { kind, record }]) =>
      (restored.has(key) || record.deletedAt) &&
      needsRestoring(kinds[kind], record, restored.get(key)?.record),
  );
  await inTransaction(context, { userId }, async (transaction, member) => {
    const restore = (args) => runChange(transaction, member, { name: 'restore', args });
    // One record may need the room that another makes, as with a limit on how many there can be.
    const refused = [];
    for (const [, args] of later) {
      await restore(args).catch((error) => {
        if (!(error instanceof Problem)) throw error;
        refused.push(args);
      });
    }
    for (const args of refused) await restore(args);
  });
}

async function followUser(context, replaced, user, later) {
  const { database } = context;
  const writer = { userId: user.id };
  // A repeated unlink cannot tell which of the two left, so that too is taken from here.
  const { passwordHash, recoveryHash, partnerLeft } = later;
  await database.transact((tx) =>
    tx
      .updateTable('users')
      .set({ passwordHash, recoveryHash, partnerLeft })
      .where('id', '=', user.id)
      .execute(),
  );
  if (user.isTracker && !later.isTracker)
    await updateProfile(context, writer, { isTracker: false });
  await carryWithdrawals(context, replaced, user.id);
}

/** Ends every session, and voids the invite and reset codes, which may since have been used. */
export const revokeAccess = (database) =>
  database.transact(async (tx) => {
    for (const table of SESSION_TABLES) await tx.deleteFrom(table).execute();
    await tx.deleteFrom('invites').where('usedAt', 'is', null).execute();
    await tx.updateTable('users').set({ resetHash: null, resetExpiresAt: null }).execute();
  });

/**
 * Carries deletions, unlinks, passwords and withdrawn sharing into the restored `database`.
 * @param replaced a Kysely over the database that is being replaced
 * @returns counts: accounts `deleted`, couples `unlinked`, accounts `followed`, those `unknown` to
 *   the replaced database, and those `lost` because the backup is older than they are
 */
export async function carryOver(database, replaced) {
  const context = createContext({ database });
  const counts = { followed: 0, unknown: 0, ...(await repeatDepartures(database, replaced)) };
  // A server that had closed its sign-up stays closed.
  await addMissingRows(database, replaced, 'serverEvents');
  const laterUsers = new Map((await all(replaced, 'users')).map((user) => [user.id, user]));
  for (const user of await all(database.db, 'users')) {
    const later = laterUsers.get(user.id);
    laterUsers.delete(user.id);
    counts[later ? 'followed' : 'unknown'] += 1;
    if (later && !(await backupIsAhead(database.db, replaced, user.id))) {
      await followUser(context, replaced, user, later);
    }
  }
  return { ...counts, lost: laterUsers.size };
}
