/** Cuts the queue into batches. */
import { BATCH_LIMITS } from '@couple-wallet/core/records/format';
import { cached } from '@couple-wallet/core/values';

// Small enough to get through a poor signal, and under what proxies allow.
const USUAL = { changes: 250, bytes: 600_000 };
/** The most of a user's own changes that may wait, since they must all fit one batch. */
export const OWN_LIMITS = {
  changes: BATCH_LIMITS.changes - USUAL.changes,
  bytes: BATCH_LIMITS.bytes - 2 * USUAL.bytes,
};

const sizes = new WeakMap();
// A UTF-16 unit takes at most three bytes, and one if it is ASCII.
const bytesOf = (change) =>
  cached(sizes, change, () => JSON.stringify(change).replace(/[^\0-\x7f]/g, '...').length);

/** The first changes that fit some limits; always one, if there is any. */
export function firstWithin(changes, limits = USUAL) {
  let bytes = 0;
  const over = changes.findIndex(
    (change, index) => (bytes += bytesOf(change)) > limits.bytes || index >= limits.changes,
  );
  return over < 0 ? changes : changes.slice(0, Math.max(over, 1));
}

/** Whether a user's own changes, and each of the others, can still be sent. */
export function fitsQueue(changes) {
  const own = changes.filter((change) => change.own);
  const fits = (change) => bytesOf(change) <= OWN_LIMITS.bytes;
  return changes.every(fits) && firstWithin(own, OWN_LIMITS).length === own.length;
}

const fingerprintIn = (text) => text.split('/')[0];

/** Lists as `seen` what a change typed and a later one took back, so that it is not kept as lost. */
function withSecondThoughts(changes) {
  const [erased, standing] = [new Set(), new Set()];
  const marked = [...changes].reverse().map((change) => {
    const typed = change.typed ?? [];
    // One text can be in several records, and stands as long as it is left in any.
    for (const text of typed) if (!erased.has(text)) standing.add(fingerprintIn(text));
    for (const text of change.erased ?? []) erased.add(text);
    const takenBack = typed.map(fingerprintIn).filter((each) => !standing.has(each));
    return takenBack.length > 0 ? { ...change, seen: [...change.seen, ...takenBack] } : change;
  });
  return marked.reverse();
}

/**
 * The next batch. Changes to a user's own records all go together, so that the partner's copies are
 * never made from a state that she has since taken back.
 */
export function nextBatch(changes) {
  const first = firstWithin(changes);
  const rest = first.some(({ own }) => own) ? changes.slice(first.length) : [];
  return withSecondThoughts([...first, ...rest.filter(({ own }) => own)]);
}
