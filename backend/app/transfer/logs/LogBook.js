/** Gathers what a file says about each day, from any source, and turns it into daily logs. */
import { isDeepStrictEqual } from 'node:util';
import { LONGEST_CYCLE, byDay } from '@couple-wallet/core/cycle/cycles';
import { FLOWS, LOG_DEFAULTS, SYMPTOMS } from '@couple-wallet/core/cycle/defaults';
import { daysBetween, eachDay, isDay } from '@couple-wallet/core/days';
import { Skip, SkippedRows, quote, refuseIfTooMany } from '../refusals.js';
import { markPeriods } from './periods.js';
import { checkNote } from './values.js';

const union = (a, b) => [...new Set([...a, ...b])];
const heavier = (a, b) => (FLOWS.indexOf(a) > FLOWS.indexOf(b) ? a : b);

// How two records of one day combine. For any other fact, the first stands.
const COMBINE = {
  periodFlag: (a, b) => (a === 'none' || b === 'start' ? b : a),
  flow: heavier,
  symptoms: union,
  moods: union,
  ovulationTest: (a, b) => (b === 'positive' ? b : a),
  note: (a, b) => (a.includes(b) ? a : checkNote(`${a}\n${b}`)),
  notePrivate: (a, b) => a || b,
  // The waking temperature is the earliest one that counts.
  reading: (a, b) => ((Number(a.disturbed) - Number(b.disturbed) || a.at - b.at) > 0 ? b : a),
};

function toLog(facts) {
  const { moods = [], symptoms = [], reading } = facts;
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
  return { day: facts.day, ...Object.fromEntries(said) };
}

/**
 * Facts are a log's own fields, and also:
 * - `bleeding`, `markedStart`, `markedEnd` and `inExcludedCycle`, which periods.js reads
 * - `moods`, a list of scores from 1 to 5
 * - `reading`, a temperature as `{celsius, disturbed, at?}`
 * - `keepIfBlank`, for a log that was exported with nothing in it
 */
export class LogBook {
  skipped = new SkippedRows();
  #days = new Map();

  constructor(today) {
    this.today = today;
  }

  /** Adds facts about a day; undefined ones are ignored. Throws a Skip for a day it cannot take. */
  add(day, facts) {
    const known = Object.entries(facts).filter(([, value]) => value !== undefined);
    if (known.length === 0) return;
    this.checkDay(day);
    const held = { day, ...this.#days.get(day) };
    for (const [fact, value] of known) {
      held[fact] = fact in held ? (COMBINE[fact]?.(held[fact], value) ?? held[fact]) : value;
    }
    refuseIfTooMany(this.#days.set(day, held).size);
  }

  /** Adds the same facts to each day from `first` to `last`, as far as today. */
  addRange(first, last, facts) {
    this.checkDay(first);
    const length = isDay(last) ? daysBetween(first, last) : -1;
    if (length < 0 || length >= LONGEST_CYCLE) throw new Skip('bad_period');
    for (const day of eachDay(first, last < this.today ? last : this.today)) this.add(day, facts);
  }

  /** The logs, oldest first, each with only the fields that the file filled. */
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
