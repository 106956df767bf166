/** Adding or renaming a category, and deleting one that nothing uses. */
import { isFallbackCategory } from '@couple-wallet/core/wallet/categories';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useRecord } from '@/hooks/records';
import { useCategoryForm, useCategoryUses } from '@/hooks/settings/categories';
import { showProblem, showUndo } from '@/hooks/toasts';
import { deleteRecord } from '@/hooks/writes';
import { useText } from '@/locales';

const ICONS = [
  ...['pricetag', 'restaurant', 'train', 'film', 'basket', 'heart'],
  ...['home', 'airplane', 'gift', 'medkit', 'shirt', 'paw'],
];

function Removal({ category, onDeleted }) {
  const { t } = useText();
  const count = useCategoryUses(category.id);
  if (count > 0 || isFallbackCategory(category)) {
    return (
      <Text variant="small" tone="muted">
        {t(count > 0 ? 'wallet.categories.inUse' : 'settings.categories.fallback', { count })}
      </Text>
    );
  }
  const remove = () =>
    deleteRecord('categories', category.id).then((undo) => {
      showUndo(t('settings.categories.deleted'), undo);
      onDeleted();
    }, showProblem);
  return <Button label={t('settings.categories.delete')} variant="danger" onPress={remove} />;
}

export default function CategorySheet({ id, draft, close }) {
  const { t } = useText();
  const category = useRecord('categories', id);
  const form = useCategoryForm({ id, draft, onSaved: close });
  return (
    <Sheet title={t(`settings.categories.${form.isNew ? 'add' : 'edit'}`)} form={form}>
      <Field
        label={t('settings.name')}
        autoFocus={form.isNew}
        onSubmit={form.submit}
        {...form.field('name')}
      />
      <ChipGroup
        label={t('settings.categories.icon')}
        options={ICONS.map((icon) => ({
          value: icon,
          icon,
          label: t(`settings.categories.icons.${icon}`),
        }))}
        {...form.field('icon')}
      />
      {category && <Removal category={category} onDeleted={close} />}
    </Sheet>
  );
}
