/** The password, the recovery code, and the other devices that are signed in. */
import { Card } from '@/components/Card';
import { signOutOtherDevices } from '@/hooks/settings/security';
import { confirm, openSheet } from '@/hooks/sheets';
import { useTask } from '@/hooks/task';
import { showToast } from '@/hooks/toasts';
import { useText } from '@/locales';
import { ActionRow } from './AccountActions';

export function Security() {
  const { t } = useText();
  const others = useTask(async () => {
    const sure = await confirm({
      title: t('settings.otherDevices.title'),
      text: t('settings.otherDevices.text'),
      confirmLabel: t('settings.otherDevices.confirm'),
    });
    if (!sure) return;
    await signOutOtherDevices();
    showToast(t('settings.otherDevices.done'));
  });
  return (
    <Card>
      <ActionRow
        icon="key-outline"
        title={t('settings.password.title')}
        chevron
        onPress={() => openSheet('password')}
      />
      <ActionRow
        icon="shield-checkmark-outline"
        title={t('settings.recoveryCode.title')}
        chevron
        onPress={() => openSheet('recoveryCode')}
      />
      <ActionRow
        icon="phone-portrait-outline"
        title={t('settings.otherDevices.title')}
        busy={others.busy}
        onPress={others.run}
      />
    </Card>
  );
}
