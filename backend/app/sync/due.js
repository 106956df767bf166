/** What a couple's records do by themselves when their time comes. */
import { Problem } from '@couple-wallet/core/problem';
import { loggable } from '../http/errors.js';
import { runOnRecords } from './apply.js';
import { readRecords } from './source.js';

/** Whether a member's couple has something due at a time in milliseconds. */
export const hasDueWork = ({ heads: { shared } }, now) =>
  Boolean(shared.feed && shared.dueAt) && Date.parse(shared.dueAt) <= now;

async function runOne(transaction, member, { kind, id }) {
  const definition = transaction.context.rules.kinds[kind];
  await runOnRecords(transaction, member, (records) =>
    definition.onDue(records, records.get(kind, id)),
  ).catch((error) => {
    // Such as a full account. It must not stop the couple's other writes.
    if (!(error instanceof Problem)) throw error;
    if (error.cause)
      console.error('Due work failed, and is tried again in an hour', loggable(error.cause));
  });
  return readRecords(transaction, member, (records) => {
    const record = records.get(kind, id);
    return (record && definition.dueAt(records, record)) ?? null;
  });
}

/** Runs `onDue` for each of the couple's records whose `dueAt` has passed. */
export async function runDueWork(transaction, member) {
  if (!hasDueWork(member, transaction.now)) return;
  const { tx, instant } = transaction;
  const feed = member.coupleId;
  const rows = tx.selectFrom('records').where('feed', '=', feed);
  const due = await rows
    .select(['kind', 'id'])
    .where('dueAt', '<=', instant)
    .orderBy('dueAt')
    .execute();
  const inAnHour = new Date(transaction.now + 3_600_000).toISOString();
  for (const key of due) {
    const next = await runOne(transaction, member, key);
    await transaction.flush();
    await tx
      .updateTable('records')
      .set({ dueAt: next && next <= instant ? inAnHour : next })
      .where((eb) => eb.and({ feed, ...key }))
      .execute();
  }
  const { dueAt } = await rows
    .select((eb) => eb.fn.min('dueAt').as('dueAt'))
    .where('dueAt', 'is not', null)
    .executeTakeFirst();
  (await transaction.advance(feed)).dueAt = dueAt;
}
