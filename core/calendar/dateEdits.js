/** Editing and deleting a date, one occurrence, or a stretch of a series. */
import { Problem } from '../problem.js';
import { dayInId, derivedId } from '../records/ids.js';
import { contentOf } from '../records/record.js';
import { withItemEdits } from './checklist.js';
import { WHEN_FIELDS } from './defaults.js';
import { seriesOf, withoutMemories } from './occurrences.js';
import { refuseIfUnseen, surpriseRepeats, withoutMask } from './secrecy.js';
import { SHARED_FIELDS, inSlot } from './series/occurrenceRecords.js';
import { setFirstAside } from './series/parts.js';
import { countRemoved } from './series/removals.js';
import { deleteStretch, editStretch, stopRepeating } from './series/seriesEdits.js';
import { changedTimes, seenOf, timingOf } from './series/timing.js';
import { familyKeyIn, slotIdOf } from './slots.js';
import {
  OUT_OF_SERIES,
  findDate,
  hasHistory,
  partsAround,
  partsUnder,
  recordOf,
  recordToHold,
  saveOnTop,
} from './storedDates.js';
import { moveParts, withTripChecked } from './tripRules.js';
import { isIdea, ownDayOf, timesOf, timesOn } from './when.js';

/** Which occurrences of a series a change can be for. */
export const SCOPES = ['one', 'following', 'all'];

// These say which record is which, and are not for an edit to choose.
const IDENTITY_FIELDS = ['seriesId', 'occurrenceDay', 'skipped', 'sourceUid'];

const only = (fields, keep) => Object.fromEntries(Object.entries(fields).filter(([f]) => keep(f)));
const isEmpty = (fields) => Object.keys(fields).length === 0;
const hasTimes = (fields) => WHEN_FIELDS.some((field) => field !== 'repeat' && field in fields);

const dateGone = () =>
  new Problem('date_gone', 'This date is no longer in the calendar', { status: 404 });

/** The slot that an id means, even if it has left its series since; null for a single date. */
function slotIdFor(records, id) {
  const date = findDate(records, id) ?? records.find('events', id);
  return date ? slotIdOf(date) : dayInId(id) && id;
}

/** Runs a change to a series, and tells the phone how many dates it removes. */
function counting(records, slotId, change) {
  const key = familyKeyIn(slotId);
  const family = () => [...partsUnder(records, key), ...records.by('events', 'occurrences', key)];
  const before = records.onServer ? null : family();
  change();
  return before && countRemoved(before, family(), records.today);
}

function startRepeating(records, record, repeat) {
  if (record.hiddenBy) throw surpriseRepeats();
  const isTicked = record.checklist.some(({ done }) => done);
  if (!isTicked && !slotIdOf(record) && !hasHistory(records, record, [])) {
    return saveOnTop(records, record, { repeat });
  }
  // The record becomes the first occurrence of a new series, so that what it holds stays its own.
  const day = ownDayOf(record);
  const fresh = { ...OUT_OF_SERIES, repeat, sourceUid: null, cancelled: false };
  const fields = { ...contentOf(record), ...withoutMemories(record), ...fresh };
  const series = records.save('events', derivedId('repeat', record.id, day), fields);
  return records.follow('events', record.id, inSlot({ series, day }));
}

/** An occurrence's new times, with the day or the clock that its series has been given meanwhile. */
function rebasedTimes(record, seen, fields) {
  if (!seen.repeat || isIdea(record) || isIdea(fields)) return {};
  const { day = ownDayOf(record), clock = record } = changedTimes(seen, fields);
  return timesOn(clock, day);
}

function editOne(records, record, { checklist, repeat, ...fields }, { seen, withParts }) {
  const checked = withTripChecked(records, record.id, fields);
  const times = hasTimes(fields) && rebasedTimes(record, seen, fields);
  // As with any record, the later of an edit and a delete wins.
  const revives = slotIdOf(record) && { skipped: false };
  let saved = records.save('events', record.id, { ...revives, ...checked, ...times });
  if (checklist) {
    const items = withItemEdits(saved.checklist, seen.checklist, checklist, { keepBoth: true });
    saved = saveOnTop(records, saved, { checklist: items });
  }
  if (withParts) moveParts(records, record, saved);
  if (repeat && !saved.deletedAt) startRepeating(records, saved, repeat);
}

function editMany(records, id, slotId, scope, { fields, seen }) {
  const date = findDate(records, id);
  if (fields.repeat === null) {
    const record = date ? recordOf(records, date) : recordToHold(records, id);
    if (record) editOne(records, record, fields, { seen });
    stopRepeating(records, { slotId }, scope, record?.id);
    return;
  }
  const isShared = (field) => SHARED_FIELDS.includes(field);
  const times = timesOf(hasTimes(fields) ? fields : seen);
  if (isIdea(times)) throw new Problem('required', 'startsAt is required', { field: 'startsAt' });
  const change = {
    details: only(fields, isShared),
    checklist: fields.checklist && [seen.checklist, fields.checklist],
    timing: timingOf(seen, { ...times, repeat: fields.repeat ?? seen.repeat }),
  };
  const own = only(fields, (f) => !isShared(f) && f !== 'checklist' && !WHEN_FIELDS.includes(f));
  if (date && !isEmpty(own)) editOne(records, recordOf(records, date), own, { seen });
  if (!editStretch(records, { slotId, seen }, scope, change)) throw dateGone();
}

/** An edit's fields, checked against the date as its editor saw it. `repeat` stays only if sent. */
function checkedEdit(records, date, seen, input) {
  const sent = withoutMask(
    records,
    date,
    only(input, (field) => !IDENTITY_FIELDS.includes(field)),
  );
  const fields = records.check('events', sent, { ...date, ...seen, repeat: null });
  const isSent = (field) => field in sent || (field !== 'repeat' && hasTimes(sent));
  return only(fields, (field) => !WHEN_FIELDS.includes(field) || isSent(field));
}

/**
 * Edits a date, or some occurrences of its series. Returns `{id, removed}`: the date's id, and on a
 * phone what `countRemoved` gives, if the edit can remove any.
 * @param edit `{id, scope, fields, seen, withParts}`. `fields` are the changed ones. `seen` is from
 *   `seenOf`; left out, the editor saw the date as it is now.
 */
export function editDate(records, { id, scope = 'one', fields: input, seen: sent, withParts }) {
  const date = findDate(records, id);
  const known = date ?? records.find('events', id);
  refuseIfUnseen(records, known);
  const present = known?.stamps && seenOf(partsAround(records, known), known);
  if (!sent && !present) throw dateGone();
  // Both partners made it repeat, and this is the second of them.
  const seen = !sent || (!sent.repeat && input.repeat && present?.repeat) ? present : sent;
  const fields = checkedEdit(records, known, seen, input);

  const slotId = seen.repeat && slotIdFor(records, id);
  const isInSeries = slotId && partsUnder(records, familyKeyIn(slotId)).length > 0;
  if (isInSeries && (scope !== 'one' || fields.repeat)) {
    const reach = scope === 'one' ? 'following' : scope;
    const change = () => editMany(records, id, slotId, reach, { fields, seen });
    if ('repeat' in fields) return { id, removed: counting(records, slotId, change) };
    change();
    return { id };
  }
  const isMemory = Boolean(fields.rating || fields.memory);
  const record = (date || isMemory ? recordToHold(records, id) : null) ?? known;
  if (!record?.stamps || record.deletedByRule) throw dateGone();
  editOne(records, record, seen.repeat ? only(fields, (f) => f !== 'repeat') : fields, {
    seen,
    withParts,
  });
  return { id: record.id };
}

/** Deletes a date, or some occurrences of its series. Its entries stay, unlinked. Returns as `editDate`. */
export function deleteDate(records, { id, scope = 'one' }) {
  const date = findDate(records, id);
  refuseIfUnseen(records, date ?? records.find('events', id));
  const slotId = slotIdFor(records, id);
  const parts = slotId ? partsUnder(records, familyKeyIn(slotId)) : [];
  if (scope !== 'one' && parts.length > 0) {
    return {
      id,
      removed: counting(records, slotId, () => deleteStretch(records, { slotId }, scope)),
    };
  }
  const series = date && seriesOf(parts, date);
  if (!series) {
    records.remove('events', date?.id ?? id);
    return { id: date?.id ?? id };
  }
  // Removing an occurrence's record would bring the computed one back, so it is marked instead.
  if (date.occurrenceDay === ownDayOf(series)) setFirstAside(records, series);
  const record = recordOf(records, date);
  if (!record.skipped || record.updatedAt < records.at)
    records.save('events', record.id, { skipped: true });
  return { id: record.id };
}
