/** The cycle calendar with its legend, and the logs of the month on show. */
import { calendarMarks, estimateFinder } from '@couple-wallet/core/cycle/status';
import { addDays, dateOf, eachDay, firstDayOf, lastDayOf, monthOf } from '@couple-wallet/core/days';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS, SIZE } from '@/constants/layout';
import { useStableData } from '@/hooks/health/stableData';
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
        {dateOf(day)}
      </Text>
      {logged && kind !== 'period' && <View style={styles.logged} />}
      {isToday && <View style={styles.today} />}
    </View>
  );
});

const Month = memo(function Month({ month, today, marks, mode, onTurn }) {
  const words = useText();
  const { firstWeekday } = usePreferences();
  function describeDay(day) {
    const { kind, logged } = marks[day];
    const names = [kind, logged && 'logged'].filter(Boolean);
    return listOf(
      words,
      names.map((name) => words.t(`health.spokenMarks.${name}`)),
    );
  }
  return (
    <>
      <MonthCalendar
        {...{ month, today, firstWeekday, describeDay }}
        onMonthChange={(next) => onTurn(next === monthOf(today) ? null : next)}
        onDayPress={(day) => openSheet('log', { day, mode })}
        renderDay={({ day, isToday, outside }) => (
          <Day {...{ day, isToday, outside }} {...marks[day]} />
        )}
      />
      <Legend />
    </>
  );
});

export function CycleCalendar({ view, recentLogs }) {
  const { t } = useText();
  const { today, prediction, mode, editable } = view;
  // Null follows today, also past midnight at a month's end.
  const [turnedTo, setTurnedTo] = useState(null);
  const month = turnedTo ?? monthOf(today);
  const [from, to] = [addDays(firstDayOf(month), -6), addDays(lastDayOf(month), 6)];
  const logs = useLogsAround(view, [[from, to]]);
  const marks = useStableData(
    calendarMarks(eachDay(from, to), logs, estimateFinder(prediction, today, recentLogs)),
  );
  return (
    <>
      <Month {...{ month, today, marks, mode }} onTurn={setTurnedTo} />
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
