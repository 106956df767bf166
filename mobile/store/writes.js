/** Runs what a screen asks for on this phone's copy, and puts it on the queue as named changes. */
import { Problem } from '@couple-wallet/core/problem';
import { FORMAT } from '@couple-wallet/core/records/format';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { changedFields } from '@couple-wallet/core/records/merge';
import { contentOf, isLive } from '@couple-wallet/core/records/record';
import { fitsQueue } from './batches.js';
import { monthOfRecord } from './chunks.js';

const latestOf = (texts) => texts.reduce((a, b) => (b > a ? b : a), '');
const NOTHING_TO_UNDO = async () => {};

function without(items, others) {
  const known = new Set(others);
  return items.filter((item) => !known.has(item));
}

/**
 * @param clock from serverClock.js
 * @param onQueued called when new changes are on disk
 */
export function createWrites({ workspace, newId, clock, onQueued }) {
  let turn = Promise.resolve();

  // One at a time, so that each change runs on the result of the one before.
  function inTurn(work) {
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  }

  /** Runs a change on a draft: `{result, records, change}`, the last as the queue keeps it. */
  function run(rules, draft, { name, args }, { opened } = {}) {
    const { replica, coupleId } = workspace;
    const now = Math.max(clock.now(), Date.parse(workspace.queue.changes().at(-1)?.at) || 0);
    // As the server will get them, and as they will come back from the disk.
    const intent = { name, args: JSON.parse(JSON.stringify(args)), coupleId };
    const terms = rules.termsOf(workspace, now);
    const { result, records } = rules.runOnDraft(draft, terms, intent);
    const entries = records.draft.entries();
    const asSeen = ({ id, before }) => (opened?.id === id ? opened : before);
    const stored = entries.flatMap(({ kind, id }) => {
      const record = replica.confirmed(kind, id);
      return record ? { record, month: monthOfRecord(kind, record) } : [];
    });
    const textsOf = (side) =>
      entries.flatMap((entry) =>
        rules.textsIn(KINDS[entry.kind], entry[side]).map((text) => `${text}/${entry.id}`),
      );
    const [textsBefore, textsAfter] = [textsOf('before'), textsOf('record')];
    const edited = entries.filter(
      ({ kind, id, record }) => records.wasStamped(kind, id) || record.deletedAt,
    );
    const change = {
      ...intent,
      key: newId(),
      format: FORMAT,
      at: latestOf([records.at, ...entries.map(({ record }) => record.updatedAt)]),
      seen: [
        ...new Set(edited.flatMap((entry) => rules.textsIn(KINDS[entry.kind], asSeen(entry)))),
      ],
      typed: without(textsAfter, textsBefore),
      erased: without(textsBefore, textsAfter),
      own: KINDS[rules.kindOfChange(rules.RULES, intent)]?.owner === 'user',
      since: stored.flatMap(({ month }) => month ?? []).sort()[0] ?? '9999',
      clock: clock.reading(),
      notBefore: latestOf(stored.map(({ record }) => record.updatedAt)),
    };
    return { result, records, change };
  }

  async function enqueue(changes, draft, confirmedVersion) {
    if (changes.length === 0) return;
    // Such as a late Undo, which would lie unseen on a disk that may just have been wiped.
    if (workspace.closed) throw new Problem('unauthorized', 'Sign in again');
    if (!fitsQueue([...workspace.queue.changes(), ...changes])) {
      throw new Problem('queue_full', 'Too many changes are waiting to be sent');
    }
    try {
      await workspace.queue.add(changes);
    } catch {
      throw new Problem('storage_full', 'This device has no room for the change');
    }
    workspace.showQueued(changes, draft.entries(), confirmedVersion);
    onQueued();
  }

  /** Queues all that `plan(rules, draft)` returns as `changes`, or nothing. Adds `problems`. */
  async function commit(plan) {
    const rules = await workspace.rules();
    const wasLoaded = workspace.isLoaded;
    try {
      workspace.replay();
      const draft = workspace.replica.draft();
      const { changes, ...outcome } = plan(rules, draft);
      await enqueue(changes, draft, workspace.replica.confirmedVersion);
      return { ...outcome, problems: [] };
    } catch (error) {
      const problems = rules.problemsIn(error);
      if (wasLoaded) return { problems };
      // It may have needed a record of the old months, which are read after Home shows.
      await workspace.loadNow();
      return commit(plan);
    }
  }

  function planChange(intent, options) {
    return (rules, draft) => {
      const { result, records, change } = run(rules, draft, intent, options);
      const wroteNothing = records.draft.entries().length === 0 && records.kept.length === 0;
      if (wroteNothing && !options?.always) return { changes: [], result, undo: NOTHING_TO_UNDO };
      const kind = rules.kindOfChange(rules.RULES, intent);
      const steps = rules.stepsToUndo(records);
      const args = () => ({
        kind,
        of: change.key,
        steps: workspace.undoSteps.get(change.key) ?? steps,
      });
      let undone;
      // A second tap on Undo gets the first one's answer.
      const undo = () => (undone ??= changeOrThrow('revert', args(), { always: true }));
      return { changes: [{ ...change, undoable: true }], result, undo };
    };
  }

  const change = (name, args, options) => inTurn(() => commit(planChange({ name, args }, options)));

  async function changeOrThrow(name, args, options) {
    const { problems, ...outcome } = await change(name, args, options);
    if (problems.length > 0) throw problems[0];
    return outcome;
  }

  function idFor(rules, { kind, id, values }) {
    const definition = KINDS[kind];
    if (!definition.single) {
      return rules.idToSave(definition, { id, fields: values }, workspace.me) ?? newId();
    }
    return definition.owner === 'user' ? workspace.userId : workspace.coupleId;
  }

  /** The arguments of `save` for an edit, with only what it changes; null if that is nothing. */
  function argsToSave(rules, draft, edit) {
    const { kind, values, opened } = edit;
    const definition = KINDS[kind];
    const id = idFor(rules, edit);
    const latest = draft.find(kind, id);
    // The record may have been deleted while its form was open; a later edit brings it back.
    const base = isLive(latest) || definition.erasedOnDelete ? latest : opened;
    const current = isLive(base) ? base : undefined;
    const { timezone, now } = rules.termsOf(workspace, clock.now());
    const context = { current, now, userId: workspace.userId, timezone };
    const { fields, problems } = rules.checkWrite(kind, values, context);
    if (problems.length > 0) throw Object.assign(problems[0], { problems });
    if (!current) return { id, args: { kind, id, fields } };
    const changed = changedFields(definition, current, fields);
    if (Object.keys(changed).length === 0) return { id };
    const isWhole = !definition.erasedOnDelete && !definition.single && !current.withheld;
    const keys = Object.entries(fields).filter(
      ([field]) => definition.idOf && !(field in definition.defaults),
    );
    const args = { kind, id, fields: { ...changed, ...Object.fromEntries(keys) } };
    return { id, args: { ...args, ...(isWhole && { opened: contentOf(current) }) } };
  }

  function planSaves(edits) {
    return (rules, draft) => {
      const changes = [];
      const saved = edits.map((edit) => {
        const { id, args } = argsToSave(rules, draft, edit);
        if (!args) return { ...edit, id };
        const { change, result } = run(
          rules,
          draft,
          { name: 'save', args },
          { opened: edit.opened },
        );
        changes.push(change);
        return { ...edit, id: result };
      });
      return { changes, records: saved.map(({ kind, id }) => draft.find(kind, id)) };
    };
  }

  return {
    /** Makes a named change: `{result, problems, undo}`. */
    change,

    /** The same, but it throws the first Problem. */
    changeOrThrow,

    /** What a change would give, with nothing stored: `{result, problems}`. */
    preview: (name, args) =>
      inTurn(async () => {
        await workspace.loadNow();
        return commit((rules, draft) => ({ ...run(rules, draft, { name, args }), changes: [] }));
      }),

    /** Saves all the edits or none: `{records, problems}`. */
    save: (edits) => inTurn(() => commit(planSaves(edits))),

    /** Deletes a record, and resolves to the function that undoes it. */
    async remove(kind, id) {
      if (!workspace.replica.tables[kind].get(id)) return NOTHING_TO_UNDO;
      return (await changeOrThrow('delete', { kind, id })).undo;
    },
  };
}
