/** Lays dates out on a month's grid: bars for those of several days, dots for the rest. */
import { addDays, eachDay, firstDayOf, lastDayOf, weekdayOf } from '../days.js';
import { isOn, spanOf } from './when.js';

export const BAR_LANES = 2;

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
 * For each day from `from` to `to`, `{dates, dots, bars}`. `bars` has a slot for each lane, empty
 * or `{date, begins, ends}`; a trip keeps its lane throughout, and turns to dots if none is free.
 * @param dates occurrences, earliest first
 */
export function markDays(dates, from, to, zone) {
  const days = eachDay(from, to);
  const marks = new Map(days.map((day) => [day, { dates: [], dots: [], bars: [] }]));
  const laneEnds = Array(BAR_LANES).fill('');
  for (const date of dates) {
    const { first, last } = spanOf(date, zone);
    const lane = isOn(date) && isTrip(date, zone) ? laneEnds.findIndex((end) => end < first) : -1;
    if (lane >= 0) laneEnds[lane] = last;
    for (const day of days.filter((each) => each >= first && each <= last)) {
      const mark = marks.get(day);
      mark.dates.push(date);
      if (lane >= 0) mark.bars[lane] = { date, begins: day === first, ends: day === last };
      else if (isOn(date)) mark.dots.push(date);
    }
  }
  return marks;
}
