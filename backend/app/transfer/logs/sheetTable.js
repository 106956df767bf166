/** Finds the table in a spreadsheet's text: its separator, its header and its rows. */
import Papa from 'papaparse';
import { refusal } from '../refusals.js';
import { columnNamed } from './sheetColumns.js';
import { looksLikeDay } from './sheetDays.js';

const SEPARATORS = [',', '\t', ';', '|'];
const HEAD_CHARACTERS = 50_000;
const MOST_ROWS_ABOVE_HEADER = 50;
const MOST_COLUMNS = 500;

// Splitting at line feeds reads a file with mixed line ends too.
const layoutOf = (text, delimiter) => ({
  delimiter,
  newline: /^[^\r\n]*\r(?!\r*\n)/.test(text) ? '\r' : '\n',
});

const rolesOf = (columns) => columns.map(({ role }) => role).filter(Boolean);

function columnsOf(cells) {
  const columns = cells.slice(0, MOST_COLUMNS).map(columnNamed);
  const roles = rolesOf(columns);
  // Beside a date, "Day" is the weekday or the day of the cycle. Alone, "Period" heads its days.
  const means = {
    day: roles.includes('date') ? undefined : 'date',
    period: roles.length === 1 ? 'date' : 'period',
  };
  return columns.map((column) =>
    column.role in means ? { ...column, role: means[column.role] } : column,
  );
}

function findHeader(head) {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse(head, { ...layoutOf(head, delimiter), preview: MOST_ROWS_ABOVE_HEADER }).data.map(
      (cells, index) => ({ delimiter, row: index + 1, columns: columnsOf(cells) }),
    ),
  ).filter(({ columns }) => rolesOf(columns).some((role) => role === 'date' || role === 'start'));
  const known = ({ columns }) => rolesOf(columns).length;
  const best = candidates.reduce((a, b) => (known(b) > known(a) ? b : a), candidates[0]);
  if (best && rolesOf(best.columns).some((role) => role !== 'date')) return best;

  // A list of dates and nothing else can only be the days on which she bled.
  if (best?.columns.filter(({ name }) => name !== '').length === 1) {
    return { ...best, onlyDates: true };
  }
  const firstLines = head.trim().split(/[\r\n]+/, 5);
  if (firstLines.every(looksLikeDay)) {
    return { delimiter: '\t', row: 0, columns: [{ name: '', role: 'date' }], onlyDates: true };
  }
  throw refusal('file_no_columns');
}

/**
 * The table as `{columns, onlyDates, eachRow}`. `eachRow(visit)` calls `visit(cells, row)` for
 * each row under the header that is neither blank nor the header again; rows count from 1.
 */
export function findTable(text) {
  const {
    delimiter,
    row: headerRow,
    columns,
    onlyDates,
  } = findHeader(text.slice(0, HEAD_CHARACTERS));
  const isHeader = (cells) => columns.every(({ name }, index) => name === cells[index]?.trim());

  function eachRow(visit) {
    let row = 0;
    Papa.parse(text, {
      ...layoutOf(text, delimiter),
      step({ data: cells, errors }) {
        row += 1;
        if (row <= headerRow) return;
        // Such a quotation mark would swallow every row after it.
        if (errors.length > 0) throw refusal('file_open_quote', { row });
        if (cells.some((cell) => cell.trim() !== '') && !isHeader(cells)) visit(cells, row);
      },
    });
  }
  return { columns, onlyDates, eachRow };
}
