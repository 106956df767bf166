/** This month's limits: what is left of each, and what that is a day. */
import { formatYen } from '@couple-wallet/core/money';
import { WHOLE_MONTH } from '@couple-wallet/core/wallet/limits';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { openSheet } from '@/hooks/sheets';
import { useCategories } from '@/hooks/wallet/categories';
import { useLimits } from '@/hooks/wallet/limits';
import { useText } from '@/locales';
import { limitText } from '../wording';

const edit = (id) => openSheet('limit', id === WHOLE_MONTH ? {} : { id });

function LimitCard({ status, label, icon, tint }) {
  const text = useText();
  const { colors } = useTheme();
  const { id, spent, limit, left } = status;
  const used = text.t('wallet.limits.used', { spent: formatYen(spent), limit: formatYen(limit) });
  const standing = limitText(status, text);
  return (
    <Card tint={tint} label={`${label}, ${used}, ${standing}`} onPress={() => edit(id)}>
      <Stack row wrap gap="sm">
        <Icon name={icon} size={18} color={colors.inks[tint]} />
        <Stack grow>
          <Text variant="strong">{label}</Text>
        </Stack>
      </Stack>
      <Text variant="small">{used}</Text>
      <ProgressBar label={label} value={spent / limit} tone={left < 0 ? 'danger' : 'primary'} />
      <Text variant="label" tone={left < 0 ? 'danger' : 'text'}>
        {standing}
      </Text>
    </Card>
  );
}

export default function LimitsSheet() {
  const { t } = useText();
  const limits = useLimits();
  const month = {
    id: WHOLE_MONTH,
    label: t('wallet.limits.month'),
    icon: 'calendar',
    tint: 'teal',
  };
  const subjects = [month, ...useCategories().active].map(({ id, label, icon, tint }) => ({
    id,
    look: { label, icon, tint },
    status: limits.find((limit) => limit.id === id),
  }));
  const unlimited = subjects.filter(({ status }) => !status);
  return (
    <Sheet title={t('wallet.limits.title')} full>
      {limits.length === 0 && <Text tone="muted">{t('wallet.limits.none')}</Text>}
      {subjects.map(
        ({ id, look, status }) => status && <LimitCard key={id} status={status} {...look} />,
      )}
      {unlimited.length > 0 && (
        <Stack gap="xs">
          <SectionHeading title={t('wallet.limits.set')} />
          {unlimited.map(({ id, look: { label, ...look } }) => (
            <Row key={id} plain chevron title={label} {...look} onPress={() => edit(id)} />
          ))}
        </Stack>
      )}
    </Sheet>
  );
}
