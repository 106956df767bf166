/** The month, filling the screen's height, over the chosen day's bar. */
import { gridRange } from '@couple-wallet/core/calendar/monthMarks';
import { daysBetween } from '@couple-wallet/core/days';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useToday } from '@/hooks/clock';
import { usePreferences } from '@/hooks/records';
import { DatesCalendar } from './DatesCalendar';
import { LEAST_DOTTED_HEIGHT, LEAST_TITLED_HEIGHT } from './DayMarks';
import { DayPanel } from './DayPanel';

// Titles cannot grow with the system's text size, so from here on they give way to dots.
const LARGE_TEXT = 1.3;
const NARROWEST_FOR_TITLES = 300;
// What the title, the switches and the bars take, until the real room has been measured.
const USUAL_SURROUNDINGS = 314;

const heightOf = ({ nativeEvent }) => nativeEvent.layout.height;

export function MonthView({ month, day, onShow, onAdd }) {
  const today = useToday();
  const screen = useWindowDimensions();
  const [isOpen, setOpen] = useState(false);
  const [room, setRoom] = useState(screen.height - USUAL_SURROUNDINGS);
  const [visibleHeight, setVisibleHeight] = useState(room);
  const [legendHeight, setLegendHeight] = useState(0);
  const scroller = useRef(null);
  const scrolled = useRef(0);

  const [from, to] = gridRange(month, usePreferences().firstWeekday);
  const weeks = (daysBetween(from, to) + 1) / 7;
  const hasTitles = screen.fontScale < LARGE_TEXT && screen.width >= NARROWEST_FOR_TITLES;
  const leastHeight = hasTitles ? LEAST_TITLED_HEIGHT : LEAST_DOTTED_HEIGHT;
  const dayHeight = Math.max(leastHeight, Math.floor((room - legendHeight) / weeks));

  // The weeks keep their height while the list is open, and scroll to keep the chosen day in sight.
  const weekTop = Math.floor(daysBetween(from, day) / 7) * dayHeight;
  useEffect(() => {
    const y = Math.min(weekTop, Math.max(scrolled.current, weekTop + dayHeight - visibleHeight));
    if (y !== scrolled.current) scroller.current?.scrollTo({ y, animated: false });
  }, [weekTop, dayHeight, visibleHeight]);

  function measure(event) {
    // A hidden tab has no height.
    if (heightOf(event) === 0) return;
    setVisibleHeight(heightOf(event));
    if (!isOpen) setRoom(heightOf(event));
  }

  // The room is never given back, so that turning to a month with no legend draws it only once.
  const makeRoomForLegend = (event) => setLegendHeight(Math.max(legendHeight, heightOf(event)));

  const arrange = (grid, legend) => (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={measure}
      style={styles.fill}
    >
      {grid}
      <View onLayout={makeRoomForLegend}>{legend}</View>
    </ScrollView>
  );

  function turnTo(next) {
    setOpen(false);
    onShow({ month: next });
  }

  function choose(next) {
    setOpen(true);
    onShow({ day: next });
  }

  async function add() {
    if (await onAdd()) setOpen(true);
  }

  return (
    <View style={styles.fill}>
      <DatesCalendar
        {...{ month, dayHeight, hasTitles, arrange }}
        selected={day}
        onMonthChange={turnTo}
        onDayPress={choose}
        onToday={() => onShow({ day: today })}
        style={styles.calendar}
      />
      <DayPanel {...{ day, isOpen }} onToggle={() => setOpen(!isOpen)} onAdd={add} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  calendar: { flex: 1, paddingHorizontal: 2, overflow: 'hidden' },
});
