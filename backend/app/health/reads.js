/** The prediction, and the logs that it or an import needs of all the years before. */
import { readBy } from '../sync/reads.js';

/** A user's own logs that are part of a period, in no order. */
export const readPeriodLogs = (reader, member) =>
  readBy(reader, member, 'logs', 'periodOf', [member.user.id]);

/** The prediction as the API gives it, or null. */
export function predictionOf({ prediction, coupleId }) {
  const estimate = JSON.parse(prediction);
  return estimate && { coupleId, ...estimate };
}
