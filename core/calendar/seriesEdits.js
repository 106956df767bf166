/**
 * Changes that reach more than one occurrence. `scope` is 'following' or 'all'; plans, calendars
 * and changes are as in edits.js.
 */
import { addDays, addMonths, daysBetween, monthOf } from '../days.js';
import { derivedId } from '../records/ids.js';
import { contentOf } from '../records/kinds.js';
import { choiceOf, ruleFor } from './choices.js';
import { editOne, hasHistory, saveEvent } from './edits.js';
import { hasRecord, indexOf, partsOf, repeatsOn, seriesOf, unlived } from './occurrences.js';
import { fittingDaysIn } from './repeat.js';
import { endingOn, readRule, writeRule } from './rule.js';
import { ownDayOf, timesOn } from './when.js';

// "The second Saturday" and "the 30th" lie a little earlier in some months than in others.
const MONTHLY_DRIFT_DAYS = 14;

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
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
function reshape(series, date, change) {
  const before = choiceOf(series);
  const choice = change.repeat ?? before;
  const moved = movesDay(date, change);
  const repatterned = (moved || choice.kind !== before.kind) && choice.kind !== 'custom';
  const day = repatterned ? ownDayOf(change.times ?? date) : date.occurrenceDay;
  // Moving the last occurrence a day later must not push it past the end.
  const slips = !change.repeat && choice.until && repatterned;
  const until = slips ? addDays(choice.until, daysBetween(date.occurrenceDay, day)) : choice.until;
  const times = timesOn(change.times ?? series, day);
  const pattern = repatterned ? undefined : readRule(series.repeat);
  return {
    shaped: { ...times, repeat: ruleFor({ ...choice, until }, times, pattern) },
    // Always from the times as they were typed, which a skipped hour on `day` would bend.
    source: change.times ?? series,
    keepsDays: !repatterned && choice.interval === before.interval,
    drift: moved && !['daily', 'weekly'].includes(choice.kind) ? MONTHLY_DRIFT_DAYS : 0,
  };
}

/** The day near the old start from which the new pattern runs through the edited occurrence. */
function restartDay(series, date, { shaped, keepsDays, drift }) {
  const [start, day] = [ownDayOf(series), ownDayOf(shaped)];
  if (keepsDays) return start;
  const earliest = addDays(start, daysBetween(date.occurrenceDay, day) - drift);
  for (let month = monthOf(earliest); month <= monthOf(day); month = addMonths(month, 1)) {
    const found = fittingDaysIn(shaped, month).find((fit) => fit >= earliest && fit <= day);
    if (found) return found;
  }
  return day;
}

/** The changed details in which a record still agrees with its series, keeping its own ticks. */
function inheritedDetails(record, series, { checklist, ...details }) {
  const untouched = Object.entries(details).filter(([field]) => same(record[field], series[field]));
  const inherited = Object.fromEntries(untouched);
  if (!checklist || !same(textsOf(record.checklist), textsOf(series.checklist))) return inherited;
  const ticked = textsOf(record.checklist.filter((item) => item.done));
  const items = checklist.map(({ text }) => ({ text, done: ticked.includes(text) }));
  return { ...inherited, checklist: items };
}

/** The new times of an occurrence record that had not been moved and is not left behind. */
function inheritedTimes(record, series, next) {
  const day = record.occurrenceDay;
  const unmoved = same(timesOn(record, ownDayOf(record)), timesOn(series, day));
  return unmoved && repeatsOn(next, day) ? timesOn(next, day) : {};
}

/** The plan that changes a stretch of a series. Times and repeat change in this date's part only. */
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
  const form = reshape(series, date, change);
  const day = ownDayOf(form.shaped);
  const saves = parts.filter((part) => part !== series).map(({ id }) => saveEvent(id, shared));

  let next = series;
  if (!parts.includes(series)) {
    const fresh = { ...unlived(series), seriesId: date.seriesId, sourceUid: null };
    next = { ...contentOf(series), ...fresh, ...shared, ...form.shaped };
    const id = derivedId('following', series.id, date.occurrenceDay);
    saves.push(endBefore(series, date.occurrenceDay), saveEvent(id, next));
  } else if (times || change.repeat) {
    const start = restartDay(series, date, form);
    next = { ...timesOn(form.source, start), repeat: form.shaped.repeat };
    saves.push(saveEvent(series.id, { ...shared, ...next }));
  } else saves.push(saveEvent(series.id, shared));

  for (const record of records.filter(({ id, skipped }) => id !== date.id && !skipped)) {
    const owner = seriesOf(events, record);
    const retimed = times && owner === series && inheritedTimes(record, series, next);
    saves.push(saveEvent(record.id, { ...inheritedDetails(record, owner, details), ...retimed }));
  }
  const inTheWay = indexOf(events).standIns.get(date.seriesId)?.get(day);
  if (hasRecord(events, date)) {
    // The edited occurrence moves with its series, and takes its expenses along.
    const place = (!inTheWay || inTheWay.skipped) && { occurrenceDay: day };
    saves.push(saveEvent(date.id, { ...details, ...times, ...place }));
  }
  // An earlier delete of that day must not swallow the occurrence that now moves onto it.
  return { saves, deletes: inTheWay?.skipped ? [inTheWay.id] : [] };
}
