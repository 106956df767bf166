/** The line in a form that says who can see what it saves. */
import { VALUE_NAMES, isHidden } from '@couple-wallet/core/cycle/audience';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useText } from '@/locales';
import { listOf } from './wording';

function Line({ shared, text }) {
  return (
    <Stack row gap="sm" aria-live="polite">
      <Icon name={shared ? 'people-outline' : 'lock-closed-outline'} size={16} tone="muted" />
      <Text variant="small" tone="muted" style={{ flex: 1 }}>
        {text}
      </Text>
    </Stack>
  );
}

/** `audiences` are by value, as they will be saved with the form's `values`. */
export function LogAudience({ audiences, values, hasOwnSigns }) {
  const words = useText();
  const { t } = words;
  const name = useAccount().partner?.displayName;
  const hidden = VALUE_NAMES.filter((value) => isHidden(value, audiences[value], values));
  if (hidden.length === VALUE_NAMES.length) return <Line text={t('health.audience.onlyYou')} />;
  const named = hidden
    .filter((value) => value !== 'signs' || hasOwnSigns)
    .map((value) => t(`health.audience.values.${value}`));
  const key = named.length > 0 ? 'health.audience.part' : 'health.audience.all';
  return <Line shared text={t(key, { name, hidden: listOf(words, named) })} />;
}

/** The same for period days, which have one `audience`. */
export function PeriodAudience({ audience }) {
  const { t } = useText();
  const name = useAccount().partner?.displayName;
  const shared = !isHidden('periodFlag', audience, {});
  return (
    <Line
      shared={shared}
      text={t(`health.audience.${shared ? 'days' : 'daysOnlyYou'}`, { name })}
    />
  );
}
