/** The exported files, made a page of records at a time. */
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  CALENDAR_END,
  CALENDAR_START,
  calendarPieces,
} from '@couple-wallet/core/transfer/calendarFile';
import { logCsvWriter } from '@couple-wallet/core/transfer/logCsv';
import { categoryName } from '@couple-wallet/core/wallet/categories';
import { WALLET_CSV_HEADER, walletCsvLine } from '@couple-wallet/core/wallet/csv';
import { ENTRY_KINDS } from '@couple-wallet/core/wallet/entries';
import { readOne, readPages, readWhere, readerOf } from '../sync/reads.js';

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

const everyRow = (rows) => rows;

async function* logPieces(reader, member) {
  const { header, line } = logCsvWriter(await readWhere(reader, member, 'signs', everyRow));
  yield header;
  for await (const logs of readPages(reader, member, 'logs')) {
    yield* logs.filter(({ userId }) => userId === member.user.id).map(line);
  }
}

// These reads give a partner's surprise only as he may see it.
async function* eventPieces(reader, member, now) {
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

async function namesFor(reader, member) {
  const { language } = await readOne(reader, member, 'preferences', member.user.id);
  const categories = await readWhere(reader, member, 'categories', everyRow);
  const names = new Map([
    ...categories.map((category) => [category.id, categoryName(category, language ?? 'en')]),
    ...[member.user, member.partner].map(({ id, displayName }) => [id, displayName]),
  ]);
  return { category: (id) => names.get(id), member: (id) => names.get(id) };
}

async function* entriesOf(reader, member, kind) {
  for await (const entries of readPages(reader, member, kind)) yield* entries;
}

async function* walletPieces(reader, member) {
  const names = await namesFor(reader, member);
  yield WALLET_CSV_HEADER;
  // Each kind comes in order of day, so the earliest of their next entries is the file's next.
  let lists = ENTRY_KINDS.map((kind) => ({ kind, rest: entriesOf(reader, member, kind) }));
  for (const list of lists) list.entry = (await list.rest.next()).value;
  while ((lists = lists.filter(({ entry }) => entry)).length > 0) {
    const earliest = lists.reduce((a, b) => (b.entry.on < a.entry.on ? b : a));
    yield walletCsvLine(earliest.kind, earliest.entry, names);
    earliest.entry = (await earliest.rest.next()).value;
  }
}

/** The member's own logs as a stream of CSV. */
export const exportLogs = (context, member) => streamOf(logPieces(readerOf(context), member));

/** The couple's dates as a stream of iCalendar. */
export const exportEvents = (context, member) =>
  streamOf(eventPieces(readerOf(context), member, context.now()));

/** The couple's entries and repayments as a stream of CSV, oldest first. */
export const exportWallet = (context, member) => streamOf(walletPieces(readerOf(context), member));
