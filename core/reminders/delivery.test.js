import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitForSystem, sortDue } from './delivery.js';

const many = (kind, length) =>
  Array.from({ length }, (_, place) => ({ id: `${kind}${place}`, kind }));

test('prompts take the room that other reminders leave, and keep two weeks', () => {
  const counts = (prompts, dates) => {
    const fitted = fitForSystem([
      ...many('morningPrompt', prompts),
      ...many('dateReminder', dates),
    ]);
    const count = (wanted) => fitted.filter(({ kind }) => kind === wanted).length;
    return [count('morningPrompt'), count('dateReminder')];
  };
  assert.deepEqual(counts(60, 0), [60, 0]);
  assert.deepEqual(counts(60, 13), [47, 13]);
  assert.deepEqual(counts(60, 60), [14, 46]);
  assert.deepEqual(counts(0, 60), [0, 60]);
  assert.deepEqual(counts(3, 5), [3, 5]);
});

test('a due reminder counts as seen only if something has shown it', () => {
  const reminder = { id: 'a', kind: 'dateReminder', at: '2027-03-06T10:00:00.000Z' };
  const placeOf = (memory, listed, changes) => {
    const known = { since: '2027-03-01', seen: [], handed: [], ...memory };
    const sorted = sortDue([{ ...reminder, ...changes }], known, listed);
    return Object.keys(sorted).find((place) => sorted[place].length > 0);
  };
  const handed = { handed: ['a'] };
  assert.equal(placeOf(handed, []), 'seen');
  assert.equal(placeOf({ seen: ['a'] }, null), 'seen');
  assert.equal(placeOf(handed, [{ ...reminder, armed: true }]), 'late');
  assert.equal(placeOf(handed, [{ ...reminder, armed: false }]), 'unseen');
  assert.equal(placeOf(handed, [{ ...reminder, armed: true, at: '2027-03-07' }]), 'unseen');
  assert.equal(placeOf(handed, null), 'unseen');
  assert.equal(placeOf({}, []), 'unseen');
  assert.equal(placeOf({ since: '2027-03-07' }, []), 'seen');
  assert.equal(placeOf({ since: '2027-03-07' }, [], { kind: 'periodStarted' }), 'unseen');
});
