/** Keeps the records of a series' occurrences in step with it, after its parts have changed. */
import { sameValue } from '../../values.js';
import { withItemEdits } from '../checklist.js';
import { findSlot, occurrenceOn, repeatsOn } from '../occurrences.js';
import { familyOf, slotIdOf, slotIdOn } from '../slots.js';
import { OUT_OF_SERIES, hasHistory, partsUnder } from '../storedDates.js';
import { hasBegun, isIdea, ownDayOf, timesOf, timesOn } from '../when.js';

/** The details that a series hands down to its occurrences, beside its checklist. */
export const SHARED_FIELDS = [
  'title',
  'place',
  'memo',
  'emoji',
  'budget',
  'anniversary',
  'cancelled',
  'who',
];
// A series' record also holds what is remembered of its first occurrence.
const FIRST_ONLY_FIELDS = ['rating', 'memory'];

/** The fields that put a record in a slot. */
export const inSlot = ({ series, day }) => ({
  seriesId: familyOf(series),
  occurrenceDay: day,
  slotId: slotIdOn(series, day),
});

/** Whether a record differs in nothing from the occurrence that its series would compute. */
export function isMereCopy(record, parts) {
  const { series, day } = findSlot(parts, slotIdOf(record));
  const planOf = (date) => [
    ...[...SHARED_FIELDS, 'tripId'].map((field) => date[field]),
    timesOf(date),
    date.checklist.map(({ text, done }) => [text, done]),
  ];
  return sameValue(planOf(record), planOf(occurrenceOn(series, day)));
}

/** The series' new details, in the fields where the record had none of its own. */
function inheritedDetails(record, was, now) {
  const isFirst = was.series.id === now.series.id && was.day === ownDayOf(was.series);
  const fields = [...SHARED_FIELDS, ...(isFirst ? FIRST_ONLY_FIELDS : [])]
    .filter((field) => record[field] === was.series[field])
    .map((field) => [field, now.series[field]]);
  const lists = [record, was.series, now.series].map(({ checklist }) => checklist);
  return { ...Object.fromEntries(fields), checklist: withItemEdits(...lists, { keepBoth: false }) };
}

/** The record's times on its slot's new day, unless it was put elsewhere or has already happened. */
function inheritedTimes(records, record, was, now, parts) {
  if (isIdea(record) || ownDayOf(record) !== was.day) return {};
  const own = timesOf(record);
  const hasOwnClock = !sameValue(own, timesOn(was.series, was.day));
  const times = timesOn(hasOwnClock ? record : now.series, now.day);
  if (sameValue(times, own)) return {};
  const isPast = hasBegun(record, Date.parse(records.at), records.timezone);
  return isPast && hasHistory(records, record, parts) ? {} : times;
}

function update(records, record, fields) {
  const changed = Object.entries(fields).filter(([name, value]) => !sameValue(value, record[name]));
  if (changed.length > 0) records.follow('events', record.id, Object.fromEntries(changed));
}

/**
 * Moves each record with its slot, and hands down the details that it had not changed. One whose
 * slot is gone becomes a date of its own, unless `isRemoved(record)` says otherwise.
 * @param before the series' parts before the change
 * @param restarted parts with new slots, which take in the records that lie on their days
 */
export function updateOccurrences(records, familyKey, before, { restarted = [], isRemoved } = {}) {
  const after = partsUnder(records, familyKey);
  const stored = records.by('events', 'occurrences', familyKey);
  const filled = new Set(stored.map(slotIdOf));

  function freeSlotOn(day) {
    const series = restarted.find((part) => repeatsOn(part, day));
    if (!series || filled.has(slotIdOn(series, day))) return null;
    filled.add(slotIdOn(series, day));
    return { series, day };
  }

  for (const record of stored) {
    const slotId = slotIdOf(record);
    const was = findSlot(before, slotId);
    const day = was?.day ?? (isIdea(record) ? null : ownDayOf(record));
    const now = findSlot(after, slotId) ?? (day && freeSlotOn(day));
    if (now) {
      const inherited = was && {
        ...inheritedDetails(record, was, now),
        ...inheritedTimes(records, record, was, now, before),
      };
      update(records, record, { ...inherited, ...inSlot(now) });
    } else if (was && isRemoved?.(record)) records.followRemove('events', record.id);
    else if (was) update(records, record, { ...OUT_OF_SERIES, slotId });
  }
}
