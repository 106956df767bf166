/** What dates cost. `calendar` is `{events, expensesOf(id), refundsOf(id)}`. */
import { sumYen } from '../money.js';
import { seriesOf } from './occurrences.js';
import { partsOfTrip } from './trips.js';
import { ownDayOf } from './when.js';

/** The ids that a date's expenses link to. A series' own id counts for its first occurrence. */
export function linkIdsOf(events, date) {
  const series = seriesOf(events, date);
  return series && ownDayOf(series) === date.occurrenceDay ? [series.id, date.id] : [date.id];
}

/** A date's expenses. */
export const costsOf = ({ events, expensesOf }, date) =>
  linkIdsOf(events, date).flatMap((id) => expensesOf(id));

/** A date's refunds. */
export const refundsOf = (calendar, date) =>
  linkIdsOf(calendar.events, date).flatMap((id) => calendar.refundsOf(id));

/** What a date has cost by itself. */
export const totalOf = (calendar, date) => sumYen(costsOf(calendar, date));

/** A date, and its parts if it is a trip. */
export const withParts = (events, date) => [date, ...partsOfTrip(events, date.id)];

/** What a date has cost together with its parts. */
export const tripTotalOf = (calendar, date) =>
  sumYen(withParts(calendar.events, date).flatMap((each) => costsOf(calendar, each)));
