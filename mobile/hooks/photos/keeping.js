/** Taking photos out of the app: one as a file, all as an archive, or a year as a printed album. */
import { dateToDay } from '@couple-wallet/core/days';
import { Problem } from '@couple-wallet/core/problem';
import { useEffect } from 'react';
import { useTask } from '@/hooks/task';
import { saveFile } from '@/services/files';
import { saveArchive } from '@/services/photoArchive';
import { discardPrintedPage, printPage } from '@/services/printing';
import { appStore } from '@/store';
import { photoStore } from '@/store/photos';

/** Offers a photo to save or send on. */
export async function savePhoto(photo) {
  const name = `photo-${photo.id.slice(0, 8)}.jpg`;
  await saveFile({ name, type: 'image/jpeg', text: await photoStore.read(photo, 'picture') });
}

/** Saves every photo that this user may see as a zip. It needs the server. */
export const exportPhotos = () =>
  saveArchive(appStore, `photos-${dateToDay(new Date())}.zip`).catch((error) => {
    throw error instanceof Problem ? error : new Problem('export_failed', error.message);
  });

// A printed page on iOS cannot read the app's files, so its pictures are written into it.
function asDataAddress(buffer) {
  const characters = Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte));
  return `data:image/jpeg;base64,${btoa(characters.join(''))}`;
}

/**
 * Prints a page with photos. Offline, a thumbnail stands in for a picture, or else it is left out.
 * @param wanted each `{photo, size}`
 * @param pageWith gets the pictures' addresses by photo id, and gives what `printPage` takes
 */
async function printWithPhotos(wanted, pageWith) {
  const addresses = new Map();
  for (const { photo, size } of wanted) {
    if (addresses.has(photo.id)) continue;
    const bytes = await photoStore
      .read(photo, size)
      .catch(() => photoStore.read(photo, 'thumbnail'))
      .catch(() => null);
    if (bytes) addresses.set(photo.id, asDataAddress(bytes));
  }
  await printPage(pageWith(addresses));
}

/** `{busy, run}` for printing such a page, which is discarded when the caller leaves the screen. */
export function usePrinting(wanted, pageWith) {
  useEffect(() => discardPrintedPage, []);
  return useTask(() => printWithPhotos(wanted, pageWith));
}
