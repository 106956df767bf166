/** A phone's queue: many named changes in one transaction, with a result for each. */
import { Problem } from '@couple-wallet/core/problem';
import { FORMAT } from '@couple-wallet/core/records/format';
import { viewOf } from '@couple-wallet/core/records/record';
import { kindOfChange } from '@couple-wallet/core/records/run';
import { stepsToUndo } from '@couple-wallet/core/records/undo';
import { atOnce } from '../db/atOnce.js';
import { keepFor, preload, runChange } from './apply.js';
import { changeEntry } from './changes.js';
import { inTransaction } from './inTransaction.js';
import { openReceipts } from './receipts.js';
import { feedOf } from './source.js';

// In a receipt, this stands where a REST write has its kind.
const NAMED_CHANGE = 'named change';

const isPlainObject = (value) => value?.constructor === Object;
const isId = (value) => typeof value === 'string' && /^[\da-f-]{36}$/.test(value);

/** The entry in "Needs a look" for a refused change. */
function keptRefusal(rules, change, { code, params }) {
  const { name, args } = change;
  const typed = [args.fields, args.record].find(isPlainObject) ?? {};
  return {
    reason: 'refused',
    kind: kindOfChange(rules, change) ?? '',
    recordId: [args.id, args.record?.id].find(isId) ?? null,
    fields: { ...(typeof args.day === 'string' && args.fields && { day: args.day }), ...typed },
    record: isPlainObject(args.opened) ? args.opened : null,
    problem: { code, params },
    change: JSON.stringify({ name, args }),
    changeKey: change.key,
  };
}

async function attempt(transaction, member, change, { undoOf, onFault }) {
  try {
    return await runChange(transaction, member, change, { undoOf });
  } catch (problem) {
    if (!(problem instanceof Problem)) throw problem;
    if (problem.cause) onFault(problem.cause);
    const kept = keptRefusal(transaction.context.rules, change, problem);
    const userId = member.user.id;
    // Past the limit, the phone's own message has to do, or refusals could fill the disk.
    const hasRoom = await transaction.refuseIfFull(userId).then(
      () => true,
      () => false,
    );
    return { problem, keys: hasRoom ? [await keepFor(transaction, { userId, ...kept })] : [] };
  }
}

function readWritten(transaction, member, keys) {
  const { kinds } = transaction.context.rules;
  const distinct = new Map(keys.map((key) => [`${key.kind}/${key.id}`, key]));
  return transaction.whenLoaded(() =>
    [...distinct.values()].flatMap(({ kind, id }) => {
      // An earlier call may have written it in a couple that has ended since.
      const feed = kinds[kind] && feedOf(member, kinds[kind]);
      const record = feed && transaction.feed(feed).entry(kind, id).record;
      if (!record) return [];
      const view = viewOf(kinds[kind], record, member.user.id);
      return changeEntry({ kind, id, revision: record.revision }, view, FORMAT);
    }),
  );
}

function receiptFor(key, { problem, keys }) {
  const { code, field, params } = problem ?? {};
  const outcome = { problem: problem && { code, field, params }, keys };
  return { key, kind: NAMED_CHANGE, recordId: JSON.stringify(outcome) };
}

/** `{problem, keys}` from a receipt. One of a REST write, as a format 1 queue made, names one record. */
const outcomeIn = ({ kind, recordId }) =>
  kind === NAMED_CHANGE ? JSON.parse(recordId) : { keys: [{ kind, id: recordId }] };

/**
 * Runs changes in order: `{results, changes}`, the second as a page of `GET /changes` has them.
 * An `undoable` change's result has the steps that `undo` it. They hold text, so no receipt keeps them.
 * A change that this server is too old for is `held`, with all that follow it.
 * @param writer `{userId, device, onFault}`
 */
export const runBatch = (context, writer, changes) =>
  inTransaction(context, writer, async (transaction, member) => {
    const isTooNew = ({ name, format }) =>
      format > FORMAT || !Object.hasOwn(context.rules.changes, name);
    const firstHeld = changes.findIndex(isTooNew);
    const runnable = firstHeld < 0 ? changes : changes.slice(0, firstHeld);
    const [receipts] = await atOnce([
      openReceipts(transaction, writer, runnable),
      preload(transaction, member, runnable),
    ]);
    const undoSteps = new Map();
    const options = { undoOf: (key) => undoSteps.get(key), onFault: writer.onFault };

    for (const change of runnable) {
      const { key } = change;
      if (receipts.has(key)) continue;
      const outcome = await attempt(transaction, member, change, options);
      if (change.undoable) undoSteps.set(key, outcome.problem ? [] : stepsToUndo(outcome.records));
      receipts.set(key, receiptFor(key, outcome));
    }
    const outcomes = runnable.map(({ key }) => outcomeIn(receipts.get(key)));
    // Also what an earlier call wrote, since the phone stops showing a change once it is answered.
    const written = outcomes.flatMap(({ keys }) => keys);
    return {
      results: changes.map(({ key }, index) => {
        const { problem } = outcomes[index] ?? {};
        if (!outcomes[index]) return { key, status: 'held' };
        return { key, status: problem ? 'refused' : 'applied', problem, undo: undoSteps.get(key) };
      }),
      changes: await readWritten(transaction, member, written),
    };
  });
