/** Correcting logs through the named changes, also from two devices at once. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { A } from '../records/testing/memoryRecords.js';
import { MOST_SIGNS } from './defaults.js';
import { signIdFor } from './signs.js';
import { trackerRecords } from './testing/tracker.js';

const december = (date) => `2026-12-${date}`;
const days = (first, last = first) => ({ first: december(first), last: december(last) });
const FLOWS = ['heavy', 'heavy', 'medium', 'light'];

/** A tracker with a period on December 16 to 19. */
function withPeriod() {
  const tracker = trackerRecords();
  tracker.screen().mark(days(16, 19));
  FLOWS.forEach((flow, index) => tracker.screen().save(december(16 + index), { flow }));
  return tracker;
}
const periodFrom = (date) =>
  FLOWS.map((flow, index) => `${date + index} ${index === 0 ? 'start' : 'ongoing'} ${flow}`);

test('a period moves with its flows, later or earlier, and Undo moves it back', () => {
  for (const first of [19, 14, 25]) {
    const { screen, periodDays } = withPeriod();
    const { undo } = screen().move(days(16, 19), days(first, first + 3));
    assert.deepEqual(periodDays(), periodFrom(first));
    undo();
    assert.deepEqual(periodDays(), periodFrom(16));
  }
});

test('moving leaves a day’s other values, and keeps a day off within the period', () => {
  const { screen, periodDays, logOn } = withPeriod();
  screen().save(december(16), { mood: 2 });
  screen().save(december(18), { periodFlag: 'none', flow: 'none' });
  screen().move(days(16, 19), days(21, 24));
  assert.deepEqual(periodDays(), [
    '16 none none',
    '21 start heavy',
    '22 ongoing heavy',
    '24 ongoing light',
  ]);
  assert.equal(logOn(december(16)).mood, 2);
});

test('a period that only grows or shrinks keeps each flow on its day', () => {
  const { screen, periodDays } = withPeriod();
  screen().move(days(16, 19), days(17, 19));
  screen().move(days(17, 19), days(17, 20));
  assert.deepEqual(periodDays(), [
    '17 start heavy',
    '18 ongoing medium',
    '19 ongoing light',
    '20 ongoing none',
  ]);
});

test('a move that is made twice, or on two devices, leaves one period where the later put it', () => {
  const { screen, periodDays, stamp } = withPeriod();
  const [phone, tablet, earlier] = [screen(), screen(), stamp()];
  phone.move(days(16, 19), days(19, 22));
  phone.move(days(16, 19), days(19, 22));
  tablet.move(days(16, 19), days(12, 15), { at: earlier });
  assert.deepEqual(periodDays(), periodFrom(19));
  tablet.move(days(16, 19), days(17, 20));
  assert.deepEqual(periodDays(), periodFrom(17));
});

test('a start alone moves, and her answer about its cycle with it', () => {
  const { memory, screen, periodDays, logOn } = trackerRecords();
  screen().mark(days(16));
  memory.change('answerCycle', { day: december(16), excludeCycle: true });
  screen().move(days(16), days(26));
  assert.deepEqual(periodDays(), ['26 start none']);
  assert.equal(logOn(december(26)).excludeCycle, true);
});

test('the same period begins on the day that she names', () => {
  for (const [nearby, expected] of [
    ['wrong', ['19 start none', '20 ongoing none']],
    ['same', ['16 start none', '19 ongoing none', '20 ongoing none']],
    ['separate', ['16 start none', '19 start none', '20 ongoing none']],
  ]) {
    const { screen, periodDays } = trackerRecords();
    screen().mark(days(16));
    screen().mark({ ...days(19, 20), nearby });
    assert.deepEqual(periodDays(), expected);
  }
});

test('two devices that each log the start, a day apart, log one period', () => {
  for (const order of [
    [16, 17],
    [17, 16],
  ]) {
    const { screen, periodDays } = trackerRecords();
    const devices = [screen(), screen()];
    order.forEach((date, index) => devices[index].mark(days(date)));
    devices[1].goOn(december(16));
    assert.deepEqual(periodDays(), ['16 start none', '17 ongoing none']);
  }
});

test('Period started and Undo on a stale tablet undo only the flag, in either order', () => {
  for (const phoneArrivesFirst of [true, false]) {
    const { screen, logOn, stamp } = trackerRecords();
    const [phone, tablet, at] = [screen(), screen(), stamp()];
    const logFromPhone = () => phone.save(december(16), { mood: 2, note: 'tired' }, { at });
    if (phoneArrivesFirst) logFromPhone();
    tablet.mark(days(16)).undo();
    if (!phoneArrivesFirst) {
      assert.equal(logOn(december(16)), undefined);
      logFromPhone();
    }
    const { periodFlag, mood, note } = logOn(december(16));
    assert.deepEqual([periodFlag, mood, note], ['none', 2, 'tired']);
  }
});

test('a log that is saved blank is not stored, and one that is left blank is removed', () => {
  const { screen, periodDays } = trackerRecords();
  screen().save(december(16), { notePrivate: true });
  assert.deepEqual(periodDays(), []);
  screen().save(december(16), { flow: 'light', periodFlag: 'start' });
  screen().save(december(16), { flow: 'none', periodFlag: 'none' });
  assert.deepEqual(periodDays(), []);
});

test('clearing or unmarking a first day hands the start to the next, and Undo takes it back', () => {
  for (const takeAway of [
    ({ memory }) => memory.change('clearDay', { day: december(16) }),
    ({ screen }) => screen().save(december(16), { periodFlag: 'none', flow: 'none' }),
  ]) {
    const tracker = withPeriod();
    const { undo } = takeAway(tracker);
    assert.deepEqual(tracker.periodDays(), ['17 start heavy', ...periodFrom(16).slice(2)]);
    undo();
    assert.deepEqual(tracker.periodDays(), periodFrom(16));
  }
});

test('a clearing that arrives late takes the note, and leaves what was written since', () => {
  const { memory, screen, logOn, stamp } = trackerRecords();
  screen().save(december(16), { note: 'withdrawn' });
  const at = stamp();
  screen().save(december(16), { mood: 4 });
  memory.change('clearDay', { day: december(16) }, { at });
  assert.deepEqual([logOn(december(16)).note, logOn(december(16)).mood], ['', 4]);
});

test('an answer about a cycle does not bring back a start that was removed', () => {
  const { memory, periodDays } = withPeriod();
  memory.change('removePeriod', days(16, 19));
  memory.change('answerCycle', { day: december(16), excludeCycle: true });
  assert.deepEqual(periodDays(), []);
});

test('a period that runs backwards or past 30 days is refused', () => {
  const { screen } = trackerRecords();
  assert.throws(() => screen().mark(days(19, 16)), { code: 'ends_before_start' });
  assert.throws(() => screen().mark({ first: '1900-01-01', last: '2999-01-01' }), {
    code: 'period_too_long',
  });
});

test('one name is one sign, and a renamed sign leaves its first name free', () => {
  const { memory } = trackerRecords();
  const idFor = (name) => signIdFor(memory.all('signs'), A.id, name);
  const add = (name) => memory.change('addSign', { id: idFor(name), name });
  add('Acne');
  memory.save('signs', idFor('acne'), { archived: true });
  add(' ＡＣＮＥ ');
  memory.save('signs', idFor('Acne'), { name: 'Spots' });
  add('Acne');
  assert.deepEqual(
    memory.all('signs').map(({ name, archived }) => `${name} ${archived}`),
    ['Spots false', 'Acne false'],
  );
});

test('there are thirty signs at a time', () => {
  const { memory } = trackerRecords();
  const add = (name) => memory.change('addSign', { id: signIdFor([], A.id, name), name });
  for (let count = 0; count < MOST_SIGNS; count += 1) add(`Sign ${count}`);
  assert.throws(() => add('One more'), { code: 'too_many_signs' });
  memory.save('signs', memory.all('signs')[0].id, { archived: true });
  add('One more');
  assert.throws(() => add('Sign 0'), { code: 'too_many_signs' });
});

test('a refused log names the field at fault', () => {
  const save = () => trackerRecords().screen().save(december(16), { basalTemp: 365 });
  assert.throws(save, { code: 'temperature_range', field: 'basalTemp' });
});
