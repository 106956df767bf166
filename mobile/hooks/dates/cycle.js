/** The estimated period as the calendar shows it: absent with no prediction, or when switched off. */
import { periodWindows } from '@couple-wallet/core/calendar/planning';
import { estimatedCycles } from '@couple-wallet/core/cycle/prediction';
import { useMemo } from 'react';
import { useToday } from '@/hooks/clock';
import { usePrediction } from '@/hooks/health/prediction';
import { usePreferences } from '@/hooks/records';

/** `{prediction, windows, isEstimatedDay(day)}`; `windows` include each period's likely range. */
export function useCycleHints() {
  const [latest, today] = [usePrediction(), useToday()];
  const prediction = usePreferences().showCycleOnDates ? latest : null;
  return useMemo(() => {
    const cycles = estimatedCycles(prediction, today);
    const isEstimatedDay = (day) =>
      day >= today && cycles.some((cycle) => day >= cycle.periodStart && day <= cycle.periodEnd);
    return { prediction, windows: periodWindows(prediction, today), isEstimatedDay };
  }, [prediction, today]);
}
