/** Both importers against files that are malformed, oversized, deeply nested or odd. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { Problem } from '@couple-wallet/core/problem';
import { checkWrite } from '@couple-wallet/core/records/check';
import { MOST_STREAMED_BYTES, MOST_TEXT_BYTES } from '@couple-wallet/core/transfer/limits';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { startServer } from '../../testing/startServer.js';
import { damaged } from './testing/damage.js';
import {
  TODAY,
  appleExport,
  appleFlow,
  calendar,
  event,
  logsIn,
  recordsIn,
} from './testing/files.js';

const APPLE = appleExport(appleFlow('2027-01-01', 'Light', { start: 1 }));
const CALENDAR = calendar(
  'BEGIN:VTIMEZONE\r\nTZID:X\r\nBEGIN:STANDARD\r\nDTSTART:16010101T000000\r\nTZOFFSETFROM:+0900\r\nTZOFFSETTO:+0900\r\nEND:STANDARD\r\nEND:VTIMEZONE',
  event(
    'UID:a',
    'SUMMARY:散歩',
    'DTSTART;TZID=X:20270501T080000',
    'DURATION:PT1H',
    'RRULE:FREQ=WEEKLY;COUNT=9',
    'EXDATE:20270507T230000Z',
    'RDATE:20270504',
  ),
  event('UID:a', 'RECURRENCE-ID:20270514T230000Z', 'DTSTART;VALUE=DATE:20270516', 'DTEND:20270518'),
);
const GOOD = {
  logs: [
    'date,flow,temp,mood,symptoms,note\n2027-01-01,heavy,36.5,2,cramps,"頭痛, a\nb"\n13/1/2027,light,,,,',
    'start,end,period length\n2027/1/1,2027/1/4,\n2027年2月1日,,5',
    '[{"type":"bbt","date":"2027-01-01","value":{"celsius":36.5}},{"type":"pain","date":"2027-01-01","value":[{"option":"cramps"}]}]',
    '{"data":[{"day":"2027-01-01T00:00:00Z","period":"heavy","pain":["cramps"]}]}',
    '{"operationalData":{"cycles":[{"period_start_date":"2027-01-01","period_end_date":"2027-01-03"}]}}',
    APPLE,
    zipSync({ 'export.xml': Buffer.from(APPLE) }, { mtime: '2027-01-01' }),
  ],
  events: [CALENDAR, zipSync({ 'a.ics': Buffer.from(CALENDAR) }, { mtime: '2027-01-01' })],
};
const spoilt = (kind) => damaged(GOOD[kind]);

let server, a;
const usualFolder = tmpdir();
const uploads = mkdtempSync(join(tmpdir(), 'wallet-uploads-'));

before(async () => {
  server = await startServer({ now: `${TODAY}T03:00:00Z`, settings: { rateLimit: false } });
  ({ a } = await server.linkCouple());
  process.env.TMPDIR = uploads;
});
after(async () => {
  process.env.TMPDIR = usualFolder;
  await server.close();
  rmSync(uploads, { recursive: true });
});

const countOf = async (kind) => (await a.get(`/${kind}?limit=1000`)).items.length;

async function refusalOf(kind, content) {
  const before = await countOf(kind);
  const { status, body } = await a.call('POST', `/${kind}/import`, Buffer.from(content));
  assert.equal(await countOf(kind), before);
  return `${status} ${body.error?.code}`;
}

/** Starts an upload that claims a length, and sends only its beginning. */
function beginUpload(kind, length, beginning) {
  const headers = {
    Authorization: `Bearer ${a.token}`,
    'Content-Type': 'application/octet-stream',
    'Content-Length': length,
  };
  const upload = request(`${server.url}/${kind}/import`, { method: 'POST', headers });
  upload.on('error', () => {}).write(beginning);
  return upload;
}

for (const [kind, read] of [
  ['logs', async (bytes) => (await logsIn(bytes)).logs],
  ['events', recordsIn],
]) {
  test(`spoilt ${kind} are refused with a reason, or give only records that can be stored`, async () => {
    const holds = fc.asyncProperty(spoilt(kind), async (bytes) => {
      const records = await read(bytes).catch((error) =>
        error instanceof Problem ? [] : Promise.reject(error),
      );
      for (const record of records) assert.deepEqual(checkWrite(kind, record, {}).problems, []);
    });
    await fc.assert(holds, { seed: 20270106, numRuns: 500 });
  });

  test(`spoilt ${kind} over HTTP give no 500 and no partial write`, async () => {
    for (const bytes of fc.sample(spoilt(kind), { seed: 6, numRuns: 4 })) {
      const before = await countOf(kind);
      const { status, body } = await a.call('POST', `/${kind}/import`, bytes);
      assert.ok(status < 500, JSON.stringify(body));
      if (status >= 400) assert.equal(await countOf(kind), before);
    }
  });
}

test('an empty, deeply nested or cut-off file is refused and writes nothing', async () => {
  assert.equal(await refusalOf('logs', ''), '400 file_empty');
  assert.equal(
    await refusalOf('logs', `${'['.repeat(200_000)}${']'.repeat(200_000)}`),
    '400 file_not_health',
  );
  assert.equal(
    await refusalOf('logs', appleExport(appleFlow('2026-01-01', 'Light'), '<a>'.repeat(99))),
    '400 file_too_complex',
  );
  assert.equal(
    await refusalOf('events', calendar('BEGIN:X\r\n'.repeat(99))),
    '400 file_too_complex',
  );
  assert.equal(
    await refusalOf('events', CALENDAR.replaceAll('UID:a', 'UID:b').slice(0, -20)),
    '400 file_damaged',
  );
});

test('a file that exhausts the reader’s memory costs only that import', async () => {
  assert.equal(await refusalOf('logs', `[${'{},'.repeat(6_000_000)}{}]`), '400 file_too_complex');
});

test('a zip that unpacks past the limit is refused unopened', async () => {
  const zip = zipSync({ 'a.ics': new Uint8Array(MOST_TEXT_BYTES + 1) }, { level: 1 });
  assert.equal(await refusalOf('events', zip), '413 file_too_large');
});

test('an oversized file is refused from its first bytes', async () => {
  for (const [kind, length, beginning, limit] of [
    ['events', MOST_TEXT_BYTES + 1, CALENDAR, '20 MB'],
    ['logs', MOST_TEXT_BYTES + 1, 'date,flow\n'.repeat(200), '20 MB'],
    ['logs', MOST_STREAMED_BYTES + 1, APPLE, '2 GB'],
  ]) {
    const upload = beginUpload(kind, length, beginning);
    const [response] = await once(upload, 'response');
    assert.deepEqual([response.statusCode, (await json(response)).error.params], [413, { limit }]);
    upload.destroy();
  }
});

test('a slow answer keeps its connection alive, and still ends in its result or refusal', async () => {
  const answerTo = async (text) => {
    const headers = { Authorization: `Bearer ${a.token}` };
    const url = `${server.url}/logs/import?preview=1&heartbeat=0.01`;
    const reply = await (await fetch(url, { method: 'POST', headers, body: text })).text();
    assert.match(reply, /^ +\{/);
    return JSON.parse(reply);
  };
  assert.equal((await answerTo('2020-05-05')).added, 1);
  assert.equal((await answerTo('1/2/2020')).error.code, 'day_order');
});

test('uploads in progress have no name on disk, stall nobody, and are limited for each user', async () => {
  const pending = [1, 2, 3].map(() => beginUpload('logs', MOST_TEXT_BYTES, APPLE));
  const [response] = await Promise.race(pending.map((upload) => once(upload, 'response')));
  assert.equal((await json(response)).error.code, 'import_busy');

  const other = await server.signUp();
  assert.equal((await other.post('/logs/import', Buffer.from(APPLE))).added, 1);
  assert.deepEqual(readdirSync(uploads), []);
  for (const upload of pending) upload.destroy();
});
