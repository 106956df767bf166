/** Reads a spreadsheet with a row for each day or for each period. drip's export is one of them. */
import { addDays } from '@couple-wallet/core/days';
import { SHEET_ROLES } from '@couple-wallet/core/transfer/sheetRoles';
import { Skip, quote, refusal } from '../refusals.js';
import { makeDayReader } from '../sheets/dayReader.js';
import { looksLikeDay } from '../sheets/days.js';
import { readSheet } from '../sheets/readSheet.js';
import { CELL_READERS, guessMeanings } from './sheetCells.js';
import { guessRoles, roleOfName } from './sheetColumns.js';

const DATED_ROLES = ['date', 'bleedingDay', 'start', 'end'];
const PERIOD_ROLES = ['start', 'end', 'length'];

const badValue = ({ name, index }, text) =>
  new Skip('bad_value', { column: quote(name) || `#${index + 1}`, value: quote(text.trim()) });

function addCells(book, day, { row, filled, texts }) {
  for (const { column, text, meaning } of filled) {
    if (!CELL_READERS[column.role] && column.role !== 'length') continue;
    book.skipped.attempt({ row }, () => {
      const value = meaning ?? (column.role === 'note' ? text : text.trim());
      const facts = CELL_READERS[column.role]?.(value, texts, column);
      if (!facts) throw badValue(column, text);
      book.add(day, facts);
    });
  }
}

/** A period's last day, by the row's end or length. If neither can be read, only its start counts. */
function lastDayOf(book, first, { row, filled, texts }, dayOf) {
  const length = filled.find(({ column }) => column.role === 'length');
  const read = () => {
    if (texts.end && (looksLikeDay(texts.end) || !texts.date)) return dayOf(texts.end, row);
    if (!length) return first;
    const days = parseInt(length.text.normalize('NFKC').trim().slice(0, 3), 10);
    if (!(days > 0)) throw badValue(length.column, length.text);
    return addDays(first, days - 1);
  };
  return book.skipped.attempt({ row }, read) ?? first;
}

function addRow(book, read, dayOf, hasDates) {
  const { row, filled } = read;
  // A tick counts for what the rest of its column, or the user, says that it means.
  const meant = filled.filter(({ meaning }) => meaning).map((f) => [f.column.role, f.meaning]);
  const texts = { ...read.texts, ...Object.fromEntries(meant) };
  const dayCell = texts.date ?? texts.bleedingDay;
  const without = (roles) => filled.filter(({ column }) => !roles.includes(column.role));
  // In a sheet of days, a start may be a tick on its day, or a date of its own.
  const hasOwnStart = !hasDates || (texts.start && looksLikeDay(texts.start));
  const endsOnOwnDay = texts.end && looksLikeDay(texts.end);
  const isTickedStart = texts.start && CELL_READERS.start(texts.start)?.markedStart;
  if (hasOwnStart || (isTickedStart && (endsOnOwnDay || texts.length))) {
    const first = dayOf(hasOwnStart ? read.texts.start : dayCell, row);
    book.addRange(first, lastDayOf(book, first, read, dayOf), { bleeding: true });
    book.add(first, { periodFlag: 'start' });
    const day = dayCell ? dayOf(dayCell, row) : first;
    return addCells(book, day, { row, texts, filled: without(PERIOD_ROLES) });
  }
  // A calendar that was ruled ahead and left blank is no mistake.
  const said = without(['date', 'year', 'month', 'dayOfMonth']);
  if (said.length === 0 && texts.dayOfMonth) return undefined;
  const day = dayOf(dayCell, row);
  if (said.length > 0) book.checkDay(day);
  if (texts.bleedingDay) book.add(dayOf(texts.bleedingDay, row), { bleeding: true });
  if (endsOnOwnDay) book.add(dayOf(texts.end, row), { markedEnd: true });
  return addCells(book, day, { row, texts, filled: without(endsOnOwnDay ? ['end'] : []) });
}

function readRows(book, sheet, choices) {
  const has = (role) => sheet.roles.includes(role);
  const hasDates = ['date', 'dayOfMonth', 'bleedingDay'].some(has);
  const hasValues = has('bleedingDay') || sheet.roles.some((role) => CELL_READERS[role]);
  if (!(hasDates || has('start')) || !hasValues) throw refusal('file_no_columns');
  const dayOf = makeDayReader(sheet, DATED_ROLES, choices);
  sheet.attemptRows((read) => addRow(book, read, dayOf, hasDates));
  return { source: has('dripFlow') ? 'drip' : 'sheet', ownSigns: has('signs') };
}

/** Adds a sheet's rows to the book. `ownSigns` in the result says that they are from our own export. */
export const readLogSheet = (upload, book, choices) =>
  readSheet(upload, choices, book.skipped, {
    ...SHEET_ROLES.logs,
    roleOfName,
    guessRoles,
    guessMeanings,
    read: (sheet) => readRows(book, sheet, choices),
  });
