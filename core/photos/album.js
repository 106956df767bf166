/** The order of a date's photos, and the pick of a year's dates for its album. */
import { spanOf } from '../calendar/when.js';
import { monthOf } from '../days.js';

/** How many of a date's photos the album shows. */
export const PHOTOS_AN_ENTRY = 3;
const DATES_A_MONTH = 3;
const COVER_PHOTOS = 5;

/** A date's photos as they are shown. The first is its cover. */
export const inOrder = (photos) =>
  [...photos].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));

const worthOf = ({ date, photos }) =>
  Number(photos.length > 0) * 10 + (date.rating ?? 3) * 2 + Number(Boolean(date.memory));

/** The `count` entries most worth keeping, still in their order. */
function best(entries, count) {
  const chosen = [...entries].sort((a, b) => worthOf(b) - worthOf(a)).slice(0, count);
  return entries.filter((entry) => chosen.includes(entry));
}

/**
 * `{cover, months}`. Each month is `{month, entries: [{date, photos}]}`, with its best
 * dates among those that have photos or a memory. `cover` has one photo of each of the best months.
 * @param dates a year's, earliest first
 * @param allPhotos those of these dates
 */
export function albumOf(dates, allPhotos, zone) {
  const photosOf = (id) => allPhotos.filter(({ dateEventId }) => dateEventId === id);
  const entries = dates
    .map((date) => ({ date, photos: inOrder(photosOf(date.id)) }))
    .filter(({ date, photos }) => photos.length > 0 || date.memory);
  const monthOfEntry = ({ date }) => monthOf(spanOf(date, zone).first);
  const months = [...new Set(entries.map(monthOfEntry))].map((month) => ({
    month,
    entries: best(
      entries.filter((entry) => monthOfEntry(entry) === month),
      DATES_A_MONTH,
    ),
  }));
  const pictured = months
    .flatMap((month) => best(month.entries, 1))
    .filter(({ photos }) => photos.length > 0);
  return {
    cover: best(pictured, COVER_PHOTOS).map(({ photos }) => photos[0]),
    months,
  };
}
