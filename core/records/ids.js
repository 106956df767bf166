/** Ids that two offline devices must arrive at on their own. */
import { v5 } from 'uuid';
import { isDay } from '../days.js';

// Stored ids depend on this namespace and on the names below, so neither can ever change.
const NAMESPACE = '6f1c2a0e-5d43-4b7a-9c58-3e7d0b9a41f2';

/** The same uuid for the same parts, on every device. */
export const derivedId = (...parts) => v5(parts.join('/'), NAMESPACE);

/** The id of a user's log for a day. */
export const logId = (userId, day) => derivedId('log', userId, day);

/** The id of a series' occurrence on a day in the series' own zone. It ends with that day. */
export const occurrenceId = (seriesId, day) =>
  derivedId('occurrence', seriesId).slice(0, -8) + day.replace(/-/g, '');

/** The day that an id ends with, as an occurrence's does; null if there is none. */
export function dayInId(id) {
  const day = `${id.slice(-8, -4)}-${id.slice(-4, -2)}-${id.slice(-2)}`;
  return isDay(day) ? day : null;
}
