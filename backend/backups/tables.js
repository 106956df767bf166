/** Copies the rows of one database into another, SQLite or PostgreSQL. */
import { sql } from 'kysely';
import { MIGRATIONS } from '../app/db/migrate.js';
import { isSqlite } from '../app/db/prepared.js';

const addedByMigrations = (list) => Object.values(MIGRATIONS).flatMap((each) => each[list] ?? []);

/** Each comes after the tables that it points to. */
export const BACKED_UP_TABLES = [
  'departures',
  'couples',
  'users',
  'invites',
  'feeds',
  'commits',
  'receipts',
  'records',
  ...addedByMigrations('backedUpTables'),
];

/** What a restore does not bring back. */
export const SESSION_TABLES = [
  ...addedByMigrations('sessionTables'),
  'devices',
  'sessions',
  'attempts',
];

// A photo's row is up to a thousand times a record's.
const rowsPerBatch = (table) => (table === 'photoFiles' ? 10 : 500);

async function* sqliteBatches(tx, table) {
  for (let last = 0; ;) {
    const { rows } = await sql`
      select rowid as "rowid", * from ${sql.table(table)}
      where rowid > ${last} order by rowid limit ${rowsPerBatch(table)}`.execute(tx);
    if (rows.length === 0) return;
    last = rows.at(-1).rowid;
    yield rows.map(({ rowid, ...row }) => row);
  }
}

async function* postgresBatches(tx, table) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(tx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(rowsPerBatch(table))} from copying`.execute(tx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(tx);
}

/** Replaces all that `target` holds with the backed-up rows of `source`, which is a transaction. */
export async function copyTables(source, target) {
  for (const table of [...SESSION_TABLES, ...BACKED_UP_TABLES.toReversed()]) {
    await target.deleteFrom(table).execute();
  }
  const batches = isSqlite(source) ? sqliteBatches : postgresBatches;
  for (const table of BACKED_UP_TABLES) {
    for await (const rows of batches(source, table)) {
      await target.insertInto(table).values(rows).execute();
    }
  }
}
