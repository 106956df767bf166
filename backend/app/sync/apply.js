/** The one path by which any record is written: run the change, number what it wrote, follow up. */
import { Problem } from '@couple-wallet/core/problem';
import { derivedId } from '@couple-wallet/core/records/ids';
import { applyWrite } from '@couple-wallet/core/records/merge';
import { isLive } from '@couple-wallet/core/records/record';
import { Records } from '@couple-wallet/core/records/records';
import { kindOfChange, runChange as runOn } from '@couple-wallet/core/records/run';
import { cached, withFields } from '@couple-wallet/core/values';
import { updateCopies } from './copies.js';
import { feedOf, sourceFor, termsFor } from './source.js';

// Older than any real write, so that no edit loses to what a record started with.
const SEEDED_AT = new Date(0).toISOString();

const unfollowed = new WeakMap();

/** Makes the partner's copies from the present state, and runs the features' `afterWrites`. */
export async function followWrites(transaction, member) {
  const written = [...(unfollowed.get(transaction)?.values() ?? [])];
  unfollowed.delete(transaction);
  if (written.length === 0) return;
  await updateCopies(transaction, member, written);
  for (const follow of transaction.context.afterWrites) await follow(transaction, member, written);
}

/** Puts something in a user's "Needs a look". The same thing twice is one entry. */
export async function keepFor(transaction, { userId, ...fields }) {
  const kind = 'keptChanges';
  const id = derivedId(kind, userId, transaction.instant, JSON.stringify(fields));
  const at = transaction.instant;
  const write = { id, action: 'save', fields: { ...fields, at }, updatedAt: at };
  const origin = { userId, coupleId: null };
  const record = applyWrite(transaction.context.rules.kinds[kind], undefined, write, origin);
  await transaction.put({ feed: userId, kind, id }, record);
  return { kind, id };
}

function withDueTimes({ result, records }) {
  const writes = records.draft.entries().map((entry) => ({
    dueAt: isLive(entry.record) ? records.kinds[entry.kind].dueAt?.(records, entry.record) : null,
    ...entry,
  }));
  return { result, records, writes };
}

/** A fault in a rule would fail every retry, and hold up whatever waits behind it. So it is a refusal. */
function refusingFaults(run) {
  try {
    return withDueTimes(run());
  } catch (error) {
    if (error instanceof Problem) throw error;
    const problem = new Problem('server_error', 'Something went wrong on the server');
    throw Object.assign(problem, { stack: error.stack, cause: error });
  }
}

async function storeRun(transaction, member, run) {
  const { kinds } = transaction.context.rules;
  const { result, records, writes } = await transaction.whenLoaded(() => refusingFaults(run));
  // A full account can still delete, which is how it makes room.
  for (const { kind, record } of writes) {
    if (isLive(record)) await transaction.refuseIfFull(feedOf(member, kinds[kind]));
  }
  const written = cached(unfollowed, transaction, () => new Map());
  for (const { kind, id, before, record, dueAt } of writes) {
    const feed = feedOf(member, kinds[kind]);
    const stored = await transaction.put({ feed, kind, id }, record, { dueAt });
    cached(written, `${kind}/${id}`, () => ({ kind, id, before })).record = stored;
    await transaction.yieldNowAndThen();
  }
  transaction.atClose('follow', () => followWrites(transaction, member));
  const keys = writes.map(({ kind, id }) => ({ kind, id }));
  for (const kept of records.kept) {
    const key = await keepFor(transaction, kept);
    if (kept.userId === member.user.id) keys.push(key);
  }
  return { result, records, keys };
}

/**
 * Runs a named change and stores what it wrote, or throws its Problem and stores nothing.
 * Returns `{result, records, keys}`, where `keys` name what the member can now read afresh.
 * @param change `{name, args, at?, coupleId?, seen?}`
 * @param terms more of what core's `runChange` takes
 */
export async function runChange(transaction, member, change, terms) {
  const source = await sourceFor(transaction, member);
  const allTerms = withFields(termsFor(transaction, member), terms);
  return storeRun(transaction, member, () =>
    runOn(transaction.context.rules, source, allTerms, change),
  );
}

/** The same for `run(records)`, a function of the server's own that no caller can name. */
export async function runOnRecords(transaction, member, run) {
  const source = await sourceFor(transaction, member);
  return storeRun(transaction, member, () => {
    const { kinds } = transaction.context.rules;
    const records = new Records(kinds, source, termsFor(transaction, member));
    return { result: run(records), records };
  });
}

/** Reads the records that changes are about, or name, in a few queries, ahead of running them. */
export async function preload(transaction, member, changes) {
  const { rules } = transaction.context;
  function read(kind, id) {
    const feed = feedOf(member, rules.kinds[kind]);
    if (feed && /^[\da-f-]{36}$/.test(id)) transaction.feed(feed).entry(kind, String(id));
  }
  await transaction.whenLoaded(() => {
    for (const change of changes) {
      const kind = kindOfChange(rules, change);
      if (!kind) continue;
      const { id, record, fields = record } = change.args;
      read(kind, id ?? record?.id);
      for (const [field, named] of Object.entries(rules.kinds[kind].references ?? {})) {
        read(named, fields?.[field]);
      }
    }
  });
}

/** Stores a record that a user or a couple starts with. */
export function seedRecord(transaction, { kind, id, fields = {} }, origin) {
  const definition = transaction.context.rules.kinds[kind];
  const feed = definition.owner === 'user' ? origin.userId : origin.coupleId;
  const write = { id, action: 'save', fields, updatedAt: SEEDED_AT };
  return transaction.put({ feed, kind, id }, applyWrite(definition, undefined, write, origin));
}
