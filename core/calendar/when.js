/** When a date happens: its days in a reader's zone, its own wall clock, and moving it. */
import { addDays, daysBetween } from '../days.js';
import { dayIn, instantAt, wallClock } from '../zones.js';

/** An idea is a date with no day yet. */
export const isIdea = (event) => !event.startsAt && !event.startDay;

/** Whether a date is meant to happen, or did. */
export const isOn = (event) => !event.cancelled;

/** Whether a date is for both partners, and not cancelled. */
export const isOurs = (event) => isOn(event) && !event.who;

/** A date's first day, or its instant in UTC: text by which dates can be roughly ordered. */
export const startOf = (event) => event.startDay ?? event.startsAt;

/** The day on which a date starts in its own zone. */
export const ownDayOf = (event) => event.startDay ?? dayIn(event.startsAt, event.timezone);

const spans = new WeakMap();

function measureSpan({ startDay, endDay, startsAt, endsAt }, zone) {
  if (startDay) return { zone, first: startDay, last: endDay ?? startDay };
  const first = dayIn(startsAt, zone);
  // An end is exclusive, so a date that ends at midnight does not touch the next day.
  return { zone, first, last: endsAt > startsAt ? dayIn(Date.parse(endsAt) - 1, zone) : first };
}

/** The `first` and `last` day that a date touches, seen from a zone. */
export function spanOf(event, zone) {
  if (spans.get(event)?.zone !== zone) spans.set(event, measureSpan(event, zone));
  return spans.get(event);
}

/** Whether a date touches any of these days, seen from a zone. */
export function touches(event, from, to, zone) {
  const { first, last } = spanOf(event, zone);
  return first <= to && last >= from;
}

/** Whether a date is over at `now` (milliseconds). One with no end time lasts out its day. */
export const hasEnded = (event, now, zone) =>
  event.endsAt ? Date.parse(event.endsAt) <= now : spanOf(event, zone).last < dayIn(now, zone);

/** Whether a date has started at `now` (milliseconds). An all-day date starts with its day. */
export const hasBegun = (event, now, zone) =>
  event.startsAt ? Date.parse(event.startsAt) <= now : event.startDay <= dayIn(now, zone);

const compareText = (a, b) => Number(a > b) - Number(a < b);

/** A comparator that puts the earliest first, and all-day dates before a day's timed ones. */
export const byStart = (zone) => (a, b) =>
  compareText(spanOf(a, zone).first, spanOf(b, zone).first) ||
  compareText(a.startsAt ?? '', b.startsAt ?? '') ||
  compareText(a.id, b.id);

function shiftInstant(instant, days, zone) {
  const { day, time } = wallClock(instant, zone);
  const seconds = instant.slice(17, 19);
  return instantAt(addDays(day, days), `${time}:${seconds}`, zone);
}

/** A date's times and zone. */
export function timesOf(event) {
  const { startsAt = null, endsAt = null, timezone = null, startDay = null, endDay = null } = event;
  return { startsAt, endsAt, timezone, startDay, endDay };
}

/** A date's times and zone when it starts on another day, at the same wall-clock times. */
export function timesOn(event, day) {
  const times = timesOf(event);
  const { startsAt, endsAt, timezone, startDay, endDay } = times;
  const days = daysBetween(ownDayOf(event), day);
  if (days === 0) return times;
  if (startDay) return { ...times, startDay: day, endDay: addDays(endDay ?? startDay, days) };
  const start = shiftInstant(startsAt, days, timezone);
  const end = endsAt && shiftInstant(endsAt, days, timezone);
  // A start inside a skipped hour moves forward, and can pass its end.
  return { ...times, startsAt: start, endsAt: end && end < start ? start : end };
}
