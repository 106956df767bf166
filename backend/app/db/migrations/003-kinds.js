/** Lets each kind of record name its own indexes and sums, and dates what is pruned. */
import { KINDS } from '@couple-wallet/core/records/kinds';
import { sql } from 'kysely';
import { reindexRecords } from '../../sync/reindex.js';

const KEYS = ['key0', 'key1', 'key2', 'key3', 'key4'];
const FORMER_INDEXES = ['categoryId', 'dateEventId', 'lastDay', 'periodDay'];

const zero = (column) => column.notNull().defaultTo(0);
const isSet = (name) => [sql.ref(name), 'is not', null];

const NEW_COLUMNS = [
  ...[...KEYS, 'dueAt'].map((name) => ['records', name, 'text']),
  ['records', 'bytes', 'integer', zero],
  ['feeds', 'totals', 'text', (column) => column.notNull().defaultTo('{}')],
  ['feeds', 'bytes', 'bigint', zero],
  ['feeds', 'dueAt', 'text'],
  ['commits', 'at', 'text'],
  ['receipts', 'at', 'text'],
  ['receipts', 'device', 'text'],
];

/** An expense's link to a deleted date was kept in a column alone. */
async function moveLinksIntoBodies(db) {
  const rows = await db
    .selectFrom('records')
    .select(['feed', 'kind', 'id', 'dateEventId', 'body'])
    .where('dateEventId', 'is not', null)
    .where('body', 'like', '%"dateEventId":null%')
    .execute();
  for (const { dateEventId, body, ...key } of rows) {
    await db
      .updateTable('records')
      .set({ body: JSON.stringify({ ...JSON.parse(body), unlinkedFrom: dateEventId }) })
      .where((eb) => eb.and(key))
      .execute();
  }
}

export async function up(db) {
  const { schema } = db;
  await moveLinksIntoBodies(db);
  for (const name of FORMER_INDEXES) await schema.dropIndex(`records_${name}`).execute();
  for (const name of [...FORMER_INDEXES, 'amount', 'payerId']) {
    await schema.alterTable('records').dropColumn(name).execute();
  }
  await schema.alterTable('feeds').dropColumn('balance').execute();
  for (const [table, ...column] of NEW_COLUMNS) {
    await schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
  const at = new Date().toISOString();
  for (const table of ['commits', 'receipts']) await db.updateTable(table).set({ at }).execute();
  await reindexRecords(db, KINDS);
  for (const column of [...KEYS, 'dueAt']) {
    await schema
      .createIndex(`records_${column}`)
      .on('records')
      .columns(column === 'dueAt' ? ['feed', column] : ['feed', 'kind', column])
      .where(...isSet(column))
      .execute();
  }
}
