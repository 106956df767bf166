import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { ENGINES, administer, createPlace } from '../../testing/databases.js';
import { DAY_MS, NOW, dumpDatabase, holdPoll, refused } from '../../testing/onEachEngine.js';
import { createClock, startServer } from '../../testing/startServer.js';
import { runUpkeep } from '../upkeep.js';
import { openDatabase } from './openDatabase.js';

const DEPOSIT = { amount: 1000, on: '2027-03-01', note: 'rent' };

for (const engine of ENGINES) {
  test(`a database from a newer release is refused on ${engine}`, async (t) => {
    const place = await createPlace(engine);
    t.after(place.remove);
    const database = await openDatabase(place);
    await database.transact((tx) =>
      tx.insertInto('kysely_migration').values({ name: '999-future', timestamp: NOW }).execute(),
    );
    await database.close();
    await assert.rejects(openDatabase(place), { code: 'newer_database' });
  });
}

test('a long SQLite transaction neither holds up reads nor shows through', async (t) => {
  const server = await startServer({ engine: 'sqlite' });
  t.after(() => server.close());
  const { a } = await server.linkCouple();
  await server.database.transact(async (tx) => {
    await tx.updateTable('feeds').set({ totals: '{"balance":5}' }).execute();
    assert.equal((await a.get('/balance')).balance, 0);
  });
});

describe('two servers on one PostgreSQL', { skip: !ENGINES.includes('postgres') }, () => {
  async function startTwo(t) {
    const place = await createPlace('postgres');
    const clock = createClock(NOW);
    // Started together, so that both try to migrate.
    const [one, two] = await Promise.all([1, 2].map(() => startServer({ place, clock })));
    t.after(async () => {
      await Promise.all([one.close(), two.close()]);
      await place.remove();
    });
    const { a, b } = await one.linkCouple();
    return { place, one, two, a, b: two.client(b.token) };
  }

  async function assertWakes({ two, a, b }) {
    const { answer } = await holdPoll(two, b);
    const { id } = await a.post('/deposits', DEPOSIT);
    assert.equal((await answer).body.changes[0].id, id);
  }

  const connections = 'from pg_stat_activity where datname = $1';
  const listeners = `${connections} and query like 'listen%' and state = 'idle'`;
  const drop = (place, which) =>
    administer(`select pg_terminate_backend(pid, 5000) ${which}`, [place.name]);

  async function untilListening(place) {
    while ((await administer(`select 1 ${listeners}`, [place.name])).rowCount < 2) await pause(50);
  }

  test('share their migrations, wake-ups, throttling and purge', async (t) => {
    const pair = await startTwo(t);
    const { one, two, a } = pair;
    await assertWakes(pair);

    const guess = { email: a.email, password: 'not the password' };
    const guesses = Array.from({ length: 12 }, (_, index) =>
      [one, two][index % 2].stranger.call('POST', '/auth/login', guess),
    );
    assert.equal((await Promise.all(guesses)).filter(({ status }) => status === 429).length, 2);

    const deleted = await a.post('/deposits', DEPOSIT);
    await a.delete(`/deposits/${deleted.id}`);
    await a.post('/couples/unlink');
    one.clock.advance(30 * DAY_MS);
    await Promise.all([one, two].map(({ context }) => runUpkeep(context)));
    assert.ok(!(await dumpDatabase(two)).includes('rent'));
  });

  test('recover from dropped listeners, and from losing the database', async (t) => {
    const pair = await startTwo(t);
    const { place, one, a, b } = pair;
    await drop(place, listeners);
    const { id } = await a.post('/deposits', DEPOSIT);
    assert.equal((await b.get('/changes')).changes.at(-1).id, id);
    await untilListening(place);
    await assertWakes(pair);

    await administer(`alter database ${place.name} allow_connections false`);
    await drop(place, connections);
    await refused(a.post('/deposits', DEPOSIT), 503, 'database_unavailable');
    await refused(one.stranger.get('/status'), 503, 'database_unavailable');
    await administer(`alter database ${place.name} allow_connections true`);
    await untilListening(place);
    await assertWakes(pair);
    assert.equal((await b.get('/balance')).balance, 3000);
  });
});
