/** Reading records. A result keeps its identity until something in it changes. */
import { KINDS } from '@couple-wallet/core/records/kinds';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { appStore } from '@/store';

/** A part of the app's state; the component renders again only when that part changes. */
export const useAppState = (select) => useStore(appStore.state, select);

/** The app's state at this moment, for code outside rendering. */
export const readState = () => appStore.state.getState();

/** Calls back on every change of the state, and returns the function that stops it. */
export const watchStore = (listener) => appStore.state.subscribe(listener);

/** Every live record of a kind, in no order. */
export const useRecords = (kind) => useAppState(({ tables }) => tables[kind].all());
export const readRecords = (kind) => readState().tables[kind].all();

/** One live record, or undefined. */
export const useRecord = (kind, id) => useAppState(({ tables }) => tables[kind].get(id));
export const readRecord = (kind, id) => readState().tables[kind].get(id);

/** The live records under one key of an index (see the kind's definition), in no order. */
export const useRecordsBy = (kind, index, key) =>
  useAppState(({ tables }) => tables[kind].by(index, key));
export const readRecordsBy = (kind, index, key) => readState().tables[kind].by(index, key);

/** The live records under several keys of an index. */
export function useRecordsByKeys(kind, index, keys) {
  const groups = useAppState(
    useShallow(({ tables }) => keys.map((key) => tables[kind].by(index, key))),
  );
  return useMemo(() => groups.flat(), [groups]);
}

/** The deleted records of a kind whose content is not yet erased, once `useComplete` is true. */
export const useDeletedRecords = (kind) => useAppState(({ deleted }) => deleted[kind].all());

/** The one record of a `single` kind for an owner, or the kind's defaults. */
export const singleIn = ({ tables }, kind, ownerId) =>
  tables[kind].get(ownerId) ?? KINDS[kind].defaults;

const preferencesIn = (state) => singleIn(state, 'preferences', state.me?.user.id);
const coupleSettingsIn = (state) => singleIn(state, 'settings', state.me?.couple?.id);

/** The user's own preferences. */
export const usePreferences = () => useAppState(preferencesIn);
export const readPreferences = () => preferencesIn(readState());

/** The couple's closing day, time zone and first day together. */
export const useCoupleSettings = () => useAppState(coupleSettingsIn);
export const readCoupleSettings = () => coupleSettingsIn(readState());

/** A tracker's pauses and sharing choices, as far as this user may see them. */
export const useTracking = (userId) => useAppState((state) => singleIn(state, 'tracking', userId));
export const readTracking = (userId) => singleIn(readState(), 'tracking', userId);

/** The shared balance in yen; null while a new device does not know it yet. */
export const useBalance = () => useAppState(({ balance }) => balance);

/** A running sum of the couple's records in yen; null while a new device does not know it yet. */
export const useTotal = (name) =>
  useAppState(({ totals, download }) => (totals && !download ? (totals[name] ?? 0) : null));
