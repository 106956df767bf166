/** Help with choosing a day, and what the month's grid marks. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { predictCycle } from '../cycle/prediction.js';
import { anniversaryCount } from './anniversaries.js';
import { holidayOn } from './holidays.js';
import { gridRange, markDays } from './monthMarks.js';
import {
  budgetedDates,
  nearestClearWeekend,
  overlapsOf,
  periodWindows,
  stillToSpend,
} from './planning.js';
import { TestCalendar, TOKYO, at } from './testing/testCalendar.js';
import { milestoneOn, nextMilestone } from './together.js';

const prediction = predictCycle(
  ['2027-02-27', '2027-03-27', '2027-04-24'].map((day) => ({ day, periodFlag: 'start' })),
);
const allDay = (startDay, endDay = startDay) => ({ startDay, endDay });

test('dates overlap when they share time, and not when one follows the other', () => {
  const calendar = new TestCalendar();
  const endsAt = at('2027-05-08', '14:00').startsAt;
  calendar.add({ title: 'Lunch', ...at('2027-05-08', '12:00'), endsAt });
  calendar.add({ title: 'Off', ...allDay('2027-05-08'), cancelled: true });
  calendar.add({ title: 'Birthday', ...allDay('2027-05-08'), anniversary: true });
  const titles = (date) => overlapsOf(calendar.events, date, TOKYO).map(({ title }) => title);
  assert.deepEqual(titles(at('2027-05-08', '13:30')), ['Lunch']);
  assert.deepEqual(titles(allDay('2027-05-07', '2027-05-09')), ['Lunch']);
  assert.deepEqual(titles(at('2027-05-08', '14:00')), []);
  assert.deepEqual(titles(calendar.events[0]), []);
});

test('a window holds the likely range and the period, and nothing that has passed', () => {
  const first = (today) => periodWindows(prediction, today)[0];
  assert.deepEqual(first('2027-05-06'), { from: '2027-05-20', to: '2027-05-26' });
  assert.deepEqual(first('2027-05-23'), { from: '2027-05-23', to: '2027-05-26' });
  assert.deepEqual(periodWindows(prediction, '2027-06-01'), []);
  assert.deepEqual(periodWindows(null, '2027-05-06'), []);
});

test('the clear weekend is the nearest that is ahead and free of the period and of trips', () => {
  const calendar = new TestCalendar();
  const clearFor = (date, today = '2027-05-06') =>
    nearestClearWeekend(calendar.events, date, { prediction, today, zone: TOKYO })?.day;
  assert.equal(clearFor(allDay('2027-05-20')), '2027-05-15');
  assert.equal(clearFor(allDay('2027-05-20'), '2027-05-17'), '2027-05-29');
  assert.equal(clearFor(allDay('2027-05-21', '2027-05-23')), '2027-05-28');
  calendar.add(allDay('2027-05-30', '2027-05-31'));
  assert.equal(clearFor(allDay('2027-05-21', '2027-05-23')), '2027-05-14');
  assert.equal(clearFor(allDay('2027-05-21', '2027-06-21')), undefined);
});

test('planned dates take from the wallet only what their budgets have not yet spent', () => {
  const calendar = new TestCalendar();
  calendar.spend(calendar.add({ ...allDay('2027-05-20'), budget: 50_000 }), 30_000);
  calendar.spend(calendar.add({ ...allDay('2027-05-21'), budget: 1000 }), 5000);
  calendar.add({ ...allDay('2027-05-01'), budget: 2000, repeat: 'FREQ=WEEKLY' });
  calendar.add({ ...allDay('2027-05-25'), budget: 9000, cancelled: true });
  const clock = { now: Date.parse('2027-05-16T00:00:00Z'), zone: TOKYO };
  assert.equal(stillToSpend(calendar, budgetedDates(calendar.events, clock)), 24_000);
});

test('a trip is one bar in each week, and a late evening is dots', () => {
  const calendar = new TestCalendar();
  calendar.add(allDay('2027-05-07', '2027-05-10'));
  calendar.add(allDay('2027-05-08', '2027-05-09'));
  calendar.add({ ...at('2027-05-12', '22:00'), endsAt: at('2027-05-13', '01:00').startsAt });
  const range = gridRange('2027-05', 0);
  assert.deepEqual(range, ['2027-04-25', '2027-06-05']);
  const marks = markDays(calendar.between(...range), ...range, TOKYO);
  const lengths = (date) => marks.get(`2027-05-${date}`).bars.map(({ days }) => days);
  assert.deepEqual(['07', '08', '09', '10', '12'].map(lengths), [[2], [0, 1], [2, 1], [0], []]);
  assert.equal(marks.get('2027-05-13').dots.length, 1);
});

test('holidays include the substitute for one that falls on a Sunday', () => {
  assert.equal(holidayOn('2027-05-05').ja, 'こどもの日');
  assert.ok(holidayOn('2027-03-22'));
  assert.equal(holidayOn('2027-05-06'), null);
});

test('milestones are day 100 and every 500th', () => {
  const days = ['2024-08-22', '2024-11-30', '2025-03-10', '2026-01-04', '2027-05-19'];
  const marked = days.map((day) => milestoneOn('2024-08-22', day));
  assert.deepEqual(marked, [null, 100, null, 500, 1000]);
  assert.deepEqual(nextMilestone('2024-08-22', '2027-05-06'), { days: 1000, day: '2027-05-19' });
});

test('an anniversary counts the years since its first day', () => {
  const calendar = new TestCalendar();
  calendar.add({ ...allDay('2024-05-12'), repeat: 'FREQ=YEARLY', anniversary: true });
  const count = (day) => anniversaryCount(calendar.events, calendar.on(day));
  assert.deepEqual(['2024-05-12', '2027-05-12'].map(count), [0, 3]);
});
