/** Makes one date or series from an event, with records for the occurrences that differ. */
import { occurrenceOn, repeatsOn } from '@couple-wallet/core/calendar/occurrences';
import { ownDayOf } from '@couple-wallet/core/calendar/when';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { checkWrite } from '@couple-wallet/core/records/check';
import { contentOf } from '@couple-wallet/core/records/record';
import { OWN_PROPERTIES } from '@couple-wallet/core/transfer/calendarFile';
import { Skip, refuseIfTooMany } from '../refusals.js';
import { propertiesOf, valueOf } from './components.js';
import { splitRules } from './laterChanges.js';
import { readRepeat, withYear } from './repeats.js';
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

/** One of the events that change a series: `{event, day, fields, shortened, reachesLater}`. */
function readChange(event, series, zones, dayOf) {
  const day = dayOf(momentsOf(event, 'recurrence-id', zones)[0]);
  const { range = '' } = propertiesOf(event, 'recurrence-id')[0].params;
  const reachesLater = Boolean(series.repeat) && /future/i.test(range);
  // A cancellation may say nothing but which occurrence it means.
  const { fields, shortened } = valueOf(event, 'dtstart')
    ? readFields(event, zones, series)
    : { fields: { ...fieldsOn(series, day), cancelled: true }, shortened: [] };
  const cancelled = fields.cancelled || series.cancelled;
  return { event, day, fields: { ...fields, cancelled }, shortened, reachesLater };
}

/**
 * Adds the part that a change starts to a series' parts, each `{from, shift, fields}`: the series
 * that stands for the days from `from` on, which it has moved by `shift` days.
 */
function startPart(parts, { day, fields }) {
  const last = parts.at(-1);
  const dayNow = addDays(day, last.shift);
  const rules = repeatsOn(last.fields, dayNow) && splitRules(last.fields, dayNow, fields);
  if (!rules) throw new Skip('later_changes');
  const next = checked({ ...fields, occurrenceDay: null, repeat: rules.after });
  if (dayNow === ownDayOf(last.fields)) parts.pop();
  else last.fields = { ...last.fields, repeat: rules.before };
  parts.push({ from: day, shift: daysBetween(day, ownDayOf(next)), fields: next });
  return true;
}

/**
 * `{fields, laterParts, occurrences, shortened, yearless}`, or a Skip. `laterParts` are the series that take
 * over from the first. Each of `occurrences` is a record's fields with its `occurrenceDay`.
 * @param changeEvents the events that share its UID and have a RECURRENCE-ID
 * @param reading `{findZone, homeZone, localZones, today, attempt}`; `attempt` notes a change that cannot be read
 */
export function readEntry(written, changeEvents, reading) {
  const { findZone, homeZone, localZones, today, attempt } = reading;
  const component = withYear(written, today);
  const own = readFields(component, { findZone, floatingZone: homeZone });
  const series = checked({ ...own.fields, repeat: readRepeat(component, own.fields, localZones) });
  const zones = { findZone, floatingZone: series.timezone ?? homeZone };
  const dayOf = (moment) => dayInSeries(moment, series, localZones);
  const falls = (day) => (series.repeat ? repeatsOn(series, day) : day === ownDayOf(series));
  const changes = changeEvents
    .flatMap((event) => attempt(event, () => readChange(event, series, zones, dayOf)) ?? [])
    .sort((a, b) => a.day.localeCompare(b.day));

  const parts = [{ from: '', shift: 0, fields: series }];
  const singleChanges = changes.filter(
    (change) => !(change.reachesLater && attempt(change.event, () => startPart(parts, change))),
  );
  // The file names an occurrence by the day that it had before any such change.
  const partOn = (day) => parts.findLast(({ from }) => from <= day) ?? parts[0];
  const movedDay = (day) => (falls(day) ? addDays(day, partOn(day).shift) : day);
  const usualOn = (day) => fieldsOn(partOn(day).fields, movedDay(day));
  const byDay = new Map();
  const keep = (day, fields) =>
    refuseIfTooMany(byDay.set(day, checked({ ...fields, occurrenceDay: movedDay(day) })).size);

  // An extra day becomes a record that the series leaves behind, which shows as a date of its own.
  for (const moment of momentsOf(component, 'rdate', zones).filter((m) => !falls(dayOf(m)))) {
    keep(dayOf(moment), { ...usualOn(dayOf(moment)), ...startingAt(moment, series) });
  }
  for (const day of momentsOf(component, 'exdate', zones).map(dayOf)) {
    if (series.repeat && falls(day)) keep(day, { ...usualOn(day), skipped: true });
    else byDay.delete(day);
  }
  for (const { event, day, fields } of singleChanges) {
    attempt(event, () => {
      if (byDay.get(day)?.skipped && fields.cancelled) return;
      if (!series.repeat && falls(day)) Object.assign(series, checked(fields));
      else keep(day, fields);
    });
  }
  const [fields, ...laterParts] = parts.map((part) => part.fields);
  const shortened = [...new Set([own, ...changes].flatMap((read) => read.shortened))];
  return {
    fields,
    laterParts,
    occurrences: [...byDay.values()],
    shortened,
    yearless: component !== written,
  };
}
