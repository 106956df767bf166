/** Makes one date or series from an event, with records for the occurrences that differ. */
import { occurrenceOn, repeatsOn } from '@couple-wallet/core/calendar/occurrences';
import { ownDayOf } from '@couple-wallet/core/calendar/when';
import { checkWrite } from '@couple-wallet/core/records/check';
import { contentOf } from '@couple-wallet/core/records/kinds';
import { OWN_PROPERTIES } from '@couple-wallet/core/transfer/calendarFile';
import { Skip, refuseIfTooMany } from '../refusals.js';
import { propertiesOf, valueOf } from './components.js';
import { readTexts } from './texts.js';
import { dayInSeries, momentsOf, readTimes } from './times.js';

function checked(values) {
  const { fields, problems } = checkWrite('events', values, {});
  if (problems.length === 0) return fields;
  const [{ code, message, params }] = problems;
  throw new Skip('refused', { code, message, params });
}

function readFields(component, zones, series) {
  const { texts, shortened } = readTexts(component, series);
  const fields = {
    ...texts,
    ...readTimes(component, zones),
    cancelled: /^cancel+ed$/i.test(valueOf(component, 'status')),
    anniversary: valueOf(component, OWN_PROPERTIES.anniversary) === 'TRUE',
  };
  return { fields, shortened };
}

function readRepeat(component) {
  const rules = new Set(propertiesOf(component, 'rrule').map(({ value }) => value.trim()));
  if (rules.size > 1 || valueOf(component, 'exrule')) throw new Skip('several_rules');
  return [...rules][0] || null;
}

/** A series' occurrence on a day, as the fields of a record that does not know its series' id yet. */
function fieldsOn(series, day) {
  const { seriesId, ...fields } = contentOf(occurrenceOn(series, day));
  return fields;
}

/** The times of an occurrence that starts at another time of day than its series. */
function startingAt({ instant }, series) {
  if (!instant || !series.startsAt) return {};
  const length = series.endsAt && Date.parse(series.endsAt) - Date.parse(series.startsAt);
  return {
    startsAt: instant,
    endsAt: length ? new Date(Date.parse(instant) + length).toISOString() : null,
  };
}

/**
 * `{fields, occurrences, shortened}`, or a Skip. Each of `occurrences` is a record's fields with
 * its `occurrenceDay`.
 * @param changes the events that share its UID and have a RECURRENCE-ID
 * @param reading `{findZone, homeZone, attempt}`; `attempt` notes a change that cannot be read
 */
export function readEntry(component, changes, { findZone, homeZone, attempt }) {
  const own = readFields(component, { findZone, floatingZone: homeZone });
  const series = checked({ ...own.fields, repeat: readRepeat(component) });
  const shortened = new Set(own.shortened);
  const zones = { findZone, floatingZone: series.timezone ?? homeZone };
  const dayOf = (moment) => dayInSeries(moment, series, homeZone);
  const falls = (day) => (series.repeat ? repeatsOn(series, day) : day === ownDayOf(series));
  const byDay = new Map();
  const keep = (day, fields) => refuseIfTooMany(byDay.set(day, checked(fields)).size);

  // An extra day becomes a record that the series leaves behind, which shows as a date of its own.
  for (const moment of momentsOf(component, 'rdate', zones).filter((m) => !falls(dayOf(m)))) {
    keep(dayOf(moment), { ...fieldsOn(series, dayOf(moment)), ...startingAt(moment, series) });
  }
  for (const day of momentsOf(component, 'exdate', zones).map(dayOf)) {
    if (series.repeat && falls(day)) keep(day, { ...fieldsOn(series, day), skipped: true });
    else byDay.delete(day);
  }
  for (const change of changes) {
    attempt(change, () => {
      const [moment] = momentsOf(change, 'recurrence-id', zones);
      const day = dayOf(moment);
      // A cancellation may say nothing but which occurrence it means.
      const read = valueOf(change, 'dtstart')
        ? readFields(change, zones, series)
        : { fields: { ...fieldsOn(series, day), cancelled: true }, shortened: [] };
      if (byDay.get(day)?.skipped && read.fields.cancelled) return;
      if (!series.repeat && falls(day)) Object.assign(series, checked(read.fields));
      else
        keep(day, {
          ...read.fields,
          cancelled: read.fields.cancelled || series.cancelled,
          occurrenceDay: day,
        });
      read.shortened.forEach((field) => shortened.add(field));
      if (propertiesOf(change, 'recurrence-id')[0].params.range) throw new Skip('later_changes');
    });
  }
  return { fields: series, occurrences: [...byDay.values()], shortened: [...shortened] };
}
