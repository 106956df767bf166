/** What a daily log and a tracker's own settings may hold. */
import * as z from 'zod/mini';
import { day, id, rule, text, wholeNumber } from '../fields.js';
import { Problem } from '../problem.js';
import { FLOWS, OVULATION_TESTS, PERIOD_FLAGS, SYMPTOMS } from './defaults.js';

const LOG_NOTE_LIMIT = 2000;

const basalTemp = z.number().check(
  rule((value) => value >= 35 && value <= 42, 'temperature_range', 'must be from 35.00 to 42.00'),
  z.overwrite((value) => Math.round(value * 100) / 100),
);

export const logSchema = z.object({
  day,
  periodFlag: z.enum(PERIOD_FLAGS),
  flow: z.enum(FLOWS),
  mood: z.nullable(wholeNumber(1, 5)),
  basalTemp: z.nullable(basalTemp),
  tempDisturbed: z.boolean(),
  symptoms: z.array(z.enum(SYMPTOMS)).check(
    z.maxLength(SYMPTOMS.length),
    z.overwrite((chosen) => SYMPTOMS.filter((symptom) => chosen.includes(symptom))),
  ),
  ovulationTest: z.nullable(z.enum(OVULATION_TESTS)),
  note: text(LOG_NOTE_LIMIT),
  notePrivate: z.boolean(),
  excludeCycle: z.boolean(),
  longCycleKept: z.boolean(),
});

const pause = z
  .object({ from: day, to: z.nullable(day), reason: text(100) })
  .check(rule(({ from, to }) => !to || to >= from, 'ends_before_start', 'ends before it starts'));

export const trackingSchema = z.object({
  shareNotes: z.boolean(),
  shareMood: z.boolean(),
  shareSymptoms: z.boolean(),
  shareTemperature: z.boolean(),
  historySharedWith: z.nullable(id),
  pauses: z.array(pause).check(z.maxLength(100)),
  askedForPastStarts: z.boolean(),
});

/** Refuses to move a log to another day, since its id derives from its day. */
export function settleLog(fields, { current }) {
  if (current?.day && fields.day && fields.day !== current.day) {
    throw new Problem('bad_value', "day cannot change; write that day's log", { field: 'day' });
  }
  return fields;
}
