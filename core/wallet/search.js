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
  const [byNote, byCategory] = [new Map(), new Map()];
  const remember = (answers, key, text) => answers.set(key, fold(text).includes(word)).get(key);
  const inNote = ({ note }) => byNote.get(note) ?? remember(byNote, note, note);
  function inLabel(entry, kind) {
    // Nearly every entry is an expense, whose label is its category's.
    const key = kind === 'expenses' && entry.categoryId;
    if (!key) return fold(labelOf(kind, entry)).includes(word);
    return byCategory.get(key) ?? remember(byCategory, key, labelOf(kind, entry));
  }
  return (entry, kind) => entry.amount === amount || inNote(entry) || inLabel(entry, kind);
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
  const tests = [
    categoryId && ((entry) => entry.categoryId === categoryId),
    payerId && ((entry) => payerOf(entry) === payerId),
    from && (({ on }) => on >= from),
    to && (({ on }) => on <= to),
    Number.isInteger(least) && (({ amount }) => amount >= least),
    Number.isInteger(most) && (({ amount }) => amount <= most),
    ...wordTests,
  ];
  return tests.filter(Boolean).reduce((left, test) => filterEntries(left, test), entries);
}
