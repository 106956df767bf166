/** The month calendar with the couple's dates, holidays, milestones and the estimated period. */
import { holidayOn } from '@couple-wallet/core/calendar/holidays';
import { gridRange, markDays } from '@couple-wallet/core/calendar/monthMarks';
import { milestoneOn } from '@couple-wallet/core/calendar/together';
import { isOn } from '@couple-wallet/core/calendar/when';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDeviceZone, useToday } from '@/hooks/clock';
import { useOccurrences } from '@/hooks/dates/calendar';
import { useCycleHints } from '@/hooks/dates/cycle';
import { useCoupleSettings, usePreferences } from '@/hooks/records';
import { useText } from '@/locales';
import { DayMarks, EstimateRing, TripBars } from './DayMarks';
import { grouped } from './wording';

const NO_MARKS = { dates: [], dots: [], bars: [] };

/** Takes MonthCalendar's props. `range` is `{first, last}`, the days of a date being chosen. */
export function DatesCalendar({ range, ...calendar }) {
  const text = useText();
  const { t, language } = text;
  const [today, zone] = [useToday(), useDeviceZone()];
  const { firstWeekday } = usePreferences();
  const { togetherSince } = useCoupleSettings();
  const { isEstimatedDay } = useCycleHints();
  const [from, to] = gridRange(calendar.month, firstWeekday);
  const dates = useOccurrences(from, to);
  const marks = useMemo(() => markDays(dates, from, to, zone), [dates, from, to, zone]);

  const factsOf = (day) => ({
    ...(marks.get(day) ?? NO_MARKS),
    holiday: holidayOn(day),
    milestone: milestoneOn(togetherSince, day),
    estimated: isEstimatedDay(day),
    isWithin: Boolean(range) && day >= range.first && day <= range.last,
  });

  function describeDay(day) {
    const { dates: onDay, holiday, milestone, estimated } = factsOf(day);
    const parts = [
      holiday?.[language],
      milestone && t('dates.daysTogether', { count: milestone, number: grouped(milestone, text) }),
      ...onDay.filter(isOn).map((date) => date.title),
      estimated && t('dates.estimatedPeriod'),
    ];
    return parts.filter(Boolean).join(', ');
  }

  return (
    <Stack gap="xs">
      <MonthCalendar
        {...calendar}
        {...{ today, firstWeekday, describeDay }}
        renderDay={(state) => <DayMarks {...state} {...factsOf(state.day)} zone={zone} />}
        renderOver={(day) => <TripBars bars={(marks.get(day) ?? NO_MARKS).bars} zone={zone} />}
      />
      {[...marks.keys()].some(isEstimatedDay) && (
        <Stack row gap="sm">
          <EstimateRing />
          <Text variant="caption" tone="muted" style={styles.legend}>
            {t('dates.estimateLegend', { label: t('health.estimateLabel') })}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ legend: { flex: 1 } });
