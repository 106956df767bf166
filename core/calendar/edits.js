/**
 * The writes behind each change to a date. A plan is `{saves, deletes}`: the edits for the write
 * path, and the ids of events to delete.
 *
 * `calendar` is `{events, expensesOf(id)}`. A `change` is `{details, times?, repeat?}`: the changed
 * plain fields, the new times and zone if any changed, and the new repeat choice if it changed.
 */
import { sumYen } from '../money.js';
import { derivedId } from '../records/ids.js';
import { contentOf } from '../records/record.js';
import { changedFields, stampOf } from '../records/merge.js';
import { ruleFor } from './choices.js';
import { WHEN_FIELDS } from './defaults.js';
import { hasRecord, occurrenceOn, seriesOf, unlived } from './occurrences.js';
import { isIdea, ownDayOf } from './when.js';

const MERGE_RULE = { groups: { when: WHEN_FIELDS } };

/** The stamp of an occurrence's copy of its series, which loses to every real edit. */
export const COPIED_AT = new Date(0).toISOString();

/** One edit of an event record. */
export const saveEvent = (id, values) => ({ kind: 'events', id, values });

/** The edit that links an expense to a date, or with null unlinks it. */
const linkExpense = (expense, dateEventId) => ({
  kind: 'expenses',
  id: expense.id,
  values: { dateEventId },
});

/** The edit, if one is needed, that gives an occurrence its own record. */
export function ownRecord(events, occurrence) {
  if (hasRecord(events, occurrence)) return [];
  return [{ ...saveEvent(occurrence.id, contentOf(occurrence)), updatedAt: COPIED_AT }];
}

/** The series' present values for the fields that a record only copied, where they now differ. */
export function outdatedFields(events, record) {
  const series = seriesOf(events, record);
  if (!series) return {};
  const present = contentOf(occurrenceOn(series, record.occurrenceDay));
  const differing = Object.entries(changedFields(MERGE_RULE, record, present));
  return Object.fromEntries(
    differing.filter(([field]) => stampOf(MERGE_RULE, record, field) === COPIED_AT),
  );
}

/** The ids that a date's expenses link to. A series' own id counts for its first occurrence. */
export function linkIdsOf(events, date) {
  const series = seriesOf(events, date);
  return series && ownDayOf(series) === date.occurrenceDay ? [series.id, date.id] : [date.id];
}

/** A date's expenses. */
export const costsOf = ({ events, expensesOf }, date) =>
  linkIdsOf(events, date).flatMap((id) => expensesOf(id));

/** What a date has cost. */
export const totalOf = (calendar, date) => sumYen(costsOf(calendar, date));

/** Whether a date holds an expense or a memory, which no change to a series may take away. */
export const hasHistory = (calendar, date) =>
  Boolean(date.rating || date.memory) || costsOf(calendar, date).length > 0;

/** The plan for a new date or idea. */
export function addDate({ details, times, repeat }) {
  const repeats = repeat && repeat.kind !== 'none' && !isIdea(times);
  const values = { ...details, ...times, repeat: repeats ? ruleFor(repeat, times) : null };
  return { saves: [saveEvent(null, values)], deletes: [] };
}

/** The fields that a duplicate of a date starts with. */
export function detailsOf(date) {
  const { title, place, memo, emoji, budget } = date;
  return { title, place, memo, emoji, budget, checklist: unlived(date).checklist };
}

function startRepeating(calendar, date, values, choice) {
  const edited = { ...date, ...values };
  const repeat = ruleFor(choice, edited);
  const lived = hasHistory(calendar, date) || edited.checklist.some((item) => item.done);
  if (!lived && !date.seriesId) return [saveEvent(date.id, { ...values, repeat })];
  // The record becomes the first occurrence of a new series, so its expenses stay linked to it.
  const day = ownDayOf(edited);
  const seriesId = derivedId('repeat', date.id, day);
  const fresh = { repeat, seriesId: null, occurrenceDay: null, sourceUid: null, cancelled: false };
  return [
    saveEvent(seriesId, { ...contentOf(edited), ...unlived(edited), ...fresh }),
    saveEvent(date.id, { ...values, seriesId, occurrenceDay: day }),
  ];
}

/** The plan that changes a single date, or one occurrence of a series. */
export function editOne(calendar, date, { details, times, repeat }) {
  const values = { ...details, ...times };
  const begins = repeat && repeat.kind !== 'none' && !seriesOf(calendar.events, date);
  const saves = begins
    ? startRepeating(calendar, date, values, repeat)
    : [...ownRecord(calendar.events, date), saveEvent(date.id, values)];
  return { saves, deletes: [] };
}

/** The plan that links some expenses to a date and unlinks others. */
export function relink({ events }, date, { link, unlink }) {
  const saves = [
    ...(link.length > 0 ? ownRecord(events, date) : []),
    ...link.map((expense) => linkExpense(expense, date.id)),
    ...unlink.map((expense) => linkExpense(expense, null)),
  ];
  return { saves, deletes: [] };
}

/** The plan that deletes a single date, or skips one occurrence. Its expenses stay, unlinked. */
export function removeOne(calendar, date) {
  if (!seriesOf(calendar.events, date)) return { saves: [], deletes: [date.id] };
  const { saves } = editOne(calendar, date, { details: { skipped: true } });
  const unlinked = costsOf(calendar, date).map((expense) => linkExpense(expense, null));
  return { saves: [...saves, ...unlinked], deletes: [] };
}

/**
 * The edits that put back what `saves` is about to change in records that exist by then.
 * @param read gives the present record for a kind and an id
 */
export function inverseOf(saves, read) {
  const created = new Map();
  return saves.flatMap(({ kind, id, values }) => {
    const before = read(kind, id) ?? created.get(id);
    if (!before) {
      created.set(id, values);
      return [];
    }
    const fields = Object.keys(values).map((field) => [field, before[field]]);
    return [{ kind, id, values: Object.fromEntries(fields) }];
  });
}
