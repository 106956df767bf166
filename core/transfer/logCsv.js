/** Daily logs as a CSV file that Excel opens rightly and that imports back unchanged. */
import { cellToText, csvHeader, csvLine, textToCell } from '../csv.js';
import { byDay } from '../cycle/cycles.js';
import { LOG_DEFAULTS } from '../cycle/defaults.js';
import { signNamesOf } from '../cycle/signs.js';

const COLUMNS = ['day', ...Object.keys(LOG_DEFAULTS).filter((field) => field !== 'signs')];
const BETWEEN_SIGNS = '|';
// How `cellToText` expects the separator to be spelt inside a name.
const SEPARATOR_SPELT_OUT = '_x007C_';

function signsToCell(names) {
  const escaped = names.map((name) =>
    textToCell(name).replaceAll(BETWEEN_SIGNS, SEPARATOR_SPELT_OUT),
  );
  return escaped.join(` ${BETWEEN_SIGNS} `);
}

/** The names of her own signs that an exported cell stands for. */
export const cellToSigns = (cell) =>
  cell
    .split(BETWEEN_SIGNS)
    .map((name) => cellToText(name.trim()))
    .filter(Boolean);

function cellsOf(log, signs) {
  const whole = { ...LOG_DEFAULTS, ...log };
  return {
    ...whole,
    basalTemp: whole.basalTemp?.toFixed(2),
    symptoms: whole.symptoms.join(' '),
    note: textToCell(whole.note),
    signs: signsToCell(Object.values(signNamesOf(whole, signs)).sort()),
  };
}

/** `{header, line(log)}` of a file. It has a last column for her own `signs` only if she has any. */
export function logCsvWriter(signs = []) {
  const columns = signs.length > 0 ? [...COLUMNS, 'signs'] : COLUMNS;
  return {
    header: csvHeader(columns),
    line(log) {
      const cells = cellsOf(log, signs);
      return csvLine(columns.map((column) => cells[column]));
    },
  };
}

/** The file for these logs, oldest first. */
export function writeLogCsv(logs, signs) {
  const { header, line } = logCsvWriter(signs);
  return header + [...logs].sort(byDay).map(line).join('');
}
