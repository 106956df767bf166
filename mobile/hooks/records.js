/** Reading records. A result keeps its identity until something in it changes. */
import { KINDS } from '@couple-wallet/core/records/kinds';
import { cached } from '@couple-wallet/core/values';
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

/** The live records under one key of an index (see store/table.js), in no order. */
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

const withDefaults = new WeakMap();

function single({ tables }, kind, ownerId) {
  const { defaults } = KINDS[kind];
  const record = tables[kind].get(ownerId);
  if (!record) return defaults;
  return cached(withDefaults, record, () => ({ ...defaults, ...record }));
}

const preferencesIn = (state) => single(state, 'preferences', state.me?.user.id);
const coupleSettingsIn = (state) => single(state, 'settings', state.me?.couple?.id);

/** The user's own preferences. */
export const usePreferences = () => useAppState(preferencesIn);
export const readPreferences = () => preferencesIn(readState());

/** The couple's closing day, time zone and first day together. */
export const useCoupleSettings = () => useAppState(coupleSettingsIn);
export const readCoupleSettings = () => coupleSettingsIn(readState());

/** A tracker's pauses and sharing choices, as far as this user may see them. */
export const useTracking = (userId) => useAppState((state) => single(state, 'tracking', userId));
export const readTracking = (userId) => single(readState(), 'tracking', userId);

/** The shared balance in yen; null while a new device does not know it yet. */
export const useBalance = () => useAppState(({ balance }) => balance);
