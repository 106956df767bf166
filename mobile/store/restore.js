/** After a server's restore from backup: sends back what this device holds and the server lacks. */
import { KINDS, isLive } from '@couple-wallet/core/records/kinds';
import { writesToRestore } from '@couple-wallet/core/records/merge';
import { keepingPrivacy, sendWrite } from './send.js';

/**
 * Sends the differences and adds the replies to `fetched`. They bypass the queue: if sending
 * breaks off, the cache still holds them, and the next comparison finds them again.
 */
export async function sendBackWhatIsMissing({ workspace, fetched, call, newId }) {
  for (const [kind, { owner }] of Object.entries(KINDS)) {
    for (const held of workspace.replica.allConfirmed(kind)) {
      if (owner === 'user' && held.userId !== workspace.userId) continue;
      const stored = fetched.confirmed(kind, held.id);
      const writes = writesToRestore(kind, held, stored).map((write) =>
        keepingPrivacy(write, held),
      );
      for (const [index, write] of writes.entries()) {
        const reply = await sendWrite(call, {
          ...write,
          kind,
          key: newId(),
          fields: kind === 'logs' ? { ...write.fields, day: held.day } : write.fields,
          isNew: index === 0 && !isLive(stored),
          coupleId: kind === 'logs' ? held.coupleId : workspace.coupleId,
          author: held.createdBy,
        }).catch((problem) => {
          if (!problem.refused) throw problem;
        });
        if (reply) fetched.confirmIfNewer(kind, reply);
      }
    }
  }
}
