/** The form behind adding and editing a deposit or an expense. */
import { parseYen } from '@couple-wallet/core/money';
import { useState } from 'react';
import { useAccount } from '@/hooks/account';
import { useRecordForm } from '@/hooks/recordForm';
import { readRecord } from '@/hooks/records';
import { saveRecord } from '@/hooks/writes';
import { useWalletToday } from './months';

// Text that is no amount becomes 0, whose refusal says which amounts are taken.
const toRecord = ({ kind, amount, ...fields }) => ({ ...fields, amount: parseYen(amount) || 0 });

/**
 * What useRecordForm returns. `values.kind` is 'expenses' or 'deposits'; a new entry can change it
 * and keep what was typed.
 */
export function useEntryForm({ kind, id, draft, onSaved }) {
  const { user } = useAccount();
  const today = useWalletToday();
  const [opened] = useState(() => readRecord(kind, id));
  return useRecordForm({
    kind,
    id,
    draft,
    defaults: { on: today, payerId: user?.id },
    toTyped: ({ amount, categoryId = null, dateEventId = null, ...fields }) => ({
      ...fields,
      kind,
      amount: String(amount ?? ''),
      categoryId,
      dateEventId,
    }),
    toRecord,
    save: (fields, values) => saveRecord(values.kind, id, fields, { opened }),
    onSaved,
  });
}
