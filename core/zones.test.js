import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { dayIn, instantAt, isZone, wallClock } from './zones.js';

const ZONES = [
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];

test('wall clocks agree with @date-fns/tz and convert back', () => {
  const minutes = fc.integer({ min: 25_000_000, max: 35_000_000 });
  const property = fc.property(minutes, fc.constantFrom(...ZONES), (minute, zone) => {
    const { day, time } = wallClock(minute * 60_000, zone);
    assert.equal(`${day}T${time}`, new TZDate(minute * 60_000, zone).toISOString().slice(0, 16));
    assert.deepEqual(wallClock(instantAt(day, time, zone), zone), { day, time });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a skipped time moves forward, and a repeated time is its first pass', () => {
  assert.equal(instantAt('2027-03-14', '02:30', 'America/New_York'), '2027-03-14T07:30:00.000Z');
  assert.equal(instantAt('2027-11-07', '01:30', 'America/New_York'), '2027-11-07T05:30:00.000Z');
});

test('midnight belongs to the day that it begins', () => {
  assert.equal(dayIn('2027-03-31T15:00:00Z', 'Asia/Tokyo'), '2027-04-01');
  assert.equal(dayIn('2027-03-31T14:59:59Z', 'Asia/Tokyo'), '2027-03-31');
});

test('only IANA names are zones', () => {
  assert.deepEqual(['Asia/Tokyo', 'UTC', 'Mars/Olympus', '+09:00', ''].map(isZone), [
    true,
    true,
    false,
    false,
    false,
  ]);
});
