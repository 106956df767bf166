/** Splitting, ending and removing the parts of a series. */
import { addDays } from '../../days.js';
import { derivedId } from '../../records/ids.js';
import { stampOf } from '../../records/merge.js';
import { contentOf } from '../../records/record.js';
import { EVENT_GROUPS } from '../defaults.js';
import { withoutMemories } from '../occurrences.js';
import { finalDayOf, firstFittingDay } from '../repeat.js';
import {
  dayFromKey,
  eraIn,
  familyKeyOf,
  familyOf,
  slotIdOf,
  slotIdOn,
  slotsFrom,
} from '../slots.js';
import {
  ENTRY_KINDS,
  hasHistory,
  occurrenceAt,
  partsAround,
  recordOf,
  saveOnTop,
} from '../storedDates.js';
import { ownDayOf, timesOn } from '../when.js';
import { patternOf, ruleOf } from './timing.js';

/** Gives a part the last day `until`, or with null no end. */
export const endPart = (records, part, until) =>
  saveOnTop(records, part, { repeat: ruleOf(patternOf(part), until, part) });

/**
 * A series' own record also stands for its first occurrence. This gives that occurrence's money,
 * memory and ticks a record of their own, before a change to the series can carry them off.
 */
export function setFirstAside(records, part) {
  const first = occurrenceAt(records, { series: part, day: ownDayOf(part) });
  const isTicked = part.checklist.some(({ done }) => done);
  if (!isTicked && !hasHistory(records, first, [part])) return;
  const { id } = recordOf(records, first);
  for (const kind of ENTRY_KINDS) {
    for (const entry of records.by(kind, 'dateEventId', part.id)) {
      records.follow(kind, entry.id, { dateEventId: id });
    }
  }
  if (isTicked || part.rating || part.memory)
    records.follow('events', part.id, withoutMemories(part));
}

/** Removes a part, even if it was edited later: a stretch that was ended stays ended. */
export function removePart(records, part) {
  setFirstAside(records, part);
  records.remove('events', part.id);
  if (records.get('events', part.id)) records.followRemove('events', part.id);
}

/** Takes a part's occurrences from `day` on away. */
export function cutPart(records, part, day) {
  if (day <= ownDayOf(part)) removePart(records, part);
  else if (day <= (finalDayOf(part) ?? day)) endPart(records, part, addDays(day, -1));
}

/** Copies a part with each field's own stamp, so that edits from before the split still lose or win. */
function copyPart(records, part, id, changes, derived) {
  const fields = { ...contentOf(part), ...changes };
  const floor = records.find('events', id)?.updatedAt ?? '';
  const stampFor = (field) => [floor, stampOf({ groups: EVENT_GROUPS }, part, field)].sort()[1];
  const [first, ...later] = [...new Set(Object.keys(fields).map(stampFor))].sort();
  records.save('events', id, fields, { at: first, derived });
  for (const at of later) {
    const own = Object.entries(fields).filter(([field]) => stampFor(field) === at);
    records.save('events', id, Object.fromEntries(own), { at });
  }
  // The copy itself is this change's own doing, which Undo takes back.
  return records.save('events', id, {});
}

/** The stretch of a part from the slot with this key on, split off if need be; undefined if none. */
export function partFromKey(records, part, key) {
  const from = dayFromKey(part, key);
  if (from <= ownDayOf(part)) return part;
  const [day, until] = [firstFittingDay(part, from), finalDayOf(part)];
  if (!day || day > (until ?? day)) return undefined;
  const times = timesOn(part, day);
  const changes = {
    ...{ ...times, ...withoutMemories(part), seriesId: familyOf(part), sourceUid: null },
    repeat: ruleOf(patternOf(part), until, times),
  };
  const id = derivedId('following', part.id, slotIdOn(part, day));
  const { changedAt, formerTimes } = part;
  const derived = { slots: slotsFrom(part, day), changedAt, formerTimes };
  const later = copyPart(records, part, id, changes, derived);
  endPart(records, part, addDays(day, -1));
  return later;
}

/**
 * The `slots` for a part that takes up a new frequency. While nothing in the series has ever moved,
 * ids can go on naming their own days.
 */
export function freshSlots(records, part, { moves }) {
  const parts = partsAround(records, part);
  if (!moves && !parts.some(({ slots }) => slots)) return null;
  const stored = records.by('events', 'occurrences', familyKeyOf(part));
  const eras = [
    ...parts.map(({ slots }) => slots?.era ?? 0),
    ...stored.map((record) => eraIn(part, slotIdOf(record))),
  ];
  return { era: eras.reduce((a, b) => Math.max(a, b), 0) + 1 };
}
