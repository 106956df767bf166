/** The session, the profile and the couple. Unlike records, these need the server's answer. */
import { useMemo } from 'react';
import { newId } from '@/services/ids';
import { checkServerAddress, isOnThisDevice } from '@/services/serverAddress';
import { appStore } from '@/store';
import { readDeviceZone } from './clock';
import { readState, useAppState } from './records';

/** Opens the stored session, if any. Calling it again does nothing. */
export const startSession = () => appStore.start();

/** 'starting', 'signedOut' or 'signedIn'. */
export const useSessionStatus = () => useAppState(({ status }) => status);

/** Null, or `{reason: 'expired' | 'deleted', email, unsent}` for the sign-in screen to explain. */
export const useEndedSession = () => useAppState(({ endedSession }) => endedSession);

function describe(me) {
  const { user = null, couple = null, partner = null } = me ?? {};
  const tracker = [user, partner].find((member) => member?.isTracker) ?? null;
  return { user, couple, partner, tracker, linked: couple?.status === 'active' };
}

/** `{user, couple, partner, tracker, linked}`; `tracker` is the user, the partner or null. */
export function useAccount() {
  const me = useAppState((state) => state.me);
  return useMemo(() => describe(me), [me]);
}
export const readAccount = () => describe(readState().me);

/** Any call to the server, with axios's options. It throws a Problem. */
export const callServer = (options) => appStore.call(options);

/** Takes in at once what a call has changed on the server. */
export const catchUp = () => appStore.catchUp();

let retryKey = null;

/**
 * Runs `work(headers)` with an Idempotency-Key that stays the same until some such work succeeds.
 * Submitting a form again after a lost reply therefore finishes what the first try began.
 */
export async function withRetryKey(work) {
  retryKey ??= newId();
  await work({ 'Idempotency-Key': retryKey });
  retryKey = null;
}

const authenticate = (url, data, onRecoveryCode) =>
  withRetryKey(async (headers) => {
    const { token, recoveryCode } = await callServer({ method: 'POST', url, data, headers });
    if (recoveryCode) onRecoveryCode?.(recoveryCode);
    await appStore.beginSession(token);
  });

/** Takes `{email, password}`. */
export const signIn = (credentials) => authenticate('/auth/login', credentials);

/** Takes `{email, password, code?}`. `onRecoveryCode` is called before the user is signed in. */
export const signUp = (credentials, onRecoveryCode) =>
  authenticate('/auth/signup', { ...credentials, timezone: readDeviceZone() }, onRecoveryCode);

/** Takes `{email, code, password}`, and signs in as `signUp` does. */
export const confirmReset = (reset, onRecoveryCode) =>
  authenticate('/auth/password-reset/confirm', reset, onRecoveryCode);

/** Signs out and wipes this user's cache and queue. */
export const signOut = () => appStore.signOut();

// The account is only ever taken from the ordered changes, so a slow reply cannot turn it back.
async function changeAccount(method, url, data) {
  const reply = await callServer({ method, url, data });
  await catchUp();
  return reply;
}

/** Takes any of `{displayName, isTracker, timezone}`. */
export const updateProfile = (profile) => changeAccount('PATCH', '/me', profile);

/** Resolves to `{code, expiresAt}`. */
export const createInvite = () => changeAccount('POST', '/couples/invite');

/** Resolves to the new `{user, couple, partner}`. */
export const joinCouple = (code) => changeAccount('POST', '/couples/join', { code });

export const unlink = () => changeAccount('POST', '/couples/unlink');

/** Deletes the account on the server, then everything of it on this device. */
export const deleteAccount = (password) => appStore.deleteAccount(password);

/** `{address, unencrypted, onThisDevice, problem}` of the server; `problem` says why it is unfit. */
export function useServerAddress() {
  const server = useAppState((state) => state.server);
  return useMemo(() => {
    try {
      const checked = checkServerAddress(server ?? '');
      return { ...checked, onThisDevice: isOnThisDevice(checked.address) };
    } catch (problem) {
      return { address: server ?? '', unencrypted: false, problem };
    }
  }, [server]);
}

/** Changes the server while signed out. It throws a Problem for a wrong or unsafe address. */
export const setServerAddress = async (typed) =>
  appStore.setServer(checkServerAddress(typed).address);
