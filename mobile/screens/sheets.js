/**
 * Every sheet by the name that `openSheet` takes. Each file's default export gets the props given
 * there and `close(result)`, and renders a `<Sheet>`.
 */
import auth from './auth/sheets.js';
import dates from './dates/sheets.js';
import health from './health/sheets.js';
import link from './link/sheets.js';
import lock from './lock/sheets.js';
import photos from './photos/sheets.js';
import settings from './settings/sheets.js';
import shell from './shell/sheets.js';
import sync from './sync/sheets.js';
import transfer from './transfer/sheets.js';
import wallet from './wallet/sheets.js';

export const SHEETS = {
  ...auth,
  ...dates,
  ...health,
  ...link,
  ...lock,
  ...photos,
  ...settings,
  ...shell,
  ...sync,
  ...transfer,
  ...wallet,
};
