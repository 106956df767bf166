/** The estimated period as the calendar shows it: absent with no prediction, or when switched off. */
import { periodWindows } from '@couple-wallet/core/calendar/planning';
import { estimateFinder } from '@couple-wallet/core/cycle/status';
import { useMemo } from 'react';
import { useAccount } from '@/hooks/account';
import { useToday } from '@/hooks/clock';
import { usePrediction } from '@/hooks/health/prediction';
import { useRecentLogs } from '@/hooks/health/view';
import { usePreferences } from '@/hooks/records';

/**
 * `{prediction, windows, isEstimatedDay(day)}`. The estimated days are those that Health marks, from
 * today on; `windows` include each coming period's likely range.
 */
export function useCycleHints() {
  const [latest, today] = [usePrediction(), useToday()];
  const logs = useRecentLogs({ owner: useAccount().tracker, today });
  const prediction = usePreferences().showCycleOnDates ? latest : null;
  return useMemo(() => {
    const estimateOn = estimateFinder(prediction, today, logs);
    const isEstimatedDay = (day) => day >= today && estimateOn(day)?.kind === 'predicted';
    return { prediction, windows: periodWindows(prediction, today), isEstimatedDay };
  }, [prediction, today, logs]);
}
