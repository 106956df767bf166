/** What Home shows of the wallet. */
import { monthOf } from '@couple-wallet/core/days';
import { sumYen } from '@couple-wallet/core/money';
import { useToday } from './clock';
import { useAppState, useCoupleSettings, useRecordsBy } from './records';

/** `{deposited, spent}` in the couple's present month; null while a new device has only part. */
export function useMonthTotals() {
  const month = monthOf(useToday(useCoupleSettings().timezone));
  const deposits = useRecordsBy('deposits', 'month', month);
  const expenses = useRecordsBy('expenses', 'month', month);
  const partial = useAppState(({ balance, download }) => balance === null || download !== null);
  return partial ? null : { deposited: sumYen(deposits), spent: sumYen(expenses) };
}
