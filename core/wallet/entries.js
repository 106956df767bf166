/** Deposits, expenses and repayments as one list. */
import { createdAtOf } from '../records/merge.js';

/** The kinds of record that the wallet lists. */
export const ENTRY_KINDS = ['deposits', 'expenses', 'repayments'];

/** The member that an entry is about: its payer, or a repayment's payee. */
export const payerOf = (entry) => entry.payerId ?? entry.payeeId;

/** The latest day from which there are at least `count` entries; '' if there are fewer in all. */
function dayThatReaches(entries, count) {
  let [latest, first] = [[], ''];
  for (const kind of ENTRY_KINDS) {
    for (const { on } of entries[kind] ?? []) {
      // Once there are enough later days, most entries cost only this comparison.
      if (on <= first || latest.push(on) < 4 * count) continue;
      latest = latest.sort().slice(-count);
      [first] = latest;
    }
  }
  return latest.sort().at(-count) ?? '';
}

/**
 * `{kind, entry}` for each record: the latest day first, and within a day the latest added.
 * @param entries any of `{deposits, expenses, repayments}`
 * @param atLeast stops at the end of the day that brings the list to this length
 */
export function listEntries(entries, atLeast = Infinity) {
  const first = atLeast === Infinity ? '' : dayThatReaches(entries, atLeast);
  return ENTRY_KINDS.flatMap((kind) =>
    (entries[kind] ?? [])
      .filter(({ on }) => on >= first)
      .map((entry) => ({ kind, entry, order: `${entry.on}${createdAtOf(entry)}${entry.id}` })),
  ).sort((a, b) => (a.order < b.order ? 1 : -1));
}
