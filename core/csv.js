/** Lines of a CSV file that Excel opens rightly, and in which typed text stays text. */
import Papa from 'papaparse';

// Without this mark, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';
// Apostrophes already in front count too, so that taking one off always gives back the text.
const LIKE_A_FORMULA = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
// What would make a file look binary or garbled is spelt as Excel spells it: _x001B_.
const TO_SPELL_OUT = /[^\t\n\r -~\xa0-\uffff]|[ÂÃ](?=[\xa0-\xbf])|_(?=x[\dA-F]{4})/g;
const SPELT_OUT = /_x([\dA-F]{4})_/g;

const spellOut = (character) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

/** The cell for typed text, which no spreadsheet runs as a formula. */
export function textToCell(typed) {
  const text = typed.replace(TO_SPELL_OUT, spellOut);
  return LIKE_A_FORMULA.test(text) ? `'${text}` : text;
}

/** The text that an exported cell stands for. */
export function cellToText(cell) {
  const text = cell.startsWith("'") && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell;
  return text.replace(SPELT_OUT, (_, code) => String.fromCharCode(parseInt(code, 16)));
}

// Excel in some countries splits on semicolons, which would start a new cell inside a note.
const quotes = (cell) => /[;\t]/.test(cell);

/** One row, with its line ending. */
export const csvLine = (cells) => `${Papa.unparse([cells], { quotes })}\r\n`;

/** How a file with these columns begins. */
export const csvHeader = (columns) => BYTE_ORDER_MARK + csvLine(columns);
