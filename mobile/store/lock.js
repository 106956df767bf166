/**
 * Each user's lock on this device, and whether it is open now. A lock is
 * `{salt, digest, awayMinutes, biometrics, failures, failedAt}`, and never leaves the device.
 */
import { wasAwayTooLong } from '@couple-wallet/core/lock/rules';
import { Problem } from '@couple-wallet/core/problem';
import { sameValue } from '@couple-wallet/core/values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { readPresence, watchPresence } from '@/services/lock/presence';
import { watchOtherTabs } from '@/services/tabs';
import { appStore } from '.';

const KEY = 'locks';

// The only way on from there is the password, which outranks the PIN.
const isSignedOut = ({ status }) => status === 'signedOut';

/** `locks` is by user id, and null until it has been read. A kept session starts locked. */
export const useLockStore = create(() => ({
  locks: null,
  unlocked: isSignedOut(appStore.state.getState()),
  presence: readPresence(),
}));

const signedInId = () => appStore.state.getState().me?.user.id;

/** The signed-in user's lock, if there is one. */
export const readLock = () => useLockStore.getState().locks?.[signedInId()];

/** Takes in the locks on disk. */
export async function loadLocks() {
  const stored = await AsyncStorage.getItem(KEY)
    .then(JSON.parse)
    .catch(() => null);
  const locks = stored ?? {};
  if (!sameValue(locks, useLockStore.getState().locks)) useLockStore.setState({ locks });
}

function locksWith(userId, lock) {
  const { [userId]: replaced, ...others } = useLockStore.getState().locks;
  return lock ? { ...others, [userId]: lock } : others;
}

const writeLocks = (locks) =>
  Object.keys(locks).length > 0
    ? AsyncStorage.setItem(KEY, JSON.stringify(locks))
    : AsyncStorage.removeItem(KEY);

/** Replaces the user's lock, or with null removes it, and leaves the app open. */
export async function saveLock(lock) {
  const locks = locksWith(signedInId(), lock);
  await writeLocks(locks).catch(() => {
    throw new Problem('storage_full', 'This device has no room for the lock');
  });
  useLockStore.setState({ locks, unlocked: true });
}

/** Counts a try, and opens the app if it was right. Full storage stops neither. */
export async function recordTry(wasRight) {
  const lock = readLock();
  if (!lock) return;
  const failures = wasRight ? 0 : lock.failures + 1;
  const locks = locksWith(signedInId(), { ...lock, failures, failedAt: Date.now() });
  useLockStore.setState({ locks, ...(wasRight && { unlocked: true }) });
  await writeLocks(locks).catch(() => {});
}

let leftAt = null;

// One update, so that no frame shows the app between the cover and the lock screen.
function followPresence(presence) {
  const now = { clock: Date.now(), uptime: performance.now() };
  const lock = readLock();
  const expired = presence === 'active' && leftAt && lock && wasAwayTooLong(lock, leftAt, now);
  if (presence === 'background') leftAt ??= now;
  if (presence === 'active') leftAt = null;
  useLockStore.setState({ presence, ...(expired && { unlocked: false }) });
}

// A scope ends with its user's id.
async function forgetLock(scope) {
  await loadLocks();
  const locks = locksWith(scope.split('/').at(-1), null);
  useLockStore.setState({ locks });
  await writeLocks(locks);
}

loadLocks();
appStore.onWipe(forgetLock);
watchOtherTabs(loadLocks);
watchPresence(followPresence);
appStore.state.subscribe((state, before) => {
  if (isSignedOut(state) && !isSignedOut(before)) useLockStore.setState({ unlocked: true });
});
