/** What a partner may see of the tracker's logs and settings. Anything not named here is hidden. */
import { isLive } from '../records/record.js';
import { stampOf } from '../records/merge.js';
import { LOG_DEFAULTS, LOG_GROUPS, TRACKING_DEFAULTS } from './defaults.js';

const ALWAYS_SHARED = ['periodFlag', 'flow', 'ovulationTest', 'excludeCycle', 'longCycleKept'];

/** The fields of a log that each sharing switch governs. */
export const SHARING_SWITCHES = {
  shareNotes: ['note'],
  shareMood: ['mood'],
  shareSymptoms: ['symptoms'],
  shareTemperature: ['basalTemp', 'tempDisturbed'],
};

const SWITCHES = Object.keys(SHARING_SWITCHES);

function pick(record, fields, into = {}) {
  for (const field of fields) into[field] = record[field];
  return into;
}

const isFilled = (log) => (field) =>
  Array.isArray(log[field]) ? log[field].length > 0 : log[field] !== LOG_DEFAULTS[field];

// A copy is dated by its visible fields alone, so that it does not tell when a hidden one changed.
const latestStamp = (record, fields, otherwise) =>
  fields
    .map((field) => stampOf({ groups: LOG_GROUPS }, record, field))
    .reduce((a, b) => (b > a ? b : a)) || otherwise;

function shownFields(log, tracking) {
  const shown = [...ALWAYS_SHARED];
  for (const name of SWITCHES) if (tracking[name]) shown.push(...SHARING_SWITCHES[name]);
  return log.notePrivate ? shown.filter((field) => field !== 'note') : shown;
}

/**
 * The partner's copy of a log, with hidden fields at their defaults.
 * Null if the log is hidden, or if all that it holds is.
 */
export function logForPartner(log, tracking, coupleId) {
  if (!isLive(log) || !coupleId) return null;
  if (log.coupleId !== coupleId && tracking.historySharedWith !== coupleId) return null;
  const shown = shownFields(log, tracking);
  if (!shown.some(isFilled(log)) && Object.keys(LOG_DEFAULTS).some(isFilled(log))) return null;
  const { id, userId, day } = log;
  const updatedAt = latestStamp(log, shown, `${day}T00:00:00.000Z`);
  return pick(log, shown, { id, userId, day, coupleId, ...LOG_DEFAULTS, updatedAt, stamps: {} });
}

/**
 * The partner's copy of the tracker's settings: the switches, and pauses without their reasons.
 * @param couple `{id, linkedOn}`; earlier pauses are hidden with the rest of her history
 */
export function trackingForPartner(tracking, couple) {
  const sharesHistory = tracking.historySharedWith === couple.id;
  const since = sharesHistory ? '' : couple.linkedOn;
  return {
    ...pick(tracking, ['id', 'userId']),
    coupleId: couple.id,
    ...TRACKING_DEFAULTS,
    ...pick(tracking, SWITCHES),
    historySharedWith: sharesHistory ? couple.id : null,
    pauses: tracking.pauses
      .filter(({ to }) => !to || to >= since)
      .map(({ from, to }) => ({ from: from < since ? since : from, to, reason: '' })),
    updatedAt: `${couple.linkedOn}T00:00:00.000Z`,
    stamps: {},
  };
}
