/** The one path by which any record is written: authorise, check, merge, number, wake. */
import { randomUUID } from 'node:crypto';
import { Problem } from '@couple-wallet/core/problem';
import { checkWrite } from '@couple-wallet/core/records/check';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { applyWrite, isErased } from '@couple-wallet/core/records/merge';
import { sameValue } from '@couple-wallet/core/values';
import { refuseIfCoupleChanged } from '../couples/reads.js';
import { applyWithOccurrences } from '../dates/occurrences.js';
import { eventRules } from '../dates/writes.js';
import { followHealthWrites, idOfLog, logRules, partnersRecord } from '../health/writes.js';
import { notFound } from '../http/errors.js';
import { categoryRules, depositRules, expenseRules } from '../wallet/writes.js';
import { feedOf, inLedger } from './ledger.js';
import { coupleFeed } from './reads.js';
import { once } from './receipts.js';
import { holdsLive, recordIn } from './rows.js';

/**
 * What a kind adds to the path. Each part is optional.
 * - `recall(row)`: the record to merge into, where that is not just the row's body.
 * - `settle(ledger, member, {record, fields, row})`: `{record, columns?}` to store, or a refusal.
 * - `lives(row)`: whether the record counts as there, where that is not just `holdsLive`.
 * - `onLifeChange(ledger, row)`: follows a delete, or a return from one.
 */
const RULES = {
  deposits: depositRules,
  expenses: expenseRules,
  categories: categoryRules,
  events: eventRules,
  logs: logRules,
};

// Older than any real write, so that no edit loses to what a record started with.
const SEEDED_AT = new Date(0).toISOString();

const namedId = (member, write) => (write.kind === 'logs' ? idOfLog(member, write) : write.id);

/** A stamp is capped at the server's time, but a clock set back must not make edits lose. */
function stampFor({ updatedAt }, stored, instant) {
  const latest = stored?.updatedAt > instant ? stored.updatedAt : instant;
  return updatedAt && updatedAt < latest ? updatedAt : latest;
}

function originFor(member, writer, kind) {
  const { id: userId } = member.user;
  if (KINDS[kind].owner === 'couple') {
    const restored = member.couple.memberIds.includes(writer.author);
    return { userId: restored ? writer.author : userId, coupleId: member.coupleId };
  }
  const duringCouple = (writer.coupleId ?? member.coupleId) === member.coupleId;
  return { userId, coupleId: duringCouple ? member.coupleId : null };
}

async function findTarget(ledger, member, write) {
  const { kind, action = 'save' } = write;
  const id = namedId(member, write) ?? randomUUID();
  const feed = feedOf(member, kind) ?? (action === 'save' ? coupleFeed(member) : null);
  const row = feed && (await ledger.find(feed, kind, id));
  if (row?.copied) throw holdsLive(row) ? partnersRecord() : notFound();
  if (KINDS[kind].single && id === member.partner?.id) throw partnersRecord();
  if (!row && (action !== 'save' || KINDS[kind].single)) throw notFound();
  return { key: { feed, kind, id }, row };
}

function checkedFields(ledger, member, { kind, action, fields = {} }, stored) {
  if (action === 'delete') return {};
  const current = stored && !isErased(stored) ? stored : undefined;
  if (!current && action === 'edit') throw notFound();
  const { id: userId, timezone } = member.user;
  const context = {
    current,
    now: ledger.now,
    userId,
    timezone: member.couple?.timezone ?? timezone,
  };
  const checked = checkWrite(kind, fields, context);
  if (checked.problems.length > 0) throw checked.problems[0];
  return checked.fields;
}

/** Applies one write, and returns `{before, row}`: the same row twice if nothing changed. */
async function apply(ledger, member, writer, write) {
  const { recall = recordIn, settle, lives = holdsLive, onLifeChange } = RULES[write.kind] ?? {};
  const { key, row: before } = await findTarget(ledger, member, write);
  const stored = before && recall(before);
  const fields = checkedFields(ledger, member, write, stored);
  const merged = applyWrite(
    write.kind,
    stored,
    {
      id: key.id,
      action: write.action === 'delete' ? 'delete' : 'save',
      fields,
      updatedAt: stampFor(write, stored, ledger.instant),
    },
    originFor(member, writer, write.kind),
  );
  if (stored && sameValue(merged, stored)) return { before, row: before };
  const { record = merged, columns } =
    (await settle?.(ledger, member, { record: merged, fields, row: before })) ?? {};
  const row = await ledger.put(key, record, columns);
  if (before && lives(before) !== lives(row)) await onLifeChange?.(ledger, row);
  return { before, row };
}

function refuseLateWrite(member, writer, kind) {
  if (KINDS[kind].owner === 'couple') refuseIfCoupleChanged(member, writer);
}

/**
 * Makes one write, and returns the stored record as JSON text.
 * @param writer `{userId, key?, coupleId?, author?}`, the last three as in the write headers
 * @param write `{kind, id?, action?, fields?, updatedAt?}`. The action 'save', the default, creates
 *   or merges; 'edit' and 'delete' need the record to exist.
 */
export const writeRecord = (context, writer, write) =>
  inLedger(context, writer, async (ledger, member) => {
    const { kind } = write;
    refuseLateWrite(member, writer, kind);
    const id = await once(ledger.tx, writer, { kind, id: namedId(member, write) }, async () => {
      const change = await applyWithOccurrences(ledger, member, write, (each) =>
        apply(ledger, member, writer, each),
      );
      await followHealthWrites(ledger, member, [change]);
      return change.row.id;
    });
    const row = await ledger.find(feedOf(member, kind), kind, id);
    if (!row) throw notFound();
    return row.body;
  });

async function preload(ledger, member, writes) {
  for (const kind of new Set(writes.map((write) => write.kind))) {
    const ids = writes.filter((write) => write.kind === kind).map((w) => namedId(member, w));
    await ledger.preload(feedOf(member, kind), kind, ids.filter(Boolean));
  }
}

async function applyAll(ledger, member, writer, writes) {
  await preload(ledger, member, writes);
  const changes = [];
  for (const [index, write] of writes.entries()) {
    try {
      refuseLateWrite(member, writer, write.kind);
      changes.push(await apply(ledger, member, writer, write));
    } catch (error) {
      throw error instanceof Problem ? Object.assign(error, { index }) : error;
    }
    await ledger.giveWay();
  }
  await followHealthWrites(ledger, member, changes);
  return changes;
}

/**
 * Makes many writes in order, all or none, and returns the stored records.
 * A refusal carries the `index` of its write.
 */
export const writeRecords = (context, writer, writes) =>
  inLedger(context, writer, async (ledger, member) =>
    (await applyAll(ledger, member, writer, writes)).map(({ row }) => recordIn(row)),
  );

/**
 * Runs `work(tx, member, store)` under the couple's lock. What it gives to `store(writes)`, a batch
 * at a time, is saved all or none, and only one batch is in memory.
 */
export const writeInBatches = (context, writer, work) =>
  inLedger(context, writer, (ledger, member) =>
    work(ledger.tx, member, async (writes) => {
      await applyAll(ledger, member, writer, writes);
      await ledger.forget();
    }),
  );

/** Stores a record that a user or a couple starts with. */
export function seedRecord(ledger, { kind, id, fields = {} }, origin) {
  const feed = KINDS[kind].owner === 'user' ? origin.userId : origin.coupleId;
  const write = { id, action: 'save', fields, updatedAt: SEEDED_AT };
  return ledger.put({ feed, kind, id }, applyWrite(kind, undefined, write, origin));
}
