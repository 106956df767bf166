/** Adding, reordering and deleting a date's photos. All of it works offline. */
import { PHOTO_LIMITS } from '@couple-wallet/core/photos/limits';
import { Problem } from '@couple-wallet/core/problem';
import { readRecordsBy } from '@/hooks/records';
import { showProblem, showUndo, tellIfRefused } from '@/hooks/toasts';
import { deleteRecord, newId, saveOrThrow, saveRecord } from '@/hooks/writes';
import { t } from '@/locales';
import { pickPhotos } from '@/services/photoPicker';
import { shrinkPhoto } from '@/services/photoShrinking';
import { photoStore } from '@/store/photos';

const positionsOn = (dateId) =>
  readRecordsBy('photos', 'dateEventId', dateId).map(({ position }) => position);

const refuseAs = (code) => (error) => {
  throw error instanceof Problem ? error : new Problem(code, error.message);
};

async function addPhoto(dateEventId, picked) {
  const id = newId();
  const sizes = await shrinkPhoto(picked).catch(refuseAs('not_a_picture'));
  await photoStore.keep(id, sizes).catch(refuseAs('storage_full'));
  await saveOrThrow([{ kind: 'photos', id, values: { dateEventId } }]);
}

/**
 * Asks for photos and adds them to a date. One that fails is reported, and the rest still go in.
 * @param source 'library' or 'camera'
 */
export async function addPhotos(dateId, source) {
  const room = PHOTO_LIMITS.perDate - positionsOn(dateId).length;
  const picked = await pickPhotos(source, room).catch(refuseAs('not_a_picture'));
  for (const each of picked) await addPhoto(dateId, each).catch(showProblem);
}

/** Puts a photo first among its date's. */
export async function makeCover({ id, dateEventId }) {
  const position = Math.min(...positionsOn(dateEventId)) - 1;
  tellIfRefused(await saveRecord('photos', id, { position }));
}

/** Deletes a photo for both partners, and offers Undo. */
export const deletePhoto = ({ id }) =>
  deleteRecord('photos', id).then((undo) => showUndo(t('photos.deleted'), undo), showProblem);
