/** A couple's photos as a zip with a folder for each date, read one picture at a time. */
import { Readable } from 'node:stream';
import { ownDayOf, isIdea } from '@couple-wallet/core/calendar/when';
import { inOrder } from '@couple-wallet/core/photos/album';
import { createdAtOf } from '@couple-wallet/core/records/merge';
import { cached } from '@couple-wallet/core/values';
import { ZipFile } from 'yazl';
import { readBy, readOne } from '../sync/reads.js';
import { readPicture } from './reads.js';

// What some system does not allow in a name, or would read as a path.
const UNSAFE = /[\p{C}\\/:*?"<>|]|[. ]+$/gu;
const LONGEST_TITLE = 40;

function folderOf(date) {
  const title = [...date.title].slice(0, LONGEST_TITLE).join('').replace(UNSAFE, '_');
  return `${isIdea(date) ? 'Idea' : ownDayOf(date)} ${title}`;
}

/** A stream of the zip, with every uploaded photo that the member may see. */
export async function archivePhotos(reader, member) {
  const photos = await readBy(reader, member, 'photos', 'inCalendar', ['yes']);
  const zip = new ZipFile();
  const dates = new Map();
  // Two dates of one day and title share a folder, so photos are numbered by folder.
  const counts = new Map();
  for (const photo of inOrder(photos.filter(({ bytes }) => bytes))) {
    const { id, dateEventId } = photo;
    const folder = folderOf(
      await cached(dates, dateEventId, () => readOne(reader, member, 'events', dateEventId)),
    );
    const number = (counts.get(folder.toLowerCase()) ?? 0) + 1;
    counts.set(folder.toLowerCase(), number);
    const options = { compress: false, mtime: new Date(createdAtOf(photo)) };
    zip.addReadStreamLazy(`${folder}/${number}.jpg`, options, (done) =>
      readPicture(reader, member, id, 'picture').then(
        (picture) => done(null, Readable.from([picture])),
        done,
      ),
    );
  }
  zip.on('error', (error) => zip.outputStream.destroy(error));
  zip.end();
  return zip.outputStream;
}
