/** The wallet's sums. Each takes live records, or rows that already add several of them up. */
import { sumYen } from '../money.js';
import { ENTRY_KINDS } from './entries.js';

/** Whether a deposit is a partner paying in, and neither a refund nor a correction. */
export const isPayIn = ({ purpose = 'payIn' }) => purpose === 'payIn';

/** Whether a deposit gives back money that was spent. */
export const isRefund = ({ purpose }) => purpose === 'refund';

/** Whether a deposit or an expense only puts the balance right. */
export const isCorrection = ({ purpose }) => purpose === 'correction';

const BALANCE_SIGNS = { deposits: 1, expenses: -1, repayments: 0 };

/** How an entry moves the balance. */
export const balanceChangeOf = (kind, { amount }) => BALANCE_SIGNS[kind] * amount;

/** How an entry moves what the wallet owes its payer, or a repayment's payee. */
export function owedChangeOf(kind, entry) {
  if (kind === 'repayments') return entry.toWallet ? entry.amount : -entry.amount;
  return entry.ownPocket ? -balanceChangeOf(kind, entry) : 0;
}

/** How an entry moves the money in the bank, which holds the balance plus what is owed. */
export const bankChangeOf = (kind, entry) =>
  balanceChangeOf(kind, entry) + owedChangeOf(kind, entry);

/** How an entry moves spending: up for an expense, down for a refund. */
export function spendingOf(kind, entry) {
  if (kind === 'expenses') return isCorrection(entry) ? 0 : entry.amount;
  return isRefund(entry) ? -entry.amount : 0;
}

/** The sum of `measure(kind, entry)` over any of `{deposits, expenses, repayments}`. */
export function sumOver(entries, measure) {
  let sum = 0;
  for (const kind of ENTRY_KINDS) {
    for (const entry of entries[kind] ?? []) sum += measure(kind, entry);
  }
  return sum;
}

/** The entries of each kind that pass `test(entry, kind)`. */
export const filterEntries = (entries, test) =>
  Object.fromEntries(
    ENTRY_KINDS.map((kind) => [kind, (entries[kind] ?? []).filter((entry) => test(entry, kind))]),
  );

/** All deposits minus all expenses. */
export const balanceOf = (entries) => sumOver(entries, balanceChangeOf);

/** Spending less refunds. */
export const spentIn = (entries) => sumOver(entries, spendingOf);

/** `{paidIn, spent, corrected}`. The first, less the second, plus the third moves the balance. */
export const summarise = (entries) => ({
  paidIn: sumYen((entries.deposits ?? []).filter(isPayIn)),
  spent: spentIn(entries),
  corrected: balanceOf(filterEntries(entries, isCorrection)),
});

/** A Map of spending less refunds, by category id. */
export function spentByCategory(entries) {
  const sums = new Map();
  for (const kind of ['deposits', 'expenses']) {
    for (const entry of entries[kind]) {
      const amount = spendingOf(kind, entry);
      if (amount !== 0) sums.set(entry.categoryId, (sums.get(entry.categoryId) ?? 0) + amount);
    }
  }
  return sums;
}

/**
 * One `{[field]: key, amount}` for each pair of a Map, the largest first.
 * Ties go by the key, so that every device and the server agree on the order.
 */
export const largestFirst = (sums, field) =>
  [...sums]
    .map(([key, amount]) => ({ [field]: key, amount }))
    .sort((a, b) => b.amount - a.amount || (a[field] < b[field] ? -1 : 1));

/** The records' amounts added up for each value of a field, as `largestFirst` lists them. */
export function totalsBy(records, field) {
  const sums = new Map();
  for (const record of records) {
    sums.set(record[field], (sums.get(record[field]) ?? 0) + record.amount);
  }
  return largestFirst(sums, field);
}

/** `{total, refunded, net}` of what is linked to a date. The total is that of its expenses. */
export function costWithRefunds({ expenses, deposits }) {
  const [total, refunded] = [sumYen(expenses), sumYen(deposits.filter(isRefund))];
  return { total, refunded, net: total - refunded };
}

/** The name of the running total of what the wallet owes a member. */
export const owedTotal = (userId) => `owed/${userId}`;

/** The name of the running total of what a member has been paid back, less what they returned. */
export const repaidTotal = (userId) => `repaid/${userId}`;
