/** The couple's categories: those in use, then the archived. */
import { Button, IconButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { setArchived } from '@/hooks/settings/categories';
import { openSheet } from '@/hooks/sheets';
import { useCategories } from '@/hooks/wallet/categories';
import { useText } from '@/locales';

function CategoryList({ categories }) {
  const { t } = useText();
  return (
    <Stack gap="sm">
      {categories.map(({ id, label, icon, tint, archived }) => (
        <Row
          key={id}
          {...{ icon, tint }}
          title={label}
          onPress={() => openSheet('category', { id })}
          trailing={
            <IconButton
              label={t(`settings.categories.${archived ? 'restore' : 'archive'}`, { name: label })}
              icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
              tone="link"
              singleTap
              onPress={() => setArchived({ id, label }, !archived)}
            />
          }
        />
      ))}
    </Stack>
  );
}

export default function CategoriesSheet() {
  const { t } = useText();
  const { all, active } = useCategories();
  const archived = all.filter((category) => category.archived);
  const add = (
    <Button label={t('settings.categories.add')} icon="add" onPress={() => openSheet('category')} />
  );
  return (
    <Sheet title={t('settings.categories.title')} full footer={add}>
      <Text variant="small" tone="muted">
        {t('settings.categories.hint')}
      </Text>
      <CategoryList categories={active} />
      {archived.length > 0 && (
        <>
          <SectionHeading title={t('settings.categories.archived')} />
          <CategoryList categories={archived} />
        </>
      )}
    </Sheet>
  );
}
