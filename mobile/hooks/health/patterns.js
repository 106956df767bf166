/** What tends to fall on which cycle day. */
import { averagedCycles } from '@couple-wallet/core/cycle/cycles';
import { findPatterns } from '@couple-wallet/core/cycle/history';
import { useCycleLogs } from './view';

/** As `findPatterns`, and null if the reader may not see the cycles. */
export function usePatterns(view) {
  const cycles = view.cycles ?? [];
  return findPatterns(cycles, useCycleLogs(view, averagedCycles(cycles)), view.signs);
}
