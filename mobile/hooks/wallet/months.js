/** One month of the wallet, read through the month index so that earlier years cost nothing. */
import { sumYen } from '@couple-wallet/core/money';
import { listEntries } from '@couple-wallet/core/wallet/entries';
import { monthlyReport, reportMonths } from '@couple-wallet/core/wallet/report';
import { useMemo } from 'react';
import { useToday } from '@/hooks/clock';
import { useCoupleSettings, useRecordsBy, useRecordsByKeys } from '@/hooks/records';

/** Today in the couple's zone, which is the wallet's. */
export const useWalletToday = () => useToday(useCoupleSettings().timezone);

/** `{entries, paidIn, spent}`: the month's list, newest first, and its two totals. */
export function useWalletMonth(month) {
  const deposits = useRecordsBy('deposits', 'month', month);
  const expenses = useRecordsBy('expenses', 'month', month);
  return useMemo(
    () => ({
      entries: listEntries({ deposits, expenses }),
      paidIn: sumYen(deposits),
      spent: sumYen(expenses),
    }),
    [deposits, expenses],
  );
}

/** The month's report, worked out on the device. */
export function useReport(month) {
  const deposits = useRecordsBy('deposits', 'month', month);
  const expenses = useRecordsByKeys('expenses', 'month', reportMonths(month));
  return useMemo(() => monthlyReport(month, { deposits, expenses }), [month, deposits, expenses]);
}
