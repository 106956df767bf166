/** A phone's queue: many named changes in one transaction, with a result for each. */
import { Problem } from '@couple-wallet/core/problem';
import { FORMAT } from '@couple-wallet/core/records/format';
import { viewOf } from '@couple-wallet/core/records/record';
import { kindOfChange } from '@couple-wallet/core/records/run';
import { stepsToUndo } from '@couple-wallet/core/records/undo';
import { keepFor, preload, runChange } from './apply.js';
import { changeEntry } from './changes.js';
import { inTransaction } from './inTransaction.js';
import { openReceipts } from './receipts.js';
import { feedOf } from './source.js';

// In a receipt, these stand where a REST write has its kind.
const [APPLIED, REFUSED] = ['change', 'refusal'];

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
    [...distinct.values()].map(({ kind, id }) => {
      const { record } = transaction.feed(feedOf(member, kinds[kind])).entry(kind, id);
      const view = viewOf(kinds[kind], record, member.user.id);
      return changeEntry({ kind, id, revision: record.revision }, view, FORMAT);
    }),
  );
}

const resultOf = ({ key, kind, recordId }) =>
  kind === REFUSED
    ? { key, status: 'refused', problem: JSON.parse(recordId) }
    : { key, status: 'applied' };

/**
 * Runs changes in order: `{results, changes}`, the second as a page of `GET /changes` has them.
 * A change that this server is too old for is `held`, with all that follow it.
 * @param writer `{userId, device, onFault}`
 */
export const runBatch = (context, writer, changes) =>
  inTransaction(context, writer, async (transaction, member) => {
    const isTooNew = ({ name, format }) =>
      format > FORMAT || !Object.hasOwn(context.rules.changes, name);
    const firstHeld = changes.findIndex(isTooNew);
    const runnable = firstHeld < 0 ? changes : changes.slice(0, firstHeld);
    const receipts = await openReceipts(transaction, writer, runnable);
    const undone = new Set(runnable.map(({ args }) => args.of));
    const undoSteps = new Map();
    const options = { undoOf: (key) => undoSteps.get(key), onFault: writer.onFault };
    const written = [];

    await preload(transaction, member, runnable);
    for (const change of runnable) {
      const { key } = change;
      if (receipts.has(key)) continue;
      const { problem, records, keys } = await attempt(transaction, member, change, options);
      if (undone.has(key)) undoSteps.set(key, problem ? [] : stepsToUndo(records));
      for (const each of keys) written.push(each);
      const { code, field, params } = problem ?? {};
      const recordId = problem ? JSON.stringify({ code, field, params }) : '';
      receipts.set(key, { key, kind: problem ? REFUSED : APPLIED, recordId });
    }
    return {
      results: changes.map(({ key }, index) =>
        index < runnable.length ? resultOf(receipts.get(key)) : { key, status: 'held' },
      ),
      changes: await readWritten(transaction, member, written),
    };
  });
