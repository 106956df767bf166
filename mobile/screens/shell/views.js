/** The parts of the app whose code loads after the first screen is up, and the loading of it. */
import { lazyView } from '@/components/lazyView';
import { loadChecks } from '@/hooks/writes';
import { SHEETS } from '../sheets';

export const SHEET_VIEWS = Object.fromEntries(
  Object.entries(SHEETS).map(([name, load]) => [name, lazyView(load)]),
);

export const TAB_VIEWS = {
  Wallet: lazyView(() => import('../wallet/WalletScreen')),
  Dates: lazyView(() => import('../dates/DatesScreen')),
  Health: lazyView(() => import('../health/HealthScreen')),
  Settings: lazyView(() => import('../settings/SettingsScreen')),
};

export const TabNavigator = lazyView(() => import('./TabNavigator'));
export const SheetStack = lazyView(() => import('./SheetStack'), null);
export const Toasts = lazyView(() => import('./Toasts'), null);
export const Entrance = lazyView(() => import('../auth/Entrance'), null);

// Long enough for the first screen to be drawn and the rest of the cache to be read.
const HEAD_START_MS = 150;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Loads all of it, one part at a time, so that taps are instant and everything opens offline. */
export async function preloadViews() {
  const views = [
    TabNavigator,
    ...Object.values(TAB_VIEWS),
    SheetStack,
    Toasts,
    SHEET_VIEWS.entry,
    ...Object.values(SHEET_VIEWS),
    Entrance,
  ];
  await pause(HEAD_START_MS);
  for (const load of [loadChecks, ...views.map((view) => view.preload)]) {
    // A part that fails here is tried again, with a message, when it is needed.
    await load().catch(() => {});
    await pause(0);
  }
}
