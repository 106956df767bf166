/** Two partners change one series offline, and their changes arrive in either order. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../days.js';
import { sumYen } from '../../money.js';
import { derivedId } from '../../records/ids.js';
import { wallClock } from '../../zones.js';
import { ruleFor } from '../choices.js';
import { costsOf, totalOf } from '../costs.js';
import { slotIdOf } from '../slots.js';
import {
  A,
  B,
  LOS_ANGELES,
  TOKYO,
  TestCalendar,
  at,
  inBothOrders,
} from '../testing/testCalendar.js';
import { ownDayOf } from '../when.js';
import { scopesFor } from './scopes.js';

const weekly =
  (day, repeat = 'FREQ=WEEKLY') =>
  () => {
    const calendar = new TestCalendar();
    calendar.add({ title: 'Film', ...at(day, '19:00'), repeat });
    return calendar;
  };

const [fridays, wednesdays] = [weekly('2027-01-08'), weekly('2027-01-06')];

function describe(date) {
  const { day, time } = wallClock(date.startsAt, TOKYO);
  return [
    day.slice(5),
    time !== '19:00' && time,
    date.title !== 'Film' && date.title,
    date.place,
    date.memo,
    date.memory,
  ]
    .filter(Boolean)
    .join(' ');
}

const CASES = {
  'Thursdays from here on, and 9 PM for all': [
    fridays,
    (c) => [
      c.editing('2027-01-22', 'following', at('2027-01-21', '19:00')),
      c.editing('2027-01-29', 'all', at('2027-01-29', '21:00')),
    ],
    '01-08 21:00, 01-15 21:00, 01-21 21:00, 01-28 21:00, 02-04 21:00',
  ],
  'a place and a memo from the same day on': [
    wednesdays,
    (c) => [
      c.editing('2027-01-20', 'following', { place: 'Home' }),
      c.editing('2027-01-20', 'following', { memo: 'Tea' }),
    ],
    '01-06, 01-13, 01-20 Home Tea, 01-27 Home Tea, 02-03 Home Tea',
  ],
  'a place, and a memo from a week later': [
    wednesdays,
    (c) => [
      c.editing('2027-01-20', 'following', { place: 'Home' }),
      c.editing('2027-01-27', 'following', { memo: 'Tea' }),
    ],
    '01-06, 01-13, 01-20 Home, 01-27 Home Tea, 02-03 Home Tea',
  ],
  'two titles, of which the later holds where both reach': [
    wednesdays,
    (c) => [
      c.editing('2027-01-27', 'following', { title: 'Swim' }),
      c.editing('2027-01-13', 'following', { title: 'Cycle' }),
    ],
    '01-06, 01-13 Cycle, 01-20 Cycle, 01-27 Cycle, 02-03 Cycle',
  ],
  'two weekdays, of which the later holds where both reach': [
    wednesdays,
    (c) => [
      c.editing('2027-01-13', 'all', at('2027-01-14', '19:00')),
      c.editing('2027-01-27', 'following', at('2027-01-25', '19:00')),
    ],
    '01-07, 01-14, 01-21, 01-25, 02-01',
  ],
  'a move, and a delete of one': [
    fridays,
    (c) => [
      c.editing('2027-01-08', 'all', at('2027-01-07', '19:00')),
      c.deleting('2027-01-22', 'one'),
    ],
    '01-07, 01-14, 01-28, 02-04',
  ],
  'a move, and a later hour for one': [
    fridays,
    (c) => [
      c.editing('2027-01-08', 'all', at('2027-01-07', '19:00')),
      c.editing('2027-01-22', 'one', at('2027-01-22', '20:00')),
    ],
    '01-07, 01-14, 01-21 20:00, 01-28, 02-04',
  ],
  'a move, and every other week': [
    fridays,
    (c) => [
      c.editing('2027-01-08', 'all', at('2027-01-07', '19:00')),
      c.editing('2027-01-08', 'all', { repeat: 'FREQ=WEEKLY;INTERVAL=2' }),
    ],
    '01-07, 01-21, 02-04',
  ],
  'an end, and a new title for all from beyond it': [
    fridays,
    (c) => [
      c.deleting('2027-01-22', 'following'),
      c.editing('2027-01-29', 'all', { title: 'Play' }),
    ],
    '01-08 Play, 01-15 Play',
  ],
  'an end, and a memory beyond it': [
    fridays,
    (c) => [
      c.deleting('2027-01-15', 'following'),
      c.editing('2027-01-29', 'one', { memory: 'Snow' }),
    ],
    '01-08, 01-29 Snow',
  ],
  'a memory and a place for one occurrence': [
    fridays,
    (c) => [
      c.editing('2027-01-15', 'one', { memory: 'Snow' }),
      c.editing('2027-01-15', 'one', { place: 'Home' }),
    ],
    '01-08, 01-15 Home Snow, 01-22, 01-29, 02-05',
  ],
  'a delete of one, and a later edit of it': [
    fridays,
    (c) => [c.deleting('2027-01-15', 'one'), c.editing('2027-01-15', 'one', { place: 'Home' })],
    '01-08, 01-15 Home, 01-22, 01-29, 02-05',
  ],
  'an earlier end, and a later one': [
    weekly('2027-01-08', 'FREQ=WEEKLY;UNTIL=20270129'),
    (c) => [
      c.deleting('2027-01-22', 'following'),
      c.editing('2027-01-08', 'all', { repeat: 'FREQ=WEEKLY' }),
    ],
    '01-08, 01-15',
  ],
};

for (const [name, [makeCalendar, changesOn, expected]] of Object.entries(CASES)) {
  test(name, () => {
    for (const calendar of inBothOrders(makeCalendar, changesOn)) {
      assert.equal(calendar.between('2027-01-01', '2027-02-06').map(describe).join(', '), expected);
    }
  });
}

test('a series that one ends from March 13 and the other from May 1 ends in March', () => {
  const byRule = (c) => c.editing('2027-01-09', 'all', { repeat: 'FREQ=WEEKLY;UNTIL=20270430' });
  for (const second of [(c) => c.deleting('2027-05-01', 'following'), byRule]) {
    const changesOn = (c) => [c.deleting('2027-03-13', 'following'), second(c)];
    for (const calendar of inBothOrders(weekly('2027-01-09'), changesOn)) {
      assert.deepEqual(calendar.days('2027-03-01', '2027-12-31'), ['03-06']);
    }
  }
});

test('words for a stretch that has been ended are refused, so that they can be kept', () => {
  const calendar = fridays();
  const late = calendar.editing('2027-01-29', 'following', { memo: 'Tea' });
  calendar.delete('2027-01-22', 'following');
  assert.throws(() => calendar.run(late), { code: 'date_gone' });
});

test('deleting an occurrence does not bring back its expense that the partner has deleted', () => {
  const id = derivedId('expense');
  function withCost() {
    const calendar = fridays();
    const expense = calendar.spend(calendar.on('2027-01-15'), 800);
    calendar.run(['delete', { kind: 'expenses', id: expense.id }]);
    calendar.save('expenses', id, expense);
    return calendar;
  }
  const changesOn = (c) => [['delete', { kind: 'expenses', id }], c.deleting('2027-01-15', 'one')];
  for (const calendar of inBothOrders(withCost, changesOn)) {
    assert.deepEqual([calendar.memory.all('expenses'), calendar.on('2027-01-15')], [[], undefined]);
  }
});

test('a cost that arrives after its series has changed is never refused', () => {
  const spentOn = (change) => {
    const calendar = fridays();
    const date = calendar.on('2027-01-15');
    calendar.run(change(calendar));
    calendar.spend(date, 800);
    const dates = calendar.between('2027-01-01', '2027-02-06');
    return dates.filter((each) => totalOf(calendar, each) === 800).map(describe);
  };
  assert.deepEqual(
    spentOn((c) => c.editing('2027-01-08', 'all', at('2027-01-09', '19:00'))),
    ['01-16'],
  );
  assert.deepEqual(
    spentOn((c) => c.editing('2027-01-08', 'all', { repeat: 'FREQ=MONTHLY' })),
    ['01-15'],
  );
  assert.deepEqual(
    spentOn((c) => c.deleting('2027-01-08', 'all')),
    [],
  );
});

const aStep = fc.record({
  action: fc.constantFrom('spend', 'spend', 'title', 'time', 'move', 'move', 'repeat', 'remove'),
  pick: fc.nat(30),
  scope: fc.nat(2),
  days: fc.integer({ min: -9, max: 9 }),
  kind: fc.constantFrom('none', 'weekly', 'monthlyByDay', 'monthlyByLastWeekday', 'yearly'),
  interval: fc.integer({ min: 1, max: 3 }),
  // Made offline, and sent after the next step.
  waits: fc.boolean(),
});

function fieldsFor({ action, days, kind, interval }, date) {
  if (action === 'title') return { title: `Date ${days}` };
  if (action === 'repeat')
    return { repeat: kind === 'none' ? null : ruleFor({ kind, interval, until: null }, date) };
  const day = addDays(ownDayOf(date), action === 'move' ? days : 0);
  return at(day, `${12 + days}:15`.padStart(5, '0'), LOS_ANGELES);
}

function changeFor(calendar, step, date) {
  const fields = step.action === 'remove' ? undefined : fieldsFor(step, date);
  const scopes = scopesFor(calendar.events, date, { fields });
  const scope = scopes[step.scope % scopes.length];
  return fields ? calendar.editing(date, scope, fields) : calendar.deleting(date, scope);
}

test('no changes to a series, in any order, lose a linked expense or put two in one place', () => {
  const everything = (calendar) => calendar.between('2026-06-01', '2028-12-31', LOS_ANGELES);
  fc.assert(
    fc.property(fc.array(aStep, { minLength: 4, maxLength: 12 }), (steps) => {
      const calendar = new TestCalendar({ now: '2027-03-01T00:00:00Z' });
      calendar.add({ ...at('2027-02-06', '09:00', LOS_ANGELES), repeat: 'FREQ=WEEKLY;COUNT=20' });
      let [spent, waiting] = [0, null];
      function send(change, options) {
        try {
          calendar.run(change, options);
        } catch (error) {
          assert.equal(error.code, 'date_gone', error.stack);
        }
      }
      for (const step of steps) {
        const before = everything(calendar);
        const date = before[step.pick % before.length];
        if (!date) return;
        const [late, isRemoval] = [waiting, step.action === 'remove'];
        waiting = null;
        if (step.action === 'spend') spent += calendar.spend(date, 100 + step.pick).amount;
        else if (step.waits && !isRemoval) {
          waiting = [
            changeFor(calendar, step, date),
            { user: B, at: new Date(calendar.memory.now + 1).toISOString() },
          ];
        } else if (!isRemoval || costsOf(calendar, date).length === 0) {
          const change = changeFor(calendar, step, date);
          send(change, { user: A });
          if (step.action === 'move' || step.action === 'time') {
            const moved = everything(calendar).find(({ id }) => id === date.id);
            assert.equal(moved.startsAt, change[1].fields.startsAt);
            const isCounted = ({ id }) => before.slice(0, 12).some((each) => each.id === id);
            assert.equal(
              everything(calendar).filter(isCounted).length,
              Math.min(12, before.length),
            );
          }
        }
        if (late) send(...late);
        const shown = everything(calendar);
        assert.equal(sumYen(calendar.memory.all('expenses')), spent);
        assert.equal(sumYen(shown.flatMap((each) => costsOf(calendar, each))), spent);
        const slots = shown.map((each) => slotIdOf(each) ?? each.id);
        assert.equal(new Set(slots).size, slots.length);
      }
    }),
    { seed: 2027, numRuns: 150 },
  );
});
