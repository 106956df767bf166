/** What may be part of a trip, and what its parts do when the trip changes. */
import { addDays, daysBetween } from '../days.js';
import { Problem } from '../problem.js';
import { unknownDate } from './dateLinks.js';
import { refuseIfUnseen } from './secrecy.js';
import { recordToHold, saveOnTop, standsAsDate } from './storedDates.js';
import { isHiddenFrom } from './surprises.js';
import { isIdea, ownDayOf, timesOn } from './when.js';

/** A trip's parts, with those that wait for it to return. */
const partsOf = (records, trip) => records.by('events', 'trip', trip.id);

/** An edit's fields with a `tripId` that names a record. It throws a Problem. */
export function withTripChecked(records, id, fields) {
  if (!fields.tripId || fields.tripId === records.find('events', id)?.tripId) return fields;
  const trip = recordToHold(records, fields.tripId) ?? records.find('events', fields.tripId);
  if (!trip) throw unknownDate('tripId');
  refuseIfUnseen(records, trip);
  if (trip.id === id || trip.tripId || partsOf(records, { id }).length > 0) {
    const message = 'tripId must name another date, and a trip cannot be part of a trip';
    throw new Problem('trip_in_trip', message, { field: 'tripId' });
  }
  return { ...fields, tripId: trip.id };
}

/** Each part's times once it has moved by as many days as its trip, as `[part, times]`. */
function movesOfParts(records, before, trip) {
  const days = isIdea(before) || isIdea(trip) ? 0 : daysBetween(ownDayOf(before), ownDayOf(trip));
  if (days === 0) return [];
  return partsOf(records, trip)
    .filter((part) => !isIdea(part))
    .map((part) => [part, timesOn(part, addDays(ownDayOf(part), days))]);
}

/** Moves the parts of a trip that has just moved. */
export function moveParts(records, before, trip) {
  if (isHiddenFrom(trip, records.user.id)) return;
  for (const [part, times] of movesOfParts(records, before, trip)) saveOnTop(records, part, times);
}

/** Keeps parts hidden with their trip, and linked to it while it stands. */
export function partsFollowTrip(records, trip, before) {
  if (!before) return;
  // The partner cannot be asked about parts that they do not know of, so those always move.
  if (isHiddenFrom(trip, records.user.id) && before.stamps) {
    for (const [{ id }, times] of movesOfParts(records, before, trip))
      records.follow('events', id, times);
  }
  const stands = standsAsDate(trip);
  const { hiddenBy, revealAt } = trip;
  if (
    stands === standsAsDate(before) &&
    hiddenBy === before.hiddenBy &&
    revealAt === before.revealAt
  ) {
    return;
  }
  for (const part of partsOf(records, trip)) {
    const link = stands
      ? { tripId: trip.id, unlinkedFrom: null }
      : { tripId: null, unlinkedFrom: trip.id };
    const secrecy = stands && (hiddenBy ? { revealAt } : { hiddenWithTrip: false });
    records.follow('events', part.id, { ...link, ...secrecy });
  }
}
