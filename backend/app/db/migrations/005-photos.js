/** The pictures of photos. They are in the database, so that one backup holds everything. */
import { isSqlite } from '../prepared.js';

/** What a backup copies, each after the tables that it points to. */
export const backedUpTables = ['photoFiles'];

/** What a restore empties. */
export const sessionTables = [];

const required = (column) => column.notNull();

export async function up(db) {
  const binary = isSqlite(db) ? 'blob' : 'bytea';
  // SQLite reads a row from its start, so the large column comes last.
  await db.schema
    .createTable('photoFiles')
    .addColumn('feed', 'text', (column) =>
      column.notNull().references('feeds.id').onDelete('cascade'),
    )
    .addColumn('id', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('thumbnail', binary, required)
    .addColumn('picture', binary, required)
    .addPrimaryKeyConstraint('photoFilesKey', ['feed', 'id'])
    .execute();
}
