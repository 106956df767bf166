/** What a step with no way back loses and keeps, and the offer of an export before it. */
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { useSyncStatus } from '@/hooks/sync';
import { useTask } from '@/hooks/task';
import { exportAccount } from '@/hooks/transfer/exports';
import { useText } from '@/locales';
import { ExportPhotosRow } from '../photos/ExportPhotosRow';
import { Point } from './Point';

/** `lost` and `kept` are sentences. */
export function Consequences({ lost, kept = [] }) {
  const { t } = useText();
  const { unsent } = useSyncStatus();
  const exporting = useTask(exportAccount);
  const unsaved = unsent > 0 ? [t('settings.notInExport', { count: unsent })] : [];
  return (
    <Stack>
      {[...lost, ...unsaved].map((text) => (
        <Point key={text} icon="close-circle" tone="danger" text={text} />
      ))}
      {kept.map((text) => (
        <Point key={text} icon="checkmark-circle" tone="positive" text={text} />
      ))}
      <Button
        label={t('settings.exportFirst')}
        icon="download-outline"
        variant="secondary"
        busy={exporting.busy}
        onPress={exporting.run}
      />
      <ExportPhotosRow />
    </Stack>
  );
}
