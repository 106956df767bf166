/** The form behind adding and editing a deposit or an expense. */
import { addMonths, monthOf } from '@couple-wallet/core/days';
import { recentShops } from '@couple-wallet/core/wallet/shops';
import { useState } from 'react';
import { useAccount } from '@/hooks/account';
import { useRecordForm } from '@/hooks/recordForm';
import { readRecord, readRecordsBy } from '@/hooks/records';
import { newId, previewChange, saveRecord } from '@/hooks/writes';
import { typedAmount } from './amounts';
import { categoryProblem } from './categories';
import { useWalletToday } from './months';

const MOST_SHOPS = 8;

/** Whether a form's entry is filed under a category: an expense or a refund. */
export const takesCategory = ({ kind, purpose }) =>
  purpose === 'refund' || (kind === 'expenses' && purpose !== 'correction');

/** A form's values as an entry's fields, but its day. Those of another type are left out. */
export function entryFields(values) {
  const { amount, note, payerId, purpose, categoryId, dateEventId, ownPocket } = values;
  return {
    amount: typedAmount(amount),
    note,
    payerId,
    ...(['refund', 'correction'].includes(purpose) && { purpose }),
    ...(takesCategory(values) && { categoryId, dateEventId, ownPocket }),
  };
}

/** Saves a form that may have a category. A missing one is reported along with any other fault. */
export async function saveWithCategory({ kind, id, fields, values, opened }) {
  const problem = takesCategory(values) && categoryProblem(values.categoryId);
  if (!problem) return saveRecord(kind, id, fields, { opened });
  const { problems } = await previewChange('save', { kind, id: id ?? newId(), fields });
  return { problems: [problem, ...problems] };
}

const toRecord = (values) => ({
  ...entryFields(values),
  on: values.on,
  ...(values.purpose === 'refund' && { refundOf: values.refundOf }),
});

/**
 * What useRecordForm returns. `values.kind` is 'expenses' or 'deposits'; a new entry can change it
 * and keep what was typed.
 */
export function useEntryForm({ kind, id, draft, onSaved }) {
  const { user } = useAccount();
  const today = useWalletToday();
  return useRecordForm({
    kind,
    id,
    draft,
    defaults: { on: today, payerId: user?.id },
    toTyped: ({ amount, ...fields }) => ({ ...fields, kind, amount: String(amount ?? '') }),
    toRecord,
    save: (fields, values, opened) =>
      saveWithCategory({ kind: values.kind, id, fields, values, opened }),
    onSaved,
  });
}

/** The shops to offer. They are read once, so that no chip moves under a finger. */
export function useRecentShops() {
  const month = monthOf(useWalletToday());
  const [shops] = useState(() => {
    const months = [addMonths(month, -1), month];
    return recentShops(months.flatMap((each) => readRecordsBy('expenses', 'month', each)))
      .filter(({ categoryId }) => readRecord('categories', categoryId)?.archived === false)
      .slice(0, MOST_SHOPS);
  });
  return shops;
}
