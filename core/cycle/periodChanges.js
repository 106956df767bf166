/** The named changes that mark, move and remove periods. */
import { addDays, daysBetween } from '../days.js';
import { stampOf } from '../records/merge.js';
import { sameValue } from '../values.js';
import { audienceOf, audienceSchema, stricter } from './audience.js';
import { LONGEST_STEP_IN_PERIOD, SHORTEST_CYCLE, isPeriodDay } from './cycles.js';
import { LOG_DEFAULTS } from './defaults.js';
import { checkPeriod } from './logging.js';
import {
  LONGEST_MARKED_PERIOD,
  markPeriod,
  nearbyStart,
  periodFrom,
  unmarkPeriod,
} from './periods.js';
import { audienceFromScreen, logOnDay, removeIfBlank, saveValues } from './writeLog.js';

/** Her answer about a start within 14 days: another period, this one, or a mistaken day. */
export const nearbyArg = ({ z }) => z.optional(z.enum(['separate', 'same', 'wrong']));

const periodArg = ({ z, day }) => z.object({ first: day, last: day });

/** The logs that can bear on periods that begin on these days. */
export function logsNear(records, ...days) {
  const near = days.flatMap((day) =>
    records.between(
      'logs',
      addDays(day, -SHORTEST_CYCLE),
      addDays(day, SHORTEST_CYCLE + LONGEST_MARKED_PERIOD),
    ),
  );
  return [...new Map(near.map((log) => [log.id, log])).values()];
}

/**
 * Stores edits from the rules of periods.js. What is already so is left unstamped.
 * @param audience for what is written; a flow that moves, or a day that was a period day already,
 *   gets no wider one than it had. Without one, each day keeps its own.
 */
export function applyPeriodEdits(records, edits, logs, audience) {
  const logOn = new Map(logs.map((log) => [log.day, log]));
  for (const { day, flowFrom, ...wanted } of edits) {
    const before = logOn.get(day) ?? LOG_DEFAULTS;
    const changed = Object.entries(wanted).filter(([key, value]) => !sameValue(value, before[key]));
    if (changed.length === 0) continue;
    const sources = { flow: logOn.get(flowFrom), periodFlag: isPeriodDay(before) && before };
    const audienceFor = (name) =>
      audience && sources[name] ? stricter(audience, audienceOf(sources[name], name)) : audience;
    saveValues(records, { day, ...Object.fromEntries(changed) }, audienceFor);
    removeIfBlank(records, day);
  }
}

/** What `markPeriod` takes for her answer about a nearby start. */
export function resolveNearby(period, answer, logs) {
  const start = nearbyStart(period, logs);
  if (!start || answer === 'separate') return period;
  // With no answer, another device logged that start. So close by, it is the same period.
  const isClose = Math.abs(daysBetween(start.day, period.first)) <= LONGEST_STEP_IN_PERIOD;
  return answer || isClose ? { ...period, sameAs: start, beginsHere: answer === 'wrong' } : period;
}

/** The period that she saw as `seen`, which another device may have moved: `{start, days}` or null. */
function findPeriod(seen, logs) {
  const unmoved = logs.find(({ day, periodFlag }) => day === seen.first && periodFlag === 'start');
  const start = unmoved ?? nearbyStart({ first: seen.first }, logs);
  return start ? { start, days: unmoved ? seen : periodFrom(start, logs) } : null;
}

const movedLater = (records, found, seen) =>
  found.days !== seen && stampOf({}, found.start, 'periodFlag') > records.at;

function refuseIfWrong(period) {
  // Whether a day has come is for her own device to say, as its zone may be ahead of ours.
  const [problem] = checkPeriod(period, period.last > period.first ? period.last : period.first);
  if (problem) throw problem;
}

export const periodChanges = {
  /** Marks a period, or with no `last` only its start. Returns the flag that `first` got. */
  markPeriod: {
    kind: 'logs',
    args: (f) => ({
      first: f.day,
      last: f.z.optional(f.day),
      nearby: nearbyArg(f),
      audience: audienceSchema(f),
    }),
    run(records, { first, last = first, nearby, audience }) {
      refuseIfWrong({ first, last });
      const logs = logsNear(records, first);
      const edits = markPeriod(resolveNearby({ first, last }, nearby, logs), logs);
      applyPeriodEdits(records, edits, logs, audienceFromScreen(records, audience));
      return edits.find(({ day }) => day === first).periodFlag;
    },
  },

  /** Gives the period that she saw as `from` other days. Its flows and its audience go with it. */
  movePeriod: {
    kind: 'logs',
    args: (f) => ({
      from: periodArg(f),
      first: f.day,
      last: f.day,
      nearby: nearbyArg(f),
      audience: audienceSchema(f),
    }),
    run(records, { from, first, last, nearby, audience }) {
      refuseIfWrong({ first, last });
      const logs = logsNear(records, from.first, first);
      const found = findPeriod(from, logs);
      if (found && movedLater(records, found, from)) return;
      const period = resolveNearby({ first, last, replacing: found?.days }, nearby, logs);
      const named = audienceFromScreen(records, audience);
      const kept = found ? stricter(named, audienceOf(found.start, 'periodFlag')) : named;
      applyPeriodEdits(records, markPeriod(period, logs), logs, kept);
    },
  },

  /** Takes the flags and flows off a period's days. */
  removePeriod: {
    kind: 'logs',
    args: (f) => ({ first: f.day, last: f.day }),
    run(records, period) {
      const logs = logsNear(records, period.first);
      applyPeriodEdits(records, unmarkPeriod(period, logs), logs);
    },
  },

  /** "Still on my period", which never overwrites a start that another device logged. */
  continuePeriod: {
    kind: 'logs',
    args: (f) => ({ day: f.day, audience: audienceSchema(f) }),
    run(records, { day, audience }) {
      if (isPeriodDay(logOnDay(records, day))) return;
      saveValues(records, { day, periodFlag: 'ongoing' }, () =>
        audienceFromScreen(records, audience),
      );
    },
  },

  /** Leaves the cycle that begins on `day` out of the average, or keeps it. */
  answerCycle: {
    kind: 'logs',
    args: ({ z, day }) => ({
      day,
      excludeCycle: z.optional(z.boolean()),
      longCycleKept: z.optional(z.boolean()),
    }),
    run(records, answer) {
      if (logOnDay(records, answer.day)?.periodFlag !== 'start') return;
      saveValues(records, answer, () => undefined);
    },
  },
};
