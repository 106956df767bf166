/** Reads the records of Flo's export. */
import { addDays } from '@couple-wallet/core/days';
import { Skip, quote } from '../refusals.js';
import { addTests, dayOf, isObject, listOf, plain, readingOf, wordsOf } from './jsonValues.js';
import { feelingFacts, nameOfCode } from './values.js';

const EVENTS = 'point_events_manual_v2';
const FLOW_BY_INTENSITY = new Map([
  [1, 'light'],
  [2, 'medium'],
  [3, 'heavy'],
  [4, 'heavy'],
]);

/** Some exports write an object as JSON text. */
function objectIn(value) {
  try {
    const read = typeof value === 'string' ? JSON.parse(value) : value;
    return isObject(read) ? read : {};
  } catch {
    return {};
  }
}

/** @param firstDayNumber the key of a period's first day in `period_intensity` */
function addCycle(book, cycle, firstDayNumber) {
  const first = dayOf(cycle.period_start_date);
  book.addRange(first, dayOf(cycle.period_end_date) || first, { bleeding: true });
  book.add(first, { periodFlag: 'start', excludeCycle: cycle.pregnant === true || undefined });
  for (const [number, intensity] of Object.entries(objectIn(cycle.period_intensity))) {
    const flow = /^\d\d?$/.test(number) && FLOW_BY_INTENSITY.get(Number(plain(intensity)));
    const value = quote(plain(intensity));
    if (flow) book.add(addDays(first, number - firstDayNumber), { flow });
    else book.skipped.note('bad_value', { column: 'period_intensity', value });
  }
}

function addEvent(book, { category, subcategory, local_date: localDate, date, ...event }) {
  const day = dayOf(localDate) || dayOf(date);
  const type = nameOfCode(plain(category));
  if (!type) throw new Skip('bad_record');
  if (event.deleted === true) book.skipped.count(type, 'deleted_there');
  else if (type === 'temperature' && subcategory === 'Basal') {
    book.add(day, readingOf(objectIn(event.properties).value));
  } else if (type === 'symptom' || type === 'mood')
    book.add(day, feelingFacts(wordsOf(subcategory)));
  else if (type === 'ovulation test') addTests(book, day, wordsOf(subcategory));
  else book.skipped.count(type, 'other_type');
}

/** Flo's lists of records, each with the function that adds one. Any other list is counted. */
export function floLists(book, data) {
  const sections = Object.values(data).filter((part) => isObject(part) && !Array.isArray(part));
  const cycles = listOf(data.operationalData?.cycles ?? []);
  for (const [name, list] of [data, ...sections].flatMap(Object.entries)) {
    const isUnread = Array.isArray(list) && list !== cycles && name !== EVENTS;
    if (isUnread && list.length > 0) book.skipped.count(name, 'other_type', list.length);
  }
  // Public readers disagree on whether a period's days count from 0 or from 1.
  const fromZero = cycles.some((cycle) => '0' in objectIn(cycle?.period_intensity));
  return [
    [cycles, (_, cycle) => addCycle(book, cycle, fromZero ? 0 : 1)],
    [[data, ...sections].flatMap((section) => section[EVENTS] ?? []), addEvent],
  ];
}
