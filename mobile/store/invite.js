/**
 * The invite that a link brought, until it is used or dropped. It is on disk meanwhile, because a
 * phone may reload the page while its owner saves the recovery code in another app.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { appStore } from '.';

const KEY = 'invite';
const KEPT_MS = 24 * 3_600_000;
const ignore = () => null;

const useInviteStore = create(() => ({ invite: null }));

/** Null, or `{server, code, accepted}`. It is `accepted` once an account was made for it. */
export const useHeldInvite = () => useInviteStore(({ invite }) => invite);

/** Holds an invite in place of any other. */
export function holdInvite({ server, code, accepted = false }) {
  const invite = { server, code, accepted, heldAt: Date.now() };
  useInviteStore.setState({ invite });
  AsyncStorage.setItem(KEY, JSON.stringify(invite)).catch(ignore);
}

/** Forgets the held invite. */
export function dropInvite() {
  useInviteStore.setState({ invite: null });
  AsyncStorage.removeItem(KEY).catch(ignore);
}

/** Brings back the invite that was held when the app last ran, unless a new one has come. */
export async function loadHeldInvite() {
  const stored = await AsyncStorage.getItem(KEY).then(JSON.parse).catch(ignore);
  if (!stored || useInviteStore.getState().invite) return;
  if (Date.now() - stored.heldAt < KEPT_MS) useInviteStore.setState({ invite: stored });
  else dropInvite();
}

// The next user of this device has not accepted it. One for another server is why the user left.
appStore.state.subscribe(({ status, server }, before) => {
  const signedOut = before.status === 'signedIn' && status === 'signedOut';
  if (signedOut && useInviteStore.getState().invite?.server === server) dropInvite();
});
