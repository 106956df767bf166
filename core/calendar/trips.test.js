/** Whose a plan is, trips and their parts, and a date made from an expense. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { derivedId } from '../records/ids.js';
import { totalOf, tripTotalOf } from './costs.js';
import { aYearAgo, datesToRemember } from './lookingBack.js';
import { budgetedDates, overlapsOf, stillToSpend } from './planning.js';
import { datesOfYear, reviewYear } from './review.js';
import { searchDates } from './search.js';
import { A, B, TOKYO, TestCalendar, at, inBothOrders } from './testing/testCalendar.js';
import { nextDate, pastDates } from './timeline.js';
import { partsByDay } from './trips.js';

const clockOn = (day) => ({ now: Date.parse(at(day, '08:00').startsAt), zone: TOKYO, limit: 20 });
const titles = (dates) => dates.map(({ title }) => title);

test('only a plan for both is the next date, a memory or in the review, but any plan clashes', () => {
  const calendar = new TestCalendar();
  calendar.add({ title: 'Dentist', who: B.id, ...at('2027-05-08', '10:00') });
  calendar.add({ title: 'Dinner', ...at('2027-05-10', '19:00') });
  const { events } = calendar;
  assert.equal(nextDate(events, clockOn('2027-05-07')).title, 'Dinner');
  assert.deepEqual(datesToRemember(events, '2027-05-09', TOKYO), []);
  assert.equal(aYearAgo(events, '2028-05-08', TOKYO), null);
  assert.deepEqual(titles(pastDates(events, clockOn('2027-06-01'))), ['Dinner']);
  assert.deepEqual(titles(datesOfYear(events, 2027, clockOn('2027-06-01'))), ['Dinner']);
  assert.deepEqual(titles(overlapsOf(events, at('2027-05-08', '11:00'), TOKYO)), ['Dentist']);
  assert.throws(() => calendar.add({ who: derivedId('stranger') }), {
    code: 'unknown_reference',
    field: 'who',
  });
});

function kyoto() {
  const calendar = new TestCalendar();
  const trip = calendar.add({
    title: 'Kyoto',
    startDay: '2027-05-14',
    endDay: '2027-05-16',
    budget: 50_000,
  });
  const part = (title, more) => calendar.add({ title, tripId: trip.id, ...more });
  const temple = part('Temple', { ...at('2027-05-15', '09:00'), budget: 2000 });
  const train = part('Train', at('2027-05-14', '08:00'));
  part('Tea house');
  calendar.spend(trip, 30_000);
  calendar.spend(temple, 1000);
  calendar.spend(train, 12_000);
  const plan = () =>
    partsByDay(calendar.events, trip.id, TOKYO).map(([day, parts]) => `${day} ${titles(parts)}`);
  return { calendar, trip, temple, plan };
}

const PLAN = ['2027-05-14 Train', '2027-05-15 Temple', 'null Tea house'];

test('a trip lists its parts by day, and counts their costs and budgets once', () => {
  const { calendar, trip, plan } = kyoto();
  assert.deepEqual(plan(), PLAN);
  assert.deepEqual([totalOf(calendar, trip), tripTotalOf(calendar, trip)], [30_000, 43_000]);
  assert.equal(stillToSpend(calendar, budgetedDates(calendar.events, clockOn('2027-05-01'))), 7000);
  const dates = datesOfYear(calendar.events, 2027, clockOn('2027-06-01'));
  const { count, total, average } = reviewYear(
    dates,
    dates.map((date) => totalOf(calendar, date)),
    2027,
    TOKYO,
  );
  assert.deepEqual([count, total, average], [1, 43_000, 43_000]);
});

test('a part and its trip do not clash, but two parts do', () => {
  const { calendar, trip, temple } = kyoto();
  const clashes = (date) => titles(overlapsOf(calendar.events, date, TOKYO));
  assert.deepEqual([clashes(trip), clashes(temple)], [[], []]);
  assert.deepEqual(clashes({ ...at('2027-05-15', '10:00'), tripId: trip.id }), ['Temple']);
  assert.deepEqual(clashes(at('2027-05-15', '15:00')), ['Kyoto']);
});

test('a trip moves with its parts only if asked, and once however often the change is made', () => {
  const { calendar, trip, plan } = kyoto();
  const later = { startDay: '2027-05-21', endDay: '2027-05-23' };
  calendar.edit(trip, 'one', later).undo();
  assert.deepEqual(plan(), PLAN);
  const move = calendar.editing(trip, 'one', later, { withParts: true });
  const { undo } = calendar.run(move);
  calendar.run(move);
  assert.deepEqual(plan(), ['2027-05-21 Train', '2027-05-22 Temple', 'null Tea house']);
  undo();
  assert.deepEqual(plan(), PLAN);
});

test('a deleted trip leaves its parts as dates, and Undo gathers them again', () => {
  const { calendar, trip, plan } = kyoto();
  const { undo } = calendar.delete(trip);
  const late = calendar.add({ title: 'Shrine', tripId: trip.id, ...at('2027-05-15', '14:00') });
  assert.deepEqual([plan(), late.tripId, calendar.on('2027-05-14').title], [[], null, 'Train']);
  undo();
  assert.deepEqual(plan(), [PLAN[0], `${PLAN[1]},Shrine`, PLAN[2]]);
});

test('a trip is not part of a trip, and a part does not repeat', () => {
  const { calendar, trip, temple } = kyoto();
  const other = calendar.add({ startDay: '2027-06-01' });
  const joining =
    ({ id }, tripId) =>
    () =>
      calendar.save('events', id, { tripId });
  assert.throws(joining(other, temple.id), { code: 'trip_in_trip' });
  assert.throws(joining(trip, other.id), { code: 'trip_in_trip' });
  assert.throws(joining(other, other.id), { code: 'trip_in_trip' });
  assert.throws(joining(other, derivedId('nothing')), { code: 'unknown_reference' });
  assert.throws(() => calendar.edit(temple, 'one', { repeat: 'FREQ=DAILY' }), {
    code: 'part_repeats',
  });
});

test('both partners make one expense a date, and there is one date with that cost', () => {
  function dinner() {
    const calendar = new TestCalendar();
    calendar.spend({ id: null }, 8400);
    return calendar;
  }
  const making = (c) => [
    'dateFromExpense',
    { expenseId: c.memory.all('expenses')[0].id, title: 'Dinner' },
  ];
  for (const calendar of inBothOrders(dinner, (c) => [making(c), making(c)])) {
    assert.deepEqual(
      [calendar.events.length, totalOf(calendar, calendar.on('2027-01-01'))],
      [1, 8400],
    );
  }
  const calendar = dinner();
  calendar.run(making(calendar), { user: A }).undo();
  assert.deepEqual([calendar.events, calendar.memory.all('expenses')[0].dateEventId], [[], null]);
  calendar.run(making(calendar));
  assert.equal(totalOf(calendar, calendar.on('2027-01-01')), 8400);
});

test('search lists a split series once, and beside it an occurrence with words of its own', () => {
  const calendar = new TestCalendar();
  calendar.add({ title: 'Run', startDay: '2027-05-01', repeat: 'FREQ=WEEKLY' });
  calendar.edit('2027-05-15', 'following', { place: 'Park' });
  calendar.edit('2027-05-29', 'following', { place: 'River' });
  calendar.spend(calendar.on('2027-05-08'), 300);
  calendar.edit('2027-05-01', 'one', { memory: 'Blisters' });
  const found = (query) =>
    searchDates(calendar.events, query, clockOn('2027-05-18')).map(({ startDay }) => startDay);
  assert.deepEqual([found('run'), found('river')], [['2027-05-22', '2027-05-01'], ['2027-05-29']]);
});
