/** What this device remembers of the wallet: how far its user has looked, and notices put away. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { appStore } from './index';

const KEY = 'wallet';
const BLANK = { owner: null, seenAt: null, dismissed: [] };

/**
 * `seenAt` is the latest of the partner's changes that Home has shown; null on a new device.
 * `markedAfter` is what it was when this look began, so that marks stay until the user looks away.
 */
export const useWalletMemory = create(() => ({ ...BLANK, markedAfter: null }));

/** Reads what was kept for a user in a couple. Anybody else's, or a damaged one, counts as none. */
export async function loadWalletMemory(owner) {
  if (useWalletMemory.getState().owner === owner) return;
  const kept = await AsyncStorage.getItem(KEY)
    .then(JSON.parse)
    .catch(() => null);
  const memory = { ...BLANK, ...(kept?.owner === owner && kept), owner };
  useWalletMemory.setState({ ...memory, markedAfter: memory.seenAt });
}

/** Keeps `seenAt` or `dismissed`. With storage full, they last until the app closes. */
export function keepWalletMemory(changes) {
  useWalletMemory.setState(changes);
  const { markedAfter, ...memory } = useWalletMemory.getState();
  AsyncStorage.setItem(KEY, JSON.stringify(memory)).catch(() => {});
}

/** Ends a look: what it showed is no longer marked. */
export function endLook() {
  const { seenAt, markedAfter } = useWalletMemory.getState();
  if (markedAfter !== seenAt) useWalletMemory.setState({ markedAfter: seenAt });
}

appStore.onWipe(() => {
  useWalletMemory.setState({ ...BLANK, markedAfter: null });
  return AsyncStorage.removeItem(KEY);
});
