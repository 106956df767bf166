/** The shared balance, over this month's deposits and spending. */
import { formatYen } from '@couple-wallet/core/money';
import { WHOLE_MONTH } from '@couple-wallet/core/wallet/limits';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import { useMonthTotals } from '@/hooks/home';
import { useBalance } from '@/hooks/records';
import { useLimits } from '@/hooks/wallet/limits';
import { useText } from '@/locales';
import { AheadNote } from '../wallet/Sums';
import { limitText } from '../wallet/wording';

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

function MonthLimit() {
  const styles = useStyles();
  const text = useText();
  const limit = useLimits().find(({ id }) => id === WHOLE_MONTH);
  if (!limit) return null;
  return (
    <Text variant="small" center style={styles.limit}>
      {text.t('home.limit', { standing: limitText(limit, text) })}
    </Text>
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
        {month && <AheadNote />}
      </View>
      <View style={styles.totals}>
        <Total label={t('home.deposits')} amount={month?.paidIn} tone="positive" />
        <Total label={t('home.spending')} amount={month?.spent} />
      </View>
      {month && <MonthLimit />}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: SPACE.sm, gap: 0 },
  balance: { paddingTop: SPACE.md, paddingBottom: SPACE.md + 2, gap: 2 },
  limit: { paddingTop: SPACE.sm, paddingBottom: 2 },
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
