/** The cycle calendar with its legend, and the logs of the month on show. */
import { isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { estimateFinder } from '@couple-wallet/core/cycle/status';
import { addDays, firstDayOf, lastDayOf, monthOf } from '@couple-wallet/core/days';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS, SIZE } from '@/constants/layout';
import { useLogsAround } from '@/hooks/health/view';
import { usePreferences } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { DayMark, Legend } from './DayMark';
import { LogList } from './LogList';
import { listOf } from './wording';

const MARK_SIZE = 34;

const Day = memo(function Day({ day, isToday, outside, logged, kind, ...mark }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const plain = colors[(isToday && 'link') || (outside && 'muted') || 'text'];
  const color = kind === 'period' ? colors.cycle.onPeriod : plain;
  return (
    <View style={styles.day}>
      {kind && <DayMark kind={kind} size={MARK_SIZE} {...mark} />}
      <Text variant={isToday ? 'heading' : 'small'} color={color} maxFontSizeMultiplier={1.3}>
        {Number(day.slice(8))}
      </Text>
      {logged && kind !== 'period' && <View style={styles.logged} />}
      {isToday && <View style={styles.today} />}
    </View>
  );
});

export function CycleCalendar({ view, todaysLog }) {
  const words = useText();
  const { t } = words;
  const { today, prediction, mode, editable } = view;
  const { firstWeekday } = usePreferences();
  // Null follows today, also past midnight at a month's end.
  const [turnedTo, setTurnedTo] = useState(null);
  const month = turnedTo ?? monthOf(today);
  const logs = useLogsAround(view, [
    [addDays(firstDayOf(month), -6), addDays(lastDayOf(month), 6)],
  ]);
  const logOn = useMemo(() => new Map(logs.map((log) => [log.day, log])), [logs]);
  const estimateOn = useMemo(
    () => estimateFinder(prediction, today, todaysLog),
    [prediction, today, todaysLog],
  );

  function markOn(day) {
    if (isPeriodDay(logOn.get(day))) return { kind: 'period' };
    const { kind, distance, first, last } = estimateOn(day) ?? {};
    if (!kind || kind === 'predicted') return { kind, distance };
    return { kind, distance, opens: day === first, closes: day === last };
  }

  function describeDay(day) {
    const { kind } = markOn(day);
    const parts = [
      kind && t(`health.spokenMarks.${kind}`),
      logOn.has(day) && t('health.spokenMarks.logged'),
    ];
    return listOf(words, parts.filter(Boolean));
  }

  return (
    <>
      <MonthCalendar
        {...{ month, today, firstWeekday, describeDay }}
        onMonthChange={(next) => setTurnedTo(next === monthOf(today) ? null : next)}
        onDayPress={(day) => openSheet('log', { day, mode })}
        renderDay={({ day, isToday, outside }) => (
          <Day {...{ day, isToday, outside }} logged={logOn.has(day)} {...markOn(day)} />
        )}
      />
      <Legend />
      {editable && (
        <Button
          small
          variant="text"
          icon="create-outline"
          label={t('health.period.add')}
          onPress={() =>
            openSheet('period', { first: month < monthOf(today) ? firstDayOf(month) : null })
          }
        />
      )}
      <LogList view={view} month={month} logs={logs} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  day: { height: SIZE.target + 2, alignItems: 'center', justifyContent: 'center' },
  // A bar, since a filled circle means a recorded period.
  today: {
    position: 'absolute',
    bottom: 1,
    width: 20,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.link,
  },
  logged: {
    position: 'absolute',
    bottom: 10,
    width: 3,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.muted,
  },
}));
