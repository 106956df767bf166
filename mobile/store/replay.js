/** Runs named changes on a phone's copy. It needs the schemas, so it is loaded after Home. */
import { Problem } from '@couple-wallet/core/problem';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { RULES } from '@couple-wallet/core/records/rules';
import { runChange } from '@couple-wallet/core/records/run';
import { stepsToUndo } from '@couple-wallet/core/records/undo';

export { checkWrite } from '@couple-wallet/core/records/check';
export { idToSave } from '@couple-wallet/core/records/changes';
export { textsIn } from '@couple-wallet/core/records/lostText';
export { kindOfChange } from '@couple-wallet/core/records/run';
export { problemsIn } from '@couple-wallet/core/records/schemas';
export { RULES, stepsToUndo };

/** Who writes on this phone and when, as core's `Records` takes it. */
export function termsOf({ me, coupleId, replica }, now) {
  const { timezone } = replica.tables.settings.get(coupleId) ?? me.couple ?? me.user;
  return {
    user: me.user,
    partner: me.partner,
    couple: coupleId ? me.couple : null,
    timezone: timezone ?? KINDS.settings.defaults.timezone,
    now,
  };
}

/** Runs a change, and adds what it wrote to a draft: `{result, records}`. It throws a Problem. */
export function runOnDraft(draft, terms, change) {
  const run = runChange(RULES, draft, terms, { ...change, seen: undefined });
  for (const { kind, id, record } of run.records.draft.entries()) draft.put(kind, id, record);
  return run;
}

/** What the queued changes write on top of the server's records, as a draft's entries. */
export function replay(workspace, changes, now) {
  const draft = workspace.replica.draftOnConfirmed();
  const undone = new Set(changes.map(({ args }) => args.of));
  const undoSteps = new Map();
  const terms = { ...termsOf(workspace, now), undoOf: (key) => undoSteps.get(key) };
  for (const change of changes) {
    try {
      const { records } = runOnDraft(
        draft,
        { ...terms, now: Math.max(now, Date.parse(change.at)) },
        change,
      );
      if (undone.has(change.key)) undoSteps.set(change.key, stepsToUndo(records));
    } catch (error) {
      // It no longer fits the records. The server decides, and keeps it if it refuses too.
      if (!(error instanceof Problem)) console.error(error);
    }
  }
  return draft.entries();
}
