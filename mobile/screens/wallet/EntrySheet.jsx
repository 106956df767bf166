/** Adding or editing a deposit or an expense. A usual expense needs an amount and a category. */
import { addMonthsToDay } from '@couple-wallet/core/days';
import { formatYen } from '@couple-wallet/core/money';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { DayField } from '@/components/DayField';
import { Field } from '@/components/Field';
import { Select } from '@/components/Select';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { showProblem, showToast, showUndo } from '@/hooks/toasts';
import { useCategories } from '@/hooks/wallet/categories';
import { useEntryForm } from '@/hooks/wallet/entryForm';
import { useMembers } from '@/hooks/wallet/members';
import { useWalletToday } from '@/hooks/wallet/months';
import { deleteRecord } from '@/hooks/writes';
import { useText } from '@/locales';
import { DateLinkField, DateOffers } from './DateLink';

// More chips than this would push the rest of the form out of sight.
const MOST_CHIPS = 9;
const PICKER_WIDTH = 128;

// An archived category is offered only to an entry that already has it.
function CategoryField(field) {
  const { t } = useText();
  const [original] = useState(field.value);
  const options = useCategories()
    .all.filter(({ id, archived }) => !archived || id === original || id === field.value)
    .map(({ id, label, icon }) => ({ value: id, label, icon }));
  const Control = options.length > MOST_CHIPS ? Select : ChipGroup;
  return (
    <Control
      label={t('wallet.category')}
      hint={options.length === 0 ? t('wallet.noCategories') : undefined}
      options={options}
      {...field}
    />
  );
}

export default function EntrySheet({ kind: firstKind = 'expenses', id, draft, close }) {
  const { t } = useText();
  const today = useWalletToday();
  const members = useMembers();
  const form = useEntryForm({ kind: firstKind, id, draft, onSaved });
  const { kind } = form.values;
  // With large text, each of the two pickers takes a line of its own.
  const half = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: PICKER_WIDTH * useWindowDimensions().fontScale,
  };

  function onSaved(record) {
    showToast(t(`wallet.${kind}.saved`, { amount: formatYen(record.amount) }));
    close(record);
  }

  const remove = () =>
    deleteRecord(kind, id).then((undo) => {
      showUndo(t(`wallet.${kind}.deleted`), undo);
      close();
    }, showProblem);

  return (
    <Sheet
      title={t(`wallet.${kind}.${form.isNew ? 'add' : 'edit'}`)}
      form={form}
      action={
        !form.isNew && (
          <IconButton
            label={t('common.delete')}
            icon="trash-outline"
            tone="danger"
            onPress={remove}
          />
        )
      }
    >
      <Stack row wrap style={styles.pair}>
        {form.isNew && (
          <Select
            label={t('wallet.type')}
            options={[
              { value: 'expenses', label: t('wallet.expense') },
              { value: 'deposits', label: t('wallet.deposit') },
            ]}
            style={half}
            {...form.field('kind')}
          />
        )}
        <Select
          label={t('wallet.payer')}
          options={members.map((member) => ({ value: member.id, label: member.displayName }))}
          style={half}
          {...form.field('payerId')}
        />
      </Stack>
      <Field
        label={t('wallet.amount')}
        prefix="¥"
        large
        inputMode="numeric"
        autoFocus={form.isNew}
        onSubmit={form.submit}
        {...form.field('amount')}
      />
      {kind === 'expenses' && <CategoryField {...form.field('categoryId')} />}
      {kind === 'expenses' && <DateOffers form={form} />}
      <DayField label={t('wallet.day')} max={addMonthsToDay(today, 12)} {...form.field('on')} />
      <Field label={t('wallet.note')} onSubmit={form.submit} {...form.field('note')} />
      {kind === 'expenses' && <DateLinkField form={form} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
