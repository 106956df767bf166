/** Changing and deleting a series, and what must survive it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../days.js';
import { occurrenceId } from '../../records/ids.js';
import { wallClock } from '../../zones.js';
import { familyChoiceOf } from '../choices.js';
import { totalOf } from '../costs.js';
import { findOccurrence, seriesOf } from '../occurrences.js';
import { TOKYO, TestCalendar, at, itemId, saturdays } from '../testing/testCalendar.js';
import { scopesFor } from './scopes.js';

const MAY = ['2027-04-25', '2027-05-31'];

const may = (calendar) => calendar.days(...MAY).join(' ');
const field = (calendar, name) => calendar.between(...MAY).map((date) => date[name]);
const hours = (calendar) => field(calendar, 'startsAt').map((each) => wallClock(each, TOKYO).time);
const totals = (calendar) => calendar.between(...MAY).map((date) => totalOf(calendar, date));

test('a title changes for this one, for the following, or for all', () => {
  const after = (scope) => {
    const calendar = saturdays();
    calendar.edit('2027-05-15', scope, { title: 'Swim' });
    return field(calendar, 'title').join(' ');
  };
  assert.equal(after('one'), 'Run Run Swim Run Run');
  assert.equal(after('following'), 'Run Run Swim Swim Swim');
  assert.equal(after('all'), 'Swim Swim Swim Swim Swim');
});

test('a delete takes this one, the following, or all', () => {
  const after = (scope) => {
    const calendar = saturdays();
    calendar.delete('2027-05-15', scope);
    return may(calendar);
  };
  assert.equal(after('one'), '05-01 05-08 05-22 05-29');
  assert.equal(after('following'), '05-01 05-08');
  assert.equal(after('all'), '');
});

test('only the scopes that make sense are offered', () => {
  const scopes = (calendar, day, edit) =>
    scopesFor(calendar.events, calendar.on(day), edit).join(' ');
  assert.equal(scopes(saturdays(), '2027-05-15'), 'one following all');
  assert.equal(scopes(saturdays(), '2027-05-01'), 'one all');
  assert.equal(scopes(saturdays(), '2027-05-15', { fields: { repeat: null } }), 'following all');
  const twiceAWeek = saturdays({ repeat: 'FREQ=WEEKLY;BYDAY=TU,SA' });
  const move = { fields: at('2027-05-16', '09:00'), movesDay: true };
  assert.equal(scopes(twiceAWeek, '2027-05-15', move), 'one');
  assert.throws(() => twiceAWeek.edit('2027-05-15', 'all', move.fields), {
    code: 'pattern_cannot_move',
  });
});

test('a skip, a hand-made move and a cost stay with their places when the rest moves', () => {
  const calendar = saturdays(at('2027-01-09', '19:00'));
  calendar.delete('2027-01-30', 'one');
  calendar.edit('2027-02-06', 'one', at('2027-02-07', '19:00'));
  calendar.spend(calendar.on('2027-02-13'), 2400);
  const ids = calendar.between('2027-01-01', '2027-02-20').map(({ id }) => id);
  calendar.edit('2027-01-23', 'following', at('2027-01-22', '19:00'));
  assert.equal(
    calendar.days('2027-01-01', '2027-02-20').join(' '),
    '01-09 01-16 01-22 02-07 02-12 02-19',
  );
  assert.equal(totalOf(calendar, calendar.on('2027-02-12')), 2400);
  assert.deepEqual(
    calendar.between('2027-01-01', '2027-02-20').map(({ id }) => id),
    ids,
  );
});

test('a cancellation and ticks move along, even by a whole week onto another place’s day', () => {
  const calendar = saturdays({ checklist: [{ id: itemId('water'), text: 'Water', done: false }] });
  calendar.edit('2027-05-22', 'one', { cancelled: true });
  calendar.run([
    'tickItem',
    { id: calendar.on('2027-05-29').id, itemId: itemId('water'), done: true },
  ]);
  calendar.edit('2027-05-15', 'following', at('2027-05-08', '18:00'));
  const shown = calendar
    .between(...MAY)
    .map(
      (date) =>
        `${date.occurrenceDay.slice(8)}${date.cancelled ? 'x' : ''}${date.checklist[0].done ? '✓' : ''}`,
    );
  assert.equal(shown.join(' '), '01 08 08 15x 22✓ 29');
});

test('a past occurrence with a memory, a rating or a cost keeps its day, and is not doubled', () => {
  const calendar = saturdays({}, { now: '2027-05-25T00:00:00Z' });
  calendar.spend(calendar.events[0], 800);
  calendar.edit('2027-05-08', 'one', { rating: 5 });
  calendar.edit('2027-05-15', 'one', { place: 'Park' });
  calendar.edit('2027-05-22', 'one', { memory: 'Rain' });
  calendar.edit('2027-05-29', 'all', at('2027-05-30', '10:00'));
  assert.equal(may(calendar), '05-01 05-08 05-16 05-22 05-30');
  assert.deepEqual(totals(calendar), [800, 0, 0, 0, 0]);
});

for (const [corrected, thisYear] of [
  ['2024-05-14', '05-14'],
  ['2023-05-10', '05-10'],
  ['2025-05-12', '05-12'],
]) {
  test(`correcting an anniversary's first day to ${corrected} leaves one a year, with its place`, () => {
    const calendar = new TestCalendar();
    calendar.add({ startDay: '2024-05-12', repeat: 'FREQ=YEARLY', anniversary: true });
    calendar.edit('2027-05-12', 'one', { place: 'Kamakura' });
    calendar.edit('2024-05-12', 'one', { memory: 'The first' });
    calendar.edit('2024-05-12', 'all', { startDay: corrected, endDay: corrected });
    const dates = calendar.between('2020-01-01', '2028-12-31');
    assert.deepEqual(
      dates.map(({ startDay }) => startDay.slice(5)),
      Array(2029 - parseInt(corrected, 10)).fill(thisYear),
    );
    assert.equal(calendar.on(`2027-${thisYear}`).place, 'Kamakura');
    assert.equal(dates.filter(({ memory }) => memory === 'The first').length, 1);
  });
}

test('monthly places survive a move to the month’s end, and on to a weekday', () => {
  const calendar = new TestCalendar();
  calendar.add({ startDay: '2027-01-15', repeat: 'FREQ=MONTHLY;BYMONTHDAY=15;UNTIL=20270515' });
  calendar.delete('2027-03-15', 'one');
  const year = () => calendar.days('2027-01-01', '2027-12-31').join(' ');
  calendar.edit('2027-01-15', 'all', { startDay: '2027-01-31', endDay: '2027-01-31' });
  assert.equal(year(), '01-31 02-28 04-30 05-31');
  calendar.edit('2027-02-28', 'following', {
    startDay: '2027-02-13',
    endDay: '2027-02-13',
    repeat: 'FREQ=MONTHLY;BYDAY=2SA;UNTIL=20270531',
  });
  assert.equal(year(), '01-31 02-13 04-10 05-08');
});

test('"all" reaches occurrence records in the fields that they had not changed', () => {
  const water = { id: itemId('water'), text: 'Water', done: false };
  const calendar = saturdays({ checklist: [water] });
  calendar.edit('2027-05-08', 'one', { title: 'Race' });
  calendar.run(['tickItem', { id: calendar.on('2027-05-08').id, itemId: water.id, done: true }]);
  calendar.edit('2027-05-22', 'one', at('2027-05-22', '06:00'));
  const checklist = [
    { ...water, text: 'Cold water' },
    { id: itemId('towel'), text: 'Towel', done: false },
  ];
  calendar.edit('2027-05-15', 'all', {
    title: 'Jog',
    place: 'Park',
    checklist,
    ...at('2027-05-15', '10:00'),
  });
  assert.equal(field(calendar, 'title').join(' '), 'Jog Race Jog Jog Jog');
  assert.deepEqual(new Set(field(calendar, 'place')), new Set(['Park']));
  assert.equal(hours(calendar).join(' '), '10:00 10:00 10:00 06:00 10:00');
  const listOn = (day) => calendar.on(day).checklist.map(({ text, done }) => `${text} ${done}`);
  assert.deepEqual(listOn('2027-05-08'), ['Cold water true', 'Towel false']);
  assert.deepEqual(listOn('2027-05-01'), ['Cold water false', 'Towel false']);
});

test('deleting a series keeps the occurrences that have a cost or a memory, as dates of their own', () => {
  const calendar = saturdays();
  calendar.spend(calendar.events[0], 800);
  calendar.edit('2027-05-08', 'one', { rating: 5 });
  calendar.edit('2027-05-22', 'one', { title: 'Race' });
  calendar.delete('2027-05-15', 'all');
  assert.equal(may(calendar), '05-01 05-08');
  assert.deepEqual(
    [totals(calendar), field(calendar, 'seriesId')],
    [
      [800, 0],
      [null, null],
    ],
  );
});

test('"following" keeps later costs and skips, and the count of a counted rule', () => {
  const calendar = saturdays({ repeat: 'FREQ=WEEKLY;COUNT=4' });
  calendar.spend(calendar.on('2027-05-22'), 900);
  calendar.delete('2027-05-15', 'one');
  calendar.edit('2027-05-08', 'following', at('2027-05-09', '18:00'));
  assert.equal(may(calendar), '05-01 05-09 05-23');
  assert.deepEqual(
    [hours(calendar), totals(calendar)],
    [
      ['09:00', '18:00', '18:00'],
      [0, 0, 900],
    ],
  );
});

function splitSaturdays() {
  const calendar = saturdays();
  calendar.spend(calendar.on('2027-05-29'), 900);
  calendar.edit('2027-05-15', 'following', { title: 'Swim' });
  return calendar;
}

test('a new time, day or pattern for all reaches every part of a split series', () => {
  for (const day of ['2027-05-08', '2027-05-22']) {
    const after = (fields) => {
      const calendar = splitSaturdays();
      calendar.edit(day, 'all', fields);
      return calendar;
    };
    const retimed = after(at(day, '18:00'));
    assert.deepEqual(hours(retimed), Array(5).fill('18:00'));
    assert.equal(field(retimed, 'title').join(' '), 'Run Run Swim Swim Swim');
    const moved = after(at(addDays(day, -1), '09:00'));
    assert.deepEqual(
      [may(moved), totals(moved)],
      ['04-30 05-07 05-14 05-21 05-28', [0, 0, 0, 0, 900]],
    );
    const thinned = after({ repeat: 'FREQ=WEEKLY;INTERVAL=2' });
    assert.equal(thinned.days('2027-04-25', '2027-06-12').join(' '), '05-08 05-22 05-29 06-05');
  }
});

test('with a new frequency, records become dates of their own, or take the place on their day', () => {
  const calendar = saturdays();
  calendar.edit('2027-05-01', 'all', at('2027-05-02', '09:00'));
  calendar.edit('2027-05-09', 'one', { title: 'Race' });
  calendar.edit('2027-05-16', 'one', { title: 'Relay' });
  calendar.edit('2027-05-02', 'all', { repeat: 'FREQ=WEEKLY;INTERVAL=2' });
  assert.equal(may(calendar), '05-02 05-09 05-16 05-30');
  assert.equal(seriesOf(calendar.events, calendar.on('2027-05-09')), null);
  calendar.edit('2027-05-02', 'all', { repeat: 'FREQ=DAILY' });
  assert.equal(calendar.between('2027-05-02', '2027-05-31').length, 30);
  assert.deepEqual(
    [calendar.on('2027-05-09').title, calendar.on('2027-05-16').title],
    ['Race', 'Relay'],
  );
});

test('a split series has one end, whichever part is edited', () => {
  const calendar = splitSaturdays();
  const endOn = (until) => {
    calendar.edit('2027-05-01', 'all', { repeat: `FREQ=WEEKLY;UNTIL=${until.replace(/-/g, '')}` });
    const series = seriesOf(calendar.events, calendar.on('2027-05-01'));
    assert.equal(familyChoiceOf(calendar.events, series).until, until);
    return calendar.days('2027-05-01', '2027-12-31').join(' ');
  };
  assert.equal(endOn('2027-06-05'), '05-01 05-08 05-15 05-22 05-29 06-05');
  assert.equal(endOn('2027-05-08'), '05-01 05-08 05-29');
  assert.equal(endOn('2027-06-05'), '05-01 05-08 05-15 05-22 05-29 06-05');
});

test('a month-end series stays at the end when it is split in February', () => {
  const calendar = new TestCalendar();
  calendar.add({ startDay: '2027-01-31', repeat: 'FREQ=MONTHLY;BYMONTHDAY=-1' });
  calendar.edit('2027-02-28', 'following', { title: 'Payday' });
  assert.deepEqual(calendar.days('2027-01-01', '2027-04-30'), ['01-31', '02-28', '03-31', '04-30']);
});

test('"Does not repeat" for all keeps past dates with their memos, and the edited one', () => {
  const calendar = saturdays({}, { now: '2027-05-10T00:00:00Z' });
  calendar.edit('2027-05-08', 'one', { memo: 'New shoes' });
  calendar.edit('2027-05-22', 'all', { repeat: null });
  assert.deepEqual(calendar.days('2027-01-01', '2029-12-31'), ['05-01', '05-08', '05-22']);
  assert.equal(calendar.on('2027-05-08').memo, 'New shoes');
});

test('a date that begins to repeat keeps its cost and memory to itself', () => {
  const calendar = new TestCalendar();
  calendar.spend(calendar.add({ startDay: '2027-05-15', rating: 4 }), 3000);
  calendar.edit('2027-05-15', 'one', { repeat: 'FREQ=WEEKLY' });
  assert.deepEqual(
    [totals(calendar), field(calendar, 'rating')],
    [
      [3000, 0, 0],
      [4, null, null],
    ],
  );
});

test('an id from before a move, or one made from the new day, finds the occurrence', () => {
  const calendar = saturdays();
  const [{ id }] = calendar.events;
  calendar.edit('2027-05-01', 'all', at('2027-05-02', '09:00'));
  for (const day of ['2027-05-15', '2027-05-16']) {
    assert.equal(
      findOccurrence(calendar.events, occurrenceId(id, day)).occurrenceDay,
      '2027-05-16',
    );
  }
});
