/** Imports and exports over HTTP, on each database. */
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { addDays } from '@couple-wallet/core/days';
import { packTicks } from '@couple-wallet/core/transfer/ticks';
import { ENGINES } from '../../testing/databases.js';
import { startServer } from '../../testing/startServer.js';
import { TODAY, appleExport, appleFlow, calendar, event } from './testing/files.js';

const send = (user, path, text) => user.post(path, Buffer.from(text));
const counts = ({ added, unchanged, skipped }) => [added, unchanged, ...skipped.map((s) => s.code)];
const items = async (user, path) => (await user.get(path)).items;

const HISTORY = [
  'date,flow,temperature,note',
  '2027-01-01,heavy,36.4,from the file',
  '2027-01-29,light,,',
  '2027-02-26,medium,36.5,',
].join('\n');

const DATES = calendar(
  event('UID:picnic', 'SUMMARY:Picnic', 'DTSTART:20270703'),
  event(
    'UID:run',
    'SUMMARY:Run',
    'DTSTART:20270701',
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'EXDATE:20270708',
  ),
);
const JULY = '/events?from=2027-07-01&to=2027-07-31';
const july = async (user) => (await items(user, JULY)).map((one) => `${one.startDay} ${one.title}`);

for (const engine of ENGINES) {
  describe(`on ${engine}`, () => {
    let server;
    before(async () => {
      server = await startServer({
        engine,
        now: `${TODAY}T03:00:00Z`,
        settings: { rateLimit: false },
      });
    });
    after(() => server.close());

    test('a preview saves nothing, and the same file imported twice adds nothing', async () => {
      const { a } = await server.linkCouple();
      const preview = await send(a, '/logs/import?preview=1', HISTORY);
      assert.deepEqual(preview.found.starts, ['2027-01-01', '2027-01-29', '2027-02-26']);
      assert.deepEqual(await items(a, '/logs'), []);
      assert.deepEqual(counts(await send(a, '/logs/import', HISTORY)), [3, 0]);
      assert.deepEqual(counts(await send(a, '/logs/import', HISTORY)), [0, 3]);
      assert.deepEqual(counts(await send(a, '/logs/import', await a.get('/logs/export'))), [0, 3]);
    });

    test('Apple’s preview can be confirmed without sending the file again', async () => {
      const a = await server.signUp({ isTracker: true });
      const file = appleExport(appleFlow('2027-01-01', 'Heavy', { start: 1 }));
      const { csv } = await send(a, '/logs/import?preview=1', file);
      await send(a, '/logs/import', csv);
      const [{ day, periodFlag, flow }] = await items(a, '/logs');
      assert.deepEqual([day, periodFlag, flow], ['2027-01-01', 'start', 'heavy']);
    });

    test('imported logs are hidden from the partner until she shares them', async () => {
      const { a, b } = await server.linkCouple();
      await a.post('/logs', { day: '2027-01-01', mood: 3 });
      assert.deepEqual(counts(await send(a, '/logs/import', HISTORY)), [3, 0]);
      const firstDayOf = async (user) =>
        (await items(user, '/logs')).map(({ periodFlag, mood, note }) => [periodFlag, mood, note]);
      assert.deepEqual((await firstDayOf(a))[0], ['start', 3, 'from the file']);
      assert.deepEqual(await firstDayOf(b), [['none', 3, '']]);
      assert.equal((await b.get('/prediction')).prediction.nextPeriodStart, '2027-03-26');

      await send(a, '/logs/import?share=1', HISTORY);
      assert.deepEqual((await items(b, '/logs')).map(({ flow }) => flow).sort(), [
        'heavy',
        'light',
        'medium',
      ]);
      assert.doesNotMatch(await b.get('/logs/export'), /2027/);
    });

    test('an import never overwrites what she typed, cleared, or has yet to send', async () => {
      const a = await server.signUp({ isTracker: true });
      const typedOffline = new Date(server.clock.now() - 3_600_000).toISOString();
      await a.post('/logs', { day: '2027-01-01', basalTemp: 36.9, note: '' });
      await a.post('/logs', { day: '2027-02-27', periodFlag: 'start' });
      await a.delete(`/logs/${(await a.post('/logs', { day: '2027-01-29', mood: 1 })).id}`);

      const result = await send(a, '/logs/import', HISTORY);
      assert.deepEqual(counts(result), [
        2,
        0,
        'already_logged',
        'deleted_before',
        'near_own_start',
      ]);
      await a.post('/logs', { day: '2027-02-26', basalTemp: 37, updatedAt: typedOffline });
      const logs = (await items(a, '/logs')).map((log) => [
        log.day,
        log.periodFlag,
        log.basalTemp,
        log.note,
      ]);
      assert.deepEqual(logs.sort(), [
        ['2027-01-01', 'start', 36.9, ''],
        ['2027-02-26', 'ongoing', 37, ''],
        ['2027-02-27', 'start', null, ''],
      ]);
      assert.equal((await send(a, '/logs/import?restore=1', HISTORY)).added, 1);
    });

    test('a day that she cleared and logged afresh still gains the sheet’s start', async () => {
      const a = await server.signUp({ isTracker: true });
      await a.delete(`/logs/${(await a.post('/logs', { day: '2027-01-29', mood: 1 })).id}`);
      const { id } = await a.post('/logs', { day: '2027-01-29', basalTemp: 36.2 });
      await send(a, '/logs/import', HISTORY);
      const { periodFlag, basalTemp } = await a.get(`/logs/${id}`);
      assert.deepEqual([periodFlag, basalTemp], ['start', 36.2]);
    });

    test('unknown symptoms are listed, become her signs when chosen, and go with her export', async () => {
      const { a, b } = await server.linkCouple();
      const file = 'Date,Symptoms\n2027-01-01,"acne, bloating"\n2027-01-02,眠気';
      const preview = await send(a, '/logs/import?preview=1', file);
      assert.deepEqual(counts(preview), [1, 0, 'unknown_sign', 'unknown_sign']);
      const chosen = `/logs/import?signs=${encodeURIComponent('["Acne"]')}`;
      assert.deepEqual(counts(await send(a, chosen, file)), [1, 0, 'unknown_sign']);
      const [sign] = await items(a, '/signs');
      assert.deepEqual([sign.name, (await items(a, '/logs'))[0].signs], ['acne', [sign.id]]);
      assert.doesNotMatch(JSON.stringify(await b.get('/changes')), /acne/);

      const another = await server.signUp({ isTracker: true });
      const exported = await a.get('/logs/export');
      assert.deepEqual(counts(await send(another, '/logs/import', exported)), [1, 0]);
      assert.equal(await another.get('/logs/export'), exported);
    });

    test('a sheet’s choices go in the address, and a preview’s refusal shows the sheet', async () => {
      const a = await server.signUp({ isTracker: true });
      const file = Buffer.from('Tag;St\xe4rke\n3. Okt;stark', 'latin1');
      const { body } = await a.call('POST', '/logs/import?preview=1&encoding=western', file);
      assert.equal(body.error.params.sheet.columns[1].name, 'Stärke');
      const choices = { columns: 'date,flow', words: '[[1,"stark","heavy"]]', year: 2026 };
      await send(a, `/logs/import?${new URLSearchParams(choices)}`, file);
      const [{ day, flow }] = await items(a, '/logs');
      assert.deepEqual([day, flow], ['2026-10-03', 'heavy']);
      for (const query of ['columns=amount', 'words=[', 'year=1', 'encoding=utf7']) {
        assert.equal((await a.call('POST', `/logs/import?${query}`, file)).status, 400, query);
      }
    });

    test('a history of many batches is shared, exported and taken back whole', async () => {
      const { a, b } = await server.linkCouple();
      const days = Array.from({ length: 600 }, (_, index) => addDays('2025-01-01', index));
      const rows = days.map((day, index) => `${day},${index % 10 === 5 ? 'start' : 'none'},3`);
      const file = ['day,periodFlag,mood', ...rows].join('\n');
      assert.deepEqual(counts(await send(a, '/logs/import', file)), [600, 0]);
      // Starts that the file itself marks close together stand, whichever batch they fall in.
      assert.deepEqual(counts(await send(a, '/logs/import?share=1', file)), [0, 600]);
      const seen = await items(b, '/logs?limit=1000');
      assert.deepEqual(
        seen.map(({ day }) => day),
        days,
      );
      assert.equal((await b.get('/prediction')).prediction.nextPeriodStart, addDays(days[595], 28));
      assert.equal((await a.get('/logs/export')).trim().split('\n').length, 601);
      await a.patch(`/tracking/${a.id}`, { historySharedWith: null });
      assert.deepEqual(await items(b, '/logs'), []);
    });

    test('ticks count through a long calendar', async () => {
      const { a } = await server.linkCouple();
      const titles = Array.from({ length: 450 }, (_, index) => `Tea ${index}`);
      const file = calendar(
        ...titles.map((title) => event(`SUMMARY:${title}`, 'DTSTART:20270703')),
      );
      const pick = packTicks(titles.map((title) => ['Tea 3', 'Tea 430'].includes(title)));
      await send(a, `/events/import?pick=${pick}`, file);
      assert.deepEqual((await july(a)).sort(), ['2027-07-03 Tea 3', '2027-07-03 Tea 430']);
    });

    test('only ticked events come in, and neither partner can add them twice', async () => {
      const { a, b } = await server.linkCouple();
      const { events } = await send(a, '/events/import?preview=1', DATES);
      assert.deepEqual(await july(a), []);
      const pick = packTicks(events.map(({ title }) => title === 'Run'));
      assert.deepEqual(counts(await send(a, `/events/import?pick=${pick}`, DATES)), [1, 0]);
      assert.deepEqual(await july(b), ['2027-07-01 Run', '2027-07-15 Run']);

      const both = await Promise.all([a, b].map((user) => send(user, '/events/import', DATES)));
      assert.equal(both[0].added + both[1].added, 1);
      assert.equal((await july(a)).length, 3);
    });

    test('our own export adds nothing here, and everything to another couple', async () => {
      const [{ a }, other] = [await server.linkCouple(), await server.linkCouple()];
      await send(a, '/events/import', DATES);
      await a.post('/events', { title: 'Typed', startDay: '2027-07-20' });
      const file = await a.get('/events/export');
      assert.deepEqual(counts(await send(a, '/events/import', file)), [0, 3]);
      assert.deepEqual(counts(await send(other.a, '/events/import', file)), [3, 0]);
      assert.deepEqual(await july(other.a), await july(a));
    });

    test('a calendar can be one partner’s, in every occurrence', async () => {
      const { a, b } = await server.linkCouple();
      await send(a, `/events/import?who=${b.id}`, DATES);
      assert.deepEqual(
        (await items(a, JULY)).map(({ who }) => who),
        [b.id, b.id, b.id],
      );
    });

    test('no export shows the partner a surprise, and importing it leaves the surprise as it is', async () => {
      const { a, b } = await server.linkCouple();
      const fields = { title: 'Ring', place: 'Tower', memo: 'Kneel', startDay: '2027-07-20' };
      const { id } = await a.post('/events', { ...fields, surprise: true });
      const file = await b.get('/events/export');
      assert.match(file, /SUMMARY:A surprise/);
      assert.doesNotMatch(file + JSON.stringify(await b.get('/me/export')), /Ring|Tower|Kneel/);
      assert.deepEqual(counts(await send(b, '/events/import?pick=f', file)), [0, 1]);
      assert.equal((await a.get(`/events/${id}`)).title, 'Ring');
      assert.match(await a.get('/events/export'), /SUMMARY:Ring/);
    });

    test('an imported date that became part of a surprise is not imported over', async () => {
      const { a, b } = await server.linkCouple();
      await send(a, '/events/import', DATES);
      const trip = { title: 'Trip', startDay: '2027-07-02', endDay: '2027-07-04', surprise: true };
      const { id: tripId } = await a.post('/events', trip);
      const { id } = (await items(a, JULY)).find(({ title }) => title === 'Picnic');
      await a.patch(`/events/${id}`, { tripId, title: 'Proposal' });
      assert.deepEqual(counts(await send(b, '/events/import?pick=f', DATES)), [0, 2]);
      assert.equal((await a.get(`/events/${id}`)).title, 'Proposal');
    });

    test('an event that was deleted since comes back only when ticked', async () => {
      const { a } = await server.linkCouple();
      await send(a, '/events/import', DATES);
      await a.delete(
        `/events/${(await items(a, JULY)).find(({ title }) => title === 'Picnic').id}`,
      );
      assert.deepEqual(counts(await send(a, '/events/import', DATES)), [0, 1, 'deleted_before']);
      assert.deepEqual(counts(await send(a, '/events/import?pick=f', DATES)), [1, 1]);
      assert.ok((await july(a)).includes('2027-07-03 Picnic'));
    });
  });
}
