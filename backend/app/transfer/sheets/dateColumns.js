/** Finds the columns that hold a row's date, and joins a date that is spread over several. */
import { looksLikeDay, readingsOf } from './days.js';
import { saysNothing } from './words.js';

const SHARE_THAT_DECIDES = 0.6;

/** The names of a date's columns in any sort of sheet, as pairs for `vocabulary`. */
export const DATE_NAMES = [
  ['date', 'date datetime datum fecha data 日付 日にち 年月日 日時 月日 日期 날짜'],
  ['year', 'year 年 西暦'],
  ['month', 'month 月 年月'],
  ['dayOfMonth', 'day 日'],
];

/** The cells of a column, in a table's first rows, that say something. */
export const sampleOf = ({ sample }, index) =>
  sample.map((cells) => cells[index]?.trim() ?? '').filter((text) => !saysNothing(text));

/** Whether most of a column's first cells pass a test. */
export function holdsMostly(table, index, test) {
  const cells = sampleOf(table, index);
  return cells.length > 0 && cells.filter(test).length >= cells.length * SHARE_THAT_DECIDES;
}

/**
 * The roles, with the date's columns settled by what stands beside them and by what they hold.
 * @param otherDates roles that date a row as well as 'date' does
 */
export function withDateColumns(roles, table, otherDates = []) {
  const has = (role) => roles.includes(role);
  if (!has('date') && has('month') && has('dayOfMonth')) return roles;
  // Beside a date, "Day" is the weekday or the day of the cycle.
  const settled = roles.map((role) => (['month', 'dayOfMonth'].includes(role) ? null : role));
  if (has('date')) return settled;
  const holdsDays = (at) => holdsMostly(table, at, looksLikeDay);
  const day = roles.indexOf('dayOfMonth');
  if (day >= 0 && (holdsDays(day) || table.sample.length === 0)) return settled.with(day, 'date');
  const found = otherDates.some(has) ? -1 : settled.findIndex((role, at) => !role && holdsDays(at));
  return found < 0 ? settled : settled.with(found, 'date');
}

// A spreadsheet may format a year as any other number: 2,026 or 2026.0.
const withMark = (text, mark) =>
  text
    .normalize('NFKC')
    .trim()
    .replace(/[.,]0$|(?<=^\d)[.,\s](?=\d{3}$)/, '')
    .replace(/\d$/, `$&${mark}`);

/**
 * Makes the function that gives a row's `texts` their whole date. A year or a month that is written
 * only where it changes holds for the rows below.
 */
export function makeDateJoiner() {
  let [year, month] = ['', ''];
  return (texts) => {
    year = texts.year ? withMark(texts.year, '年') : year;
    month = texts.month ? withMark(texts.month, '月') : month;
    if (texts.dayOfMonth && !texts.date) {
      texts.date = `${year}${month} ${withMark(texts.dayOfMonth, '日')}`.trim();
    } else if (year && texts.date && readingsOf(texts.date).yearless) {
      texts.date = `${year} ${texts.date}`;
    }
  };
}
