/** A month of days that the caller draws, with swiping, Today and a jump to any month. */
import { addMonths, firstDayOf, monthOf } from '@couple-wallet/core/days';
import { createContext, use, useMemo, useState } from 'react';
import { PanResponder, Platform, StyleSheet, View } from 'react-native';
// The package's index would also bundle its agenda and timeline, most of its weight.
import Calendar from 'react-native-calendars/src/calendar';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { Button } from './Button';
import { MonthCalendarJump } from './MonthCalendarJump';
import { MONTHS, MonthSwitcher } from './MonthSwitcher';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SWIPE_BEGINS = 12;
const SWIPE_TURNS = 48;

// The library reads its theme only on mount, so it is given layout alone and the cells bring colour.
const GRID_THEME = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: {},
    week: { flexDirection: 'row' },
    dayContainer: { flex: 1, minWidth: 0 },
  },
};

// The library redraws a day only when its own props change; a context reaches past that.
const CellContext = createContext(null);

function DayCell({ date: { dateString: day } }) {
  const { t, formatDay } = useText();
  const { month, today, selected, onDayPress, renderDay, renderOver, describeDay } =
    use(CellContext);
  const state = {
    day,
    isToday: day === today,
    isSelected: day === selected,
    outside: !day.startsWith(month),
  };
  const spoken = [formatDay(day, 'spoken'), state.isToday && t('common.today'), describeDay?.(day)];
  // Browsers allow `aria-selected` on no button, and phones know no `aria-pressed`.
  const chosen = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: state.isSelected };
  return (
    <>
      <Tappable
        label={spoken.filter(Boolean).join(', ')}
        testID={`day-${day}`}
        onPress={() => onDayPress?.(day)}
        style={styles.cell}
        {...chosen}
      >
        {renderDay(state)}
      </Tappable>
      {renderOver?.(day)}
    </>
  );
}

function Weekdays({ firstDay }) {
  const { formatWeekday } = useText();
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, column) => (
        <Text
          key={column}
          variant="caption"
          tone="muted"
          center
          maxFontSizeMultiplier={1.4}
          style={styles.grow}
        >
          {formatWeekday((firstDay + column) % 7)}
        </Text>
      ))}
    </View>
  );
}

// The library's own swipe also claims vertical drags, which would stop the page from scrolling.
const useSwipe = (month, onMonthChange) =>
  useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > SWIPE_BEGINS && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease(_, { dx }) {
          const next = addMonths(month, -Math.sign(dx));
          const exists = next >= MONTHS.min && next <= MONTHS.max;
          if (Math.abs(dx) >= SWIPE_TURNS && exists) onMonthChange(next);
        },
      }).panHandlers,
    [month, onMonthChange],
  );

/**
 * Days are 'YYYY-MM-DD' and `month` is 'YYYY-MM'.
 * @param firstWeekday 0 for Sunday
 * @param renderDay gets `{day, isToday, isSelected, outside}` and fills the cell's whole width
 * @param renderOver draws over a day, outside its button, and may reach across the days after it
 * @param describeDay gives what is spoken after a day's name
 * @param onToday what Today does besides showing this month
 */
export function MonthCalendar({ onMonthChange, onToday, firstWeekday = 0, ...cells }) {
  const { month, today, selected } = cells;
  const { t } = useText();
  const [jumping, setJumping] = useState(false);
  const swipe = useSwipe(month, onMonthChange);
  const show = (next) => {
    setJumping(false);
    onMonthChange(next);
  };
  const atToday = month === monthOf(today) && (!onToday || selected === today);
  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <MonthSwitcher
          month={month}
          onChange={show}
          onPressTitle={() => setJumping(!jumping)}
          style={styles.switcher}
        />
        <Button
          label={t('common.today')}
          variant="text"
          small
          tone={atToday ? 'muted' : 'link'}
          onPress={() => {
            show(monthOf(today));
            onToday?.();
          }}
        />
      </View>
      {jumping ? (
        <MonthCalendarJump month={month} onChoose={show} />
      ) : (
        <View {...swipe} style={styles.grid}>
          <CellContext value={cells}>
            <Calendar
              key={month}
              current={firstDayOf(month)}
              firstDay={firstWeekday}
              theme={GRID_THEME}
              customHeader={Weekdays}
              dayComponent={DayCell}
            />
          </CellContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones it reaches into the gutters, so that each day stays wide enough to tap.
  calendar: { width: '100%', minWidth: 7 * SIZE.target, alignSelf: 'center', gap: SPACE.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  switcher: { flex: 1 },
  grid: Platform.select({ web: { touchAction: 'pan-y', userSelect: 'none' }, default: {} }),
  weekdays: { flexDirection: 'row', paddingBottom: SPACE.xs },
  grow: { flex: 1 },
  cell: { flexGrow: 1, minHeight: SIZE.target, borderRadius: RADIUS.row },
});
