/** Finding dates among a couple's `records`, and giving an occurrence a record of its own. */
import { hasPhotos } from '../photos/dates.js';
import { dayInId } from '../records/ids.js';
import { stampOf } from '../records/merge.js';
import { contentOf, isLive } from '../records/record.js';
import { linkIdsOf } from './costs.js';
import { EVENT_GROUPS } from './defaults.js';
import { occurrenceOn, slotMeantBy } from './occurrences.js';
import { dayOfSlot, familyKeyIn, familyKeyOf, namesSlotOf, slotIdOf, slotIdOn } from './slots.js';
import { ownDayOf } from './when.js';

/** The stamp of an occurrence's copy of its series, which loses to every real edit. */
export const COPIED_AT = new Date(0).toISOString();

/** The kinds whose records can be linked to a date by `dateEventId` and count towards its cost. */
export const ENTRY_KINDS = ['expenses', 'deposits'];

/** What makes an occurrence a date of its own. It keeps `slotId`, in case the slot comes back. */
export const OUT_OF_SERIES = { seriesId: null, occurrenceDay: null };

/** The live parts of the series with this family key. */
export const partsUnder = (records, key) => (key ? records.by('events', 'parts', key) : []);

/** The live parts of the series that a part or an occurrence belongs to. */
export const partsAround = (records, event) => partsUnder(records, familyKeyOf(event));

/** The live record that fills a slot, if there is one besides that with the id `except`. */
export const recordInSlot = (records, slotId, except) =>
  records.by('events', 'slot', slotId).find(({ id }) => id !== except);

/** A series' occurrence on a day: its record, or else the computed one. */
export const occurrenceAt = (records, { series, day }) =>
  recordInSlot(records, slotIdOn(series, day)) ?? occurrenceOn(series, day);

/** The date or occurrence with this id, skipped or not. A series' own id means its first one. */
export function findDate(records, id) {
  const record = records.get('events', id);
  if (record?.repeat) return occurrenceAt(records, { series: record, day: ownDayOf(record) });
  if (record || !dayInId(id)) return record;
  const slot = slotMeantBy(partsUnder(records, familyKeyIn(id)), id);
  return slot ? occurrenceAt(records, slot) : recordInSlot(records, id);
}

/** The record of a date that `findDate` gave, which is made first if it was only computed. */
export function recordOf(records, date) {
  const stored = records.find('events', date.id);
  if (isLive(stored)) return stored;
  const at = stored?.updatedAt ?? COPIED_AT;
  const derived = { slotId: date.slotId };
  return records.save('events', date.id, contentOf(date), { at, derived, asItWas: true });
}

/**
 * Brings back, as a date of its own, an occurrence that a change to its series has removed. Had the
 * cost or memory that now arrives for it come first, it would have stayed in just this way.
 */
function keepRemovedOccurrence(records, id) {
  const stored = records.find('events', id);
  if (stored) {
    if (!stored.deletedByRule || !slotIdOf(stored)) return undefined;
    records.followRevive('events', id);
    return records.follow('events', id, { ...OUT_OF_SERIES, slotId: slotIdOf(stored) });
  }
  const parts = dayInId(id) ? partsUnder(records, familyKeyIn(id)) : [];
  const owner = parts.find((part) => namesSlotOf(part, id));
  if (parts.length === 0) return undefined;
  const date = owner
    ? occurrenceOn(owner, dayOfSlot(owner, id))
    : occurrenceOn(parts[0], dayInId(id));
  return recordOf(records, { ...date, ...OUT_OF_SERIES, id, slotId: id });
}

/** The record, skipped or not, of a date that is about to get a cost, a memory or a photo. */
export function recordToHold(records, id) {
  const date = findDate(records, id);
  return date ? recordOf(records, date) : keepRemovedOccurrence(records, id);
}

/** Whether a date was not deleted, nor left out of its series. */
export const standsAsDate = (event) => isLive(event) && !event.skipped;

/** As `recordToHold`, but undefined for a date that was deleted. */
export const ensureDateRecord = (records, id) => [recordToHold(records, id)].find(standsAsDate);

/** Whether a date holds money, a memory, a photo or a trip's plan, which no change to a series may take. */
export function hasHistory(records, date, parts) {
  if (date.rating || date.memory) return true;
  const isLinked = (id) =>
    ENTRY_KINDS.some((kind) => records.by(kind, 'dateEventId', id).length > 0);
  const hasPlan = () => records.by('events', 'trip', date.id).length > 0;
  return linkIdsOf(parts, date).some(isLinked) || hasPlan() || hasPhotos(records, date.id);
}

/** Saves fields that were worked out from the record as it is now, so no older stamp may hold them back. */
export function saveOnTop(records, record, fields, derived) {
  const stamps = Object.keys(fields).map((field) =>
    stampOf({ groups: EVENT_GROUPS }, record, field),
  );
  const latest = stamps.sort().at(-1);
  // A stamp of its own, or a restore could not tell that the field has changed.
  const at = latest > records.at ? new Date(Date.parse(latest) + 1).toISOString() : records.at;
  return records.save('events', record.id, fields, { at, derived });
}
