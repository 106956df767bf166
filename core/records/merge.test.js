import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { contentOf, isLive } from './record.js';
import { KINDS } from './kinds.js';
import { applyWrite, changedFields, writesToRestore } from './merge.js';

const origin = { userId: 'aki', coupleId: 'couple' };
const at = (second) => new Date(second * 1000).toISOString();
const save = (second, fields) => ({ id: 'x', action: 'save', fields, updatedAt: at(second) });
const remove = (second) => ({ id: 'x', action: 'delete', updatedAt: at(second) });
const replay = (kind, writes, start) =>
  writes.reduce((record, write) => applyWrite(KINDS[kind], record, write, origin), start);

test("one partner's memo survives the other's later title", () => {
  const event = replay('events', [
    save(1, { title: 'Tea' }),
    save(3, { title: 'Dinner' }),
    save(2, { title: 'Lunch', memo: 'Book' }),
  ]);
  assert.deepEqual([event.title, event.memo, event.updatedAt], ['Dinner', 'Book', at(3)]);
});

test('on a tie the later arrival wins', () => {
  assert.equal(replay('deposits', [save(1, { amount: 1 }), save(1, { amount: 2 })]).amount, 2);
});

test("a date's times merge as one group", () => {
  const event = replay('events', [
    save(1, { title: 'Trip', startDay: '2027-05-01', endDay: '2027-05-02' }),
  ]);
  const longer = changedFields(KINDS.events, event, { endDay: '2027-05-04' });
  const moved = changedFields(KINDS.events, event, {
    startDay: '2027-06-01',
    endDay: '2027-06-02',
  });
  const merged = replay('events', [save(3, longer), save(2, moved)], event);
  assert.deepEqual([merged.startDay, merged.endDay], ['2027-05-01', '2027-05-04']);
});

test('the later of a delete and an edit wins, in either order of arrival', () => {
  const created = save(1, { amount: 1 });
  for (const order of [(pair) => pair, (pair) => pair.reverse()]) {
    assert.ok(isLive(replay('deposits', [created, ...order([remove(2), save(3, { amount: 2 })])])));
    assert.ok(
      !isLive(replay('deposits', [created, ...order([remove(3), save(2, { amount: 2 })])])),
    );
  }
});

test('two devices can each fill part of one log', () => {
  const log = replay('logs', [save(5, { mood: 4 }), save(3, { basalTemp: 36.5 })]);
  assert.deepEqual([log.mood, log.basalTemp], [4, 36.5]);
});

test('a deleted log is erased at once, and an older edit cannot refill it', () => {
  const deleted = replay('logs', [save(1, { note: 'secret' }), remove(5)]);
  assert.deepEqual(contentOf(deleted), {});
  assert.equal(replay('logs', [save(6, { mood: 2 }), save(4, { note: 'old' })], deleted).note, '');
});

test('restoring gives the record that the server would have had without the loss', () => {
  const edit = fc.record(
    { amount: fc.nat(9), note: fc.constantFrom('a', 'b') },
    { requiredKeys: [] },
  );
  const property = fc.property(
    fc.array(edit, { maxLength: 8 }),
    fc.nat(9),
    fc.array(edit, { maxLength: 2 }),
    (edits, backupAt, since) => {
      const history = [{ amount: 1 }, ...edits].map((fields, index) => save(index + 1, fields));
      const later = backupAt === 0 ? [] : since.map((fields, index) => save(100 + index, fields));
      const held = replay('deposits', history);
      const stored = replay('deposits', [...history.slice(0, backupAt), ...later]);
      const restored = replay('deposits', writesToRestore(KINDS.deposits, held, stored), stored);
      // That list is carried by restoreRecord, not by these writes.
      const unlisted = ({ replacedStamps, ...record }) => record;
      assert.deepEqual(unlisted(restored), unlisted(replay('deposits', later, held)));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
