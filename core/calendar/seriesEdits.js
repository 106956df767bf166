/**
 * Changes that reach more than one occurrence. `scope` is 'following' or 'all'; plans, calendars
 * and changes are as in edits.js.
 */
import { addDays, addMonths, daysBetween, monthOf } from '../days.js';
import { derivedId } from '../records/ids.js';
import { contentOf } from '../records/record.js';
import { sameValue } from '../values.js';
import { counted, paired } from './checklist.js';
import { choiceOf, ruleFor } from './choices.js';
import { editOne, hasHistory, saveEvent } from './edits.js';
import {
  hasRecord,
  indexOf,
  occurrenceOn,
  partsOf,
  repeatsOn,
  seriesOf,
  unlived,
} from './occurrences.js';
import { fittingDaysIn } from './repeat.js';
import { endingOn, readRule, writeRule } from './rule.js';
import { ownDayOf, timesOn } from './when.js';

// "The second Saturday" and "the 30th" lie a little earlier in some months than in others.
const MONTHLY_DRIFT_DAYS = 14;
const MONTHS_TO_FIT = 120;

const textsOf = (checklist) => checklist.map((item) => item.text);
const movesDay = (date, { times }) => Boolean(times) && ownDayOf(times) !== ownDayOf(date);

/** Which of 'one', 'following' and 'all' a change to an occurrence, or its deletion, can apply to. */
export function scopesFor(events, date, change = {}) {
  const series = seriesOf(events, date);
  if (!series) return ['one'];
  const choice = change.repeat ?? choiceOf(series);
  // There is no telling how an imported pattern such as "Mondays and Thursdays" should move.
  if (choice.kind === 'custom' && movesDay(date, change) && !change.repeat) return ['one'];
  const isFirst = partsOf(events, date.seriesId).every((p) => ownDayOf(p) >= date.occurrenceDay);
  return [...(change.repeat ? [] : ['one']), ...(isFirst ? [] : ['following']), 'all'];
}

/** The parts of the series, and the occurrence records, that lie within a scope. */
function reachOf(events, date, scope) {
  const from = scope === 'all' ? '' : date.occurrenceDay;
  const records = [...(indexOf(events).standIns.get(date.seriesId)?.values() ?? [])];
  return {
    parts: partsOf(events, date.seriesId).filter((part) => ownDayOf(part) >= from),
    records: records.filter((record) => record.occurrenceDay >= from && seriesOf(events, record)),
  };
}

function endBefore(series, day) {
  const parts = endingOn(readRule(series.repeat), addDays(day, -1), series);
  return saveEvent(series.id, { repeat: writeRule(parts) });
}

/** The plan that deletes a stretch of a series. Other occurrences with a history stay as dates. */
export function removeMany(calendar, date, scope) {
  const series = seriesOf(calendar.events, date);
  const { parts, records } = reachOf(calendar.events, date, scope);
  const gone = records.filter(
    (record) => record.id === date.id || record.skipped || !hasHistory(calendar, record),
  );
  return {
    saves: parts.includes(series) ? [] : [endBefore(series, date.occurrenceDay)],
    deletes: [...parts, ...gone].map(({ id }) => id),
  };
}

function stopRepeating(calendar, date, change, scope) {
  const { saves, deletes } = removeMany(calendar, date, scope);
  return {
    saves: [...editOne(calendar, date, change).saves, ...saves],
    deletes: deletes.filter((id) => id !== date.id),
  };
}

/** The series as it should run from the edited occurrence on: its times there, and its rule. */
function reshape(events, series, date, change) {
  const before = choiceOf(series);
  const choice = change.repeat ?? before;
  const moved = movesDay(date, change);
  const repatterned = (moved || choice.kind !== before.kind) && choice.kind !== 'custom';
  const day = repatterned ? ownDayOf(change.times ?? date) : date.occurrenceDay;
  const shift = daysBetween(date.occurrenceDay, day);
  const endOf = (part) => {
    const own = choiceOf(part).until;
    // Moving the last occurrence a day later must not push it past the end.
    const slipped = own && addDays(own, shift);
    if (!change.repeat) return slipped;
    const isLast = part === partsOf(events, date.seriesId)[0];
    return isLast ? choice.until : ([slipped, choice.until].filter(Boolean).sort()[0] ?? null);
  };
  const times = timesOn(change.times ?? series, day);
  const pattern = repatterned ? undefined : readRule(series.repeat);
  return {
    shaped: { ...times, repeat: ruleFor({ ...choice, until: endOf(series) }, times, pattern) },
    endOf,
    shift,
    // Always from the times as they were typed, which a skipped hour on `day` would bend.
    source: change.times ?? series,
    keepsDays: !repatterned && choice.interval === before.interval,
    drift: moved && !['daily', 'weekly'].includes(choice.kind) ? MONTHLY_DRIFT_DAYS : 0,
  };
}

/** The first day from `earliest` on that fits a series' pattern, if there is one in time. */
function firstFit(series, earliest) {
  for (let ahead = 0; ahead <= MONTHS_TO_FIT; ahead += 1) {
    const month = addMonths(monthOf(earliest), ahead);
    const found = fittingDaysIn(series, month).find((fit) => fit >= earliest);
    if (found) return found;
  }
  return null;
}

/** The day near the old start from which the new pattern runs through the edited occurrence. */
function restartDay(series, { shaped, keepsDays, shift, drift }) {
  const [start, day] = [ownDayOf(series), ownDayOf(shaped)];
  if (keepsDays) return start;
  const found = firstFit(shaped, addDays(start, shift - drift));
  return found && found < day ? found : day;
}

/** The times and rule that a change gives another part of a split series; null if it has no day left. */
function reshapeOther(part, change, { shaped, keepsDays, endOf, shift, drift }) {
  const until = endOf(part);
  const model = keepsDays ? part : shaped;
  const start = keepsDays
    ? ownDayOf(part)
    : firstFit(shaped, addDays(ownDayOf(part), shift - drift));
  if (!start || (until && start > until)) return null;
  const times = timesOn(change.times ?? part, start);
  const choice = { ...choiceOf(model), until };
  return { ...times, repeat: ruleFor(choice, times, readRule(model.repeat)) };
}

/** The changed details in which a record still agrees with its series, keeping its own ticks. */
function inheritedDetails(record, series, { checklist, ...details }) {
  const untouched = Object.entries(details).filter(([field]) =>
    sameValue(record[field], series[field]),
  );
  const inherited = Object.fromEntries(untouched);
  if (!checklist || !sameValue(textsOf(record.checklist), textsOf(series.checklist))) {
    return inherited;
  }
  const items = paired(checklist, record.checklist).map(
    ([{ text }, own]) => own ?? { text, done: false },
  );
  return { ...inherited, checklist: counted(items) };
}

/** The new times of an occurrence record that had not been moved and is not left behind. */
function inheritedTimes(record, series, next) {
  const day = record.occurrenceDay;
  const unmoved = sameValue(timesOn(record, ownDayOf(record)), timesOn(series, day));
  return unmoved && repeatsOn(next, day) ? timesOn(next, day) : {};
}

/** The plan that changes a stretch of a series. */
export function editMany(calendar, date, change, scope) {
  if (change.repeat?.kind === 'none') return stopRepeating(calendar, date, change, scope);
  const { events } = calendar;
  const { details, times } = change;
  const series = seriesOf(events, date);
  const { parts, records } = reachOf(events, date, scope);
  const shared = {
    ...details,
    ...(details.checklist && { checklist: unlived(details).checklist }),
  };
  const form = reshape(events, series, date, change);
  const day = ownDayOf(form.shaped);
  const [saves, deletes] = [[], []];

  const reshaped = new Map();
  const shapeOf = (part) =>
    part === series
      ? { ...timesOn(form.source, restartDay(series, form)), repeat: form.shaped.repeat }
      : reshapeOther(part, change, form);
  for (const part of parts) {
    const shape = times || change.repeat ? shapeOf(part) : {};
    if (shape) saves.push(saveEvent(part.id, { ...shared, ...shape }));
    else deletes.push(part.id);
    reshaped.set(part, shape && { ...part, ...shared, ...shape });
  }
  if (!parts.includes(series)) {
    const fresh = { ...unlived(series), seriesId: date.seriesId, sourceUid: null };
    const next = { ...contentOf(series), ...fresh, ...shared, ...form.shaped };
    const id = derivedId('following', series.id, date.occurrenceDay);
    saves.push(endBefore(series, date.occurrenceDay), saveEvent(id, next));
    reshaped.set(series, next);
  }

  for (const record of records.filter(({ id, skipped }) => id !== date.id && !skipped)) {
    const owner = seriesOf(events, record);
    const next = reshaped.get(owner);
    const retimed = times && next && inheritedTimes(record, owner, next);
    saves.push(saveEvent(record.id, { ...inheritedDetails(record, owner, details), ...retimed }));
  }
  const inTheWay = indexOf(events).standIns.get(date.seriesId)?.get(day);
  // An earlier delete of that day must not swallow the occurrence that now moves onto it.
  if (hasRecord(events, date)) {
    // The edited occurrence moves with its series, and takes its expenses along.
    const place = (!inTheWay || inTheWay.skipped) && { occurrenceDay: day };
    saves.push(saveEvent(date.id, { ...details, ...times, ...place }));
    if (inTheWay?.skipped) deletes.push(inTheWay.id);
  } else if (inTheWay?.skipped) {
    saves.push(saveEvent(inTheWay.id, contentOf(occurrenceOn(reshaped.get(series), day))));
  }
  return { saves, deletes };
}
