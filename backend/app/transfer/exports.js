/** The exported files, made a page of records at a time. */
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  CALENDAR_END,
  CALENDAR_START,
  calendarPieces,
} from '@couple-wallet/core/transfer/calendarFile';
import { LOG_CSV_HEADER, logCsvLine } from '@couple-wallet/core/transfer/logCsv';
import { readPages } from '../sync/reads.js';

const LONGEST_TURN_MS = 5;

const parse = (bodies) => bodies.map((body) => JSON.parse(body));
const isOfSeries = ({ repeat, seriesId }) => repeat || seriesId;

/** Joins a file's pieces into chunks, and lets other requests be answered between them. */
async function* inTurns(pieces) {
  let chunk = '';
  let since = performance.now();
  for await (const piece of pieces) {
    chunk += piece;
    if (performance.now() - since < LONGEST_TURN_MS) continue;
    yield chunk;
    await nextTurn();
    [chunk, since] = ['', performance.now()];
  }
  yield chunk;
}

const streamOf = (pieces) => Readable.from(inTurns(pieces), { objectMode: false });

async function* csvPieces(db, member) {
  yield LOG_CSV_HEADER;
  for await (const bodies of readPages(db, member, 'logs')) {
    const own = parse(bodies).filter(({ userId }) => userId === member.user.id);
    yield* own.map(logCsvLine);
  }
}

async function* icsPieces(db, member, now) {
  yield CALENDAR_START;
  // A series is written together with its changed occurrences, so they wait for the last page.
  const waiting = [];
  for await (const bodies of readPages(db, member, 'events')) {
    const events = parse(bodies);
    const single = events.filter((event) => !isOfSeries(event));
    waiting.push(...events.filter(isOfSeries));
    yield* calendarPieces(single, { now });
  }
  yield* calendarPieces(waiting, { now });
  yield CALENDAR_END;
}

/** The member's own logs as a stream of CSV. */
export const exportLogs = ({ database }, member) => streamOf(csvPieces(database.db, member));

/** The couple's dates as a stream of iCalendar. */
export const exportEvents = ({ database, now }, member) =>
  streamOf(icsPieces(database.db, member, now()));
