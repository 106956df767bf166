/** Changing the couple's categories. */
import { Problem } from '@couple-wallet/core/problem';
import { findCategoryNamed } from '@couple-wallet/core/wallet/categories';
import { useState } from 'react';
import { useRecordForm } from '@/hooks/recordForm';
import { readRecord, useRecordsBy } from '@/hooks/records';
import { showProblem, showUndo } from '@/hooks/toasts';
import { categoryLabel, useCategories } from '@/hooks/wallet/categories';
import { changeOrThrow, saveRecord } from '@/hooks/writes';
import { getText, useText } from '@/locales';

/** Hides a category from new entries, or brings it back, and offers Undo. */
export function setArchived({ id, label }, archived) {
  const text = getText().t(`wallet.categories.${archived ? 'archived' : 'restored'}`, {
    name: label,
  });
  return changeOrThrow('save', { kind: 'categories', id, fields: { archived } }).then(
    ({ undo }) => showUndo(text, undo),
    showProblem,
  );
}

/** How many expenses, refunds and recurring entries are filed under a category. */
export const useCategoryUses = (id) =>
  useRecordsBy('expenses', 'categoryId', id).length +
  useRecordsBy('deposits', 'categoryId', id).length +
  useRecordsBy('recurring', 'categoryId', id).length;

/** A category's form. A default opens with its translated name, which is saved only if changed. */
export function useCategoryForm({ id, draft, onSaved }) {
  const { t } = useText();
  const { all } = useCategories();
  const [opened] = useState(() => readRecord('categories', id));
  const others = all.filter((other) => other.id !== id);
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
      if (fields.name && findCategoryNamed(others, fields.name)) {
        throw new Problem('category_exists', 'name is taken', { field: 'name' });
      }
      return saveRecord('categories', id, fields, { opened });
    },
    onSaved,
  });
}
