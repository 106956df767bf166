/** Recognises a word however it was typed. */
import { foldForSearch } from '@couple-wallet/core/text';
import { cached } from '@couple-wallet/core/values';

const LONGEST_WORD = 200;
const MOST_REMEMBERED = 5000;
const UNIT = /\(.*\)|\[.*\]|[\s_]*°\s*[cf]\s*$|[\s_][cf]$/gi;
const folded = new Map();

/** A word without its case, width, spaces or punctuation: 'Very_Heavy' is 'veryheavy'. */
export function fold(word) {
  const text = String(word).slice(0, LONGEST_WORD);
  const compute = () => foldForSearch(text).replace(/[\s\p{P}\p{Cf}\ufe0e\ufe0f]/gu, '');
  return cached(folded, text, compute, MOST_REMEMBERED);
}

const wholePart = (number) => /^\s*(\d+)[.,]0+\s*$/.exec(number)?.[1];

/** Makes a look-up from `[meaning, 'its words']` pairs. An unknown word gives undefined. */
export function vocabulary(pairs) {
  const meanings = new Map(
    pairs.flatMap(([meaning, words]) => words.split(' ').map((word) => [fold(word), meaning])),
  );
  // Spreadsheets may write a whole number as 2.0.
  return (word) => meanings.get(/^\s*\d+[.,]\d+\s*$/.test(word) ? wholePart(word) : fold(word));
}

/** A column's name without its unit: 'Temperature (°C)' is 'Temperature'. */
export const withoutUnit = (name) =>
  name.slice(0, 100).normalize('NFKC').trim().replace(UNIT, '').trim();

/** Whether a cell only says that it is empty. */
export const saysNothing = (text) =>
  /^\s*(?:[-‐−－–—―ー]*|#?n\/?a|null|nan|undefined)\s*$/i.test(text.slice(0, 100));

/** True, false, or undefined for any other word. */
export const readYesOrNo = vocabulary([
  [true, 'true yes y 1 x o ○ 〇 ◯ ● ◎ ✓ ✔ ☑ はい あり 有 有り'],
  [false, 'false no n 0 none × ✕ ✖ ✗ ☓ いいえ なし 無 無し'],
]);
