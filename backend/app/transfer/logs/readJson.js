/** Reads the JSON exports of Clue, in both of its formats, and of Flo. */
import { decodeUnicode, textOf } from '../content.js';
import { Skip, damaged, quote, refusal } from '../refusals.js';
import { feelingFacts, flowFacts, readCelsius, readFlow } from './values.js';

const isObject = (value) => typeof value === 'object' && value !== null;
const plain = (value) => (isObject(value) ? '' : (value ?? ''));
const listOf = (value) => (Array.isArray(value) ? value : [value]);
const wordsOf = (value) => listOf(value).map((item) => plain(item?.option ?? item));

// These apps write a day as its midnight; the zone that follows means nothing.
const dayOf = (value) => String(plain(value)).trim().slice(0, 10);

function flowOf(word) {
  const flow = readFlow(word);
  if (!flow) throw new Skip('bad_value', { column: 'period', value: quote(word) });
  return flowFacts(flow);
}

const readingOf = (value, disturbed) => ({
  reading: { celsius: readCelsius(plain(value)), disturbed: disturbed === true },
});

function addClueDay(book, entry) {
  const day = dayOf(entry.day);
  if (entry.pain || entry.mood)
    book.add(day, feelingFacts([entry.pain, entry.mood].flatMap(wordsOf)));
  if (entry.marks_excluded_cycle === true) book.add(day, { inExcludedCycle: true });
  if (entry.period) book.add(day, flowOf(plain(entry.period)));
}

const CLUE_MEASUREMENTS = new Map([
  ['period', (value) => flowOf(wordsOf(value)[0])],
  ['spotting', () => flowFacts('spotting')],
  ['bbt', (value) => readingOf(value?.celsius, value?.excluded)],
  ['pain', (value) => feelingFacts(wordsOf(value))],
  ['feelings', (value) => feelingFacts(wordsOf(value))],
]);

function addClueMeasurement(book, { type, date, value }) {
  book.add(dayOf(date), CLUE_MEASUREMENTS.get(type)?.(value) ?? {});
}

function addFloCycle(book, cycle) {
  const first = dayOf(cycle.period_start_date);
  book.addRange(first, dayOf(cycle.period_end_date) || first, { bleeding: true });
  book.add(first, { periodFlag: 'start', excludeCycle: cycle.pregnant === true || undefined });
}

function addFloEvent(book, { category, subcategory, local_date: date, deleted, properties }) {
  if (deleted === true) return;
  if (category === 'Temperature' && subcategory === 'Basal') {
    book.add(dayOf(date), readingOf(properties?.value));
  } else if (category === 'Symptom' || category === 'Mood') {
    book.add(dayOf(date), feelingFacts(wordsOf(subcategory)));
  }
}

/** The app that wrote the data, and its lists of records, each with the function that adds one. */
function recognise(data) {
  const has = (list, key) => Array.isArray(list) && list.some((item) => item?.[key]);
  if (has(data, 'type')) return ['clue', [[data, addClueMeasurement]]];
  if (has(data.data, 'day')) return ['clue', [[data.data, addClueDay]]];
  if (!isObject(data.operationalData)) throw refusal('file_not_health');
  const { cycles, point_events_manual_v2: events } = data.operationalData;
  return [
    'flo',
    [
      [listOf(cycles ?? []), addFloCycle],
      [listOf(events ?? []), addFloEvent],
    ],
  ];
}

function parse(upload) {
  try {
    return JSON.parse(textOf(upload, decodeUnicode));
  } catch (error) {
    throw damaged(error);
  }
}

/** Adds an export's cycle records to the book. */
export function readJson(upload, book) {
  const [source, lists] = recognise(parse(upload));
  let record = 0;
  for (const [list, add] of lists) {
    for (const entry of list) {
      record += 1;
      book.skipped.attempt({ record }, () => {
        if (!isObject(entry)) throw new Skip('bad_record');
        add(book, entry);
      });
    }
  }
  return { source };
}
