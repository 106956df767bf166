/** Checklists that two people, or a program that knows no ids, change at once. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KINDS } from '../records/kinds.js';
import { inPresentShape } from '../records/record.js';
import { TestCalendar, inBothOrders, itemId } from './testing/testCalendar.js';

const DAY = '2027-05-08';
const item = (name, text = name) => ({ id: itemId(name), text, done: false });
const [HAT, MAP] = [item('Hat'), item('Map')];

const listOf = (calendar) =>
  calendar
    .on(DAY)
    .checklist.map(({ text, done }) => `${text}${done ? '✓' : ''}`)
    .join(' ');

const listing = (calendar, ...checklist) => calendar.editing(DAY, 'one', { checklist });
const ticking = (calendar, { id }) => [
  'tickItem',
  { id: calendar.on(DAY).id, itemId: id, done: true },
];

const CASES = {
  'two new items and a tick': [
    (c) => [listing(c, HAT, MAP, item('Tea'), item('Rug')), ticking(c, MAP)],
    'Hat Map✓ Tea Rug',
  ],
  'a tick and a rewording': [
    (c) => [ticking(c, HAT), listing(c, item('Hat', 'Cap'), MAP)],
    'Cap✓ Map',
  ],
  'two ticks': [(c) => [ticking(c, HAT), ticking(c, MAP)], 'Hat✓ Map✓'],
  'the same tick twice': [(c) => [ticking(c, HAT), ticking(c, HAT)], 'Hat✓ Map'],
  'a removal and a new item': [
    (c) => [listing(c, MAP), listing(c, HAT, MAP, item('Tea'))],
    'Map Tea',
  ],
  'a removal and a rewording': [
    (c) => [listing(c, MAP), listing(c, item('Hat', 'Cap'), MAP)],
    'Cap Map',
  ],
};

for (const repeat of [null, 'FREQ=DAILY']) {
  const picnic = () => {
    const calendar = new TestCalendar();
    calendar.add({ startDay: repeat ? '2027-05-01' : DAY, repeat, checklist: [HAT, MAP] });
    return calendar;
  };
  const of = repeat ? 'an occurrence' : 'a date';

  for (const [name, [changesOn, expected]] of Object.entries(CASES)) {
    test(`${name} on ${of} both hold`, () => {
      assert.deepEqual(inBothOrders(picnic, changesOn).map(listOf), [expected, expected]);
    });
  }

  test(`two rewordings of one item on ${of} are both kept`, () => {
    const changesOn = (c) => ['Cap', 'Beret'].map((text) => listing(c, item('Hat', text), MAP));
    assert.deepEqual(inBothOrders(picnic, changesOn).map(listOf), [
      'Cap Beret Map',
      'Beret Cap Map',
    ]);
  });
}

const plain = (...texts) => texts.map((text) => ({ text, done: false }));

test('a stored list with no ids gets the same ones on every reading, and like items differ', () => {
  const read = () => inPresentShape(KINDS.events, { checklist: plain('Map', 'Map') }).checklist;
  assert.deepEqual(read(), read());
  assert.equal(new Set(read().map(({ id }) => id)).size, 2);
});

test('a whole list sent with no ids keeps the ids, and ticks that its count of flips has missed', () => {
  const calendar = new TestCalendar();
  const { id } = calendar.add({ startDay: DAY, checklist: [HAT, MAP] });
  calendar.run(ticking(calendar, HAT));
  const counted = plain('Tea', 'Hat', 'Map').map((each) => ({ ...each, flips: 0 }));
  assert.equal(calendar.save('events', id, { checklist: counted }).checklist[1].id, HAT.id);
  assert.equal(listOf(calendar), 'Tea Hat✓ Map');
  calendar.save('events', id, { checklist: plain('Hat') });
  assert.equal(listOf(calendar), 'Hat');
});
