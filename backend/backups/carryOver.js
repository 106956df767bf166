/**
 * A restore must not undo what people took back since the backup. This repeats it on the restored
 * database, through the server's own writes, so that partners' copies and predictions follow.
 */
import { isLive } from '@couple-wallet/core/records/kinds';
import { writesToRestore } from '@couple-wallet/core/records/merge';
import { digest } from '../app/auth/secrets.js';
import { deleteAccount, unlinkCouple } from '../app/couples/leaving.js';
import { updateProfile } from '../app/settings/writes.js';
import { recordIn } from '../app/sync/rows.js';
import { writeRecords } from '../app/sync/writes.js';
import { PASSING_TABLES } from './tables.js';

const all = (db, table) => db.selectFrom(table).selectAll().execute();
const find = (db, table, match) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();

/** Each is repeated at its own time, so that an unlinked couple's 30 days do not start again. */
async function repeatDepartures(database, replaced) {
  const departures = await all(replaced, 'departures');
  // Kept even for those whom this backup never knew, as a later restore may bring one that does.
  await database.transact(async (tx) => {
    for (const departure of departures) {
      await tx
        .insertInto('departures')
        .values(departure)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });
  const times = new Map(departures.map(({ idHash, at }) => [idHash, Date.parse(at)]));
  const hasLeft = (id) => Boolean(id) && times.has(digest(id));
  const asItLeft = (id) => ({ database, now: () => times.get(digest(id)) });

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
  return (
    head.revision > revision &&
    Boolean(await find(restored, 'commits', { feed: userId, revision, tag }))
  );
}

async function healthRecords(db, userId) {
  const rows = await db
    .selectFrom('records')
    .select(['kind', 'id', 'body'])
    .where((eb) => eb.and({ feed: userId, copied: 0 }))
    .where('kind', 'in', ['tracking', 'logs'])
    .execute();
  return new Map(rows.map((row) => [row.id, { kind: row.kind, record: recordIn(row) }]));
}

/** Every later change counts, since rewording a note takes back as much as hiding it does. */
async function laterHealthWrites(restored, replaced, userId) {
  const later = await healthRecords(replaced, userId);
  return [...(await healthRecords(restored, userId))]
    .filter(([id, { record }]) => isLive(record) && later.has(id))
    .flatMap(([id, { kind, record }]) =>
      writesToRestore(kind, later.get(id).record, record).map((write) => ({ kind, ...write })),
    );
}

async function followUser(context, replaced, user, later) {
  const { database } = context;
  const writer = { userId: user.id };
  const { passwordHash, recoveryHash } = later;
  await database.transact((tx) =>
    tx.updateTable('users').set({ passwordHash, recoveryHash }).where('id', '=', user.id).execute(),
  );
  if (user.isTracker && !later.isTracker)
    await updateProfile(context, writer, { isTracker: false });
  await writeRecords(context, writer, await laterHealthWrites(database.db, replaced, user.id));
}

/** Ends every session, and voids the invite and reset codes, which may since have been used. */
export const revokeAccess = (database) =>
  database.transact(async (tx) => {
    for (const table of PASSING_TABLES) await tx.deleteFrom(table).execute();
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
  const context = { database, now: Date.now };
  const counts = { followed: 0, unknown: 0, ...(await repeatDepartures(database, replaced)) };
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
