/** Each category's amount, share and change on the month before. It is also the pie's legend. */
import { formatYen } from '@couple-wallet/core/money';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { SPACE } from '@/constants/layout';
import { useText } from '@/locales';

// The figures wrap under the name where a narrow screen or large text leaves them no room.
function Line({ name, figures, mark, heading, label }) {
  const styles = useStyles();
  const look = heading
    ? { role: 'columnheader', variant: 'caption', tone: 'muted' }
    : { role: 'cell', variant: 'small' };
  const [amount, share, change] = figures;
  return (
    <View role="row" accessible aria-label={label} style={styles.line}>
      <View role={look.role} style={styles.name}>
        {mark && <View style={[styles.mark, { backgroundColor: mark }]} />}
        <Text variant={look.variant} tone={look.tone} style={styles.words}>
          {name}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text {...look} variant={heading ? 'caption' : 'label'} style={styles.yen}>
          {amount}
        </Text>
        <Text {...look} style={styles.share}>
          {share}
        </Text>
        <Text {...look} tone="muted" style={styles.yen}>
          {change}
        </Text>
      </View>
    </View>
  );
}

/** `rows` are the report's categories, each with its `label` and `color`. */
export function ReportTable({ rows }) {
  const { t } = useText();
  const headings = ['wallet.amount', 'wallet.report.share', 'wallet.report.change'];
  return (
    <View role="table" aria-label={t('wallet.report.byCategory')}>
      <Line heading name={t('wallet.category')} figures={headings.map((key) => t(key))} />
      {rows.map(({ categoryId, label, color, percent, ...row }) => {
        const amount = formatYen(row.amount);
        const change = formatYen(row.change, { signed: true });
        return (
          <Line
            key={categoryId}
            name={label}
            mark={color}
            figures={[amount, `${percent}%`, change]}
            label={t('wallet.report.spokenRow', { label, amount, percent, change })}
          />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => {
  const figure = { textAlign: 'right', fontVariant: ['tabular-nums'] };
  return {
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      paddingVertical: SPACE.sm + 2,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    name: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
    },
    mark: { width: 12, height: 12, borderRadius: 6 },
    words: { flexShrink: 1 },
    figures: {
      marginLeft: 'auto',
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: SPACE.xs + 2,
    },
    yen: { ...figure, minWidth: 72 },
    share: { ...figure, minWidth: 40 },
  };
});
