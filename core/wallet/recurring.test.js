import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ruleFor } from '../calendar/choices.js';
import { B } from '../records/testing/memoryRecords.js';
import { nextDayOf, postingId, scheduledDays } from './schedule.js';
import { FOOD, idOf, noonOn, walletOn } from './testing/wallet.js';

const RULE = idOf('rent');
const RENT = { kind: 'expenses', amount: 90_000, categoryId: FOOD, repeat: 'FREQ=MONTHLY' };

function renting(fields) {
  const wallet = walletOn('2027-01-10');
  wallet.save('recurring', RULE, { ...RENT, firstOn: '2027-01-25', ...fields });
  const post = (through, options) => wallet.change('postRecurring', { id: RULE, through }, options);
  return Object.assign(wallet, {
    post,
    reach(day) {
      wallet.goTo(day);
      post(day);
    },
    edit: (changes, options) => wallet.save('recurring', RULE, changes, options),
    posted: () =>
      wallet
        .all('expenses')
        .map(({ on, amount }) => `${on} ${amount}`)
        .sort(),
  });
}

test('each entry posts once on its day, however many phones post it', () => {
  const wallet = renting();
  wallet.reach('2027-01-24');
  assert.deepEqual(wallet.posted(), []);
  wallet.reach('2027-03-25');
  wallet.post('2027-02-25', { user: B, at: noonOn('2027-02-25') });
  wallet.post('2027-03-25', { user: B });
  assert.deepEqual(wallet.posted(), ['2027-01-25 90000', '2027-02-25 90000', '2027-03-25 90000']);
});

test("a posting that is early in the couple's zone is dropped", () => {
  const wallet = renting();
  wallet.now = Date.parse('2027-01-24T14:59:00Z');
  wallet.post('2027-01-25');
  assert.deepEqual(wallet.posted(), []);
  wallet.now = Date.parse('2027-01-24T15:00:00Z');
  wallet.post('2027-01-25');
  assert.equal(wallet.posted().length, 1);
});

test('posting overrides neither an edit nor a delete, even with its place in the rule lost', () => {
  const wallet = renting();
  const unposted = wallet.get('recurring', RULE);
  wallet.reach('2027-02-25');
  wallet.save('expenses', postingId(unposted, '2027-01-25'), { amount: 91_000 });
  wallet.remove('expenses', postingId(unposted, '2027-02-25'));
  wallet.put('recurring', unposted);
  wallet.post('2027-02-25', { user: B });
  assert.deepEqual(wallet.posted(), ['2027-01-25 91000']);
});

test('a changed amount applies from then on', () => {
  const wallet = renting();
  wallet.goTo('2027-02-01');
  wallet.edit({ amount: 95_000 });
  wallet.reach('2027-02-25');
  assert.deepEqual(wallet.posted(), ['2027-01-25 90000', '2027-02-25 95000']);
});

test('a paused rule posts nothing, and resuming posts nothing that was missed', () => {
  const wallet = renting();
  wallet.edit({ paused: true });
  wallet.reach('2027-03-01');
  wallet.edit({ paused: false });
  assert.deepEqual(wallet.posted(), []);
  wallet.reach('2027-03-25');
  assert.deepEqual(wallet.posted(), ['2027-03-25 90000']);
});

test('an ended or deleted rule posts nothing, nor what it missed once it is back', () => {
  const ended = renting({ lastOn: '2027-01-31' });
  ended.reach('2027-04-01');
  assert.equal(nextDayOf(ended.get('recurring', RULE)), null);
  ended.edit({ lastOn: null });
  assert.deepEqual(ended.posted(), ['2027-01-25 90000']);

  const deleted = renting();
  const { undo } = deleted.remove('recurring', RULE);
  deleted.reach('2027-02-01');
  undo();
  deleted.reach('2027-02-25');
  assert.deepEqual(deleted.posted(), ['2027-02-25 90000']);
});

test("rent that moves from the 25th to the 27th is still that month's one rent", () => {
  const wallet = renting();
  wallet.reach('2027-01-26');
  wallet.edit({ firstOn: '2027-01-27', repeat: 'FREQ=MONTHLY;BYMONTHDAY=27' });
  wallet.reach('2027-02-28');
  assert.deepEqual(wallet.posted(), ['2027-01-25 90000', '2027-02-27 90000']);
});

test('a change made offline reaches what was posted after it, unless that was edited', () => {
  const late = { user: B, at: noonOn('2027-02-01') };
  for (const [changes, february] of [
    [{ amount: 80_000 }, ['2027-02-25 80000']],
    [{ paused: true }, []],
    [{ lastOn: '2027-02-01' }, []],
  ]) {
    const wallet = renting();
    wallet.reach('2027-03-26');
    const march = postingId(wallet.get('recurring', RULE), '2027-03-25');
    wallet.save('expenses', march, { amount: 1 });
    wallet.edit(changes, late);
    assert.deepEqual(wallet.posted(), ['2027-01-25 90000', ...february, '2027-03-25 1']);
  }
});

test('a restored server takes back what it posted for a rule that had been deleted', () => {
  const wallet = renting();
  const deletedAt = noonOn('2027-02-01');
  const record = { ...wallet.get('recurring', RULE), updatedAt: deletedAt, deletedAt };
  wallet.reach('2027-03-26');
  wallet.change('restore', { kind: 'recurring', record });
  assert.deepEqual(wallet.posted(), ['2027-01-25 90000']);
});

test('several days in one week or month each have an entry', () => {
  const weekly = renting({ firstOn: '2027-01-27', repeat: 'FREQ=WEEKLY;BYDAY=MO,TH,SU' });
  weekly.reach('2027-02-07');
  assert.deepEqual(
    weekly.posted().map((line) => line.slice(5, 10)),
    ['01-27', '01-28', '01-31', '02-01', '02-04', '02-07'],
  );
});

test("the 31st and February 29 fall back to a month's last day", () => {
  const days = (kind, firstOn) => {
    const repeat = ruleFor({ kind, interval: 1 }, { startDay: firstOn });
    return scheduledDays({ firstOn, repeat }, firstOn, '2040-01-01', 2);
  };
  assert.deepEqual(days('monthlyByDay', '2027-01-31'), ['2027-01-31', '2027-02-28']);
  assert.deepEqual(days('yearly', '2028-02-29'), ['2028-02-29', '2029-02-28']);
});

test('a bad rule is refused with its cause', () => {
  for (const [fields, code] of [
    [{ repeat: 'FREQ=HOURLY' }, 'repeat_too_frequent'],
    [{ repeat: 'monthly' }, 'bad_repeat'],
    [{ repeat: 'FREQ=DAILY', firstOn: '2000-01-01' }, 'too_many_postings'],
    [{ categoryId: null }, 'required'],
    [{ purpose: 'payIn' }, 'bad_value'],
    [{ payerId: idOf('stranger') }, 'unknown_reference'],
  ]) {
    assert.throws(() => renting(fields), { code });
  }
  assert.throws(() => renting().edit({ kind: 'deposits', purpose: null }), { code: 'kind_fixed' });
});
