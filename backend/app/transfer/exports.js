/** The exported files, made a page of records at a time. */
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  CALENDAR_END,
  CALENDAR_START,
  calendarPieces,
} from '@couple-wallet/core/transfer/calendarFile';
import { LOG_CSV_HEADER, logCsvLine } from '@couple-wallet/core/transfer/logCsv';
import { readPages, readerOf } from '../sync/reads.js';

const LONGEST_TURN_MS = 5;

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

async function* csvPieces(reader, member) {
  yield LOG_CSV_HEADER;
  for await (const logs of readPages(reader, member, 'logs')) {
    const own = logs.filter(({ userId }) => userId === member.user.id);
    yield* own.map(logCsvLine);
  }
}

async function* icsPieces(reader, member, now) {
  yield CALENDAR_START;
  // A series is written together with its changed occurrences, so they wait for the last page.
  const waiting = [];
  for await (const events of readPages(reader, member, 'events')) {
    const single = events.filter((event) => !isOfSeries(event));
    waiting.push(...events.filter(isOfSeries));
    yield* calendarPieces(single, { now });
  }
  yield* calendarPieces(waiting, { now });
  yield CALENDAR_END;
}

/** The member's own logs as a stream of CSV. */
export const exportLogs = (context, member) => streamOf(csvPieces(readerOf(context), member));

/** The couple's dates as a stream of iCalendar. */
export const exportEvents = (context, member) =>
  streamOf(icsPieces(readerOf(context), member, context.now()));
