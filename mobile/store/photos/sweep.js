/** Clears a device of pictures that it no longer needs. */
import { createdAtOf } from '@couple-wallet/core/records/merge';

const FOLDERS = ['unsent', 'thumbnail', 'picture'];
const PICTURES_KEPT = 200;

const idsOf = (photos) => photos.map(({ id }) => id);

/** By folder, the ids of the files to keep. A restored server may ask for the newest in full. */
function wantedFiles(tables) {
  const photos = [...tables.photos.all()].sort((a, b) =>
    createdAtOf(a) < createdAtOf(b) ? 1 : -1,
  );
  return {
    unsent: idsOf(photos),
    thumbnail: idsOf(photos),
    picture: idsOf(photos.filter(({ bytes }, at) => !bytes || at < PICTURES_KEPT)),
  };
}

/**
 * Removes the files of photos that are gone, and the full size of older ones. It spares what may be
 * an only copy: a photo in "Needs a look", and all of them while a lost couple's records are kept.
 * @param added the ids of photos added since launch, which may have no record yet
 */
export async function sweepFiles({ files, added }, appState) {
  const held = await Promise.all(FOLDERS.map((folder) => files.ids(folder)));
  const { complete, tables, lostCopies } = appState.getState();
  if (!complete || lostCopies.length > 0) return;
  const wanted = wantedFiles(tables);
  const spared = [...added, ...tables.keptChanges.all().map(({ recordId }) => recordId)];
  for (const [at, folder] of FOLDERS.entries()) {
    const kept = new Set([...wanted[folder], ...spared]);
    for (const id of held[at]) if (!kept.has(id)) await files.remove(folder, id);
  }
}
