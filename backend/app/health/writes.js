/** Keeps the stored prediction in step with the logs. */
import { predictCycle } from '@couple-wallet/core/cycle/prediction';
import { isLive } from '@couple-wallet/core/records/record';
import { readRecords } from '../sync/source.js';

async function savePrediction(transaction, member) {
  const { user, partner } = member;
  const estimate = await readRecords(transaction, member, (records) =>
    predictCycle(records.by('logs', 'periodOf', user.id), records.get('tracking', user.id).pauses),
  );
  const prediction = JSON.stringify(estimate);
  await transaction.tx.updateTable('users').set({ prediction }).where('id', '=', user.id).execute();
  if (partner) transaction.wake(partner.id);
}

const inPeriod = (log) => isLive(log) && log.periodFlag !== 'none';

/** Has the prediction made again if any of these writes, each `{kind, before, record}`, bears on it. */
export function refreshPrediction(transaction, member, written) {
  const bears = ({ kind, before, record }) =>
    kind === 'tracking' || (kind === 'logs' && (inPeriod(before) || inPeriod(record)));
  if (written.some(bears)) {
    transaction.atClose('prediction', () => savePrediction(transaction, member));
  }
}
