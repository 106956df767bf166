/** Idempotency keys. A receipt is stored with its write, so a retry finds both or neither. */
import { Problem } from '@couple-wallet/core/problem';
import { preparedForList } from '../db/prepared.js';

const selectReceipts = preparedForList((db, receipts, value) =>
  db
    .selectFrom('receipts')
    .select(['key', 'kind', 'recordId'])
    .where('userId', '=', value('userId'))
    .where(
      'key',
      'in',
      receipts.map((receipt) => receipt('key')),
    ),
);

const upsertReceipts = preparedForList((db, receipts, value) => {
  const dated = { at: value('at'), device: value('device') };
  const rowOf = (receipt) => ({
    userId: value('userId'),
    key: receipt('key'),
    kind: receipt('kind'),
    recordId: receipt('recordId'),
    ...dated,
  });
  return db
    .insertInto('receipts')
    .values(receipts.map(rowOf))
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet(dated));
});

/**
 * A user's receipts for some changes, each `{key?}`, as a Map by key. Receipts that are added to it,
 * each `{key, kind, recordId}`, are stored with the transaction, and the others are dated afresh.
 */
export async function openReceipts(transaction, { userId, device = null }, changes) {
  const { tx, instant: at } = transaction;
  const found = await selectReceipts(
    tx,
    changes.filter(({ key }) => key),
    { userId },
  );
  const receipts = new Map(found.map((receipt) => [receipt.key, receipt]));
  transaction.withLastWrites(() =>
    upsertReceipts(tx, [...receipts.values()], { userId, device, at }),
  );
  return receipts;
}

/**
 * Runs `write()` unless its key is among the receipts, and returns the id that it gave, if any.
 * @param target `{kind, id?}`: what is being written, which a retry must name again
 */
export async function onceAmong(receipts, key, { kind, id }, write) {
  if (!key) return write();
  if (!receipts.has(key)) receipts.set(key, { key, kind, recordId: (await write()) ?? '' });
  else if (receipts.get(key).kind !== kind || (id && receipts.get(key).recordId !== id)) {
    throw new Problem('key_reused', 'This Idempotency-Key was used for another write');
  }
  return receipts.get(key).recordId;
}

/** The same for a transaction with one write, whose writer is `{userId, key?}`. */
export const once = async (transaction, writer, target, write) =>
  onceAmong(await openReceipts(transaction, writer, [writer]), writer.key, target, write);
