/** How the device stands with the server. */
import { useShallow } from 'zustand/react/shallow';
import { appStore } from '@/store';
import { useAppState } from './records';

export { syncOnce } from '@/store';

/**
 * `{offline, trouble, unsent, complete, download, storageFailed}`. `trouble` is the error code
 * behind `offline`, and `download` is `{done, total}` while a new device fetches its records.
 */
export const useSyncStatus = () =>
  useAppState(
    useShallow(({ trouble, unsent, complete, download, storageFailed }) => ({
      offline: trouble !== null,
      trouble,
      unsent,
      complete,
      download,
      storageFailed,
    })),
  );

/** Whether every record is loaded. Unlike `useSyncStatus`, it does not change with each save. */
export const useComplete = () => useAppState(({ complete }) => complete);

/** Calls back with `{change, problem}` when the server refuses a queued change. */
export const onRefusal = (listener) => appStore.onRefusal(listener);

/** Whether the server holds records that this device has yet to fetch in full. */
export const usePartial = () =>
  useAppState(({ balance, download }) => balance === null || download !== null);
