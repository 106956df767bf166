/** Finding entries by words, amount, category, payer and days. */
import { parseYen } from '../money.js';
import { foldForSearch } from '../text.js';
import { cached } from '../values.js';
import { payerOf } from './entries.js';
import { filterEntries } from './totals.js';

const MOST_REMEMBERED = 50_000;

// Shops come again and again, and folding is the slow part of a search.
const foldedTexts = new Map();
const fold = (text) => cached(foldedTexts, text, () => foldForSearch(text), MOST_REMEMBERED);

function wordTest(word, labelOf) {
  const amount = parseYen(word);
  const answers = new Map();
  const isIn = (text) =>
    answers.get(text) ?? cached(answers, text, () => fold(text).includes(word));
  return (entry, kind) => entry.amount === amount || isIn(entry.note) || isIn(labelOf(kind, entry));
}

/**
 * The entries, by kind, that pass every filter given.
 * @param query `{words, least, most, categoryId, payerId, from, to}`. Each word must be in the note
 *   or the label, or be the amount.
 * @param labelOf `(kind, entry)` gives the name of its category or sort, as the reader sees it
 */
export function searchEntries(entries, query, labelOf) {
  const { words = '', least, most, categoryId, payerId, from, to } = query;
  const wordTests = foldForSearch(words)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => wordTest(word, labelOf));
  return filterEntries(
    entries,
    (entry, kind) =>
      (!categoryId || entry.categoryId === categoryId) &&
      (!payerId || payerOf(entry) === payerId) &&
      (!from || entry.on >= from) &&
      (!to || entry.on <= to) &&
      (!Number.isInteger(least) || entry.amount >= least) &&
      (!Number.isInteger(most) || entry.amount <= most) &&
      wordTests.every((test) => test(entry, kind)),
  );
}
