/** What tends to fall on which cycle day. */
import { averagedCycles } from '@couple-wallet/core/cycle/cycles';
import { findPatterns } from '@couple-wallet/core/cycle/history';
import { useMemo } from 'react';
import { useCycleLogs } from './view';

/** As `findPatterns`, for a view that has its cycles. */
export function usePatterns(view) {
  const { cycles } = view;
  const logs = useCycleLogs(view, averagedCycles(cycles));
  return useMemo(() => findPatterns(cycles, logs), [cycles, logs]);
}
