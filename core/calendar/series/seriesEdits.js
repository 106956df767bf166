/**
 * Changes that reach more than one occurrence; `scope` is 'following' or 'all'. They run on the
 * series as it is by then, so the edited occurrence (the `anchor`) may be gone already.
 */
import { addDays } from '../../days.js';
import { dayInId } from '../../records/ids.js';
import { changedFields } from '../../records/merge.js';
import { dayIn } from '../../zones.js';
import { withItemEdits } from '../checklist.js';
import { EVENT_GROUPS } from '../defaults.js';
import { findSlot, indexOf, repeatsOn } from '../occurrences.js';
import { finalDayOf } from '../repeat.js';
import { writeRule } from '../rule.js';
import { dayFromKey, familyKeyIn, slotIdOn } from '../slots.js';
import { hasHistory, partsUnder, recordInSlot, saveOnTop } from '../storedDates.js';
import { hasBegun, isIdea, ownDayOf, timesOn } from '../when.js';
import { inSlot, isMereCopy, updateOccurrences } from './occurrenceRecords.js';
import { cutPart, endPart, freshSlots, partFromKey, removePart, setFirstAside } from './parts.js';
import { landingDay, reshape } from './reshape.js';
import { formerTimesOf } from './sentTimes.js';
import { patternOf } from './timing.js';

const ASPECTS = ['day', 'pattern', 'clock'];

const partsFor = (records, { slotId }) => partsUnder(records, familyKeyIn(slotId));

/** The day from which a part lies within a scope. */
const scopeStart = (part, { slotId }, scope) =>
  scope === 'all' ? ownDayOf(part) : dayFromKey(part, dayInId(slotId));

/**
 * Ends each part before the day that `cutDay(part)` gives. Occurrences with a history stay as dates
 * of their own, and so does the one whose id is `spared`.
 */
function cutSeries(records, anchor, cutDay, spared) {
  const before = partsFor(records, anchor);
  for (const part of before) cutPart(records, part, cutDay(part));
  const isRemoved = (record) =>
    record.id !== spared && (record.skipped || !hasHistory(records, record, before));
  updateOccurrences(records, familyKeyIn(anchor.slotId), before, { isRemoved });
}

/** Deletes a stretch of a series, and the chosen occurrence whatever it holds. */
export function deleteStretch(records, anchor, scope) {
  cutSeries(records, anchor, (part) => scopeStart(part, anchor, scope));
  const left = recordInSlot(records, anchor.slotId);
  if (left) records.remove('events', left.id);
}

/** Ends a series after what has already begun. The record with the id `spared` stays. */
export function stopRepeating(records, anchor, scope, spared) {
  const now = Date.parse(records.at);
  function cutDay(part) {
    const today = dayIn(now, part.timezone ?? records.timezone);
    const coming = addDays(today, Number(hasBegun(timesOn(part, today), now, records.timezone)));
    return [coming, scopeStart(part, anchor, scope)].sort()[1];
  }
  cutSeries(records, anchor, cutDay, spared);
}

/** Sets the last day. Whoever shortens a series wins over whoever lengthens it without knowing. */
function changeEnd(records, anchor, { until: wanted, seenUntil, count }, first) {
  const counted = () => ({ ...first, repeat: writeRule({ ...patternOf(first), COUNT: count }) });
  const until = count && first ? finalDayOf(counted()) : wanted;
  if (until && !(until > seenUntil)) {
    cutSeries(records, anchor, () => addDays(until, 1));
    return;
  }
  const before = partsFor(records, anchor);
  const [last] = indexOf(before).series;
  const { lastSlotId } = anchor.seen;
  const wasCut = finalDayOf(last) < seenUntil && !(lastSlotId && findSlot(before, lastSlotId));
  if (wasCut) return;
  endPart(records, last, until);
  updateOccurrences(records, familyKeyIn(anchor.slotId), before);
}

/** Applies those changes of time that no later one has overtaken. Returns what `reshape` gave. */
function retimePart(records, part, timing, anchor, slots) {
  const aspects = ASPECTS.filter((name) => timing[name] && !(part.changedAt?.[name] > records.at));
  if (aspects.length === 0) return {};
  const shaped = reshape(part, Object.fromEntries(aspects.map((a) => [a, timing[a]])), anchor);
  if (!shaped) {
    removePart(records, part);
    return {};
  }
  const { restarted, slots: movedSlots = part.slots, ...when } = shaped;
  const changedAt = {
    ...part.changedAt,
    ...Object.fromEntries(aspects.map((a) => [a, records.at])),
  };
  saveOnTop(records, part, when, {
    slots: restarted ? slots : movedSlots,
    changedAt,
    formerTimes: formerTimesOf(records, part),
  });
  return { restarted, aspects };
}

/** The day of the edited occurrence once the series has moved. If its slot is gone, it takes another. */
function placeAnchor(records, record, anchor, timing) {
  const parts = partsFor(records, anchor);
  const own = findSlot(parts, anchor.slotId);
  const day = own?.day ?? landingDay(timing, anchor);
  const series = parts.find((part) => repeatsOn(part, day));
  if (own || !series) return day;
  const holder = recordInSlot(records, slotIdOn(series, day), record?.id);
  // An earlier delete of that day must not swallow the occurrence that now moves onto it.
  if (holder?.skipped) records.followRemove('events', holder.id);
  if (record && (!holder || holder.skipped))
    records.follow('events', record.id, inSlot({ series, day }));
  return day;
}

/** The edited occurrence takes the change even where it had something of its own. */
function updateAnchor(records, recordId, anchor, { details, checklist, timing }) {
  const record = records.get('events', recordId);
  const day = (timing.day || timing.pattern) && placeAnchor(records, record, anchor, timing);
  if (!record) return;
  const isRetimed = (day || timing.clock) && !isIdea(record);
  // A later edit of the series may have beaten this one, and then beats it here too.
  const series = findSlot(partsFor(records, anchor), anchor.slotId)?.series ?? details;
  const wanted = {
    ...Object.fromEntries(Object.keys(details).map((field) => [field, series[field]])),
    ...(checklist && {
      checklist: withItemEdits(record.checklist, ...checklist, { keepBoth: false }),
    }),
    ...(isRetimed && timesOn(timing.clock ?? record, day || ownDayOf(record))),
  };
  const fields = changedFields({ groups: EVENT_GROUPS }, record, wanted);
  if (Object.keys(fields).length > 0) records.save('events', record.id, fields);
}

function editParts(records, anchor, scope, { details, checklist, timing }) {
  const movesDays = Boolean(timing.day || timing.pattern);
  if (movesDays) partsFor(records, anchor).forEach((part) => setFirstAside(records, part));
  const before = partsFor(records, anchor);
  const recordId = recordInSlot(records, anchor.slotId)?.id;
  const key = dayInId(anchor.slotId);
  const parts =
    scope === 'all' ? before : before.flatMap((p) => partFromKey(records, p, key) ?? []);
  const moves = movesDays && landingDay(timing, anchor) !== anchor.slotDay;
  const slots = movesDays && parts.length > 0 ? freshSlots(records, parts[0], { moves }) : null;
  const [restarted, applied] = [[], new Set()];

  for (const part of parts) {
    if (Object.keys(details).length > 0) records.save('events', part.id, details);
    if (checklist) {
      // Another part's list may differ on purpose.
      const keepBoth = Boolean(findSlot([part], anchor.slotId));
      const items = withItemEdits(part.checklist, ...checklist, { keepBoth });
      saveOnTop(records, part, { checklist: items });
    }
    const outcome = retimePart(records, part, timing, anchor, slots);
    outcome.aspects?.forEach((name) => applied.add(name));
    if (outcome.restarted) restarted.push(records.get('events', part.id));
  }
  const isRemoved = (record) =>
    record.skipped ||
    (record.id !== recordId && isMereCopy(record, before) && !hasHistory(records, record, before));
  updateOccurrences(records, familyKeyIn(anchor.slotId), before, { restarted, isRemoved });
  const won = Object.fromEntries([...applied].map((name) => [name, timing[name]]));
  updateAnchor(records, recordId, anchor, { details, checklist, timing: won });
  return parts.flatMap(({ id }) => records.get('events', id) ?? []);
}

/**
 * Changes a stretch of a series. Returns whether any of it was left to change.
 * @param anchor `{slotId, seen}`
 * @param change `{details, checklist?: [before, after], timing}`
 */
export function editStretch(records, { slotId, seen }, scope, change) {
  const { details, checklist, timing } = change;
  const before = partsFor(records, { slotId });
  const slotDay = findSlot(before, slotId)?.day ?? seen.occurrenceDay;
  const anchor = { slotId, slotDay, seen };
  const reachesParts =
    checklist || Object.keys(details).length > 0 || ASPECTS.some((a) => timing[a]);
  const parts =
    reachesParts || timing.end?.count ? editParts(records, anchor, scope, change) : before;
  if (parts.length === 0) return false;
  if (timing.end) changeEnd(records, anchor, timing.end, indexOf(parts).series.at(-1));
  return true;
}
