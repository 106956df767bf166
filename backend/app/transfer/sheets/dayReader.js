/** Gives the day in each of a sheet's date cells, asking for what the sheet leaves open. */
import { daysBetween, isDay, yearOf } from '@couple-wallet/core/days';
import { cached } from '@couple-wallet/core/values';
import { Skip, quote, refusal, refuseIfTooMany } from '../refusals.js';
import { findDayOrder, namesADay, readingsOf } from './days.js';

const MOST_DATE_CELLS = 60_000;
const HALF_A_YEAR = 183;
// Rows may be this far out of order without the year having turned.
const MOST_DAYS_OUT_OF_ORDER = 31;

const inYear = (year, day) => `${year}${day.slice(4)}`;

/** The day with this month and date that lies within half a year of another. */
const nearest = (day, to) =>
  [0, 1, -1]
    .map((years) => inYear(yearOf(to) + years, day))
    .find((candidate) => Math.abs(daysBetween(to, candidate)) <= HALF_A_YEAR);

/**
 * The first day of each row, by row. The year turns where the dates wrap round.
 * @param firsts each row's first date, as `{row, day, yearless}`
 * @param year of the first row, if its date has none
 */
function daysByRow(firsts, year) {
  const steps = firsts
    .slice(1)
    .map(({ day }, at) => Math.sign(daysBetween(firsts[at].day, nearest(day, firsts[at].day))));
  const direction = steps.reduce((sum, step) => sum + step, 0) < 0 ? -1 : 1;
  const days = new Map();
  let last;
  for (const { row, day, yearless } of firsts) {
    const sameYear = inYear(last ? yearOf(last) : year, day);
    const turns = last && daysBetween(last, sameYear) * direction < -MOST_DAYS_OUT_OF_ORDER;
    if (!yearless) last = day;
    else last = turns ? inYear(yearOf(last) + direction, day) : sameYear;
    days.set(row, last);
  }
  return days;
}

/**
 * Makes `dayOf(text, row)`, which gives the day in a date cell or throws a Skip. It refuses the sheet
 * with `day_year` or `day_order` while the year or the order of its dates is unknown.
 * @param roles those of the columns that hold dates
 */
export function makeDayReader(sheet, roles, { order, year, today }) {
  const cells = new Map();
  const textsIn = ({ texts }) => roles.map((role) => texts[role]).filter(Boolean);
  sheet.eachRow((read) => {
    for (const text of textsIn(read)) {
      cached(cells, text, () => ({ row: read.row, text, days: readingsOf(text) }));
    }
    refuseIfTooMany(cells.size, MOST_DATE_CELLS);
  });
  const dated = [...cells.values()].filter(({ days }) => namesADay(days));
  if (dated[0]?.days.yearless && !year) {
    throw refusal('day_year', { row: dated[0].row, value: quote(dated[0].text.trim()) });
  }
  const dayOrder = order ?? findDayOrder(dated, today);

  function firstDays() {
    const firsts = [];
    sheet.eachRow((read) => {
      const readings = textsIn(read).map((text) => cells.get(text).days);
      const days = readings.find((one) => one[dayOrder]);
      if (days) firsts.push({ row: read.row, day: days[dayOrder], yearless: days.yearless });
    });
    return firsts;
  }
  const lacksYears = dated.some(({ days }) => days.yearless);
  const rowDays = lacksYears && daysByRow(firstDays(), year ?? yearOf(today));

  return function dayOf(text, row) {
    if (text === undefined) throw new Skip('no_day');
    const { [dayOrder]: read, yearless } = cells.get(text).days;
    if (read && !yearless) return read;
    const day = read && nearest(read, rowDays.get(row));
    if (!isDay(day)) throw new Skip('bad_day', { value: quote(text.trim()) });
    return day;
  };
}
