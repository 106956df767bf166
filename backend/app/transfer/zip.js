/** Opens the files inside an uploaded zip. */
import { on } from 'node:events';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { damaged, refusal } from './refusals.js';

const MOST_ENTRIES = 100_000;

async function listEntries(zip) {
  const entries = [];
  const found = on(zip, 'entry', { close: ['end'] });
  zip.readEntry();
  for await (const [entry] of found) {
    entries.push({ entry, name: entry.fileName.toString() });
    if (entries.length > MOST_ENTRIES) throw new Error('too many files');
    zip.readEntry();
  }
  return entries;
}

/**
 * The files whose names match, each as `{size, open}`. A stream from `open` fails if it grows past
 * `size`, so a size can be checked before unpacking.
 */
export async function filesInZip({ fd }, pattern) {
  let zip, entries;
  try {
    zip = await promisify(yauzl.fromFd)(fd, { lazyEntries: true, decodeStrings: false });
    entries = await listEntries(zip);
  } catch (error) {
    throw damaged(error);
  }
  if (entries.some(({ entry }) => entry.isEncrypted())) throw refusal('file_locked');
  // Excel's, LibreOffice's and Numbers' own files are zips too.
  if (entries.some(({ name }) => /^(xl\/|content\.xml$|Index\/Document\.iwa$)/.test(name))) {
    throw refusal('file_workbook');
  }
  const wanted = entries.filter(({ name }) => pattern.test(name) && !name.startsWith('__MACOSX/'));
  if (wanted.length === 0) throw refusal('file_in_zip');
  const openEntry = promisify(zip.openReadStream.bind(zip));
  return wanted.map(({ entry }) => ({
    size: entry.uncompressedSize,
    open: () => openEntry(entry),
  }));
}
