/** Settling what the wallet owes a partner who paid from their own pocket, or they owe it. */
import { Problem } from '../problem.js';
import { derivedId } from '../records/ids.js';
import { isLive } from '../records/record.js';
import { repaidTotal } from './totals.js';

/** The id of the repayment that goes with a pay-in made by "Count as my pay-in". */
export const pairedRepaymentId = (payInId) => derivedId('repayment', payInId);

// The fields that the two halves share, as `[the pay-in's, the repayment's]`.
const SHARED = [
  ['amount', 'amount'],
  ['on', 'on'],
  ['note', 'note'],
  ['payerId', 'payeeId'],
];

function otherHalfOf(records, kind, id) {
  if (kind === 'deposits') {
    return { kind: 'repayments', record: records.find('repayments', pairedRepaymentId(id)) };
  }
  const payInId = records.find(kind, id)?.payInId;
  return { kind: 'deposits', record: payInId && records.find('deposits', payInId) };
}

/** Makes a save or a delete of an entry, and of its other half if it has one. */
export function writeEntry(records, kind, { action, id, fields, opened }) {
  const other = otherHalfOf(records, kind, id);
  if (action === 'delete') {
    records.remove(kind, id);
    if (other.record && !records.get(kind, id)) records.remove(other.kind, other.record.id);
    return id;
  }
  const saved = records.save(kind, id, fields, { opened });
  if (!other.record || !isLive(saved)) return id;
  if (saved.toWallet || (saved.purpose ?? 'payIn') !== 'payIn') {
    const field = kind === 'deposits' ? 'purpose' : 'toWallet';
    throw new Problem('paired_entry', `${field} is fixed in a pay-in with a repayment`, { field });
  }
  const names = SHARED.map((pair) => (kind === 'deposits' ? pair : [pair[1], pair[0]]));
  const mirrored = names.filter(([own]) => own in fields).map(([own, its]) => [its, fields[own]]);
  records.save(other.kind, other.record.id, Object.fromEntries(mirrored));
  return id;
}

/**
 * Pays a partner back, counts what they are owed as their pay-in, or takes back what they owe.
 * `repaidBefore` is their `repaidTotal` as the writer saw it. If it has since moved the same way,
 * someone else settled the same money.
 */
export function settleUp(records, { id, payeeId, amount, on, way, repaidBefore }) {
  const repaymentId = way === 'asPayIn' ? pairedRepaymentId(id) : id;
  if (records.find('repayments', repaymentId)) return;
  const toWallet = way === 'toWallet';
  const unseen = records.total(repaidTotal(payeeId)) - repaidBefore;
  if (toWallet ? unseen < 0 : unseen > 0) {
    throw new Problem('settled_meanwhile', 'Another settlement was made meanwhile', {
      status: 409,
    });
  }
  if (way === 'asPayIn') records.save('deposits', id, { payerId: payeeId, amount, on });
  const payInId = way === 'asPayIn' ? id : null;
  records.save(
    'repayments',
    repaymentId,
    { payeeId, amount, on, toWallet },
    { derived: { payInId } },
  );
}
