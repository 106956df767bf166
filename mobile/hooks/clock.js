/** The present moment for screens. "Today" moves at midnight while the app is open. */
import { dayIn } from '@couple-wallet/core/zones';
import { useSyncExternalStore } from 'react';
import { readClock, watchClock } from '@/store/clock';

export { deviceZone as readDeviceZone, watchClock } from '@/store/clock';

const useClock = (select) => useSyncExternalStore(watchClock, () => select(readClock()));

/** The time in milliseconds, to the minute. */
export const useNow = () => useClock(({ now }) => now);

/** The device's time zone. */
export const useDeviceZone = () => useClock(({ zone }) => zone);

/** Today in a zone, by default the device's. */
export const useToday = (zone) => useClock((clock) => dayIn(clock.now, zone ?? clock.zone));
