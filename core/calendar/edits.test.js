/** Changing and deleting dates and series, and what must survive it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../days.js';
import { sumYen } from '../money.js';
import { wallClock } from '../zones.js';
import { counted, flipped } from './checklist.js';
import { NO_REPEAT, familyChoiceOf } from './choices.js';
import { costsOf, editOne, inverseOf, removeOne, totalOf } from './edits.js';
import { seriesOf } from './occurrences.js';
import { editMany, removeMany, scopesFor } from './seriesEdits.js';
import { LOS_ANGELES, Ledger, TOKYO, at } from './testing/ledger.js';
import { ownDayOf } from './when.js';

const MAY = ['2027-04-25', '2027-05-31'];

function saturdays(fields) {
  const ledger = new Ledger();
  ledger.add({ title: 'Run', ...at('2027-05-01', '09:00'), repeat: 'FREQ=WEEKLY', ...fields });
  return ledger;
}

function edit(ledger, date, scope, { details = {}, ...rest }) {
  const change = { details, ...rest };
  const plan = (scope === 'one' ? editOne : editMany)(ledger, date, change, scope);
  ledger.carryOut(plan);
}

const editOn = (ledger, day, scope, change) => edit(ledger, ledger.on(day), scope, change);
const field = (ledger, name) => ledger.between(...MAY).map((date) => date[name]);
const hours = (ledger) => field(ledger, 'startsAt').map((each) => wallClock(each, TOKYO).time);

test('a title changes for this one, for the following, or for all', () => {
  const after = (scope) => {
    const ledger = saturdays();
    editOn(ledger, '2027-05-15', scope, { details: { title: 'Swim' } });
    return field(ledger, 'title').join(' ');
  };
  assert.equal(after('one'), 'Run Run Swim Run Run');
  assert.equal(after('following'), 'Run Run Swim Swim Swim');
  assert.equal(after('all'), 'Swim Swim Swim Swim Swim');
});

test('a delete takes this one, the following, or all', () => {
  const after = (scope) => {
    const ledger = saturdays();
    const remove = scope === 'one' ? removeOne : removeMany;
    ledger.carryOut(remove(ledger, ledger.on('2027-05-15'), scope));
    return ledger.days(...MAY).join(' ');
  };
  assert.equal(after('one'), '05-01 05-08 05-22 05-29');
  assert.equal(after('following'), '05-01 05-08');
  assert.equal(after('all'), '');
});

test('only the scopes that make sense are offered', () => {
  const ledger = saturdays();
  const scopes = (day, change) => scopesFor(ledger.events, ledger.on(day), change).join(' ');
  assert.equal(scopes('2027-05-15'), 'one following all');
  assert.equal(scopes('2027-05-01'), 'one all');
  assert.equal(scopes('2027-05-15', { repeat: NO_REPEAT }), 'following all');
});

test('"all" reaches occurrence records in the fields that they had not changed', () => {
  const ledger = saturdays({ checklist: [{ text: 'Water', done: false }] });
  const ticked = [{ text: 'Water', done: true }];
  editOn(ledger, '2027-05-08', 'one', { details: { title: 'Race', checklist: ticked } });
  editOn(ledger, '2027-05-22', 'one', { times: at('2027-05-22', '06:00') });
  const checklist = [...ticked, { text: 'Towel', done: false }];
  const details = { title: 'Jog', place: 'Park', checklist };
  editOn(ledger, '2027-05-15', 'all', { details, times: at('2027-05-15', '10:00') });
  assert.equal(field(ledger, 'title').join(' '), 'Jog Race Jog Jog Jog');
  assert.deepEqual(new Set(field(ledger, 'place')), new Set(['Park']));
  assert.equal(hours(ledger).join(' '), '10:00 10:00 10:00 06:00 10:00');
  assert.deepEqual(ledger.on('2027-05-08').checklist, counted(checklist));
  assert.ok(ledger.on('2027-05-01').checklist.every((item) => !item.done));
});

test('an occurrence that its series leaves behind stays as a date of its own', () => {
  const ledger = saturdays();
  ledger.spend(ledger.on('2027-05-08'), 800);
  ledger.spend(ledger.on('2027-05-15'), 1500);
  editOn(ledger, '2027-05-15', 'all', { times: at('2027-05-16', '09:00') });
  assert.equal(ledger.days(...MAY).join(' '), '05-02 05-08 05-09 05-16 05-23 05-30');
  assert.equal(seriesOf(ledger.events, ledger.on('2027-05-08')), null);
  const totals = ledger.between(...MAY).map((date) => totalOf(ledger, date));
  assert.deepEqual(totals, [0, 800, 0, 1500, 0, 0]);
});

test('deleting a series keeps the occurrences that have a cost or a memory', () => {
  const ledger = saturdays();
  ledger.spend(ledger.on('2027-05-01'), 800);
  editOn(ledger, '2027-05-08', 'one', { details: { rating: 5 } });
  editOn(ledger, '2027-05-22', 'one', { details: { title: 'Race' } });
  ledger.carryOut(removeMany(ledger, ledger.on('2027-05-15'), 'all'));
  assert.deepEqual(ledger.days(...MAY), ['05-01', '05-08']);
});

test('"following" keeps later costs and skips, and the count of a counted rule', () => {
  const ledger = saturdays({ repeat: 'FREQ=WEEKLY;COUNT=4' });
  ledger.spend(ledger.on('2027-05-22'), 900);
  ledger.carryOut(removeOne(ledger, ledger.on('2027-05-15')));
  editOn(ledger, '2027-05-08', 'following', { times: at('2027-05-08', '18:00') });
  assert.deepEqual(ledger.days(...MAY), ['05-01', '05-08', '05-22']);
  assert.deepEqual(hours(ledger), ['09:00', '18:00', '18:00']);
  assert.equal(totalOf(ledger, ledger.on('2027-05-22')), 900);
});

function splitSaturdays() {
  const ledger = saturdays();
  ledger.spend(ledger.on('2027-05-29'), 900);
  editOn(ledger, '2027-05-15', 'following', { details: { title: 'Swim' } });
  return ledger;
}

test('a new time, day or pattern for all reaches every part of a split series', () => {
  for (const day of ['2027-05-08', '2027-05-22']) {
    const after = (change) => {
      const ledger = splitSaturdays();
      editOn(ledger, day, 'all', change);
      return ledger;
    };
    const retimed = after({ times: at(day, '18:00') });
    assert.deepEqual(hours(retimed), Array(5).fill('18:00'));
    assert.equal(field(retimed, 'title').join(' '), 'Run Run Swim Swim Swim');
    const moved = after({ times: at(addDays(day, -1), '09:00') });
    assert.equal(moved.days(...MAY).join(' '), '04-30 05-07 05-14 05-21 05-28 05-29');
    const thinned = after({ repeat: { kind: 'weekly', interval: 2, until: null } });
    assert.equal(thinned.days('2027-04-25', '2027-06-12').join(' '), '05-08 05-22 05-29 06-05');
  }
});

test('a split series has one end, whichever part is edited', () => {
  const ledger = splitSaturdays();
  const choice = () =>
    familyChoiceOf(ledger.events, seriesOf(ledger.events, ledger.on('2027-05-01')));
  const endOn = (until) => {
    editOn(ledger, '2027-05-01', 'all', { repeat: { ...choice(), until } });
    assert.equal(choice().until, until);
    return ledger.days('2027-05-01', '2027-12-31').join(' ');
  };
  assert.equal(choice().until, null);
  assert.equal(endOn('2027-06-05'), '05-01 05-08 05-15 05-22 05-29 06-05');
  assert.equal(endOn('2027-05-08'), '05-01 05-08 05-29');
});

test('a month-end series stays at the end when it is split in February', () => {
  const ledger = new Ledger();
  ledger.add({ startDay: '2027-01-31', repeat: 'FREQ=MONTHLY;BYMONTHDAY=-1' });
  editOn(ledger, '2027-02-28', 'following', { details: { title: 'Payday' } });
  assert.deepEqual(ledger.days('2027-01-01', '2027-04-30'), ['01-31', '02-28', '03-31', '04-30']);
});

test('a new pattern for all runs through the edited occurrence', () => {
  const ledger = saturdays();
  editOn(ledger, '2027-05-22', 'all', { repeat: { ...NO_REPEAT, kind: 'weekly', interval: 2 } });
  assert.deepEqual(ledger.days(...MAY), ['05-08', '05-22']);
});

test('a date that begins to repeat keeps its cost and memory to itself', () => {
  const ledger = new Ledger();
  ledger.spend(ledger.add({ startDay: '2027-05-15', rating: 4 }), 3000);
  editOn(ledger, '2027-05-15', 'one', { repeat: { ...NO_REPEAT, kind: 'weekly' } });
  const seen = ledger.between(...MAY).map((date) => `${totalOf(ledger, date)}/${date.rating}`);
  assert.deepEqual(seen, ['3000/4', '0/null', '0/null']);
});

test('undoing the delete of an occurrence restores its expense links', () => {
  const ledger = saturdays();
  const { id } = ledger.spend(ledger.on('2027-05-08'), 800);
  const plan = removeOne(ledger, ledger.on('2027-05-08'));
  const undo = inverseOf(plan.saves, ledger.read);
  ledger.carryOut(plan);
  assert.equal(ledger.read('expenses', id).dateEventId, null);
  ledger.carryOut({ saves: undo, deletes: [] });
  assert.equal(totalOf(ledger, ledger.on('2027-05-08')), 800);
});

function exchange(one, other) {
  one.sent.forEach((write) => other.receive(write));
  other.sent.forEach((write) => one.receive(write));
}

test('two offline phones make one record of an occurrence, and both edits survive', () => {
  const one = saturdays();
  const other = one.fork();
  editOn(one, '2027-05-08', 'one', { details: { memory: 'Cherry blossom' } });
  other.now += 60_000;
  editOn(other, '2027-05-15', 'all', { details: { title: 'Jog' } });
  editOn(other, '2027-05-08', 'one', { details: { rating: 5 } });
  exchange(one, other);
  for (const ledger of [one, other]) {
    const dates = ledger.between('2027-05-08', '2027-05-08');
    assert.deepEqual(
      dates.map(({ memory, rating }) => [memory, rating]),
      [['Cherry blossom', 5]],
    );
  }
});

test('ticks made offline on both phones all survive, also beside a new item', () => {
  const one = new Ledger();
  const checklist = ['Hat', 'Map', 'Map'].map((text) => ({ text, done: false }));
  const { id } = one.add({ startDay: '2027-05-08', checklist: flipped(checklist, 0) });
  const other = one.fork();
  const listOf = (ledger) => ledger.read('events', id).checklist;
  const change = (ledger, make) =>
    editOn(ledger, '2027-05-08', 'one', { details: { checklist: make(listOf(ledger)) } });
  change(one, (list) => flipped(flipped(list, 0), 2));
  other.now += 60_000;
  change(other, (list) => flipped([...list, { text: 'Tea', done: false }], 3));
  exchange(one, other);
  assert.deepEqual(listOf(one), listOf(other));
  assert.deepEqual(
    listOf(one).map(({ done }) => done),
    [false, false, true, true],
  );
});

test('two offline phones that split a series on different days show no day twice', () => {
  const one = saturdays();
  const other = one.fork();
  editOn(one, '2027-05-08', 'following', { details: { title: 'Swim' } });
  other.now += 60_000;
  editOn(other, '2027-05-22', 'following', { details: { title: 'Cycle' } });
  exchange(one, other);
  assert.equal(field(one, 'title').join(' '), 'Run Swim Swim Cycle Cycle');
});

const aStep = fc.record({
  action: fc.constantFrom('spend', 'spend', 'title', 'time', 'move', 'repeat', 'remove'),
  pick: fc.nat(60),
  scope: fc.nat(2),
  days: fc.integer({ min: -9, max: 9 }),
  kind: fc.constantFrom('none', 'weekly', 'monthlyByDay', 'monthlyByLastWeekday', 'yearly'),
  interval: fc.integer({ min: 1, max: 3 }),
});

function changeFor({ action, days, kind, interval }, date) {
  if (action === 'title') return { details: { title: `Date ${days}` } };
  if (action === 'repeat') return { repeat: { kind, interval, until: null } };
  const day = addDays(ownDayOf(date), action === 'move' ? days : 0);
  return { times: at(day, `${12 + days}:15`.padStart(5, '0'), LOS_ANGELES) };
}

test('no edit of a series changes the balance, loses a linked expense or doubles a date', () => {
  const everything = (ledger) => ledger.between('2026-09-01', '2028-06-30', LOS_ANGELES);
  fc.assert(
    fc.property(fc.array(aStep, { minLength: 4, maxLength: 14 }), (steps) => {
      const ledger = saturdays(at('2027-02-06', '09:00', LOS_ANGELES));
      let spent = 0;
      for (const step of steps) {
        const dates = ledger.between('2027-01-01', '2027-12-31', LOS_ANGELES);
        const date = dates[step.pick % dates.length];
        if (!date) return;
        const change = changeFor(step, date);
        const scopes = scopesFor(ledger.events, date, step.action === 'remove' ? {} : change);
        const scope = scopes[step.scope % scopes.length];
        if (step.action === 'spend') spent += ledger.spend(date, 100 + step.pick).amount;
        else if (step.action !== 'remove') edit(ledger, date, scope, change);
        else if (costsOf(ledger, date).length === 0) {
          ledger.carryOut((scope === 'one' ? removeOne : removeMany)(ledger, date, scope));
        }
        const shown = everything(ledger);
        assert.equal(sumYen(ledger.expenses), spent);
        assert.equal(sumYen(shown.flatMap((each) => costsOf(ledger, each))), spent);
        const slots = shown.map((each) => `${each.seriesId ?? each.id}/${each.occurrenceDay}`);
        assert.equal(new Set(slots).size, slots.length);
        if (step.action === 'move' || step.action === 'time') {
          const isThere = (each) =>
            each.startsAt === change.times.startsAt ||
            each.occurrenceDay === ownDayOf(change.times);
          assert.ok(shown.some(isThere));
        }
      }
    }),
    { seed: 2027, numRuns: 200 },
  );
});
