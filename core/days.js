/** Days ('YYYY-MM-DD') and months ('YYYY-MM') as strings, which sort and compare as they read. */
import { addDays as addToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2999-12-31';

const pad = (number, width = 2) => String(number).padStart(width, '0');

/** The day with this year, month (1–12) and day of the month. */
export const makeDay = (year, month, date) => `${pad(year, 4)}-${pad(month)}-${pad(date)}`;

/** Local noon of a day, for pickers and formatters. No clock change crosses noon. */
export const dayToDate = (day) =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);

/** The day that a Date falls on by this device's clock. */
export const dateToDay = (date) => makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** Whether the value is a real day between FIRST_DAY and LAST_DAY. */
export const isDay = (value) =>
  typeof value === 'string' &&
  /^\d{4}-\d{2}-\d{2}$/.test(value) &&
  value >= FIRST_DAY &&
  value <= LAST_DAY &&
  dateToDay(dayToDate(value)) === value;

/** Whether the value is a real month. */
export const isMonth = (value) => typeof value === 'string' && isDay(`${value}-01`);

/** The day `count` days later; a negative count goes back. */
export const addDays = (day, count) => dateToDay(addToDate(dayToDate(day), count));

/** The same day of the month `count` months later, or that month's last day if it is shorter. */
export const addMonthsToDay = (day, count) => dateToDay(addMonthsToDate(dayToDate(day), count));

/** How many days `to` lies after `from`. */
export const daysBetween = (from, to) => differenceInCalendarDays(dayToDate(to), dayToDate(from));

/** Every day from `from` to `to`, both included. */
export const eachDay = (from, to) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) =>
    addDays(from, index),
  );

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (day) => dayToDate(day).getDay();

/** The year of a day or a month, as a number. */
export const yearOf = (day) => Number(day.slice(0, 4));

/** The day of the month, as a number. */
export const dateOf = (day) => Number(day.slice(8));

/** The month that holds a day. */
export const monthOf = (day) => day.slice(0, 7);

/** A month's first day. */
export const firstDayOf = (month) => `${month}-01`;

/** A month's last day. */
export const lastDayOf = (month) => `${month}-${getDaysInMonth(dayToDate(firstDayOf(month)))}`;

/** The month `count` months later; a negative count goes back. */
export const addMonths = (month, count) => monthOf(addMonthsToDay(firstDayOf(month), count));

/** The month `first`, and every later one up to `last`. */
export function monthsFrom(first, last) {
  const months = [first];
  while (months.at(-1) < last) months.push(addMonths(months.at(-1), 1));
  return months;
}
