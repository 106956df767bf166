/** Copies the rows of one database into another, SQLite or PostgreSQL. */
import { sql } from 'kysely';
import { isSqlite } from '../app/db/prepared.js';

/** Each comes after the tables that it points to. */
export const LASTING_TABLES = [
  'departures',
  'couples',
  'users',
  'invites',
  'feeds',
  'commits',
  'receipts',
  'records',
];

/** What a restore does not bring back. */
export const PASSING_TABLES = ['devices', 'sessions', 'attempts'];

const BATCH = 500;

async function* sqliteBatches(tx, table) {
  for (let last = 0; ;) {
    const { rows } = await sql`
      select rowid as "rowid", * from ${sql.table(table)}
      where rowid > ${last} order by rowid limit ${BATCH}`.execute(tx);
    if (rows.length === 0) return;
    last = rows.at(-1).rowid;
    yield rows.map(({ rowid, ...row }) => row);
  }
}

async function* postgresBatches(tx, table) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(tx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH)} from copying`.execute(tx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(tx);
}

/** Replaces all that `target` holds with the lasting rows of `source`, which is a transaction. */
export async function copyTables(source, target) {
  for (const table of [...PASSING_TABLES, ...LASTING_TABLES.toReversed()]) {
    await target.deleteFrom(table).execute();
  }
  const batches = isSqlite(source) ? sqliteBatches : postgresBatches;
  for (const table of LASTING_TABLES) {
    for await (const rows of batches(source, table)) {
      await target.insertInto(table).values(rows).execute();
    }
  }
}
