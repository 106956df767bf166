/** The pie of categories. Names stand beside it as real text, so long and Japanese ones fit too. */
import { sumYen } from '@couple-wallet/core/money';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-chart-kit/v2';
import Svg, { Polyline } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useChartFrame } from './chartFrame';

const NAME_WIDTH = 84;
const NAME_HEIGHT = 18;
const NAME_GAP = 12;
// A name's line leaves the pie by this much before it turns.
const ELBOW = 6;
const LARGEST = 200;
// The library leaves this much around the pie.
const MARGIN = 7;
// Thinner slices are named only in the table.
const LEAST_PERCENT = 2;

/** Each named slice with the point on a unit circle at its middle, clockwise from the top. */
function middlesOf(rows) {
  const total = sumYen(rows);
  return rows
    .map((row, index) => {
      const turn = (sumYen(rows.slice(0, index)) + row.amount / 2) / total;
      return { ...row, x: Math.sin(turn * 2 * Math.PI), y: -Math.cos(turn * 2 * Math.PI) };
    })
    .filter(({ percent }) => percent >= LEAST_PERCENT);
}

/** Gives each of one side's names a `top` level with its slice, or as near as the others allow. */
function spread(slices, radius, height) {
  let free = 0;
  return [...slices]
    .sort((a, b) => a.y - b.y)
    .map((slice, index) => {
      const level = height / 2 + slice.y * (radius + ELBOW) - NAME_HEIGHT / 2;
      const top = Math.min(Math.max(level, free), height - (slices.length - index) * NAME_HEIGHT);
      free = top + NAME_HEIGHT;
      return { ...slice, top };
    });
}

/** `rows` are `{categoryId, label, color, amount, percent}`, each above zero. */
export function CategoryPie({ rows }) {
  const frame = useChartFrame(rows.map(({ label, percent }) => `${label} ${percent}%`));
  const { width } = frame;
  const size = Math.max(120, Math.min(LARGEST, width - 2 * (NAME_WIDTH + NAME_GAP - MARGIN)));
  const radius = size / 2 - MARGIN;
  const middles = middlesOf(rows);
  const sides = [middles.filter(({ x }) => x < 0), middles.filter(({ x }) => x >= 0)];
  const height = Math.max(
    size + NAME_HEIGHT + ELBOW,
    ...sides.map((side) => side.length * NAME_HEIGHT),
  );
  const names = sides.flatMap((side) => spread(side, radius, height));
  const room = width / 2 - radius - NAME_GAP;
  return (
    <View style={[styles.frame, { width, height }]}>
      <PieChart
        {...frame}
        width={size}
        height={size}
        data={rows}
        valueKey="amount"
        labelKey="label"
        colorKey="color"
        legend={false}
        sliceSeparator={{ visible: rows.length > 1, color: frame.theme.background, width: 2 }}
      />
      <View aria-hidden style={styles.names}>
        <Svg width={width} height={height}>
          {names.map(({ categoryId, color, x, y, top }) => (
            <Polyline
              key={categoryId}
              points={[
                ...[radius, radius + ELBOW].flatMap((out) => [
                  width / 2 + x * out,
                  height / 2 + y * out,
                ]),
                ...[x < 0 ? room + 3 : width - room - 3, top + NAME_HEIGHT / 2],
              ].join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
        {names.map(({ categoryId, label, x, top }) => (
          <View key={categoryId} style={[x < 0 ? styles.left : styles.right, { top, width: room }]}>
            <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.name}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  names: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  left: { position: 'absolute', left: 0, alignItems: 'flex-end' },
  right: { position: 'absolute', right: 0, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
});
