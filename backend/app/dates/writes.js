/** What a date's deletion, or its return, does to its expenses. */
import { holdsLive, recordIn } from '../sync/rows.js';

/** Whether a row holds a date that was not deleted, nor left out of its series. */
export const holdsDate = (row) => holdsLive(row) && !recordIn(row).skipped;

export const eventRules = {
  lives: holdsDate,

  // The expenses' stamps stay as they are, so that an edit made meanwhile still wins.
  async onLifeChange(ledger, date) {
    const linked = await ledger.select(date.feed, (rows) =>
      rows.where('dateEventId', '=', date.id),
    );
    for (const row of linked.filter(holdsLive)) {
      const expense = { ...recordIn(row), dateEventId: holdsDate(date) ? date.id : null };
      await ledger.put(row, expense, { dateEventId: date.id });
    }
  },
};
