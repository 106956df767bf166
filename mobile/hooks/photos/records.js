/** Reading photos' records. Home imports this, so it brings no pictures with it. */
import { useAppState, useRecordsBy } from '@/hooks/records';

/** A date's photos, in no order. */
export const usePhotosOf = (dateId) => useRecordsBy('photos', 'dateEventId', dateId);

/** How many photos that this user added have yet to reach the server. */
export const useUnsentPhotos = () =>
  useAppState(
    ({ tables, me }) =>
      tables.photos.by('waiting', 'yes').filter(({ createdBy }) => createdBy === me.user.id).length,
  );
