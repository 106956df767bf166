/** `npm start`: sets up what is missing, then serves. `npm start -- backup` runs that command. */
import { inReadyCheckout } from './support/checkout.js';
import { stopWithNpm } from './support/stopWithNpm.js';

stopWithNpm();
await inReadyCheckout(() => import('../backend/cli/couple-wallet.js'));
