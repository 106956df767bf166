/** Taking one's data out, and the ways to leave. Settings shows them, and so does Link. */
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useTheme } from '@/components/theme';
import { useAccount } from '@/hooks/account';
import { useConfirmedSignOut } from '@/hooks/settings/signOut';
import { openSheet } from '@/hooks/sheets';
import { useTask } from '@/hooks/task';
import { exportAccount } from '@/hooks/transfer/exports';
import { useText } from '@/locales';
import { ExportPhotosRow } from '../photos/ExportPhotosRow';

/** A row of a settings card. `busy` adds a spinner. */
export function ActionRow({ busy, ...row }) {
  const { colors } = useTheme();
  const spinner = busy && <ActivityIndicator aria-hidden color={colors.accent} />;
  return <Row plain aria-busy={busy} trailing={spinner} {...row} />;
}

export function AccountActions() {
  const { t } = useText();
  const { linked } = useAccount();
  const exporting = useTask(exportAccount);
  const leaving = useTask(useConfirmedSignOut());
  return (
    <Card>
      <ActionRow
        icon="download-outline"
        title={t('settings.export')}
        busy={exporting.busy}
        onPress={exporting.run}
      />
      <ExportPhotosRow plain />
      <ActionRow icon="log-out-outline" title={t('settings.signOut.title')} onPress={leaving.run} />
      {linked && (
        <ActionRow
          icon="unlink-outline"
          title={t('settings.unlink.title')}
          titleTone="danger"
          onPress={() => openSheet('unlink')}
        />
      )}
      <ActionRow
        icon="trash-outline"
        title={t('settings.deleteAccount.title')}
        titleTone="danger"
        onPress={() => openSheet('deleteAccount')}
      />
    </Card>
  );
}
