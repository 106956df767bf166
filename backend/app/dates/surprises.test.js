/** What the partner can learn of a surprise, and do to it, by every route. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine, readChanges, refused } from '../../testing/onEachEngine.js';

const HOUR = 3_600_000;
const SECRETS = {
  ...{
    title: 'Secret cruise',
    place: 'Secret pier',
    memo: 'Secret memo',
    emoji: '🛳️',
    budget: 54_321,
  },
  checklist: [{ text: 'Secret ring', done: false }],
};
const LEAK = /Secret|🛳|"budget":54321/;

onEachEngine('surprises', (server) => {
  const inHours = (hours) => new Date(server.clock.now() + hours * HOUR).toISOString();
  const dayIn = (days) => inHours(days * 24).slice(0, 10);
  const pass = (hours) => server.clock.set(inHours(hours));

  /** Everything about dates that a user can read. */
  async function everything(user) {
    const paths = [
      '/events',
      `/events?from=${dayIn(-30)}&to=${dayIn(30)}`,
      '/events/export',
      '/me/export',
    ];
    return JSON.stringify([
      await readChanges(user),
      ...(await Promise.all(paths.map((path) => user.get(path)))),
    ]);
  }

  async function cruise() {
    const couple = await server.linkCouple();
    const times = { startsAt: inHours(48), endsAt: inHours(50) };
    const { id } = await couple.a.post('/events', { ...SECRETS, ...times, surprise: true });
    return { ...couple, id, times, path: `/events/${id}` };
  }

  async function secretTrip() {
    const couple = await server.linkCouple();
    const trip = await couple.a.post('/events', {
      ...SECRETS,
      startDay: dayIn(5),
      endDay: dayIn(7),
      surprise: true,
    });
    const part = await couple.a.post('/events', {
      title: 'Secret temple',
      startDay: dayIn(6),
      tripId: trip.id,
    });
    return { ...couple, trip, part, path: `/events/${trip.id}`, partPath: `/events/${part.id}` };
  }

  test('the partner reads only its time, until its planner reveals it', async () => {
    const { a, b, path, times } = await cruise();
    const { title, startsAt, withheld } = await b.get(path);
    assert.deepEqual([title, startsAt, withheld], ['A surprise', times.startsAt, true]);
    assert.doesNotMatch(await everything(b), LEAK);
    assert.equal((await a.get(path)).title, SECRETS.title);
    const { cursor } = await readChanges(b);
    await a.patch(path, { surprise: false });
    assert.equal((await readChanges(b, cursor)).changes[0].record.memo, SECRETS.memo);
    await refused(a.patch(path, { surprise: true }), 400, 'surprise_too_late', 'surprise');
  });

  test('the partner can move it, delete it and undo that, and no reply gives it away', async () => {
    const { a, b, id, path } = await cruise();
    const replies = [
      await b.patch(path, {
        ...(await b.get(path)),
        updatedAt: undefined,
        startsAt: inHours(-9),
        endsAt: inHours(-8),
      }),
      await b.patch(`${path}?scope=all`, { startsAt: inHours(-10) }),
      await b.delete(path),
      await everything(b),
      await b.patch(path, {}),
      await b.post('/events', { id }),
      await everything(b),
    ];
    assert.doesNotMatch(JSON.stringify(replies), LEAK);
    const { title, startsAt } = await a.get(path);
    assert.ok(title === SECRETS.title && startsAt < inHours(-9));
  });

  test('the partner cannot reveal it, write in it, add to it or make it repeat', async () => {
    const { b, id, path } = await cruise();
    await refused(b.patch(path, { surprise: false }), 403, 'surprise_hidden', 'surprise');
    await refused(b.post('/events', { id, title: 'Mine' }), 403, 'surprise_hidden', 'title');
    await refused(
      b.post('/events', { title: 'Mine', tripId: id }),
      403,
      'surprise_hidden',
      'tripId',
    );
    await refused(b.patch(path, { repeat: 'FREQ=DAILY' }), 400, 'surprise_repeats', 'surprise');
    await refused(
      b.patch(`${path}?scope=all`, { repeat: 'FREQ=DAILY' }),
      400,
      'surprise_repeats',
      'surprise',
    );
    const weekly = { title: 'Run', startDay: dayIn(1), repeat: 'FREQ=WEEKLY', surprise: true };
    await refused(b.post('/events', weekly), 400, 'surprise_repeats', 'surprise');
  });

  test('it is revealed once the end that its planner set has passed', async () => {
    const { a, b, path } = await cruise();
    await a.patch(path, { startsAt: inHours(72), endsAt: inHours(74) });
    await b.patch(path, { startsAt: inHours(1), endsAt: inHours(2) });
    await pass(73);
    assert.doesNotMatch(await everything(b), LEAK);
    await pass(2);
    const { title, surprise } = await b.get(path);
    assert.deepEqual([title, surprise], [SECRETS.title, false]);
  });

  test('a surprise trip hides its parts, which move with it and are revealed with it', async () => {
    const { a, b, part, path, partPath, categories } = await secretTrip();
    assert.doesNotMatch(await everything(b), new RegExp(`Secret|${part.id}`));
    await refused(b.get(partPath), 404, 'not_found');
    await refused(b.patch(partPath, {}), 404, 'not_found');
    for (const query of ['', '?scope=all'])
      await refused(b.delete(partPath + query), 404, 'not_found');
    const tickets = {
      amount: 900,
      on: dayIn(0),
      categoryId: categories.dates,
      dateEventId: part.id,
    };
    await b.patch(`/expenses/${(await a.post('/expenses', tickets)).id}`, { amount: 1200 });
    await b.patch(path, { startDay: dayIn(12), endDay: dayIn(14) });
    assert.equal((await a.get(partPath)).startDay, dayIn(13));
    await a.patch(path, { surprise: false });
    assert.equal((await b.get(partPath)).title, 'Secret temple');
    const { total, tripTotal } = await b.get(path);
    assert.deepEqual([total, tripTotal], [0, 1200]);
  });

  test('deleting a surprise trip, or taking a part out of it, reveals nothing', async () => {
    const { a, b, trip, path, partPath } = await secretTrip();
    await b.delete(path);
    const late = await a.post('/events', {
      title: 'Secret inn',
      startDay: dayIn(5),
      tripId: trip.id,
    });
    assert.doesNotMatch(await everything(b), LEAK);
    await a.patch(partPath, { rating: 5 });
    for (const query of ['', '?scope=all']) {
      await refused(
        a.patch(partPath + query, { repeat: 'FREQ=DAILY' }),
        400,
        'surprise_repeats',
        'surprise',
      );
    }
    await b.patch(path, {});
    await a.patch(partPath, { tripId: null });
    assert.doesNotMatch(await everything(b), LEAK);
    assert.equal((await b.get(partPath)).title, 'A surprise');
    await pass(9 * 24);
    assert.equal((await b.get(`/events/${late.id}`)).tripId, trip.id);
  });

  test("a date that joins a surprise trip leaves the partner's phone, unless it is theirs", async () => {
    const { a, b, trip } = await secretTrip();
    const [mine, theirs] = await Promise.all(
      [a, b].map((user) => user.post('/events', { title: 'Lunch' })),
    );
    await refused(
      a.patch(`/events/${theirs.id}`, { tripId: trip.id }),
      400,
      'surprise_too_late',
      'tripId',
    );
    const { cursor } = await readChanges(b);
    await a.patch(`/events/${mine.id}`, { tripId: trip.id, memo: 'Secret' });
    const { changes } = await readChanges(b, cursor);
    assert.deepEqual(
      changes.map(({ id }) => id),
      [mine.id],
    );
    assert.doesNotMatch(JSON.stringify(changes), /Secret|Lunch/);
  });
});
