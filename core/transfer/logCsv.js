/** Daily logs as a CSV file that Excel opens rightly and that imports back unchanged. */
import Papa from 'papaparse';
import { byDay } from '../cycle/cycles.js';
import { LOG_DEFAULTS } from '../cycle/defaults.js';
import { signNamesOf } from '../cycle/signs.js';

const COLUMNS = ['day', ...Object.keys(LOG_DEFAULTS).filter((field) => field !== 'signs')];
const BETWEEN_SIGNS = '|';
// Without this mark, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';
// Apostrophes already in front count too, so that taking one off always gives back the note.
const LIKE_A_FORMULA = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
// What would make a file look binary or garbled is spelt as Excel spells it: _x001B_.
const TO_SPELL_OUT = /[^\t\n\r -~\xa0-\uffff]|[ÂÃ](?=[\xa0-\xbf])|_(?=x[\dA-F]{4})/g;
const SPELT_OUT = /_x([\dA-F]{4})_/g;

const spellOut = (character) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

function noteToCell(note) {
  const text = note.replace(TO_SPELL_OUT, spellOut);
  return LIKE_A_FORMULA.test(text) ? `'${text}` : text;
}

/** The note that an exported cell stands for. */
export function cellToNote(cell) {
  const text = cell.startsWith("'") && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell;
  return text.replace(SPELT_OUT, (_, code) => String.fromCharCode(parseInt(code, 16)));
}

function signsToCell(names) {
  const escaped = names.map((name) => noteToCell(name).replaceAll(BETWEEN_SIGNS, spellOut));
  return escaped.join(` ${BETWEEN_SIGNS} `);
}

/** The names of her own signs that an exported cell stands for. */
export const cellToSigns = (cell) =>
  cell
    .split(BETWEEN_SIGNS)
    .map((name) => cellToNote(name.trim()))
    .filter(Boolean);

function cellsOf(log, signs) {
  const whole = { signs: [], ...LOG_DEFAULTS, ...log };
  return {
    ...whole,
    basalTemp: whole.basalTemp?.toFixed(2),
    symptoms: whole.symptoms.join(' '),
    note: noteToCell(whole.note),
    signs: signsToCell(Object.values(signNamesOf(whole, signs)).sort()),
  };
}

// Excel in some countries splits on semicolons, which would start a new cell inside a note.
const quotes = (cell) => /[;\t]/.test(cell);
const toLine = (cells) => `${Papa.unparse([cells], { quotes })}\r\n`;

/** `{header, line(log)}` of a file. It has a last column for her own `signs` only if she has any. */
export function logCsvWriter(signs = []) {
  const columns = signs.length > 0 ? [...COLUMNS, 'signs'] : COLUMNS;
  return {
    header: BYTE_ORDER_MARK + toLine(columns),
    line(log) {
      const cells = cellsOf(log, signs);
      return toLine(columns.map((column) => cells[column]));
    },
  };
}

export const { header: LOG_CSV_HEADER, line: logCsvLine } = logCsvWriter();

/** The file for these logs, oldest first. */
export function writeLogCsv(logs, signs) {
  const { header, line } = logCsvWriter(signs);
  return header + [...logs].sort(byDay).map(line).join('');
}
