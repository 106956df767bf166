/** Expanding repeats, and refusing the rules that cannot be kept. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import rrule from 'rrule';
import { addDays, weekdayOf } from '../days.js';
import { checkWrite } from '../records/check.js';
import { occurrenceId } from '../records/ids.js';
import { wallClock } from '../zones.js';
import { choiceOf, repeatKindsFor, ruleFor } from './choices.js';
import { clockFieldsOf, timesFrom } from './clockFields.js';
import { findOccurrence } from './occurrences.js';
import { LOS_ANGELES, TestCalendar, TOKYO, at } from './testing/testCalendar.js';
import { spanOf } from './when.js';

const SEEDED = { seed: 2027, numRuns: 150 };
const aDay = fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2026-01-01', days));
const aZone = fc.constantFrom(LOS_ANGELES, 'Europe/London', 'Australia/Lord_Howe', TOKYO);

function repeating(times, repeat) {
  const calendar = new TestCalendar();
  const rule = typeof repeat === 'string' ? repeat : ruleFor({ interval: 1, ...repeat }, times);
  calendar.add({ ...times, repeat: rule });
  return calendar;
}

const startDays = (calendar, from, to) => calendar.between(from, to).map((date) => date.startDay);

test('a rule may pick by position within a week, and mix plain and numbered weekdays', () => {
  const days = (rule) =>
    repeating({ startDay: '2027-04-23' }, rule).days('2027-04-24', '2027-05-10').join(' ');
  assert.equal(days('FREQ=WEEKLY;BYDAY=TH,FR,SA;BYSETPOS=2'), '04-30 05-07');
  assert.equal(days('FREQ=WEEKLY;BYDAY=FR,SA;BYSETPOS=-1;INTERVAL=2'), '04-24 05-08');
  assert.equal(days('FREQ=DAILY;BYDAY=SU;BYSETPOS=1'), '04-25 05-02 05-09');
  assert.equal(days('FREQ=MONTHLY;BYDAY=MO,1FR,1MO'), '04-26 05-03 05-07 05-10');
});

test('yearly from February 29 falls on the 28th, and on the 29th in a leap year', () => {
  const calendar = repeating({ startDay: '2028-02-29' }, { kind: 'yearly' });
  assert.deepEqual(startDays(calendar, '2029-01-01', '2032-12-31'), [
    ...['2029-02-28', '2030-02-28', '2031-02-28'],
    '2032-02-29',
  ]);
});

test('monthly from a late day falls back to the end of a shorter month', () => {
  const from = (startDay) =>
    repeating({ startDay }, { kind: 'monthlyByDay' }).days('2027-02-01', '2027-04-30');
  assert.deepEqual(from('2027-01-31'), ['02-28', '03-31', '04-30']);
  assert.deepEqual(from('2027-01-30'), ['02-28', '03-30', '04-30']);
  assert.deepEqual(from('2027-01-29'), ['02-28', '03-29', '04-29']);
});

test('a stored rule skips a month that lacks its day, as RFC 5545 says', () => {
  const calendar = repeating({ startDay: '2027-01-31' }, 'FREQ=MONTHLY');
  assert.deepEqual(calendar.days('2027-01-01', '2027-04-30'), ['01-31', '03-31']);
});

test('monthly by weekday offers the last one where it is the last', () => {
  const from = (kind) =>
    repeating({ startDay: '2027-04-24' }, { kind }).days('2027-05-01', '2027-06-30');
  assert.deepEqual(from('monthlyByWeekday'), ['05-22', '06-26']);
  assert.deepEqual(from('monthlyByLastWeekday'), ['05-29', '06-26']);
  assert.ok(!repeatKindsFor('2027-05-22').includes('monthlyByLastWeekday'));
  assert.ok(!repeatKindsFor('2027-05-29').includes('monthlyByWeekday'));
});

test('22:00 to 24:00 marks that day only, and 22:00 to 01:00 marks two', () => {
  const until = (endTime) => {
    const times = timesFrom({ day: '2027-05-03', startTime: '22:00', endTime, zone: TOKYO });
    return spanOf(times, TOKYO).last;
  };
  assert.deepEqual([until('00:00'), until('01:00')], ['2027-05-03', '2027-05-04']);
});

test('Saturdays at 09:00 in Tokyo are Fridays at 17:00 in Los Angeles in May', () => {
  const calendar = repeating(at('2017-01-07', '09:00'), { kind: 'weekly' });
  const seen = calendar
    .between('2027-05-01', '2027-05-31', LOS_ANGELES)
    .map(({ startsAt }) => wallClock(startsAt, LOS_ANGELES));
  assert.deepEqual(
    seen,
    ['07', '14', '21', '28'].map((date) => ({ day: `2027-05-${date}`, time: '17:00' })),
  );
});

test('an all-day date is on the same days in every zone', () => {
  const calendar = new TestCalendar();
  calendar.add({ startDay: '2027-05-03', endDay: '2027-05-04' });
  for (const zone of [TOKYO, LOS_ANGELES, 'Pacific/Kiritimati']) {
    const counts = ['02', '03', '04', '05'].map(
      (date) => calendar.between(`2027-05-${date}`, `2027-05-${date}`, zone).length,
    );
    assert.deepEqual(counts, [0, 1, 1, 0]);
  }
});

test('a long date and a long occurrence show in the months that they only pass through', () => {
  const calendar = repeating({ startDay: '2026-03-20', endDay: '2026-06-10' }, 'FREQ=YEARLY');
  calendar.add({ startDay: '2027-02-01', endDay: '2027-08-01' });
  assert.deepEqual(calendar.days('2027-05-05', '2027-05-05'), ['02-01', '03-20']);
});

test('the last day of a repeat is included, in its own zone', () => {
  const choice = { kind: 'weekly', interval: 2, until: '2027-05-29' };
  const calendar = repeating(at('2027-05-01', '23:30', LOS_ANGELES), choice);
  assert.deepEqual(calendar.days('2027-01-01', '2027-12-31', LOS_ANGELES), [
    '05-01',
    '05-15',
    '05-29',
  ]);
  assert.deepEqual(choiceOf(calendar.events[0]), choice);
});

test('an occurrence is found by its derived id, and a series by its first occurrence', () => {
  const { events } = repeating({ startDay: '2027-05-01' }, 'FREQ=WEEKLY');
  const id = occurrenceId(events[0].id, '2027-06-12');
  assert.equal(findOccurrence(events, id).startDay, '2027-06-12');
  assert.equal(findOccurrence(events, events[0].id).startDay, '2027-05-01');
});

test('a repeat keeps its wall-clock time across clock changes', () => {
  const aTime = fc.constantFrom('00:00', '00:30', '03:00', '09:00', '19:15', '23:45');
  const aKind = fc.constantFrom('weekly', 'monthlyByDay', 'monthlyByWeekday', 'yearly');
  fc.assert(
    fc.property(aDay, aTime, aZone, aZone, aKind, (day, startTime, zone, reader, kind) => {
      const times = timesFrom({ day, startTime, endTime: '23:50', zone });
      const dates = repeating(times, { kind }).between(addDays(day, -2), addDays(day, 400), reader);
      assert.ok(dates.length >= 2);
      for (const { startsAt, endsAt, occurrenceDay } of dates) {
        assert.deepEqual(wallClock(startsAt, zone), { day: occurrenceDay, time: startTime });
        assert.deepEqual(wallClock(endsAt, zone), { day: occurrenceDay, time: '23:50' });
      }
    }),
    SEEDED,
  );
});

test('an hour that the clocks skip moves that one occurrence only', () => {
  const calendar = repeating(at('2027-03-07', '02:30', LOS_ANGELES), { kind: 'weekly' });
  const times = calendar
    .between('2027-03-07', '2027-03-21', LOS_ANGELES)
    .map(({ startsAt }) => wallClock(startsAt, LOS_ANGELES).time);
  assert.deepEqual(times, ['02:30', '03:30', '02:30']);
});

test('any range gives what rrule gives by walking from the first day', () => {
  const aPattern = fc.constantFrom(
    ...['DAILY', 'DAILY;BYDAY=MO,TU,SA', 'WEEKLY', 'WEEKLY;BYDAY=SU,WE', 'WEEKLY;BYMONTH=1,7'],
    ...['WEEKLY;BYDAY=SU,TU;WKST=SU', 'MONTHLY', 'MONTHLY;BYDAY=-1FR,2MO', 'YEARLY'],
    ...['MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-2,1', 'YEARLY;BYMONTH=3,11;BYDAY=2SU'],
    ...[
      'MONTHLY;BYDAY=2SA',
      'YEARLY;BYYEARDAY=100,-1',
      'YEARLY;BYWEEKNO=20;BYDAY=MO',
      'MONTHLY;BYMONTHDAY=13;BYDAY=FR',
    ],
  );
  const anEnd = fc.constantFrom('', ';COUNT=1', ';COUNT=7', ';COUNT=90', ';UNTIL=20450101');
  const numbers = [fc.integer({ min: 1, max: 3 }), fc.nat(900)];
  fc.assert(
    fc.property(aDay, aPattern, anEnd, ...numbers, (day, pattern, end, interval, skip) => {
      const midnight = (each) => new Date(`${each}T00:00:00Z`);
      const walk = (text, start) =>
        new rrule.RRule({ ...rrule.RRule.parseString(text), dtstart: midnight(start) });
      const toDay = (date) => date.toISOString().slice(0, 10);
      const startDay = toDay(walk(`FREQ=${pattern}`, day).after(midnight(day), true));
      const rule = `FREQ=${pattern};INTERVAL=${interval}${end}`;
      const [from, to] = [addDays(startDay, skip - 30), addDays(startDay, skip + 400)];
      assert.deepEqual(
        startDays(repeating({ startDay }, rule), from, to),
        walk(rule, startDay).between(midnight(from), midnight(to), true).map(toDay),
      );
    }),
    SEEDED,
  );
});

test('the form reads back the repeat and the times that it wrote', () => {
  const aTime = fc.option(fc.constantFrom('00:00', '09:00', '22:00'));
  fc.assert(
    fc.property(aDay, fc.nat(3), aTime, aTime, aZone, (day, length, startTime, endTime, zone) => {
      const lastDay = length > 0 ? addDays(day, length) : null;
      const times = timesFrom({ day, lastDay, startTime, endTime, zone });
      const again = timesFrom(clockFieldsOf(times, TOKYO));
      const end = ({ endsAt, startsAt }) => endsAt ?? startsAt;
      assert.deepEqual({ ...again, endsAt: end(again) }, { ...times, endsAt: end(times) });
      for (const kind of repeatKindsFor(day)) {
        const choice = { kind, interval: 1 + weekdayOf(day), until: addDays(day, 400) };
        assert.deepEqual(choiceOf({ ...times, repeat: ruleFor(choice, times) }), choice);
      }
    }),
    SEEDED,
  );
});

const refusalOf = (fields) =>
  checkWrite('events', { title: 'Date', ...fields }, { timezone: TOKYO }).problems[0]?.code;

const REFUSED = {
  repeat_too_frequent: ['FREQ=HOURLY', 'FREQ=SECONDLY;COUNT=2', 'FREQ=DAILY;BYHOUR=9,21'],
  repeat_never: [
    ...['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=DAILY;BYMONTH=4;BYMONTHDAY=31'],
    ...['FREQ=DAILY;INTERVAL=7;BYDAY=MO', 'FREQ=MONTHLY;BYDAY=6SA', 'FREQ=WEEKLY;COUNT=0'],
    ...[
      'FREQ=DAILY;BYSETPOS=2',
      'FREQ=MONTHLY;BYMONTHDAY=1;BYSETPOS=2',
      'FREQ=MONTHLY;INTERVAL=12;BYMONTH=6',
    ],
  ],
  repeat_ended: ['FREQ=WEEKLY;UNTIL=20270430', 'FREQ=WEEKLY;UNTIL=20270430T235959Z'],
  bad_repeat: [
    ...['weekly', 'INTERVAL=2', 'FREQ=WEEKLY;INTERVAL=0', 'FREQ=WEEKLY;FREQ=DAILY', '__proto__=1'],
    ...['FREQ=WEEKLY;BYDAY=XX', 'FREQ=WEEKLY;UNTIL=20270231', 'FREQ=DAILY;COUNT=99999999'],
    ...['FREQ=WEEKLY\nEXDATE:20270508', 'FREQ=DAILY;BYHOUR=3', 'FREQ=WEEKLY;BYDAY=1SA'],
  ],
};

for (const [code, rules] of Object.entries(REFUSED)) {
  test(`rules are refused as ${code}`, () => {
    const refusals = rules.map((repeat) => refusalOf({ ...at('2027-05-01', '09:00'), repeat }));
    assert.deepEqual(refusals, Array(rules.length).fill(code));
  });
}

test('a date lasts 366 days at most, and does not end before it starts', () => {
  const ending = (endDay) => refusalOf({ startDay: '2027-01-01', endDay });
  assert.deepEqual(['2028-01-01', '2028-01-02', '2026-12-31'].map(ending), [
    undefined,
    'date_too_long',
    'ends_before_start',
  ]);
});
