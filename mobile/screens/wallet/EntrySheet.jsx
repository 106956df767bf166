/** Adding or editing a deposit or an expense. A usual expense needs an amount and a category. */
import { addMonthsToDay } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { isImportedHistory } from '@couple-wallet/core/transfer/importedEntries';
import { pairedRepaymentId } from '@couple-wallet/core/wallet/settling';
import { useState } from 'react';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { DayField } from '@/components/DayField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useRecord } from '@/hooks/records';
import { takesCategory, useEntryForm } from '@/hooks/wallet/entryForm';
import { useWalletToday } from '@/hooks/wallet/months';
import { announceSaved, readPassedLimits } from '@/hooks/wallet/savedNotice';
import { useText } from '@/locales';
import { SurpriseLinkNotice } from '../dates/SurpriseNotice';
import { Pair } from './Pair';
import { AmountField } from './form/AmountField';
import { DateLinkField, DateOffers } from './form/DateLink';
import { DeleteButton } from './form/DeleteButton';
import { EntryExtras } from './form/EntryExtras';
import { EntryTrace } from './form/EntryTrace';
import { ShopChips } from './form/ShopChips';
import { CategoryField, NoteField, OwnPocketField, PayerField, TypeField } from './form/fields';

const SORTS = { refund: 'refunds', correction: 'correcting' };

/** The group of `wallet` words for an entry: expenses, deposits, refunds or correcting. */
const sortOf = ({ kind, purpose }) => SORTS[purpose] ?? kind;

function RarerFields({ form, stored }) {
  const sort = sortOf(form.values);
  if (sort === 'correcting') return null;
  const isFiled = takesCategory(form.values);
  return (
    <>
      {isFiled && !(stored && isImportedHistory(stored)) && <OwnPocketField form={form} />}
      <Pair>
        <PayerField form={form} />
        {form.isNew && sort !== 'refunds' && <TypeField form={form} />}
      </Pair>
      {isFiled && <DateLinkField form={form} />}
    </>
  );
}

export default function EntrySheet({ kind: firstKind = 'expenses', id, draft, close }) {
  const { t } = useText();
  const today = useWalletToday();
  const stored = useRecord(firstKind, id);
  const isPaired = Boolean(useRecord('repayments', id && pairedRepaymentId(id)));
  const [passedBefore] = useState(readPassedLimits);
  const form = useEntryForm({ kind: firstKind, id, draft, onSaved });
  const sort = sortOf(form.values);
  const isExpense = sort === 'expenses';
  const isFiled = takesCategory(form.values);

  function onSaved(record) {
    const amount = formatYen(record.amount);
    if (record.deletedAt) return close();
    announceSaved(record, t(`wallet.${sort}.saved`, { amount }), passedBefore);
    return close(record);
  }

  const remove = stored && (
    <DeleteButton
      kind={firstKind}
      id={id}
      message={t(`wallet.${sort}.deleted`, { amount: formatYen(stored.amount) })}
      onDeleted={close}
    />
  );
  const hints = { refunds: 'wallet.refunds.hint', correcting: `wallet.correcting.${firstKind}` };
  return (
    <Sheet
      title={t(`wallet.${sort}.${form.isNew ? 'add' : 'edit'}`)}
      form={form}
      action={remove}
      full={isFiled}
    >
      <AmountField form={form} autoFocus={form.isNew} hint={hints[sort] && t(hints[sort])} />
      {isPaired && <Notice text={t('wallet.owed.paired')} />}
      {stored && <EntryTrace entry={stored} />}
      {stored && <EntryExtras kind={firstKind} entry={stored} form={form} close={close} />}
      <AfterFirstFrame>
        {isExpense && form.isNew && <ShopChips form={form} />}
        {isFiled && <CategoryField form={form} />}
        {isExpense && <DateOffers form={form} />}
        {isExpense && <SurpriseLinkNotice dateEventId={form.values.dateEventId} />}
        <NoteField form={form} placeholder={isExpense ? t('wallet.notePlaceholder') : undefined} />
        <DayField label={t('wallet.day')} max={addMonthsToDay(today, 12)} {...form.field('on')} />
        <RarerFields form={form} stored={stored} />
      </AfterFirstFrame>
    </Sheet>
  );
}
