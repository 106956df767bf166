/** Daily logs, her own signs, the tracker's settings and the prediction. */
import { readerOf } from '../sync/reads.js';
import { addRecordRoutes } from '../sync/recordRoutes.js';
import { readPrediction } from './reads.js';
import * as replies from './replies.js';

export async function healthRoutes(app, context) {
  for (const kind of ['logs', 'signs', 'tracking']) addRecordRoutes(app, context, kind);

  const schema = {
    summary: "The tracker's next period, as an estimate",
    returns: replies.prediction,
  };
  app.get('/prediction', { schema }, async ({ member }) => ({
    prediction: await readPrediction(readerOf(context), member),
  }));
}
