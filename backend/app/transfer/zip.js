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
 * Every file in a zip, as `{name, size, open}`. A stream from `open` fails if it grows past `size`,
 * so a size can be checked before unpacking.
 */
export async function entriesInZip({ fd }) {
  let zip, entries;
  try {
    zip = await promisify(yauzl.fromFd)(fd, { lazyEntries: true, decodeStrings: false });
    entries = await listEntries(zip);
  } catch (error) {
    throw damaged(error);
  }
  if (entries.some(({ entry }) => entry.isEncrypted())) throw refusal('file_locked');
  const openEntry = promisify(zip.openReadStream.bind(zip));
  return entries
    .filter(({ name }) => !name.startsWith('__MACOSX/'))
    .map(({ entry, name }) => ({
      name,
      size: entry.uncompressedSize,
      open: () => openEntry(entry),
    }));
}

// LibreOffice's and Numbers' own files are zips too.
const isWorkbook = (entries) =>
  entries.some(({ name }) => /^(xl\/|content\.xml$|Index\/Document\.iwa$)/.test(name));

/** The refusal of a zip that holds nothing to import as it is. */
export const whyNotReadable = (entries) =>
  refusal(isWorkbook(entries) ? 'file_workbook' : 'file_in_zip');

/** The files of a zip whose names match; it is refused if there are none. */
export async function filesInZip(upload, pattern) {
  const entries = await entriesInZip(upload);
  const wanted = entries.filter(({ name }) => pattern.test(name));
  if (wanted.length === 0 || isWorkbook(entries)) throw whyNotReadable(entries);
  return wanted;
}
