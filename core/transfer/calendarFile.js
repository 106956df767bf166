/** Dates as an iCalendar file. Costs, budgets, checklists and memories stay out of it. */
import ICAL from 'ical.js';
import { seriesOf } from '../calendar/occurrences.js';
import { endingOn, readRule, untilDayOf, writeRule } from '../calendar/rule.js';
import { familyOf } from '../calendar/slots.js';
import { isIdea, ownDayOf, timesOn } from '../calendar/when.js';
import { addDays, yearOf } from '../days.js';
import { wallClock } from '../zones.js';
import { uidOf } from './uids.js';
import { zoneDefinition } from './zoneDefinition.js';

/** What only this app reads back, by the property that carries it. */
export const OWN_PROPERTIES = {
  emoji: 'x-couple-wallet-emoji',
  anniversary: 'x-couple-wallet-anniversary',
  timezone: 'x-couple-wallet-zone',
};

/** How a file begins and ends. */
export const CALENDAR_START =
  'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Couple Shared Wallet//Dates//EN\r\n';
export const CALENDAR_END = 'END:VCALENDAR\r\n';

const YEARS_OF_CLOCK_CHANGES = 20;
const CONTROL_CHARACTERS = /[^\t\n -~\u0080-\uffff]/g;

// The library leaves a folded line's leading space out of its count of 75 bytes.
ICAL.foldLength = 74;

// A stored rule is checked text already, so it is written as it is.
const { icalendar } = ICAL.design;
const DESIGN = { ...icalendar, value: { ...icalendar.value, recur: {} } };

/** A jCal component as lines of the file. */
export const stringify = (jCal) => `${ICAL.stringify.component(jCal, DESIGN)}\r\n`;

/** A jCal text property; nothing for empty text. */
export const text = (name, value) =>
  value && [name, {}, 'text', value.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '')];

/** A jCal property that holds a day. */
export const day = (name, value) => [name, {}, 'date', value];

/** A jCal property that holds an instant; nothing for none. */
export const utc = (name, instant) =>
  instant && [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];

function zoned(name, instant, zone) {
  if (!instant || zone === 'UTC') return utc(name, instant);
  const { day: localDay, time } = wallClock(instant, zone);
  return [name, { tzid: zone }, 'date-time', `${localDay}T${time}:${instant.slice(17, 19)}`];
}

function times({ startDay, endDay, startsAt, endsAt, timezone, repeat }) {
  if (startDay) return [day('dtstart', startDay), day('dtend', addDays(endDay ?? startDay, 1))];
  // Only a repeat needs its wall clock. UTC is also exact in the hour that a clock change repeats.
  const zone = repeat ? timezone : 'UTC';
  return [
    zoned('dtstart', startsAt, zone),
    endsAt > startsAt && zoned('dtend', endsAt, zone),
    !repeat && text(OWN_PROPERTIES.timezone, timezone),
  ];
}

function originalStart(name, series, { occurrenceDay }) {
  if (series.startDay) return day(name, occurrenceDay);
  return zoned(name, timesOn(series, occurrenceDay).startsAt, series.timezone);
}

function ruleOf(series) {
  const parts = readRule(series.repeat);
  const rule =
    parts.UNTIL && !parts.COUNT ? endingOn(parts, untilDayOf(parts, series), series) : parts;
  return ['rrule', {}, 'recur', writeRule(rule)];
}

const component = (event, uid, extra) => [
  'vevent',
  [
    text('uid', uid),
    utc('dtstamp', event.updatedAt),
    ...times(event),
    ...extra,
    text('summary', event.title),
    text('location', event.place),
    text('description', event.memo),
    event.cancelled && text('status', 'CANCELLED'),
    text(OWN_PROPERTIES.emoji, event.emoji),
    event.anniversary && text(OWN_PROPERTIES.anniversary, 'TRUE'),
  ].filter(Boolean),
  [],
];

function componentsOf([event, occurrences]) {
  const uid = uidOf(event);
  const left = occurrences.filter(({ skipped }) => skipped);
  const changed = occurrences.filter(({ skipped }) => !skipped);
  const repeat = [
    event.repeat && ruleOf(event),
    ...left.map((occurrence) => originalStart('exdate', event, occurrence)),
  ];
  return [
    component(event, uid, repeat),
    ...changed.map((one) => component(one, uid, [originalStart('recurrence-id', event, one)])),
  ];
}

/** Each date and series, with the records that stand in for its occurrences. */
function withOccurrences(events) {
  const groups = new Map(events.filter(({ repeat }) => repeat).map((series) => [series, []]));
  for (const event of events.filter(({ repeat }) => !repeat)) {
    // An occurrence that became an idea has left its day.
    const record = isIdea(event) ? { ...event, skipped: true } : event;
    const series = seriesOf(events, event);
    if (series) groups.get(series).push(record);
    else if (!record.skipped) groups.set(event, []);
  }
  return [...groups];
}

/** The first year in which each zone is named. */
function zonesOf(events) {
  const years = new Map();
  for (const event of events.filter((e) => e.repeat && e.startsAt && e.timezone !== 'UTC')) {
    const year = yearOf(ownDayOf(event));
    years.set(event.timezone, Math.min(year, years.get(event.timezone) ?? year));
  }
  return years;
}

/**
 * The text between the file's start and end, a date at a time. Ideas have no day, and are left out.
 * @param events live event records, with each series whole
 * @param only a date or an occurrence, to write just that date or that occurrence's series
 */
export function* calendarPieces(events, { now, only }) {
  const series = only && seriesOf(events, only);
  const wanted = ([event]) =>
    series ? event.repeat && familyOf(event) === familyOf(series) : event.id === only.id;
  const groups = withOccurrences(events).filter((group) => !only || wanted(group));
  const thisYear = new Date(now).getUTCFullYear();

  for (const [zone, first] of zonesOf(groups.map(([event]) => event))) {
    yield stringify(
      zoneDefinition(zone, first, Math.max(first, thisYear) + YEARS_OF_CLOCK_CHANGES),
    );
  }
  for (const group of groups) yield componentsOf(group).map(stringify).join('');
}

/** The whole file. */
export const writeCalendarFile = (events, options) =>
  [CALENDAR_START, ...calendarPieces(events, options), CALENDAR_END].join('');
