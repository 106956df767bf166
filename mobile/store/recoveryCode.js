/**
 * The recovery code between its arrival and the user's word that it is kept. The server cannot show
 * it again, so until then it is on disk, for as long as its session lasts.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { appStore } from '.';

const KEY = 'recoveryCode';
const ignore = () => null;

const useCodeStore = create(() => ({ code: null }));

/** The code that is waiting to be shown, or null. */
export const useRecoveryCode = () => useCodeStore(({ code }) => code);

/** Sets the code to show, or with null forgets it. */
export function holdRecoveryCode(code) {
  useCodeStore.setState({ code });
  (code ? AsyncStorage.setItem(KEY, code) : AsyncStorage.removeItem(KEY)).catch(ignore);
}

async function followSession({ status }, before) {
  if (status === before.status) return;
  if (status === 'signedOut') holdRecoveryCode(null);
  else if (before.status === 'starting') {
    useCodeStore.setState({ code: await AsyncStorage.getItem(KEY).catch(ignore) });
  }
}

// The session may have opened before this module is first used.
followSession(appStore.state.getState(), { status: 'starting' });
appStore.state.subscribe(followSession);
