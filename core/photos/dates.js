/** How photos follow their date. `records` is what a change gets. */

const photosOf = (records, id) => records.by('photos', 'dateEventId', id);

/** Whether a date has photos, and so is worth keeping when its series changes. */
export const hasPhotos = (records, id) => photosOf(records, id).length > 0;

/**
 * What a photo takes from its date's record or tombstone. Photos of a deleted date are only set
 * aside, since it may come back by a route that knows nothing of them: a later edit, or the
 * partner's Undo.
 */
export function fieldsFromDate(records, photo, event) {
  if (event && !event.deletedAt && !event.skipped) {
    return { hiddenBy: event.hiddenBy ?? null, setAsideAt: null };
  }
  return { setAsideAt: photo.setAsideAt ?? new Date(records.now).toISOString() };
}

/** Call it whenever a date is stored. */
export function photosFollowDate(records, event) {
  for (const photo of photosOf(records, event.id)) {
    records.follow('photos', photo.id, fieldsFromDate(records, photo, event));
  }
}
