/** What only a saved entry has: its refunds, and ways to repeat it or make it a date. */
import { ruleFor } from '@couple-wallet/core/calendar/choices';
import { addMonthsToDay } from '@couple-wallet/core/days';
import { sumYen } from '@couple-wallet/core/money';
import { isCorrection, isRefund } from '@couple-wallet/core/wallet/totals';
import { Chip, ChipRow } from '@/components/Chip';
import { Stack } from '@/components/Stack';
import { useRecord, useRecordsBy } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useWalletToday } from '@/hooks/wallet/months';
import { useText } from '@/locales';
import { DateFromExpense } from '../../dates/DateFromExpense';
import { EntryRow } from '../EntryRow';

/** The entry's day of the month, the next time that it comes round after the entry and today. */
function nextMonthlyDay(on, today) {
  let months = 1;
  while (addMonthsToDay(on, months) < today) months += 1;
  return addMonthsToDay(on, months);
}

export function EntryExtras({ kind, entry, form, close }) {
  const { t } = useText();
  const today = useWalletToday();
  const refunds = useRecordsBy('deposits', 'refundOf', entry.id);
  const rule = useRecord('recurring', entry.recurringId);
  if (isCorrection(entry) || isRefund(entry)) return null;

  const { id, amount, note, payerId, categoryId, dateEventId, ownPocket } = entry;
  const shared = { note, payerId, categoryId, ownPocket };
  async function addRefund() {
    const left = amount - sumYen(refunds);
    const draft = { ...shared, dateEventId, purpose: 'refund', refundOf: id };
    const saved = await openSheet('entry', {
      kind: 'deposits',
      draft: left > 0 ? { ...draft, amount: left } : draft,
    });
    if (saved && !form.dirty) close();
  }
  const repeat = () =>
    openSheet('recurring', {
      draft: {
        ...shared,
        kind,
        amount,
        firstOn: nextMonthlyDay(entry.on, today),
        // From the entry's own day, so that the 31st does not stay the 28th after February.
        repeat: ruleFor({ kind: 'monthlyByDay' }, { startDay: entry.on }),
      },
    });
  const onMade = (made) => (form.dirty ? form.set({ dateEventId: made }) : close());

  return (
    <Stack gap="sm">
      {refunds.map((refund) => (
        <EntryRow key={refund.id} kind="deposits" entry={refund} />
      ))}
      <ChipRow>
        {kind === 'expenses' && (
          <Chip icon="return-down-back" label={t('wallet.refunds.add')} onPress={addRefund} />
        )}
        <Chip
          icon="repeat"
          label={t(rule ? 'wallet.recurring.edit' : 'wallet.recurring.fromEntry')}
          onPress={rule ? () => openSheet('recurring', { id: rule.id }) : repeat}
        />
        {kind === 'expenses' && <DateFromExpense expense={entry} onMade={onMade} />}
      </ChipRow>
    </Stack>
  );
}
