/** Each partner's monthly amount, over how both stand for the coming closing day. */
import { useState } from 'react';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/form';
import { useCoupleSettings } from '@/hooks/records';
import { saveShares, usePayingIn } from '@/hooks/wallet/payingIn';
import { useText } from '@/locales';
import { PayInCard } from '../home/PayInCard';

export default function PayingInSheet({ close }) {
  const { t } = useText();
  const { closingDay } = useCoupleSettings();
  const { payers } = usePayingIn();
  const [initial] = useState(() =>
    Object.fromEntries(payers.map(({ id, share }) => [id, String(share ?? '')])),
  );
  const form = useForm({
    initial,
    onSubmit: (typed) => saveShares(typed, initial),
    onDone: () => close(),
  });
  return (
    <Sheet title={t('wallet.payingIn.amounts')} form={form}>
      <Text variant="small" tone="muted">
        {t('wallet.payingIn.hint', { day: closingDay })}
      </Text>
      {payers.map(({ id, displayName }) => (
        <Field
          key={id}
          label={t('wallet.payingIn.amountOf', { name: displayName })}
          prefix="¥"
          inputMode="numeric"
          onSubmit={form.submit}
          {...form.field(id)}
        />
      ))}
      {payers.some(({ share }) => share) && <PayInCard />}
    </Sheet>
  );
}
