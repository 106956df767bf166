/** Previews or stores what was read from a file. Storing decides anew under the couple's lock. */
import { logId } from '@couple-wallet/core/records/ids';
import { writeLogCsv } from '@couple-wallet/core/transfer/logCsv';
import { refuseIfCoupleChanged } from '../couples/reads.js';
import { readAll } from '../sync/reads.js';
import { writeRecords } from '../sync/writes.js';
import { describeEntry, matchEntries, planEvents } from './events/plan.js';
import { describeLogs, planLogs } from './logs/plan.js';

// What she types always beats an import, even if it waits on an offline phone and arrives later.
const BEFORE_ANY_TYPING = new Date(0).toISOString();

const byField = (records, field) => new Map(records.map((record) => [record[field], record]));

/** Runs `decide(db, member)`, which gives `{writes, answer}`, and stores the writes unless previewing. */
async function settle(context, member, writer, preview, decide) {
  if (preview) return (await decide(context.database.db, member)).answer;
  let answer;
  await writeRecords(context, writer, async (tx, locked) => {
    const decision = await decide(tx, locked);
    answer = decision.answer;
    return decision.writes;
  });
  return answer;
}

/**
 * Imports logs as history that the partner cannot read, unless she shares her history.
 * @param choices `{preview, restore, share}`; a `share` that is left out changes nothing
 */
export function importLogs(context, member, read, { preview, restore, share }) {
  const { logs, skipped, source, ignoredColumns } = read;
  const { id: userId } = member.user;

  async function decide(db, now) {
    refuseIfCoupleChanged(now, { coupleId: member.coupleId ?? 'none' });
    const { coupleId } = now;
    const [tracking] = await readAll(db, now, 'tracking');
    const wasShared = Boolean(coupleId) && tracking.historySharedWith === coupleId;
    const shared = Boolean(coupleId) && (share ?? wasShared);
    const held = byField(await readAll(db, now, 'logs'), 'id');
    const plan = planLogs(logs, {
      recordOn: (day) => held.get(logId(userId, day)),
      // Filling in a log that her partner reads would show them a part of the file.
      mayFill: (log) => shared || !coupleId || log.coupleId !== coupleId,
      restore,
    });
    const sharing = { historySharedWith: shared ? coupleId : null };
    const writes = [
      ...plan.fresh.map((fields) => ({ kind: 'logs', fields, updatedAt: BEFORE_ANY_TYPING })),
      ...plan.restored.map((fields) => ({ kind: 'logs', fields })),
      ...(shared === wasShared ? [] : [{ kind: 'tracking', id: userId, fields: sharing }]),
    ];
    const answer = {
      added: plan.fresh.length + plan.restored.length,
      unchanged: plan.unchanged,
      skipped: [...skipped, ...plan.skipped],
      source,
      ignoredColumns,
      ...(preview && { found: describeLogs(logs) }),
      // Confirming with this in place of the file saves uploading gigabytes twice.
      ...(preview && source === 'apple' && { csv: writeLogCsv(logs) }),
    };
    return { writes, answer };
  }
  return settle(context, member, { userId, coupleId: 'none' }, preview, decide);
}

/**
 * Imports the events that the couple does not have yet.
 * @param choices `{preview, pick, today}`
 */
export function importEvents(context, member, { entries, skipped }, { preview, pick, today }) {
  const writer = { userId: member.user.id, coupleId: member.coupleId };

  async function decide(db, now) {
    const matched = matchEntries(entries, byField(await readAll(db, now, 'events'), 'id'));
    const plan = planEvents(matched, pick);
    const answer = {
      added: plan.added,
      unchanged: plan.unchanged,
      skipped: [...skipped, ...plan.skipped],
      ...(preview && { events: matched.map((entry) => describeEntry(entry, today)) }),
    };
    return { writes: plan.writes.map((write) => ({ kind: 'events', ...write })), answer };
  }
  return settle(context, member, writer, preview, decide);
}
