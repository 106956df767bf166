/** What a date may hold. */
import * as z from 'zod/mini';
import { day, id, instant, text, wholeNumber, yen, zone } from '../fields.js';
import { Problem } from '../problem.js';
import { WHEN_FIELDS } from './defaults.js';

export const EVENT_LIMITS = { title: 40, place: 80, memo: 500, memory: 500, checklist: 30 };

export const eventSchema = z.object({
  title: text(EVENT_LIMITS.title, { required: true }),
  place: text(EVENT_LIMITS.place),
  memo: text(EVENT_LIMITS.memo),
  startsAt: z.nullable(instant),
  endsAt: z.nullable(instant),
  timezone: z.nullable(zone),
  startDay: z.nullable(day),
  endDay: z.nullable(day),
  repeat: z.nullable(text(500)),
  emoji: text(1),
  budget: z.nullable(yen),
  checklist: z
    .array(z.object({ text: text(60, { required: true }), done: z.boolean() }))
    .check(z.maxLength(EVENT_LIMITS.checklist)),
  anniversary: z.boolean(),
  cancelled: z.boolean(),
  rating: z.nullable(wholeNumber(1, 5)),
  memory: text(EVENT_LIMITS.memory),
  seriesId: z.nullable(id),
  occurrenceDay: z.nullable(day),
  skipped: z.boolean(),
  sourceUid: z.nullable(text(255)),
});

const NO_WHEN = Object.fromEntries(WHEN_FIELDS.map((field) => [field, null]));

function refuseIf(wrong, code, field, reason) {
  if (wrong) throw new Problem(code, `${field} ${reason}`, { field });
}

/** Completes a write that touches a date's times into one whole, consistent group. */
export function settleEvent(fields, { current, timezone }) {
  if (!WHEN_FIELDS.some((field) => field in fields)) return fields;
  refuseIf(fields.startsAt && fields.startDay, 'bad_value', 'startDay', 'cannot go with startsAt');
  const { startsAt, endsAt, startDay, endDay, repeat, ...rest } = { ...current, ...fields };
  const when = { ...NO_WHEN };
  if (startsAt && !fields.startDay) {
    refuseIf(endsAt && endsAt < startsAt, 'ends_before_start', 'endsAt', 'is before the start');
    Object.assign(when, { startsAt, endsAt: endsAt ?? null, timezone: rest.timezone ?? timezone });
  } else if (startDay) {
    refuseIf(endDay && endDay < startDay, 'ends_before_start', 'endDay', 'is before the start');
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
  return { ...fields, ...when, repeat: repeat || null };
}
