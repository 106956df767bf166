/** Reads the dates in a spreadsheet, and works out in which order a sheet writes them. */
import { addDays, isDay, makeDay } from '@couple-wallet/core/days';
import { quote, refusal } from '../refusals.js';

export const DAY_ORDERS = ['dmy', 'mdy', 'ymd'];

const LONGEST_DATE = 60;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = new RegExp(`(${MONTHS.join('|')})[a-z]*`);
const WEEKDAY = /\([^)]*\)|[日月火水木金土]曜日?|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/g;
const TIME = /[t\s]\s*\d{1,2}[:時]\d{2}.*$/;
const ERA = /^(令和|r|平成|h)\s*(\d{1,2}|元)/;
const YEAR_BEFORE_ERA = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const EXCEL_DAY_ZERO = '1899-12-30';

// Excel's own rule, but for a later turn of the century.
const wholeYear = (year) => (year.length === 2 ? Number(year) + (year < '70' ? 2000 : 1900) : year);

function dayFrom(year, month, date) {
  const day = makeDay(wholeYear(year), Number(month), Number(date));
  return isDay(day) ? day : undefined;
}

const inEveryOrder = (day) => (day ? { dmy: day, mdy: day, ymd: day } : {});

/** The day that a cell names in each of the orders in which it can be read: `{dmy?, mdy?, ymd?}`. */
export function readingsOf(cell) {
  if (cell.length > LONGEST_DATE) return {};
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY, '')
    .trim()
    .replace(TIME, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(ERA, (_, era, year) => YEAR_BEFORE_ERA[era] + (Number(year) || 1));
  if (/^\d{8}$/.test(text)) {
    return inEveryOrder(dayFrom(text.slice(0, 4), text.slice(4, 6), text.slice(6)));
  }
  // A date cell that has lost its format shows Excel's count of days.
  if (/^[3-5]\d{4}([.,]\d+)?$/.test(text)) {
    return inEveryOrder(addDays(EXCEL_DAY_ZERO, parseInt(text, 10)));
  }
  const month = MONTHS.indexOf(MONTH_NAME.exec(text)?.[1]) + 1;
  const digits = text.replace(MONTH_NAME, ' ');
  if (!/^[\d\s\p{P}−年月日]+$/u.test(digits)) return {};
  const [a, b, c, ...more] = digits.match(/\d+/g) ?? [];
  if (month > 0) {
    if (!b || c) return {};
    return inEveryOrder(a.length === 4 ? dayFrom(a, month, b) : dayFrom(b, month, a));
  }
  if (!c || more.length > 0) return {};
  if (a.length === 4 || digits.includes('年')) return inEveryOrder(dayFrom(a, b, c));
  return { dmy: dayFrom(c, b, a), mdy: dayFrom(c, a, b), ymd: dayFrom(a, b, c) };
}

/** Whether a cell can be read as a date at all. */
export const looksLikeDay = (cell) => Object.values(readingsOf(cell)).some(Boolean);

/**
 * The one order in which all of a sheet's dates can be read. Refuses to guess between two.
 * @param cells the date cells, as `{row, text, days}`, with `days` from `readingsOf`
 */
export function findDayOrder(cells, today) {
  const telling = cells
    // 29/1/26 is no log of 2029.
    .map(({ days, ...cell }) => ({
      ...cell,
      days: days.ymd > today && days.ymd !== days.dmy ? { ...days, ymd: undefined } : days,
    }))
    .filter(({ days }) => new Set(DAY_ORDERS.map((order) => days[order])).size > 1);
  const readsAll = DAY_ORDERS.filter((order) => telling.every(({ days }) => days[order]));
  const orders =
    readsAll.length > 0
      ? readsAll
      : DAY_ORDERS.filter((order) => telling.some(({ days }) => days[order]));
  const disputed = telling.filter(({ days }) => new Set(orders.map((o) => days[o])).size > 1);
  if (disputed.length === 0) return orders[0];
  const example = disputed.find(({ days }) => orders.every((o) => days[o])) ?? disputed[0];
  throw refusal('day_order', {
    row: example.row,
    value: quote(example.text.trim()),
    choices: orders.map((order) => ({ order, day: example.days[order] ?? null })),
  });
}
