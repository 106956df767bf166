/** The sharper estimate, from an ovulation test or a temperature shift. */
import { averagedCycles } from '@couple-wallet/core/cycle/cycles';
import { refineEstimate } from '@couple-wallet/core/cycle/refined';
import { useRecordsBy } from '@/hooks/records';
import { useCycleLogs } from './view';

/** As `refineEstimate`, from the logs that the reader may see. */
export function useRefinedEstimate(view) {
  const cycles = view.cycles ?? [];
  const tests = view.visible(useRecordsBy('logs', 'positiveTestOf', view.owner?.id));
  const readings = useCycleLogs(view, [...averagedCycles(cycles), ...cycles.slice(-1)]);
  return refineEstimate(cycles, { tests, readings });
}
