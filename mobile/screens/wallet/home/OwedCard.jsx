/** What the wallet owes one partner, or they owe it, with the ways to settle that. */
import { formatYen } from '@couple-wallet/core/money';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { openSheet } from '@/hooks/sheets';
import { useTask } from '@/hooks/task';
import { showUndo } from '@/hooks/toasts';
import { useDebt } from '@/hooks/wallet/owed';
import { useText } from '@/locales';

export function OwedCard({ member: { id, displayName: name }, isUser }) {
  const { t } = useText();
  const { owed, most, settle } = useDebt(id);
  const countAsPayIn = useTask(async () => {
    const { undo } = await settle({ way: 'asPayIn' });
    showUndo(t('wallet.owed.counted', { name, amount: formatYen(most) }), undo);
  });
  if (owed === 0) return null;
  const way = owed > 0 ? 'payBack' : 'toWallet';
  return (
    <Card tint="yellow">
      <Text variant="strong">
        {t(`wallet.owed.${way}.status`, { name, amount: formatYen(Math.abs(owed)) })}
      </Text>
      <Stack row wrap gap="sm">
        <Button
          label={t(`wallet.owed.${way}.action`)}
          small
          onPress={() => openSheet('settleUp', { payeeId: id })}
        />
        {owed > 0 && (
          <Button
            label={t(isUser ? 'wallet.owed.asMyPayIn' : 'wallet.owed.asPayIn', { name })}
            variant="text"
            small
            onPress={countAsPayIn.run}
          />
        )}
      </Stack>
    </Card>
  );
}
