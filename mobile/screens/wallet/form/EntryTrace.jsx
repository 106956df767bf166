/** Who last changed an entry and when, and the amount that it had before. */
import { formatYen } from '@couple-wallet/core/money';
import { lastActionOn } from '@couple-wallet/core/wallet/activity';
import { wallClock } from '@couple-wallet/core/zones';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDeviceZone, useToday } from '@/hooks/clock';
import { useMemberName } from '@/hooks/wallet/members';
import { useText } from '@/locales';

export function EntryTrace({ entry }) {
  const { t, nameDay, formatTime } = useText();
  const nameOf = useMemberName();
  const today = useToday();
  const { day, time } = wallClock(entry.updatedAt, useDeviceZone());
  const action = lastActionOn(entry);
  const isPosted = action === 'added' && entry.recurringId;
  const name = nameOf(entry.changedBy ?? (action === 'added' ? entry.createdBy : entry.updatedBy));
  const when = `${nameDay(day, today)} ${formatTime(time)}`;
  const key = name ? `wallet.trace.${action}` : 'wallet.trace.changedOnly';
  return (
    <Stack gap="xs" accessible>
      <Text variant="small" tone="muted">
        {isPosted ? t('wallet.trace.posted') : t(key, { name, when })}
      </Text>
      {Boolean(entry.earlierAmount) && (
        <Text variant="small" tone="warning">
          {t('wallet.trace.amount', {
            name: nameOf(entry.amountChangedBy),
            from: formatYen(entry.earlierAmount),
            to: formatYen(entry.amount),
          })}
        </Text>
      )}
    </Stack>
  );
}
