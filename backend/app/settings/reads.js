/** A user's devices, and the export of all that they may read. */
import { predictionOf } from '../health/reads.js';
import { meOf } from '../sync/members.js';
import { readPages, readerOf } from '../sync/reads.js';
import { feedOf } from '../sync/source.js';

/** The device records of a user's open sessions. */
export const readDevices = (db, userId) =>
  db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.tokenHash', 'devices.sessionHash')
    .select(['userId', 'token', 'platform', 'updatedAt'])
    .where('userId', '=', userId)
    .orderBy('updatedAt')
    .execute();

async function* listText(reader, member, kind) {
  let comma = '';
  for await (const records of readPages(reader, member, kind)) {
    yield comma + JSON.stringify(records).slice(1, -1);
    comma = ',';
  }
}

/** One JSON document, in pieces, so that ten years are never in memory at once. */
export async function* exportText(context, member) {
  const reader = readerOf(context);
  const account = {
    exportedAt: new Date(context.now()).toISOString(),
    ...meOf(member),
    prediction: predictionOf(member),
    devices: await readDevices(reader.db, member.user.id),
  };
  yield JSON.stringify(account).slice(0, -1);
  for (const [kind, definition] of Object.entries(reader.kinds)) {
    yield `,"${kind}":[`;
    if (feedOf(member, definition)) yield* listText(reader, member, kind);
    yield ']';
  }
  yield '}';
}
