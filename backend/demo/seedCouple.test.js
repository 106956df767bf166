/** The sample couple, as the real server takes and reports it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/startServer.js';
import { SIZES, sampleRecords } from './sampleRecords.js';
import { seedSampleCouple } from './seedCouple.js';

for (const today of ['2027-01-01', '2028-02-29']) {
  test(`a year up to ${today} has its sizes, money left, a date to come and a prediction`, async (t) => {
    const server = await startServer({ now: `${today}T03:00:00Z` });
    t.after(() => server.close());
    const { b } = await seedSampleCouple(server.context);
    const partner = server.client((await server.stranger.post('/auth/login', b)).token);
    const all = async (kind) => (await partner.get(`/${kind}?limit=1000`)).items;
    const [expenses, events, logs] = await Promise.all(['expenses', 'events', 'logs'].map(all));

    const { days, ...sizes } = SIZES.year;
    const repeats = events.filter(({ repeat }) => repeat).length;
    assert.deepEqual(
      { expenses: expenses.length, dates: events.length, repeats, logs: logs.length },
      sizes,
    );
    assert.ok(expenses.every(({ on }) => on <= today));
    assert.ok(expenses.filter(({ dateEventId }) => dateEventId).length > 50);
    assert.ok(events.some(({ startDay }) => startDay > today));
    assert.ok((await partner.get('/balance')).balance > 0);
    const { prediction } = await partner.get('/prediction');
    assert.ok(prediction.basedOnCycles === 6 && prediction.nextPeriodStart > today);
  });
}

test('the records depend on the seed alone', () => {
  const couple = {
    coupleId: 'c',
    trackerId: 't',
    partnerId: 'p',
    timezone: 'UTC',
    today: '2027-03-10',
  };
  const [first, again, other] = [1, 1, 2].map((seed) => sampleRecords(couple, SIZES.month, seed));
  assert.deepEqual(first, again);
  assert.notDeepEqual(first, other);
});
