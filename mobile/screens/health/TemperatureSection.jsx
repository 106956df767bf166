/** The last 60 days of temperatures: the chart, what a tapped day holds, and the key. */
import { chartDays, chartStart, cyclesInChart } from '@couple-wallet/core/cycle/chart';
import { useDeferredValue, useState } from 'react';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useStableData } from '@/hooks/health/stableData';
import { stretchOf, useLogsAround } from '@/hooks/health/view';
import { useText } from '@/locales';
import { ChartFrame, ChartKey } from './ChartFrame';
import { formatTemperature, readingText } from './wording';

function useChartDays(view) {
  const { today, prediction } = view;
  const cycles = cyclesInChart(view.cycles ?? [], today);
  const logs = useLogsAround(view, [
    [chartStart(today), today],
    ...cycles.map((cycle) => stretchOf(cycle, today)),
  ]);
  const days = useStableData(chartDays({ today, logs, cycles, prediction }));
  // The chart is below the fold, so a save shows everywhere else first.
  return useDeferredValue(days);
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

export function TemperatureSection({ view }) {
  const { t } = useText();
  const days = useChartDays(view);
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
          <ChartFrame days={days} chosenIndex={days.indexOf(chosen)} onChoose={setTapped} />
          <ChartKey days={days} />
        </Stack>
      )}
    </>
  );
}
