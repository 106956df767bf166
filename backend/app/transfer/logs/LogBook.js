/** Gathers what a file says about each day, from any source, and turns it into daily logs. */
import { isDeepStrictEqual } from 'node:util';
import { LONGEST_CYCLE, byDay } from '@couple-wallet/core/cycle/cycles';
import { FLOWS, LOG_DEFAULTS, SIGN_NAME_LIMIT, SYMPTOMS } from '@couple-wallet/core/cycle/defaults';
import { signKey } from '@couple-wallet/core/cycle/signs';
import { addDays, daysBetween, eachDay, isDay } from '@couple-wallet/core/days';
import { checkInput, text } from '@couple-wallet/core/fields';
import { cached } from '@couple-wallet/core/values';
import { Skip, SkippedRows, quote, refuseIfTooMany } from '../refusals.js';
import { markPeriods } from './periods.js';
import { checkNote } from './values.js';

const signName = text(SIGN_NAME_LIMIT, { required: true });
const union = (a, b) => [...new Set([...a, ...b])];
const heavier = (a, b) => (FLOWS.indexOf(a) > FLOWS.indexOf(b) ? a : b);

// How two records of one day combine. For any other fact, the first stands.
const COMBINE = {
  periodFlag: (a, b) => (a === 'none' || b === 'start' ? b : a),
  flow: heavier,
  symptoms: union,
  moods: union,
  signNames: union,
  ovulationTest: (a, b) => (b === 'positive' ? b : a),
  note: (a, b) => (a.includes(b) ? a : checkNote(`${a}\n${b}`)),
  notePrivate: (a, b) => a || b,
  markedStart: (a, b) => a || b,
  markedPeriod: (a, b) => a || b,
  // The waking temperature is the earliest one that counts.
  reading: (a, b) => ((Number(a.disturbed) - Number(b.disturbed) || a.at - b.at) > 0 ? b : a),
};

function toLog(facts) {
  const { moods = [], symptoms = [], signNames = [], reading } = facts;
  const values = {
    basalTemp: reading?.celsius,
    tempDisturbed: reading?.disturbed,
    mood: moods.length > 0 ? Math.round(moods.reduce((a, b) => a + b) / moods.length) : null,
    ...facts,
    symptoms: SYMPTOMS.filter((symptom) => symptoms.includes(symptom)),
  };
  const said = Object.entries(LOG_DEFAULTS)
    .filter(([field, blank]) => !isDeepStrictEqual(values[field] ?? blank, blank))
    .map(([field]) => [field, values[field]]);
  return {
    day: facts.day,
    ...Object.fromEntries(said),
    ...(signNames.length > 0 && { signNames: union(signNames, []) }),
  };
}

/**
 * Facts are a log's own fields, and also:
 * - `bleeding`, `markedPeriod`, `markedStart`, `markedEnd` and `inExcludedCycle`, which periods.js reads
 * - `signNames`, words that may become signs of her own
 * - `moods`, a list of scores from 1 to 5
 * - `reading`, a temperature as `{celsius, disturbed, at?}`
 * - `keepIfBlank`, for a log that was exported with nothing in it
 */
export class LogBook {
  skipped = new SkippedRows();
  #days = new Map();
  #spellings = new Map();

  constructor(today) {
    this.today = today;
  }

  /** Adds facts about a day; undefined ones are ignored. Throws a Skip for a day it cannot take. */
  add(day, facts) {
    const known = Object.entries(facts).filter(([, value]) => value !== undefined);
    if (known.length === 0) return;
    this.checkDay(day);
    const held = { day, ...this.#days.get(day) };
    const readings = [held.reading, facts.reading];
    for (const [fact, read] of known) {
      const value = fact === 'signNames' ? read.flatMap((name) => this.#spellingOf(name)) : read;
      held[fact] = fact in held ? (COMBINE[fact]?.(held[fact], value) ?? held[fact]) : value;
    }
    const lost = readings.find((reading) => reading && reading.celsius !== held.reading.celsius);
    if (lost) this.skipped.note('second_temperature', { value: lost.celsius.toFixed(2) });
    refuseIfTooMany(this.#days.set(day, held).size);
  }

  /** A sign's name as the file first spelt it; [] for one that no sign can have, which is listed. */
  #spellingOf(typed) {
    const { value: name } = checkInput(signName, typed);
    if (name) return cached(this.#spellings, signKey(name), () => name);
    this.skipped.note('bad_sign', { value: quote(typed), max: SIGN_NAME_LIMIT });
    return [];
  }

  /** Adds the same facts to each day from `first` to `last`, as far as today. */
  addRange(first, last, facts) {
    this.checkDay(first);
    const length = isDay(last) ? daysBetween(first, last) : -1;
    if (length < 0 || length >= LONGEST_CYCLE) throw new Skip('bad_period');
    for (const day of eachDay(first, last < this.today ? last : this.today)) this.add(day, facts);
    if (last > this.today) this.skipped.note('future', { day: addDays(this.today, 1) });
  }

  /** The logs, oldest first, each with only the fields that the file filled, and `signNames`. */
  logs() {
    return markPeriods([...this.#days.values()].sort(byDay))
      .map((facts) => ({ log: toLog(facts), keep: facts.keepIfBlank }))
      .filter(({ log, keep }) => keep || Object.keys(log).length > 1)
      .map(({ log }) => log);
  }

  /** Throws a Skip unless it is a real day, and no later than today. */
  checkDay(day) {
    if (this.#days.has(day)) return;
    if (!day) throw new Skip('no_day');
    if (!isDay(day)) throw new Skip('bad_day', { value: quote(day) });
    if (day > this.today) throw new Skip('future', { day });
  }
}
