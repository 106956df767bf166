/** Closed sign-up, repeatable replies, calendar feeds, and the news of a partner who left. */
import { sql } from 'kysely';

/** What a backup copies, each after the tables that it points to. */
export const backedUpTables = ['serverEvents'];

/** What a restore empties. */
export const sessionTables = ['sealedReplies', 'calendarFeeds'];

const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const goesWith = (target) => (column) => column.notNull().references(target).onDelete('cascade');

const steps = (schema) => [
  schema.alterTable('invites').addColumn('admittedAt', 'text'),
  // `{reason, at}` as JSON.
  schema.alterTable('users').addColumn('partnerLeft', 'text'),
  schema
    .createTable('serverEvents')
    .addColumn('name', 'text', key)
    .addColumn('at', 'text', required),
  schema
    .createTable('sealedReplies')
    .addColumn('keyHash', 'text', key)
    .addColumn('sessionHash', 'text', goesWith('sessions.tokenHash'))
    .addColumn('sealed', 'text', required)
    .addColumn('expiresAt', 'text', required),
  schema.createIndex('sealedRepliesBySession').on('sealedReplies').column('sessionHash'),
  schema
    .createTable('calendarFeeds')
    .addColumn('userId', 'text', (column) => goesWith('users.id')(column).primaryKey())
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('language', 'text')
    .addColumn('timezone', 'text')
    .addColumn('createdAt', 'text', required),
];

export async function up(db) {
  for (const step of steps(db.schema)) await step.execute();
  await sql`
    insert into "serverEvents" (name, at)
    select 'firstLink', "createdAt" from couples where status != 'pending'
    order by "createdAt" limit 1`.execute(db);
}
