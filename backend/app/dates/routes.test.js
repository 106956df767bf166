import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COPIED_AT } from '@couple-wallet/core/calendar/storedDates';
import { occurrenceId } from '@couple-wallet/core/records/ids';
import { contentOf } from '@couple-wallet/core/records/record';
import { minutesAgo, onEachEngine, readChanges, refused } from '../../testing/onEachEngine.js';

onEachEngine('dates', (server) => {
  async function dateWithExpenses() {
    const { a, b, categories } = await server.linkCouple();
    const { id } = await a.post('/events', { title: 'Aquarium', startsAt: '2027-03-06T01:00:00Z' });
    const spend = (amount) =>
      b.post('/expenses', {
        amount,
        on: '2027-03-06',
        categoryId: categories.dates,
        dateEventId: id,
        updatedAt: minutesAgo(9),
      });
    return { a, b, path: `/events/${id}`, spend, expenses: [await spend(3000), await spend(2200)] };
  }

  test('deleting a date unlinks its expenses without restamping them, and Undo relinks', async () => {
    const { a, b, path, expenses } = await dateWithExpenses();
    assert.equal((await a.get(path)).total, 5200);
    const { cursor } = await readChanges(b);
    await a.delete(path);
    const { changes } = await readChanges(b, cursor);
    for (const expense of expenses) {
      const { record } = changes.find(({ id }) => id === expense.id);
      assert.ok(record.revision > expense.revision);
      const { revision, followedAt } = record;
      const unlinked = { dateEventId: null, unlinkedFrom: expense.dateEventId };
      assert.deepEqual(record, { ...expense, ...unlinked, revision, followedAt });
    }
    await a.patch(path, {});
    assert.equal((await a.get(path)).total, 5200);
    assert.equal((await a.get('/balance')).balance, -5200);
  });

  test('Undo links what arrived or was edited meanwhile, but not what was unlinked', async () => {
    const { a, b, path, spend, expenses } = await dateWithExpenses();
    await a.delete(path);
    assert.equal((await spend(100)).dateEventId, null);
    await b.patch(`/expenses/${expenses[0].id}`, { amount: 4000 });
    await b.patch(`/expenses/${expenses[1].id}`, { dateEventId: null });
    await a.patch(path, {});
    assert.equal((await a.get(path)).total, 4100);
    await b.delete(`/expenses/${expenses[0].id}`);
    assert.equal((await a.get(path)).total, 100);
  });

  test("a range gives the occurrences that touch it in the caller's zone", async () => {
    const { a, b } = await server.linkCouple({ b: { timezone: 'America/Los_Angeles' } });
    const add = (title, when) => a.post('/events', { title, ...when });
    const run = await add('Run', { startsAt: '2027-04-03T00:00:00Z', repeat: 'FREQ=WEEKLY' });
    await add('Trip', { startDay: '2027-04-20', endDay: '2027-05-01' });
    await add('Midnight', { startsAt: '2027-04-30T15:30:00Z' });
    await add('Idea');
    await add('Moved', {
      id: occurrenceId(run.id, '2027-05-08'),
      seriesId: run.id,
      occurrenceDay: '2027-05-08',
      startDay: '2027-01-01',
    });
    const titles = async (user) =>
      (await user.get('/events?from=2027-05-01&to=2027-05-14')).items.map(
        ({ title, occurrenceDay }) => occurrenceDay ?? title,
      );
    assert.deepEqual(await titles(a), ['Trip', 'Midnight', '2027-05-01']);
    assert.deepEqual(await titles(b), ['Trip', '2027-05-15']);
  });

  async function weeklyRun() {
    const { a, b, categories } = await server.linkCouple();
    const when = { startsAt: '2027-05-01T00:00:00Z', repeat: 'FREQ=WEEKLY' };
    const run = await a.post('/events', { title: 'Run', ...when });
    const list = async () => (await a.get('/events?from=2027-05-01&to=2027-05-22')).items;
    const spend = (dateEventId, amount) =>
      b.post('/expenses', { amount, on: '2027-03-06', categoryId: categories.dates, dateEventId });
    return { a, b, run, list, spend, dates: await list() };
  }

  test("a listed occurrence's id can be read, linked, changed and deleted", async () => {
    const { a, run, list, spend, dates } = await weeklyRun();
    const [first, second, third, fourth] = dates.map(({ id }) => `/events/${id}`);
    assert.deepEqual(await a.get(second), { ...dates[1], total: 0, tripTotal: 0 });
    await spend(run.id, 300);
    const expense = await spend(dates[1].id, 800);
    assert.deepEqual([(await a.get(first)).total, (await a.get(second)).total], [300, 800]);
    assert.equal((await a.patch(third, { title: 'Race' })).startsAt, dates[2].startsAt);

    for (const path of [second, second, fourth]) await a.delete(path);
    assert.deepEqual(
      (await list()).map(({ title }) => title),
      ['Run', 'Race'],
    );
    assert.equal((await a.get(`/expenses/${expense.id}`)).dateEventId, null);
    await refused(a.get(second), 404, 'not_found');
    await refused(a.patch(`/events/${occurrenceId(run.id, '2027-05-09')}`, {}), 404, 'not_found');
    await refused((await server.linkCouple()).a.get(first), 404, 'not_found');
  });

  test('a deleted occurrence takes no expense, until a later edit brings it back', async () => {
    const { a, b, list, spend, dates } = await weeklyRun();
    const path = `/events/${dates[1].id}`;
    await spend(dates[1].id, 800);
    await a.delete(`${path}?updatedAt=${minutesAgo(5)}`);
    assert.equal((await spend(dates[1].id, 100)).dateEventId, null);
    await b.patch(path, { rating: 4, updatedAt: minutesAgo(6) });
    assert.equal((await list()).length, 3);
    await b.patch(path, { memory: 'Rain', updatedAt: minutesAgo(3) });
    await a.delete(`${path}?updatedAt=${minutesAgo(4)}`);
    const { rating, memory, total } = await a.get(path);
    assert.deepEqual([rating, memory, total], [4, 'Rain', 900]);
  });

  test('what an occurrence only copied follows its series, whichever arrives first', async () => {
    const { a, b, run, list, dates } = await weeklyRun();
    const copy = (date) =>
      b.post('/events', { ...contentOf(date), id: date.id, updatedAt: COPIED_AT });
    await copy(dates[1]);
    await b.patch(`/events/${dates[3].id}`, { title: 'Race' });
    await a.patch(`/events/${run.id}`, { title: 'Jog', startsAt: '2027-05-01T02:00:00Z' });
    assert.equal((await copy(dates[2])).title, 'Jog');
    await copy(dates[3]);
    assert.deepEqual(
      (await list()).map(({ title, startsAt }) => `${title} ${startsAt.slice(11, 13)}`),
      ['Jog 02', 'Jog 02', 'Jog 02', 'Race 02'],
    );
  });

  test('a range needs both ends, in order, within ten years', async () => {
    const { a } = await server.linkCouple();
    await refused(a.get('/events?from=2027-05-01'), 400, 'required', 'to');
    await refused(a.get('/events?from=2027-05-02&to=2027-05-01'), 400, 'ends_before_start', 'to');
    await refused(a.get('/events?from=1900-01-01&to=2999-12-31'), 400, 'range_too_long', 'to');
  });
});
