/** Changing the couple's categories. */
import { Problem } from '@couple-wallet/core/problem';
import { foldForSearch } from '@couple-wallet/core/text';
import { useState } from 'react';
import { useRecordForm } from '@/hooks/recordForm';
import { readRecord } from '@/hooks/records';
import { tellIfRefused } from '@/hooks/toasts';
import { categoryLabel, useCategories } from '@/hooks/wallet/categories';
import { saveRecord } from '@/hooks/writes';
import { useText } from '@/locales';

/** Hides a category from new entries, or brings it back. */
export const setArchived = (id, archived) =>
  saveRecord('categories', id, { archived }).then(tellIfRefused);

/** A category's form. A default opens with its translated name, which is saved only if changed. */
export function useCategoryForm({ id, draft, onSaved }) {
  const { t } = useText();
  const { all } = useCategories();
  const [opened] = useState(() => readRecord('categories', id));
  const isTaken = (name) =>
    all.some(
      (other) => other.id !== id && foldForSearch(other.label) === foldForSearch(name.trim()),
    );
  return useRecordForm({
    kind: 'categories',
    id,
    draft,
    defaults: { name: '', sortOrder: (all.at(-1)?.sortOrder ?? 0) + 1 },
    toTyped: (fields) => ({
      ...fields,
      name: opened ? categoryLabel({ ...opened, ...fields }, t) : fields.name,
    }),
    save(fields) {
      if (fields.name && isTaken(fields.name)) {
        throw new Problem('category_exists', 'name is taken', { field: 'name' });
      }
      return saveRecord('categories', id, fields, { opened });
    },
    onSaved,
  });
}
