/** Idempotency keys. A receipt is stored with its write, so a retry finds both or neither. */
import { Problem } from '@couple-wallet/core/problem';
import { prepared } from '../db/prepared.js';

const readReceipt = prepared((db, $) =>
  db.selectFrom('receipts').selectAll().where('userId', '=', $.userId).where('key', '=', $.key),
);

const saveReceipt = prepared((db, $) =>
  db
    .insertInto('receipts')
    .values({ userId: $.userId, key: $.key, kind: $.kind, recordId: $.recordId }),
);

/**
 * Runs `write()` unless the writer's key has been used, and returns the id that it gave, if any.
 * @param target `{kind, id?}`: what is being written, which a retry must name again
 */
export async function once(tx, { userId, key }, { kind, id }, write) {
  if (!key) return write();
  const [receipt] = await readReceipt(tx, { userId, key });
  if (!receipt) {
    const recordId = (await write()) ?? '';
    await saveReceipt(tx, { userId, key, kind, recordId });
    return recordId;
  }
  if (receipt.kind === kind && (!id || receipt.recordId === id)) return receipt.recordId;
  throw new Problem('key_reused', 'This Idempotency-Key was used for another write');
}
