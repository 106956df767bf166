/** Basal temperatures: reading what was typed, and finding a shift. */
import { byDay, logsInCycle } from './cycles.js';

const LOW_READINGS = 6;
// Readings are compared as whole steps of 0.05 °C, since 36.7 − 36.5 is not 0.2 in floating point.
const STEPS_PER_DEGREE = 20;
const CLEAR_RISE = 0.2 * STEPS_PER_DEGREE;

/** The number in a typed temperature: null if it is blank, NaN if it is no number. 3652 is 36.52. */
export function parseTemperature(typed) {
  const text = typed
    .normalize('NFKC')
    .replace(/°?c\s*$/i, '')
    .replace(/[,、。]/, '.')
    .trim();
  if (text === '') return null;
  if (/^\d{4}$/.test(text)) return Number(text) / 100;
  return /^\d+(\.\d*)?$/.test(text) ? Number(text) : NaN;
}

/** Whether a log, which may be missing, has a temperature. */
export const hasTemperature = (log) => typeof log?.basalTemp === 'number';

/** How many of the readings from the first high one confirm a shift, or null if they do not. */
function readingsToConfirm([first, second, third, fourth]) {
  if (!(first > 0) || third === undefined) return null;
  if (second > 0 && third > 0) {
    if (third >= CLEAR_RISE) return 3;
    return fourth > 0 ? 4 : null;
  }
  return (second > 0 || third > 0) && fourth >= CLEAR_RISE ? 4 : null;
}

/**
 * The earliest shift in one cycle's logs, or null: `{coverLine, lowFrom, riseDay, confirmedOn}`.
 * `lowFrom` is the day of the first of the six low readings.
 */
export function findShift(logs) {
  const readings = logs.filter((log) => hasTemperature(log) && !log.tempDisturbed).sort(byDay);
  const steps = readings.map((log) => Math.round(log.basalTemp * STEPS_PER_DEGREE));
  for (let rise = LOW_READINGS; rise < steps.length; rise++) {
    const line = Math.max(...steps.slice(rise - LOW_READINGS, rise));
    const count = readingsToConfirm(steps.slice(rise, rise + 4).map((step) => step - line));
    if (count) {
      return {
        coverLine: line / STEPS_PER_DEGREE,
        lowFrom: readings[rise - LOW_READINGS].day,
        riseDay: readings[rise].day,
        confirmedOn: readings[rise + count - 1].day,
      };
    }
  }
  return null;
}

/** A cycle's shift, or null. A paused cycle has none, as hormones and pregnancy move temperature. */
export const shiftIn = (cycle, logs) =>
  cycle.ignored === 'paused' ? null : findShift(logsInCycle(logs, cycle));
