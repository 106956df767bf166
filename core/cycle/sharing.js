/** The partner's copies of the tracker's logs and settings. Anything not named here is left out. */
import { stampOf } from '../records/merge.js';
import { pick } from '../values.js';
import {
  HISTORY_SWITCH,
  VALUE_SWITCHES,
  audienceOf,
  audiencesOn,
  fieldsOfValue,
  isHidden,
  valuesIn,
} from './audience.js';
import { LOG_DEFAULTS, TRACKING_DEFAULTS } from './defaults.js';
import { signNamesOf } from './signs.js';

/** The `sharing` that the rules of audience.js take. */
export const sharingOf = ({ user, partner, couple }, tracking) => ({
  tracking,
  coupleId: user?.isTracker && partner ? couple.id : null,
});

// A program can store a log with nothing in it, which says only that the day was logged.
const isSharedBlank = (log, { tracking, coupleId }) =>
  !log.notePrivate &&
  (tracking[HISTORY_SWITCH] === coupleId || audienceOf(log, 'periodFlag').coupleId === coupleId);

/**
 * The partner's copy of a log, with hidden values at their defaults; null if all of them are hidden.
 * @param signs her own signs, whose names he learns only from a log that shows them
 */
export function logForPartner(log, sharing, signs = []) {
  const { coupleId } = sharing;
  if (!log || log.deletedAt || !coupleId) return null;
  const held = valuesIn(log);
  const audiences = audiencesOn(log, sharing);
  const shown = held.filter((name) => !isHidden(name, audiences[name], log));
  if (shown.length === 0 && (held.length > 0 || !isSharedBlank(log, sharing))) return null;
  // A copy is dated by what it shows, so that it does not tell when a hidden value changed.
  const stamps = shown.map((name) => stampOf({}, log, name));
  const signNames = shown.includes('signs') && signNamesOf(log, signs);
  return {
    id: log.id,
    userId: log.userId,
    day: log.day,
    coupleId,
    ...LOG_DEFAULTS,
    ...pick(log, shown.flatMap(fieldsOfValue)),
    ...(signNames && { signNames }),
    updatedAt: stamps.sort().at(-1) || `${log.day}T00:00:00.000Z`,
    stamps: {},
  };
}

/**
 * The partner's copy of the tracker's settings: the switches, what she chose for this couple, and
 * pauses without their reasons.
 * @param couple `{id, linkedOn}`; earlier pauses are hidden with the rest of her history
 */
export function trackingForPartner(tracking, couple) {
  const isOurs = (field) => tracking[field] === couple.id;
  const since = isOurs(HISTORY_SWITCH) ? '' : couple.linkedOn;
  return {
    ...pick(tracking, ['id', 'userId']),
    coupleId: couple.id,
    ...TRACKING_DEFAULTS,
    ...pick(tracking, VALUE_SWITCHES),
    ...pick(tracking, [HISTORY_SWITCH, 'startNoticeFor', 'whatHelpsFor'].filter(isOurs)),
    whatHelps: isOurs('whatHelpsFor') ? tracking.whatHelps : '',
    pauses: tracking.pauses
      .filter(({ to }) => !to || to >= since)
      .map(({ from, to }) => ({ from: from < since ? since : from, to, reason: '' })),
    updatedAt: `${couple.linkedOn}T00:00:00.000Z`,
    stamps: {},
  };
}
