/**
 * Which occurrence is which. A slot is a place in a series (the third, the fourth), and its id stays
 * the same when the series moves, so that skips, costs and memories move along with it.
 *
 * The id ends with the slot's key: the day on which it fell before any move. A series that has moved
 * keeps its old first day and pattern in `slots`, as `{era, startDay, repeat, offset}`, and its nth
 * occurrence has the key of that pattern's day number `offset + n`. A new frequency has other slots
 * altogether. Where their ids could be mistaken for the old ones, it starts a new `era`.
 */
import { addDays, addMonths, daysBetween, lastDayOf, monthOf } from '../days.js';
import { dayInId, occurrenceId } from '../records/ids.js';
import { cached } from '../values.js';
import { fittingDaysIn, monthNumber } from './repeat.js';
import { kindOf, patternIn, readRule, writeRule } from './rule.js';
import { ownDayOf } from './when.js';

// A slot's id is the family's key, then four hex digits that count eras, then eight of the key day.
const ERA_AT = 24;
const KEY_AT = 28;
const ERAS = 0x10000;
const MOST_REMEMBERED = 20_000;
const STEPS = {
  DAILY: { days: 1 },
  WEEKLY: { days: 7 },
  MONTHLY: { months: 1 },
  YEARLY: { months: 12 },
};

const stems = new Map();
const steps = new Map();

const stemOf = (familyId) =>
  cached(stems, familyId, () => occurrenceId(familyId, '0000-00-00'), MOST_REMEMBERED);

const idFor = (familyId, era, key) => {
  const stem = stemOf(familyId);
  const digits = (parseInt(stem.slice(ERA_AT, KEY_AT), 16) + era) % ERAS;
  return stem.slice(0, ERA_AT) + digits.toString(16).padStart(4, '0') + key.replace(/-/g, '');
};

/** The id that a series shares with its other parts and its occurrences. */
export const familyOf = (series) => series.seriesId ?? series.id;

/** The slot that a record fills or once filled; null for a single date. */
export const slotIdOf = ({ slotId, seriesId, occurrenceDay }) =>
  slotId ?? (seriesId && occurrenceDay ? idFor(seriesId, 0, occurrenceDay) : null);

/** What the ids of all the slots of one series begin with. */
export const familyKeyIn = (slotId) => slotId.slice(0, ERA_AT);

/** The same for a series or an occurrence; null for a single date. */
export function familyKeyOf(event) {
  const id = event.repeat ? stemOf(familyOf(event)) : slotIdOf(event);
  return id && familyKeyIn(id);
}

/** The era of a slot of this series. */
export function eraIn(series, slotId) {
  const digitsOf = (id) => parseInt(id.slice(ERA_AT, KEY_AT), 16);
  return (digitsOf(slotId) - digitsOf(stemOf(familyOf(series))) + ERAS) % ERAS;
}

/** How far apart a rule's occurrences lie: `{days}` or `{months}`. */
export const stepOf = ({ repeat }) =>
  cached(
    steps,
    repeat,
    () => {
      const { FREQ, INTERVAL = 1 } = readRule(repeat);
      const { days, months } = STEPS[FREQ];
      return days ? { days: days * INTERVAL } : { months: months * INTERVAL };
    },
    MOST_REMEMBERED,
  );

/** Whether a series falls exactly once in each step, which is what lets its slots be counted. */
export function isRegular(series) {
  const start = ownDayOf(series);
  const kind = kindOf(readRule(series.repeat));
  return kind !== 'custom' && fittingDaysIn(series, monthOf(start)).includes(start);
}

/** The number of the occurrence of a regular series that is nearest to a day; the first is 0. */
export function numberOn(series, day) {
  const [{ days, months }, start] = [stepOf(series), ownDayOf(series)];
  return Math.round(
    days ? daysBetween(start, day) / days : (monthNumber(day) - monthNumber(start)) / months,
  );
}

/** The day of a regular series' occurrence with this number, were it to have no beginning or end. */
export function dayNumbered(series, number) {
  const [{ days, months }, start] = [stepOf(series), ownDayOf(series)];
  if (days) return addDays(start, number * days);
  const month = addMonths(monthOf(start), number * months);
  return fittingDaysIn(series, month)[0] ?? lastDayOf(month);
}

const hasMoved = (series) => Boolean(series.slots?.repeat);

/** The `slots` that keep a regular series' ids as they are, wherever it is then moved. */
export function fixedSlotsOf(series) {
  if (hasMoved(series)) return series.slots;
  const repeat = writeRule(patternIn(readRule(series.repeat)));
  return { era: series.slots?.era ?? 0, startDay: ownDayOf(series), repeat, offset: 0 };
}

/** The `slots` of the part that takes over from a series on one of its days. */
export const slotsFrom = (series, day) =>
  hasMoved(series)
    ? { ...series.slots, offset: series.slots.offset + numberOn(series, day) }
    : (series.slots ?? null);

/** The key of a series' occurrence on a day. Keys put the slots of all its parts in order. */
const keyOn = (series, day) =>
  hasMoved(series) ? dayNumbered(series.slots, series.slots.offset + numberOn(series, day)) : day;

/** The day on which a key falls in a series, or the nearest such day if it is not one of its keys. */
const dayOfKey = (series, key) =>
  hasMoved(series) ? dayNumbered(series, numberOn(series.slots, key) - series.slots.offset) : key;

/** The day from which a series' occurrences have this key or a later one. */
export function dayFromKey(series, key) {
  const day = dayOfKey(series, key);
  return keyOn(series, day) < key ? addDays(day, 1) : day;
}

/** The id of a series' occurrence on a day. */
export const slotIdOn = (series, day) =>
  idFor(familyOf(series), series.slots?.era ?? 0, keyOn(series, day));

/** The day that a series would give a slot's id, whether or not it repeats then; else null. */
export function dayOfSlot(series, slotId) {
  const key = dayInId(slotId);
  const day = key && dayOfKey(series, key);
  return day && slotIdOn(series, day) === slotId ? day : null;
}

/** Whether an id is that of a slot of this series, were it to have no beginning or end. */
export function namesSlotOf(series, id) {
  const day = dayOfSlot(series, id);
  return Boolean(day) && fittingDaysIn(series, monthOf(day)).includes(day);
}
