/** Our own CSV export, read back by the importer. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FLOWS, LOG_DEFAULTS, PERIOD_FLAGS, SYMPTOMS } from '@couple-wallet/core/cycle/defaults';
import { addDays } from '@couple-wallet/core/days';
import { writeLogCsv } from '@couple-wallet/core/transfer/logCsv';
import fc from 'fast-check';
import Papa from 'papaparse';
import { logsIn } from '../testing/files.js';

const awkward = fc.constantFrom(
  ...'=+-@\'",; \t\r\n\u0001\u001b＝',
  '_x0041_',
  '_x0041',
  '生理',
  '👩‍❤️‍👨',
);
const fields = fc.record(
  {
    periodFlag: fc.constantFrom(...PERIOD_FLAGS),
    flow: fc.constantFrom(...FLOWS),
    mood: fc.option(fc.integer({ min: 1, max: 5 })),
    basalTemp: fc.option(fc.integer({ min: 3500, max: 4200 }).map((value) => value / 100)),
    symptoms: fc.subarray(SYMPTOMS),
    ovulationTest: fc.constantFrom(null, 'negative', 'positive'),
    note: fc.string({ unit: awkward, maxLength: 6 }),
    ...Object.fromEntries(
      ['tempDisturbed', 'notePrivate', 'excludeCycle', 'longCycleKept'].map((name) => [
        name,
        fc.boolean(),
      ]),
    ),
  },
  { requiredKeys: [] },
);
const whole = (log) => ({ ...LOG_DEFAULTS, ...log });

test('the CSV imports back unchanged in every field, and holds no formula', async () => {
  const roundTrip = fc.asyncProperty(fc.array(fields, { size: 'medium' }), async (list) => {
    const logs = list.map((log, index) => whole({ ...log, day: addDays('2027-01-01', index) }));
    const csv = writeLogCsv(logs);
    assert.ok(csv.startsWith('\ufeff'));
    for (const cell of Papa.parse(csv).data.flat()) assert.doesNotMatch(cell, /^\s*[=+\-@＝]/);
    const read = await logsIn(csv);
    assert.deepEqual(read.skipped, []);
    assert.deepEqual(read.logs.map(whole), logs);
  });
  await fc.assert(roundTrip, { seed: 20270106, numRuns: 60 });
});
