/** Days, times and months in a reader's language. Intl formatters are slow to make, so each is kept. */
import { dayToDate, firstDayOf, monthOf, yearOf } from '@couple-wallet/core/days';
import { cached } from '@couple-wallet/core/values';

const DAY_STYLES = {
  short: { month: 'short', day: 'numeric' }, // Mar 26, 3月26日
  year: { year: 'numeric', month: 'short', day: 'numeric' }, // Mar 26, 2027
  weekday: { weekday: 'short', month: 'short', day: 'numeric' }, // Fri, Mar 26
  weekdayYear: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  spoken: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  weekdayInMonth: { weekday: 'short', day: 'numeric' }, // 26日(金)
  numeric: { month: 'numeric', day: 'numeric' }, // 3/26
};
const WITH_YEAR = { short: 'year', weekday: 'weekdayYear' };
const MONTH_STYLES = {
  year: { year: 'numeric', month: 'long' }, // March 2027, 2027年3月
  long: { month: 'long' },
  short: { month: 'short' },
};
const WEEKDAY_STYLES = { short: { weekday: 'short' }, long: { weekday: 'long' } };
const TIME_STYLE = { hour: 'numeric', minute: '2-digit' };
const A_SUNDAY = Date.UTC(2023, 0, 1);
const DAY_MS = 86_400_000;

/** The parts that are there, with dots between them. */
export const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** The formatters for one language. */
export function formatsFor(language) {
  const formatters = new Map();
  // A kept formatter keeps its zone when the device's changes, so it only ever sees UTC.
  const format = (style, ms) => {
    const make = () => new Intl.DateTimeFormat(language, { ...style, timeZone: 'UTC' });
    return cached(formatters, style, make).format(ms);
  };
  const formatDay = (day, style = 'short') => format(DAY_STYLES[style], Date.parse(day));
  const nameDay = (day, today, style = 'short') =>
    formatDay(day, yearOf(day) === yearOf(today) ? style : WITH_YEAR[style]);
  return {
    /** `style` is short, year, weekday, weekdayYear, spoken or numeric. */
    formatDay,
    /** A day in the short or weekday style, with its year unless that is today's. */
    nameDay,
    /** The end of a range, with its weekday. Japanese does not repeat the first day's month. */
    nameLastDay: (last, first, today) =>
      language === 'ja' && monthOf(last) === monthOf(first)
        ? // A word joiner keeps the weekday on its day's line.
          formatDay(last, 'weekdayInMonth').replace('(', '\u2060(')
        : nameDay(last, today, 'weekday'),
    /** 'Mar 7–13', 'Mar 28 – Apr 2', '3月7日〜13日' */
    formatDayRange(from, to) {
      const [start, end] = [from, to].map(dayToDate);
      const style = start.getFullYear() === end.getFullYear() ? 'short' : 'year';
      const first = formatDay(from, style);
      if (from === to) return first;
      const sameMonth = style === 'short' && start.getMonth() === end.getMonth();
      if (language === 'ja') {
        return `${first}〜${sameMonth ? `${end.getDate()}日` : formatDay(to, style)}`;
      }
      return sameMonth ? `${first}–${end.getDate()}` : `${first} – ${formatDay(to, style)}`;
    },
    /** `style` is year, long or short. */
    formatMonth: (month, style = 'year') =>
      format(MONTH_STYLES[style], Date.parse(firstDayOf(month))),
    /** 0 is Sunday. `style` is short or long. */
    formatWeekday: (weekday, style = 'short') =>
      format(WEEKDAY_STYLES[style], A_SUNDAY + weekday * DAY_MS),
    /** 'HH:mm' as '7:00 PM' or '19:00'. */
    formatTime: (time) => format(TIME_STYLE, Date.parse(`2023-01-01T${time}Z`)),
  };
}
