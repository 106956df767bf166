/** Reads an event's repeat rule, putting right what calendars write in ways of their own. */
import { FIRST_DAY, isDay, yearOf } from '@couple-wallet/core/days';
import { Skip } from '../refusals.js';
import { propertiesOf, valueOf } from './components.js';
import { wholeDayAt } from './times.js';

const UNTIL_IN_UTC = /UNTIL=(\d{4})(\d\d)(\d\d)T([01]\d|2[0-3])([0-5]\d)([0-5]\d)Z/i;
const DAY_AT_END = /:\s*(\d{4})-?(\d\d)-?(\d\d)\s*$/;

/**
 * An event's rule, or null. An all-day event's end that is written as an instant becomes its day.
 * @param times the event's own
 * @param localZones the file's own zones, and last the couple's
 */
export function readRepeat(component, times, localZones) {
  const rules = new Set(propertiesOf(component, 'rrule').map(({ value }) => value.trim()));
  if (rules.size > 1 || valueOf(component, 'exrule')) throw new Skip('several_rules');
  const [rule] = rules;
  if (!rule || !times.startDay) return rule || null;
  return rule.replace(UNTIL_IN_UTC, (written, year, month, date, ...clock) => {
    const day = `${year}-${month}-${date}`;
    const meant = isDay(day) && wholeDayAt(`${day}T${clock.slice(0, 3).join(':')}Z`, localZones);
    return meant ? `UNTIL=${meant.replaceAll('-', '')}` : written;
  });
}

/**
 * Apple and Outlook give a birthday with no year one such as 1604. It then starts last year, or in
 * the last leap year for February 29. Any other event is returned as it is.
 */
export function withYear(component, today) {
  const startLine = component.lines.find(([key]) => key === 'dtstart')?.[1] ?? '';
  const [, year, month, date] = DAY_AT_END.exec(startLine) ?? [];
  const rule = valueOf(component, 'rrule');
  if (!(year < yearOf(FIRST_DAY)) || !/FREQ=YEARLY/i.test(rule) || /COUNT=/i.test(rule)) {
    return component;
  }
  const start = [1, 2, 3, 4]
    .map((years) => `${yearOf(today) - years}-${month}-${date}`)
    .find(isDay);
  if (!start) return component;
  const lines = component.lines.filter(([key]) => key !== 'dtstart' && key !== 'dtend');
  return { ...component, lines: [['dtstart', `DTSTART:${start}`], ...lines] };
}
