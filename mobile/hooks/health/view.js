/** Whose health records a screen shows, and as much of them as its reader may see. */
import { listCycles } from '@couple-wallet/core/cycle/cycles';
import { leadToPrediction } from '@couple-wallet/core/cycle/prediction';
import { logForPartner } from '@couple-wallet/core/cycle/sharing';
import { addDays, addMonths, monthOf } from '@couple-wallet/core/days';
import { useMemo } from 'react';
import { useAccount } from '@/hooks/account';
import { useToday } from '@/hooks/clock';
import { useAppState, useRecordsBy, useRecordsByKeys, useTracking } from '@/hooks/records';
import { readOwnPrediction, readPrediction } from './prediction';

const asTheyAre = (logs) => logs;

/**
 * `{mode, owner, editable, today, tracking, prediction, periodLogs, cycles, visible}`.
 * `cycles` is null for a partner from whom logs behind the estimate are hidden.
 * @param mode 'own'; 'partner' for the partner's records; 'preview' for one's own as the partner sees them
 */
export function useHealthView(mode = 'own') {
  const { user, partner, couple } = useAccount();
  const owner = mode === 'partner' ? partner : user;
  const today = useToday();
  const tracking = useTracking(owner?.id);
  const prediction = useAppState(mode === 'own' ? readOwnPrediction : readPrediction);
  const stored = useRecordsBy('logs', 'periodOf', owner?.id);
  const coupleId = couple?.id;

  return useMemo(() => {
    const editable = mode === 'own';
    const visible =
      mode === 'preview'
        ? (logs) => logs.flatMap((log) => logForPartner(log, tracking, coupleId) ?? [])
        : asTheyAre;
    const periodLogs = visible(stored);
    const whole = editable || leadToPrediction(periodLogs, tracking.pauses, prediction);
    const cycles = whole ? listCycles(periodLogs, tracking.pauses) : null;
    return { mode, owner, editable, today, tracking, prediction, periodLogs, cycles, visible };
  }, [mode, owner, today, tracking, prediction, stored, coupleId]);
}

/** The logs of each month that any `[from, to]` stretch of days touches, in no order. */
export function useLogsAround({ owner, visible = asTheyAre }, stretches) {
  const keys = new Set();
  for (const [from, to] of stretches) {
    for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) {
      keys.add(`${owner?.id}/${month}`);
    }
  }
  const logs = useRecordsByKeys('logs', 'userMonth', [...keys]);
  return useMemo(() => visible(logs), [visible, logs]);
}

/** The stretch of days that a cycle has covered so far. */
export const stretchOf = (cycle, today) => [cycle.start, cycle.nextStart ?? today];

/** Logs that cover some cycles. */
export const useCycleLogs = (view, cycles) =>
  useLogsAround(
    view,
    cycles.map((cycle) => stretchOf(cycle, view.today)),
  );

/** Logs that cover the last two weeks, which is enough to tell whether a period is still going on. */
export const useRecentLogs = (view) =>
  useLogsAround(view, [[addDays(view.today, -14), view.today]]);

/** One day's log, or undefined. */
export const useLogOn = (view, day) =>
  useLogsAround(view, [[day, day]]).find((log) => log.day === day);
