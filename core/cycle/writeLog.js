/** The one way in which values get into a log: each together with its audience. */
import { logId } from '../records/ids.js';
import { stampOf } from '../records/merge.js';
import {
  HISTORY_SWITCH,
  VALUE_NAMES,
  audienceField,
  audienceOf,
  audiencesOn,
  isBlank,
  valuesIn,
} from './audience.js';
import { TRACKING_DEFAULTS } from './defaults.js';
import { sharingOf } from './sharing.js';

const HISTORY = { coupleId: null };

/** Her live log of a day, or undefined. */
export const logOnDay = (records, day) => records.get('logs', logId(records.user.id, day));

/** Her `sharing` by these records. */
export const sharingIn = (records) =>
  sharingOf(records, records.get('tracking', records.user.id) ?? TRACKING_DEFAULTS);

const asHiddenHistory = ({ hiddenBy = [] }) => ({
  coupleId: null,
  hiddenBy: [...new Set([...hiddenBy, HISTORY_SWITCH])],
});

const hiddenSinceNow = (records, audience) =>
  audience.hiddenBy?.length > 0
    ? { ...audience, hiddenAt: records.at }
    : { coupleId: audience.coupleId };

/** The audience to store for one that her screen named. If that couple has ended, it is nobody. */
export function audienceFromScreen(records, named) {
  const { inPresentCouple, couple } = records;
  const stands = inPresentCouple && (!named.coupleId || named.coupleId === couple?.id);
  return hiddenSinceNow(records, stands ? named : asHiddenHistory(named));
}

/** The audience of a write that came from no screen of ours: hidden history, unless she is sharing. */
const audienceFromProgram = (records, { coupleId }, isSharing) =>
  hiddenSinceNow(records, isSharing ? { coupleId } : asHiddenHistory({}));

/**
 * A note stops being private only together with its text, so that the choice never lands on words
 * that she wrote elsewhere as private.
 */
function withNoteAsOne(fields, stored, at) {
  if (fields.notePrivate !== false || !stored) return fields;
  const { notePrivate, ...rest } = fields;
  if (at < stampOf({}, stored, 'note')) return rest;
  return stored.notePrivate ? { note: stored.note, ...fields } : fields;
}

function saveWithAudiences(records, id, sent, audienceFor, { at } = {}) {
  const fields = withNoteAsOne(sent, records.get('logs', id), at ?? records.at);
  const derived = Object.fromEntries(
    VALUE_NAMES.filter((name) => name in fields)
      .map((name) => [audienceField(name), audienceFor(name)])
      .filter(([, audience]) => audience),
  );
  return records.save('logs', id, fields, { at, derived });
}

/**
 * Saves `{day, ...fields}` into that day's log, and returns it.
 * @param audienceFor gives the audience to store, by a value's name; nothing keeps the stored one
 * @param options `at` backdates the write
 */
export const saveValues = (records, fields, audienceFor, options) =>
  saveWithAudiences(records, logId(records.user.id, fields.day), fields, audienceFor, options);

/** Removes a log that holds nothing any more, so that its day does not count as logged. */
export function removeIfBlank(records, day) {
  const log = logOnDay(records, day);
  if (log && isBlank(log)) records.followRemove('logs', log.id);
}

/** Saves values from a file as history. The day's other values keep their audience. */
export function saveImportedLog(records, log, options) {
  const audience = audienceFromProgram(records, HISTORY, sharingIn(records).coupleId);
  return saveValues(records, log, () => audience, options);
}

/**
 * Saves a plain edit, which does not say what its writer was shown. It never makes a value more
 * visible than it was, even in a log that it brings back, since that may be an Undo.
 */
export function savePlainEdit(records, id, fields) {
  const stored = records.find('logs', id);
  const sharing = sharingIn(records);
  const isSharing = sharing.coupleId && records.inPresentCouple;
  const present = audiencesOn(stored, sharing);
  function audienceFor(name) {
    const before = stored && audienceOf(stored, name);
    const isKnown = stored && (isBlank(stored) || valuesIn(stored).includes(name));
    if (isSharing && isKnown && before.hiddenBy) return before;
    return audienceFromProgram(records, isKnown ? before : present[name], isSharing);
  }
  const staysPrivate = stored?.deletedAt && stored.notePrivate && { notePrivate: true };
  return saveWithAudiences(records, id, { ...staysPrivate, ...fields }, audienceFor);
}
