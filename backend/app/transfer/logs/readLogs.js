/** Reads a health file of any known kind into daily logs. */
import { MOST_STREAMED_BYTES } from '@couple-wallet/core/transfer/limits';
import { writeLogCsv } from '@couple-wallet/core/transfer/logCsv';
import { streamOf } from '../content.js';
import { tooLarge } from '../refusals.js';
import { filesInZip } from '../zip.js';
import { LogBook } from './LogBook.js';
import { readAppleHealth } from './readAppleHealth.js';
import { readJson } from './readJson.js';
import { readLogSheet } from './readLogSheet.js';
import { warningsAbout } from './warnings.js';

// The XML's name is in the phone's language. Beside it lie clinical documents in `…_cda.xml`.
async function readZip(upload, book) {
  const files = await filesInZip(upload, /(?<!cda)\.xml$/i);
  const largest = files.reduce((a, b) => (b.size > a.size ? b : a));
  if (largest.size > MOST_STREAMED_BYTES) throw tooLarge(MOST_STREAMED_BYTES);
  return readAppleHealth(largest.open, book);
}

const READERS = {
  zip: readZip,
  xml: (upload, book) => readAppleHealth(() => streamOf(upload), book),
  json: readJson,
};

/** The words that may become signs of her own, as `{name, days}`, the most frequent first. */
function signsIn(logs) {
  const days = new Map();
  for (const name of logs.flatMap(({ signNames = [] }) => signNames)) {
    days.set(name, (days.get(name) ?? 0) + 1);
  }
  return [...days].map(([name, count]) => ({ name, days: count })).sort((a, b) => b.days - a.days);
}

const asCsv = (logs, signs) =>
  writeLogCsv(
    logs.map(({ signNames = [], ...log }) => ({ ...log, signs: signNames })),
    signs.map(({ name }) => ({ id: name, name })),
  );

const previewOf = (logs, signs, source) => ({
  found: {
    first: logs[0]?.day ?? null,
    last: logs.at(-1)?.day ?? null,
  },
  // Confirming with this in place of the file saves uploading gigabytes twice.
  ...(source === 'apple' && { csv: asCsv(logs, signs) }),
});

/**
 * `{source, logs, signs, skipped, ignoredColumns, warnings}`, and for a preview `found` and perhaps
 * `csv` or `sheet`; or a Problem if the file as a whole cannot be read.
 * @param upload `{fd, size, shape}`
 * @param choices `today`, and those of `readSheet` and `makeDayReader`
 */
export async function readLogs(upload, choices) {
  const book = new LogBook(choices.today);
  const read = await (READERS[upload.shape] ?? readLogSheet)(upload, book, choices);
  const logs = book.logs();
  const signs = signsIn(logs);
  return {
    ignoredColumns: [],
    ...read,
    logs,
    signs,
    skipped: book.skipped.list,
    warnings: warningsAbout(logs),
    ...(choices.preview && previewOf(logs, signs, read.source)),
  };
}
