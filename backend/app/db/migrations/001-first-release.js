/** The first schema. Instants are ISO text and flags are 0 or 1, which both databases take. */
import { sql } from 'kysely';

const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const zero = (column) => column.notNull().defaultTo(0);
const goesWith = (target) => (column) => column.notNull().references(target).onDelete('cascade');
const isSet = (name) => [sql.ref(name), 'is not', null];

const accounts = (schema) => [
  schema
    .createTable('couples')
    .addColumn('id', 'text', key)
    .addColumn('status', 'text', required)
    .addColumn('creatorId', 'text')
    .addColumn('joinerId', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('linkedOn', 'text')
    .addColumn('unlinkedAt', 'text'),
  schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('recoveryHash', 'text', required)
    .addColumn('resetHash', 'text')
    .addColumn('resetExpiresAt', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('isTracker', 'integer', zero)
    .addColumn('coupleId', 'text', (column) => column.references('couples.id'))
    .addColumn('prediction', 'text')
    .addColumn('createdAt', 'text', required),
  schema.createIndex('usersByCouple').on('users').column('coupleId'),
  schema
    .createIndex('oneTrackerPerCouple')
    .unique()
    .on('users')
    .column('coupleId')
    .where(sql.ref('isTracker'), '=', 1),
  schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', goesWith('users.id'))
    .addColumn('createdAt', 'text', required),
  schema.createIndex('sessionsByUser').on('sessions').column('userId'),
  schema
    .createTable('devices')
    .addColumn('sessionHash', 'text', (column) => goesWith('sessions.tokenHash')(key(column)))
    .addColumn('token', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('updatedAt', 'text', required),
  schema
    .createTable('invites')
    .addColumn('code', 'text', key)
    .addColumn('coupleId', 'text', goesWith('couples.id'))
    .addColumn('createdBy', 'text', goesWith('users.id'))
    .addColumn('expiresAt', 'text', required)
    .addColumn('usedAt', 'text'),
  schema.createIndex('invitesByCouple').on('invites').column('coupleId'),
  // Deleted accounts and ended couples, by a hash of their id, so that a restore can repeat them.
  schema
    .createTable('departures')
    .addColumn('idHash', 'text', key)
    .addColumn('at', 'text', required),
  schema
    .createTable('attempts')
    .addColumn('key', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('endsAt', 'text', required),
];

const records = (schema) => [
  // One feed for each user and each couple, under their id. Its counter numbers their writes.
  schema
    .createTable('feeds')
    .addColumn('id', 'text', key)
    .addColumn('revision', 'integer', zero)
    .addColumn('tag', 'text')
    .addColumn('balance', 'bigint', zero),
  // A random tag for each commit, by which a cursor is known to belong to this history.
  schema
    .createTable('commits')
    .addColumn('feed', 'text', goesWith('feeds.id'))
    .addColumn('revision', 'integer', required)
    .addColumn('tag', 'text', required)
    .addPrimaryKeyConstraint('commitsKey', ['feed', 'revision']),
  schema
    .createTable('receipts')
    .addColumn('userId', 'text', goesWith('users.id'))
    .addColumn('key', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('recordId', 'text', required)
    .addPrimaryKeyConstraint('receiptsKey', ['userId', 'key']),
  // `body` is the record as JSON. The columns after it are described in sync/rows.js.
  schema
    .createTable('records')
    .addColumn('feed', 'text', goesWith('feeds.id'))
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('copied', 'integer', zero)
    .addColumn('sortKey', 'text')
    .addColumn('eraseAt', 'text')
    .addColumn('amount', 'integer')
    .addColumn('payerId', 'text')
    .addColumn('categoryId', 'text')
    .addColumn('dateEventId', 'text')
    .addColumn('lastDay', 'text')
    .addColumn('periodDay', 'text')
    .addColumn('body', 'text')
    .addPrimaryKeyConstraint('recordsKey', ['feed', 'kind', 'id']),
  // Always true, but it keeps PostgreSQL, before it has statistics, from looking up ids by this.
  schema
    .createIndex('recordsByRevision')
    .on('records')
    .columns(['feed', 'revision'])
    .where(...isSet('revision')),
  schema
    .createIndex('recordsInOrder')
    .on('records')
    .columns(['feed', 'kind', 'sortKey', 'id'])
    .where(...isSet('sortKey')),
  ...['dateEventId', 'lastDay', 'periodDay'].map((column) =>
    schema
      .createIndex(`records_${column}`)
      .on('records')
      .columns(['feed', column])
      .where(...isSet(column)),
  ),
  schema
    .createIndex('recordsToErase')
    .on('records')
    .column('eraseAt')
    .where(...isSet('eraseAt')),
];

export async function up({ schema }) {
  for (const step of [...accounts(schema), ...records(schema)]) await step.execute();
}
