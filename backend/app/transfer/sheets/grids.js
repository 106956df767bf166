/**
 * An upload as grids of text: one for each tab of a workbook, or one for each separator that a text
 * file may use. A grid is `{name?, head, eachRow}`: its first rows, and a walk over all of them.
 */
import { finished } from 'node:stream/promises';
import { MOST_WORKBOOK_BYTES } from '@couple-wallet/core/transfer/limits';
import Papa from 'papaparse';
import { bytesOf, textOf } from '../content.js';
import { decodeText } from '../encodings.js';
import { damaged, refusal } from '../refusals.js';
import { entriesInZip, whyNotReadable } from '../zip.js';

const SEPARATORS = [',', '\t', ';', '|'];
const HEAD_CHARACTERS = 100_000;
const HEAD_ROWS = 250;
// Excel shows 15 digits, and stores 36.55 as 36.549999999999997.
const EXCEL_DIGITS = 15;

function textGrids(upload, chosenEncoding) {
  const { text, ...decoding } = textOf(upload, (bytes) =>
    decodeText(bytes, chosenEncoding, 'western'),
  );
  // Splitting at line feeds reads a file with mixed line ends too.
  const newline = /^[^\r\n]*\r(?!\r*\n)/.test(text) ? '\r' : '\n';
  const grids = SEPARATORS.map((delimiter) => ({
    head: Papa.parse(text.slice(0, HEAD_CHARACTERS), { delimiter, newline, preview: HEAD_ROWS })
      .data,
    eachRow(visit) {
      let row = 0;
      function step({ data: cells, errors }) {
        cells.push(cells.pop().replace(/\r$/, ''));
        visit(cells, (row += 1), errors.length > 0);
      }
      Papa.parse(text, { delimiter, newline, step, fastMode: false });
    },
  }));
  return { grids, ...decoding };
}

function cellText(value) {
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_DIGITS)));
  if (!(value instanceof Date)) return String(value ?? '');
  // A workbook's times have no zone, and the library gives them as UTC.
  const nearestSecond = new Date(Math.round(value / 1000) * 1000).toJSON() ?? '';
  return nearestSecond.slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

/** The library unpacks a workbook whole, and believes the sizes that it states. */
async function refuseLargeWorkbook(upload) {
  const parts = (await entriesInZip(upload)).filter(({ name }) => /\.(xml|rels)$/i.test(name));
  if (parts.reduce((sum, { size }) => sum + size, 0) > MOST_WORKBOOK_BYTES) {
    throw refusal('file_too_complex');
  }
  try {
    for (const { open } of parts) await finished((await open()).resume());
  } catch (error) {
    throw damaged(error);
  }
}

async function workbookGrids(upload) {
  await refuseLargeWorkbook(upload);
  const { default: readWorkbook } = await import('read-excel-file/universal');
  const tabs = await readWorkbook(bytesOf(upload), { trim: false }).catch((error) =>
    Promise.reject(damaged(error)),
  );
  const grids = tabs
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({
      name: String(sheet),
      head: data.slice(0, HEAD_ROWS).map((cells) => Array.from(cells, cellText)),
      eachRow: (visit) => data.forEach((cells, at) => visit(Array.from(cells, cellText), at + 1)),
    }));
  if (grids.length === 0) throw refusal('file_empty');
  return { grids, encoding: null };
}

/** `{grids, encoding}`. `eachRow(visit)` calls `visit(cells, row, hasOpenQuote)`, from row 1. */
export async function gridsOf(upload, { encoding }) {
  if (upload.shape === 'xlsx') return workbookGrids(upload);
  if (upload.shape === 'text') return textGrids(upload, encoding);
  if (upload.shape === 'zip') throw whyNotReadable(await entriesInZip(upload));
  throw refusal(upload.shape === 'xls' ? 'file_workbook' : 'file_not_sheet');
}
