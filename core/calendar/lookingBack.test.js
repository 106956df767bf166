/** The agenda, past dates, search and the year's review. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalOf } from './costs.js';
import { aYearAgo, datesToRemember } from './lookingBack.js';
import { datesOfYear, reviewYear } from './review.js';
import { lastTimeHere, searchDates, suggestPlaces, visitedPlaces } from './search.js';
import { TestCalendar, TOKYO, at } from './testing/testCalendar.js';
import { comingDates, nextDate, pastDates } from './timeline.js';

const TODAY = '2027-05-06';
const clock = { now: Date.parse(at(TODAY, '15:00').startsAt), zone: TOKYO, limit: 20 };
const titles = (dates) => dates.map(({ title }) => title);

function calendarOf(...dates) {
  const calendar = new TestCalendar();
  dates.forEach(calendar.add);
  return calendar;
}

const history = calendarOf(
  { title: 'Snow', place: 'ハコネ', startDay: '2026-05-06' },
  { title: 'Golden Week', place: 'Home', startDay: '2027-04-29', endDay: '2027-05-05' },
  { title: 'Onsen', place: 'はこね', memo: 'Try the ＣＡＦＥ', startDay: '2027-03-01', rating: 5 },
  { title: 'Rained off', place: 'ハコネ', startDay: '2027-04-01', cancelled: true },
  { title: 'Lunch', ...at(TODAY, '12:00'), endsAt: at(TODAY, '13:00').startsAt },
  { title: 'Coffee', ...at(TODAY, '14:00') },
  { title: 'Dinner', ...at(TODAY, '19:00') },
  { title: 'Far off', startDay: '2041-01-01' },
  { title: 'Cafe crawl' },
);

test('past dates are those that have ended, newest first, each once', () => {
  const past = pastDates(history.events, clock);
  assert.deepEqual(titles(past), ['Lunch', 'Golden Week', 'Onsen', 'Snow']);
  assert.deepEqual(pastDates(history.events, { ...clock, limit: 2 }), past.slice(0, 2));
});

test('the agenda reaches any distance, and the next date is the next to begin', () => {
  assert.deepEqual(titles(comingDates(history.events, clock)), ['Coffee', 'Dinner', 'Far off']);
  assert.equal(nextDate(history.events, clock).title, 'Dinner');
  assert.equal(nextDate([], clock), null);
});

test('the next date can be a repeat that began long ago', () => {
  const { events } = calendarOf({ startDay: '2008-02-29', repeat: 'FREQ=YEARLY' });
  assert.equal(nextDate(events, clock).startDay, '2028-02-29');
});

test('search ignores case, width and the kind of kana', () => {
  const found = (query) => titles(searchDates(history.events, query, clock));
  assert.deepEqual(found('ﾊｺﾈ'), ['Rained off', 'Onsen', 'Snow']);
  assert.deepEqual(found('cafe'), ['Cafe crawl', 'Onsen']);
  assert.deepEqual(found('はこね　SNOW'), ['Snow']);
  assert.deepEqual([found(' '), found('.*')], [[], []]);
});

test('search shows a series once: its next occurrence, or its last if it has ended', () => {
  const { events } = calendarOf(
    { title: 'Run', startDay: '2017-01-07', repeat: 'FREQ=WEEKLY' },
    { title: 'Old run', startDay: '2020-01-04', repeat: 'FREQ=WEEKLY;COUNT=3' },
  );
  const days = searchDates(events, 'run', clock).map(({ startDay }) => startDay);
  assert.deepEqual(days, ['2027-05-08', '2020-01-18']);
});

test('visited places are suggested, the most visited first', () => {
  const visited = visitedPlaces(history.events, TODAY);
  assert.deepEqual(suggestPlaces(visited, '', 4), ['はこね', 'Home']);
  assert.deepEqual(suggestPlaces(visited, 'ho', 4), ['Home']);
});

test('"last time here" is the latest earlier visit that happened', () => {
  const last = (events, place, startDay) => lastTimeHere(events, { place, startDay }, clock);
  assert.equal(last(history.events, 'ハコネ', '2027-08-01').title, 'Onsen');
  assert.equal(last(history.events, 'ハコネ', '2027-02-01').title, 'Snow');
  assert.equal(last(history.events, 'Kyoto', '2027-08-01'), null);
  const { events } = calendarOf({ place: 'Park', startDay: '2017-01-07', repeat: 'FREQ=WEEKLY' });
  assert.equal(last(events, 'park', '2027-08-01').startDay, '2027-05-01');
});

test('Home recalls a date on the day after it ends, until it has a memory, and a year on', () => {
  const toRemember = (today) => titles(datesToRemember(history.events, today, TOKYO));
  assert.deepEqual([TODAY, '2027-05-03', '2027-03-02'].map(toRemember), [['Golden Week'], [], []]);
  assert.equal(aYearAgo(history.events, TODAY, TOKYO).title, 'Snow');
});

test('a year in review counts its ended dates and what they cost', () => {
  const calendar = calendarOf(...history.events);
  calendar.spend(calendar.on('2027-03-01'), 30_000);
  calendar.spend(calendar.on('2027-05-02'), 5001);
  const dates = datesOfYear(calendar.events, 2027, clock);
  const amounts = dates.map((date) => totalOf(calendar, date));
  const { count, total, average, months, places, best } = reviewYear(dates, amounts, 2027, TOKYO);
  assert.deepEqual([count, total, average, best.title], [3, 35_001, 17_501, 'Onsen']);
  assert.deepEqual(
    months.slice(2, 5).map(({ amount }) => amount),
    [30_000, 5001, 0],
  );
  assert.equal(places.length, 2);
});
