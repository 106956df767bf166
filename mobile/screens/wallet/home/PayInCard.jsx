/** Who has paid in for the coming closing day. */
import { formatYen } from '@couple-wallet/core/money';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTask } from '@/hooks/task';
import { showUndo } from '@/hooks/toasts';
import { usePayingIn } from '@/hooks/wallet/payingIn';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';

function Payer({ displayName, share, paid, coming, done }) {
  const { t } = useText();
  const amounts = { paid: formatYen(paid), share: formatYen(share ?? 0) };
  const key = share && !done ? 'paidOf' : 'paid';
  return (
    <Row
      plain
      accessible
      icon={done ? 'checkmark-circle' : 'time-outline'}
      tint={done ? 'green' : undefined}
      title={displayName}
      note={joined(
        paid > 0 || share ? t(`wallet.payingIn.${key}`, amounts) : t('wallet.payingIn.notYet'),
        coming > 0 && t('wallet.payingIn.coming', { amount: formatYen(coming) }),
      )}
    />
  );
}

export function PayInCard() {
  const { t, formatDay } = useText();
  const { closing, payers } = usePayingIn();
  const [user, partner] = payers;
  const amount = formatYen(user?.rest ?? 0);
  const pay = useTask(async () => {
    const { undo } = await user.payRest();
    showUndo(t('wallet.deposits.saved', { amount }), undo);
  });
  return (
    <Card>
      <Text variant="strong">{t('wallet.payingIn.heading', { day: formatDay(closing) })}</Text>
      {user && <Payer {...user} />}
      {user?.rest > 0 && (
        <Stack row>
          <Button label={t('wallet.payingIn.payRest', { amount })} small onPress={pay.run} />
        </Stack>
      )}
      {partner && <Payer {...partner} />}
    </Card>
  );
}
