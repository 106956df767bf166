/** The form behind adding and editing a deposit or an expense. */
import { parseYen } from '@couple-wallet/core/money';
import { useState } from 'react';
import { useAccount } from '@/hooks/account';
import { editsToLink } from '@/hooks/dates/linking';
import { useRecordForm } from '@/hooks/recordForm';
import { readRecord } from '@/hooks/records';
import { saveRecords } from '@/hooks/writes';
import { useWalletToday } from './months';

// Text that is no amount becomes 0, whose refusal says which amounts are taken.
const toRecord = ({ kind, amount, ...fields }) => ({
  ...fields,
  amount: parseYen(amount) || 0,
});

/**
 * What useRecordForm returns. `values.kind` is 'expenses' or 'deposits'; a new entry can change it
 * and keep what was typed.
 */
export function useEntryForm({ kind, id, draft, onSaved }) {
  const { user } = useAccount();
  const today = useWalletToday();
  const [opened] = useState(() => readRecord(kind, id));

  async function save(fields, values) {
    const link = values.kind === 'expenses' ? editsToLink(fields.dateEventId) : [];
    const entry = { kind: values.kind, id, values: fields, opened };
    const { records, problems } = await saveRecords([...link, entry]);
    return { record: records?.at(-1), problems };
  }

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
    save,
    onSaved,
  });
}
