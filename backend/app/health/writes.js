/** Keeps the stored prediction in step with the logs. */
import { isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { predictCycle } from '@couple-wallet/core/cycle/prediction';
import { isLive } from '@couple-wallet/core/records/record';
import { sameValue } from '@couple-wallet/core/values';
import { readerOf } from '../sync/reads.js';
import { readRecords } from '../sync/source.js';
import { readLatestPeriodLogs } from './reads.js';

async function savePrediction(transaction, member) {
  const { user, partner } = member;
  const { context, tx } = transaction;
  const { pauses } = await readRecords(transaction, member, (records) =>
    records.get('tracking', user.id),
  );
  await transaction.flush();
  const logs = await readLatestPeriodLogs(readerOf(context, tx), member, pauses);
  const prediction = JSON.stringify(predictCycle(logs, pauses));
  await tx.updateTable('users').set({ prediction }).where('id', '=', user.id).execute();
  if (partner) transaction.wake(partner.id);
}

/** By kind, the part of a record that the prediction is made from. */
const PREDICTED_FROM = {
  tracking: (tracking) => tracking?.pauses,
  logs: (log) => isLive(log) && isPeriodDay(log) && [log.periodFlag, log.excludeCycle],
};

/** Has the prediction made again if any of these writes, each `{kind, before, record}`, bears on it. */
export function refreshPrediction(transaction, member, written) {
  const bears = ({ kind, before, record }) =>
    !sameValue(PREDICTED_FROM[kind]?.(before), PREDICTED_FROM[kind]?.(record));
  if (written.some(bears)) {
    transaction.atClose('prediction', () => savePrediction(transaction, member));
  }
}
