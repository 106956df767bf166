/** The month, and under it the chosen day's dates. */
import { holidayOn } from '@couple-wallet/core/calendar/holidays';
import { milestoneOn } from '@couple-wallet/core/calendar/together';
import { monthOf } from '@couple-wallet/core/days';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from '@/components/Row';
import { LIST_PADDING, SectionHeading } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useCalendarView, useOccurrences } from '@/hooks/dates/calendar';
import { useCoupleSettings } from '@/hooks/records';
import { useText } from '@/locales';
import { DateRow } from './DateRow';
import { DatesCalendar } from './DatesCalendar';
import { LeftAfterDates } from './LeftAfterDates';
import { countdownTo, grouped } from './wording';

function DayList({ day, view, onAdd }) {
  const text = useText();
  const { t, language } = text;
  const dates = useOccurrences(day, day);
  const holiday = holidayOn(day);
  const count = milestoneOn(useCoupleSettings().togetherSince, day);
  return (
    <>
      <SectionHeading
        title={text.nameDay(day, view.today, 'weekday')}
        action={
          holiday && (
            <Text variant="small" tone="danger">
              {holiday[language]}
            </Text>
          )
        }
      />
      {Boolean(count) && (
        <Row
          tint="pink"
          icon="sparkles"
          title={t('dates.daysTogether', { count, number: grouped(count, text) })}
          detail={countdownTo(day, view.today, text)}
        />
      )}
      {dates.map((date) => (
        <DateRow key={date.id} date={date} view={view} withinDay />
      ))}
      {dates.length === 0 && (
        <Row icon="add" title={t('dates.freeDay')} note={t('dates.freeDayHint')} onPress={onAdd} />
      )}
    </>
  );
}

// The day's heading and its first row.
const LIST_PEEK = 140;

/** On a short screen, scrolls just far enough for a tapped day's list to show. */
function useListPeek() {
  const scroller = useRef(null);
  const sizes = useRef({ offset: 0, window: 0, calendar: 0 });
  const note = (changes) => Object.assign(sizes.current, changes);
  return {
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => note({ window: nativeEvent.layout.height }),
    },
    onCalendarLayout: ({ nativeEvent }) => note({ calendar: nativeEvent.layout.height }),
    peek() {
      const y = sizes.current.calendar + LIST_PEEK - sizes.current.window;
      if (y > sizes.current.offset) scroller.current.scrollTo({ y });
    },
  };
}

export function MonthView({ month, day, onShow, onAdd }) {
  const view = useCalendarView();
  const { scrollProps, onCalendarLayout, peek } = useListPeek();
  return (
    <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
      <View onLayout={onCalendarLayout}>
        <DatesCalendar
          month={month}
          selected={day}
          onMonthChange={(next) => onShow({ month: next })}
          onDayPress={(next) => {
            onShow({ day: next });
            peek();
          }}
          onToday={() => onShow({ day: view.today })}
        />
      </View>
      <DayList day={day} view={view} onAdd={onAdd} />
      {month === monthOf(view.today) && <LeftAfterDates view={view} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...LIST_PADDING, gap: SPACE.md } });
