/** A deposit or an expense in a list. */
import { formatYen } from '@couple-wallet/core/money';
import { memo } from 'react';
import { Row } from '@/components/Row';
import { openSheet } from '@/hooks/sheets';
import { useCategories } from '@/hooks/wallet/categories';
import { useMemberName } from '@/hooks/wallet/members';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';

/** Tapping it opens the editor. Other props go to the Row, and can replace that. */
export const EntryRow = memo(function EntryRow({ kind, entry, ...props }) {
  const { t, formatDay } = useText();
  const categories = useCategories();
  const nameOf = useMemberName();
  const isDeposit = kind === 'deposits';
  const { label, icon, tint } = isDeposit
    ? { label: t('wallet.deposit'), icon: 'wallet', tint: 'green' }
    : categories.find(entry.categoryId);
  return (
    <Row
      {...{ icon, tint }}
      title={label}
      note={joined(nameOf(entry.payerId), entry.note)}
      value={formatYen(entry.amount, { signed: isDeposit })}
      valueTone={isDeposit ? 'positive' : 'text'}
      detail={formatDay(entry.on, 'weekday')}
      onPress={() => openSheet('entry', { kind, id: entry.id })}
      {...props}
    />
  );
});
