/** The shared balance, over this month's deposits and spending. */
import { formatYen } from '@couple-wallet/core/money';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import { useMonthTotals } from '@/hooks/home';
import { useBalance } from '@/hooks/records';
import { useText } from '@/locales';

const shown = (amount) => (Number.isInteger(amount) ? formatYen(amount) : '…');

function Total({ label, amount, tone }) {
  return (
    <View accessible style={useStyles().total}>
      <Text variant="caption" tone="muted" center>
        {label}
      </Text>
      <Text variant="heading" tone={tone} center>
        {shown(amount)}
      </Text>
    </View>
  );
}

export function BalanceCard() {
  const styles = useStyles();
  const { t } = useText();
  const balance = useBalance();
  const month = useMonthTotals();
  return (
    <Card tint="summary" style={styles.card}>
      <View accessible role="status" aria-busy={balance === null} style={styles.balance}>
        <Text center>{t('home.balance')}</Text>
        <Text testID="balance" variant="figure" tone={balance < 0 ? 'danger' : 'text'} center>
          {shown(balance)}
        </Text>
      </View>
      <View style={styles.totals}>
        <Total label={t('home.deposits')} amount={month?.deposited} tone="positive" />
        <Total label={t('home.spending')} amount={month?.spent} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: SPACE.sm, gap: 0 },
  balance: { paddingTop: SPACE.md, paddingBottom: SPACE.md + 2, gap: 2 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  total: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: SPACE.sm + 2,
    borderRadius: RADIUS.row - 2,
    backgroundColor: colors.background,
  },
}));
