/** The tracker's choices of what her partner may see. Closes with 'preview' to show her the result. */
import { SHARING_SWITCHES } from '@couple-wallet/core/cycle/sharing';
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
        {Object.keys(SHARING_SWITCHES).map((field) => (
          <Toggle
            key={field}
            label={t(`health.sharing.${field}`)}
            value={tracking[field]}
            onChange={(value) => changeTracking({ [field]: value })}
          />
        ))}
        <Toggle
          label={t('health.sharing.history')}
          hint={t('health.sharing.historyHint')}
          value={tracking.historySharedWith === couple?.id}
          onChange={(value) => changeTracking({ historySharedWith: value ? couple.id : null })}
        />
      </Stack>
      <Text variant="small" tone="muted">
        {t('health.sharing.withdrawn', { name })}
      </Text>
    </Sheet>
  );
}
