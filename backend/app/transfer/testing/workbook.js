/** Builds a small .xlsx file, as Excel lays one out. */
import { strToU8, zipSync } from 'fflate';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function cell(value, column, row) {
  const at = `r="${String.fromCharCode(65 + column)}${row + 1}"`;
  if (value === null) return '';
  if (value instanceof Date)
    return `<c ${at} s="1"><v>${(value - EXCEL_DAY_ZERO) / DAY_MS}</v></c>`;
  if (typeof value === 'number') return `<c ${at}><v>${value.toPrecision(17)}</v></c>`;
  return `<c ${at} t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

const sheetXml = (rows) =>
  `<worksheet xmlns="${MAIN}"><sheetData>${rows
    .map(
      (cells, row) => `<row r="${row + 1}">${cells.map((v, c) => cell(v, c, row)).join('')}</row>`,
    )
    .join('')}</sheetData></worksheet>`;

/** The bytes of a workbook. `tabs` holds each one's rows by its name; a cell is text, a number, a Date or null. */
export function workbook(tabs) {
  const each = (write) => Object.keys(tabs).map((name, at) => write(at + 1, name));
  const parts = {
    '[Content_Types].xml': '<Types/>',
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${each(
      (n, name) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`,
    ).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (n) =>
        `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/${n}.xml"/>`,
    ).join(
      '',
    )}<Relationship Id="s" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(each((n, name) => [`xl/worksheets/${n}.xml`, sheetXml(tabs[name])])),
  };
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { mtime: '2027-01-01' }));
}
