/**
 * Who may see each value of a log. A value is stored with the audience that her screen named when she
 * wrote it, so neither a stale device nor a later change of role or partner can widen it.
 *
 * An audience is `{coupleId, hiddenBy?, hiddenAt?}`. A value written for another couple than the
 * present one, or for none, is history. `hiddenBy` lists the switches that hid it on her screen, and
 * each must have been turned on after `hiddenAt`: one that was already on elsewhere does not count.
 *
 * `sharing` is `{tracking, coupleId}`, with no couple unless she is the tracker of a linked one.
 */
import { stampOf } from '../records/merge.js';
import { LOG_DEFAULTS } from './defaults.js';

export const HISTORY_SWITCH = 'historySharedWith';

/** The values that have an audience, with the fields that describe them and their switch. */
const LOG_VALUES = {
  periodFlag: { describedBy: ['excludeCycle', 'longCycleKept'] },
  flow: {},
  ovulationTest: {},
  note: { switchName: 'shareNotes' },
  mood: { switchName: 'shareMood' },
  symptoms: { switchName: 'shareSymptoms' },
  signs: { switchName: 'shareSymptoms' },
  basalTemp: { switchName: 'shareTemperature', describedBy: ['tempDisturbed'] },
};

export const VALUE_NAMES = Object.keys(LOG_VALUES);

/** The switches for sorts of value, in the order in which she is shown them. */
export const VALUE_SWITCHES = [
  ...new Set(Object.values(LOG_VALUES).flatMap(({ switchName }) => switchName ?? [])),
];

/** The field that holds a value's audience. */
export const audienceField = (name) => `${name}Audience`;

/** The schema of an audience, from the builders that a kind's `fields` gets. */
export const audienceSchema = ({ z, id, instant }) =>
  z.object({
    coupleId: z.nullable(id),
    hiddenBy: z.optional(
      z
        .array(z.enum([...VALUE_SWITCHES, HISTORY_SWITCH]))
        .check(z.maxLength(VALUE_SWITCHES.length + 1)),
    ),
    hiddenAt: z.optional(instant),
  });

/** A value's own field, and those that describe it. */
export const fieldsOfValue = (name) => [name, ...(LOG_VALUES[name].describedBy ?? [])];

const isFilled = (log, field) =>
  Array.isArray(log[field]) ? log[field].length > 0 : log[field] !== LOG_DEFAULTS[field];

/** The names of the values that a log holds. A log that is missing or deleted holds none. */
export const valuesIn = (log) =>
  log && !log.deletedAt
    ? VALUE_NAMES.filter((name) => fieldsOfValue(name).some((field) => isFilled(log, field)))
    : [];

/** Whether a log holds nothing. */
export const isBlank = (log) => valuesIn(log).length === 0;

/** A value's stored audience. Logs in the first stored format have only the whole log's couple. */
export const audienceOf = (log, name) =>
  log[audienceField(name)] ?? { coupleId: log.coupleId ?? null };

/** The switches that keep a value with this audience from the partner. He sees it if there are none. */
function switchesHiding(name, audience, { tracking, coupleId }) {
  const { hiddenBy = [], hiddenAt } = audience;
  const isHistory = !coupleId || audience.coupleId !== coupleId;
  const isOn = (switchName) =>
    switchName === HISTORY_SWITCH
      ? Boolean(coupleId) && tracking[HISTORY_SWITCH] === coupleId
      : tracking[switchName];
  const awaitsHer = (switchName) =>
    hiddenBy.includes(switchName) && stampOf({}, tracking, switchName) <= hiddenAt;
  return [LOG_VALUES[name].switchName, isHistory && HISTORY_SWITCH].filter(
    (switchName) => switchName && (!isOn(switchName) || awaitsHer(switchName)),
  );
}

/**
 * Whether the partner is kept from a value with this planned audience, in a log with this
 * `notePrivate`. The form's sentence and the partner's copy are both made from this.
 */
export const isHidden = (name, { hiddenBy }, { notePrivate }) =>
  hiddenBy.length > 0 || (name === 'note' && notePrivate);

/**
 * The audience of each value of a day as things stand: `{coupleId, hiddenBy}` by name. A value that
 * is there keeps its own. A new one is for the partner, unless all that the day holds is history.
 */
export function audiencesOn(log, sharing) {
  const { coupleId } = sharing;
  const held = valuesIn(log);
  const isOurs = (name) => audienceOf(log, name).coupleId === coupleId;
  const fresh = { coupleId: held.length === 0 || held.some(isOurs) ? coupleId : null };
  return Object.fromEntries(
    VALUE_NAMES.map((name) => {
      const audience = held.includes(name) ? audienceOf(log, name) : fresh;
      const hiddenBy = switchesHiding(name, audience, sharing);
      return [name, { coupleId: audience.coupleId === coupleId ? coupleId : null, hiddenBy }];
    }),
  );
}

/** The audience that shows a value only where both of these would. */
export function stricter(a, b) {
  const [hiddenAt] = [a.hiddenAt, b.hiddenAt].filter(Boolean).sort().reverse();
  return {
    coupleId: a.coupleId === b.coupleId ? a.coupleId : null,
    hiddenBy: [...new Set([...(a.hiddenBy ?? []), ...(b.hiddenBy ?? [])])],
    ...(hiddenAt && { hiddenAt }),
  };
}

/** The one audience of a period, which is that of its most hidden day. `logs` are of its days. */
export const audienceOfPeriod = (logs, sharing) =>
  [undefined, ...logs].map((log) => audiencesOn(log, sharing).periodFlag).reduce(stricter);
