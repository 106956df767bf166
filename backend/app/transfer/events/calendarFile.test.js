/** Our calendar export, read back by an independent parser and by our own importer. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENT_DEFAULTS } from '@couple-wallet/core/calendar/defaults';
import { occurrenceOn, occurrencesBetween } from '@couple-wallet/core/calendar/occurrences';
import { dateToDay } from '@couple-wallet/core/days';
import { writeCalendarFile } from '@couple-wallet/core/transfer/calendarFile';
import ICAL from 'ical.js';
import nodeIcal from 'node-ical';
import { recordsIn } from '../testing/files.js';

const now = Date.parse('2027-01-01T00:00:00Z');
const date = (id, fields) => ({
  ...EVENT_DEFAULTS,
  id,
  title: id,
  updatedAt: new Date(now).toISOString(),
  ...fields,
});

const MEMO = `一行目, 二行目; a\\b\nEND:VEVENT\nBEGIN:VEVENT\n${'京都の紅葉🍁'.repeat(30)}`;
const trip = date('trip', {
  startDay: '2027-03-03',
  endDay: '2027-03-04',
  place: '京都, 嵐山',
  memo: MEMO,
  emoji: '🚄',
  budget: 87654,
  memory: 'secret',
});
const dinner = date('dinner', {
  startsAt: '2027-03-05T10:00:00.000Z',
  endsAt: '2027-03-05T12:00:00.000Z',
  timezone: 'Europe/Paris',
});
const walk = date('walk', {
  startsAt: '2027-03-06T17:00:00.000Z',
  endsAt: '2027-03-06T18:00:00.000Z',
  timezone: 'America/Los_Angeles',
  repeat: 'FREQ=WEEKLY;UNTIL=20270403',
});
const EVENTS = [
  trip,
  dinner,
  walk,
  date('idea'),
  { ...occurrenceOn(walk, '2027-03-13'), skipped: true },
  {
    ...occurrenceOn(walk, '2027-03-27'),
    title: 'late walk',
    startsAt: '2027-03-28T20:00:00.000Z',
    endsAt: null,
  },
  { ...occurrenceOn(walk, '2027-03-31'), title: 'left behind' },
];
const FILE = writeCalendarFile(EVENTS, { now });

const parsed = (text) =>
  Object.values(nodeIcal.sync.parseICS(text)).filter(({ type }) => type === 'VEVENT');

test('a second parser reads back the same days and text', () => {
  const events = new Map(parsed(FILE).map((event) => [event.summary, event]));
  assert.deepEqual([...events.keys()].sort(), ['dinner', 'left behind', 'trip', 'walk']);
  const { start, end, location, description } = events.get('trip');
  assert.deepEqual([dateToDay(start), dateToDay(end)], ['2027-03-03', '2027-03-05']);
  assert.deepEqual([location, description], [trip.place, MEMO]);
  assert.equal(events.get('dinner').end.toISOString(), dinner.endsAt);
  const walks = nodeIcal.expandRecurringEvent(events.get('walk'), {
    from: new Date(now),
    to: new Date('2028-01-01'),
  });
  assert.deepEqual(
    walks.map((one) => `${one.start.toISOString().slice(0, 13)} ${one.summary}`),
    ['2027-03-06T17 walk', '2027-03-20T16 walk', '2027-03-28T20 late walk', '2027-04-03T16 walk'],
  );
});

test('the file holds no money or memories, and no line is longer than 75 bytes', () => {
  assert.doesNotMatch(FILE, /87654|secret/);
  assert.ok(FILE.split('\r\n').every((line) => Buffer.byteLength(line) <= 75));
});

test('a series’ zone is defined in the file, with its clock changes', () => {
  const zone = new ICAL.Timezone(ICAL.Component.fromString(FILE).getFirstSubcomponent('vtimezone'));
  const hoursAt = (time) => zone.utcOffset(ICAL.Time.fromDateTimeString(time)) / 3600;
  const times = [
    '2027-03-14T01:30:00',
    '2027-03-14T03:30:00',
    '2040-07-01T12:00:00',
    '2040-12-01T12:00:00',
  ];
  assert.deepEqual(times.map(hoursAt), [-8, -7, -7, -8]);
});

test('one date, or the series of one occurrence, is written alone', () => {
  const titlesOf = (only) => parsed(writeCalendarFile(EVENTS, { now, only })).map((e) => e.summary);
  assert.deepEqual(titlesOf(trip), ['trip']);
  assert.deepEqual(titlesOf(occurrenceOn(walk, '2027-03-20')), ['walk']);
});

test('importing the export gives the same calendar', async () => {
  const fields = [
    'title',
    'place',
    'memo',
    'emoji',
    'startsAt',
    'endsAt',
    'timezone',
    'startDay',
    'endDay',
  ];
  const shown = (events) =>
    occurrencesBetween(events, '2027-01-01', '2027-12-31', 'UTC').map((one) =>
      fields.map((name) => one[name]),
    );
  assert.deepEqual(shown(await recordsIn(FILE)), shown(EVENTS));
});
