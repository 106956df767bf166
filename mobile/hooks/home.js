/** What Home shows of the wallet. */
import { monthOf } from '@couple-wallet/core/days';
import { summarise } from '@couple-wallet/core/wallet/totals';
import { usePartial } from './sync';
import { useEntriesIn, useWalletToday } from './wallet/months';

/** `{paidIn, spent}` in the couple's present month; null while a new device has only part. */
export function useMonthTotals() {
  const entries = useEntriesIn([monthOf(useWalletToday())]);
  const partial = usePartial();
  return partial ? null : summarise(entries);
}
