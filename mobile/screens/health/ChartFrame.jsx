/** The place of a temperature chart, which loads later than the screen around it, and its key. */
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { lazyView } from '@/components/lazyView';
import { makeStyles } from '@/components/theme';
import { SIZE } from '@/constants/layout';
import { useText } from '@/locales';
import { formatTemperature } from './wording';

const TemperatureChart = lazyView(() => import('./TemperatureChart'), null);

function describeChart({ t, formatDay }, days) {
  const measured = days.filter(({ reading }) => reading !== null);
  if (measured.length === 0) return t('health.chart.empty');
  const readings = measured.map(({ reading }) => reading);
  const latest = measured.at(-1);
  return t('health.chart.spoken', {
    count: measured.length,
    lowest: formatTemperature(Math.min(...readings)),
    highest: formatTemperature(Math.max(...readings)),
    latest: formatTemperature(latest.reading),
    day: formatDay(latest.day),
  });
}

/** Takes the chart's own props, but for its width and description. */
export function ChartFrame(props) {
  const styles = useStyles();
  const words = useText();
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="temperature-frame"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth((old) => nativeEvent.layout.width || old)}
    >
      {width > 0 && (
        <TemperatureChart {...props} width={width} description={describeChart(words, props.days)} />
      )}
    </View>
  );
}

/** The marks that these days have, each with its name. */
export function ChartKey({ days }) {
  const styles = useStyles();
  const { t } = useText();
  const shown = {
    period: days.some(({ band }) => band === 'period'),
    fertile: days.some(({ band }) => band === 'fertile'),
    coverLine: days.some(({ coverLine }) => coverLine),
    test: days.some(({ test }) => test === 'positive'),
    disturbed: days.some(({ disturbed }) => disturbed),
  };
  return (
    <View style={styles.key}>
      {Object.keys(shown)
        .filter((name) => shown[name])
        .map((name) => (
          <Stack key={name} row gap="xs">
            {name === 'test' ? (
              <Icon name="add" size={14} color={styles.test.color} />
            ) : (
              <View style={styles[name]} />
            )}
            <Text variant="caption" tone="muted">
              {t(`health.chart.${name}`)}
            </Text>
          </Stack>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ cycle, muted }) => ({
  chart: { height: SIZE.chart },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  period: {
    width: 12,
    height: 14,
    backgroundColor: cycle.periodSoft,
    borderBottomWidth: 4,
    borderColor: cycle.period,
  },
  fertile: {
    width: 12,
    height: 14,
    backgroundColor: cycle.fertileSoft,
    borderTopWidth: 2,
    borderColor: cycle.fertile,
  },
  test: { color: cycle.ovulation },
  coverLine: { width: 16, height: 2, backgroundColor: cycle.coverLine },
  disturbed: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5, borderColor: muted },
}));
