/** The tracker's choices of what her partner may see. Closes with 'preview' to show her the result. */
import { VALUE_SWITCHES } from '@couple-wallet/core/cycle/audience';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { changeTracking } from '@/hooks/health/tracking';
import { useTracking } from '@/hooks/records';
import { useText } from '@/locales';

export default function SharingSheet({ close }) {
  const { t } = useText();
  const { user, partner, couple } = useAccount();
  const tracking = useTracking(user?.id);
  const name = partner?.displayName;
  const forThisCouple = (field) => ({
    value: tracking[field] === couple?.id,
    onChange: (value) => changeTracking({ [field]: value ? couple?.id : null }),
  });
  return (
    <Sheet
      title={t('health.sharing.title')}
      footer={
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('health.sharing.preview', { name })}
          onPress={() => close('preview')}
        />
      }
    >
      <Text variant="small" tone="muted">
        {t('health.sharing.text', { name })}
      </Text>
      <Stack gap="xs">
        {VALUE_SWITCHES.map((field) => (
          <Toggle
            key={field}
            label={t(`health.sharing.${field}`)}
            value={tracking[field]}
            onChange={(value) => changeTracking({ [field]: value })}
          />
        ))}
      </Stack>
      <Stack>
        <Toggle
          label={t('health.sharing.history')}
          hint={t('health.sharing.historyHint')}
          {...forThisCouple('historySharedWith')}
        />
        <Toggle
          label={t('health.sharing.tellStart', { name })}
          hint={t('health.sharing.tellStartHint')}
          {...forThisCouple('startNoticeFor')}
        />
      </Stack>
      <Text variant="small" tone="muted">
        {t('health.sharing.withdrawn', { name })}
      </Text>
      <Text variant="small" tone="muted">
        {t('health.sharing.operator')}
      </Text>
    </Sheet>
  );
}
