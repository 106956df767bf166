/** A year of dates in figures. */
import { makeDay, monthsFrom } from '../days.js';
import { sumYen } from '../money.js';
import { dayIn } from '../zones.js';
import { occurrencesBetween } from './occurrences.js';
import { rankPlaces } from './search.js';
import { hasEnded, isOurs, spanOf } from './when.js';

const FAVOURITES = 5;

/** The dates for both that began in a year and have ended. */
export function datesOfYear(events, year, { now, zone }) {
  const [first, last] = [makeDay(year, 1, 1), makeDay(year, 12, 31)];
  const today = dayIn(now, zone);
  return occurrencesBetween(events, first, last < today ? last : today, zone).filter(
    (date) => isOurs(date) && spanOf(date, zone).first >= first && hasEnded(date, now, zone),
  );
}

/**
 * `{count, total, average, months, places, best}` for a year's dates. A date's whole cost counts in
 * the month that it began, and the average is over the dates that have expenses. A trip and its
 * parts count as one date.
 * @param amounts what each of the dates cost by itself
 */
export function reviewYear(dates, amounts, year, zone) {
  const byId = new Map(dates.map((date) => [date.id, date]));
  const wholes = new Map();
  dates.forEach((date, at) => {
    const whole = byId.get(date.tripId) ?? date;
    wholes.set(whole, (wholes.get(whole) ?? 0) + amounts[at]);
  });
  const costs = [...wholes]
    .map(([date, amount]) => ({ day: spanOf(date, zone).first, amount }))
    .filter(({ amount }) => amount > 0);
  const total = sumYen(costs);
  const rated = dates.filter((date) => date.rating).reverse();
  return {
    count: wholes.size,
    total,
    average: costs.length > 0 ? Math.round(total / costs.length) : 0,
    months: monthsFrom(`${year}-01`, `${year}-12`).map((month) => ({
      month,
      amount: sumYen(costs.filter(({ day }) => day.startsWith(month))),
    })),
    places: rankPlaces(dates).slice(0, FAVOURITES),
    best: rated.sort((a, b) => b.rating - a.rating)[0] ?? null,
  };
}
