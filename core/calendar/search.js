/** Finding dates by their words, and the places that the couple has been to. */
import { addDays, addMonths, monthOf } from '../days.js';
import { foldForSearch } from '../text.js';
import { cached } from '../values.js';
import { dayIn } from '../zones.js';
import { currentOccurrence, indexOf, occurrencesBetween, seriesOf } from './occurrences.js';
import { finalDayOf, repeatDaysIn } from './repeat.js';
import { slotIdOn } from './slots.js';
import { MONTHS_OF_REPEATS } from './timeline.js';
import { isIdea, isOn, isOurs, ownDayOf, startOf } from './when.js';

const texts = new WeakMap();
const places = new WeakMap();
const sortedLists = new WeakMap();

const textOf = (event) =>
  cached(texts, event, () =>
    event.withheld
      ? ''
      : foldForSearch([event.title, event.place, event.memo, event.memory].join('\n')),
  );

/** A date's place, spelt so that two spellings of one place are equal. */
const placeKeyOf = (event) => cached(places, event, () => foldForSearch(event.place).trim());

const latestFirst = (a, b) => (startOf(a) < startOf(b) ? 1 : -1);

/** Single dates and occurrence records, the latest first. */
const storedDates = (events) =>
  cached(sortedLists, events, () =>
    events.filter((event) => !event.repeat && !event.skipped && !isIdea(event)).sort(latestFirst),
  );

const nearestDays = new WeakMap();

function findNearestDay(series, today, isSkipped) {
  const [first, final] = [ownDayOf(series), finalDayOf(series)];
  const daysOf = (month) => repeatDaysIn(series, month).filter((day) => !isSkipped(day));
  const from = monthOf(first > today ? first : today);
  const horizon = final ? monthOf(final) : addMonths(from, MONTHS_OF_REPEATS);
  for (let month = from; month <= horizon; month = addMonths(month, 1)) {
    const next = daysOf(month).find((day) => day >= today);
    if (next) return next;
  }
  const latest = horizon < from ? horizon : from;
  for (let month = latest; month >= monthOf(first); month = addMonths(month, -1)) {
    const last = daysOf(month).at(-1);
    if (last) return last;
  }
  return first;
}

/** A part's next occurrence, or its last if it has ended. */
function nearestOccurrence(events, series, today) {
  const { standIns } = indexOf(events);
  const isSkipped = (day) => standIns.get(slotIdOn(series, day))?.skipped;
  const known = nearestDays.get(series);
  if (known?.today !== today || known.standIns !== standIns) {
    nearestDays.set(series, { today, standIns, day: findNearestDay(series, today, isSkipped) });
  }
  return currentOccurrence(events, series, nearestDays.get(series).day);
}

/** The one occurrence that stands for some parts of a series: the next, or else the last. */
function representative(events, parts, today) {
  const dates = parts
    .map((series) => nearestOccurrence(events, series, today))
    .filter((date) => !date.skipped && !isIdea(date))
    .sort(latestFirst);
  return dates.findLast((date) => ownDayOf(date) >= today) ?? dates[0];
}

/** Does a search's one-time work ahead of the first keystroke. */
export function prepareSearch(events, today) {
  storedDates(events).forEach(textOf);
  for (const series of indexOf(events).series) nearestOccurrence(events, series, today);
}

/**
 * The ideas, then the dates from latest to earliest, whose title, place, memo or memory holds every
 * word of the query. Case, width and hiragana against katakana make no difference. A series
 * shows once, and beside it only those occurrences that have words of their own.
 */
export function searchDates(events, query, { now, zone, limit }) {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  const matches = (event) => words.every((word) => textOf(event).includes(word));
  const { parts, ideas } = indexOf(events);
  const found = new Set(
    [...parts.values()].flatMap(
      (family) => representative(events, family.filter(matches), dayIn(now, zone)) ?? [],
    ),
  );
  const repeatsItsSeries = (date) => {
    const series = seriesOf(events, date);
    return series && textOf(series) === textOf(date);
  };
  let wanted = limit;
  for (const date of storedDates(events)) {
    if (!matches(date) || repeatsItsSeries(date)) continue;
    found.add(date);
    wanted -= 1;
    if (wanted === 0) break;
  }
  const dates = [...found].sort(latestFirst);
  return [...ideas.filter(matches), ...dates].slice(0, limit);
}

/** The places of some dates as `{place, visits}`, the most visited first, in their first spelling. */
export function rankPlaces(dates) {
  const ranked = new Map();
  for (const date of dates) {
    const key = placeKeyOf(date);
    if (!key) continue;
    if (!ranked.has(key)) ranked.set(key, { key, place: date.place.trim(), visits: 0 });
    ranked.get(key).visits += 1;
  }
  return [...ranked.values()].sort((a, b) => b.visits - a.visits);
}

/** Every place of a date or series that began before today, ranked. */
export const visitedPlaces = (events, today) =>
  rankPlaces(
    [...storedDates(events), ...indexOf(events).series].filter(
      (date) => isOn(date) && startOf(date) < today,
    ),
  );

/** The few visited places that hold what is typed, leaving out one typed in full. */
export function suggestPlaces(visited, typed, limit) {
  const wanted = foldForSearch(typed).trim();
  return visited
    .filter(({ key, place }) => key.includes(wanted) && place !== typed.trim())
    .slice(0, limit)
    .map(({ place }) => place);
}

/** The latest visit to a date's place that began before it and before now, or null. */
export function lastTimeHere(events, date, { now, zone }) {
  const key = placeKeyOf(date);
  if (!key) return null;
  const today = dayIn(now, zone);
  const before = isIdea(date) || ownDayOf(date) > today ? today : ownDayOf(date);
  const isVisit = (other) =>
    placeKeyOf(other) === key && isOurs(other) && other.id !== date.id && ownDayOf(other) < before;
  const stored = storedDates(events).find(isVisit);
  const series = indexOf(events).series.filter((each) => placeKeyOf(each) === key);
  if (series.length === 0) return stored ?? null;
  const since = stored ? ownDayOf(stored) : series.map(ownDayOf).sort()[0];
  // A month at a time, so that an old weekly series is not expanded back to its beginning.
  for (let to = before; to >= since; to = addDays(to, -31)) {
    const visit = occurrencesBetween(events, addDays(to, -30), to, zone).reverse().find(isVisit);
    if (visit) return visit;
  }
  return stored ?? null;
}
