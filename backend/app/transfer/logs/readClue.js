/** Reads the records of Clue's two exports. */
import { Skip } from '../refusals.js';
import { addTests, dayOf, flowOf, isObject, plain, readingOf, wordsOf } from './jsonValues.js';
import { checkNote, feelingFacts, flowFacts, nameOfCode, readMood } from './values.js';

const FEELING_TYPES = ['pain', 'feelings', 'mood'];
const BODY_TYPES = [
  ...['energy', 'digestion', 'skin', 'hair', 'mind', 'mental', 'poop', 'stool'],
  ...['craving', 'ailments', 'ailment', 'medication', 'discharge', 'fluid'],
];

// "Great" under digestion is no mood.
const bodyFacts = (type, value) =>
  feelingFacts(wordsOf(value).map((word) => (readMood(word) ? `${type} ${word}` : word)));

function noteFacts(value) {
  const text = isObject(value) ? value.text : value;
  if (typeof text !== 'string') throw new Skip('bad_record');
  return { note: checkNote(text.trim()) || undefined };
}

const FACTS_BY_TYPE = new Map([
  ['period', (value) => flowOf(wordsOf(value)[0])],
  ['spotting', () => flowFacts('spotting')],
  ['bbt', (value) => readingOf(value?.celsius ?? value?.temperature ?? value, value?.excluded)],
  ['notes', noteFacts],
  ['note', noteFacts],
  ['marks_excluded_cycle', (value) => ({ inExcludedCycle: value === true || undefined })],
  ...FEELING_TYPES.map((type) => [type, (value) => feelingFacts(wordsOf(value))]),
  ...BODY_TYPES.map((type) => [type, (value) => bodyFacts(type, value)]),
]);

function addValue(book, day, type, value) {
  if (type === 'tests' || type === 'test') addTests(book, day, wordsOf(value));
  else if (FACTS_BY_TYPE.has(type)) book.add(day, FACTS_BY_TYPE.get(type)(value));
  else book.skipped.count(nameOfCode(plain(type)), 'other_type');
}

/** Adds one record of `measurements.json`. */
export const addClueMeasurement = (book, { type, date, value }) =>
  addValue(book, dayOf(date), type, value);

/** Adds one day of a `.cluedata` file. A value that cannot be read costs no other. */
export function addClueDay(book, { day, ...values }, place) {
  book.checkDay(dayOf(day));
  for (const [type, value] of Object.entries(values).filter(([, said]) => said)) {
    book.skipped.attempt(place, () => addValue(book, dayOf(day), type, value));
  }
}
