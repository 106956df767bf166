/** How many dates a change to a series removes, and undoing it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalOf } from '../costs.js';
import { at, saturdays } from '../testing/testCalendar.js';
import { countRemoved } from './removals.js';

const REMOVALS = [
  ['deleting the following', (c) => c.deleting('2027-05-15', 'following'), 7],
  ['deleting all', (c) => c.deleting('2027-05-15', 'all'), 9],
  [
    'an earlier end',
    (c) => c.editing('2027-05-08', 'all', { repeat: 'FREQ=WEEKLY;UNTIL=20270531' }),
    5,
  ],
  [
    'every other week',
    (c) => c.editing('2027-05-01', 'all', { repeat: 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20270710' }),
    3,
  ],
  ['no repeat', (c) => c.editing('2027-05-15', 'following', { repeat: null }), 6],
  ['deleting one with a cost', (c) => c.deleting('2027-05-22', 'one'), 1],
  ['a move', (c) => c.editing('2027-05-15', 'following', at('2027-05-14', '08:00')), 0],
];

for (const [name, changeOn, count] of REMOVALS) {
  test(`${name} removes ${count}, and Undo puts everything back`, () => {
    const calendar = saturdays({ repeat: 'FREQ=WEEKLY;UNTIL=20270710' });
    calendar.spend(calendar.on('2027-05-22'), 800);
    calendar.delete('2027-06-05', 'one');
    calendar.edit('2027-06-12', 'one', { title: 'Race' });
    const shown = () =>
      calendar
        .between('2027-01-01', '2027-12-31')
        .map((date) => [
          date.id,
          date.seriesId,
          date.title,
          date.startsAt,
          totalOf(calendar, date),
        ]);
    const [before, events] = [shown(), calendar.events];
    const { undo } = calendar.run(changeOn(calendar));
    assert.deepEqual(countRemoved(events, calendar.events, '2027-01-01'), { count, through: null });
    undo();
    assert.deepEqual(shown(), before);
    calendar.run(changeOn(calendar));
    assert.equal(shown().length, before.length - count);
  });
}

test('an endless series is counted to the end of the next year', () => {
  const calendar = saturdays();
  const { events } = calendar;
  calendar.delete('2027-05-15', 'following');
  assert.deepEqual(countRemoved(events, calendar.events, '2027-01-01'), {
    count: 86,
    through: 2028,
  });
});

test('undoing a move leaves the cost that the partner has added meanwhile', () => {
  const calendar = saturdays();
  const { undo } = calendar.edit('2027-05-08', 'one', at('2027-05-09', '09:00'));
  calendar.spend(calendar.on('2027-05-09'), 800);
  undo();
  assert.equal(totalOf(calendar, calendar.on('2027-05-08')), 800);
});
