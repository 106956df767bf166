/** How a date's record and its form's values stand for each other, as `useRecordForm` needs to know. */
import { NO_REPEAT, choiceOf, ruleFor } from '@couple-wallet/core/calendar/choices';
import { clockFieldsOf, timesFrom } from '@couple-wallet/core/calendar/clockFields';
import { findOccurrence, seriesOf } from '@couple-wallet/core/calendar/occurrences';
import { patternOf } from '@couple-wallet/core/calendar/series/timing';
import { isIdea, ownDayOf } from '@couple-wallet/core/calendar/when';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { parseYen } from '@couple-wallet/core/money';
import { sameValue } from '@couple-wallet/core/values';
import { readRecords } from '@/hooks/records';
import { newId, saveRecord } from '@/hooks/writes';
import { askAndEdit, readSeen } from './changes';

const PLAIN_FIELDS = [
  'title',
  'place',
  'memo',
  'emoji',
  'anniversary',
  'who',
  'tripId',
  'surprise',
  // Only for a memory that is put back from "Needs a look".
  'rating',
  'memory',
];

const FIELD_FOR = {
  startsAt: 'day',
  startDay: 'day',
  endsAt: 'endTime',
  endDay: 'lastDay',
  date_too_long: 'lastDay',
  timezone: 'zone',
};

const plainFieldsOf = (from) => Object.fromEntries(PLAIN_FIELDS.map((name) => [name, from[name]]));

const toTyped = (date, zone) => ({
  ...plainFieldsOf(date),
  title: date.title ?? '',
  ...clockFieldsOf(date, zone),
  checklist: date.checklist,
  budget: String(date.budget ?? ''),
  repeat: date.repeat && !isIdea(date) ? choiceOf(date) : NO_REPEAT,
});

/** The rule for a choice. A series that only moves keeps its rule, which the change then moves. */
function ruleFrom(choice, times, seen) {
  if (choice.kind === 'none' || isIdea(times)) return null;
  if (!seen?.repeat) return ruleFor(choice, times);
  const was = choiceOf(seen);
  if (sameValue(choice, was)) return seen.repeat;
  const fitsStill = choice.interval === was.interval || ownDayOf(times) === ownDayOf(seen);
  const keepsPattern = choice.kind === was.kind && (choice.kind === 'custom' || fitsStill);
  return ruleFor(choice, times, keepsPattern ? patternOf(seen) : undefined);
}

function toRecord(values, seen) {
  const [times, budget] = [timesFrom(values), parseYen(values.budget)];
  return {
    ...plainFieldsOf(values),
    ...times,
    checklist: values.checklist.filter((item) => item.text.trim() !== ''),
    // NaN would be queued as null, so what is no number goes as it was typed, to be refused.
    budget: Number.isNaN(budget) ? values.budget : budget,
    repeat: ruleFrom(values.repeat, times, seen),
  };
}

const askForNumber = (problem) =>
  problem.field === 'budget' && problem.code === 'bad_value'
    ? { ...problem, code: 'not_a_number' }
    : problem;

/**
 * `{date, series, options}` for the form of a date, an occurrence or, with no id, a new one.
 * `options` are for `useRecordForm`.
 */
export function describeDateForm(id, zone) {
  const events = readRecords('events');
  const date = id ? findOccurrence(events, id) : null;
  const seen = date && readSeen(date);

  function send(fields, values) {
    if (!date) return saveRecord('events', null, fields);
    if (Object.keys(fields).length === 0) return { problems: [] };
    const movesDay = !isIdea(date) && values.day !== ownDayOf(date);
    return askAndEdit(date, { fields, seen, movesDay });
  }

  async function save(fields, values) {
    const outcome = await send(fields, values);
    return { ...outcome, problems: outcome.problems?.map(askForNumber) };
  }

  const options = {
    ...{ kind: 'events', id: date?.id, save, fieldFor: FIELD_FOR },
    record: date ? { ...date, repeat: seen.repeat } : undefined,
    toTyped: (fields) => toTyped(fields, zone),
    toRecord: (values) => toRecord(values, seen),
  };
  return { date, series: date && seriesOf(events, date), options };
}

/** The values that start a date on another day and keep its length. */
export const movedTo = (newDay, { day, lastDay }) => ({
  day: newDay,
  lastDay: lastDay && addDays(lastDay, daysBetween(day, newDay)),
});

/** A checklist item that is being typed for the first time. */
export const newItem = (text) => ({ id: newId(), text, done: false });
