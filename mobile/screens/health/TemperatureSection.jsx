/** The last 60 days of temperatures: the chart, what a tapped day holds, and the key. */
import { chartDays, chartStart, cyclesInChart } from '@couple-wallet/core/cycle/chart';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { lazyView } from '@/components/lazyView';
import { makeStyles } from '@/components/theme';
import { SIZE } from '@/constants/layout';
import { useSteady } from '@/hooks/health/steady';
import { stretchOf, useLogsAround } from '@/hooks/health/view';
import { useText } from '@/locales';
import { formatTemperature, readingText } from './wording';

const TemperatureChart = lazyView(() => import('./TemperatureChart'), null);

function useChartDays(view) {
  const { today, prediction } = view;
  const cycles = cyclesInChart(view.cycles ?? [], today);
  const logs = useLogsAround(view, [
    [chartStart(today), today],
    ...cycles.map((cycle) => stretchOf(cycle, today)),
  ]);
  const days = useSteady(chartDays({ today, logs, cycles, prediction }));
  // The chart is below the fold, so a save shows everywhere else first.
  return useDeferredValue(days);
}

function describeChart({ t, formatDay }, measured) {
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

function Readout({ day, reading, disturbed, coverLine }) {
  const words = useText();
  const { t, formatDay } = words;
  return (
    <Stack row wrap gap="sm" aria-live="polite">
      <Text variant="strong">{readingText(words, reading, disturbed)}</Text>
      <Text variant="small" tone="muted">
        {formatDay(day, 'weekday')}
        {coverLine && ` · ${t('health.chart.coverLine')} ${formatTemperature(coverLine)}`}
      </Text>
    </Stack>
  );
}

function Key({ days }) {
  const styles = useStyles();
  const { t } = useText();
  const shown = {
    period: days.some(({ band }) => band === 'period'),
    fertile: days.some(({ band }) => band === 'fertile'),
    coverLine: days.some(({ coverLine }) => coverLine),
    disturbed: days.some(({ disturbed }) => disturbed),
  };
  return (
    <View style={styles.key}>
      {Object.keys(shown)
        .filter((name) => shown[name])
        .map((name) => (
          <Stack key={name} row gap="xs">
            <View style={styles[name]} />
            <Text variant="caption" tone="muted">
              {t(`health.chart.${name}`)}
            </Text>
          </Stack>
        ))}
    </View>
  );
}

export function TemperatureSection({ view }) {
  const styles = useStyles();
  const words = useText();
  const { t } = words;
  const days = useChartDays(view);
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState(null);
  const measured = days.filter(({ reading }) => reading !== null);
  const chosen = measured.find(({ day }) => day === tapped) ?? measured.at(-1);
  return (
    <>
      <SectionHeading title={t('health.chart.title')} />
      {measured.length === 0 ? (
        <Text variant="small" tone="muted">
          {t(view.editable ? 'health.chart.emptyOwn' : 'health.chart.empty')}
        </Text>
      ) : (
        <Stack gap="xs">
          <Readout {...chosen} />
          <View
            testID="temperature-frame"
            style={styles.chart}
            onLayout={({ nativeEvent }) => setWidth((old) => nativeEvent.layout.width || old)}
          >
            {width > 0 && (
              <TemperatureChart
                days={days}
                width={width}
                description={describeChart(words, measured)}
                chosenIndex={days.indexOf(chosen)}
                onChoose={setTapped}
              />
            )}
          </View>
          <Key days={days} />
        </Stack>
      )}
    </>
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
  coverLine: { width: 16, height: 2, backgroundColor: cycle.coverLine },
  disturbed: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5, borderColor: muted },
}));
