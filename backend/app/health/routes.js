/** Daily logs, the tracker's settings and the prediction. */
import { addRecordRoutes } from '../sync/recordRoutes.js';
import { predictionOf } from './reads.js';
import * as replies from './replies.js';

export async function healthRoutes(app, context) {
  for (const kind of ['logs', 'tracking']) addRecordRoutes(app, context, kind);

  const schema = {
    summary: "The tracker's next period, as an estimate",
    returns: replies.prediction,
  };
  app.get('/prediction', { schema }, async ({ member }) => ({ prediction: predictionOf(member) }));
}
