/** The second estimate, which comes from a temperature shift. */
import { averagedCycles } from '@couple-wallet/core/cycle/cycles';
import { estimateFromTemperature } from '@couple-wallet/core/cycle/temperature';
import { useMemo } from 'react';
import { useCycleLogs } from './view';

/** As `estimateFromTemperature`, and null if the reader may not see every log that it needs. */
export function useTemperatureEstimate(view) {
  const { cycles, prediction } = view;
  const known = Boolean(cycles?.length && prediction);
  const logs = useCycleLogs(view, known ? [...averagedCycles(cycles), cycles.at(-1)] : []);
  return useMemo(
    () => (known ? estimateFromTemperature(cycles, logs) : null),
    [known, cycles, logs],
  );
}
