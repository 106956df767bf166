/** Reads a spreadsheet with a row for each day or for each period. drip's export is one of them. */
import { addDays } from '@couple-wallet/core/days';
import Encoding from 'encoding-japanese';
import { textOf } from '../content.js';
import { Skip, quote, refuseIfTooMany } from '../refusals.js';
import { CELL_READERS } from './sheetColumns.js';
import { findDayOrder, looksLikeDay, readingsOf } from './sheetDays.js';
import { findTable } from './sheetTable.js';

const NOTHING = /^\s*(?:[-‐–—―ー]*|#?n\/?a|null|nan|undefined)\s*$/i;
// Nobody types a C1 control, or the two bytes of an accented letter as two letters.
const GARBLED = /[\x80-\x9f]|[ÂÃ][\xa0-\xbf]/;
const DATED_ROLES = ['date', 'start', 'end'];
const PERIOD_ROLES = ['start', 'end', 'length'];

const decode = (bytes) => Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });

function filledCells(columns, cells) {
  const ownExport = columns.some(({ role }) => role === 'periodFlag');
  return columns
    .map((column, index) => ({ column, text: cells[index] ?? '' }))
    .filter(({ column: { role }, text }) => {
      if (role === 'note') return (ownExport ? text : text.trim()) !== '';
      if (role === 'ovulationTest' && text.trim() === '-') return false;
      return role && !NOTHING.test(text.slice(0, 100));
    });
}

/** Makes the function that gives the day in a date cell, or throws a Skip. */
function dayReader({ columns, eachRow }, order, today) {
  const cells = new Map();
  const dated = DATED_ROLES.map((role) => columns.findIndex((column) => column.role === role));
  eachRow((texts, row) => {
    for (const text of dated.map((index) => texts[index])) {
      if (text && !cells.has(text)) cells.set(text, { row, text, days: readingsOf(text) });
    }
    refuseIfTooMany(cells.size / DATED_ROLES.length);
  });
  const dayOrder = order ?? findDayOrder([...cells.values()], today);
  return (text) => {
    if (text === undefined) throw new Skip('no_day');
    const day = cells.get(text)?.days[dayOrder];
    if (!day) throw new Skip('bad_day', { value: quote(text.trim()) });
    return day;
  };
}

function addPeriod(book, { start, end, length = '' }, dayOf) {
  const first = dayOf(start);
  const days = parseInt(length.normalize('NFKC').slice(0, 3), 10) || 1;
  book.addRange(first, end ? dayOf(end) : addDays(first, days - 1), { bleeding: true });
  book.add(first, { periodFlag: 'start' });
  return first;
}

function addCells(book, day, filled, byRole, row) {
  for (const { column, text } of filled.filter(({ column }) => CELL_READERS[column.role])) {
    const value = column.role === 'note' ? text : text.trim();
    book.skipped.attempt({ row }, () => {
      if (column.role === 'note' && GARBLED.test(value)) throw new Skip('not_utf8');
      const facts = CELL_READERS[column.role](value, byRole, column);
      if (!facts) throw new Skip('bad_value', { column: quote(column.name), value: quote(value) });
      book.add(day, facts);
    });
  }
}

/** Adds a sheet's rows to the book. `order` says how to read a date like 1/2/2026. */
export function readSheet(upload, book, order) {
  const table = findTable(textOf(upload, decode));
  const { columns, onlyDates, eachRow } = table;
  const roles = columns.map(({ role }) => role);
  const dayOf = dayReader(table, order, book.today);

  eachRow((cells, row) =>
    book.skipped.attempt({ row }, () => {
      if (cells.slice(columns.length).some((cell) => cell.trim() !== '')) {
        throw new Skip('extra_cells');
      }
      const filled = filledCells(columns, cells);
      const byRole = Object.fromEntries(filled.toReversed().map((f) => [f.column.role, f.text]));
      // In a sheet of days, a start may be a tick on its day, or a date of its own.
      if (!roles.includes('date') || (byRole.start && looksLikeDay(byRole.start))) {
        const first = addPeriod(book, byRole, dayOf);
        const rest = filled.filter(({ column }) => !PERIOD_ROLES.includes(column.role));
        return addCells(book, byRole.date ? dayOf(byRole.date) : first, rest, byRole, row);
      }
      const day = dayOf(byRole.date);
      // A calendar that was ruled ahead and left blank is no mistake.
      if (filled.length > 1) book.checkDay(day);
      if (onlyDates) book.add(day, { bleeding: true });
      return addCells(book, day, filled, byRole, row);
    }),
  );

  const source = roles.includes('dripFlow') ? 'drip' : 'sheet';
  const unread = columns.filter(({ name, role }) => name && !role).map(({ name }) => quote(name));
  return { source, ignoredColumns: source === 'drip' ? [] : unread };
}
