/** Previews or stores what was read from a file. Storing decides anew under the couple's lock. */
import { logId } from '@couple-wallet/core/records/ids';
import { refuseIfCoupleChanged } from '../sync/members.js';
import { readPeriodLogs } from '../health/reads.js';
import { readByIds, readOne, readerOf } from '../sync/reads.js';
import { writeInBatches } from '../sync/writes.js';
import { describeEntry, matchEntries, planEvents, possibleIds } from './events/plan.js';
import { planLogs } from './logs/plan.js';

// What she types always beats an import, even if it waits on an offline phone and arrives later.
const BEFORE_ANY_TYPING = new Date(0).toISOString();

/** Runs `work(reader, member, store)`. In a preview, `store` saves nothing. */
const previewOrStore = (context, member, writer, preview, work) =>
  preview
    ? work(readerOf(context), member, () => {})
    : writeInBatches(context, writer, (tx, locked, store) =>
        work(readerOf(context, tx), locked, store),
      );

/** Sets whether she shares her history, unless `share` is left out. Returns whether she does. */
async function settleSharing(reader, member, share, store) {
  const { user, coupleId } = member;
  if (!coupleId) return false;
  const { historySharedWith } = await readOne(reader, member, 'tracking', user.id);
  const wasShared = historySharedWith === coupleId;
  if (share === undefined || share === wasShared) return wasShared;
  const fields = { historySharedWith: share ? coupleId : null };
  await store([{ kind: 'tracking', id: user.id, fields }]);
  return share;
}

/**
 * Imports logs as history that the partner cannot read, unless she shares her history.
 * @param choices `{preview, restore, share}`
 */
export function importLogs(context, asked, { batches, ...read }, { preview, restore, share }) {
  const { id: userId } = asked.user;

  async function work(reader, member, store) {
    refuseIfCoupleChanged(member, { coupleId: asked.coupleId ?? 'none' });
    const { coupleId } = member;
    const shared = await settleSharing(reader, member, share, store);
    const starts = (await readPeriodLogs(reader, member)).filter(
      (log) => log.periodFlag === 'start',
    );
    const terms = {
      ownStarts: new Set(starts.map(({ day }) => day)),
      // Filling in a log that her partner reads would show them a part of the file.
      mayFill: (log) => shared || !coupleId || log.coupleId !== coupleId,
      restore,
    };
    const answer = { added: 0, unchanged: 0, ...read, skipped: [...read.skipped] };
    for await (const logs of batches()) {
      const ids = new Map(logs.map(({ day }) => [day, logId(userId, day)]));
      const held = await readByIds(reader, member, 'logs', [...ids.values()]);
      const plan = planLogs(logs, { ...terms, recordOn: (day) => held.get(ids.get(day)) });
      await store([
        ...plan.fresh.map((fields) => ({ kind: 'logs', fields, updatedAt: BEFORE_ANY_TYPING })),
        ...plan.restored.map((fields) => ({ kind: 'logs', fields })),
      ]);
      answer.added += plan.fresh.length + plan.restored.length;
      answer.unchanged += plan.unchanged;
      answer.skipped.push(...plan.skipped);
    }
    return answer;
  }
  return previewOrStore(context, asked, { userId, coupleId: 'none' }, preview, work);
}

/**
 * Imports the events that the couple does not have yet.
 * @param choices `{preview, pick, today}`
 */
export function importEvents(context, asked, { batches, skipped }, { preview, pick, today }) {
  async function work(reader, member, store) {
    const answer = {
      added: 0,
      unchanged: 0,
      skipped: [...skipped],
      ...(preview && { events: [] }),
    };
    let position = 0;
    for await (const entries of batches()) {
      const held = await readByIds(reader, member, 'events', possibleIds(entries));
      const matched = matchEntries(entries, held);
      const plan = planEvents(matched, pick, position);
      await store(plan.writes.map((write) => ({ kind: 'events', ...write })));
      position += entries.length;
      answer.added += plan.added;
      answer.unchanged += plan.unchanged;
      answer.skipped.push(...plan.skipped);
      answer.events?.push(...matched.map((entry) => describeEntry(entry, today)));
    }
    return answer;
  }
  const writer = { userId: asked.user.id, coupleId: asked.coupleId };
  return previewOrStore(context, asked, writer, preview, work);
}
