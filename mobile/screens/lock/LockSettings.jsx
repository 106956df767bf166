/** The settings that keep the app from someone who holds the phone. */
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { useLock } from '@/hooks/lock/state';
import { usePreferenceField } from '@/hooks/settings/instantField';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

export function LockSettings() {
  const { t } = useText();
  const { linked, tracker } = useAccount();
  const lock = useLock();
  const hideCycle = usePreferenceField('hideCycleOnHome');
  return (
    <Card>
      <Row
        plain
        chevron
        icon={lock ? 'lock-closed-outline' : 'lock-open-outline'}
        title={t('lock.title')}
        note={t(lock ? 'lock.isOn' : 'lock.isOff')}
        onPress={() => openSheet('lock')}
      />
      {linked && tracker && (
        <Toggle label={t('lock.hideCycle')} hint={t('lock.hideCycleHint')} {...hideCycle} />
      )}
    </Card>
  );
}
