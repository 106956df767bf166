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

/** Calls back with `{kind, id, action, record, problem}` when the server drops a queued write. */
export const onRefusal = (listener) => appStore.onRefusal(listener);

/** Whether the server holds records that this device has yet to fetch in full. */
export const usePartial = () =>
  useAppState(({ balance, download }) => balance === null || download !== null);
