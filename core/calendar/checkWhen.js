/** The check of a date's times and repeat, which go together. */
import { daysBetween } from '../days.js';
import { Problem } from '../problem.js';
import { EVENT_LIMITS, WHEN_FIELDS } from './defaults.js';
import { checkRepeat } from './repeat.js';
import { readRule, writeRule } from './rule.js';

const NO_WHEN = Object.fromEntries(WHEN_FIELDS.map((field) => [field, null]));

function refuseIf(wrong, code, field, reason) {
  if (wrong) throw new Problem(code, `${field} ${reason}`, { field });
}

function checkLength(start, end, field) {
  if (!end) return;
  refuseIf(end < start, 'ends_before_start', field, 'is before the start');
  const max = EVENT_LIMITS.days;
  if (daysBetween(start, end) >= max) {
    const message = `${field} makes the date longer than ${max} days`;
    throw new Problem('date_too_long', message, { field, params: { max } });
  }
}

/** Completes a write that touches a date's times into one whole, consistent group. */
export function checkWhen(fields, { current, timezone }) {
  if (!WHEN_FIELDS.some((field) => field in fields)) return fields;
  refuseIf(fields.startsAt && fields.startDay, 'bad_value', 'startDay', 'cannot go with startsAt');
  const { startsAt, endsAt, startDay, endDay, repeat, ...rest } = { ...current, ...fields };
  const when = { ...NO_WHEN };
  if (startsAt && !fields.startDay) {
    checkLength(startsAt, endsAt, 'endsAt');
    Object.assign(when, { startsAt, endsAt: endsAt ?? null, timezone: rest.timezone ?? timezone });
  } else if (startDay) {
    checkLength(startDay, endDay, 'endDay');
    Object.assign(when, { startDay, endDay: endDay ?? startDay });
  } else {
    refuseIf(
      fields.endsAt || fields.endDay || fields.repeat,
      'required',
      'startsAt',
      'is required',
    );
    return { ...fields, ...when };
  }
  if (repeat) {
    checkRepeat({ ...when, repeat });
    when.repeat = writeRule(readRule(repeat));
  }
  return { ...fields, ...when };
}
