/** The form that adds or edits a date, an occurrence or an idea. */
import { counted } from '@couple-wallet/core/calendar/checklist';
import { NO_REPEAT, familyChoiceOf } from '@couple-wallet/core/calendar/choices';
import { clockFieldsOf, timesFrom } from '@couple-wallet/core/calendar/clockFields';
import { EVENT_DEFAULTS } from '@couple-wallet/core/calendar/defaults';
import { addDate } from '@couple-wallet/core/calendar/edits';
import { findOccurrence, seriesOf } from '@couple-wallet/core/calendar/occurrences';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { parseYen } from '@couple-wallet/core/money';
import { sameValue } from '@couple-wallet/core/values';
import { useState } from 'react';
import { useDeviceZone } from '@/hooks/clock';
import { useForm } from '@/hooks/form';
import { readRecords } from '@/hooks/records';
import { askAndPlanEdit, carryOut } from './changes';

const FIELD_FOR = {
  startsAt: 'day',
  startDay: 'day',
  endsAt: 'endTime',
  endDay: 'lastDay',
  date_too_long: 'lastDay',
  timezone: 'zone',
};

function toValues(date, series, zone) {
  const { title, place, memo, emoji, budget, checklist, anniversary } = date;
  return {
    ...{ title, place, memo, emoji, checklist, anniversary },
    budget: budget === null ? '' : String(budget),
    ...clockFieldsOf(date, zone),
    repeat: series ? familyChoiceOf(readRecords('events'), series) : NO_REPEAT,
  };
}

function detailsFrom({ title, place, memo, emoji, budget, checklist, anniversary }) {
  return {
    ...{ title, place, memo, emoji, anniversary },
    budget: parseYen(budget),
    checklist: counted(checklist.filter((item) => item.text.trim() !== '')),
  };
}

/** What the user changed since the form opened, so that the partner's edits made meanwhile stay. */
function changeBetween(before, after) {
  const was = detailsFrom(before);
  // NaN, for a budget that is no number, must reach the check although it prints as null.
  const details = Object.entries(detailsFrom(after)).filter(
    ([field, value]) => Number.isNaN(value) || !sameValue(value, was[field]),
  );
  const times = timesFrom(after);
  return {
    details: Object.fromEntries(details),
    ...(!sameValue(times, timesFrom(before)) && { times }),
    ...(!sameValue(after.repeat, before.repeat) && { repeat: after.repeat }),
  };
}

function open({ id, draft }, zone) {
  const events = readRecords('events');
  const date = id ? findOccurrence(events, id) : null;
  const series = date && seriesOf(events, date);
  const drafted = { ...EVENT_DEFAULTS, title: '', ...date, ...draft };
  return {
    date,
    series,
    stored: date && toValues(date, series, zone),
    typed: toValues(drafted, draft?.repeat ? draft : series, zone),
  };
}

/**
 * Returns what useForm does, with the `date` and `series` being edited and `moveTo(day)`.
 * @param draft record fields to start from
 * @param onSaved gets the saved form's values
 */
export function useDateForm({ id, draft, onSaved }) {
  const zone = useDeviceZone();
  const [{ date, series, stored, typed }] = useState(() => open({ id, draft }, zone));

  function planFor(values) {
    if (!date) {
      return addDate({ ...values, details: detailsFrom(values), times: timesFrom(values) });
    }
    const change = changeBetween(stored, values);
    if (sameValue(change, { details: {} })) return { saves: [], deletes: [] };
    return askAndPlanEdit(findOccurrence(readRecords('events'), id) ?? date, change);
  }

  const form = useForm({
    initial: typed,
    fieldFor: FIELD_FOR,
    async onSubmit(values) {
      const plan = await planFor(values);
      if (!plan) return { cancelled: true };
      await carryOut(plan);
      return { values };
    },
    onDone: ({ values }) => onSaved(values),
  });

  function moveTo(newDay) {
    const { day: oldDay, lastDay } = form.values;
    form.set({ day: newDay, lastDay: lastDay && addDays(lastDay, daysBetween(oldDay, newDay)) });
  }

  return { ...form, date, series, moveTo };
}
