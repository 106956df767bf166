/**
 * What a plain edit or delete of an event record means: a call to the REST API, an import, or a
 * write that an earlier release queued. With no scope, a series' own id means just that record.
 */
import { daysBetween } from '../days.js';
import { Problem, notFound } from '../problem.js';
import { isErased, isLive } from '../records/record.js';
import { SCOPES, deleteDate, editDate } from './dateEdits.js';
import { repeatsOn, seriesOf } from './occurrences.js';
import { refuseIfUnseen, withoutMask } from './secrecy.js';
import { inSlot, updateOccurrences } from './series/occurrenceRecords.js';
import { freshSlots } from './series/parts.js';
import { keepStep, yearsCorrected } from './series/reshape.js';
import { timesMeant } from './series/sentTimes.js';
import { changedTimes, patternOf, samePattern } from './series/timing.js';
import { familyKeyIn, familyKeyOf, fixedSlotsOf, namesSlotOf, slotIdOf } from './slots.js';
import {
  COPIED_AT,
  OUT_OF_SERIES,
  findDate,
  partsAround,
  partsUnder,
  recordInSlot,
  recordOf,
  recordToHold,
} from './storedDates.js';
import { withTripChecked } from './tripRules.js';
import { ownDayOf } from './when.js';

/** Keeps a part's slots through new times or a new rule. Returns whether it has other slots now. */
function keepSlots(records, was, part) {
  const { day, clock } = changedTimes(was, part);
  const pattern = !samePattern(patternOf(was), patternOf(part));
  const changed = Object.entries({ day, clock, pattern }).filter(([, value]) => value);
  if (changed.length === 0) return false;
  const changedAt = {
    ...part.changedAt,
    ...Object.fromEntries(changed.map(([name]) => [name, records.at])),
  };
  const restarts = (day || pattern) && !keepStep(was, part);
  let { slots } = part;
  if (restarts) slots = freshSlots(records, part, { moves: Boolean(day && part.seriesId) });
  else if (day || pattern) {
    const fixed = fixedSlotsOf(was);
    const years = yearsCorrected(was, daysBetween(ownDayOf(was), ownDayOf(part)));
    slots = { ...fixed, offset: fixed.offset + years };
  }
  records.follow('events', part.id, { slots, changedAt });
  return restarts;
}

/** Writes a record that is or becomes a series, and brings its occurrences' records along. */
function writePart(records, id, stored, fields, write) {
  const seriesId = stored ? stored.seriesId : fields.seriesId;
  if (!stored && !seriesId) return write();
  const key = familyKeyOf({ id, seriesId, repeat: true });
  const before = partsUnder(records, key);
  const part = write();
  const isSeries = isLive(part) && part.repeat;
  const restarts = isSeries && (!stored?.repeat || keepSlots(records, stored, part));
  const restarted = restarts ? [records.get('events', id)] : [];
  return updateOccurrences(records, key, before, { restarted });
}

/** Puts a record in the slot that its `seriesId` and `occurrenceDay` name, if that slot is free. */
function fillSlot(records, record, before) {
  const { id, seriesId, occurrenceDay: day } = record;
  if (seriesId === (before?.seriesId ?? null) && day === (before?.occurrenceDay ?? null)) return;
  const family = day && familyKeyOf(seriesId ? { seriesId, occurrenceDay: day } : record);
  const series = partsUnder(records, family).find((part) => repeatsOn(part, day));
  const slot = series ? inSlot({ series, day }) : { slotId: null };
  const holder = series && recordInSlot(records, slot.slotId, id);
  if (holder?.skipped) records.followRemove('events', holder.id);
  const isTaken = holder && !holder.skipped;
  records.follow('events', id, isTaken ? { ...OUT_OF_SERIES, slotId: null } : slot);
}

function saveEvent(records, id, input, opened) {
  const stored = [records.find('events', id)].find((record) => record && !isErased(record));
  refuseIfUnseen(records, stored);
  // With no fields, it undoes a delete.
  const isUndo = Object.keys(input).length === 0 && stored?.deletedAt;
  const date = stored?.repeat || isUndo ? undefined : findDate(records, id);
  if (date?.slotId && records.at === COPIED_AT) return recordOf(records, date).id;
  if (date && input.repeat && seriesOf(partsAround(records, date), date)) {
    return editDate(records, { id, fields: input }).id;
  }
  const before = date ? recordOf(records, date) : stored;
  const target = before?.id ?? id;
  // As with any record, the later of an edit and a delete wins.
  const revives = date && slotIdOf(date) && { skipped: false };
  let fields = { ...revives, ...withoutMask(records, before, input) };
  if (fields.tripId) {
    const { tripId } = records.check('events', { tripId: fields.tripId }, {});
    fields = withTripChecked(records, target, { ...fields, tripId });
  }
  const write = () => records.save('events', target, fields, { opened });
  if (before?.repeat || fields.repeat) {
    const { seriesId } = records.check('events', { seriesId: fields.seriesId }, {});
    writePart(records, target, before, { seriesId }, write);
  } else {
    const record = write();
    if (isLive(record)) fillSlot(records, record, before);
  }
  return target;
}

/** A change to several occurrences. The API answers with a record, so the chosen one is given its own. */
function writeStretch(records, { action, id, fields }, scope) {
  refuseIfUnseen(records, records.find('events', id));
  const date = findDate(records, id);
  if (action === 'save') {
    if (!date) return editDate(records, { id, scope, fields }).id;
    const meant = { ...fields, ...timesMeant(records, date, fields) };
    return editDate(records, { id: recordOf(records, date).id, scope, fields: meant }).id;
  }
  // Ending a series that the partner has ended earlier is no error.
  const wasInSeries = partsUnder(records, familyKeyIn(id)).some((part) => namesSlotOf(part, id));
  if (!date && !wasInSeries && !records.find('events', id)) throw notFound();
  return deleteDate(records, { id: recordToHold(records, id)?.id ?? id, scope }).id;
}

/** The kind's `write`. Returns the id of the date that was written. */
export function writeEvent(records, { action, id, fields = {}, opened, options: { scope } = {} }) {
  if (scope !== undefined && !SCOPES.includes(scope)) {
    throw new Problem('bad_value', `scope must be one of ${SCOPES.join(', ')}`, { field: 'scope' });
  }
  if (scope && scope !== 'one') return writeStretch(records, { action, id, fields }, scope);
  const part = [records.get('events', id)].find((record) => record?.repeat);
  if (action === 'save') {
    return saveEvent(records, scope && part ? recordToHold(records, id).id : id, fields, opened);
  }
  if (scope || !part) return deleteDate(records, { id }).id;
  writePart(records, id, part, {}, () => records.remove('events', id));
  return id;
}
