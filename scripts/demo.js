/** `npm run demo`: a server in memory, with a sample couple and a year of their records. */
import { inReadyCheckout } from './support/checkout.js';

await inReadyCheckout(() => import('../backend/demo/serveDemo.js'));
