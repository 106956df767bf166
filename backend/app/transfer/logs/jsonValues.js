/** Reads the values in Clue's and Flo's JSON, where any of them may be of the wrong type. */
import { Skip, quote } from '../refusals.js';
import { flowFacts, nameOfCode, readCelsius, readFlow, readOvulationTest } from './values.js';

export const isObject = (value) => typeof value === 'object' && value !== null;

/** A value that is no object or list; '' for any other. */
export const plain = (value) => (isObject(value) ? '' : (value ?? ''));

export const listOf = (value) => (Array.isArray(value) ? value : [value]);

/** The names of one or several options, each a code or `{option}`. */
export const wordsOf = (value) =>
  listOf(value).map((item) => nameOfCode(plain(item?.option ?? item)));

/** These apps write a day as its midnight; the zone that follows means nothing. */
export const dayOf = (value) => String(plain(value)).trim().slice(0, 10);

/** What a word for a flow says about a day, or a Skip. */
export function flowOf(word) {
  const flow = readFlow(word);
  if (!flow) throw new Skip('bad_value', { column: 'period', value: quote(word) });
  return flowFacts(flow);
}

/** What a temperature says about a day, or a Skip. */
export const readingOf = (value, disturbed) => ({
  reading: { celsius: readCelsius(plain(value)), disturbed: disturbed === true },
});

/** Adds the ovulation tests among some words. Any other, such as a pregnancy test, is listed. */
export function addTests(book, day, words) {
  for (const word of words) {
    const ovulationTest = readOvulationTest(word.replace(/^ovulation (test )?/, ''));
    if (ovulationTest) book.add(day, { ovulationTest });
    else book.skipped.count(word, 'other_type');
  }
}
