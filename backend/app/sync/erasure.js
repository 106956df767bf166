/** Takes the content out of records that were deleted long enough ago. Their tombstones stay. */
import { BLANK_COLUMNS, recordIn } from './rows.js';

const BATCH = 200;

function erase(tx, row) {
  const { id, coupleId, updatedAt, deletedAt, revision } = recordIn(row);
  const body = JSON.stringify({ id, coupleId, updatedAt, deletedAt, revision });
  // The revision has moved on if the record was brought back since it was read.
  return tx
    .updateTable('records')
    .set({ ...BLANK_COLUMNS, body })
    .where((eb) => eb.and({ feed: row.feed, kind: row.kind, id, revision }))
    .execute();
}

/** Erases every tombstone whose time has come. */
export async function eraseTombstones({ database, now }) {
  for (;;) {
    const due = await database.db
      .selectFrom('records')
      .select(['feed', 'kind', 'body'])
      .where('eraseAt', '<=', new Date(now()).toISOString())
      .orderBy('eraseAt')
      .limit(BATCH)
      .execute();
    if (due.length === 0) return;
    await database.transact(async (tx) => {
      for (const row of due) await erase(tx, row);
    });
  }
}
