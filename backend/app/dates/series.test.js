/** Changing a series through the API, and through the plain writes that format 1 queued. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COPIED_AT } from '@couple-wallet/core/calendar/storedDates';
import { derivedId, occurrenceId } from '@couple-wallet/core/records/ids';
import { onEachEngine, refused } from '../../testing/onEachEngine.js';

const evening = (day) => `2027-${day}T10:00:00.000Z`;

onEachEngine('series', (server) => {
  async function saturdays(more) {
    const { a, b, categories } = await server.linkCouple();
    const film = { title: 'Film', startsAt: evening('10-02'), repeat: 'FREQ=WEEKLY;BYDAY=SA' };
    const { id } = await a.post('/events', { ...film, ...more });
    const list = async () => (await b.get('/events?from=2027-09-25&to=2027-11-07')).items;
    return {
      ...{ a, b, id, list },
      path: (day) => `/events/${occurrenceId(id, `2027-${day}`)}`,
      days: async () => (await list()).map(({ startsAt }) => startsAt.slice(5, 10)).join(' '),
      spend: (dateEventId) =>
        b.post('/expenses', {
          amount: 800,
          on: '2027-03-06',
          categoryId: categories.dates,
          dateEventId,
        }),
    };
  }

  test('a move for the following keeps skips, costs and ids with their places', async () => {
    const { a, b, id, path, days, spend } = await saturdays();
    await a.delete(path('10-16'));
    await b.patch(path('10-23'), { startsAt: evening('10-24') });
    await spend(occurrenceId(id, '2027-10-30'));
    const moved = await a.patch(`${path('10-09')}?scope=following`, { startsAt: evening('10-08') });
    assert.equal(moved.startsAt, evening('10-08'));
    assert.equal(await days(), '10-02 10-08 10-24 10-29 11-05');
    const { startsAt, total } = await b.get(path('10-30'));
    assert.deepEqual([startsAt, total], [evening('10-29'), 800]);
    assert.equal((await b.get(path('11-06'))).startsAt, evening('11-05'));
    await refused(b.get(path('10-16')), 404, 'not_found');
  });

  test('a scope reaches titles, rules and deletes, and a second, later end changes nothing', async () => {
    const { a, b, id, path, days, list } = await saturdays();
    await a.patch(`${path('10-23')}?scope=following`, { place: 'Home' });
    await b.patch(`${path('10-09')}?scope=all`, { title: 'Play' });
    await b.patch(`/events/${id}?scope=one`, { title: 'Premiere' });
    const words = (await list()).map(({ title, place }) => title + place);
    assert.equal(words.join(' '), 'Premiere Play Play PlayHome PlayHome PlayHome');
    await a.patch(`${path('10-16')}?scope=all`, { repeat: 'FREQ=WEEKLY;BYDAY=SA;COUNT=5' });
    assert.equal(await days(), '10-02 10-09 10-16 10-23 10-30');
    assert.ok((await a.delete(`${path('10-16')}?scope=following`)).deletedAt);
    await b.delete(`${path('10-30')}?scope=following`);
    assert.equal(await days(), '10-02 10-09');
    await b.delete(`${path('10-09')}?scope=all`);
    assert.equal(await days(), '');
  });

  /** Sends two writes that were both made offline, in each order of making and of arrival. */
  async function offlineInEveryOrder(writesOf, check) {
    const hoursAgo = (hours) => new Date(server.clock.now() - hours * 3_600_000).toISOString();
    for (const [firstIsLater, arrival] of [false, true].flatMap((later) => [
      [later, [0, 1]],
      [later, [1, 0]],
    ])) {
      const series = await saturdays({ updatedAt: hoursAgo(9) });
      const stamps = (firstIsLater ? [1, 2] : [2, 1]).map(hoursAgo);
      for (const at of arrival) {
        const [user, path, fields] = writesOf(series)[at];
        await user.patch(path, { ...fields, updatedAt: stamps[at] });
      }
      check(await series.list(), firstIsLater);
    }
  }

  test('a new day and a new time, both sent late, both hold', async () => {
    const late = (day) => `2027-${day}T12:00:00.000Z`;
    await offlineInEveryOrder(
      ({ a, b, path }) => [
        [a, `${path('10-16')}?scope=following`, { startsAt: evening('10-15') }],
        [b, `${path('10-23')}?scope=all`, { startsAt: late('10-23') }],
      ],
      (dates) =>
        assert.deepEqual(
          dates.map(({ startsAt }) => startsAt),
          ['10-02', '10-09', '10-15', '10-22', '10-29', '11-05'].map(late),
        ),
    );
  });

  test('the later of two places wins, also on the occurrence that the earlier was sent to', async () => {
    await offlineInEveryOrder(
      ({ a, b, path }) => [
        [a, `${path('10-02')}?scope=all`, { place: 'A' }],
        [b, `${path('10-16')}?scope=following`, { place: 'B' }],
      ],
      (dates, firstIsLater) =>
        assert.equal(dates.map(({ place }) => place).join(''), firstIsLater ? 'AAAAAA' : 'AABBBB'),
    );
  });

  test('a move that was seen can be taken back, and a start alone keeps the length', async () => {
    const { a, b, path, list } = await saturdays({ endsAt: '2027-10-02T12:00:00Z' });
    await a.patch(`${path('10-09')}?scope=all`, { startsAt: evening('10-08') });
    await b.patch(`${path('10-09')}?scope=all`, { startsAt: evening('10-09') });
    const [{ startsAt, endsAt }] = await list();
    assert.deepEqual([startsAt, endsAt], [evening('10-02'), '2027-10-02T12:00:00.000Z']);

    const yearly = { title: 'Us', startDay: '2024-03-10', repeat: 'FREQ=YEARLY' };
    const { id } = await a.post('/events', yearly);
    await a.patch(`/events/${id}?scope=all`, { startDay: '2024-03-12' });
    const { items } = await b.get('/events?from=2027-03-01&to=2027-03-31');
    assert.deepEqual(
      items.map(({ startDay, endDay }) => [startDay, endDay]),
      [['2027-03-12', '2027-03-12']],
    );
  });

  test('a write with no fields undoes the delete of one occurrence', async () => {
    const { a, id, path, spend } = await saturdays();
    await spend(occurrenceId(id, '2027-10-09'));
    await a.delete(path('10-09'));
    await a.patch(path('10-09'), {});
    assert.equal((await a.get(path('10-09'))).total, 800);
  });

  test('a wrong scope, or wrong fields for one, are refused by name', async () => {
    const { a, path } = await saturdays();
    await refused(a.delete(`${path('10-09')}?scope=some`), 400, 'bad_value', 'scope');
    const all = (fields) => a.patch(`${path('10-09')}?scope=all`, fields);
    await refused(all({ repeat: 'FREQ=HOURLY' }), 400, 'repeat_too_frequent', 'repeat');
    await refused(all({ startsAt: null }), 400, 'required', 'startsAt');
    await refused(all({ who: derivedId('stranger') }), 400, 'unknown_reference', 'who');
    await refused(a.delete(`${path('10-10')}?scope=all`), 404, 'not_found');
  });

  test("new times sent to a series' own id move its occurrences' records too", async () => {
    const { a, id, path, days } = await saturdays({ repeat: 'FREQ=WEEKLY' });
    await a.delete(path('10-16'));
    await a.patch(path('10-23'), { place: 'Home' });
    await a.patch(`/events/${id}`, { startsAt: evening('10-01') });
    assert.equal(await days(), '10-01 10-08 10-22 10-29 11-05');
  });

  test('the writes that format 1 queued for a split and a move give what they showed', async () => {
    const { a, id, path, days, list, spend } = await saturdays();
    const copy = (day) => ({
      ...{ id: occurrenceId(id, `2027-${day}`), seriesId: id, occurrenceDay: `2027-${day}` },
      ...{
        title: 'Film',
        startsAt: evening(day),
        repeat: null,
        skipped: false,
        updatedAt: COPIED_AT,
      },
    });
    await a.post('/events', copy('10-16'));
    await spend(copy('10-16').id);
    await a.patch(`/events/${id}`, { repeat: 'FREQ=WEEKLY;BYDAY=SA;UNTIL=20271015T145959Z' });
    const fridays = { startsAt: evening('10-15'), repeat: 'FREQ=WEEKLY;BYDAY=FR' };
    const part = await a.post('/events', { title: 'Film', seriesId: id, ...fridays });
    await a.patch(path('10-16'), { startsAt: evening('10-15'), occurrenceDay: '2027-10-15' });
    assert.equal(await days(), '10-02 10-09 10-15 10-22 10-29 11-05');
    assert.equal((await a.get(`/events/${(await list())[2].id}`)).total, 800);

    await a.patch(`/events/${part.id}`, {
      startsAt: evening('10-14'),
      repeat: 'FREQ=WEEKLY;BYDAY=TH',
    });
    await a.post('/events', copy('10-28'));
    await a.patch(path('10-28'), { skipped: true });
    assert.equal(await days(), '10-02 10-09 10-14 10-21 11-04');
  });
});
