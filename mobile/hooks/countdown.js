/** The time left until an instant on the server's clock, to the second. */
import { useCallback, useSyncExternalStore } from 'react';
import { appStore } from '@/store';

const TICK_MS = 1000;

const pad = (number) => String(Math.floor(number)).padStart(2, '0');

function timeLeft(until) {
  const seconds = Math.floor((Date.parse(until) - appStore.serverNow()) / 1000);
  return seconds > 0
    ? [seconds / 3600, (seconds / 60) % 60, seconds % 60].map(pad).join(':')
    : null;
}

/** 'HH:mm:ss' until the ISO instant; null once it has passed, or if there is none. */
export function useCountdown(until) {
  const subscribe = useCallback(
    (onTick) => {
      const timer = until && setInterval(onTick, TICK_MS);
      return () => clearInterval(timer);
    },
    [until],
  );
  return useSyncExternalStore(subscribe, () => timeLeft(until));
}
