/** Builds the files that the import tests read, and reads one without a server. */
import { randomUUID } from 'node:crypto';
import { closeSync, openSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkWrite } from '@couple-wallet/core/records/check';
import Encoding from 'encoding-japanese';
import { shapeOf } from '../content.js';
import { matchEntries, planEvents } from '../events/plan.js';
import { readEvents } from '../events/readEvents.js';
import { readLogs } from '../logs/readLogs.js';
import { readWallet } from '../wallet/readWallet.js';

export const TODAY = '2027-06-15';

export const lines = (...rows) => rows.join('\n');

/** Text as Japanese Excel saves it. */
export const inShiftJis = (text) =>
  Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));

/** What a reading left out, each as its place and its code. */
export const reasonsIn = ({ skipped }) => skipped.map(({ where, code }) => `${where} ${code}`);

/** Why these fields could not be stored as a new record of a kind; [] if they could. */
export const problemsIn = (kind, fields) =>
  checkWrite(kind, fields, { now: Date.parse(TODAY), timezone: 'UTC' }).problems;

async function readWith(read, content, options) {
  const bytes = Buffer.from(content);
  const path = join(tmpdir(), `wallet-test-${randomUUID()}`);
  writeFileSync(path, bytes);
  const upload = { fd: openSync(path), size: bytes.length, shape: shapeOf(bytes) };
  unlinkSync(path);
  try {
    return await read(upload, options);
  } finally {
    // A stream that fails closes its file by itself, at a time of its own.
    if (!['zip', 'xlsx', 'xml'].includes(upload.shape)) closeSync(upload.fd);
  }
}

/** What the health reader makes of text or bytes. */
export const logsIn = (content, options) =>
  readWith(readLogs, content, { today: TODAY, ...options });

/** What the calendar reader makes of text or bytes, for a couple in Tokyo. */
export async function eventsIn(content, options) {
  const terms = { coupleId: 'couple', homeZone: 'Asia/Tokyo', today: TODAY, ...options };
  const { entries, summary } = await readWith(readEvents, content, terms);
  return { entries: [...entries], ...summary() };
}

/** What the wallet's reader makes of text or bytes, in a preview. */
export const walletIn = (content, options) =>
  readWith(readWallet, content, { coupleId: 'couple', today: TODAY, preview: true, ...options });

/** The event records that importing a calendar would make. */
export async function recordsIn(content) {
  const { writes } = planEvents(matchEntries((await eventsIn(content)).entries, new Map()));
  return writes.map(({ id, fields }) => ({ id, ...fields }));
}

/** Each day of a health file, with its period flag. */
export const flagsIn = async (content, options) =>
  (await logsIn(content, options)).logs.map(
    ({ day, periodFlag = 'none' }) => `${day} ${periodFlag}`,
  );

/** A VEVENT with these lines. */
export const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

/** An iCalendar file with these components. */
export const calendar = (...components) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');

/** One of Apple Health's records, at noon in Tokyo unless `at` says otherwise. */
export function appleRecord(type, day, value, { start, at = '12:00:00 +0900', end = day } = {}) {
  const mark =
    start === undefined ? '' : `<MetadataEntry key="HKMenstrualCycleStart" value="${start}"/>`;
  return `<Record type="${type}" startDate="${day} ${at}" endDate="${end} ${at}" value="${value}">${mark}</Record>`;
}

/** A record of menstrual flow, such as 'Light'. */
export const appleFlow = (day, flow, options) =>
  appleRecord(
    'HKCategoryTypeIdentifierMenstrualFlow',
    day,
    `HKCategoryValueMenstrualFlow${flow}`,
    options,
  );

/** Apple Health's XML around these records. */
export const appleExport = (...records) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE HealthData [\n<!ELEMENT HealthData (ExportDate,Me,(Record|Workout)*)>\n]>',
    '<HealthData locale="ja_JP">',
    ...records,
    '</HealthData>',
  ].join('\n');
