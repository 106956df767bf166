/** Reads a health file of any known kind into daily logs. */
import { MOST_STREAMED_BYTES } from '@couple-wallet/core/transfer/limits';
import { bytesOf, streamOf } from '../content.js';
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
  json: (upload, book) => readJson(bytesOf(upload), book),
  text: (upload, book, order) => readSheet(bytesOf(upload), book, order),
  workbook() {
    throw refusal('file_workbook');
  },
};

/**
 * `{source, logs, skipped, ignoredColumns}`, or a Problem if the file as a whole cannot be read.
 * @param upload `{fd, size, shape}`
 */
export async function readLogs(upload, { today, order }) {
  const book = new LogBook(today);
  const { source, ignoredColumns = [] } = await READERS[upload.shape](upload, book, order);
  return { source, logs: book.logs(), skipped: book.skipped.list, ignoredColumns };
}
