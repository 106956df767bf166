/** What gets into a year's album. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { albumOf } from './album.js';

const date = (id, startDay, rest) => ({ id, startDay, endDay: startDay, ...rest });
const photo = (dateEventId, position = 1) => ({
  id: `${dateEventId}${position}`,
  dateEventId,
  position,
});
const idsOf = (records) => records.map(({ id }) => id);

test('a month keeps its three best dates in order, and one with nothing to show is left out', () => {
  const dates = [
    date('words', '2026-03-01', { memory: 'Rain', rating: 5 }),
    date('plain', '2026-03-02'),
    date('poor', '2026-03-03', { rating: 1 }),
    date('great', '2026-03-04', { rating: 5 }),
    date('bare', '2026-04-01', { rating: 5 }),
    date('note', '2026-05-01', { memory: 'Tea' }),
  ];
  const photos = [photo('plain'), photo('poor'), photo('great', 2), photo('great', -1)];
  const { months, cover } = albumOf(dates, photos, 'UTC');
  assert.deepEqual(
    months.map(({ month, entries }) => [month, entries.map((entry) => entry.date.id)]),
    [
      ['2026-03', ['plain', 'poor', 'great']],
      ['2026-05', ['note']],
    ],
  );
  assert.deepEqual(idsOf(cover), ['great-1']);
});

test('the cover has the five best months', () => {
  const dates = [2, 5, 1, 4, 4, 3, 5].map((rating, at) =>
    date(`m${at}-`, `2026-0${at + 1}-10`, { rating }),
  );
  const { cover } = albumOf(
    dates,
    idsOf(dates).map((id) => photo(id)),
    'UTC',
  );
  assert.deepEqual(idsOf(cover), ['m1-1', 'm3-1', 'm4-1', 'm5-1', 'm6-1']);
});
