import assert from 'node:assert/strict';
import { test } from 'node:test';
import { predictCycle } from '@couple-wallet/core/cycle/prediction';
import { cyclesOf, logOn, readingsFrom } from '@couple-wallet/core/cycle/testing/logs';
import { addDays } from '@couple-wallet/core/days';
import { logId } from '@couple-wallet/core/records/ids';
import { link } from '../../testing/client.js';
import { holdPoll, onEachEngine, readChanges, refused } from '../../testing/onEachEngine.js';

const DAY = '2027-03-01';

/** All that the server will tell a user, by any route, as text. */
async function allReadBy(user) {
  const paths = ['/logs', '/logs/export', '/me', '/me/export', '/prediction', '/changes'];
  const replies = await Promise.all(paths.map((path) => user.get(path)));
  return JSON.stringify(replies);
}

async function assertKeptFrom(user, secrets) {
  const text = await allReadBy(user);
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    [],
  );
}

const daysSeenBy = async (user) => (await user.get('/logs')).items.map(({ day }) => day);
const start = (user, day, fields) => user.post('/logs', { day, periodFlag: 'start', ...fields });

onEachEngine('health', (server) => {
  test('both get the prediction, which follows logs and pauses', async () => {
    const { a, b, coupleId } = await server.linkCouple();
    assert.deepEqual(await b.get('/prediction'), { prediction: null });
    for (const day of ['2027-01-01', '2027-01-29']) await start(a, day);
    const { id } = await start(a, '2027-02-26');
    const { prediction } = await b.get('/prediction');
    const { nextPeriodStart, ovulationDay, fertileStart, fertileEnd } = prediction;
    assert.deepEqual(
      [nextPeriodStart, ovulationDay, fertileStart, fertileEnd],
      ['2027-03-26', '2027-03-12', '2027-03-07', '2027-03-13'],
    );
    assert.deepEqual(await a.get('/prediction'), { prediction: { ...prediction, coupleId } });
    await a.delete(`/logs/${id}`);
    assert.equal((await b.get('/prediction')).prediction.nextPeriodStart, '2027-02-26');
    await a.patch(`/tracking/${a.id}`, { pauses: [{ from: DAY, to: null, reason: 'pregnancy' }] });
    assert.deepEqual(await b.get('/prediction'), { prediction: null });
    assert.equal((await b.get(`/tracking/${a.id}`)).pauses.length, 1);
    await assertKeptFrom(b, ['pregnancy']);
  });

  test('a day has one log, into which each save merges', async () => {
    const { a } = await server.linkCouple();
    await a.post('/logs', { day: DAY, basalTemp: 36.55 });
    const log = await a.post('/logs', { day: DAY, mood: 4 });
    assert.deepEqual([log.id, log.basalTemp, log.mood], [logId(a.id, DAY), 36.55, 4]);
    await refused(
      a.post('/logs', { day: DAY, basalTemp: 34.9 }),
      400,
      'temperature_range',
      'basalTemp',
    );
    await refused(a.post('/logs', { mood: 1 }), 400, 'required', 'day');
    await refused(a.patch(`/logs/${log.id}`, { day: '2027-03-02' }), 400, 'bad_value', 'day');
  });

  test("the partner reads the tracker's log, and cannot write it by any route", async () => {
    const { a, b } = await server.linkCouple();
    const log = await start(a, DAY, { note: 'hers' });
    assert.equal((await b.get(`/logs/${log.id}`)).note, 'hers');
    for (const write of [
      () => b.patch(`/logs/${log.id}`, { note: 'his' }),
      () => b.delete(`/logs/${log.id}`),
      () => b.post('/logs', { id: log.id, note: 'his' }),
      () => b.post('/logs', { id: log.id, day: DAY, note: 'his' }),
      () => b.post('/logs', { userId: a.id, day: DAY, note: 'his' }),
      () => b.patch(`/tracking/${a.id}`, { shareNotes: true }),
    ]) {
      await refused(write(), 403, 'forbidden');
    }
    assert.deepEqual(await a.get(`/logs/${log.id}`), log);
  });

  test('a hidden edit sends the partner nothing, not even a new cursor', async () => {
    const { a, b } = await server.linkCouple();
    await start(a, DAY);
    const { cursor } = await readChanges(b);
    await a.post('/logs', { day: DAY, note: 'secret', notePrivate: true });
    const { id } = await a.post('/logs', { day: '2027-03-02', note: 'secret', notePrivate: true });
    assert.equal((await readChanges(b, cursor)).cursor, cursor);
    await assertKeptFrom(b, ['secret', id]);
  });

  test('a private note stays private when a late edit brings its log back', async () => {
    const { a, b } = await server.linkCouple();
    const { id } = await start(a, DAY, { note: 'secret', notePrivate: true });
    await a.delete(`/logs/${id}`);
    await start(a, DAY, { note: 'secret, reworded' });
    await assertKeptFrom(b, ['secret']);
    await a.patch(`/logs/${id}`, { notePrivate: false });
    assert.equal((await b.get(`/logs/${id}`)).note, 'secret, reworded');
  });

  test('a switch takes back what was sent, with a higher revision, and gives it again', async () => {
    const { a, b } = await server.linkCouple();
    const { id } = await start(a, DAY, { basalTemp: 36.57, note: 'shown' });
    const before = await b.get(`/logs/${id}`);
    const { answer } = await holdPoll(server, b);
    await a.patch(`/tracking/${a.id}`, { shareTemperature: false });
    const { record } = (await answer).body.changes.find((change) => change.id === id);
    assert.deepEqual([record.basalTemp, record.note], [null, 'shown']);
    assert.ok(record.revision > before.revision);
    await assertKeptFrom(b, [':36.57,']);
    await a.patch(`/tracking/${a.id}`, { shareTemperature: true });
    assert.equal((await b.get(`/logs/${id}`)).basalTemp, 36.57);
  });

  test('earlier logs stay hidden when edited or undeleted, yet both see one prediction', async () => {
    const [a, b] = [await server.signUp({ isTracker: true }), await server.signUp()];
    const { id } = await start(a, '2027-01-01', { note: 'earlier' });
    await link(b, a);
    await a.patch(`/logs/${id}`, { mood: 2 });
    await a.delete(`/logs/${id}`);
    await start(a, '2027-01-01', { note: 'earlier' });
    await a.post('/logs', { day: '2026-06-01', mood: 3 });
    assert.deepEqual(await daysSeenBy(b), ['2026-06-01']);
    await assertKeptFrom(b, ['earlier', id]);
    for (const method of ['GET', 'DELETE']) {
      assert.equal((await b.call(method, `/logs/${id}`)).status, 404);
    }

    const { answer } = await holdPoll(server, b);
    await a.patch(`/logs/${id}`, { periodFlag: 'none' });
    const { changes } = (await answer).body;
    assert.deepEqual(changes, [{ kind: 'prediction', id: b.id, record: null }]);
  });

  test('shared history can be withdrawn, and a new device never learns of it', async () => {
    const [a, b] = [await server.signUp({ isTracker: true }), await server.signUp()];
    const { id } = await start(a, '2027-01-01');
    const { coupleId } = await link(a, b);
    await a.patch(`/tracking/${a.id}`, { historySharedWith: coupleId });
    assert.deepEqual(await daysSeenBy(b), ['2027-01-01']);
    const { cursor } = await readChanges(b);
    await a.patch(`/tracking/${a.id}`, { historySharedWith: null });
    const retraction = (await readChanges(b, cursor)).changes.find((change) => change.id === id);
    assert.deepEqual([retraction.record, retraction.deletedAt], [null, undefined]);
    await assertKeptFrom(b, [id]);
  });

  test('logs are shared only while their owner is the tracker', async () => {
    const { a, b } = await server.linkCouple();
    await start(a, DAY, { note: 'first-tracker' });
    await start(b, '2027-02-01', { note: 'second-tracker' });
    await assertKeptFrom(a, ['second-tracker']);
    await a.patch('/me', { isTracker: false });
    await assertKeptFrom(b, ['first-tracker', '2027-03-29']);
    await refused(b.get(`/tracking/${a.id}`), 404, 'not_found');
    const { couple } = await b.patch('/me', { isTracker: true });
    assert.deepEqual(await daysSeenBy(a), [DAY]);
    await b.patch(`/tracking/${b.id}`, { historySharedWith: couple.id });
    assert.deepEqual(await daysSeenBy(a), ['2027-02-01', DAY]);
    assert.equal((await a.get('/prediction')).prediction.nextPeriodStart, '2027-03-01');
  });

  test('a note written after giving up the role stays hers when she takes it again', async () => {
    const { a, b, coupleId } = await server.linkCouple();
    await a.patch(`/tracking/${a.id}`, { historySharedWith: coupleId });
    const { id } = await a.post('/logs', { day: DAY, mood: 3 });
    await a.patch('/me', { isTracker: false });
    await a.patch(`/logs/${id}`, { note: 'only-me' });
    await a.post('/logs', { day: '2027-03-02', note: 'only-me' });
    await a.patch('/me', { isTracker: true });
    await a.patch(`/logs/${id}`, { note: 'only-me, reworded' });
    assert.equal((await b.get(`/logs/${id}`)).mood, 3);
    await assertKeptFrom(b, ['only-me', '2027-03-02']);
    await a.patch(`/tracking/${a.id}`, { historySharedWith: coupleId });
    assert.equal((await b.get(`/logs/${id}`)).note, 'only-me, reworded');
  });

  test('the sharper estimate comes from a test, and is hidden with the logs behind it', async () => {
    const [a, b] = [await server.signUp({ isTracker: true }), await server.signUp()];
    await start(a, '2027-02-01');
    await a.post('/logs', { day: '2027-02-17', ovulationTest: 'positive' });
    const { coupleId } = await link(a, b);
    const refinedFor = async (user) => (await user.get('/prediction')).prediction.refined;
    await start(a, DAY);
    assert.equal(await refinedFor(a), null);
    await a.post('/logs', { day: '2027-03-14', ovulationTest: 'positive' });
    const range = { likelyStart: '2027-03-26', likelyEnd: '2027-03-30' };
    assert.deepEqual(await refinedFor(a), {
      nextPeriodStart: '2027-03-28',
      ...range,
      source: 'test',
    });
    assert.equal(await refinedFor(b), null);
    await a.patch(`/tracking/${a.id}`, { historySharedWith: coupleId });
    assert.deepEqual(await refinedFor(b), await refinedFor(a));
  });

  test('the estimate from temperature follows its switch', async () => {
    const { a, b } = await server.linkCouple();
    await start(a, DAY);
    for (const log of readingsFrom('2027-03-10', [...Array(6).fill(36.3), 36.7, 36.7, 36.7])) {
      await a.post('/logs', log);
    }
    const { refined } = (await b.get('/prediction')).prediction;
    assert.deepEqual([refined.nextPeriodStart, refined.source], ['2027-03-29', 'temperature']);
    await a.patch(`/tracking/${a.id}`, { shareTemperature: false });
    assert.equal((await b.get('/prediction')).prediction.refined, null);
    assert.deepEqual((await a.get('/prediction')).prediction.refined, refined);
  });

  test('reading only the latest logs gives what all the years would', async () => {
    const { a, b } = await server.linkCouple();
    // The only measured period and the only earlier test lie behind more than a page of starts.
    const logs = cyclesOf([25, ...Array(70).fill(30)], '2020-01-01');
    const testOn = (day) => logOn(day, { ovulationTest: 'positive' });
    logs.push(testOn(addDays(logs.at(-1).day, 14)), testOn('2020-01-17'));
    logs.push(logOn('2020-01-03', { periodFlag: 'ongoing' }));
    for (const log of logs) await a.post('/logs', log);
    const { coupleId, refined, ...prediction } = (await b.get('/prediction')).prediction;
    assert.deepEqual(prediction, { ...predictCycle(logs), periodDays: 3 });
    assert.equal(refined.nextPeriodStart, addDays(logs[71].day, 14 + 12));
  });

  test('the partner gets the name of her own sign only with a log, and follows its renaming', async () => {
    const { a, b } = await server.linkCouple();
    const sign = await a.post('/signs', { name: 'first-name' });
    await assertKeptFrom(b, ['first-name']);
    const { id } = await start(a, DAY, { signs: [sign.id] });
    await a.patch(`/signs/${sign.id}`, { name: 'second-name' });
    assert.deepEqual((await b.get(`/logs/${id}`)).signNames, { [sign.id]: 'second-name' });
    assert.deepEqual((await b.get('/signs')).items, []);
    await a.patch(`/tracking/${a.id}`, { shareSymptoms: false });
    await assertKeptFrom(b, ['second-name', sign.id]);
  });

  test('her own signs go through an export and an import, whatever their names', async () => {
    const [{ a }, { a: other }] = [await server.linkCouple(), await server.linkCouple()];
    const names = ['=1+1', 'a | b', 'ピル'];
    const signs = await Promise.all(names.map((name) => a.post('/signs', { name })));
    await start(a, '2026-12-01', { signs: signs.map(({ id }) => id) });
    await other.post('/logs/import', Buffer.from(await a.get('/logs/export')));
    const [[log], made] = [(await other.get('/logs')).items, (await other.get('/signs')).items];
    assert.deepEqual(made.map(({ name }) => name).sort(), names);
    assert.deepEqual(log.signs, made.map(({ id }) => id).sort());
  });

  test('after a new link, neither the former nor the new partner reads what is not theirs', async () => {
    const { a, b: former, coupleId } = await server.linkCouple();
    const pauses = [{ from: '2025-04-04', to: '2025-12-12', reason: 'old-reason' }];
    await a.patch(`/tracking/${a.id}`, { historySharedWith: coupleId, pauses });
    const old = await start(a, '2027-01-01', { note: 'old-log' });
    await former.post('/events', { title: 'old-date' });
    const { cursor } = await readChanges(former);
    await a.post('/couples/unlink');

    const next = await server.signUp();
    await link(a, next);
    await a.patch(`/logs/${old.id}`, { mood: 1 });
    await start(a, DAY, { note: 'new-log' });
    await next.post('/events', { title: 'new-date' });

    const ofTheOld = ['old-log', 'old-date', 'old-reason', '2025-04-04', old.id, coupleId];
    await assertKeptFrom(next, [...ofTheOld, former.id]);
    await assertKeptFrom(former, [...ofTheOld, 'new-log', 'new-date', a.id, next.id]);
    const { changes } = await readChanges(former, cursor);
    assert.deepEqual(
      changes.map(({ kind }) => kind),
      ['me', 'prediction'],
    );
    assert.deepEqual(await daysSeenBy(next), [DAY]);
    assert.deepEqual(await daysSeenBy(a), ['2027-01-01', DAY]);
  });

  test('a log saved at the moment of an unlink leaves no copy behind', async () => {
    const { a, b } = await server.linkCouple();
    for (let date = 10; date < 20; date += 1) {
      await Promise.all([start(a, `2027-02-${date}`), b.post('/couples/unlink')]);
      assert.deepEqual(await daysSeenBy(b), []);
      await link(a, b);
    }
  });
});
