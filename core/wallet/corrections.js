/** The opening balance and "Match my bank": corrections, which move the balance and nothing else. */
import { addMonthsToDay } from '../days.js';
import { MAX_AMOUNT } from '../money.js';
import { Problem } from '../problem.js';
import { derivedId } from '../records/ids.js';
import { createdAtOf } from '../records/merge.js';
import { ENTRY_KINDS } from './entries.js';
import { balanceChangeOf, bankChangeOf, filterEntries, owedTotal, sumOver } from './totals.js';

// A correction upwards is a deposit, and one downwards an expense. Both use the same id.
const KINDS = ['deposits', 'expenses'];

/** The id of a couple's one opening balance. */
export const openingBalanceId = (coupleId) => derivedId('opening balance', coupleId);

/** The id of the correction that matched the bank on a day. A second match that day replaces it. */
export const bankMatchId = (coupleId, day) => derivedId('bank match', coupleId, day);

/** The name of the running total of the corrections that matching the bank has made. */
export const MATCHED_TOTAL = 'matched';

/**
 * `{amount, on, kind, entry}` of a correction, with `amount` below zero if it lowers the balance.
 * @param entryOf gives the live record with the correction's id in a kind
 */
export function correctionIn(entryOf) {
  const kind = KINDS.find(entryOf);
  const entry = kind && entryOf(kind);
  return entry && { amount: balanceChangeOf(kind, entry), on: entry.on, kind, entry };
}

function putCorrection(records, id, { amount, on, corrects }) {
  if (KINDS.some((kind) => records.find(kind, id)?.updatedAt > records.at)) return;
  for (const kind of KINDS) {
    const size = balanceChangeOf(kind, { amount });
    const fields = { purpose: 'correction', amount: size, on };
    if (size > 0) records.save(kind, id, fields, { derived: { corrects } });
    else if (records.get(kind, id)) records.remove(kind, id);
  }
}

/**
 * Sets the opening balance; 0 removes it. Of two settings, the later wins.
 * `matchedBefore` is MATCHED_TOTAL as the writer saw it: a match made meanwhile has the same money.
 */
export function setOpeningBalance(records, { amount, on, matchedBefore }) {
  if (records.total(MATCHED_TOTAL) !== matchedBefore) {
    throw new Problem('matched_meanwhile', 'The bank was matched meanwhile', { status: 409 });
  }
  putCorrection(records, openingBalanceId(records.couple.id), { amount, on, corrects: 'opening' });
}

/** The last day on which an entry can be dated, with a month to spare for clocks that differ. */
export const lastEntryDay = (today) => addMonthsToDay(today, 13);

/** What the bank should hold: the balance plus what is owed, without the entries `leftOut`. */
export const expectedInBank = ({ balance, owed, leftOut }) =>
  balance + owed - sumOver(leftOut, bankChangeOf);

/**
 * Corrects the balance so that it agrees with what the bank held on a day. It is worked out on the
 * records as they are, so a difference that the partner has corrected already is not corrected again.
 * Returns the size of the day's correction.
 */
export function matchBank(records, { bank, on }) {
  const { couple, at } = records;
  const id = bankMatchId(couple.id, on);
  const last = lastEntryDay(records.today);
  const since = Object.fromEntries(
    ENTRY_KINDS.map((kind) => [kind, records.between(kind, on, last)]),
  );
  const isLaterMatch = (entry) => entry.corrects === 'bank' && entry.on > on;
  if (KINDS.some((kind) => since[kind].some(isLaterMatch))) return 0;
  // The bank's figure cannot hold what was spent after it was read, however soon that arrived here.
  const cameLater = (entry) => !entry.corrects && createdAtOf(entry) > at;
  const expected = expectedInBank({
    balance: records.total('balance'),
    owed: couple.memberIds.reduce((sum, userId) => sum + records.total(owedTotal(userId)), 0),
    leftOut: filterEntries(since, (entry) => entry.on > on || entry.id === id || cameLater(entry)),
  });
  const amount = bank - expected;
  if (Math.abs(amount) > MAX_AMOUNT) {
    throw new Problem('difference_too_large', `The difference must not exceed ${MAX_AMOUNT}`, {
      field: 'bank',
    });
  }
  if (amount !== (correctionIn((kind) => records.get(kind, id))?.amount ?? 0)) {
    putCorrection(records, id, { amount, on, corrects: 'bank' });
  }
  return amount;
}
