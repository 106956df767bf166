/** What a date's deletion, or its return, does to its expenses. */
import { holdsLive, recordIn } from '../sync/rows.js';

export const eventRules = {
  // The expenses' stamps stay as they are, so that an edit made meanwhile still wins.
  async onLifeChange(ledger, date) {
    const linked = await ledger.select(date.feed, (rows) =>
      rows.where('dateEventId', '=', date.id),
    );
    for (const row of linked.filter(holdsLive)) {
      const expense = { ...recordIn(row), dateEventId: holdsLive(date) ? date.id : null };
      await ledger.put(row, expense, { dateEventId: date.id });
    }
  },
};
