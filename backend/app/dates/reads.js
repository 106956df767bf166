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
import { Problem, notFound } from '@couple-wallet/core/problem';
import { dayInId } from '@couple-wallet/core/records/ids';
import { findOne, readBy, readWhere } from '../sync/reads.js';

const MOST_OCCURRENCES = 50_000;

/** A record or a computed occurrence, with the `total` of its expenses. */
export async function readDate(reader, member, id) {
  if (!member.coupleId) throw notFound();
  const stored = await findOne(reader, member, 'events', id);
  const mayRecur = stored ? stored.occurrenceDay : dayInId(id);
  const events = mayRecur ? await readBy(reader, member, 'events', 'lastDay', [LAST_DAY]) : [];
  const date = stored || computedOccurrence(events, id);
  if (!date || date.skipped) throw notFound();
  const costs = await readBy(reader, member, 'expenses', 'dateEventId', linkIdsOf(events, date));
  return { ...date, total: sumYen(costs) };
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
export async function readOccurrences(reader, member, { from, to }) {
  const { timezone } = member.user;
  // The columns hold days in UTC, which is within a day of every zone.
  const events = await readWhere(reader, member, 'events', (rows, column) =>
    rows
      .where(column('lastDay'), '>=', addDays(from, -1))
      .where((eb) => eb('sortKey', '<=', addDays(to, 1)).or(column('lastDay'), '=', LAST_DAY)),
  );
  const found = [];
  for (const family of families(events)) {
    for (const occurrence of occurrencesBetween(family, from, to, timezone)) found.push(occurrence);
    if (found.length > MOST_OCCURRENCES) {
      const message = `These days hold over ${MOST_OCCURRENCES} dates; ask for fewer`;
      throw new Problem('range_too_long', message, { field: 'to' });
    }
    await nextTurn();
  }
  return found.sort(byStart(timezone));
}
