/**
 * The one reader of spreadsheets. It finds the table, gives each column its role and each word its
 * meaning, by the user's choice or else by a guess, and describes all that for the preview.
 */
import { createHash } from 'node:crypto';
import { Problem } from '@couple-wallet/core/problem';
import { Skip, quote, refusal } from '../refusals.js';
import { makeDateJoiner } from './dateColumns.js';
import { findTable } from './table.js';
import { fold, readYesOrNo, saysNothing } from './words.js';

const ROWS_SHOWN = 4;
const HEAD_ROWS_SHOWN = 12;
const MOST_WORDS = 200;
const MOST_WORDS_SHOWN = 40;

function columnsOf({ names }, roles, { repeatable }) {
  const isFirst = (role, index) => repeatable.includes(role) || roles.indexOf(role) === index;
  return names.map((name, index) => ({
    index,
    name,
    role: roles[index] && isFirst(roles[index], index) ? roles[index] : null,
    words: new Set(),
    meanings: new Map(),
  }));
}

/** Notes each column's words, and refuses a sheet that is too long before any row is read. */
function collectWords(table, columns, { meanings, mostRows = Infinity }) {
  const watched = columns.filter(({ role }) => !role || meanings[role]);
  let count = 0;
  table.eachRow((cells) => {
    if ((count += 1) > mostRows) throw refusal('file_too_long', { max: mostRows });
    for (const { index, words } of watched) {
      const word = words.size < MOST_WORDS && cells[index]?.trim();
      if (word) words.add(word);
    }
  });
}

function giveMeanings(columns, sort, chosenWords = []) {
  for (const column of columns.filter(({ role }) => sort.meanings[role])) {
    column.meanings = new Map(sort.guessMeanings(column));
    for (const [index, word, meaning] of chosenWords) {
      const applies = index === column.index && column.words.has(word);
      if (applies && sort.meanings[column.role].includes(meaning)) {
        column.meanings.set(word, meaning);
      }
    }
  }
}

function makeRowWalker(table, columns) {
  const read = columns.filter(({ role }) => role);
  return (visit) => {
    const joinDate = makeDateJoiner();
    table.eachRow((cells, row) => {
      const filled = [];
      const texts = {};
      for (const column of read) {
        const text = cells[column.index] ?? '';
        const meaning = column.meanings.get(text.trim());
        if (text === '' || (!meaning && column.role !== 'note' && saysNothing(text))) continue;
        filled.push({ column, text, meaning });
        texts[column.role] ??= text;
      }
      joinDate(texts);
      const overflows = cells.slice(columns.length).some((cell) => cell.trim() !== '');
      visit({ row, cells, filled, texts, overflows });
    });
  };
}

/** Columns that hold something and have no role. One with only "no" in it loses nothing. */
const unreadColumns = (columns) =>
  columns
    .filter(({ role }) => !role)
    .filter(({ words }) => [...words].some((w) => !saysNothing(w) && readYesOrNo(w) !== false))
    .map(({ name, index }) => quote(name) || `#${index + 1}`);

function describe(table, columns) {
  const { names, headerRow, head, sample, tabs, tab, encoding, encodingExample } = table;
  const layout = headerRow > 0 ? names.map(fold).join('\n') : String(names.length);
  return {
    key: createHash('sha256').update(layout).digest('hex').slice(0, 32),
    encoding,
    encodingExample,
    tabs: tabs.map(quote),
    tab,
    headerRow,
    head: head
      .slice(0, Math.max(HEAD_ROWS_SHOWN, headerRow))
      .map((cells) => quote(cells.filter((cell) => cell.trim()).join(', '))),
    columns: columns.map(({ name, role }) => ({ name: quote(name), role })),
    rows: sample.slice(0, ROWS_SHOWN).map((cells) => names.map((_, at) => quote(cells[at] ?? ''))),
    words: columns
      .flatMap(({ index, meanings }) =>
        [...meanings].map(([word, meaning]) => ({ column: index, word, meaning })),
      )
      .filter(({ word }) => word === quote(word))
      .slice(0, MOST_WORDS_SHOWN),
  };
}

/**
 * Reads a CSV, TSV or .xlsx upload. The result is that of `sort.read` with `ignoredColumns` and
 * `encoding`, and in a preview `sheet`. A preview's refusal has `sheet` among its params, so that the
 * user can answer it.
 * @param choices `{preview, encoding, tab, header, columns, words}`
 * @param skipped where the tabs and rows that are left out get listed
 * @param sort one of SHEET_ROLES, with `mostRows` and:
 * - `roleOfName(name)` and `guessRoles(table)`
 * - `guessMeanings(column)`: `[word, meaning | null]` for those of its `words` that are worth showing
 * - `read({table, columns, roles, eachRow, attemptRows})`. Both walkers give `{row, cells, filled,
 *   texts}`: the cells that are read, as `{column, text, meaning}`, and the first text of each role.
 */
export async function readSheet(upload, choices, skipped, sort) {
  const table = await findTable(upload, choices, sort.roleOfName);
  const columns = columnsOf(table, choices.columns ?? sort.guessRoles(table), sort);
  const eachRow = makeRowWalker(table, columns);
  const attemptRows = (visit) =>
    eachRow((read) =>
      skipped.attempt({ row: read.row }, () => {
        if (read.overflows) throw new Skip('extra_cells');
        visit(read);
      }),
    );
  const shown = () => choices.preview && { sheet: describe(table, columns) };
  try {
    collectWords(table, columns, sort);
    giveMeanings(columns, sort, choices.words);
    const roles = columns.map(({ role }) => role);
    const result = sort.read({ table, columns, roles, eachRow, attemptRows });
    for (const tab of table.tabs.filter((_, at) => at !== table.tab)) {
      skipped.add({ tab: quote(tab) }, 'other_tab');
    }
    const { encoding } = table;
    return { ignoredColumns: unreadColumns(columns), ...result, encoding, ...shown() };
  } catch (error) {
    if (error instanceof Problem && choices.preview) error.params = { ...error.params, ...shown() };
    throw error;
  }
}
