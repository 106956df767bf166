/** The wallet's entries by month, read through the month index so that other years cost nothing. */
import { addMonths, monthOf, monthsFrom } from '@couple-wallet/core/days';
import { lastEntryDay } from '@couple-wallet/core/wallet/corrections';
import { filterEntries } from '@couple-wallet/core/wallet/totals';
import { useToday } from '@/hooks/clock';
import { useCoupleSettings, useRecordsByKeys } from '@/hooks/records';
import { useComplete } from '@/hooks/sync';

/** Today in the couple's zone, which is the wallet's. */
export const useWalletToday = () => useToday(useCoupleSettings().timezone);

/** The live `{deposits, expenses, repayments}` of these months. */
export function useEntriesIn(months) {
  const deposits = useRecordsByKeys('deposits', 'month', months);
  const expenses = useRecordsByKeys('expenses', 'month', months);
  const repayments = useRecordsByKeys('repayments', 'month', months);
  return { deposits, expenses, repayments };
}

/** Whether a month has been read. After launch, those before last month take a moment longer. */
export function useMonthLoaded(month) {
  const lastMonth = addMonths(monthOf(useWalletToday()), -1);
  return useComplete() || month >= lastMonth;
}

/** The entries dated after today. */
export function useEntriesAhead() {
  const today = useWalletToday();
  const entries = useEntriesIn(monthsFrom(monthOf(today), monthOf(lastEntryDay(today))));
  return filterEntries(entries, ({ on }) => on > today);
}
