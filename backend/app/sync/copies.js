/**
 * The partner never reads a user's own records. What a kind shares is copied into the partner's own
 * feed as it is written, and taken back when it stops being shared, so no read has to filter.
 */
import { isLive } from '@couple-wallet/core/records/record';
import { withFields } from '@couple-wallet/core/values';
import { readRecords } from './source.js';

const BATCH = 250;

async function copyRecords(transaction, member, keys) {
  const partnersFeed = member.partner.id;
  const copies = await readRecords(transaction, member, (records) =>
    keys.map(({ kind, id }) => {
      const record = records.find(kind, id);
      const copy = isLive(record) ? records.kinds[kind].copyForPartner(records, record) : null;
      return { kind, id, copy, row: transaction.feed(partnersFeed).entry(kind, id).row };
    }),
  );
  for (const { kind, id, copy, row } of copies) {
    const body = copy && JSON.stringify(withFields(copy, { revision: row?.revision }));
    // An id that the partner has used for a record of their own is never written over.
    if (body === (row?.body ?? null) || (row && !row.copied)) continue;
    await transaction.put({ feed: partnersFeed, kind, id }, copy, { copied: 1 });
    await transaction.yieldNowAndThen();
  }
}

async function copyKind(transaction, member, kind) {
  let rows = [];
  do {
    await transaction.unload();
    rows = await transaction.tx
      .selectFrom('records')
      .selectAll()
      .where((eb) => eb.and({ feed: member.user.id, kind, copied: 0 }))
      .where('id', '>', rows.at(-1)?.id ?? '')
      .orderBy('id')
      .limit(BATCH)
      .execute();
    transaction.feed(member.user.id).take(rows);
    await copyRecords(transaction, member, rows);
  } while (rows.length === BATCH);
}

/** Brings all the partner's copies up to date, after a link or a change in what is shared. */
export async function copyEverything(transaction, member) {
  for (const [kind, { copyForPartner }] of Object.entries(transaction.context.rules.kinds)) {
    if (copyForPartner) await copyKind(transaction, member, kind);
  }
}

/** Brings the copies in step with some writes, each `{kind, id, before, record}`. */
export async function updateCopies(transaction, member, written) {
  if (!member.partner) return;
  const { kinds } = transaction.context.rules;
  if (written.some(({ kind, before, record }) => kinds[kind].recopies?.(before, record))) {
    await copyEverything(transaction, member);
    return;
  }
  const shared = written.filter(({ kind }) => kinds[kind].copyForPartner);
  if (shared.length > 0) await copyRecords(transaction, member, shared);
}

/** Removes every copy that these users hold. Their phones drop theirs on seeing the unlink. */
export async function dropCopies(transaction, userIds) {
  await transaction.unload();
  for (const feed of userIds) {
    const dropped = await transaction.tx
      .deleteFrom('records')
      .where((eb) => eb.and({ feed, copied: 1 }))
      .returning('bytes')
      .execute();
    const head = await transaction.advance(feed);
    for (const { bytes } of dropped) head.bytes -= bytes;
  }
}
