/** Dates in words. `text` is what useText returns, and `view` what useCalendarView does. */
import { anniversaryCount } from '@couple-wallet/core/calendar/anniversaries';
import { describePattern } from '@couple-wallet/core/calendar/choices';
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { daysBetween } from '@couple-wallet/core/days';
import { wallClock } from '@couple-wallet/core/zones';
import { joined } from '@/locales/formats';

/** A date's title; the partner's surprise has none but "A surprise". */
export const titleOf = (date, text) => (date.withheld ? text.t('dates.aSurprise') : date.title);

/** A date's title after its emoji. */
export const fullTitle = (date, text) =>
  [date.emoji, titleOf(date, text)].filter(Boolean).join(' ');

/** '1,000' */
export const grouped = (count, { language }) => count.toLocaleString(language);

/** '3rd'. Hermes has no ordinal rules of its own. */
export function ordinal(number, { t }) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  const form = (!isTeen && ['other', 'first', 'second', 'third'][number % 10]) || 'other';
  return t(`dates.ordinals.${form}`, { number });
}

/** '7:00 PM – 9:00 PM' as a zone's clocks show it, or '' for an all-day date. */
export function hoursText({ startsAt, endsAt }, zone, { t, formatTime }) {
  if (!startsAt) return '';
  // A line must not break before "PM".
  const clock = (at) => formatTime(wallClock(at, zone).time).replace(/ /g, '\u00a0');
  const [from, to] = [startsAt, endsAt].map((at) => at && clock(at));
  return endsAt > startsAt ? t('dates.range', { from, to }) : from;
}

/** A date's days and hours, such as 'Sat, May 8 · 7:00 PM'. */
export function whenText(date, { today, zone }, text) {
  if (isIdea(date)) return text.t('dates.someDay');
  const { first, last } = spanOf(date, zone);
  const firstName = text.nameDay(first, today, 'weekday');
  if (first === last) return joined(firstName, hoursText(date, zone, text));
  const edge = (name, at) =>
    [name, at && hoursText({ startsAt: at }, zone, text)].filter(Boolean).join(' ');
  const endsOnLast = date.endsAt && wallClock(date.endsAt, zone).day === last;
  return text.t('dates.range', {
    from: edge(firstName, date.startsAt),
    to: edge(text.nameLastDay(last, first, today), endsOnLast && date.endsAt),
  });
}

/** 'Today', 'Tomorrow' or 'In 5 days'; '' for a day that has passed. */
export function countdownTo(day, today, text) {
  const count = daysBetween(today, day);
  if (count < 0) return '';
  if (count > 1) return text.t('dates.inDays', { number: grouped(count, text) });
  return text.t(count === 0 ? 'common.today' : 'common.tomorrow');
}

/** The countdown to a date, which is 'Today' on each of its days. */
export function countdownText(date, { today, zone }, text) {
  if (isIdea(date) || date.cancelled) return '';
  const { first, last } = spanOf(date, zone);
  return countdownTo(first < today && last >= today ? today : first, today, text);
}

/** '3rd anniversary', or '' for any other date. */
export function anniversaryText(date, { events }, text) {
  const number = anniversaryCount(events, date);
  return number > 0 ? text.t('dates.nthAnniversary', { nth: ordinal(number, text) }) : '';
}

/** 'Every 2 weeks on Saturday', for a rule's parts and the day that it starts. */
export function patternText(parts, start, text) {
  const { t, formatWeekday, formatDay } = text;
  const { kind, frequency, interval, weekdays, week, date } = describePattern(parts, start);
  const name = interval > 1 ? 'everyFew' : 'every';
  const every = t(`dates.${name}.${frequency}`, { interval });
  if (kind === 'daily') return every;
  if (kind === 'custom' && frequency !== 'WEEKLY') return t('dates.patterns.custom', { every });
  const style = weekdays.length > 1 ? 'short' : 'long';
  const key = kind === 'monthlyByDay' && date < 0 ? 'monthlyAtEnd' : kind;
  return t(`dates.patterns.${frequency === 'WEEKLY' ? 'weekly' : key}`, {
    every,
    weekday: weekdays.map((day) => formatWeekday(day, style)).join(t('dates.listSeparator')),
    week: ordinal(week, text),
    date: ordinal(date, text),
    day: formatDay(start),
  });
}
