/** A daily log and a tracker's own settings as kinds of record. */
import { monthOf } from '../days.js';
import { Problem } from '../problem.js';
import { logId } from '../records/ids.js';
import { isPeriodDay } from './cycles.js';
import {
  FLOWS,
  LOG_DEFAULTS,
  LOG_GROUPS,
  OVULATION_TESTS,
  PERIOD_FLAGS,
  SYMPTOMS,
  TRACKING_DEFAULTS,
} from './defaults.js';
import { SHARING_SWITCHES, logForPartner, trackingForPartner } from './sharing.js';

const LOG_NOTE_LIMIT = 2000;
const DECIDES_LOG_COPIES = [...Object.keys(SHARING_SWITCHES), 'historySharedWith'];

const basalTemp = ({ z, rule }) =>
  z.number().check(
    rule((value) => value >= 35 && value <= 42, 'temperature_range', 'must be from 35.00 to 42.00'),
    z.overwrite((value) => Math.round(value * 100) / 100),
  );

const pause = ({ z, day, rule, text }) =>
  z
    .object({ from: day, to: z.nullable(day), reason: text(100) })
    .check(rule(({ from, to }) => !to || to >= from, 'ends_before_start', 'ends before it starts'));

const tracking = {
  owner: 'user',
  single: true,
  defaults: TRACKING_DEFAULTS,
  fields: ({ z, id, ...builders }) => ({
    shareNotes: z.boolean(),
    shareMood: z.boolean(),
    shareSymptoms: z.boolean(),
    shareTemperature: z.boolean(),
    historySharedWith: z.nullable(id),
    pauses: z.array(pause({ z, ...builders })).check(z.maxLength(100)),
    askedForPastStarts: z.boolean(),
  }),
  copyForPartner: ({ user, couple }, record) =>
    user.isTracker ? trackingForPartner(record, couple) : null,
  recopies: (before, after) => DECIDES_LOG_COPIES.some((field) => before[field] !== after[field]),
};

const logs = {
  owner: 'user',
  filledPiecemeal: true,
  erasedOnDelete: true,
  defaults: LOG_DEFAULTS,
  fields: ({ z, day, rule, text, wholeNumber }) => ({
    day,
    periodFlag: z.enum(PERIOD_FLAGS),
    flow: z.enum(FLOWS),
    mood: z.nullable(wholeNumber(1, 5)),
    basalTemp: z.nullable(basalTemp({ z, rule })),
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
  }),
  idOf: ({ day }, userId) => day && logId(userId, day),
  check(fields, { current }) {
    if (current?.day && fields.day && fields.day !== current.day) {
      throw new Problem('bad_value', "day cannot change; write that day's log", { field: 'day' });
    }
    return fields;
  },
  groups: LOG_GROUPS,
  texts: ['note'],
  dayOf: (log) => log.day,
  indexes: { periodOf: (log) => isPeriodDay(log) && log.userId },
  phoneIndexes: {
    userId: (log) => log.userId,
    userMonth: (log) => `${log.userId}/${monthOf(log.day)}`,
  },

  // A log that is deleted and written again must not come back more visible than it was: by Undo,
  // or by an edit that another of her devices made while offline.
  beforeStore(records, record, { before, fields }) {
    if (!before) return record;
    const wasHistory = before.coupleId !== record.coupleId;
    const staysPrivate = before.notePrivate && !('notePrivate' in fields);
    return {
      ...record,
      ...(wasHistory && { coupleId: null }),
      ...(staysPrivate && { notePrivate: true }),
    };
  },

  copyForPartner(records, log) {
    const { user, couple } = records;
    return user.isTracker ? logForPartner(log, records.get('tracking', user.id), couple.id) : null;
  },
};

export default { tracking, logs };
