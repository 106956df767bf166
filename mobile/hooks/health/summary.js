/** The logs for the doctor's summary, and printing it. */
import { averagedCycles } from '@couple-wallet/core/cycle/cycles';
import { useEffect } from 'react';
import { showToast } from '@/hooks/toasts';
import { t } from '@/locales';
import { discardPrintedPage, printPage } from '@/services/printing';
import { useCycleLogs, useHealthView } from './view';

export const CYCLES_PRINTED = 12;

const print = (page) =>
  printPage(page).catch(() => showToast(t('cycles.summary.failed'), { tone: 'error' }));

/** `{view, logs, print(page)}`. Nothing printed outlives the component. */
export function useDoctorSummary() {
  const view = useHealthView();
  const cycles = view.cycles ?? [];
  const logs = useCycleLogs(view, [...cycles.slice(-CYCLES_PRINTED), ...averagedCycles(cycles)]);
  useEffect(() => discardPrintedPage, []);
  return { view: { ...view, cycles }, logs, print };
}
