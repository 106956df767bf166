/** A user's devices, and the export of all that they may read. */
import { Readable } from 'node:stream';
import { JsonStreamStringify } from 'json-stream-stringify';
import { predictionOf } from '../health/reads.js';
import { meOf } from '../sync/members.js';
import { readPages, readerOf } from '../sync/reads.js';
import { feedOf } from '../sync/source.js';

const CHUNK_CHARACTERS = 16 * 1024;

/** The device records of a user's open sessions. */
export const readDevices = (db, userId) =>
  db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.tokenHash', 'devices.sessionHash')
    .select(['userId', 'token', 'platform', 'updatedAt'])
    .where('userId', '=', userId)
    .orderBy('updatedAt')
    .execute();

async function* recordsOf(reader, member, kind) {
  if (!feedOf(member, reader.kinds[kind])) return;
  for await (const records of readPages(reader, member, kind)) yield* records;
}

/** One JSON document as a stream, so that ten years are never in memory at once. */
export async function exportStream(context, member) {
  const reader = readerOf(context);
  const lists = Object.keys(reader.kinds).map((kind) => [
    kind,
    Readable.from(recordsOf(reader, member, kind)),
  ]);
  const all = {
    exportedAt: new Date(context.now()).toISOString(),
    ...meOf(member),
    prediction: predictionOf(member),
    devices: await readDevices(reader.db, member.user.id),
    ...Object.fromEntries(lists),
  };
  return new JsonStreamStringify(all, null, null, false, CHUNK_CHARACTERS);
}
