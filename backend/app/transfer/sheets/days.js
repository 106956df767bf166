/** Reads the dates in a spreadsheet, and works out in which order a sheet writes them. */
import { addDays, isDay, makeDay } from '@couple-wallet/core/days';
import { DAY_ORDERS } from '@couple-wallet/core/transfer/sheetRoles';
import { quote, refusal } from '../refusals.js';

const LONGEST_DATE = 60;
const MONTHS = [
  'jan|jän|ene|gen',
  'feb|fév|fev',
  'mar|mär|mrt|maa',
  'apr|avr|abr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|aoû|ago',
  'sep|set',
  'oct|okt|ott|out',
  'nov',
  'dec|dez|déc|dic',
].map((starts) => new RegExp(`(?:${starts})[a-zà-ÿ]*`));
const WEEKDAY = /\([^)]*\)|[日月火水木金土]曜日?|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bde\b/g;
const TIME = /[t\s]\s*(?:午[前後])?\s*(\d{1,2})[:時](\d{2}).*$/;
const ERA = /^(令和|r|平成|h)\s*(\d{1,2}|元)/;
const YEAR_BEFORE_ERA = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const EXCEL_DAY_ZERO = '1899-12-30';
// Stands in for a year that a date leaves out. It is a leap year, so that February 29 is read.
const ANY_YEAR = '2000';

// Excel's own rule, but for a later turn of the century.
const wholeYear = (year) => (year.length === 2 ? Number(year) + (year < '70' ? 2000 : 1900) : year);

function dayFrom(year, month, date) {
  const day = makeDay(wholeYear(year), Number(month), Number(date));
  return isDay(day) ? day : undefined;
}

const inEveryOrder = (day) => (day ? { dmy: day, mdy: day, ymd: day } : {});
const withoutYear = (readings) => ({ ...readings, yearless: true });

function readTwoNumbers(text, a, b) {
  if (/[月월]/.test(text)) {
    return /[年년]/.test(text) ? {} : withoutYear(inEveryOrder(dayFrom(ANY_YEAR, a, b)));
  }
  // 10.3 is a number, but 3.10. is a German date.
  if (!/^\d+(\/\d+|\.\d+\.)$/.test(text)) return {};
  return withoutYear({ dmy: dayFrom(ANY_YEAR, b, a), mdy: dayFrom(ANY_YEAR, a, b) });
}

/**
 * The day that a cell names in each of the orders in which it can be read: `{dmy?, mdy?, ymd?}`.
 * With `yearless`, only their months and days mean anything.
 */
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
  const month = MONTHS.findIndex((name) => name.test(text)) + 1;
  const digits = month > 0 ? text.replace(MONTHS[month - 1], ' ') : text;
  if (!/^[\d\s\p{P}−年月日년월일]+$/u.test(digits)) return {};
  const [a, b, c, ...more] = digits.match(/\d+/g) ?? [];
  if (!a || more.length > 0) return {};
  if (month > 0) {
    if (!b) return withoutYear(inEveryOrder(dayFrom(ANY_YEAR, month, a)));
    if (c) return {};
    return inEveryOrder(a.length === 4 ? dayFrom(a, month, b) : dayFrom(b, month, a));
  }
  if (!c) return b ? readTwoNumbers(text, a, b) : {};
  if (a.length === 4 || /[年년]/.test(digits)) return inEveryOrder(dayFrom(a, b, c));
  return { dmy: dayFrom(c, b, a), mdy: dayFrom(c, a, b), ymd: dayFrom(a, b, c) };
}

/** Whether readings hold a day in any order. */
export const namesADay = (readings) => DAY_ORDERS.some((order) => readings[order]);

/** Whether a cell can be read as a date at all. */
export const looksLikeDay = (cell) => namesADay(readingsOf(cell));

/** The time that follows a date, as minutes on a twelve-hour clock; '' if there is none. */
export function minuteIn(cell) {
  const [, hour, minute] = TIME.exec(cell.slice(0, LONGEST_DATE).toLowerCase()) ?? [];
  return hour ? (hour % 12) * 60 + Number(minute) : '';
}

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
    ...(example.days.yearless && { yearless: true }),
    choices: orders.map((order) => ({ order, day: example.days[order] ?? null })),
  });
}
