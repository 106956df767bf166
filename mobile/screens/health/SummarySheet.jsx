/** Says what the summary for a doctor holds, and prints it. */
import { averagedCycles } from '@couple-wallet/core/cycle/cycles';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { printPage } from '@/hooks/health/printing';
import { useCycleLogs, useHealthView } from '@/hooks/health/view';
import { showToast } from '@/hooks/toasts';
import { useText } from '@/locales';
import { CYCLES_PRINTED, summaryPage } from './summaryPage';

export default function SummarySheet() {
  const words = useText();
  const { t } = words;
  const view = useHealthView();
  const logs = useCycleLogs(view, [
    ...view.cycles.slice(-CYCLES_PRINTED),
    ...averagedCycles(view.cycles),
  ]);
  const print = () =>
    printPage(summaryPage(words, view, logs)).catch(() =>
      showToast(t('cycles.summary.failed'), { tone: 'error' }),
    );
  return (
    <Sheet
      title={t('cycles.summary.open')}
      footer={<Button icon="print-outline" label={t('cycles.summary.print')} onPress={print} />}
    >
      <EmptyState
        icon="document-text"
        title={t('cycles.summary.onePage')}
        text={t('cycles.summary.text', { cycles: CYCLES_PRINTED })}
      />
    </Sheet>
  );
}
