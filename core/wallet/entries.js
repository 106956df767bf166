/** Deposits, expenses and repayments as one list. */
import { createdAtOf } from '../records/merge.js';
import { cached } from '../values.js';

/** The kinds of record that the wallet lists. */
export const ENTRY_KINDS = ['deposits', 'expenses', 'repayments'];

/** The member that an entry is about: its payer, or a repayment's payee. */
export const payerOf = (entry) => entry.payerId ?? entry.payeeId;

const orderOf = ({ entry }) => `${createdAtOf(entry)}${entry.id}`;

/**
 * `{kind, entry}` for each record: the latest day first, and within a day the latest added.
 * @param entries any of `{deposits, expenses, repayments}`
 * @param atLeast stops at the end of the day that brings the list to this length
 */
export function listEntries(entries, atLeast = Infinity) {
  const days = new Map();
  for (const kind of ENTRY_KINDS) {
    for (const entry of entries[kind] ?? []) cached(days, entry.on, () => []).push({ kind, entry });
  }
  const list = [];
  for (const day of [...days.keys()].sort().reverse()) {
    if (list.length >= atLeast) break;
    for (const row of days.get(day).sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1))) {
      list.push(row);
    }
  }
  return list;
}
