/** The cycle as a ring: its period and fertile window as arcs, and a dot for today. */
import { lastStartOf } from '@couple-wallet/core/cycle/prediction';
import { daysBetween } from '@couple-wallet/core/days';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useText } from '@/locales';

const SIDE = 108;
const CENTRE = SIDE / 2;
const RADIUS = CENTRE - 9;
const LINE = { fill: 'none', strokeWidth: 9, strokeLinecap: 'round' };

/** It only repeats the status line, so screen readers skip it. */
export function CycleRing({ prediction, cycleDay }) {
  const { colors } = useTheme();
  const { t } = useText();
  // An overdue cycle stretches the ring and stops short of the top, where a new one would begin.
  const days = Math.max(prediction.avgCycleDays, cycleDay * 1.06);
  const dayNumber = (day) => Math.max(1, daysBetween(lastStartOf(prediction), day) + 1);
  const point = (number) => {
    const angle = (2 * Math.PI * (number - 0.5)) / days;
    return [CENTRE + RADIUS * Math.sin(angle), CENTRE - RADIUS * Math.cos(angle)];
  };
  const arc = (first, last) =>
    `M${point(first)} A${RADIUS},${RADIUS} 0 ${last - first > days / 2 ? 1 : 0} 1 ${point(last)}`;
  const [cx, cy] = point(cycleDay);
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIDE} height={SIDE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTRE} cy={CENTRE} r={RADIUS} stroke={colors.background} {...LINE} />
        <Path
          d={arc(dayNumber(prediction.fertileStart), dayNumber(prediction.fertileEnd))}
          stroke={colors.cycle.fertile}
          {...LINE}
        />
        <Path
          d={arc(1, Math.min(days, prediction.currentPeriodDays))}
          stroke={colors.cycle.period}
          {...LINE}
        />
        <Circle
          cx={cx}
          cy={cy}
          r={7}
          fill={colors.background}
          stroke={colors.text}
          strokeWidth={3}
        />
      </Svg>
      <Text variant="title" allowFontScaling={false} style={styles.number}>
        {cycleDay}
      </Text>
      <Text variant="caption" tone="muted" allowFontScaling={false}>
        {t('health.ringDay')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  number: { lineHeight: 28 },
});
