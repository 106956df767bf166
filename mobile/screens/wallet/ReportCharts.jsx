/** The report's three charts. Each speaks its figures, and none leans on colour alone. */
import { formatYen } from '@couple-wallet/core/money';
import { countCharacters, shorten } from '@couple-wallet/core/text';
import { useWindowDimensions } from 'react-native';
import { BarChart, LineChart, PieChart } from 'react-native-chart-kit/v2';
import { useTheme } from '@/components/theme';
import { SIZE, SPACE } from '@/constants/layout';
import { FONTS } from '@/constants/type';
import { useText } from '@/locales';

const SMALLEST_SCALE = 1000;
const HEADROOM = 1.12;

// From zero, with room for a label above the highest value and with whole yen on every line.
const scaleFor = (rows) => ({
  min: 0,
  max: Math.max(SMALLEST_SCALE, ...rows.map(({ amount }) => amount * HEADROOM)),
  nice: true,
});

// The width comes from the window, so that a chart is drawn in the sheet's first frame.
function useFrame(spoken) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return {
    width: Math.min(width, SIZE.column) - 2 * SPACE.xl,
    height: SIZE.chart,
    accessibilityLabel: spoken.join('; '),
    theme: {
      background: colors.sheet,
      plotBackground: colors.sheet,
      grid: colors.divider,
      axis: colors.divider,
      text: colors.text,
      mutedText: colors.muted,
      series: colors.chart,
      typography: { fontFamily: FONTS.regular.fontFamily, axisLabelSize: 12 },
    },
  };
}

const clip = (text, max) => (countCharacters(text) > max ? `${shorten(text, max - 1)}…` : text);

/** `rows` are `{label, color, amount, percent}`. */
export function CategoryPie({ rows }) {
  const frame = useFrame(rows.map(({ label, percent }) => `${label} ${percent}%`));
  return (
    <PieChart
      {...frame}
      data={rows}
      valueKey="amount"
      labelKey="label"
      colorKey="color"
      legend={false}
      sliceSeparator={{ visible: rows.length > 1, color: frame.theme.background, width: 2 }}
      arcLabels={{
        visible: true,
        fontSize: 13,
        minPercentage: 0.04,
        reservedWidth: 44,
        formatLabel: ({ index }) => `${rows[index].percent}%`,
      }}
    />
  );
}

/** `payers` are `{name, amount}`. */
export function DepositBars({ payers }) {
  const frame = useFrame(payers.map(({ name, amount }) => `${name} ${formatYen(amount)}`));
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

/** `trend` is the report's. */
export function SpendingLine({ trend }) {
  const { formatMonth } = useText();
  const frame = useFrame(
    trend.map(({ month, amount }) => `${formatMonth(month)} ${formatYen(amount)}`),
  );
  return (
    <LineChart
      {...frame}
      data={trend.map(({ month, amount }) => ({ name: formatMonth(month, 'short'), amount }))}
      xKey="name"
      yKey="amount"
      yDomain={scaleFor(trend)}
      area
      showDots
      showHorizontalGridLines
      labelStrategy="show"
      formatYLabel={(amount) => formatYen(amount)}
    />
  );
}
