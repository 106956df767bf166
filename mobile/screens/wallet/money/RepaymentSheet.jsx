/** Editing a repayment, or entering again one that was refused. */
import { addMonthsToDay } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { DayField } from '@/components/DayField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { useRecordForm } from '@/hooks/recordForm';
import { useRecord } from '@/hooks/records';
import { typedAmount } from '@/hooks/wallet/amounts';
import { useMemberName } from '@/hooks/wallet/members';
import { useWalletToday } from '@/hooks/wallet/months';
import { useDebt } from '@/hooks/wallet/owed';
import { announceSaved, readPassedLimits } from '@/hooks/wallet/savedNotice';
import { useText } from '@/locales';
import { AmountField } from '../form/AmountField';
import { DeleteButton } from '../form/DeleteButton';
import { EntryTrace } from '../form/EntryTrace';
import { NoteField } from '../form/fields';

/** What is owed by now, so that the same money is not settled twice. */
function OwedNow({ payeeId, name }) {
  const { t } = useText();
  const { owed } = useDebt(payeeId);
  const key = owed === 0 ? 'nothing' : `${owed > 0 ? 'payBack' : 'toWallet'}.status`;
  const amount = formatYen(Math.abs(owed));
  return <Text variant="strong">{t(`wallet.owed.${key}`, { name, amount })}</Text>;
}

export default function RepaymentSheet({ id, draft, close }) {
  const { t } = useText();
  const { user } = useAccount();
  const today = useWalletToday();
  const stored = useRecord('repayments', id);
  const form = useRecordForm({
    kind: 'repayments',
    id,
    draft,
    defaults: { payeeId: user?.id, on: today },
    toTyped: ({ amount, ...fields }) => ({ ...fields, amount: String(amount ?? '') }),
    toRecord: ({ amount, on, note, payeeId, toWallet }) => ({
      amount: typedAmount(amount),
      ...{ on, note, payeeId, toWallet },
    }),
    onSaved(record) {
      if (!record.deletedAt) announceSaved(record, t('common.saved'), readPassedLimits());
      close(record);
    },
  });
  const name = useMemberName()(form.values.payeeId);
  const way = form.values.toWallet ? 'toWallet' : 'payBack';
  const remove = stored && (
    <DeleteButton
      kind="repayments"
      id={id}
      message={t('wallet.owed.deleted', { amount: formatYen(stored.amount) })}
      onDeleted={close}
    />
  );
  return (
    <Sheet title={t(`wallet.sorts.${way}`)} form={form} action={remove}>
      {!id && <OwedNow payeeId={form.values.payeeId} name={name} />}
      <AmountField form={form} hint={t(`wallet.owed.${way}.about`, { name })} />
      {Boolean(stored?.payInId) && <Notice text={t('wallet.owed.paired')} />}
      {stored && <EntryTrace entry={stored} />}
      <NoteField form={form} />
      <DayField label={t('wallet.day')} max={addMonthsToDay(today, 12)} {...form.field('on')} />
    </Sheet>
  );
}
