/** Trips and their parts. A part is any date whose `tripId` names another. */
import { cached } from '../values.js';
import { isTrip } from './monthMarks.js';
import { indexOf, occurrencesBetween } from './occurrences.js';
import { byStart, isIdea, isOn, spanOf } from './when.js';

const NONE = [];

/** A trip's parts, in no order. */
export const partsOfTrip = (events, tripId) => indexOf(events).tripParts.get(tripId) ?? NONE;

/** A trip's parts as `[day, parts]`, earliest first. Those with no day yet come last, under null. */
export function partsByDay(events, tripId, zone) {
  const parts = partsOfTrip(events, tripId);
  const days = new Map();
  for (const part of parts.filter((each) => !isIdea(each)).sort(byStart(zone))) {
    cached(days, spanOf(part, zone).first, () => []).push(part);
  }
  const ideas = parts.filter(isIdea);
  return [...days, ...(ideas.length > 0 ? [[null, ideas]] : [])];
}

/** The trips that a date could be part of: those under way on its first day. */
export function tripsAround(events, date, zone) {
  if (isIdea(date) || partsOfTrip(events, date.id).length > 0) return NONE;
  const { first } = spanOf(date, zone);
  return occurrencesBetween(events, first, first, zone).filter(
    (other) =>
      other.id !== date.id &&
      isOn(other) &&
      isTrip(other, zone) &&
      !other.tripId &&
      !other.withheld,
  );
}
