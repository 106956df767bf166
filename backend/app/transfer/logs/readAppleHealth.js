/** Streams Apple Health's XML, keeping its cycle records and only counting the rest. */
import { pipeline } from 'node:stream';
import { addDays, isDay } from '@couple-wallet/core/days';
import { Problem } from '@couple-wallet/core/problem';
import { SaxesParser } from 'saxes';
import { unicodeDecoder } from '../content.js';
import { Skip, damaged, quote, refusal, refuseIfTooMany } from '../refusals.js';
import {
  feelingFacts,
  flowFacts,
  nameOfCode,
  readCelsius,
  readFlow,
  readOvulationTest,
} from './values.js';

const MOST_DEPTH = 20;
const DAY_MS = 86_400_000;
const SYMPTOM_TYPES = [
  'AbdominalCramps',
  'Headache',
  'LowerBackPain',
  'Bloating',
  'BreastPain',
  'Nausea',
  'Fatigue',
  // These have no symptom in a log, and are offered as signs of her own.
  ...['Acne', 'AppetiteChanges', 'Chills', 'Constipation', 'Diarrhea', 'Dizziness', 'DrySkin'],
  ...['HairLoss', 'HotFlashes', 'MemoryLapse', 'MoodChanges', 'NightSweats', 'PelvicPain'],
  ...['SleepChanges', 'VaginalDryness', 'BladderIncontinence'],
];
const TYPE_PREFIX = /^HK\w*?Type(Identifier)?/;
// These describe the export, and are no records.
const NOT_RECORDS = ['Record', 'ExportDate', 'Me'];

function readTestResult({ value = '' }) {
  const ovulationTest = readOvulationTest(value.replace('HKCategoryValueOvulationTestResult', ''));
  if (ovulationTest) return { ovulationTest };
  throw new Skip('bad_value', { column: 'OvulationTestResult', value: quote(value) });
}

function readMenstrualFlow({ value = '', markedStart }) {
  const word = /^HKCategoryValue(?:MenstrualFlow|VaginalBleeding)(\w+)$/.exec(value.trim())?.[1];
  if (word === 'Unspecified') return { bleeding: true, markedStart };
  const flow = readFlow(word);
  if (!flow) throw new Skip('bad_value', { column: 'MenstrualFlow', value: quote(value) });
  return { ...flowFacts(flow), markedStart };
}

const READERS = new Map([
  ['HKCategoryTypeIdentifierMenstrualFlow', readMenstrualFlow],
  ['HKCategoryTypeIdentifierIntermenstrualBleeding', () => flowFacts('spotting')],
  [
    'HKQuantityTypeIdentifierBasalBodyTemperature',
    ({ value = '', startDate }) => ({
      reading: { celsius: readCelsius(value), disturbed: false, at: Date.parse(startDate) },
    }),
  ],
  ['HKCategoryTypeIdentifierOvulationTestResult', readTestResult],
  ...SYMPTOM_TYPES.map((type) => [
    `HKCategoryTypeIdentifier${type}`,
    ({ value = '' }) =>
      /(NotPresent|NoChange)$/.test(value) ? {} : feelingFacts([nameOfCode(type)]),
  ]),
]);

function addRecord(book, record) {
  const read = READERS.get(record.type);
  if (!read) throw new Skip('bad_value', { column: 'type', value: quote(record.type) });
  const { markedStart, ...facts } = read(record);
  // The date is written by the clock where it was logged, so its first ten characters are the day.
  const day = record.startDate?.trim().slice(0, 10);
  // An app may write a whole period as one record.
  const days = Math.ceil(
    (Date.parse(record.endDate) - Date.parse(record.startDate)) / DAY_MS - 0.05,
  );
  if (facts.bleeding && days > 1 && isDay(day)) book.addRange(day, addDays(day, days - 1), facts);
  book.add(day, { ...facts, markedStart });
}

/** Adds the cycle records in a stream of XML to the book. */
export async function readAppleHealth(openStream, book) {
  const parser = new SaxesParser({ position: false });
  let depth = 0;
  let count = 0;
  let record = null;
  let whole = false;
  const others = new Map();
  const countOther = (type) => refuseIfTooMany(others.set(type, (others.get(type) ?? 0) + 1).size);

  // Some releases of iOS write a faulty DTD or repeat an attribute, and those files are still good.
  parser.on('error', () => {});
  parser.on('opentag', ({ name, attributes }) => {
    depth += 1;
    if (depth > MOST_DEPTH) throw refusal('file_too_complex');
    if (depth === 1 && name !== 'HealthData') throw refusal('file_not_health');
    if (depth === 2 && name === 'Record') {
      count += 1;
      record = attributes;
    }
    if (depth === 2 && !NOT_RECORDS.includes(name)) countOther(name);
    if (record && attributes.key === 'HKMenstrualCycleStart') {
      record.aboutCycle = true;
      record.markedStart = /^(1|true)$/i.test(attributes.value);
    }
  });
  parser.on('closetag', () => {
    depth -= 1;
    whole = depth === 0;
    if (depth !== 1 || !record) return;
    if (record.aboutCycle || READERS.has(record.type)) {
      book.skipped.attempt({ record: count }, () => addRecord(book, record));
    } else countOther(record.type ?? 'Record');
    record = null;
  });

  try {
    const chunks = pipeline(await openStream(), unicodeDecoder(), () => {});
    for await (const chunk of chunks) parser.write(chunk);
    if (!whole) throw new Error('</HealthData> is missing');
  } catch (error) {
    throw error instanceof Problem ? error : damaged(error);
  }
  for (const [type, times] of others) {
    book.skipped.count(type.replace(TYPE_PREFIX, ''), 'other_type', times);
  }
  return { source: 'apple' };
}
