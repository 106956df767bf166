/** The private calendar feed, read back with a parser that did not write it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import ical from 'node-ical';
import { dumpDatabase, onEachEngine, refused } from '../../testing/onEachEngine.js';

const DINNER = { title: 'Dinner', startsAt: '2027-03-20T10:00:00Z', timezone: 'Asia/Tokyo' };
const statusOf = async (url) => (await fetch(url)).status;
const textOf = async (url) => (await fetch(url)).text();

/** Each entry as `{title, start, alarm}`, where the last is minutes before the start, or null. */
async function entriesOf(url) {
  const events = Object.values(ical.sync.parseICS(await textOf(url)));
  return events
    .filter(({ type }) => type === 'VEVENT')
    .map(({ summary, start, alarms = [] }) => ({
      title: summary,
      start: start.dateOnly ? 'all day' : start.toISOString(),
      alarm: alarms.map(({ trigger }) => Number(/\d+/.exec(trigger.val ?? trigger)))[0] ?? null,
    }));
}

onEachEngine('the calendar feed', (server) => {
  async function subscribed(options) {
    const couple = await server.linkCouple();
    await couple.a.patch(`/preferences/${couple.a.id}`, { depositReminder: false });
    return { ...couple, url: (await couple.a.post('/me/feed', options)).url };
  }

  test('a date has its title, its time, and an alarm the evening before', async () => {
    const { a, b, url } = await subscribed();
    await b.post('/events', DINNER);
    await b.post('/events', { title: 'Hakone', startDay: '2027-04-03', endDay: '2027-04-04' });
    await b.post('/events', { title: 'An idea' });
    await b.post('/events', { ...DINNER, title: 'Called off', cancelled: true });
    await b.post('/events', { ...DINNER, title: 'His own', who: b.id });
    const reply = await fetch(url);
    assert.equal(reply.headers.get('Content-Type'), 'text/calendar; charset=utf-8');
    assert.deepEqual(await entriesOf(url), [
      { title: 'Dinner', start: '2027-03-20T10:00:00.000Z', alarm: 24 * 60 },
      { title: 'Hakone', start: 'all day', alarm: 5 * 60 },
    ]);

    const alarms = async () => (await entriesOf(url)).map(({ alarm }) => alarm);
    await a.patch(`/preferences/${a.id}`, { dateReminderTime: '21:30' });
    assert.deepEqual(await alarms(), [21.5 * 60, 2.5 * 60]);
    await a.patch(`/preferences/${a.id}`, { dateReminder: false });
    assert.deepEqual(await alarms(), [null, null]);
  });

  test('an alarm keeps its hour across a clock change in the feed’s zone', async () => {
    const timezone = 'America/New_York';
    const { a, url } = await subscribed({ timezone });
    const repeat = 'FREQ=WEEKLY;COUNT=2';
    await a.post('/events', {
      title: 'Brunch',
      startsAt: '2027-03-14T15:00:00Z',
      timezone,
      repeat,
    });
    const alarms = (await entriesOf(url)).map(({ alarm }) => alarm / 60);
    assert.deepEqual(alarms, [15, 16]);
  });

  test('the deposit reminder is there until the user has paid in, in their language', async () => {
    const { a, b, url } = await subscribed({ language: 'ja' });
    await a.patch(`/preferences/${a.id}`, { depositReminder: true });
    await b.post('/deposits', { amount: 30_000, on: '2027-03-01' });
    const march = { title: '入金をお忘れなく', start: '2027-03-23T11:00:00.000Z', alarm: 0 };
    assert.deepEqual((await entriesOf(url))[0], march);
    await a.post('/deposits', { amount: 30_000, on: '2027-03-01' });
    assert.equal((await entriesOf(url))[0].start, '2027-04-23T11:00:00.000Z');
  });

  test('with a monthly amount, the deposit reminder stays until all of it is paid', async () => {
    const { a, url } = await subscribed();
    await a.patch(`/preferences/${a.id}`, { depositReminder: true });
    await server.seed(a, [{ kind: 'shares', fields: { payerId: a.id, amount: 50_000 } }]);
    const nextMonthAfterPaying = async (amount) => {
      await a.post('/deposits', { amount, on: '2027-03-01' });
      return (await entriesOf(url))[0].start.slice(0, 7);
    };
    assert.equal(await nextMonthAfterPaying(30_000), '2027-03');
    assert.equal(await nextMonthAfterPaying(20_000), '2027-04');
  });

  test('it holds no amount, place, memo or word of the cycle', async () => {
    const { a, b, categories } = await subscribed();
    const secret = 'QUIET';
    const { id } = await a.post('/events', {
      ...DINNER,
      place: secret,
      memo: secret,
      budget: 7654321,
    });
    const expense = { amount: 7654321, on: '2027-03-01', categoryId: categories.food };
    await a.post('/expenses', { ...expense, note: secret, dateEventId: id });
    await a.post('/logs', { day: '2027-03-01', periodFlag: 'start', note: secret });
    for (const user of [a, b]) {
      const { url } = await user.post('/me/feed');
      assert.doesNotMatch(await textOf(url), /QUIET|7,?654,?321|period/i);
      const titles = (await entriesOf(url)).map(({ title }) => title);
      assert.deepEqual(
        new Set(titles.filter((title) => title !== 'Time to pay in')),
        new Set(['Dinner']),
      );
    }
  });

  test('a surprise is masked for its planner too, and its trip’s parts are left out', async () => {
    const { a, b } = await subscribed();
    const days = { startDay: '2027-03-20', endDay: '2027-03-21' };
    const trip = await a.post('/events', { title: 'Hakone', ...days, surprise: true });
    await a.post('/events', { ...DINNER, tripId: trip.id });
    const urls = [(await a.post('/me/feed')).url, (await b.post('/me/feed')).url];
    const datesOf = async (url) =>
      (await entriesOf(url))
        .map(({ title }) => title)
        .filter((title) => title !== 'Time to pay in');
    for (const url of urls) assert.deepEqual(await datesOf(url), ['A surprise']);
    await a.patch(`/events/${trip.id}`, { surprise: false });
    for (const url of urls) assert.deepEqual(await datesOf(url), ['Hakone', 'Dinner']);
  });

  test('a title stays text', async () => {
    const { a, url } = await subscribed();
    const title = 'x\nEND:VEVENT\nBEGIN:VEVENT;,\\';
    await a.post('/events', { ...DINNER, title });
    assert.deepEqual(
      (await entriesOf(url)).map((entry) => entry.title),
      [title],
    );
  });

  test('of too many dates, the nearest are kept', async () => {
    const { a, url } = await subscribed();
    for (const title of ['One', 'Two', 'Three']) {
      await a.post('/events', { ...DINNER, title, repeat: 'FREQ=DAILY' });
    }
    const entries = await entriesOf(url);
    assert.deepEqual([entries.length, entries[0].start], [1000, '2027-03-20T10:00:00.000Z']);
  });

  test('its address is stored only as a hash, is not told again, and is no session', async () => {
    const { a, b, url } = await subscribed();
    const [, token] = /\/feed\/([\w-]{43})\.ics$/.exec(url);
    assert.ok(!(await dumpDatabase(server)).includes(token));
    assert.deepEqual(Object.keys((await a.get('/me/feed')).feed), ['createdAt']);
    assert.deepEqual(await b.get('/me/feed'), { feed: null });
    await refused(server.client(token).get('/me'), 401, 'unauthorized');
    assert.equal(await statusOf(url.replace(token, a.token)), 404);
  });

  const newPassword = 'a wholly new password';
  for (const [cause, end] of Object.entries({
    'revoking it': ({ a }) => a.delete('/me/feed'),
    'a new feed': ({ a }) => a.post('/me/feed'),
    'a new password': ({ a }) => a.post('/auth/password', { password: a.password, newPassword }),
    'a reset': ({ a: { email, recoveryCode: code } }) =>
      server.stranger.post('/auth/password-reset/confirm', { email, code, password: newPassword }),
    'the partner’s unlink, even if they link again': async ({ a, b }) => {
      await b.post('/couples/unlink');
      await b.post('/couples/join', await a.post('/couples/invite'));
    },
    'deleting the account': ({ a }) => a.delete('/me', { password: a.password }),
  })) {
    test(`it ends with ${cause}`, async () => {
      const couple = await subscribed();
      assert.equal(await statusOf(couple.url), 200);
      await end(couple);
      assert.equal(await statusOf(couple.url), 404);
    });
  }

  test('it needs a couple', async () => {
    await refused((await server.signUp()).post('/me/feed'), 403, 'not_linked');
  });
});
