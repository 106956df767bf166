/** Plain writes, from a REST call or an import, as the named changes `save` and `delete`. */
import { randomUUID } from 'node:crypto';
import { Problem, notFound } from '@couple-wallet/core/problem';
import { idToSave } from '@couple-wallet/core/records/changes';
import { viewOf } from '@couple-wallet/core/records/record';
import { partnersRecord } from '@couple-wallet/core/records/records';
import { cached } from '@couple-wallet/core/values';
import { atOnce } from '../db/atOnce.js';
import { gather } from '../db/gather.js';
import { preload, runChange } from './apply.js';
import { inTransaction } from './inTransaction.js';
import { refuseIfCoupleChanged } from './members.js';
import { onceAmong, openReceipts } from './receipts.js';
import { feedOf } from './source.js';

const LARGEST_GROUP = 64;

/** The id that a write names, if it does. */
function namedId({ context }, member, { kind, id, action = 'save', fields = {} }) {
  if (action !== 'save') return id;
  const definition = context.rules.kinds[kind];
  if (definition.owner === 'user' && (fields.userId ?? member.user.id) !== member.user.id) {
    throw partnersRecord();
  }
  return idToSave(definition, { id, fields }, member);
}

function changeFor(transaction, member, writer, write) {
  const { kind, action = 'save', fields = {}, updatedAt, options } = write;
  const definition = transaction.context.rules.kinds[kind];
  const feed = feedOf(member, definition);
  if (definition.owner === 'couple') refuseIfCoupleChanged(member, writer);
  if (!feed && action !== 'save') throw notFound();
  let id = namedId(transaction, member, write);
  if (!id) {
    id = randomUUID();
    if (feed) transaction.feed(feed).set(kind, id);
  }
  const coupleId = writer.coupleId === 'none' ? null : writer.coupleId;
  const [name, args] =
    action === 'delete'
      ? ['delete', { kind, id, options }]
      : ['save', { kind, id, fields, options, existing: action === 'edit' }];
  return { name, args, at: updatedAt, coupleId };
}

async function readBack(transaction, member, kind, id) {
  const definition = transaction.context.rules.kinds[kind];
  const feed = feedOf(member, definition);
  const { record } = await transaction.whenLoaded(() => transaction.feed(feed).entry(kind, id));
  return record && viewOf(definition, record, member.user.id);
}

async function writeOne(transaction, member, receipts, { writer, write }) {
  const { kind } = write;
  const change = changeFor(transaction, member, writer, write);
  const target = { kind, id: namedId(transaction, member, write) };
  const id = await onceAmong(receipts, writer.key, target, async () => {
    const { result } = await runChange(transaction, member, change, { author: writer.author });
    return result;
  });
  const record = await readBack(transaction, member, kind, id);
  if (!record && !write.mayBeUnstored) throw notFound();
  return record;
}

/** Each write's refusal is its own, since a refused change stores nothing. */
async function writeGroup(transaction, member, group) {
  const outcomes = [];
  const writers = group.map(({ writer }) => writer);
  const saves = group.map(({ write }) => ({ name: 'save', args: write }));
  const [receipts] = await atOnce([
    openReceipts(transaction, { userId: member.user.id }, writers),
    preload(transaction, member, saves),
  ]);
  for (const each of group) {
    try {
      outcomes.push({ record: await writeOne(transaction, member, receipts, each) });
    } catch (problem) {
      if (!(problem instanceof Problem)) throw problem;
      outcomes.push({ problem });
    }
  }
  return outcomes;
}

async function drain(context, userId, lines) {
  const waiting = lines.get(userId);
  while (waiting.length > 0) {
    await gather(waiting, LARGEST_GROUP);
    let group;
    const takeGroup = () => (group ??= waiting.splice(0, LARGEST_GROUP));
    try {
      const outcomes = await inTransaction(context, { userId }, (transaction, member) =>
        writeGroup(transaction, member, takeGroup()),
      );
      outcomes.forEach(({ record, problem }, index) =>
        problem ? group[index].reject(problem) : group[index].resolve(record),
      );
    } catch (error) {
      for (const { reject } of takeGroup()) reject(error);
    }
  }
  lines.delete(userId);
}

const linesByDatabase = new WeakMap();

/**
 * Makes one write, and returns the stored record. A user's writes that arrive together would only
 * wait for each other's lock, so they share a transaction.
 * @param writer `{userId, key?, coupleId?, author?}`, the last three as in the write headers
 * @param write `{kind, id?, action?, fields?, updatedAt?, options?}`. The action 'save', the
 *   default, creates or merges; 'edit' and 'delete' need the record to exist. With `mayBeUnstored`,
 *   it returns undefined if the kind's `write` left no record under the id that it gave.
 */
export const writeRecord = (context, writer, write) =>
  new Promise((resolve, reject) => {
    const lines = cached(linesByDatabase, context.database, () => new Map());
    const isFirst = !lines.has(writer.userId);
    cached(lines, writer.userId, () => []).push({ writer, write, resolve, reject });
    if (isFirst) drain(context, writer.userId, lines);
  });

/** Makes writes in order, and returns their ids. A refusal carries the `index` of its write. */
async function writeAll(transaction, member, writer, writes) {
  const numbered = (index) => (error) => {
    throw error instanceof Problem ? Object.assign(error, { index }) : error;
  };
  const changes = writes.map((write, index) => {
    try {
      return changeFor(transaction, member, writer, write);
    } catch (error) {
      return numbered(index)(error);
    }
  });
  await preload(transaction, member, changes);
  const ids = [];
  for (const [index, change] of changes.entries()) {
    ids.push((await runChange(transaction, member, change).catch(numbered(index))).result);
  }
  return ids;
}

/** Makes many writes in order, all or none, and returns the stored records. */
export const writeRecords = (context, writer, writes) =>
  inTransaction(context, writer, async (transaction, member) => {
    const ids = await writeAll(transaction, member, writer, writes);
    const records = [];
    for (const [index, { kind }] of writes.entries()) {
      records.push(await readBack(transaction, member, kind, ids[index]));
    }
    return records;
  });
