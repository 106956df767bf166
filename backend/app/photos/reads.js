/** Reading photos. A picture is given only to someone who may see its record. */
import { inOrder } from '@couple-wallet/core/photos/album';
import { Problem, notFound } from '@couple-wallet/core/problem';
import { readDate } from '../dates/reads.js';
import { findOne, readBy } from '../sync/reads.js';

/** The record of a photo that the member may see. */
export async function readPhoto(reader, member, id) {
  const photo = member.coupleId && (await findOne(reader, member, 'photos', id));
  if (!photo || photo.setAsideAt) throw notFound();
  return photo;
}

/** A photo's JPEG. `size` is 'picture' or 'thumbnail'. */
export async function readPicture(reader, member, id, size) {
  await readPhoto(reader, member, id);
  const file = await reader.db
    .selectFrom('photoFiles')
    .select(size)
    .where('feed', '=', member.coupleId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!file) throw new Problem('not_found', 'This photo has not been uploaded yet');
  return file[size];
}

/** The records of a date's photos, in their order. */
export async function readPhotosOf(reader, member, dateId) {
  const { id } = await readDate(reader, member, dateId);
  return inOrder(await readBy(reader, member, 'photos', 'dateEventId', [id]));
}
