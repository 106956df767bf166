/** Files in a browser: the file chooser, an upload that the browser streams, and a download. */
import { getDocumentAsync } from 'expo-document-picker';

// Safari reads a download's address some time after the click.
const DOWNLOAD_LIFETIME_MS = 60_000;

/** Asks for one file of any type: `{name, size, source}`, or null if none was chosen. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled || assets.length === 0) return null;
  const [{ name, size, file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return { name, size, source: file };
}

/** A browser makes no copy of a picked file, so there is nothing to remove. */
export function releaseFile() {}

/** The axios options that send a picked file as a request's body, reporting progress from 0 to 1. */
export const fileAsBody = ({ source }, onProgress) => ({
  data: source,
  headers: { 'Content-Type': 'application/octet-stream' },
  onUploadProgress: ({ progress = 0 }) => onProgress(progress),
});

/** Downloads text as a file. */
export async function saveFile({ name, type, text }) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
}
