/** What only our own export has: its payers, and the entries that belong together. */
import { openingBalanceId } from '@couple-wallet/core/wallet/corrections';
import { pairedRepaymentId } from '@couple-wallet/core/wallet/settling';
import { findOne } from '../../sync/reads.js';
import { fold } from '../sheets/words.js';

/**
 * The file's payers, each with the `id` of the member who stands for them: as chosen, the same person,
 * the one of that name, or else whoever is left, the caller first.
 */
export function matchPayers(payers, { user, partner }, chosen = []) {
  const members = [user, partner];
  const known = payers.map(({ id, name }) => {
    const isNamed = ({ displayName }) => name !== '' && fold(displayName) === fold(name);
    return (members.find((member) => member.id === id) ?? members.find(isNamed))?.id;
  });
  const left = members.map(({ id }) => id).filter((id) => !known.includes(id));
  return payers.map(({ name }, at) => ({
    name,
    id: chosen[at] ?? known[at] ?? left.shift() ?? user.id,
  }));
}

/** The couple's opening balance, in either direction, if they have one. */
export async function findOpeningBalance(reader, member) {
  const find = (kind) => findOne(reader, member, kind, openingBalanceId(member.coupleId));
  return (await find('deposits')) ?? find('expenses');
}

/**
 * A row's write, tied to the others: a refund to its expense, a repayment to its pay-in, and the
 * opening balance to its place.
 * @param liveIds those of the file's earlier rows that are in the wallet
 */
export function withTies(write, { relatedIds = [], isOpening }, liveIds, coupleId) {
  const deriving = (id, more) => ({ ...write, id, derived: { ...write.derived, ...more } });
  if (isOpening) return deriving(openingBalanceId(coupleId), { corrects: 'opening' });
  const related = relatedIds.find((id) => liveIds.has(id));
  if (!related) return write;
  return write.kind === 'repayments'
    ? deriving(pairedRepaymentId(related), { payInId: related })
    : { ...write, fields: { ...write.fields, refundOf: related } };
}
