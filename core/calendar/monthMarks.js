/** Lays dates out on a month's grid: bars for those of several days, dots for the rest. */
import { addDays, eachDay, firstDayOf, lastDayOf, weekdayOf } from '../days.js';
import { isOn, spanOf } from './when.js';

const BAR_LANES = 2;

/** The first and last day of the whole weeks that show a month. */
export function gridRange(month, firstWeekday) {
  const column = (day) => (weekdayOf(day) - firstWeekday + 7) % 7;
  const [first, last] = [firstDayOf(month), lastDayOf(month)];
  return [addDays(first, -column(first)), addDays(last, 6 - column(last))];
}

/** Whether a date fills several days. An evening that runs past midnight does not. */
export function isTrip(date, zone) {
  const { first, last } = spanOf(date, zone);
  const isShort = date.startsAt && Date.parse(date.endsAt) - Date.parse(date.startsAt) < 86_400_000;
  return last > first && !isShort;
}

/**
 * For each day of the whole weeks `from` to `to`, `{dates, dots, bars}`. A trip keeps one lane of
 * `bars` throughout, and turns to dots if none is free. Its first day in each week holds that
 * week's bar, `{date, days, begins, ends}`; on its other days `days` is 0.
 * @param dates the occurrences that touch those days, earliest first
 */
export function markDays(dates, from, to, zone) {
  const days = eachDay(from, to);
  const marks = days.map(() => ({ dates: [], dots: [], bars: [] }));
  const laneEnds = Array(BAR_LANES).fill('');
  for (const date of dates) {
    const { first, last } = spanOf(date, zone);
    const lane = isOn(date) && isTrip(date, zone) ? laneEnds.findIndex((end) => end < first) : -1;
    if (lane >= 0) laneEnds[lane] = last;
    const start = first < from ? 0 : days.indexOf(first);
    const end = last > to ? days.length - 1 : days.indexOf(last);
    for (let at = start; at <= end; at += 1) {
      marks[at].dates.push(date);
      if (lane < 0) {
        if (isOn(date)) marks[at].dots.push(date);
        continue;
      }
      const stop = Math.min(end, at - (at % 7) + 6);
      const length = at === start || at % 7 === 0 ? stop - at + 1 : 0;
      const [begins, ends] = [days[at] === first, days[stop] === last];
      marks[at].bars[lane] = { date, days: length, begins, ends };
    }
  }
  return new Map(days.map((day, at) => [day, marks[at]]));
}

/**
 * What a day has room to name: `{shown, more, spare}`, the last being the lines left empty. Trips'
 * bars take their lines first.
 * @param room `{lines, linesWithMore}`: how many fit, and how many if "+2" must go under them
 */
export function fitDay({ dots, bars }, { lines, linesWithMore }) {
  const spare = lines - bars.length - dots.length;
  if (spare >= 0) return { shown: dots, more: 0, spare };
  const shown = dots.slice(0, Math.max(0, linesWithMore - bars.length));
  return { shown, more: dots.length - shown.length, spare: 0 };
}
