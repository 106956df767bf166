/** What the lock means for the screen. It loads before Home, so the rest is in `unlocking.js`. */
import { useEffect } from 'react';
import { useAppState } from '@/hooks/records';
import { hideInAppSwitcher } from '@/services/lock/appSwitcher';
import { useLockStore } from '@/store/lock';

const useUserId = () => useAppState(({ me }) => me?.user.id);

/** The signed-in user's lock on this device, or undefined. */
export function useLock() {
  const userId = useUserId();
  return useLockStore(({ locks }) => locks?.[userId]);
}

/** 'unknown' until the locks are read, 'locked', 'away' while the app is not in front, or 'open'. */
export function useLockStatus() {
  const userId = useUserId();
  return useLockStore(({ locks, unlocked, presence }) => {
    if (!userId) return 'open';
    if (!locks) return 'unknown';
    if (!locks[userId]) return 'open';
    if (!unlocked) return 'locked';
    return presence === 'active' ? 'open' : 'away';
  });
}

/** Whether the app may not be seen or used. While it is only away, it keeps its focus. */
export const useIsLocked = () => ['locked', 'unknown'].includes(useLockStatus());

/** Keeps the app out of the system's switcher for as long as there is a lock. */
export function useHiddenInAppSwitcher() {
  const hasLock = Boolean(useLock());
  useEffect(() => {
    if (!hasLock) return undefined;
    hideInAppSwitcher(true).catch(console.warn);
    return () => void hideInAppSwitcher(false).catch(console.warn);
  }, [hasLock]);
}
