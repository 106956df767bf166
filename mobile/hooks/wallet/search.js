/** Searching every entry on the device. */
import { listEntries } from '@couple-wallet/core/wallet/entries';
import { searchEntries } from '@couple-wallet/core/wallet/search';
import { summarise } from '@couple-wallet/core/wallet/totals';
import { useRecords } from '@/hooks/records';
import { useEntryLook } from './looks';

/**
 * `{rows, count, sums}`: the newest matches, at least `length` of them, with the count and the sums
 * of all. `query` is that of `searchEntries`.
 */
export function useEntrySearch(query, length) {
  const lookOf = useEntryLook();
  const deposits = useRecords('deposits');
  const expenses = useRecords('expenses');
  const repayments = useRecords('repayments');
  const labelOf = (kind, entry) => lookOf(kind, entry).label;
  const found = searchEntries({ deposits, expenses, repayments }, query, labelOf);
  return {
    rows: listEntries(found, length),
    count: found.deposits.length + found.expenses.length + found.repayments.length,
    sums: summarise(found),
  };
}
