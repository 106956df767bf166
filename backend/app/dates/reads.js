/** A date's cost, and the occurrences in a range of days. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { linkIdsOf } from '@couple-wallet/core/calendar/edits';
import {
  computedOccurrence,
  familyOf,
  occurrencesBetween,
} from '@couple-wallet/core/calendar/occurrences';
import { byStart } from '@couple-wallet/core/calendar/when';
import { LAST_DAY, addDays } from '@couple-wallet/core/days';
import { sumYen } from '@couple-wallet/core/money';
import { Problem } from '@couple-wallet/core/problem';
import { dayInId } from '@couple-wallet/core/records/ids';
import { notFound } from '../http/errors.js';
import { rowsByKey } from '../sync/ledger.js';
import { coupleFeed } from '../sync/reads.js';
import { holdsLive, recordIn } from '../sync/rows.js';

const MOST_OCCURRENCES = 50_000;

/** Narrows a feed's rows to the live series and the records of their occurrences. */
export const recurringRows = (rows) => rows.where('lastDay', '=', LAST_DAY);

/** What narrows a feed's rows to a date's live expenses. */
export const expenseRowsOf = (events, date) => (rows) =>
  rows.where('dateEventId', 'in', linkIdsOf(events, date)).where('amount', 'is not', null);

/** A record or a computed occurrence, with the `total` of its expenses. */
export async function readDate(db, member, id) {
  const feed = member.coupleId;
  if (!feed) throw notFound();
  const rows = db.selectFrom('records').selectAll().where('feed', '=', feed);
  const [row] = await rowsByKey(db, { feed, kind: 'events', id });
  const stored = holdsLive(row) && recordIn(row);
  const mayRecur = stored ? stored.occurrenceDay : dayInId(id);
  const events = mayRecur ? (await recurringRows(rows).execute()).map(recordIn) : [];
  const date = stored || computedOccurrence(events, id);
  if (!date || date.skipped) throw notFound();
  return { ...date, total: sumYen(await expenseRowsOf(events, date)(rows).execute()) };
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
  // The columns hold days in UTC, which is within a day of every zone.
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('feed', '=', coupleFeed(member))
    .where('lastDay', '>=', addDays(from, -1))
    .where((eb) => eb('sortKey', '<=', addDays(to, 1)).or('lastDay', '=', LAST_DAY))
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
