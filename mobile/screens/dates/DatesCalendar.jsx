/** The month calendar with the couple's dates, holidays, milestones and the estimated period. */
import { holidayOn } from '@couple-wallet/core/calendar/holidays';
import { gridRange, markDays } from '@couple-wallet/core/calendar/monthMarks';
import { milestoneOn } from '@couple-wallet/core/calendar/together';
import { isOn } from '@couple-wallet/core/calendar/when';
import { StyleSheet, View } from 'react-native';
import { MonthCalendar } from '@/components/MonthCalendar';
import { PersonMark } from '@/components/PersonMark';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useDeviceZone, useToday } from '@/hooks/clock';
import { useOccurrences } from '@/hooks/dates/calendar';
import { useCycleHints } from '@/hooks/dates/cycle';
import { usePeople } from '@/hooks/people';
import { useCoupleSettings, usePreferences } from '@/hooks/records';
import { useText } from '@/locales';
import { DayNumber, DayPlans, EstimateRing, LEAST_DOTTED_HEIGHT } from './DayMarks';
import { grouped, titleOf } from './wording';

const NO_MARKS = { dates: [], dots: [], bars: [] };

function Key({ mark, label }) {
  return (
    <View style={styles.key}>
      {mark}
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.5} style={styles.keyLabel}>
        {label}
      </Text>
    </View>
  );
}

/** Says what the marks mean. The two people join it once either has a plan of their own in view. */
function Legend({ hasOwnPlans, hasEstimate }) {
  const { t } = useText();
  const { us, people } = usePeople();
  const estimate = t('dates.estimateLegend', { label: t('health.estimateLabel') });
  if (!hasOwnPlans && !hasEstimate) return null;
  return (
    <View style={styles.legend}>
      {hasOwnPlans &&
        [us, ...people].map((person) => (
          <Key key={person.id} mark={<PersonMark person={person} size={8} />} label={person.name} />
        ))}
      {hasEstimate && <Key mark={<EstimateRing />} label={estimate} />}
    </View>
  );
}

const stacked = (grid, legend) => (
  <>
    {grid}
    {legend}
  </>
);

/**
 * Takes MonthCalendar's props.
 * @param range `{first, last}`, the days of a date being chosen
 * @param hasTitles names the plans in days of `dayHeight`; without it, they are dots
 * @param arrange gets the weeks and the legend, and lays them out
 */
export function DatesCalendar({
  range,
  dayHeight = LEAST_DOTTED_HEIGHT,
  hasTitles,
  arrange = stacked,
  ...calendar
}) {
  const text = useText();
  const { t, language } = text;
  const [today, zone] = [useToday(), useDeviceZone()];
  const { firstWeekday } = usePreferences();
  const { togetherSince } = useCoupleSettings();
  const { isEstimatedDay } = useCycleHints();
  const { whose } = usePeople();
  const [from, to] = gridRange(calendar.month, firstWeekday);
  const dates = useOccurrences(from, to);
  const marks = markDays(dates, from, to, zone);
  const marksOn = (day) => marks.get(day) ?? NO_MARKS;

  function planOf(date) {
    const { tint, shape } = whose(date.who);
    const title = titleOf(date, text);
    // A person's mark is never replaced, as it is all that says whose plan it is besides colour.
    if (date.who) return { title, tint, shape };
    return { title, tint: date.anniversary ? 'pink' : tint, shape, emoji: date.emoji };
  }

  function spokenTitle(date) {
    const { title } = planOf(date);
    return date.who ? t('photos.month.planOf', { title, name: whose(date.who).name }) : title;
  }

  function milestoneText(day) {
    const count = milestoneOn(togetherSince, day);
    return count && t('dates.daysTogether', { count, number: grouped(count, text) });
  }

  function describeDay(day) {
    const parts = [
      holidayOn(day)?.[language],
      milestoneText(day),
      ...marksOn(day).dates.filter(isOn).map(spokenTitle),
      isEstimatedDay(day) && t('dates.estimatedPeriod'),
    ];
    return parts.filter(Boolean).join(', ');
  }

  const renderDay = ({ day, ...state }) => (
    <DayNumber
      {...state}
      day={day}
      height={dayHeight}
      isHoliday={Boolean(holidayOn(day))}
      isMilestone={Boolean(milestoneText(day))}
      isEstimated={isEstimatedDay(day)}
      isWithin={Boolean(range) && day >= range.first && day <= range.last}
    />
  );

  const renderOver = (day) => (
    <DayPlans
      {...{ hasTitles, planOf }}
      marks={marksOn(day)}
      height={dayHeight}
      occasion={milestoneText(day) || holidayOn(day)?.[language]}
    />
  );

  const legend = (
    <Legend
      hasOwnPlans={dates.some((date) => date.who && isOn(date))}
      hasEstimate={[...marks.keys()].some(isEstimatedDay)}
    />
  );
  return (
    <MonthCalendar
      {...calendar}
      {...{ today, firstWeekday, describeDay, renderDay, renderOver }}
      renderGrid={(grid) => arrange(grid, legend)}
    />
  );
}

const styles = StyleSheet.create({
  legend: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    rowGap: 2,
  },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  keyLabel: { flexShrink: 1 },
});
