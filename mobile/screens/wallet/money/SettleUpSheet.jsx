/** Paying a partner back, or taking back what they owe the wallet: the whole, or a part. */
import { formatYen } from '@couple-wallet/core/money';
import { Problem } from '@couple-wallet/core/problem';
import { useState } from 'react';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/form';
import { showUndo } from '@/hooks/toasts';
import { typedAmount } from '@/hooks/wallet/amounts';
import { useMemberName } from '@/hooks/wallet/members';
import { useDebt } from '@/hooks/wallet/owed';
import { useText } from '@/locales';
import { AmountField } from '../form/AmountField';

export default function SettleUpSheet({ payeeId, close }) {
  const { t } = useText();
  const name = useMemberName()(payeeId);
  const { owed, repaid, most, settle } = useDebt(payeeId);
  const [way] = useState(owed < 0 ? 'toWallet' : 'payBack');
  const [repaidBefore, setRepaidBefore] = useState(repaid);
  const open = Math.max(0, way === 'toWallet' ? -owed : owed);

  async function onSubmit(values) {
    const amount = typedAmount(values.amount);
    // A settlement that arrived while this was open is told of once, and then counts as seen.
    setRepaidBefore(repaid);
    if (amount > open) {
      const params = { amount: formatYen(open) };
      throw new Problem('more_than_owed', 'amount is more than is owed', {
        field: 'amount',
        params,
      });
    }
    const { undo } = await settle({ way, amount, repaidBefore });
    showUndo(t(`wallet.owed.${way}.done`, { name, amount: formatYen(amount) }), undo);
  }

  const form = useForm({ initial: { amount: String(most) }, onSubmit, onDone: () => close() });
  return (
    <Sheet title={t(`wallet.owed.${way}.action`)} form={form}>
      <Text variant="strong">
        {t(`wallet.owed.${way}.status`, { name, amount: formatYen(open) })}
      </Text>
      <AmountField form={form} hint={t(`wallet.owed.${way}.hint`, { name })} selectTextOnFocus />
    </Sheet>
  );
}
