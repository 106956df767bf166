/** The parts of the app whose code loads after Home is up, and the loading of it. */
import { lazyView } from '@/components/lazyView';
import { loadChecks } from '@/hooks/writes';
import { SHEETS } from '../sheets';

export const SHEET_VIEWS = Object.fromEntries(
  Object.entries(SHEETS).map(([name, load]) => [name, lazyView(load)]),
);

export const SheetStack = lazyView(() => import('./SheetStack'), null);

export const TAB_VIEWS = {
  Wallet: lazyView(() => import('../wallet/WalletScreen')),
  Dates: lazyView(() => import('../dates/DatesScreen')),
  Health: lazyView(() => import('../health/HealthScreen')),
  Settings: lazyView(() => import('../settings/SettingsScreen')),
};

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Loads all of it, one part at a time, so that taps are instant and everything opens offline. */
export async function preloadViews() {
  const views = [SheetStack, ...Object.values(TAB_VIEWS), ...Object.values(SHEET_VIEWS)];
  for (const load of [loadChecks, ...views.map((view) => view.preload)]) {
    await pause(0);
    // A part that fails here is tried again, with a message, when it is needed.
    await load().catch(() => {});
  }
}
