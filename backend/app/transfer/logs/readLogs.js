/** Reads a health file of any known kind into daily logs. */
import { MOST_STREAMED_BYTES } from '@couple-wallet/core/transfer/limits';
import { writeLogCsv } from '@couple-wallet/core/transfer/logCsv';
import { streamOf } from '../content.js';
import { refusal, tooLarge } from '../refusals.js';
import { filesInZip } from '../zip.js';
import { LogBook } from './LogBook.js';
import { readAppleHealth } from './readAppleHealth.js';
import { readJson } from './readJson.js';
import { readSheet } from './readSheet.js';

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
  text: readSheet,
  workbook() {
    throw refusal('file_workbook');
  },
};

const previewOf = (logs, source) => ({
  found: {
    first: logs[0]?.day ?? null,
    last: logs.at(-1)?.day ?? null,
    starts: logs.filter(({ periodFlag }) => periodFlag === 'start').map(({ day }) => day),
    temperatures: logs.filter(({ basalTemp }) => basalTemp).length,
  },
  // Confirming with this in place of the file saves uploading gigabytes twice.
  ...(source === 'apple' && { csv: writeLogCsv(logs) }),
});

/**
 * `{source, logs, skipped, ignoredColumns}`, and for a preview `found` and perhaps `csv`; or a
 * Problem if the file as a whole cannot be read.
 * @param upload `{fd, size, shape}`
 */
export async function readLogs(upload, { today, order, preview }) {
  const book = new LogBook(today);
  const { source, ignoredColumns = [] } = await READERS[upload.shape](upload, book, order);
  const logs = book.logs();
  const skipped = book.skipped.list;
  return { source, logs, skipped, ignoredColumns, ...(preview && previewOf(logs, source)) };
}
