/** Works out again all that the tables derive from the records. A migration calls it. */
import { addToTotals, isLive } from '@couple-wallet/core/records/record';
import { prepared } from '../db/prepared.js';
import { KEY_COLUMNS, indexColumns, recordIn } from './rows.js';

const PAGE = 1000;
const COLUMNS = ['sortKey', 'bytes', ...KEY_COLUMNS];

const updateRow = prepared((db, value) =>
  db
    .updateTable('records')
    .set(Object.fromEntries(COLUMNS.map((column) => [column, value(column)])))
    .where('feed', '=', value('feed'))
    .where('kind', '=', value('kind'))
    .where('id', '=', value('id')),
);

async function* rowsOf(db, feed) {
  for (let after = 0; ;) {
    const rows = await db
      .selectFrom('records')
      .select(['feed', 'kind', 'id', 'revision', 'copied', 'body'])
      .where('feed', '=', feed)
      .where('revision', '>', after)
      .orderBy('revision')
      .limit(PAGE)
      .execute();
    if (rows.length === 0) return;
    yield* rows;
    after = rows.at(-1).revision;
  }
}

/** Fills each row's keys and size, and each feed's sums, from the kinds' definitions. */
export async function reindexRecords(db, kinds) {
  const unset = Object.fromEntries(COLUMNS.map((column) => [column, null]));
  for (const { id } of await db.selectFrom('feeds').select('id').execute()) {
    const totals = {};
    let feedBytes = 0;
    for await (const row of rowsOf(db, id)) {
      const definition = kinds[row.kind];
      const record = recordIn(definition, row);
      const bytes = Buffer.byteLength(row.body ?? '');
      const keys = isLive(record) && indexColumns(definition, record, row);
      await updateRow(db, { ...row, ...unset, ...keys, bytes });
      if (!row.copied) addToTotals(totals, definition, record);
      feedBytes += bytes;
    }
    const sums = { totals: JSON.stringify(totals), bytes: feedBytes };
    await db.updateTable('feeds').set(sums).where('id', '=', id).execute();
  }
}
