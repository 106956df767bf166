/** What Home shows of the wallet. */
import { monthOf } from '@couple-wallet/core/days';
import { sumYen } from '@couple-wallet/core/money';
import { useToday } from './clock';
import { useCoupleSettings, useRecordsBy } from './records';
import { usePartial } from './sync';

/** `{deposited, spent}` in the couple's present month; null while a new device has only part. */
export function useMonthTotals() {
  const month = monthOf(useToday(useCoupleSettings().timezone));
  const deposits = useRecordsBy('deposits', 'month', month);
  const expenses = useRecordsBy('expenses', 'month', month);
  const partial = usePartial();
  return partial ? null : { deposited: sumYen(deposits), spent: sumYen(expenses) };
}
