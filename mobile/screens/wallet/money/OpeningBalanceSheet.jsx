/** The money that the wallet held before its first entry. A couple has one, which either can change. */
import { parseSignedYen } from '@couple-wallet/core/money';
import { MATCHED_TOTAL } from '@couple-wallet/core/wallet/corrections';
import { DayField } from '@/components/DayField';
import { Sheet } from '@/components/Sheet';
import { useForm } from '@/hooks/form';
import { useTotal } from '@/hooks/records';
import { showUndo } from '@/hooks/toasts';
import { useOpeningBalance } from '@/hooks/wallet/corrections';
import { useWalletToday } from '@/hooks/wallet/months';
import { makeChange } from '@/hooks/writes';
import { useText } from '@/locales';
import { DeleteButton } from '../form/DeleteButton';
import { EntryTrace } from '../form/EntryTrace';
import { SignedAmountField } from './SignedAmountField';

export default function OpeningBalanceSheet({ close }) {
  const { t } = useText();
  const today = useWalletToday();
  const opening = useOpeningBalance();
  const matchedBefore = useTotal(MATCHED_TOTAL);
  const form = useForm({
    initial: { amount: String(opening?.amount ?? ''), on: opening?.on ?? today },
    async onSubmit({ amount, on }) {
      // Saving what was there must not overwrite what the partner has set meanwhile.
      if (opening && !form.dirty) return {};
      return makeChange('setOpeningBalance', { amount: parseSignedYen(amount), on, matchedBefore });
    },
    onDone({ undo }) {
      if (undo) showUndo(t('wallet.opening.saved'), undo);
      close();
    },
  });
  const remove = opening && (
    <DeleteButton
      kind={opening.kind}
      id={opening.entry.id}
      message={t('wallet.opening.deleted')}
      onDeleted={close}
    />
  );
  return (
    <Sheet title={t('wallet.sorts.opening')} form={form} action={remove}>
      <SignedAmountField
        form={form}
        name="amount"
        label={t('wallet.amount')}
        hint={t('wallet.opening.hint')}
        autoFocus={!opening}
      />
      <DayField label={t('wallet.day')} max={today} {...form.field('on')} />
      {opening && <EntryTrace entry={opening.entry} />}
    </Sheet>
  );
}
