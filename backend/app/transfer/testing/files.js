/** Builds the files that the import tests read, and reads one without a server. */
import { randomUUID } from 'node:crypto';
import { closeSync, openSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { shapeOf } from '../content.js';
import { matchEntries, planEvents } from '../events/plan.js';
import { readEvents } from '../events/readEvents.js';
import { readLogs } from '../logs/readLogs.js';

export const TODAY = '2027-06-15';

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
    if (!['zip', 'xml'].includes(upload.shape)) closeSync(upload.fd);
  }
}

/** What the health reader makes of text or bytes. */
export const logsIn = (content, options) =>
  readWith(readLogs, content, { today: TODAY, ...options });

/** What the calendar reader makes of text or bytes, for a couple in Tokyo. */
export async function eventsIn(content, options) {
  const terms = { coupleId: 'couple', homeZone: 'Asia/Tokyo', ...options };
  const { entries, skipped } = await readWith(readEvents, content, terms);
  return { entries: [...entries], skipped };
}

/** The event records that importing a calendar would make. */
export async function recordsIn(content) {
  const { writes } = planEvents(matchEntries((await eventsIn(content)).entries, new Map()));
  return writes.map(({ id, fields }) => ({ id, ...fields }));
}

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
