/** What a step with no way back loses and keeps, and the offer of an export before it. */
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSyncStatus } from '@/hooks/sync';
import { useTask } from '@/hooks/task';
import { exportAccount } from '@/hooks/transfer/exports';
import { useText } from '@/locales';

/** `lost` and `kept` are sentences. */
export function Consequences({ lost, kept = [] }) {
  const { t } = useText();
  const { unsent } = useSyncStatus();
  const exporting = useTask(exportAccount);
  const line = (icon, tone) =>
    function toLine(sentence) {
      return (
        <Stack key={sentence} row style={styles.line}>
          <Icon name={icon} tone={tone} />
          <Text style={styles.words}>{sentence}</Text>
        </Stack>
      );
    };
  const unsaved = unsent > 0 ? [t('settings.notInExport', { count: unsent })] : [];
  return (
    <Stack>
      {[...lost, ...unsaved].map(line('close-circle', 'danger'))}
      {kept.map(line('checkmark-circle', 'positive'))}
      <Button
        label={t('settings.exportFirst')}
        icon="download-outline"
        variant="secondary"
        busy={exporting.busy}
        onPress={exporting.run}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, words: { flex: 1 } });
