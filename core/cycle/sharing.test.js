import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KINDS } from '../records/kinds.js';
import { applyWrite } from '../records/merge.js';
import { LOG_DEFAULTS, TRACKING_DEFAULTS } from './defaults.js';
import { SHARING_SWITCHES, logForPartner, trackingForPartner } from './sharing.js';

const MORNING = '2027-03-01T07:00:00.000Z';
const NIGHT = '2027-03-01T23:00:00.000Z';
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

const write = (log, fields, updatedAt = MORNING, coupleId = 'ours') =>
  applyWrite(
    KINDS.logs,
    log,
    { id: 'log', action: 'save', fields: { day: '2027-03-01', ...fields }, updatedAt },
    { userId: 'her', coupleId },
  );
const seen = (log, tracking) => logForPartner(log, { ...TRACKING_DEFAULTS, ...tracking }, 'ours');

test('by default the partner sees every field', () => {
  const copy = seen(write(undefined, FULL));
  assert.deepEqual(copy, { ...copy, ...FULL });
});

test('each switch hides its own fields and no others', () => {
  const log = write(undefined, FULL);
  for (const [name, fields] of Object.entries(SHARING_SWITCHES)) {
    const hidden = Object.fromEntries(fields.map((field) => [field, LOG_DEFAULTS[field]]));
    assert.deepEqual(seen(log, { [name]: false }), { ...seen(log), ...hidden });
  }
});

test('adding a private note leaves the copy exactly as it was', () => {
  const log = write(undefined, { mood: 3 });
  assert.deepEqual(seen(write(log, { note: 'secret', notePrivate: true }, NIGHT)), seen(log));
});

test('a log that holds only hidden things is not shown at all', () => {
  assert.equal(seen(write(undefined, { note: 'secret', notePrivate: true })), null);
  assert.equal(seen(write(undefined, { mood: 1 }), { shareMood: false }), null);
});

test('earlier logs show only when history is shared with this very couple', () => {
  for (const coupleId of [null, 'former']) {
    const log = write(undefined, FULL, MORNING, coupleId);
    assert.equal(seen(log), null);
    assert.equal(seen(log, { historySharedWith: 'former' }), null);
    assert.equal(seen(log, { historySharedWith: 'ours' }).coupleId, 'ours');
  }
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
