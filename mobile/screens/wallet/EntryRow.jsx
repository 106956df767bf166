/** A deposit, an expense or a repayment in a list. It leads with its note, which is the shop. */
import { formatYen } from '@couple-wallet/core/money';
import { isImportOffset } from '@couple-wallet/core/transfer/importedEntries';
import { payerOf } from '@couple-wallet/core/wallet/entries';
import { balanceChangeOf, isCorrection } from '@couple-wallet/core/wallet/totals';
import { Row } from '@/components/Row';
import { openSheet } from '@/hooks/sheets';
import { useEntryLook } from '@/hooks/wallet/looks';
import { useMemberName } from '@/hooks/wallet/members';
import { useWalletToday } from '@/hooks/wallet/months';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';

function openEditor(kind, entry) {
  if (kind === 'repayments') return openSheet('repayment', { id: entry.id });
  if (entry.corrects === 'opening') return openSheet('openingBalance');
  if (isImportOffset(entry)) return openSheet('walletImport');
  return openSheet('entry', { kind, id: entry.id });
}

/** A row's icon, tint, title and amount, for an entry or a recurring one. `label` is its sort. */
export function useEntryRowParts(kind, entry) {
  const { label, icon, tint } = useEntryLook()(kind, entry);
  const shop = entry.note.trim();
  const signed = kind === 'deposits' || isCorrection(entry);
  return {
    icon,
    tint,
    title: shop || label,
    label: shop && label,
    value: formatYen(signed ? balanceChangeOf(kind, entry) : entry.amount, { signed }),
    valueTone: kind === 'deposits' ? 'positive' : 'text',
  };
}

/**
 * Tapping it opens the editor. Other props go to the Row, and can replace that.
 * @param underDay leaves out the day, for a list whose headings give it
 */
export function EntryRow({ kind, entry, underDay, ...props }) {
  const { t, nameDay } = useText();
  const today = useWalletToday();
  const nameOf = useMemberName();
  const { label, ...parts } = useEntryRowParts(kind, entry);
  const payer = !isCorrection(entry) && nameOf(payerOf(entry));
  const ahead = entry.on > today && t('wallet.ahead');
  return (
    <Row
      {...parts}
      note={joined(
        label,
        payer,
        entry.ownPocket && t('wallet.ownPocket'),
        entry.recurringId && t('wallet.recurring.title'),
      )}
      detail={joined(ahead, !underDay && nameDay(entry.on, today))}
      onPress={() => openEditor(kind, entry)}
      {...props}
    />
  );
}
