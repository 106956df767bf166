/** Typed temperatures and the shift rule, by scenario. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { checkInput } from '../fields.js';
import { schemasOf } from '../records/schemas.js';
import kinds from './kinds.js';
import { findShift, parseTemperature } from './temperature.js';
import { logOn, readingsFrom } from './testing/logs.js';

const LOW = [36.3, 36.4, 36.5, 36.35, 36.4, 36.3];

describe('a typed temperature', () => {
  const check = (typed) =>
    checkInput(
      schemasOf(kinds.logs).whole,
      logOn('2027-03-01', { basalTemp: parseTemperature(typed) }),
    );

  for (const typed of [
    '36.55',
    '36,55',
    '３６．５５',
    '３６。５５',
    ' 36.55℃ ',
    '3655',
    '３６５５',
  ]) {
    test(`${typed} is 36.55`, () => assert.equal(check(typed).value.basalTemp, 36.55));
  }
  for (const typed of ['365', '34.9', '42.01']) {
    test(`${typed} is out of range`, () =>
      assert.equal(check(typed).problems[0].code, 'temperature_range'));
  }
  for (const typed of ['warm', '36.5.5', '3.6e1', '0x25']) {
    test(`${typed} is no number`, () =>
      assert.equal(check(typed).problems[0].code, 'not_a_number'));
  }
  test('a blank is no reading', () => assert.equal(check('  ').value.basalTemp, null));
});

describe('after six low readings with a cover line of 36.5', () => {
  const confirmedOn = (highs) =>
    findShift(readingsFrom('2027-03-01', [...LOW, ...highs]))?.confirmedOn ?? null;
  const scenarios = [
    ['three above, the third by 0.2, confirm', [36.55, 36.6, 36.7], '2027-03-09'],
    ['two above are not yet a shift', [36.8, 36.8], null],
    ['a weak third waits for a fourth', [36.6, 36.6, 36.65], null],
    ['a weak third is confirmed by any fourth above', [36.6, 36.6, 36.65, 36.55], '2027-03-10'],
    ['a weak third and a fourth on the line fail', [36.6, 36.6, 36.65, 36.5], null],
    ['a second on the line needs a fourth 0.2 above', [36.6, 36.5, 36.8, 36.7], '2027-03-10'],
    ['a third below the line needs a fourth 0.2 above', [36.6, 36.7, 36.4, 36.7], '2027-03-10'],
    ['a dip and a weak fourth do not combine', [36.6, 36.5, 36.6, 36.65, 36.6], null],
    ['two dips fail', [36.6, 36.5, 36.4, 36.9], null],
    ['36.68 rounds up to 0.2 above', [36.6, 36.6, 36.68], '2027-03-09'],
    ['36.52 rounds down onto the line', [36.52, 36.7, 36.7], null],
    ['missing days are skipped', [36.6, null, null, 36.6, 36.7], '2027-03-11'],
    ['the earliest of two shifts wins', [36.7, 36.7, 36.7, 37, 37, 37], '2027-03-09'],
  ];
  for (const [name, highs, expected] of scenarios) {
    test(name, () => assert.equal(confirmedOn(highs), expected));
  }

  test('a disturbed fever does not raise the line', () => {
    const fever = logOn('2027-03-04', { basalTemp: 38, tempDisturbed: true });
    const logs = readingsFrom('2027-03-01', [
      36.3,
      36.5,
      36.4,
      null,
      36.3,
      36.4,
      36.3,
      36.7,
      36.7,
      36.7,
    ]);
    assert.deepEqual(findShift([fever, ...logs]), {
      coverLine: 36.5,
      lowFrom: '2027-03-01',
      riseDay: '2027-03-08',
      confirmedOn: '2027-03-10',
    });
  });
});
