/** The logs that a prediction, or an import, needs of all the years before. */
import { prepared } from '../db/prepared.js';
import { recordIn } from '../sync/rows.js';

const periodRows = prepared((db, $) =>
  db
    .selectFrom('records')
    .select('body')
    .where('feed', '=', $.userId)
    .where('periodDay', 'is not', null),
);

/** A user's own logs that are part of a period, in no order. */
export const readPeriodLogs = async (db, userId) =>
  (await periodRows(db, { userId })).map(recordIn);
