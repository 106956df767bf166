/** A date's cost, and the occurrences in a range of days. */
import { occurrencesBetween } from '@couple-wallet/core/calendar/occurrences';
import { addDays } from '@couple-wallet/core/days';
import { dateTotal } from '@couple-wallet/core/wallet/totals';
import { coupleFeed } from '../sync/reads.js';
import { recordIn } from '../sync/rows.js';

/** The sum of the expenses linked to a date. */
export async function readTotal(db, member, eventId) {
  const expenses = await db
    .selectFrom('records')
    .select(['amount', 'dateEventId'])
    .where('feed', '=', coupleFeed(member))
    .where('dateEventId', '=', eventId)
    .where('amount', 'is not', null)
    .execute();
  return dateTotal(expenses, eventId);
}

/** Each occurrence that touches these days in the member's zone, earliest first. */
export async function readOccurrences(db, member, { from, to }) {
  // The columns hold days in UTC, which is within a day of every zone.
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('feed', '=', coupleFeed(member))
    .where('lastDay', '>=', addDays(from, -1))
    .execute();
  return occurrencesBetween(rows.map(recordIn), from, to, member.user.timezone);
}
