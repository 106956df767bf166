/** The fields that an entry's form shares with that of a recurring entry. */
import { useState } from 'react';
import { ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Select } from '@/components/Select';
import { Stack } from '@/components/Stack';
import { Toggle } from '@/components/Toggle';
import { useCategories } from '@/hooks/wallet/categories';
import { useMemberName, useMembers } from '@/hooks/wallet/members';
import { useText } from '@/locales';

// More chips than this would push the rest of the form out of sight, so the rest go in a list.
const MOST_CHIPS = 12;

/** An archived category is offered only to an entry that already has it. */
export function CategoryField({ form }) {
  const { t, problemText } = useText();
  const { value, error, onChange } = form.field('categoryId');
  const [original] = useState(value);
  const options = useCategories()
    .all.filter(({ id, archived }) => !archived || id === original || id === value)
    .map(({ id, label, icon, tint }) => ({ value: id, label, icon, tint }));
  const isGone = Boolean(value) && !options.some((option) => option.value === value);
  const rest = options.slice(MOST_CHIPS);
  return (
    <Stack gap="sm">
      <ChipGroup
        label={t('wallet.category')}
        hint={options.length === 0 ? t('wallet.noCategories') : undefined}
        error={isGone ? problemText({ code: 'category_gone' }) : error}
        options={options.slice(0, MOST_CHIPS)}
        {...{ value, onChange }}
      />
      {rest.length > 0 && (
        <Select label={t('wallet.moreCategories')} options={rest} {...{ value, onChange }} />
      )}
    </Stack>
  );
}

export function NoteField({ form, placeholder }) {
  const { t } = useText();
  return (
    <Field
      label={t('wallet.note')}
      placeholder={placeholder}
      onSubmit={form.submit}
      {...form.field('note')}
    />
  );
}

export function TypeField({ form }) {
  const { t } = useText();
  const options = [
    { value: 'expenses', label: t('wallet.expense') },
    { value: 'deposits', label: t('wallet.deposit') },
  ];
  return <Select label={t('wallet.type')} options={options} {...form.field('kind')} />;
}

export function PayerField({ form }) {
  const { t } = useText();
  const options = useMembers().map(({ id, displayName }) => ({ value: id, label: displayName }));
  return <Select label={t('wallet.payer')} options={options} {...form.field('payerId')} />;
}

export function OwnPocketField({ form }) {
  const { t } = useText();
  const { purpose, payerId } = form.values;
  const name = useMemberName()(payerId);
  const words = `wallet.pocket.${purpose === 'refund' ? 'refund' : 'expense'}`;
  return (
    <Toggle
      label={t(`${words}.label`)}
      hint={t(`${words}.hint`, { name })}
      {...form.field('ownPocket')}
    />
  );
}
