/** Whose health records a screen shows, and as much of them as its reader may see. */
import { listCycles } from '@couple-wallet/core/cycle/cycles';
import { lastStartOf, leadToPrediction } from '@couple-wallet/core/cycle/prediction';
import { logForPartner, sharingOf } from '@couple-wallet/core/cycle/sharing';
import { addDays, addMonths, monthOf } from '@couple-wallet/core/days';
import { useAccount } from '@/hooks/account';
import { useToday } from '@/hooks/clock';
import {
  useAppState,
  useRecords,
  useRecordsBy,
  useRecordsByKeys,
  useTracking,
} from '@/hooks/records';
import { useComplete } from '@/hooks/sync';
import { readOwnPrediction, readPrediction } from './prediction';

const asTheyAre = (logs) => logs;

/**
 * `{mode, owner, editable, today, tracking, sharing, signs, prediction, periodLogs, cycles,
 * startHidden, visible}`. `cycles` is null until the earlier months are read, and for a partner from
 * whom logs behind the estimate are hidden. `startHidden` says that her last start is.
 * @param mode 'own'; 'partner' for the partner's records; 'preview' for one's own as the partner sees them
 */
export function useHealthView(mode = 'own') {
  const account = useAccount();
  const { user, partner } = account;
  const owner = mode === 'partner' ? partner : user;
  const editable = mode === 'own';
  const today = useToday();
  const complete = useComplete();
  const tracking = useTracking(owner?.id);
  const signs = useRecords('signs');
  const prediction = useAppState(editable && !user?.isTracker ? readOwnPrediction : readPrediction);
  const storedPeriodLogs = useRecordsBy('logs', 'periodOf', owner?.id);

  const sharing = sharingOf(account, tracking);
  const visible =
    mode === 'preview'
      ? (logs) => logs.flatMap((log) => logForPartner(log, sharing, signs) ?? [])
      : asTheyAre;
  const periodLogs = visible(storedPeriodLogs);
  const whole = complete && (editable || leadToPrediction(periodLogs, tracking.pauses, prediction));
  const cycles = whole ? listCycles(periodLogs, tracking.pauses) : null;
  const lastStart = prediction && lastStartOf(prediction);
  const startHidden =
    !editable && !periodLogs.some((log) => log.day === lastStart && log.periodFlag === 'start');
  return {
    mode,
    owner,
    editable,
    today,
    tracking,
    sharing,
    signs,
    prediction,
    periodLogs,
    cycles,
    startHidden,
    visible,
  };
}

function monthKeys(ownerId, stretches) {
  const keys = new Set();
  for (const [from, to] of stretches) {
    for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) {
      keys.add(`${ownerId}/${month}`);
    }
  }
  return [...keys];
}

/** The logs of each month that any `[from, to]` stretch of days touches, in no order. */
export function useLogsAround({ owner, visible }, stretches) {
  return visible(useRecordsByKeys('logs', 'userMonth', monthKeys(owner?.id, stretches)));
}

/** The stretch of days that a cycle has covered so far. */
export const stretchOf = (cycle, today) => [cycle.start, cycle.nextStart ?? today];

/** Logs that cover some cycles. */
export function useCycleLogs(view, cycles) {
  return useLogsAround(
    view,
    cycles.map((cycle) => stretchOf(cycle, view.today)),
  );
}

/**
 * Logs that cover the last two weeks, which is enough to tell whether a period is still going on.
 * Null if her last start is hidden, as `cycleStatus` expects.
 */
export function useRecentLogs(view) {
  const logs = useLogsAround(view, [[addDays(view.today, -14), view.today]]);
  return view.startHidden ? null : logs;
}

/** `useRecentLogs` of the couple's tracker, for a screen outside Health. */
export function useTrackersRecentLogs() {
  const { user, tracker } = useAccount();
  return useRecentLogs(useHealthView(tracker === user ? 'own' : 'partner'));
}

/** One day's log, or undefined. */
export function useLogOn(view, day) {
  return useLogsAround(view, [[day, day]]).find((log) => log.day === day);
}
