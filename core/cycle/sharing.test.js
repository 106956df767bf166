/** What the partner sees of each value, by scenario. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { derivedId, logId } from '../records/ids.js';
import { inPresentShape } from '../records/record.js';
import { RULES } from '../records/rules.js';
import { A, COUPLE } from '../records/testing/memoryRecords.js';
import { LOG_DEFAULTS, TRACKING_DEFAULTS } from './defaults.js';
import { trackingForPartner } from './sharing.js';
import { trackerRecords } from './testing/tracker.js';

const DAY = '2026-12-16';
const FULL = {
  periodFlag: 'start',
  flow: 'heavy',
  mood: 2,
  basalTemp: 36.55,
  tempDisturbed: true,
  symptoms: ['cramps'],
  ovulationTest: 'negative',
  note: 'tired',
  excludeCycle: true,
  longCycleKept: true,
};
const HISTORY_ON = { historySharedWith: COUPLE.id };

test('by default the partner sees every field, and no audience', () => {
  const { screen, seenOn } = trackerRecords();
  screen().save(DAY, FULL);
  assert.deepEqual(seenOn(DAY), { ...seenOn(DAY), ...FULL });
  assert.doesNotMatch(JSON.stringify(seenOn(DAY)), /Audience/);
});

test('each switch hides its own fields and no others, also those written before', () => {
  const { screen, seenOn, choose } = trackerRecords();
  screen().save(DAY, FULL);
  const whole = seenOn(DAY);
  for (const [name, fields] of Object.entries({
    shareNotes: ['note'],
    shareMood: ['mood'],
    shareSymptoms: ['symptoms'],
    shareTemperature: ['basalTemp', 'tempDisturbed'],
  })) {
    choose({ [name]: false });
    const hidden = Object.fromEntries(fields.map((field) => [field, LOG_DEFAULTS[field]]));
    assert.deepEqual(seenOn(DAY), { ...whole, ...hidden });
    choose({ [name]: true });
  }
});

test('adding a private note leaves the copy exactly as it was', () => {
  const { screen, seenOn } = trackerRecords();
  screen().save(DAY, { mood: 3 });
  const before = seenOn(DAY);
  screen().save(DAY, { note: 'secret', notePrivate: true });
  assert.deepEqual(seenOn(DAY), before);
});

test('a log that holds only hidden things is not shown at all', () => {
  const { screen, seenOn, choose } = trackerRecords();
  choose({ shareMood: false });
  screen().save(DAY, { mood: 1, note: 'secret', notePrivate: true });
  assert.equal(seenOn(DAY), null);
});

test('a log of the first format shows only in its couple, or with history shared with this one', () => {
  for (const coupleId of [null, derivedId('former'), COUPLE.id]) {
    const { memory, seenOn, choose } = trackerRecords();
    const at = '2026-12-16T00:00:00.000Z';
    const old = { id: logId(A.id, DAY), userId: A.id, coupleId, day: DAY, mood: 2 };
    const stored = { ...old, updatedAt: at, stamps: { mood: at } };
    memory.put('logs', inPresentShape(RULES.kinds.logs, stored));
    choose({ historySharedWith: derivedId('former') });
    assert.equal(seenOn(DAY)?.mood, coupleId === COUPLE.id ? 2 : undefined);
    choose(HISTORY_ON);
    assert.equal(seenOn(DAY).coupleId, COUPLE.id);
  }
});

test('a note written while she was not the tracker is history, on a day that stays shared', () => {
  const { screen, seenOn, choose } = trackerRecords();
  screen().save(DAY, { mood: 3 });
  screen({ tracks: false }).save(DAY, { note: 'mine', notePrivate: false });
  assert.deepEqual([seenOn(DAY).mood, seenOn(DAY).note], [3, '']);
  screen().save(DAY, { note: 'mine, reworded', notePrivate: false, basalTemp: 36.5 });
  assert.deepEqual([seenOn(DAY).basalTemp, seenOn(DAY).note], [36.5, '']);
  choose(HISTORY_ON);
  assert.equal(seenOn(DAY).note, 'mine, reworded');
});

test('history that was shared before she wrote in private does not show it', () => {
  const { screen, seenOn, choose } = trackerRecords();
  choose(HISTORY_ON);
  screen({ tracks: false }).save(DAY, { note: 'mine' });
  assert.equal(seenOn(DAY), null);
});

test('a switch that a stale tablet showed as off hides until she next turns it on', () => {
  const { screen, seenOn, choose } = trackerRecords();
  choose({ shareMood: false });
  const tablet = screen();
  choose({ shareMood: true });
  tablet.save(DAY, { mood: 1, flow: 'light' });
  assert.deepEqual([seenOn(DAY).mood, seenOn(DAY).flow], [null, 'light']);
  choose({ shareMood: true });
  assert.equal(seenOn(DAY).mood, 1);
});

test('a switch turned on after an offline write shows it, in whichever order they arrive', () => {
  const { screen, seenOn, choose, stamp } = trackerRecords();
  choose({ shareMood: false });
  const [tablet, at] = [screen(), stamp()];
  choose({ shareMood: true });
  tablet.save(DAY, { mood: 1 }, { at });
  assert.equal(seenOn(DAY).mood, 1);
});

test('what she wrote for a former partner is hidden from the next, even with history on', () => {
  const { screen, seenOn, choose } = trackerRecords();
  choose(HISTORY_ON);
  screen().save(DAY, { note: 'for him' }, { coupleId: derivedId('former') });
  assert.equal(seenOn(DAY), null);
});

test('a note and its privacy merge as one, whichever device wrote last', () => {
  for (const tabletIsLater of [true, false]) {
    const { screen, seenOn, stamp } = trackerRecords();
    screen().save(DAY, { mood: 3, note: 'first', notePrivate: true });
    const [tablet, earlier] = [screen(), stamp()];
    screen().save(DAY, { note: 'first', notePrivate: false });
    tablet.save(DAY, { note: 'second', notePrivate: true }, tabletIsLater ? {} : { at: earlier });
    assert.equal(seenOn(DAY).note, tabletIsLater ? '' : 'first');
  }
});

test('a program that makes a note public does not publish one that arrives late as private', () => {
  const { memory, screen, seenOn, stamp } = trackerRecords();
  screen().save(DAY, { note: 'first', notePrivate: true });
  const [tablet, at] = [screen(), stamp()];
  memory.save('logs', null, { day: DAY, notePrivate: false });
  tablet.save(DAY, { note: 'second', notePrivate: true }, { at });
  assert.equal(seenOn(DAY).note, 'first');
});

test('an older shared note does not make a newer private one public', () => {
  const { memory, screen, seenOn, stamp } = trackerRecords();
  screen().save(DAY, { note: 'first', notePrivate: true });
  const [tablet, at] = [screen(), stamp()];
  memory.save('logs', null, { day: DAY, note: 'newer' });
  tablet.save(DAY, { note: 'first', notePrivate: false }, { at });
  assert.equal(seenOn(DAY), null);
});

test('an import fills a shared day with hidden values', () => {
  const { screen, seenOn, logOn, importLogs, choose } = trackerRecords();
  screen().save(DAY, { mood: 3 });
  importLogs([{ day: DAY, mood: 1, basalTemp: 36.4 }]);
  assert.deepEqual(
    [logOn(DAY).basalTemp, seenOn(DAY).basalTemp, seenOn(DAY).mood],
    [36.4, null, 3],
  );
  choose(HISTORY_ON);
  assert.equal(seenOn(DAY).basalTemp, 36.4);
});

test('a hidden period stays hidden when moved, also from a device that took it for shared', () => {
  const { screen, daysSeen, importLogs, periodDays } = trackerRecords();
  const stale = screen();
  importLogs([{ day: DAY, periodFlag: 'start', flow: 'heavy' }]);
  screen().move({ first: DAY, last: DAY }, { first: '2026-12-18', last: '2026-12-19' });
  stale.move(
    { first: '2026-12-18', last: '2026-12-19' },
    { first: '2026-12-20', last: '2026-12-21' },
  );
  assert.deepEqual(periodDays(), ['20 start heavy', '21 ongoing none']);
  assert.deepEqual(daysSeen(), []);
});

test('a hidden start that joins a shared period stays hidden', () => {
  const { screen, daysSeen, importLogs, periodDays } = trackerRecords();
  importLogs([{ day: DAY, periodFlag: 'start' }]);
  screen().mark({ first: '2026-12-15', nearby: 'same' });
  assert.deepEqual(periodDays(), ['15 start none', '16 ongoing none']);
  assert.deepEqual(daysSeen(), ['2026-12-15']);
});

test('a cleared day that was hidden or private is shared when logged afresh, but not by Undo', () => {
  for (const hide of [
    ({ importLogs }) => importLogs([{ day: DAY, note: 'old' }]),
    ({ screen }) => screen().save(DAY, { note: 'old', notePrivate: true }),
  ]) {
    const tracker = trackerRecords();
    const { memory, screen, seenOn, logOn } = tracker;
    hide(tracker);
    memory.change('clearDay', { day: DAY }).undo();
    assert.deepEqual([logOn(DAY).note, seenOn(DAY)], ['old', null]);
    memory.change('clearDay', { day: DAY });
    screen().save(DAY, { mood: 4 });
    screen().save(DAY, { note: 'new', notePrivate: logOn(DAY).notePrivate });
    assert.equal(seenOn(DAY).note, 'new');
  }
});

test('a program that deletes a day and writes it again shows no more than before', () => {
  const { memory, screen, seenOn, importLogs } = trackerRecords();
  screen().save(DAY, { mood: 3 });
  importLogs([{ day: DAY, note: 'imported' }]);
  memory.change('delete', { kind: 'logs', id: logId(A.id, DAY) });
  memory.save('logs', null, { day: DAY, mood: 3, note: 'imported' });
  assert.deepEqual([seenOn(DAY).mood, seenOn(DAY).note], [3, '']);
});

test('the name of her own sign reaches him only in a log whose signs he sees', () => {
  const { memory, screen, seenOn, choose } = trackerRecords();
  const [shown, unused] = ['shown', 'unused'].map((name) => derivedId(name));
  memory.change('addSign', { id: shown, name: 'Acne' });
  memory.change('addSign', { id: unused, name: 'Sertraline' });
  screen().save(DAY, { mood: 3, signs: [shown] });
  assert.deepEqual(seenOn(DAY).signNames, { [shown]: 'Acne' });
  choose({ shareSymptoms: false });
  assert.deepEqual([seenOn(DAY).signs, seenOn(DAY).signNames], [[], undefined]);
});

test('pauses lose their reasons, and whatever lies before the couple', () => {
  const couple = { id: 'ours', linkedOn: '2027-01-10' };
  const pauses = [
    { from: '2025-01-01', to: '2025-10-01', reason: 'pregnancy' },
    { from: '2026-12-01', to: null, reason: 'pill' },
  ];
  const tracking = { ...TRACKING_DEFAULTS, pauses, historySharedWith: 'former' };
  const copy = trackingForPartner(tracking, couple);
  assert.deepEqual(copy.pauses, [{ from: '2027-01-10', to: null, reason: '' }]);
  assert.equal(copy.historySharedWith, null);
  assert.deepEqual(
    trackingForPartner({ ...tracking, historySharedWith: 'ours' }, couple).pauses,
    pauses.map((pause) => ({ ...pause, reason: '' })),
  );
});

test('her words and the notice of a start are for the couple that she chose them in', () => {
  const chosen = { whatHelps: 'Tea', whatHelpsFor: 'ours', startNoticeFor: 'ours' };
  const copyIn = (id) =>
    trackingForPartner({ ...TRACKING_DEFAULTS, ...chosen }, { id, linkedOn: '2027-01-10' });
  assert.deepEqual(copyIn('ours'), { ...copyIn('ours'), ...chosen });
  assert.doesNotMatch(JSON.stringify(copyIn('next')), /Tea|ours/);
});
