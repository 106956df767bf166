/** Photos: uploading a picture, fetching it, listing a date's, deleting one, and exporting all. */
import { id } from '@couple-wallet/core/fields';
import { PHOTO_LIMITS, PHOTO_SIZES } from '@couple-wallet/core/photos/limits';
import { Problem } from '@couple-wallet/core/problem';
import * as z from 'zod/mini';
import { readDate } from '../dates/reads.js';
import * as replies from '../http/replies.js';
import { writeHeaders, writerOf } from '../http/session.js';
import { readerOf } from '../sync/reads.js';
import { idIn } from '../sync/recordRoutes.js';
import { writeRecord } from '../sync/writes.js';
import { archivePhotos } from './archive.js';
import { preparePicture, tooLarge } from './pictures.js';
import { readPhoto, readPhotosOf, readPicture } from './reads.js';
import { addPhoto, fillPhoto } from './writes.js';

/** A hook that turns a user's further uploads away before their bodies are read into memory. */
function limitUploads() {
  const underWay = new Map();
  return async ({ userId }, reply) => {
    const count = underWay.get(userId) ?? 0;
    if (count >= PHOTO_LIMITS.uploadsAtOnce) {
      const message = `Upload at most ${PHOTO_LIMITS.uploadsAtOnce} photos at once`;
      throw new Problem('too_many_requests', message, { params: { retryAfter: 1 } });
    }
    underWay.set(userId, count + 1);
    reply.raw.once('close', () => {
      underWay.set(userId, underWay.get(userId) - 1);
      if (underWay.get(userId) === 0) underWay.delete(userId);
    });
  };
}

const describe = (summary, schema) => ({ schema: { summary, tags: ['photos'], ...schema } });

async function uploadRoutes(app, context) {
  const reader = readerOf(context);
  // A picture is known by its content, whatever it is labelled.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes));
  app.addHook('onRequest', limitUploads());
  app.setErrorHandler((error) => {
    throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? tooLarge() : error;
  });

  const uploading = (summary) => ({
    bodyLimit: PHOTO_LIMITS.uploadBytes,
    ...describe(summary, {
      description: "The body is the picture's bytes, as application/octet-stream.",
      headers: writeHeaders,
      returns: z.object({ id }),
    }),
  });

  app.post('/events/:id/photos', uploading('Add a photo to a date'), async (request) => {
    const date = await readDate(reader, request.member, idIn(request));
    const sizes = await preparePicture(request.body);
    return { id: await addPhoto(context, writerOf(request), date.id, sizes) };
  });

  app.put('/photos/:id', uploading("Upload the picture of a photo's record"), async (request) => {
    const photo = await readPhoto(reader, request.member, idIn(request));
    const sizes = await preparePicture(request.body);
    return { id: await fillPhoto(context, writerOf(request), photo.id, sizes) };
  });
}

export async function photoRoutes(app, context) {
  const reader = readerOf(context);
  const definition = context.rules.kinds.photos;
  app.register(uploadRoutes, context);

  const listing = describe("A date's photos", { returns: replies.page(definition) });
  app.get('/events/:id/photos', listing, async (request) => ({
    items: await readPhotosOf(reader, request.member, idIn(request)),
    next: null,
  }));

  const fetching = describe("A photo's picture", {
    querystring: z.object({ size: z.optional(z.enum(Object.keys(PHOTO_SIZES))) }),
    produces: ['image/jpeg'],
    returns: z.string(),
  });
  app.get('/photos/:id', fetching, async (request, reply) => {
    const { size = 'picture' } = request.query;
    const picture = await readPicture(reader, request.member, idIn(request), size);
    return reply.type('image/jpeg').send(picture);
  });

  const removal = describe('Delete', {
    headers: writeHeaders,
    returns: replies.record(definition),
  });
  app.delete('/photos/:id', removal, async (request) =>
    writeRecord(context, writerOf(request), {
      kind: 'photos',
      action: 'delete',
      id: idIn(request),
    }),
  );

  const exporting = describe("The couple's photos as a zip", {
    produces: ['application/zip'],
    returns: z.string(),
  });
  app.get('/photos/export', exporting, async ({ member }, reply) => {
    const zip = await archivePhotos(reader, member);
    return reply
      .header('Content-Disposition', 'attachment; filename="photos.zip"')
      .type('application/zip')
      .send(zip);
  });
}
