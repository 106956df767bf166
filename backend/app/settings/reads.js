/** A user's devices, and the export of all that they may read. */
import { KINDS } from '@couple-wallet/core/records/kinds';
import { meOf, predictionOf } from '../couples/reads.js';
import { feedOf } from '../sync/ledger.js';
import { readPages } from '../sync/reads.js';

/** The device records of a user's open sessions. */
export const readDevices = (db, userId) =>
  db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.tokenHash', 'devices.sessionHash')
    .select(['userId', 'token', 'platform', 'updatedAt'])
    .where('userId', '=', userId)
    .orderBy('updatedAt')
    .execute();

async function* listText(db, member, kind) {
  let comma = '';
  for await (const bodies of readPages(db, member, kind)) {
    yield comma + bodies.join(',');
    comma = ',';
  }
}

/** One JSON document, in pieces, so that ten years are never in memory at once. */
export async function* exportText({ database: { db }, now }, member) {
  const account = {
    exportedAt: new Date(now()).toISOString(),
    ...meOf(member),
    prediction: predictionOf(member),
    devices: await readDevices(db, member.user.id),
  };
  yield JSON.stringify(account).slice(0, -1);
  for (const kind of Object.keys(KINDS)) {
    yield `,"${kind}":[`;
    if (feedOf(member, kind)) yield* listText(db, member, kind);
    yield ']';
  }
  yield '}';
}
