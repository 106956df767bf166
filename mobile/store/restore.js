/** After a server's restore from backup: sends back what this device holds and the server lacks. */
import { FORMAT } from '@couple-wallet/core/records/format';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { needsRestoring } from '@couple-wallet/core/records/merge';
import { OWN_LIMITS, firstWithin } from './batches.js';
import { isOwn, takeRecords } from './receive.js';

/**
 * Sends the differences and adds the replies to `fetched`. They bypass the queue: if sending
 * breaks off, the cache still holds them, and the next comparison finds them again.
 * @param post sends a batch, and resolves to its reply
 */
export async function sendBackWhatIsMissing({ workspace, fetched, post, newId }) {
  const { replica, userId, coupleId } = workspace;
  const [own, shared] = [[], []];
  for (const [kind, record] of replica.allConfirmed()) {
    const definition = KINDS[kind];
    const isMine = isOwn(kind, record, userId);
    if (!definition || (definition.owner === 'user' && !isMine)) continue;
    if (!needsRestoring(definition, record, fetched.confirmed(kind, record.id))) continue;
    const change = { key: newId(), name: 'restore', args: { kind, record }, format: FORMAT };
    (isMine ? own : shared).push({ ...change, coupleId });
  }
  // In the order in which the server had them, as far as possible, so that each finds those that it
  // points to. Her own go together, so that the partner sees only how they end up.
  const kinds = Object.keys(KINDS);
  const place = ({ args: { kind, record } }) => [kinds.indexOf(kind), record.revision];
  shared.sort((a, b) => place(a)[0] - place(b)[0] || place(a)[1] - place(b)[1]);
  for (const [changes, limits] of [[own, OWN_LIMITS], [shared]]) {
    while (changes.length > 0) {
      const reply = await post(changes.splice(0, firstWithin(changes, limits).length));
      takeRecords(fetched, reply.changes, userId);
    }
  }
}
