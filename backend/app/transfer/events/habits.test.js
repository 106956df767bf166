/** What Outlook, Google and Apple write in ways of their own. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { occurrencesBetween } from '@couple-wallet/core/calendar/occurrences';
import { TODAY, calendar, event, eventsIn, inShiftJis, recordsIn } from '../testing/files.js';
import { describeEntry } from './plan.js';

const daysIn = async (...components) =>
  occurrencesBetween(
    await recordsIn(calendar(...components)),
    '2027-01-01',
    '2028-12-31',
    'UTC',
  ).map(({ startDay }) => startDay);
const entryOf = async (...lines) => (await eventsIn(calendar(event(...lines)))).entries[0];

describe('an all-day repeat that ends at an instant', () => {
  const market = (rule, ...more) => event('DTSTART;VALUE=DATE:20270306', `RRULE:${rule}`, ...more);
  const SYDNEY = 'BEGIN:VTIMEZONE\r\nTZID:AUS Eastern Standard Time\r\nEND:VTIMEZONE';

  test('midnight in the couple’s zone means that day', async () => {
    const weekly = market('FREQ=WEEKLY;UNTIL=20270319T150000Z');
    assert.deepEqual(await daysIn(weekly), ['2027-03-06', '2027-03-13', '2027-03-20']);
    assert.deepEqual(await daysIn(market('FREQ=YEARLY;UNTIL=20270305T150000Z')), ['2027-03-06']);
  });

  test('so does midnight in the file’s zone, also for a day that is left out', async () => {
    const weekly = market('FREQ=WEEKLY;UNTIL=20270319T130000Z', 'EXDATE:20270312T130000Z');
    assert.deepEqual(await daysIn(SYDNEY, weekly), ['2027-03-06', '2027-03-20']);
  });

  test('the last second of a day in the west is not the day after', async () => {
    const daily = market('FREQ=DAILY;UNTIL=20270308T075959Z');
    assert.deepEqual(await daysIn('X-WR-TIMEZONE:America/Los_Angeles', daily), [
      '2027-03-06',
      '2027-03-07',
    ]);
  });
});

test('a birthday with no year comes each year, with no age', async () => {
  const birthday = (day) => [
    `DTSTART;VALUE=DATE:1604${day}`,
    'DTEND:16040924',
    'RRULE:FREQ=YEARLY',
  ];
  assert.deepEqual(await daysIn(event(...birthday('0923'))), ['2027-09-23', '2028-09-23']);
  assert.deepEqual(await daysIn(event(...birthday('0229'))), ['2028-02-29']);
  const { fields, yearless } = await entryOf(...birthday('0923'));
  assert.deepEqual([fields.anniversary, yearless], [false, true]);
});

test('a repeat that ran out by COUNT has ended, unless an extra day lies ahead', async () => {
  const ended = async (...lines) =>
    describeEntry(await entryOf('DTSTART:20200104', ...lines), TODAY).repeatEnded;
  assert.equal(await ended('RRULE:FREQ=WEEKLY;COUNT=5'), true);
  assert.equal(await ended('RRULE:FREQ=YEARLY;COUNT=9'), false);
  assert.equal(await ended('RRULE:FREQ=WEEKLY;COUNT=5', 'RDATE:20280101'), false);
});

test('a memo in HTML becomes plain text with its links, and any other stays as it is', async () => {
  const memoOf = async (text, ...lines) =>
    (await entryOf('DTSTART:20270306', `DESCRIPTION:${text}`, ...lines)).fields.memo;
  assert.equal(
    await memoOf(
      '<b>Seats</b><br>See <a href="https://example.com/map">map</a>&nbsp\\;A &amp\\; B',
    ),
    'Seats\nSee map (https://example.com/map) A & B',
  );
  assert.equal(await memoOf('a < b <https://example.com>'), 'a < b <https://example.com>');
  assert.equal(await memoOf('<b>typed</b>', 'UID:1@couple-wallet'), '<b>typed</b>');
});

test('a calendar that is not Unicode says how it was read, and takes the other choice', async () => {
  const file = (title) => calendar(event('DTSTART:20270306', `SUMMARY:${title}`));
  const read = async (bytes, chosen) => {
    const { entries, encoding } = await eventsIn(bytes, { encoding: chosen });
    return [entries[0]?.fields.title, encoding];
  };
  assert.deepEqual(await read(inShiftJis(file('花見'))), ['花見', 'japanese']);
  const western = Buffer.from(file('Café \x96 Ben'), 'latin1');
  assert.deepEqual(await read(western), [undefined, 'unicode']);
  assert.deepEqual(await read(western, 'western'), ['Café – Ben', 'western']);
  assert.deepEqual(await read(file('Café'), 'japanese'), ['Café', null]);
});

test('alarms and guests are counted as left out', async () => {
  const lines = ['ATTENDEE:mailto:a@example.com', 'BEGIN:VALARM', 'ATTACH:Chord', 'END:VALARM'];
  const { ignoredParts } = await eventsIn(calendar(event('DTSTART:20270306', ...lines)));
  assert.deepEqual(ignoredParts, { guests: 1, alarms: 1 });
});
