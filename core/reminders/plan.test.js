import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { EVENT_DEFAULTS } from '../calendar/defaults.js';
import { occurrenceId } from '../records/ids.js';
import { KINDS } from '../records/kinds.js';
import { instantAt } from '../zones.js';
import { planReminders, reminderSwitchesFor } from './plan.js';

const TOKYO = 'Asia/Tokyo';
const LOS_ANGELES = 'America/Los_Angeles';
const REMINDER_KINDS = [
  'dateReminder',
  'depositReminder',
  'periodNotice',
  'ownPeriodNotice',
  'morningPrompt',
];
const aki = { id: 'aki', displayName: 'Aki', isTracker: true };
const ren = { id: 'ren', displayName: 'Ren', isTracker: false };
const inTokyo = (day, time) => instantAt(day, time, TOKYO);
const date = (fields) => ({ ...EVENT_DEFAULTS, id: 'dinner', title: 'Dinner', ...fields });
const timed = (day, time, fields) =>
  date({ startsAt: inTokyo(day, time), timezone: TOKYO, ...fields });

/** Ren's plan at noon on March 1 in Tokyo, with only these kinds switched on. */
const plan = (kinds, { preferences, ...facts } = {}) =>
  planReminders({
    now: inTokyo('2027-03-01', '12:00'),
    zone: TOKYO,
    user: ren,
    partner: aki,
    closingDay: 25,
    events: [],
    deposits: [],
    prediction: null,
    logs: [],
    pauses: [],
    coupleId: 'couple',
    partnerTracking: {},
    partnerPeriodLogs: [],
    ...facts,
    preferences: {
      ...KINDS.preferences.defaults,
      ...Object.fromEntries(REMINDER_KINDS.map((kind) => [kind, kinds.includes(kind)])),
      ...preferences,
    },
  });

const times = (reminders) => reminders.map(({ day, time }) => `${day} ${time}`);
const upcoming = (kind, facts) => times(plan([kind], facts).upcoming);
const due = (kind, facts) => times(plan([kind], facts).due);

describe('the date reminder', () => {
  const remind = (events, facts) => upcoming('dateReminder', { events, ...facts });

  test('comes at 19:00 the day before, or at the chosen time, to either partner', () => {
    const events = [timed('2027-03-07', '00:30')];
    assert.deepEqual(remind(events), ['2027-03-06 19:00']);
    assert.deepEqual(
      remind(events, { user: aki, partner: ren, preferences: { dateReminderTime: '21:15' } }),
      ['2027-03-06 21:15'],
    );
  });

  test('moving a Sunday date to Saturday leaves one reminder, on Friday', () => {
    assert.deepEqual(remind([timed('2027-03-07', '12:00')]), ['2027-03-06 19:00']);
    assert.deepEqual(remind([timed('2027-03-06', '12:00')]), ['2027-03-05 19:00']);
  });

  test('a trip is reminded once, and not while it lasts', () => {
    const trip = [date({ startDay: '2027-03-10', endDay: '2027-03-14' })];
    assert.deepEqual(remind(trip), ['2027-03-09 19:00']);
    assert.deepEqual(
      plan(['dateReminder'], { events: trip, now: inTokyo('2027-03-11', '08:00') }),
      {
        due: [],
        upcoming: [],
      },
    );
  });

  test('a plan of one partner is reminded to that partner alone', () => {
    const events = [timed('2027-03-07', '12:00', { who: 'aki' })];
    assert.deepEqual(remind(events), []);
    assert.deepEqual(remind(events, { user: aki, partner: ren }), ['2027-03-06 19:00']);
  });

  test('a withheld surprise carries its time and nothing else', () => {
    const events = [timed('2027-03-07', '12:00', { withheld: true, place: 'Hakone' })];
    const [{ about }] = plan(['dateReminder'], { events }).upcoming;
    assert.doesNotMatch(JSON.stringify(about), /Dinner|Hakone/);
    assert.equal(about.time, '12:00');
  });

  test('ideas and cancelled dates have none', () => {
    const cancelled = timed('2027-03-07', '12:00', { id: 'off', cancelled: true });
    assert.deepEqual(remind([date(), cancelled]), []);
  });

  test('a repeat has one for each occurrence, as it was moved, cancelled or deleted', () => {
    const own = (day, movedTo, fields) =>
      timed(movedTo, '12:00', {
        id: occurrenceId('dinner', day),
        seriesId: 'dinner',
        occurrenceDay: day,
        ...fields,
      });
    const events = [
      timed('2027-03-07', '12:00', { repeat: 'FREQ=WEEKLY;COUNT=5' }),
      own('2027-03-14', '2027-03-13'),
      own('2027-03-21', '2027-03-21', { cancelled: true }),
      own('2027-03-28', '2027-03-28', { skipped: true }),
    ];
    assert.deepEqual(remind(events), ['2027-03-06 19:00', '2027-03-12 19:00', '2027-04-03 19:00']);
  });

  test('a yearly all-day date is found most of a year ahead', () => {
    const day = '2020-12-24';
    const yearly = date({ startDay: day, endDay: day, repeat: 'FREQ=YEARLY' });
    assert.deepEqual(remind([yearly]), ['2027-12-23 19:00']);
  });

  test('in another zone, it comes the evening before the day that the date has there', () => {
    const events = [timed('2027-03-06', '09:00')];
    const [there] = plan(['dateReminder'], { events, zone: LOS_ANGELES }).upcoming;
    assert.equal(there.at, '2027-03-05T03:00:00.000Z');
    assert.deepEqual([there.about.day, there.about.time], ['2027-03-05', '16:00']);
  });

  test('once due, it matters until the date starts', () => {
    const events = [timed('2027-03-02', '18:00')];
    const dueAt = (time) => due('dateReminder', { events, now: inTokyo('2027-03-02', time) });
    assert.deepEqual(dueAt('17:59'), ['2027-03-01 19:00']);
    assert.deepEqual(dueAt('18:00'), []);
  });
});

describe('the period notice', () => {
  const notice = (nextPeriodStart, facts) =>
    upcoming('periodNotice', { prediction: { nextPeriodStart }, ...facts });

  test('comes at 09:00 three days before, and moves with the prediction', () => {
    assert.deepEqual(notice('2027-03-26'), ['2027-03-23 09:00']);
    assert.deepEqual(notice('2027-04-02'), ['2027-03-30 09:00']);
  });

  test('never goes to the tracker, and stops when nobody tracks or nothing is predicted', () => {
    assert.deepEqual(notice('2027-03-26', { user: aki, partner: ren }), []);
    assert.deepEqual(notice('2027-03-26', { partner: { ...aki, isTracker: false } }), []);
    assert.deepEqual(upcoming('periodNotice'), []);
  });

  test('is dropped once the estimate has passed', () => {
    const dueFor = (nextPeriodStart) => due('periodNotice', { prediction: { nextPeriodStart } });
    assert.deepEqual(dueFor('2027-03-01'), ['2027-02-26 09:00']);
    assert.deepEqual(dueFor('2027-02-28'), []);
  });
});

describe('the notices that the tracker chooses', () => {
  const prediction = { nextPeriodStart: '2027-03-26' };
  const started = (day, startNoticeFor = 'couple') => ({
    partnerTracking: { startNoticeFor },
    partnerPeriodLogs: [{ day, periodFlag: 'start' }],
  });
  const dueIds = (kinds, facts) => plan(kinds, facts).due.map(({ id }) => id);

  test('her own comes three days before, to her alone, with or without a partner', () => {
    for (const partner of [ren, null]) {
      assert.deepEqual(upcoming('ownPeriodNotice', { user: aki, partner, prediction }), [
        '2027-03-23 09:00',
      ]);
    }
    assert.deepEqual(upcoming('ownPeriodNotice', { prediction }), []);
  });

  test('he is told of a start at once, under one id, also when her day is ahead of his', () => {
    for (const day of ['2027-02-28', '2027-03-01', '2027-03-02']) {
      assert.deepEqual(dueIds(['periodNotice'], started(day)), [`periodStarted:${day}`]);
    }
  });

  test('but not of an old one, nor unless she chose it for this couple, nor with his switch off', () => {
    assert.deepEqual(dueIds(['periodNotice'], started('2027-02-27')), []);
    assert.deepEqual(dueIds(['periodNotice'], started('2027-03-01', null)), []);
    assert.deepEqual(dueIds(['periodNotice'], started('2027-03-01', 'earlier couple')), []);
    assert.deepEqual(dueIds([], started('2027-03-01')), []);
  });
});

describe('the deposit reminder', () => {
  const next = (facts) => upcoming('depositReminder', facts).slice(0, 2);
  const paid = (on, payerId = 'ren', fields) => ({
    deposits: [{ on, payerId, amount: 1000, purpose: 'payIn', ...fields }],
  });

  for (const [closingDay, days] of [
    [1, ['2027-01-30', '2027-02-27']],
    [2, ['2027-01-31', '2027-02-28']],
    [28, ['2027-01-26', '2027-02-26']],
  ]) {
    test(`comes at 20:00 two days before closing day ${closingDay}`, () => {
      assert.deepEqual(
        next({ closingDay, now: inTokyo('2027-01-10', '12:00') }),
        days.map((day) => `${day} 20:00`),
      );
    });
  }

  test('counts February 29', () => {
    const now = inTokyo('2028-02-10', '12:00');
    assert.equal(next({ closingDay: 2, now })[0], '2028-02-29 20:00');
  });

  test("is skipped only for one's own deposit between the two closing days", () => {
    assert.equal(next(paid('2027-02-26'))[0], '2027-04-23 20:00');
    assert.equal(next(paid('2027-03-25'))[0], '2027-04-23 20:00');
    assert.equal(next(paid('2027-02-25'))[0], '2027-03-23 20:00');
    assert.equal(next(paid('2027-03-01', 'aki'))[0], '2027-03-23 20:00');
    assert.deepEqual(next(paid('2027-03-26')), ['2027-03-23 20:00', '2027-05-23 20:00']);
  });

  test('is not silenced by a refund, a correction, or part of the monthly amount', () => {
    for (const purpose of ['refund', 'correction']) {
      assert.equal(next(paid('2027-03-01', 'ren', { purpose }))[0], '2027-03-23 20:00');
    }
    const owing = (amount) => ({ ...paid('2027-03-01'), shares: [{ payerId: 'ren', amount }] });
    assert.equal(next(owing(1001))[0], '2027-03-23 20:00');
    assert.equal(next(owing(1000))[0], '2027-04-23 20:00');
  });

  test('once due, it matters through the closing day, also across the end of a month', () => {
    assert.deepEqual(due('depositReminder', { closingDay: 1 }), ['2027-02-27 20:00']);
    assert.deepEqual(due('depositReminder', { closingDay: 28 }), []);
  });
});

describe('the morning prompt', () => {
  const tracking = { user: aki, partner: ren, now: inTokyo('2027-03-01', '06:00') };
  const next = (facts) => upcoming('morningPrompt', { ...tracking, ...facts }).slice(0, 2);

  test('comes each day at the chosen time, but not on a logged day', () => {
    assert.deepEqual(next(), ['2027-03-01 08:00', '2027-03-02 08:00']);
    assert.deepEqual(
      next({ logs: [{ day: '2027-03-01' }], preferences: { morningPromptTime: '06:30' } }),
      ['2027-03-02 06:30', '2027-03-03 06:30'],
    );
  });

  test('stops during a pause', () => {
    assert.deepEqual(next({ pauses: [{ from: '2027-03-02', to: null }] }), ['2027-03-01 08:00']);
    assert.equal(next({ pauses: [{ from: '2027-02-01', to: '2027-02-20' }] }).length, 2);
  });

  test('comes again on the day that a pause ends', () => {
    assert.deepEqual(next({ pauses: [{ from: '2027-02-01', to: '2027-03-01' }] }), next());
  });

  test('keeps its wall-clock time across a clock change, and runs at 03:30 for a skipped 02:30', () => {
    const instants = (preferences) =>
      plan(['morningPrompt'], {
        ...tracking,
        zone: LOS_ANGELES,
        now: '2027-03-13T08:00:00Z',
        preferences,
      }).upcoming.map(({ at }) => at.slice(5, 16));
    assert.deepEqual(instants().slice(0, 2), ['03-13T16:00', '03-14T15:00']);
    assert.equal(instants({ morningPromptTime: '02:30' })[1], '03-14T10:30');
  });

  test('keeps its id when the zone changes', () => {
    const onMarch5 = (zone) =>
      plan(['morningPrompt'], { ...tracking, zone }).upcoming.find((r) => r.day === '2027-03-05');
    assert.equal(onMarch5(TOKYO).id, onMarch5(LOS_ANGELES).id);
    assert.equal(onMarch5(TOKYO).at, '2027-03-04T23:00:00.000Z');
    assert.equal(onMarch5(LOS_ANGELES).at, '2027-03-05T16:00:00.000Z');
  });
});

describe('the whole plan', () => {
  const prediction = { nextPeriodStart: '2027-03-26' };

  test('handing over the tracker role swaps the prompt for the notice', () => {
    const kindsFor = (facts) => {
      const reminders = plan(['periodNotice', 'morningPrompt'], { prediction, ...facts }).upcoming;
      return [...new Set(reminders.map(({ kind }) => kind))];
    };
    assert.deepEqual(kindsFor({ user: aki, partner: ren }), ['morningPrompt']);
    assert.deepEqual(
      kindsFor({ user: { ...aki, isTracker: false }, partner: { ...ren, isTracker: true } }),
      ['periodNotice'],
    );
  });

  test('holds the nearest sixty prompts and sixty others, in order, each with an id of its own', () => {
    const events = [timed('2027-03-01', '09:00', { repeat: 'FREQ=DAILY' })];
    const reminders = plan(REMINDER_KINDS, { user: aki, partner: ren, events }).upcoming;
    const instants = reminders.map(({ at }) => at);
    assert.equal(new Set(reminders.map(({ id }) => id)).size, 120);
    assert.deepEqual(instants, [...instants].sort());
    assert.equal(times(reminders).at(-1), '2027-04-30 08:00');
  });

  test('daily prompts never crowd out a date three months off', () => {
    const facts = { user: aki, partner: ren, events: [timed('2027-06-05', '12:00')] };
    const dates = plan(REMINDER_KINDS, facts).upcoming.filter(
      ({ kind }) => kind === 'dateReminder',
    );
    assert.deepEqual(times(dates), ['2027-06-04 19:00']);
  });

  test('with no partner, a tracker keeps her own reminders and gets no others', () => {
    const alone = { user: aki, partner: null };
    const events = [timed('2027-03-07', '12:00')];
    const reminders = plan(REMINDER_KINDS, { ...alone, prediction, events }).upcoming;
    assert.deepEqual(
      [...new Set(reminders.map(({ kind }) => kind))],
      ['morningPrompt', 'ownPeriodNotice'],
    );
    assert.deepEqual(reminderSwitchesFor(alone), ['ownPeriodNotice', 'morningPrompt']);
  });

  test('is empty with every switch off, and for someone alone who does not track', () => {
    const nothing = { due: [], upcoming: [] };
    assert.deepEqual(plan([], { prediction }), nothing);
    assert.deepEqual(plan(REMINDER_KINDS, { partner: null }), nothing);
  });
});
