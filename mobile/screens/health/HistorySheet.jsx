/** Every cycle as a bar, newest first, under the averages and the patterns. */
import { CYCLES_AVERAGED, LONGEST_CYCLE, periodMeasurer } from '@couple-wallet/core/cycle/cycles';
import { summarizeCycles } from '@couple-wallet/core/cycle/history';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { useState } from 'react';
import { View } from 'react-native';
import { BelowFold } from '@/components/BelowFold';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { SwitchMark } from '@/components/SwitchMark';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SIZE } from '@/constants/layout';
import { useHealthView } from '@/hooks/health/view';
import { openSheet } from '@/hooks/sheets';
import { tellIfRefused } from '@/hooks/toasts';
import { makeChange } from '@/hooks/writes';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { Facts } from './Facts';
import { Patterns } from './Patterns';
import { cycleName, spreadFacts } from './wording';

const PAGE = 12;

function CycleBar({ view: { today, editable }, cycle, days, periodDays, scale }) {
  const styles = useStyles();
  const words = useText();
  const { t } = words;
  const { start, ignored } = cycle;
  const name = cycleName(words, cycle, today);
  const details = [
    t(cycle.length ? 'common.days' : 'cycles.history.soFar', { count: days }),
    periodDays > 1 && t('cycles.history.periodDays', { count: periodDays }),
    cycle.length && ignored && t(`cycles.ignored.${ignored}`),
  ];
  const replacing = { first: start, last: addDays(start, periodDays - 1) };
  const faint = cycle.length && ignored;
  return (
    <View>
      <Text variant="label">{name}</Text>
      <Stack row gap="xs" style={styles.line}>
        <Stack grow gap="xs">
          <View
            style={[
              styles.bar,
              faint && styles.faint,
              { width: `${100 * Math.min(1, days / scale)}%` },
            ]}
          >
            <View
              style={[styles.period, { width: `${(100 * periodDays) / Math.min(days, scale)}%` }]}
            />
          </View>
          <Text variant="caption" tone="muted">
            {joined(...details)}
          </Text>
        </Stack>
        {editable && (
          <>
            <IconButton
              label={t('cycles.history.edit', { name })}
              icon="create-outline"
              size={20}
              tone="link"
              onPress={() => openSheet('period', { replacing })}
            />
            <View style={styles.switch}>
              {(!ignored || ignored === 'excluded') && (
                <Tappable
                  role="switch"
                  label={t('cycles.history.count', { name })}
                  aria-checked={!ignored}
                  onPress={() =>
                    makeChange('answerCycle', { day: start, excludeCycle: !ignored }).then(
                      tellIfRefused,
                    )
                  }
                  style={styles.target}
                >
                  <View aria-hidden style={styles.mark}>
                    <SwitchMark on={!ignored} />
                  </View>
                </Tappable>
              )}
            </View>
          </>
        )}
      </Stack>
    </View>
  );
}

export default function HistorySheet({ mode }) {
  const words = useText();
  const { t } = words;
  const view = useHealthView(mode);
  const { periodLogs, today, editable } = view;
  const cycles = view.cycles ?? [];
  const [count, setCount] = useState(CYCLES_AVERAGED + 1);
  const measure = periodMeasurer(periodLogs);
  const summary = summarizeCycles(cycles, measure);
  const bars = cycles
    .slice(-count)
    .reverse()
    .map((cycle) => ({
      cycle,
      days: cycle.length ?? Math.max(1, daysBetween(cycle.start, today) + 1),
      periodDays: measure(cycle),
    }));
  const scale = Math.max(
    30,
    ...bars.map(({ days }) => days).filter((days) => days <= LONGEST_CYCLE),
  );
  return (
    <Sheet title={t('cycles.history.title')} full>
      <Card tint="purple">
        {summary.cycle && <Facts facts={spreadFacts(words, summary)} />}
        <Text variant="caption" tone="muted">
          {summary.cycle
            ? t('cycles.history.over', { count: summary.cycle.count })
            : t('cycles.history.noAverage')}
        </Text>
      </Card>
      <SectionHeading
        title={t('cycles.history.cycles')}
        action={
          editable && (
            <Text variant="caption" tone="muted">
              {t('cycles.history.counted')}
            </Text>
          )
        }
      />
      <Stack gap="sm">
        {bars.map((bar) => (
          <CycleBar key={bar.cycle.start} view={view} scale={scale} {...bar} />
        ))}
      </Stack>
      {count < cycles.length && (
        <Button
          small
          variant="secondary"
          label={t('cycles.history.more')}
          onPress={() => setCount(count + PAGE)}
        />
      )}
      <BelowFold>{view.cycles && <Patterns view={view} />}</BelowFold>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { minHeight: SIZE.target },
  bar: {
    height: 10,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  faint: { opacity: 0.45 },
  period: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.cycle.period },
  switch: { minWidth: 52 },
  target: { minHeight: SIZE.target, justifyContent: 'center', alignItems: 'flex-end' },
  mark: { pointerEvents: 'none' },
}));
