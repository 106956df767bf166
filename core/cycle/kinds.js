/** A tracker's settings, her own signs and a daily log as kinds of record. */
import { monthOf } from '../days.js';
import { Problem } from '../problem.js';
import { logId } from '../records/ids.js';
import { isErased, isLive } from '../records/record.js';
import { sameValue } from '../values.js';
import {
  HISTORY_SWITCH,
  VALUE_NAMES,
  VALUE_SWITCHES,
  audienceField,
  audienceOf,
  audienceSchema,
  valuesIn,
} from './audience.js';
import { isPeriodDay } from './cycles.js';
import {
  FLOWS,
  LOG_DEFAULTS,
  LOG_NOTE_LIMIT,
  MOST_SIGNS,
  MOST_SIGNS_KEPT,
  OVULATION_TESTS,
  PERIOD_FLAGS,
  SIGN_NAME_LIMIT,
  SYMPTOMS,
  TRACKING_DEFAULTS,
  WHAT_HELPS_LIMIT,
} from './defaults.js';
import { isPositiveTest } from './refined.js';
import { logForPartner, trackingForPartner } from './sharing.js';
import { savePlainEdit, sharingIn } from './writeLog.js';

const MOST_PAUSES = 100;

const perValue = (keyOf, valueOf) =>
  Object.fromEntries(VALUE_NAMES.map((name) => [keyOf(name), valueOf(name)]));

const pause = ({ z, day, rule, text }) =>
  z
    .object({ from: day, to: z.nullable(day), reason: text(100) })
    .check(rule(({ from, to }) => !to || to >= from, 'ends_before_start', 'ends before it starts'));

// Turning on a switch that is on already can show what a stale device wrote as hidden.
const switchesOf = (record) =>
  [...VALUE_SWITCHES, HISTORY_SWITCH].map((name) => [record?.[name], record?.stamps?.[name]]);

const tracking = {
  owner: 'user',
  single: true,
  defaults: TRACKING_DEFAULTS,
  fields: ({ z, id, day, rule, text }) => ({
    ...Object.fromEntries(VALUE_SWITCHES.map((name) => [name, z.boolean()])),
    historySharedWith: z.nullable(id),
    pauses: z.array(pause({ z, day, rule, text })).check(z.maxLength(MOST_PAUSES)),
    askedForPastStarts: z.boolean(),
    whatHelps: text(WHAT_HELPS_LIMIT),
    whatHelpsFor: z.nullable(id),
    startNoticeFor: z.nullable(id),
    sharingAskedFor: z.nullable(id),
  }),
  groups: { whatHelps: ['whatHelps', 'whatHelpsFor'] },
  texts: ['whatHelps'],
  copyForPartner: ({ user, couple }, record) =>
    user.isTracker ? trackingForPartner(record, couple) : null,
  recopies: (before, after) => !sameValue(switchesOf(before), switchesOf(after)),
};

const signs = {
  owner: 'user',
  erasedOnDelete: true,
  defaults: { archived: false },
  fields: ({ z, text }) => ({
    name: text(SIGN_NAME_LIMIT, { required: true }),
    archived: z.boolean(),
  }),
  beforeStore(records, sign, { before }) {
    const isOffered = (record) => isLive(record) && !record.archived;
    const refuse = (code, max, what) => {
      throw new Problem(code, `There can be ${max} ${what}`, { params: { max } });
    };
    if (isLive(sign) && !isLive(before) && records.all('signs').length >= MOST_SIGNS_KEPT) {
      refuse('too_many_signs_kept', MOST_SIGNS_KEPT, 'signs, archived ones included');
    }
    const isNewlyOffered = isOffered(sign) && !isOffered(before);
    if (isNewlyOffered && records.all('signs').filter(isOffered).length >= MOST_SIGNS) {
      refuse('too_many_signs', MOST_SIGNS, 'signs that are not archived');
    }
    return sign;
  },
  // The partner has no copy of a sign. Its name is in his copy of each log that shows it.
  recopies: (before, after) => Boolean(before) && before.name !== after.name,
};

const basalTemp = ({ z, rule }) =>
  z.number().check(
    rule((value) => value >= 35 && value <= 42, 'temperature_range', 'must be from 35.00 to 42.00'),
    z.overwrite((value) => Math.round(value * 100) / 100),
  );

const logs = {
  owner: 'user',
  filledPiecemeal: true,
  erasedOnDelete: true,
  keptOnDelete: VALUE_NAMES.map(audienceField),
  defaults: LOG_DEFAULTS,
  upgrade(log) {
    const lacking = valuesIn(log).filter((name) => !log[audienceField(name)]);
    // The partner's copies have no stamps, and need no audience.
    if (lacking.length === 0 || Object.keys(log.stamps ?? {}).length === 0) return log;
    const added = lacking.map((name) => [audienceField(name), audienceOf(log, name)]);
    return { ...log, ...Object.fromEntries(added) };
  },
  fields: ({ z, id, day, rule, text, wholeNumber }) => ({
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
    signs: z.array(id).check(
      z.maxLength(MOST_SIGNS_KEPT),
      z.overwrite((chosen) => [...new Set(chosen)].sort()),
    ),
    ovulationTest: z.nullable(z.enum(OVULATION_TESTS)),
    note: text(LOG_NOTE_LIMIT),
    notePrivate: z.boolean(),
    excludeCycle: z.boolean(),
    longCycleKept: z.boolean(),
  }),
  derivedFields: (builders) =>
    perValue(audienceField, () => builders.z.nullable(audienceSchema(builders))),
  idOf: ({ day }, userId) => day && logId(userId, day),
  check(fields, { current }) {
    if (current?.day && fields.day && fields.day !== current.day) {
      throw new Problem('bad_value', "day cannot change; write that day's log", { field: 'day' });
    }
    return fields;
  },
  // A value and its audience merge as one, under the value's own name.
  groups: perValue(String, (name) => [name, audienceField(name)]),
  texts: ['note'],
  dayOf: (log) => log.day,
  indexes: { periodDay: (log) => isPeriodDay(log) && log.day },
  phoneIndexes: {
    periodOf: (log) => isPeriodDay(log) && log.userId,
    positiveTestOf: (log) => isPositiveTest(log) && log.userId,
    userId: (log) => log.userId,
    userMonth: (log) => `${log.userId}/${monthOf(log.day)}`,
  },
  write(records, { action, id, fields }) {
    if (action === 'delete') records.remove('logs', id);
    else savePlainEdit(records, id, fields);
    return id;
  },
  // A deleted log remembers who could see it, so that a plain edit cannot bring it back more visible.
  beforeStore: (records, log, { before }) => ({
    ...log,
    ...(before && before.coupleId !== log.coupleId && { coupleId: null }),
    ...(isErased(log) && before?.notePrivate && { notePrivate: true }),
  }),
  copyForPartner: (records, log) =>
    logForPartner(log, sharingIn(records), log.signs?.length > 0 ? records.all('signs') : []),
};

export default { tracking, signs, logs };
