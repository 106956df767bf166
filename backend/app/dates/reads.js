/** A date's cost, and the occurrences in a range of days. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { linkIdsOf } from '@couple-wallet/core/calendar/costs';
import {
  occurrenceOn,
  occurrencesBetween,
  slotMeantBy,
} from '@couple-wallet/core/calendar/occurrences';
import { familyKeyIn, familyKeyOf, slotIdOn } from '@couple-wallet/core/calendar/slots';
import { byStart } from '@couple-wallet/core/calendar/when';
import { LAST_DAY, addDays } from '@couple-wallet/core/days';
import { sumYen } from '@couple-wallet/core/money';
import { Problem, notFound } from '@couple-wallet/core/problem';
import { dayInId } from '@couple-wallet/core/records/ids';
import { cached } from '@couple-wallet/core/values';
import { findOne, readBy, readWhere } from '../sync/reads.js';

const MOST_OCCURRENCES = 50_000;

/** The occurrence that an id with no record means: the record in its slot, or else the computed one. */
async function readOccurrence(eventsBy, parts, id) {
  const slot = slotMeantBy(parts, id);
  const [record] = await eventsBy('slot', slot ? slotIdOn(slot.series, slot.day) : id);
  return record ?? (slot && occurrenceOn(slot.series, slot.day));
}

/** A record or a computed occurrence, with the `total` of its expenses and `tripTotal` with its parts'. */
export async function readDate(reader, member, id) {
  if (!member.coupleId) throw notFound();
  const eventsBy = (index, key) => readBy(reader, member, 'events', index, key ? [key] : []);
  const stored = await findOne(reader, member, 'events', id);
  if (!stored && !dayInId(id)) throw notFound();
  const parts = await eventsBy('parts', stored ? familyKeyOf(stored) : familyKeyIn(id));
  const date = stored ?? (await readOccurrence(eventsBy, parts, id));
  if (!date || date.skipped) throw notFound();

  const costOf = async (ids) =>
    sumYen(await readBy(reader, member, 'expenses', 'dateEventId', ids));
  const total = await costOf(date.repeat ? [id] : linkIdsOf(parts, date));
  const tripParts = (await eventsBy('trip', date.id)).map((part) => part.id);
  return { ...date, total, tripTotal: total + (await costOf(tripParts)) };
}

/** Sets of records that can be expanded apart: a series with its occurrences, or all the rest. */
function families(events) {
  const byKey = new Map();
  for (const event of events) cached(byKey, familyKeyOf(event), () => []).push(event);
  return byKey.values();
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
