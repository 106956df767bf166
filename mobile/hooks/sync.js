/** How the device stands with the server. */
import { FORMAT } from '@couple-wallet/core/records/format';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { loadUpdate, watchForUpdate } from '@/services/updates';
import { appStore } from '@/store';
import { useAppState } from './records';

export { syncOnce } from '@/store';

// The connection is fine in these, so they are not shown as being offline.
const NOT_AN_OUTAGE = ['server_too_old', 'sync_fault'];

/**
 * `{offline, trouble, unsent, complete, download, storageFailed}`. `trouble` is the code of
 * whatever stops sync, and `download` is `{done, total}` while a new device fetches its records.
 */
export const useSyncStatus = () =>
  useAppState(
    useShallow(({ trouble, unsent, complete, download, storageFailed }) => ({
      offline: trouble !== null && !NOT_AN_OUTAGE.includes(trouble),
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

/** `{waiting, load}`: whether a newer release is out, and in a browser the function that starts it. */
export function useUpdate() {
  const [downloaded, setDownloaded] = useState(false);
  const serverIsNewer = useAppState(({ serverFormat }) => serverFormat > FORMAT);
  useEffect(() => watchForUpdate(() => setDownloaded(true)), []);
  return { waiting: downloaded || serverIsNewer, load: loadUpdate };
}
