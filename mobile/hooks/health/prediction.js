/** The tracker's prediction. Her phone works it out, so it is right offline; the partner's is sent it. */
import { predictCycle } from '@couple-wallet/core/cycle/prediction';
import { readAccount } from '@/hooks/account';
import { readRecordsBy, readState, readTracking, useAppState } from '@/hooks/records';

let last = {};

/** The prediction from this user's own logs, which keeps its identity until they change. */
export function readOwnPrediction() {
  const userId = readAccount().user?.id;
  const logs = readRecordsBy('logs', 'periodOf', userId);
  const { pauses } = readTracking(userId);
  if (logs !== last.logs || pauses !== last.pauses) {
    last = { logs, pauses, prediction: predictCycle(logs, pauses) };
  }
  return last.prediction;
}

/** The couple's prediction at this moment: null with no tracker, with no start yet, or in a pause. */
export function readPrediction() {
  const { user, tracker } = readAccount();
  const { complete, prediction } = readState();
  if (!tracker) return null;
  return tracker === user && complete ? readOwnPrediction() : prediction;
}

export const usePrediction = () => useAppState(readPrediction);
