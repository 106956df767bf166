/** Lets one piece of work be both an import and its preview, so that their counts agree. */
import { followWrites, runOnRecords } from '../sync/apply.js';
import { inTransaction } from '../sync/inTransaction.js';
import { refuseIfCoupleChanged } from '../sync/members.js';
import { readerOf } from '../sync/reads.js';
import { readRecords } from '../sync/source.js';

/**
 * Runs `work({reader, member, store})`. `store(write, preload?)` saves what `write(records)` writes, a batch at a
 * time and all or none, under the couple's lock. In a preview it does nothing.
 * @param asker the member as they were when the upload began
 */
export function previewOrStore(context, asker, preview, work) {
  if (preview) return work({ reader: readerOf(context), member: asker, store: async () => {} });
  return inTransaction(context, { userId: asker.user.id }, (transaction, member) => {
    refuseIfCoupleChanged(member, { coupleId: asker.coupleId ?? 'none' });
    async function store(write, preload) {
      // A run is repeated for each thing that it reads unloaded, so one that only reads goes first.
      if (preload) await readRecords(transaction, member, preload);
      await runOnRecords(transaction, member, write);
      await followWrites(transaction, member);
      await transaction.unload();
    }
    return work({ reader: readerOf(context, transaction.tx), member, store });
  });
}
