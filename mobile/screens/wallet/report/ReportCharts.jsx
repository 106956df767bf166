/** The report's bars and line. Each shows and speaks its figures, and none leans on colour alone. */
import { formatYen } from '@couple-wallet/core/money';
import { countCharacters, shorten } from '@couple-wallet/core/text';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { Circle, G, Text as SvgText } from 'react-native-svg';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { useChartFrame } from './chartFrame';

const SMALLEST_SCALE = 1000;
const HEADROOM = 1.15;
// The room that a character of the line's amounts takes.
const CHARACTER = 6.4;

// From zero, with room for a label above the highest value and with whole yen on every line.
const scaleFor = (rows) => ({
  min: Math.min(0, ...rows.map(({ amount }) => amount)),
  max: Math.max(SMALLEST_SCALE, ...rows.map(({ amount }) => amount * HEADROOM)),
  nice: true,
});

const clip = (text, max) => (countCharacters(text) > max ? `${shorten(text, max - 1)}…` : text);

/** `payers` are `{name, amount}`. */
export function DepositBars({ payers }) {
  const frame = useChartFrame(payers.map(({ name, amount }) => `${name} ${formatYen(amount)}`));
  // Partners may share a name, so the bars are told apart by position.
  return (
    <BarChart
      {...frame}
      data={payers.map(({ amount }, index) => ({ place: `#${index}`, amount }))}
      xKey="place"
      yKey="amount"
      yDomain={scaleFor(payers)}
      barWidthRatio={0.5}
      barRadius={6}
      labelStrategy="show"
      showValuesOnTopOfBars
      formatXLabel={(place, index) => clip(payers[index].name, 8)}
      formatYLabel={(amount) => formatYen(amount)}
    />
  );
}

/** `trend` is the report's. Its amounts stand at the dots, in place of a scale. */
export function SpendingLine({ trend }) {
  const { formatMonth } = useText();
  const frame = useChartFrame(
    trend.map(({ month, amount }) => `${formatMonth(month)} ${formatYen(amount)}`),
  );
  const { background, text, typography } = frame.theme;
  const widths = trend.map(({ amount }) => formatYen(amount).length * CHARACTER);
  const step = frame.width / (trend.length + 0.5);
  // Where neighbours would touch, the amounts go above the plot, on two lines in turn.
  const crowded = widths.slice(1).some((width, before) => (widths[before] + width) / 2 > step);
  function renderDot({ x, y, color, value, dataIndex }) {
    const half = widths[dataIndex] / 2;
    const label = {
      x: Math.min(Math.max(x, half), frame.width - half),
      y: crowded ? 12 + (dataIndex % 2) * 14 : y - 9,
      fontSize: 11,
      fontFamily: typography.fontFamily,
      textAnchor: 'middle',
    };
    return (
      <G>
        <Circle cx={x} cy={y} r={4} fill={color} />
        <SvgText {...label} stroke={background} strokeWidth={3}>
          {formatYen(value)}
        </SvgText>
        <SvgText {...label} fill={text}>
          {formatYen(value)}
        </SvgText>
      </G>
    );
  }
  return (
    <LineChart
      {...frame}
      data={trend.map(({ month, amount }) => ({ name: formatMonth(month, 'short'), amount }))}
      xKey="name"
      yKey="amount"
      yDomain={scaleFor(trend)}
      area
      showDots
      renderDot={renderDot}
      labelStrategy="show"
      yAxisLabelWidth={16}
      formatYLabel={() => ''}
    />
  );
}

/**
 * Spending by week or by month. The bars lie on their side, which leaves room for whole yen.
 * @param rows `{label, amount, onPress}`
 */
export function SpendingBars({ rows }) {
  const styles = useStyles();
  const most = Math.max(1, ...rows.map(({ amount }) => amount));
  return (
    <View>
      {rows.map(({ label, amount, onPress }) => (
        <Tappable
          key={label}
          label={`${label}, ${formatYen(amount)}`}
          onPress={onPress}
          style={styles.row}
        >
          <View style={styles.words}>
            <Text variant="small">{label}</Text>
            <Text variant="label">{formatYen(amount)}</Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(Math.max(0, amount) * 100) / most}%` }]} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { minHeight: SIZE.target, paddingVertical: SPACE.xs + 2, gap: SPACE.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  bar: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.chart[0] },
}));
