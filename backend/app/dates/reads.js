/** A date's cost, and the occurrences in a range of days. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { familyOf, occurrencesBetween } from '@couple-wallet/core/calendar/occurrences';
import { byStart } from '@couple-wallet/core/calendar/when';
import { addDays } from '@couple-wallet/core/days';
import { Problem } from '@couple-wallet/core/problem';
import { dateTotal } from '@couple-wallet/core/wallet/totals';
import { coupleFeed } from '../sync/reads.js';
import { recordIn } from '../sync/rows.js';

const MOST_OCCURRENCES = 50_000;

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

/** Sets of records that can be expanded apart: a series with its occurrences, or all the rest. */
function families(events) {
  const byId = new Map();
  for (const event of events) {
    const id = event.repeat || event.seriesId ? familyOf(event) : null;
    if (!byId.has(id)) byId.set(id, []);
    byId.get(id).push(event);
  }
  return byId.values();
}

/** Each occurrence that touches these days in the member's zone, earliest first. */
export async function readOccurrences(db, member, { from, to }) {
  const { timezone } = member.user;
  // The column holds days in UTC, which is within a day of every zone.
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('feed', '=', coupleFeed(member))
    .where('lastDay', '>=', addDays(from, -1))
    .execute();
  const found = [];
  for (const family of families(rows.map(recordIn))) {
    for (const occurrence of occurrencesBetween(family, from, to, timezone)) found.push(occurrence);
    if (found.length > MOST_OCCURRENCES) {
      const message = `These days hold over ${MOST_OCCURRENCES} dates; ask for fewer`;
      throw new Problem('range_too_long', message, { field: 'to' });
    }
    await nextTurn();
  }
  return found.sort(byStart(timezone));
}
