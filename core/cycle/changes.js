/** The named changes of health: a day's log, periods and her own signs. */
import {
  HISTORY_SWITCH,
  VALUE_NAMES,
  audienceOf,
  audienceSchema,
  isBlank,
  stricter,
} from './audience.js';
import { LOG_DEFAULTS, SIGN_NAME_LIMIT } from './defaults.js';
import {
  applyPeriodEdits,
  logsNear,
  nearbyArg,
  periodChanges,
  resolveNearby,
} from './periodChanges.js';
import { NO_CYCLE_ANSWERS, handOverStart, markPeriod } from './periods.js';
import { audienceFromScreen, logOnDay, removeIfBlank, saveValues } from './writeLog.js';

const NOBODY = { coupleId: null, hiddenBy: [HISTORY_SWITCH] };

/** If a start has just been taken away, its period's next day becomes the start. */
function keepPeriodStarted(records, before) {
  const flag = before && (logOnDay(records, before.day)?.periodFlag ?? 'none');
  if (before?.periodFlag !== 'start' || flag !== 'none') return;
  const logs = logsNear(records, before.day);
  applyPeriodEdits(records, handOverStart(before, logs), logs);
}

export default {
  ...periodChanges,

  /** The log's form: the fields that she changed, and the audience that it named for each. */
  saveLog: {
    kind: 'logs',
    args: (f) => ({
      day: f.day,
      // Checked below, so that a refusal names the log's own field.
      fields: f.z.looseObject({}),
      audiences: f.z.partialRecord(f.z.enum(VALUE_NAMES), audienceSchema(f)),
      nearby: nearbyArg(f),
    }),
    run(records, { day, fields: sent, audiences, nearby }) {
      const before = logOnDay(records, day);
      const fields = records.check('logs', { ...sent, day }, before);
      const audienceFor = (name) => audienceFromScreen(records, audiences[name] ?? NOBODY);
      if (!before && isBlank({ ...LOG_DEFAULTS, ...fields })) return;

      if (fields.periodFlag === 'start' && before?.periodFlag !== 'start') {
        const logs = logsNear(records, day);
        const edits = markPeriod(resolveNearby({ first: day }, nearby, logs), logs);
        applyPeriodEdits(records, edits, logs, audienceFor('periodFlag'));
        delete fields.periodFlag;
      } else if (before?.periodFlag === 'start' && (fields.periodFlag ?? 'start') !== 'start') {
        Object.assign(fields, NO_CYCLE_ANSWERS);
      }
      saveValues(records, fields, audienceFor);

      // "Disturbed" has no audience of its own, so said in private it takes the reading with it.
      if (before && 'tempDisturbed' in fields && !('basalTemp' in fields)) {
        saveValues(records, { day, basalTemp: before.basalTemp }, (name) =>
          stricter(audienceFor(name), audienceOf(before, name)),
        );
      }
      keepPeriodStarted(records, before);
      removeIfBlank(records, day);
    },
  },

  /** Deletes a day's log. What another device wrote on it later stays, and only that. */
  clearDay: {
    kind: 'logs',
    args: ({ day }) => ({ day }),
    run(records, { day }) {
      const before = logOnDay(records, day);
      if (!before) return;
      if (before.updatedAt > records.at) {
        const { notePrivate, ...blanks } = LOG_DEFAULTS;
        saveValues(records, { day, ...blanks }, () => undefined);
        removeIfBlank(records, day);
      } else {
        records.remove('logs', before.id);
      }
      keepPeriodStarted(records, before);
    },
  },

  /** Adds one of her own signs, or offers an archived one again. Its id is from `signIdFor`. */
  addSign: {
    kind: 'signs',
    args: ({ id, text }) => ({ id, name: text(SIGN_NAME_LIMIT, { required: true }) }),
    run(records, { id, name }) {
      const sign = records.get('signs', id);
      if (!sign) records.save('signs', id, { name });
      else if (sign.archived) records.save('signs', id, { archived: false });
    },
  },
};
