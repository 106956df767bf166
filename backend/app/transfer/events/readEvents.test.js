/** Calendars as Google, Apple and Outlook write them. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { occurrencesBetween } from '@couple-wallet/core/calendar/occurrences';
import { zipSync } from 'fflate';
import { calendar, event, eventsIn, recordsIn } from '../testing/files.js';

const fieldsOf = async (...lines) => (await eventsIn(calendar(event(...lines)))).entries[0].fields;
const codesIn = async (...components) =>
  (await eventsIn(calendar(...components))).skipped.map(({ code, params }) => params.code ?? code);

async function shownIn(month, ...components) {
  const records = await recordsIn(calendar(...components));
  return occurrencesBetween(records, `${month}-01`, `${month}-31`, 'Asia/Tokyo').map(
    ({ title, startsAt, startDay, cancelled }) =>
      `${startDay ?? startsAt.slice(0, 16)} ${title}${cancelled ? ' (cancelled)' : ''}`,
  );
}

describe('times', () => {
  test('an all-day entry with DTSTART May 3 and DTEND May 5 is May 3 and 4', async () => {
    const { startDay, endDay } = await fieldsOf('DTSTART;VALUE=DATE:20270503', 'DTEND:20270505');
    assert.deepEqual([startDay, endDay], ['2027-05-03', '2027-05-04']);
  });

  test('a duration gives the end, and a floating time is the couple’s', async () => {
    const { startsAt, endsAt } = await fieldsOf('DTSTART:20270503T190000', 'DURATION:P1DT1H30M');
    assert.deepEqual([startsAt, endsAt], ['2027-05-03T10:00:00.000Z', '2027-05-04T11:30:00.000Z']);
  });

  for (const [tzid, zone] of [
    ['Pacific Standard Time', 'America/Los_Angeles'],
    ['(UTC+09:00) Osaka, Sapporo, Tokyo', 'Asia/Tokyo'],
    ['(UTC+09:00) 大阪、札幌、東京', 'Asia/Tokyo'],
    ['(UTC-05:00) Eastern Time (US & Canada)', 'America/New_York'],
    ['/mozilla.org/20050126_1/Europe/Berlin', 'Europe/Berlin'],
    ['GMT+09:00', 'Etc/GMT-9'],
  ]) {
    test(`"${tzid}" is ${zone}`, async () => {
      assert.equal((await fieldsOf(`DTSTART;TZID="${tzid}":20270503T190000`)).timezone, zone);
    });
  }

  test('a zone with a made-up name is known by its clock changes', async () => {
    const observance = (name, from, to, rule) =>
      `BEGIN:${name}\r\nDTSTART:16010101T020000\r\nTZOFFSETFROM:${from}\r\nTZOFFSETTO:${to}\r\nRRULE:FREQ=YEARLY;${rule}\r\nEND:${name}`;
    const shown = await shownIn(
      '2027-03',
      event(
        'SUMMARY:Call',
        'DTSTART;TZID=Customized Time Zone:20270310T090000',
        'RRULE:FREQ=WEEKLY;COUNT=2',
      ),
      'BEGIN:VTIMEZONE\r\nTZID:Customized Time Zone',
      observance('STANDARD', '-0400', '-0500', 'BYDAY=1SU;BYMONTH=11'),
      observance('DAYLIGHT', '-0500', '-0400', 'BYDAY=2SU;BYMONTH=3'),
      'END:VTIMEZONE',
    );
    assert.deepEqual(shown, ['2027-03-10T14:00 Call', '2027-03-17T13:00 Call']);
  });
});

describe('repeats', () => {
  test('left-out, moved, cancelled and extra occurrences', async () => {
    const shown = await shownIn(
      '2027-05',
      event(
        'UID:a',
        'SUMMARY:Late run',
        'RECURRENCE-ID:20270514T230000Z',
        'DTSTART:20270516T020000Z',
      ),
      event(
        'UID:a',
        'SUMMARY:Run',
        'DTSTART;TZID=Asia/Tokyo:20270501T080000',
        'RRULE:FREQ=WEEKLY',
        'EXDATE;TZID=Asia/Tokyo:20270508T080000,2027052',
        ' 9T080000',
        'RDATE;TZID=Asia/Tokyo:20270505T100000',
        ...['BEGIN:VALARM', 'UID:alarm', 'SUMMARY:Ring', 'END:VALARM'],
      ),
      event('UID:a', 'RECURRENCE-ID;TZID=Asia/Tokyo:20270522T080000', 'STATUS:CANCELLED'),
    );
    assert.deepEqual(shown, [
      '2027-04-30T23:00 Run',
      '2027-05-05T01:00 Run',
      '2027-05-16T02:00 Late run',
      '2027-05-21T23:00 Run (cancelled)',
    ]);
  });

  test('a change to this and all later occurrences moves them, with their exceptions', async () => {
    const later = (day, title, start) =>
      event('UID:a', `SUMMARY:${title}`, `RECURRENCE-ID;RANGE=THISANDFUTURE:${day}`, start);
    const shown = await shownIn(
      '2027-05',
      event(
        'UID:a',
        'SUMMARY:Run',
        'DTSTART:20270503T100000Z',
        'RRULE:FREQ=WEEKLY;BYDAY=MO,TH;COUNT=7',
        'EXDATE:20270513T100000Z',
      ),
      later('20270520T100000Z', 'Walk', 'DTSTART:20270519T080000Z'),
      later('20270510T100000Z', 'Swim', 'DTSTART:20270511T120000Z'),
      event('UID:a', 'SUMMARY:Dive', 'RECURRENCE-ID:20270517T100000Z', 'DTSTART:20270516T120000Z'),
    );
    assert.deepEqual(shown, [
      '2027-05-03T10:00 Run',
      '2027-05-06T10:00 Run',
      '2027-05-11T12:00 Swim',
      '2027-05-16T12:00 Dive',
      '2027-05-19T08:00 Walk',
      '2027-05-23T08:00 Walk',
    ]);
  });

  test('such a change may start at the first occurrence, and is listed if no rule can follow it', async () => {
    const series = (rule) => event('UID:a', 'SUMMARY:Old', 'DTSTART:20270410', `RRULE:${rule}`);
    const moved = event(
      'UID:a',
      'SUMMARY:New',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270410',
      'DTSTART:20270413',
    );
    assert.deepEqual(await shownIn('2027-05', series('FREQ=MONTHLY'), moved), ['2027-05-13 New']);
    assert.deepEqual(await codesIn(series('FREQ=MONTHLY;BYDAY=2SA'), moved), ['later_changes']);
  });

  test('an occurrence that comes without its series is a date of its own', async () => {
    const alone = event('UID:a', 'SUMMARY:Guest', 'RECURRENCE-ID:20270508', 'DTSTART:20270509');
    assert.deepEqual(await shownIn('2027-05', alone), ['2027-05-09 Guest']);
  });

  test('a rule that is too frequent or can never occur is refused with its reason', async () => {
    const repeating = (rule) => event('DTSTART:20270501T100000Z', `RRULE:${rule}`);
    assert.deepEqual(
      await codesIn(repeating('FREQ=SECONDLY'), repeating('FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30')),
      ['repeat_too_frequent', 'repeat_never'],
    );
  });
});

describe('text and faults', () => {
  test('long text is shortened, and the whole title is kept in the memo', async () => {
    const title = '👩‍❤️‍👨記念日'.repeat(11);
    const file = calendar(
      event('DTSTART:20270501', `SUMMARY:${title}`, `DESCRIPTION:${'m'.repeat(600)}`),
    );
    const [{ fields, shortened }] = (await eventsIn(file)).entries;
    assert.equal(fields.title, '👩‍❤️‍👨記念日'.repeat(10));
    assert.ok(fields.memo.startsWith(`${title}\n\nmm`));
    assert.deepEqual(shortened, ['title', 'memo']);
  });

  const CLEAN = calendar(event('UID:a', 'DTSTART:20270501', 'SUMMARY:花見\\, 上野'));
  const bytes = Buffer.from(CLEAN);
  const insideACharacter = bytes.indexOf('見') + 1;
  const SAVED = {
    'with a byte-order mark': `\ufeff${CLEAN}`,
    'in UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le'),
    'with line feeds and blank lines': CLEAN.replaceAll('\r\n', '\n\n'),
    'in lower case': CLEAN.toLowerCase(),
    'with a mistyped END and a stray line': CLEAN.replace('END:VEVENT', 'stray\r\nEND:VEVNT'),
    'folded inside a character': [
      ...bytes.subarray(0, insideACharacter),
      13,
      10,
      32,
      ...bytes.subarray(insideACharacter),
    ],
    'in Google’s zip': zipSync({ 'us@example.com.ics': bytes }),
  };
  for (const [how, content] of Object.entries(SAVED)) {
    test(`a calendar ${how} reads the same`, async () => {
      assert.deepEqual(await eventsIn(content), await eventsIn(CLEAN));
    });
  }

  test('events with no UID, or with one UID between them, are all kept, and copies once', async () => {
    const on = (day, ...lines) => event('SUMMARY:Tea', `DTSTART:202705${day}`, ...lines);
    const events = [on('01'), on('01'), on('02'), on('03', 'UID:x'), on('04', 'UID:x')];
    assert.equal((await shownIn('2027-05', ...events)).length, 4);
  });

  test('one bad event is listed and costs no other', async () => {
    const codes = await codesIn(
      event('SUMMARY:No start'),
      event('DTSTART:20270230'),
      event('DTSTART:20270502T100000Z', 'DTEND:20270501T100000Z'),
      event('DTSTART;TZID=Middle-earth:20270502T100000'),
      event('DTSTART:20270502', 'SUMMARY:\ufffd\ufffd'),
      event('DTSTART:20270504', 'DESCRIPTION:\ufffdQ\ufffd'),
      event('DTSTART:20270503', 'DESCRIPTION:cut short \ufffd'),
    );
    assert.deepEqual(codes, [
      'no_start',
      'bad_day',
      'ends_before_start',
      'unknown_zone',
      'not_utf8',
      'not_utf8',
    ]);
  });

  test('a file that is no calendar, is cut short or holds too many events is refused', async () => {
    await assert.rejects(eventsIn('date,flow'), { code: 'file_not_calendar' });
    await assert.rejects(eventsIn(CLEAN.slice(0, -30)), { code: 'file_damaged' });
    const tooMany = calendar(new Array(20_001).fill(event('DTSTART:20270501')).join('\r\n'));
    await assert.rejects(eventsIn(tooMany), { code: 'file_too_long' });
  });
});
