/** Adds, renames or archives one of her own signs. Closes with its id. */
import { signNamed } from '@couple-wallet/core/cycle/signs';
import { Problem } from '@couple-wallet/core/problem';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { addSign } from '@/hooks/health/signs';
import { useRecordForm } from '@/hooks/recordForm';
import { useRecords } from '@/hooks/records';
import { saveRecord } from '@/hooks/writes';
import { useText } from '@/locales';

const SUGGESTIONS = ['medicine', 'pill', 'discharge', 'acne'];

export default function OwnSignSheet({ id, draft, close }) {
  const { t } = useText();
  const { linked, user, partner } = useAccount();
  const signs = useRecords('signs');
  const isNew = !signs.some((sign) => sign.id === id);
  function save(fields, { name }) {
    if (isNew) return addSign(name);
    const others = signs.filter((sign) => sign.id !== id);
    return 'name' in fields && signNamed(others, name)
      ? { problems: [new Problem('sign_exists', 'name is taken', { field: 'name' })] }
      : saveRecord('signs', id, fields);
  }
  const form = useRecordForm({
    kind: 'signs',
    id,
    defaults: { name: '' },
    draft,
    save,
    onSaved: (sign) => close(sign.id),
  });
  const suggestions = SUGGESTIONS.map((key) => t(`health.ownSigns.suggestions.${key}`));
  return (
    <Sheet title={t(id ? 'health.ownSigns.edit' : 'health.ownSigns.add')} form={form}>
      <Field
        {...form.field('name')}
        autoFocus={!id}
        label={t('health.ownSigns.name')}
        hint={linked && user.isTracker && t('health.ownSigns.seen', { name: partner.displayName })}
        onSubmit={form.submit}
      />
      {isNew ? (
        <ChipRow>
          {suggestions
            .filter((name) => !signNamed(signs, name))
            .map((name) => (
              <Chip key={name} label={name} onPress={() => form.set({ name })} />
            ))}
        </ChipRow>
      ) : (
        <Toggle
          {...form.field('archived')}
          label={t('health.ownSigns.archived')}
          hint={t('health.ownSigns.archivedHint')}
        />
      )}
    </Sheet>
  );
}
