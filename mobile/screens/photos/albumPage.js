/** The year's review as pages to print or save as a PDF. Every value is escaped. */
import { spanOf } from '@couple-wallet/core/calendar/when';
import { formatYen } from '@couple-wallet/core/money';
import { PHOTOS_AN_ENTRY } from '@couple-wallet/core/photos/album';
import { escape } from 'html-escaper';
import { PALETTES } from '@/constants/palette';
import { joined } from '@/locales/formats';
import { fullTitle } from '../dates/wording';

const { text: ink, muted, divider, inks } = PALETTES.light;
const CSS = `
@page { margin: 16mm; }
body { margin: 0; font: 10.5pt/1.45 system-ui, sans-serif; color: ${ink}; overflow-wrap: anywhere; }
header { text-align: center; break-after: page; }
h1 { margin: 8mm 0 0; font-size: 44pt; line-height: 1.1; color: ${inks.blue}; }
header h2 { margin: 1mm 0 7mm; border: 0; color: ${ink}; }
h2 { margin: 7mm 0 3mm; font-size: 16pt; color: ${inks.blue}; border-bottom: 1pt solid ${divider}; break-after: avoid; }
h3, p { margin: 0; }
h3 { font-size: 12pt; }
small { font-size: 9.5pt; color: ${muted}; }
article { margin-bottom: 6mm; break-inside: avoid; }
article p { white-space: pre-wrap; }
figure { margin: 2mm 0; display: grid; grid-template-columns: repeat(3, 1fr); gap: 2mm; }
img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; border-radius: 2mm; }
header figure { margin-bottom: 7mm; grid-template-columns: repeat(4, 1fr); }
header img:first-child { grid-column: 1 / -1; aspect-ratio: 16 / 10; }
header h3 { margin-bottom: 2mm; font-size: 16pt; }`;

const leaf = (tag) => (text) => (text ? `<${tag}>${escape(String(text))}</${tag}>` : '');
const [h1, h2, h3, p, small] = ['h1', 'h2', 'h3', 'p', 'small'].map(leaf);

/** The photos that the pages show, each `{photo, size}`. Only the first is printed large. */
export const printedPhotos = ({ cover, months }) =>
  [
    ...cover,
    ...months.flatMap(({ entries }) =>
      entries.flatMap(({ photos }) => photos.slice(0, PHOTOS_AN_ENTRY)),
    ),
  ].map((photo, at) => ({ photo, size: at === 0 ? 'picture' : 'thumbnail' }));

/** What `printPage` takes. `addresses` has, by photo id, the pictures that could be had. */
export function albumPage(words, { year, names, review, album, zone }, addresses) {
  const { t, language, formatMonth, formatDay } = words;
  const figure = (photos) => {
    const found = photos.flatMap(({ id }) => addresses.get(id) ?? []);
    return `<figure>${found.map((address) => `<img alt="" src="${address}">`).join('')}</figure>`;
  };
  const article = ({ date, photos }) => {
    const day = formatDay(spanOf(date, zone).first, 'weekday');
    const parts = [
      h3(fullTitle(date, words)),
      small(joined(day, date.place, '★'.repeat(date.rating ?? 0))),
      figure(photos.slice(0, PHOTOS_AN_ENTRY)),
      p(date.memory),
    ];
    return `<article>${parts.join('')}</article>`;
  };
  const fact = (name, value) => value && p(t('photos.review.fact', { name, value }));
  const cover = [
    h1(year),
    h2(t('photos.review.couple', { first: names[0], second: names[1] })),
    figure(album.cover),
    h3(t('dates.dateCount', { count: review.count })),
    fact(t('dates.spentInAll'), review.total > 0 && formatYen(review.total)),
    fact(t('dates.bestRated'), review.best && fullTitle(review.best, words)),
    fact(t('dates.favouritePlaces'), joined(...review.places.map(({ place }) => place))),
  ];
  const months = album.months.map(
    ({ month, entries }) => h2(formatMonth(month, 'long')) + entries.map(article).join(''),
  );
  const body = `<header>${cover.filter(Boolean).join('')}</header>${months.join('')}`;
  return { language, css: CSS, body };
}
