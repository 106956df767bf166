/** The line in the log's form that says who can see it. */
import { SHARING_SWITCHES } from '@couple-wallet/core/cycle/sharing';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useText } from '@/locales';
import { listOf } from './wording';

export function Audience({ log, tracking, notePrivate }) {
  const words = useText();
  const { t } = words;
  const { linked, user, partner, couple } = useAccount();
  const earlier = log && log.coupleId !== couple?.id && tracking.historySharedWith !== couple?.id;
  const shared = linked && user.isTracker && !earlier;
  const hidden = Object.keys(SHARING_SWITCHES)
    .filter((name) => !tracking[name] || (name === 'shareNotes' && notePrivate))
    .map((name) => t(`health.audience.${name}`));
  const key = hidden.length > 0 ? 'health.audience.part' : 'health.audience.all';
  return (
    <Stack row gap="sm">
      <Icon name={shared ? 'people-outline' : 'lock-closed-outline'} size={16} tone="muted" />
      <Text variant="small" tone="muted" style={{ flex: 1 }}>
        {shared
          ? t(key, { name: partner.displayName, hidden: listOf(words, hidden) })
          : t('health.audience.onlyYou')}
      </Text>
    </Stack>
  );
}
