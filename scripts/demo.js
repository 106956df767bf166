/** `npm run demo`: a server in memory, with a sample couple and a year of their records. */
import { inReadyCheckout } from './support/checkout.js';
import { stopWithNpm } from './support/stopWithNpm.js';

stopWithNpm();
await inReadyCheckout(() => import('../backend/demo/serveDemo.js'));
