/** What helps in choosing a day: overlaps, the estimated period, and the money that will be left. */
import { estimatedCycles } from '../cycle/prediction.js';
import { addDays, daysBetween, lastDayOf, monthOf, weekdayOf } from '../days.js';
import { sumYen } from '../money.js';
import { dayIn } from '../zones.js';
import { tripTotalOf } from './costs.js';
import { isTrip } from './monthMarks.js';
import { occurrencesBetween } from './occurrences.js';
import { hasEnded, isOn, spanOf } from './when.js';

const OPEN_ENDED_MS = 2 * 3_600_000;
const WEEKS_TO_SEARCH = 6;
const SATURDAY = 6;

// An anniversary marks a day without taking it up.
const takesTime = (date) => isOn(date) && !date.anniversary;

function instantsOf({ startsAt, endsAt }) {
  const start = Date.parse(startsAt);
  return [start, endsAt > startsAt ? Date.parse(endsAt) : start + OPEN_ENDED_MS];
}

function sharesTime(a, b) {
  if (!a.startsAt || !b.startsAt) return true;
  const [[aStart, aEnd], [bStart, bEnd]] = [instantsOf(a), instantsOf(b)];
  return aStart < bEnd && bStart < aEnd;
}

/**
 * The other dates at the same time as `date`, whoever's they are. One with no end is taken to last
 * two hours. A trip and its parts do not clash.
 */
export function overlapsOf(events, date, zone) {
  const { first, last } = spanOf(date, zone);
  const belongs = (other) => other.id === date.tripId || (date.id && other.tripId === date.id);
  return occurrencesBetween(events, first, last, zone).filter(
    (other) =>
      other.id !== date.id && !belongs(other) && takesTime(other) && sharesTime(date, other),
  );
}

/** From today on, each estimated period together with its likely range: `{from, to}`. */
export const periodWindows = (prediction, today) =>
  estimatedCycles(prediction, today)
    .map(({ likelyStart, likelyEnd, periodEnd }) => ({
      from: likelyStart < today ? today : likelyStart,
      to: likelyEnd > periodEnd ? likelyEnd : periodEnd,
    }))
    .filter(({ from, to }) => from <= to);

/** The window, if any, that the days `first` to `last` run into. */
export const windowOver = (windows, { first, last }) =>
  windows.find(({ from, to }) => first <= to && last >= from) ?? null;

/**
 * The nearest weekend clear of the estimated period and of other trips: `{saturday, day}`, or null.
 * `day` is where this date would start: Saturday, unless it now starts on a Friday or a Sunday.
 */
export function nearestClearWeekend(events, date, { prediction, today, zone }) {
  const windows = periodWindows(prediction, today);
  const cycles = estimatedCycles(prediction, today);
  // Nothing is known of the period after the last estimate, so no weekend there counts as clear.
  const unknownFrom = addDays(cycles.at(-1).likelyStart, prediction.avgCycleDays);
  const span = spanOf(date, zone);
  const length = daysBetween(span.first, span.last);
  const weekday = weekdayOf(span.first);
  const fromSaturday = { 5: -1, 0: 1 }[weekday] ?? 0;
  const distance = ({ day }) => Math.abs(daysBetween(span.first, day));
  const isClear = ({ saturday, day }) => {
    const days = [saturday, addDays(saturday, 1), day, addDays(day, length)].sort();
    const [first, last] = [days[0], days.at(-1)];
    if (day < today || last >= unknownFrom || windowOver(windows, { first, last })) return false;
    return !occurrencesBetween(events, first, last, zone).some(
      (other) => other.id !== date.id && isOn(other) && isTrip(other, zone),
    );
  };
  const weekends = Array.from({ length: WEEKS_TO_SEARCH * 2 + 1 }, (_, index) => {
    const saturday = addDays(span.first, SATURDAY - weekday + (WEEKS_TO_SEARCH - index) * 7);
    return { saturday, day: addDays(saturday, fromSaturday) };
  });
  return weekends.sort((a, b) => distance(a) - distance(b)).find(isClear) ?? null;
}

/** The dates with a budget that are still to come, or under way, this month. */
export function budgetedDates(events, { now, zone }) {
  const today = dayIn(now, zone);
  const dates = occurrencesBetween(events, today, lastDayOf(monthOf(today)), zone).filter(
    (date) => date.budget && isOn(date) && !hasEnded(date, now, zone),
  );
  // A trip's budget covers its parts.
  return dates.filter(({ tripId }) => !dates.some(({ id }) => id === tripId));
}

/** What these dates' budgets have yet to take from the wallet; what is paid has left it already. */
export const stillToSpend = (calendar, dates) =>
  sumYen(dates.map((date) => ({ amount: Math.max(0, date.budget - tripTotalOf(calendar, date)) })));
