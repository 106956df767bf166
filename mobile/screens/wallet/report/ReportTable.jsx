/** Each category's amount, share and change on the period before. A row opens its entries. */
import { formatYen } from '@couple-wallet/core/money';
import { View, useWindowDimensions } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { useContentWidth } from './chartFrame';

// The room that a figure's character takes, at the usual text size.
const CHARACTER = 9;
const NARROWEST_FIGURE = 6 * CHARACTER;
const NARROWEST_NAME = 120;

/**
 * One layout for every row, from the longest figure of each column, so that columns line up.
 * Where that leaves a name too little room, all the names go above their figures.
 */
function useLayout(figures) {
  const { fontScale } = useWindowDimensions();
  const widths = [0, 1, 2].map(
    (column) =>
      Math.max(
        NARROWEST_FIGURE,
        ...figures.map((row) => row[column].length * CHARACTER + SPACE.xs),
      ) * fontScale,
  );
  const left = useContentWidth() - widths.reduce((sum, width) => sum + width);
  return { widths, stacked: left < NARROWEST_NAME * fontScale };
}

function Line({ name, figures, color, layout: { widths, stacked }, onPress, ...spoken }) {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  const look = onPress
    ? { role: 'cell', variant: 'small' }
    : { role: 'columnheader', variant: 'caption', tone: 'muted' };
  const emphasis = onPress ? [{ variant: 'label' }, {}, { tone: 'muted' }] : [];
  return (
    <Frame
      role="row"
      accessible
      style={[styles.line, onPress && styles.target, !stacked && styles.beside]}
      {...(onPress && { onPress })}
      {...spoken}
    >
      <View role={look.role} style={[styles.name, !stacked && styles.grow]}>
        {color && <View style={[styles.mark, { backgroundColor: color }]} />}
        <Text variant={look.variant} tone={look.tone} style={styles.grow}>
          {name}
        </Text>
      </View>
      <View style={styles.figures}>
        {figures.map((figure, column) => (
          <Text
            key={column}
            {...look}
            {...emphasis[column]}
            style={[styles.figure, { minWidth: widths[column] }]}
          >
            {figure}
          </Text>
        ))}
      </View>
    </Frame>
  );
}

/**
 * @param rows the report's categories, each with its `label` and `color`
 * @param words the key of the period's words, for a month or a year
 */
export function ReportTable({ rows, words, onOpen }) {
  const { t } = useText();
  const headings = ['wallet.amount', 'wallet.report.share', `${words}.change`].map((key) => t(key));
  const figures = rows.map(({ amount, percent, change }) => [
    formatYen(amount),
    amount < 0 ? '–' : `${percent}%`,
    formatYen(change, { signed: true }),
  ]);
  const layout = useLayout(figures);
  return (
    <View role="table" aria-label={t('wallet.report.byCategory')}>
      <Line name={t('wallet.category')} figures={headings} layout={layout} />
      {rows.map((row, index) => {
        const { categoryId, label, color, percent } = row;
        const [amount, , change] = figures[index];
        return (
          <Line
            key={categoryId}
            name={label}
            figures={figures[index]}
            {...{ color, layout }}
            label={t(`${words}.spokenRow`, { label, amount, percent, change })}
            accessibilityHint={t('wallet.report.opens')}
            onPress={() => onOpen(row)}
          />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  target: { minHeight: SIZE.target },
  beside: { flexDirection: 'row', alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grow: { flex: 1, minWidth: 0 },
  mark: { width: 12, height: 12, borderRadius: 6 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
