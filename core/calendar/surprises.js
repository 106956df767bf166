/**
 * What the partner may know of a surprise. While a date is hidden, `hiddenBy` names its planner and
 * `revealAt` is the end that the planner set. A part of a surprise trip has `hiddenWithTrip` too.
 */
import { pick } from '../values.js';
import { EVENT_DEFAULTS, WHEN_FIELDS } from './defaults.js';

const SHOWN_FIELDS = [
  ...['id', 'coupleId', 'createdBy', 'updatedAt', 'updatedBy', 'deletedAt', 'revision'],
  ...WHEN_FIELDS,
  ...['cancelled', 'tripId', 'hiddenBy', 'revealAt'],
];

/** Whether a date's details are kept from this user. */
export const isHiddenFrom = (date, userId) => Boolean(date.hiddenBy) && date.hiddenBy !== userId;

/** Whether a date is still a secret at `now` (milliseconds), even on a phone that is offline. */
export const isStillHidden = ({ hiddenBy, revealAt }, now) =>
  Boolean(hiddenBy) && !(Date.parse(revealAt) <= now);

/** A date as someone who is not in on it sees it: whole, masked, or null for a hidden trip's part. */
export function withoutSecrets(date) {
  if (!date.hiddenBy) return date;
  if (date.hiddenWithTrip) return null;
  return {
    ...EVENT_DEFAULTS,
    ...pick(date, SHOWN_FIELDS),
    // The other stamps would tell which fields the planner has filled in.
    stamps: pick(date.stamps ?? {}, ['*', 'when']),
    title: 'A surprise',
    surprise: true,
    withheld: true,
  };
}

/** A date as this user may see it, or null. */
export const viewFor = (date, userId) => (isHiddenFrom(date, userId) ? withoutSecrets(date) : date);
