/** What a list of entries adds up to, and how much of the balance is dated ahead. */
import { formatYen } from '@couple-wallet/core/money';
import { balanceOf } from '@couple-wallet/core/wallet/totals';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useEntriesAhead } from '@/hooks/wallet/months';
import { useText } from '@/locales';

function Sum({ label, value }) {
  return (
    <Stack gap="xs" row wrap accessible>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Stack>
  );
}

/** `sums` are what `summarise` gives. With `sparse`, a pay-in sum of nothing is left out. */
export function Sums({ sums: { paidIn, spent, corrected }, sparse, children }) {
  const { t } = useText();
  return (
    <Stack row wrap gap="sm" style={styles.line}>
      {children}
      {(paidIn > 0 || !sparse) && <Sum label={t('wallet.paidIn')} value={formatYen(paidIn)} />}
      <Sum label={t('wallet.spent')} value={formatYen(spent)} />
      {corrected !== 0 && (
        <Sum label={t('wallet.corrections')} value={formatYen(corrected, { signed: true })} />
      )}
    </Stack>
  );
}

/** A line under the balance, if entries dated ahead are part of it. */
export function AheadNote() {
  const { t } = useText();
  const ahead = useEntriesAhead();
  if (ahead.deposits.length + ahead.expenses.length === 0) return null;
  return (
    <Text variant="caption" center>
      {t('wallet.balanceAhead', { amount: formatYen(balanceOf(ahead), { signed: true }) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', paddingHorizontal: SPACE.xs },
});
