/** Draws the temperature line over period and fertile bands. */
import { scaleOf, stretchesOf } from '@couple-wallet/core/cycle/chart';
import { sameValue } from '@couple-wallet/core/values';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/components/theme';
import { SIZE } from '@/constants/layout';
import { FONTS } from '@/constants/type';
import { useText } from '@/locales';

const formatYLabel = (degrees) => degrees.toFixed(1);

/** A plus for a positive test, and a short dash for a negative one. */
const testMark = (test, x, y) =>
  ({ positive: `M${x - 4} ${y}h8M${x} ${y - 4}v8`, negative: `M${x - 1.5} ${y}h3` })[test] ?? '';

// The library has only horizontal bands and full-width lines, so these go under its clear plot.
function Underlay({ days, plot, domain: [lowest, highest], width }) {
  const { cycle } = useTheme().colors;
  const step = plot.width / (days.length - 1);
  const span = ({ first, last }) => {
    const x = plot.x + Math.max(0, first - 0.5) * step;
    return { x, width: plot.x + Math.min(days.length - 1, last + 0.5) * step - x };
  };
  const edges = {
    period: { y: plot.y + plot.height - 4, height: 4 },
    fertile: { y: plot.y, height: 2 },
  };
  return (
    <Svg aria-hidden width={width} height={SIZE.chart} style={StyleSheet.absoluteFill}>
      {stretchesOf(days, 'band').map((band) => (
        <G key={band.first}>
          <Rect {...span(band)} y={plot.y} height={plot.height} fill={cycle[`${band.value}Soft`]} />
          <Rect {...span(band)} {...edges[band.value]} fill={cycle[band.value]} />
        </G>
      ))}
      {stretchesOf(days, 'coverLine').map((line) => {
        const { x, width: length } = span(line);
        const y = plot.y + (plot.height * (highest - line.value)) / (highest - lowest);
        return (
          <Line
            key={line.first}
            x1={x}
            x2={x + length}
            y1={y}
            y2={y}
            stroke={cycle.coverLine}
            strokeWidth={1.5}
          />
        );
      })}
      <Path
        d={days
          .map(({ test }, index) => testMark(test, plot.x + index * step, plot.y + 10))
          .join('')}
        stroke={cycle.ovulation}
        strokeWidth={1.6}
      />
    </Svg>
  );
}

// The library's own tap takes a touch as it begins, which stops a browser from scrolling the page.
function TapArea({ days, plot, onChoose }) {
  function chooseNearest({ nativeEvent: { locationX } }) {
    const position = ((locationX - plot.x) / plot.width) * (days.length - 1);
    const distance = (entry) => Math.abs(days.indexOf(entry) - position);
    const measured = days.filter(({ reading }) => reading !== null);
    onChoose(measured.sort((a, b) => distance(a) - distance(b))[0].day);
  }
  return (
    <View
      testID="temperature-chart"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={chooseNearest}
    />
  );
}

/** `days` are from `chartDays`, and `onChoose`, if any, gets the day of the reading nearest to a tap. */
export default function TemperatureChart({ days, width, description, chosenIndex, onChoose }) {
  const { colors } = useTheme();
  const { formatDay } = useText();
  const [plot, setPlot] = useState(null);
  const notePlot = ({ rects }) => {
    const found = rects.find(({ id }) => id === 'plot');
    setPlot((old) => (sameValue(old, found) ? old : found));
  };
  const chart = {
    data: days.map(({ day, reading, disturbed }) => ({
      day,
      counted: disturbed ? null : reading,
      disturbed: disturbed ? reading : null,
    })),
    yDomain: scaleOf(days),
    series: [
      {
        yKey: 'counted',
        color: colors.cycle.temperature,
        strokeWidth: 1.5,
        dot: { radius: 2, fill: 'series', strokeWidth: 0 },
      },
      {
        yKey: 'disturbed',
        color: colors.muted,
        strokeOpacity: 0,
        dot: { radius: 3, fill: colors.background, stroke: 'series', strokeWidth: 1.5 },
      },
    ],
    theme: {
      background: colors.clear,
      plotBackground: colors.clear,
      grid: colors.divider,
      mutedText: colors.muted,
      typography: { fontFamily: FONTS.regular.fontFamily, axisLabelSize: 11 },
    },
    crosshair: { color: colors.muted },
    activeDot: { radius: 5, fill: 'series', stroke: colors.background, strokeWidth: 2 },
    formatXLabel: (day) => formatDay(day, 'numeric'),
  };
  return (
    <View>
      {plot && <Underlay days={days} plot={plot} domain={chart.yDomain} width={width} />}
      <LineChart
        {...chart}
        xKey="day"
        width={width}
        height={SIZE.chart}
        legend={false}
        decimation={false}
        labelStrategy="skip"
        labelMinGap={20}
        showHorizontalGridLines
        formatYLabel={formatYLabel}
        selectedIndex={chosenIndex}
        onLayoutDebug={notePlot}
        accessibilityLabel={description}
      />
      {plot && onChoose && <TapArea days={days} plot={plot} onChoose={onChoose} />}
    </View>
  );
}
