/** Files on a phone: the system's picker, an upload straight from disk, and the share sheet. */
import axios, { AxiosHeaders } from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORTS, removeFileCopies } from './fileCopies';

/** Asks for one file of any type: `{name, size, source}`, or null if none was chosen. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const source = new File(assets[0].uri);
  return { name: assets[0].name, size: source.size, source };
}

/** Removes the picker's copy of a file, which may hold a whole health history. */
export function releaseFile({ source }) {
  if (source.exists) source.delete();
}

/** The axios options that send a picked file as a request's body, reporting progress from 0 to 1. */
export function fileAsBody({ source }, onProgress) {
  // XMLHttpRequest on iOS would first read the whole file into memory.
  async function adapter(config) {
    const { status, headers, body } = await source.upload(axios.getUri(config), {
      headers: { ...config.headers.toJSON(true), 'Content-Type': 'application/octet-stream' },
      // iOS's default, a background session, waits for days for a server that cannot be reached.
      sessionType: 'foreground',
      signal: config.signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    const named = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
    return { status, headers: new AxiosHeaders(Object.fromEntries(named)), data: body, config };
  }
  return { adapter };
}

/**
 * Offers text as a file to save or send on. Android's receiving app may read it much later, so it
 * stays until the next export or sign-out.
 */
export async function saveFile({ name, type, text }) {
  removeFileCopies([EXPORTS]);
  const folder = new Directory(Paths.cache, EXPORTS);
  folder.create();
  const file = new File(folder, name);
  file.create();
  await file.write(text);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
