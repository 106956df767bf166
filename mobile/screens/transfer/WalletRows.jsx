/** The lines of a wallet import's preview: a month with its total, and a row of the file. */
import { formatYen } from '@couple-wallet/core/money';
import { IconButton } from '@/components/Button';
import { tally } from '@/hooks/transfer/walletPreview';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { TickRow } from './TickList';

const REMARKS = { deleted: 'transfer.deletedBefore', similar: 'transfer.wallet.similar' };

/** Ticks a whole month, and opens or closes its rows. */
export function MonthChoice({ month, rows, state: { ticks, tick }, isOpen, onOpen }) {
  const { t, formatMonth } = useText();
  const { count, spent } = tally(rows, ticks);
  const name = formatMonth(month);
  const isWhole = count === rows.length;
  const opener = (
    <IconButton
      label={t('transfer.wallet.rowsOf', { month: name })}
      aria-expanded={isOpen}
      icon={isOpen ? 'chevron-up' : 'chevron-down'}
      onPress={onOpen}
    />
  );
  return (
    <TickRow
      ticked={count > 0 && (isWhole || 'mixed')}
      title={name}
      note={t(isWhole ? 'transfer.wallet.entries' : 'transfer.wallet.someEntries', {
        count: rows.length,
        ticked: count,
      })}
      value={formatYen(spent)}
      trailing={opener}
      onPress={() => tick(rows, () => count === 0)}
    />
  );
}

export function RowChoice({ row, state: { ticks, tick, categories } }) {
  const { t, formatDay } = useText();
  const { kind, purpose, amount, on, note, status, position } = row;
  const category = categories[row.category]?.name;
  const what = purpose !== 'spending' && t(`transfer.wallet.purposes.${purpose ?? 'repayment'}`);
  return (
    <TickRow
      plain
      ticked={ticks[position]}
      title={note || category || what || t('transfer.wallet.noNote')}
      note={joined(formatDay(on), note && category, (note || category) && what)}
      value={formatYen(amount, { signed: kind === 'deposits' })}
      remarks={[REMARKS[status] && t(REMARKS[status])]}
      onPress={() => tick([row], () => !ticks[position])}
    />
  );
}
