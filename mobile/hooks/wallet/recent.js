/** Home's recent entries, with what the partner did since the user last looked at Home. */
import { addMonths, monthOf } from '@couple-wallet/core/days';
import { changesSince, latestChangeOf, recentRows } from '@couple-wallet/core/wallet/activity';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/hooks/account';
import { useDeletedRecords, useRecordsBy } from '@/hooks/records';
import { useComplete } from '@/hooks/sync';
import { endLook, keepWalletMemory } from '@/store/walletMemory';
import { useOwnWalletMemory } from './memory';
import { useEntriesIn, useWalletToday } from './months';

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}

function useLookingAtHome() {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}

function useChangedBy(kind, userId) {
  const live = useRecordsBy(kind, 'changedBy', userId);
  const deleted = useDeletedRecords(kind);
  return [...live, ...deleted.filter(({ changedBy }) => changedBy === userId)];
}

/** The partner's changes that are new to the user, as `changesSince` lists them. */
function usePartnerChanges() {
  const partnerId = useAccount().partner?.id;
  const deposits = useChangedBy('deposits', partnerId);
  const expenses = useChangedBy('expenses', partnerId);
  const repayments = useChangedBy('repayments', partnerId);
  const changed = { deposits, expenses, repayments };
  const latest = latestChangeOf(changed);
  const memory = useOwnWalletMemory();
  const complete = useComplete();
  const looking = useLookingAtHome();

  useEffect(() => {
    if (!memory || !complete) return;
    // A new device starts from what is there, or the partner's whole history would be news.
    if (memory.seenAt === null) keepWalletMemory({ seenAt: latest, markedAfter: latest });
    else if (looking && latest > memory.seenAt) keepWalletMemory({ seenAt: latest });
  }, [memory, complete, looking, latest]);
  useEffect(() => (looking ? endLook : undefined), [looking]);

  const markedAfter = memory?.markedAfter ?? null;
  return markedAfter !== null && latest > markedAfter ? changesSince(changed, markedAfter) : [];
}

/** `{kind, entry, mark?}` for each row: the partner's changes, then the latest entries up to today. */
export function useRecentEntries() {
  const today = useWalletToday();
  const entries = useEntriesIn([addMonths(monthOf(today), -1), monthOf(today)]);
  return recentRows(usePartnerChanges(), entries, today);
}
