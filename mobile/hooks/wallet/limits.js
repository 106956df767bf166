/** This month's limits, and the notices about those that were passed. */
import { monthOf } from '@couple-wallet/core/days';
import { limitsOf, passedLimits } from '@couple-wallet/core/wallet/limits';
import { useCoupleSettings, useRecords } from '@/hooks/records';
import { keepWalletMemory } from '@/store/walletMemory';
import { useOwnWalletMemory } from './memory';
import { useEntriesIn, useWalletToday } from './months';

/** What `limitsOf` gives for this month. */
export function useLimits() {
  const today = useWalletToday();
  const categories = useRecords('categories');
  const settings = useCoupleSettings();
  return limitsOf({ settings, categories }, useEntriesIn([monthOf(today)]), today);
}

/** `{passed, dismiss}`. A notice that was put away returns with a new month or a new limit. */
export function useLimitNotices() {
  const month = monthOf(useWalletToday());
  const memory = useOwnWalletMemory();
  const passed = passedLimits(useLimits());
  const keyOf = ({ id, limit }) => `${month}/${id}/${limit}`;
  return {
    passed: memory ? passed.filter((limit) => !memory.dismissed.includes(keyOf(limit))) : [],
    dismiss: () => keepWalletMemory({ dismissed: passed.map(keyOf) }),
  };
}
