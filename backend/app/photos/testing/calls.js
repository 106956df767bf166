/** A valid call to each route of photos, for the tests that try every route. */
import { SMALL_JPEG } from './pictures.js';

/** Adds a photo to the sample date, and returns its id by kind. */
export const save = async (user, ids) => ({
  photos: (await user.post(`/events/${ids.events}/photos`, SMALL_JPEG)).id,
});

export function calls(ids) {
  // Before the call that deletes the date, which would take its photo along.
  const [date, photo] = ['events', 'photos'].map((kind) => ({ kind, id: ids[kind], last: -1 }));
  return {
    'POST /events/:id/photos': { ...date, body: SMALL_JPEG },
    'GET /events/:id/photos': date,
    'GET /photos/export': { last: -1 },
    'GET /photos/:id': { ...photo, query: { size: 'thumbnail' } },
    'PUT /photos/:id': { ...photo, body: SMALL_JPEG },
    'DELETE /photos/:id': photo,
  };
}
