/** The sheets and tabs as components. The code of most loads after the first screen. */
import { lazyView } from '@/components/lazyView';
import LogSheet from '../health/LogSheet';
import { SHEETS } from '../sheets';
import EntrySheet from '../wallet/EntrySheet';

export const LAZY_SHEETS = Object.fromEntries(
  Object.entries(SHEETS).map(([name, load]) => [name, lazyView(load)]),
);

// People open the app for these two, so they are in the first script. Being wrapped, their modules
// still run only on first use.
export const SHEET_VIEWS = {
  ...LAZY_SHEETS,
  entry: (props) => <EntrySheet {...props} />,
  log: (props) => <LogSheet {...props} />,
};

/** The tabs after Home. */
export const TAB_VIEWS = {
  Wallet: lazyView(() => import('../wallet/WalletScreen')),
  Dates: lazyView(() => import('../dates/DatesScreen')),
  Health: lazyView(() => import('../health/HealthScreen')),
  Settings: lazyView(() => import('../settings/SettingsScreen')),
};
