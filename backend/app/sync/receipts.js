/** Idempotency keys. A receipt is stored with its write, so a retry finds both or neither. */
import { Problem } from '@couple-wallet/core/problem';
import { prepared } from '../db/prepared.js';

const KEYS_PER_QUERY = 500;
const COLUMNS = ['userId', 'key', 'kind', 'recordId', 'at', 'device'];

const readReceipt = prepared((db, value) =>
  db
    .selectFrom('receipts')
    .selectAll()
    .where('userId', '=', value('userId'))
    .where('key', '=', value('key')),
);

const saveReceipt = prepared((db, value) =>
  db.insertInto('receipts').values(Object.fromEntries(COLUMNS.map((name) => [name, value(name)]))),
);

/**
 * Runs `write()` unless the writer's key has been used, and returns the id that it gave, if any.
 * @param target `{kind, id?}`: what is being written, which a retry must name again
 */
export async function once({ tx, instant }, { userId, key }, { kind, id }, write) {
  if (!key) return write();
  const [receipt] = await readReceipt(tx, { userId, key });
  if (!receipt) {
    const recordId = (await write()) ?? '';
    await saveReceipt(tx, { userId, key, kind, recordId, at: instant, device: null });
    return recordId;
  }
  if (receipt.kind === kind && (!id || receipt.recordId === id)) return receipt.recordId;
  throw new Problem('key_reused', 'This Idempotency-Key was used for another write');
}

function* inSlices(list) {
  for (let at = 0; at < list.length; at += KEYS_PER_QUERY)
    yield list.slice(at, at + KEYS_PER_QUERY);
}

/** A user's receipts for any of these keys, by key. */
export async function readReceipts({ tx }, userId, keys) {
  const found = new Map();
  for (const some of inSlices(keys)) {
    const own = tx.selectFrom('receipts').selectAll().where('userId', '=', userId);
    for (const receipt of await own.where('key', 'in', some).execute()) {
      found.set(receipt.key, receipt);
    }
  }
  return found;
}

/** Stores a device's receipts, each `{key, kind, recordId}`. One that is there is dated afresh. */
export async function saveReceipts({ tx, instant }, { userId, device }, receipts) {
  const dated = { at: instant, device };
  for (const some of inSlices(receipts)) {
    await tx
      .insertInto('receipts')
      .values(some.map(({ key, kind, recordId }) => ({ userId, key, kind, recordId, ...dated })))
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet(dated))
      .execute();
  }
}
