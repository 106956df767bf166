/** Who may change a surprise, and when it is revealed. surprises.js has what the partner sees of it. */
import { addDays } from '../days.js';
import { Problem, notFound } from '../problem.js';
import { sameValue } from '../values.js';
import { instantAt } from '../zones.js';
import { WHEN_FIELDS } from './defaults.js';
import { slotIdOf } from './slots.js';
import { isHiddenFrom, withoutSecrets } from './surprises.js';
import { isIdea, ownDayOf, timesOf } from './when.js';

const REVEALED = { hiddenBy: null, hiddenWithTrip: false, revealAt: null };

/** The refusal of what only a surprise's planner may do. */
const plannersOnly = (field) =>
  new Problem('surprise_hidden', 'A surprise can only be moved or deleted until it is revealed', {
    field,
    status: 403,
  });

/** The refusal of a repeat on anything hidden, whose occurrences would not be. */
export const surpriseRepeats = () =>
  new Problem('surprise_repeats', 'A surprise cannot repeat', { field: 'surprise' });

const seenAlready = (field) =>
  new Problem('surprise_too_late', `${field} cannot hide a date that the partner has seen`, {
    field,
  });

const tripIdOf = (date) => date.tripId ?? date.unlinkedFrom;

/** The instant at which a date is over; null for an idea. */
function endOf(date, zone) {
  if (isIdea(date)) return null;
  const lastDay = date.endDay ?? ownDayOf(date);
  return date.endsAt ?? instantAt(addDays(lastDay, 1), '00:00', date.timezone ?? zone);
}

/** Refuses to tell the partner that a hidden trip's part exists. */
export function refuseIfUnseen(records, date) {
  if (date?.hiddenWithTrip && isHiddenFrom(date, records.user.id)) throw notFound();
}

/** Refuses all but new times from the partner. */
function refuseDetails(records, date, fields) {
  const refused = Object.keys(fields).find((field) => !WHEN_FIELDS.includes(field));
  if (refused && date && isHiddenFrom(date, records.user.id)) throw plannersOnly(refused);
}

/**
 * The partner's write without what it only sends back of the masked copy. Other details are refused
 * here already, since another refusal could tell what the date holds.
 */
export function withoutMask(records, date, fields) {
  if (!date || !isHiddenFrom(date, records.user.id)) return fields;
  const mask = withoutSecrets(date);
  const isOwn = ([name, value]) => WHEN_FIELDS.includes(name) || !sameValue(value, mask[name]);
  const own = Object.fromEntries(Object.entries(fields).filter(isOwn));
  refuseDetails(records, date, own);
  return own;
}

/** Only the planner's times count, or the partner could see the details by moving it to yesterday. */
function revealTime(records, date, { before, fields }) {
  const zone = records.user.timezone ?? records.timezone;
  if (!before) return date.revealAt ?? endOf(date, zone);
  const isPlanners = 'startsAt' in fields && date.hiddenBy === records.user.id;
  if (before.hiddenWithTrip) return endOf(date, zone);
  if (!isPlanners || 'revealAt' in fields) return date.revealAt;
  const wanted = endOf(fields, zone);
  const stands = sameValue(timesOf(fields), timesOf(date));
  return stands || wanted > date.revealAt ? wanted : date.revealAt;
}

function hiddenWith(records, date, trip, joins) {
  if (joins) {
    if (isHiddenFrom(trip, records.user.id)) throw plannersOnly('tripId');
    if (date.createdBy !== trip.hiddenBy || slotIdOf(date)) throw seenAlready('tripId');
  }
  return { ...date, hiddenBy: trip.hiddenBy, hiddenWithTrip: true, revealAt: trip.revealAt };
}

/** A date as it is to be stored, with who hides it and until when. It throws a Problem. */
export function withSecrecy(records, date, write) {
  const { before, fields } = write;
  refuseDetails(records, before, fields);
  if (date.repeat && date.hiddenWithTrip) throw surpriseRepeats();

  const trip = records.find('events', tripIdOf(date));
  const joins = tripIdOf(date) !== (before && tripIdOf(before));
  if (trip?.hiddenBy && (date.tripId || joins)) return hiddenWith(records, date, trip, joins);
  // Only a restore sends the fields that rules set.
  const isRestored = 'hiddenBy' in fields;
  // Deleting the trip, or taking a part out of it, gives nothing away.
  if (date.hiddenWithTrip && (isRestored || fields.surprise !== false)) {
    if (date.unlinkedFrom || (date.tripId && !trip)) return date;
    const surprise = date.surprise || Boolean(before && joins);
    return withSecrecy(records, { ...date, surprise, hiddenWithTrip: false }, write);
  }
  if (!date.surprise) return { ...date, ...REVEALED };

  if (date.repeat || slotIdOf(date)) throw surpriseRepeats();
  if (before && !before.hiddenBy && !isRestored) throw seenAlready('surprise');
  const hidden = { ...date, hiddenBy: date.hiddenBy ?? records.user.id, hiddenWithTrip: false };
  return { ...hidden, revealAt: revealTime(records, hidden, write) };
}

/** When the server is to reveal a date. A part waits for its trip, as long as it has one. */
export const revealDueAt = (records, date) =>
  date.hiddenWithTrip && date.tripId ? null : date.revealAt;

/** Reveals a date whose time has come. */
export const revealDue = (records, { id }) =>
  records.follow('events', id, { surprise: false, ...REVEALED });
