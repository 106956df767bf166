/** The estimated period as the calendar shows it: absent with no prediction, or when switched off. */
import { periodWindows } from '@couple-wallet/core/calendar/planning';
import { estimateFinder } from '@couple-wallet/core/cycle/status';
import { useToday } from '@/hooks/clock';
import { usePrediction } from '@/hooks/health/prediction';
import { useTrackersRecentLogs } from '@/hooks/health/view';
import { usePreferences } from '@/hooks/records';

function useShownPrediction() {
  const prediction = usePrediction();
  return usePreferences().showCycleOnDates ? prediction : null;
}

/** `{prediction, windows}`; `windows` are the coming periods, each with its likely range. */
export function usePeriodWindows() {
  const [prediction, today] = [useShownPrediction(), useToday()];
  return { prediction, windows: periodWindows(prediction, today) };
}

/** `{isEstimatedDay(day)}`, for the period days that Health marks as estimated from today on. */
export function useCycleHints() {
  const today = useToday();
  const estimateOn = estimateFinder(useShownPrediction(), today, useTrackersRecentLogs());
  return { isEstimatedDay: (day) => day >= today && estimateOn(day)?.kind === 'predicted' };
}
