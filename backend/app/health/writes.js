/** Whose log a write means, and what follows from it: the prediction and the partner's copy. */
import { predictCycle } from '@couple-wallet/core/cycle/prediction';
import { Problem } from '@couple-wallet/core/problem';
import { logId } from '@couple-wallet/core/records/ids';
import { recordIn } from '../sync/rows.js';
import { copyLogs, followTracking, trackingOf } from './copies.js';
import { readPeriodLogs } from './reads.js';

/** The refusal of a write to what only the partner may write. */
export const partnersRecord = () => new Problem('forbidden', 'Only its owner can change this');

/** The id of the log that a write means. A save finds it by its day. */
export function idOfLog({ user, partner }, { id, action = 'save', fields = {} }) {
  if (action !== 'save') return id;
  const { day, userId = user.id } = fields;
  if (userId !== user.id) throw partnersRecord();
  if (!day) return id;
  const own = logId(user.id, day);
  if (id && id !== own && partner && id === logId(partner.id, day)) throw partnersRecord();
  return own;
}

export const logRules = {
  // A log that is deleted and written again must not come back more visible than it was: by Undo,
  // or by an edit that another of her devices made while offline.
  settle(ledger, member, { record, fields, row }) {
    const before = recordIn(row);
    if (!before) return undefined;
    const wasHistory = before.coupleId !== record.coupleId;
    const staysPrivate = before.notePrivate && !('notePrivate' in fields);
    return {
      record: {
        ...record,
        ...(wasHistory && { coupleId: null }),
        ...(staysPrivate && { notePrivate: true }),
      },
    };
  },
};

async function savePrediction(ledger, { user, partner }) {
  const { pauses } = await trackingOf(ledger, user.id);
  await ledger.flush();
  const prediction = JSON.stringify(predictCycle(await readPeriodLogs(ledger.tx, user.id), pauses));
  await ledger.tx.updateTable('users').set({ prediction }).where('id', '=', user.id).execute();
  if (partner) ledger.wake(partner.id);
}

/** Follows some writes, each `{before, row}`, once they have all been made. */
export async function followHealthWrites(ledger, member, writes) {
  const changed = (kind) => writes.filter(({ before, row }) => row.kind === kind && row !== before);
  const logs = changed('logs');
  const [tracking] = changed('tracking');
  if (tracking || logs.some(({ before, row }) => before?.periodDay || row.periodDay)) {
    ledger.atClose('prediction', () => savePrediction(ledger, member));
  }
  if (!member.partner || !member.user.isTracker) return;
  if (tracking) await followTracking(ledger, member, recordIn(tracking.before));
  const rows = logs.map(({ row }) => row);
  if (rows.length > 0) await copyLogs(ledger, member, rows);
}
