/** Takes the content out of records that were deleted long enough ago. Their tombstones stay. */
import { erased } from '@couple-wallet/core/records/record';
import { BLANK_COLUMNS } from './rows.js';

const BATCH = 200;

async function erase(tx, definition, { body: whole, bytes: wholeBytes, ...key }) {
  const body = JSON.stringify(erased(definition, JSON.parse(whole)));
  const bytes = Buffer.byteLength(body);
  // The revision has moved on if the record was brought back since it was read.
  const { numUpdatedRows } = await tx
    .updateTable('records')
    .set({ ...BLANK_COLUMNS, body, bytes })
    .where((eb) => eb.and(key))
    .where('eraseAt', 'is not', null)
    .executeTakeFirst();
  if (!numUpdatedRows) return;
  await tx
    .updateTable('feeds')
    .set((eb) => ({ bytes: eb('bytes', '-', wholeBytes - bytes) }))
    .where('id', '=', key.feed)
    .execute();
}

/** Erases every tombstone whose time has come. */
export async function eraseTombstones({ database, now, rules }) {
  for (;;) {
    const due = await database.db
      .selectFrom('records')
      .select(['feed', 'kind', 'id', 'revision', 'body', 'bytes'])
      .where('eraseAt', '<=', new Date(now()).toISOString())
      .orderBy('eraseAt')
      .limit(BATCH)
      .execute();
    if (due.length === 0) return;
    await database.transact(async (tx) => {
      for (const row of due) await erase(tx, rules.kinds[row.kind], row);
    });
  }
}
