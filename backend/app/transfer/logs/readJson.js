/** Tells Clue's two JSON exports and Flo's apart, and reads their records. */
import { decodeUnicode, textOf } from '../content.js';
import { Skip, damaged, refusal } from '../refusals.js';
import { isObject } from './jsonValues.js';
import { addClueDay, addClueMeasurement } from './readClue.js';
import { floLists } from './readFlo.js';

/** The app that wrote the data, and its lists of records, each with the function that adds one. */
function recognise(book, data) {
  const has = (list, key) => Array.isArray(list) && list.some((item) => item?.[key]);
  if (has(data, 'type')) return ['clue', [[data, addClueMeasurement]]];
  if (has(data.data, 'day')) return ['clue', [[data.data, addClueDay]]];
  if (!isObject(data.operationalData ?? data.pointEventsManualData)) {
    throw refusal('file_not_health');
  }
  return ['flo', floLists(book, data)];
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
  const [source, lists] = recognise(book, parse(upload));
  let record = 0;
  for (const [list, add] of lists) {
    for (const entry of list) {
      const place = { record: (record += 1) };
      book.skipped.attempt(place, () => {
        if (!isObject(entry)) throw new Skip('bad_record');
        add(book, entry, place);
      });
    }
  }
  return { source };
}
