/** The calendar feed as a real client meets it: fetched by vdirsyncer, and read by khal. */
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { startServer } from '../../backend/testing/startServer.js';
import { findProgram } from '../../scripts/support/programs.js';

const skip = !['vdirsyncer', 'khal'].every((name) => findProgram(name)) && 'no vdirsyncer or khal';

const VDIRSYNCER = (folder, url) => `[general]
status_path = "${folder}/status"
[pair wallet]
a = "feed"
b = "phone"
collections = null
[storage feed]
type = "http"
url = "${url}"
[storage phone]
type = "filesystem"
path = "${folder}/calendar"
fileext = ".ics"
`;

const KHAL = (folder) => `[calendars]
[[wallet]]
path = ${folder}/calendar
[sqlite]
path = ${folder}/khal.db
[locale]
local_timezone = Asia/Tokyo
default_timezone = Asia/Tokyo
timeformat = %H:%M
dateformat = %Y-%m-%d
longdateformat = %Y-%m-%d
datetimeformat = %Y-%m-%d %H:%M
longdatetimeformat = %Y-%m-%d %H:%M
`;

/** Subscribes to a feed: `{refresh, march}`, where the second lists March 2027. */
async function subscribe(t, url) {
  const folder = mkdtempSync(path.join(tmpdir(), 'wallet-calendar-'));
  t.after(() => rmSync(folder, { recursive: true }));
  mkdirSync(path.join(folder, 'calendar'));
  writeFileSync(path.join(folder, 'vdirsyncer'), VDIRSYNCER(folder, url));
  writeFileSync(path.join(folder, 'khal'), KHAL(folder));
  const run = (program, ...args) =>
    promisify(execFile)(program, ['-c', path.join(folder, program), ...args]);
  await run('vdirsyncer', 'discover');
  return {
    refresh: () => run('vdirsyncer', 'sync'),
    async march() {
      const format = ['--format', '{start} {title}{alarm-symbol}', '--day-format', ''];
      const { stdout } = await run('khal', 'list', '--once', ...format, '2027-03-01', '2027-03-31');
      return stdout.trim().split('\n');
    },
  };
}

test('a subscribed calendar follows the dates, until the feed is revoked', { skip }, async (t) => {
  const server = await startServer({ now: '2027-03-10T03:00:00Z' });
  t.after(server.close);
  const { a, b } = await server.linkCouple();
  const dinner = await a.post('/events', {
    title: '夕食; wine, cheese',
    startsAt: '2027-03-12T10:00:00Z',
    timezone: 'Asia/Tokyo',
    repeat: 'FREQ=WEEKLY;COUNT=2',
  });
  await b.post('/events', { title: 'Hakone', startDay: '2027-03-20', endDay: '2027-03-21' });
  const calendar = await subscribe(t, (await a.post('/me/feed')).url);

  await calendar.refresh();
  assert.deepEqual(await calendar.march(), [
    '2027-03-12 19:00 夕食; wine, cheese ⏰',
    '2027-03-19 19:00 夕食; wine, cheese ⏰',
    '2027-03-20 Hakone ⏰',
    '2027-03-23 20:00 Time to pay in ⏰',
  ]);

  await b.delete(`/events/${dinner.id}`);
  await a.post('/deposits', { amount: 30_000, on: '2027-03-10' });
  await calendar.refresh();
  assert.deepEqual(await calendar.march(), ['2027-03-20 Hakone ⏰']);

  await a.delete('/me/feed');
  await assert.rejects(calendar.refresh(), /404|not found/i);
});
