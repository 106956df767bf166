/** A month of days that the caller draws, with swiping, Today and a jump to any month. */
import { addMonths, firstDayOf, monthOf } from '@couple-wallet/core/days';
import { createContext, use, useState } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
// The package's index would also bundle its agenda and timeline, most of its weight.
import Calendar from 'react-native-calendars/src/calendar';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { Button } from './Button';
import { MonthCalendarJump } from './MonthCalendarJump';
import { MONTHS, MonthSwitcher } from './MonthSwitcher';
import { Swipe } from './Swipe';
import { Tappable } from './Tappable';
import { Text } from './Text';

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

const NoHeader = () => null;

/**
 * Days are 'YYYY-MM-DD' and `month` is 'YYYY-MM'.
 * @param firstWeekday 0 for Sunday
 * @param renderDay gets `{day, isToday, isSelected, outside}` and fills the cell's whole width
 * @param renderOver draws over a day, outside its button, and may reach across the days after it
 * @param describeDay gives what is spoken after a day's name
 * @param onToday what Today does besides showing this month
 * @param renderGrid gets the weeks, to put something around them
 */
export function MonthCalendar({
  onMonthChange,
  onToday,
  firstWeekday = 0,
  renderGrid = (grid) => grid,
  style,
  ...cells
}) {
  const { month, today, selected } = cells;
  const { t } = useText();
  const [jumping, setJumping] = useState(false);
  const show = (next) => {
    setJumping(false);
    onMonthChange(next);
  };
  const turn = (step) => {
    const next = addMonths(month, step);
    if (next >= MONTHS.min && next <= MONTHS.max) onMonthChange(next);
  };
  // On the narrowest phones it reaches into the gutters, so that each day stays wide enough to tap.
  const minWidth = Math.min(7 * SIZE.target, useWindowDimensions().width);
  const atToday = month === monthOf(today) && (!onToday || selected === today);
  return (
    <View style={[styles.calendar, { minWidth }, style]}>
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
          maxFontSizeMultiplier={1.4}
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
        <>
          <Weekdays firstDay={firstWeekday} />
          {renderGrid(
            <Swipe onSwipe={turn}>
              <CellContext value={cells}>
                <Calendar
                  key={month}
                  current={firstDayOf(month)}
                  firstDay={firstWeekday}
                  theme={GRID_THEME}
                  customHeader={NoHeader}
                  dayComponent={DayCell}
                />
              </CellContext>
            </Swipe>,
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: '100%', alignSelf: 'center', gap: SPACE.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  switcher: { flex: 1 },
  weekdays: { flexDirection: 'row' },
  grow: { flex: 1 },
  cell: { flexGrow: 1, minHeight: SIZE.target, borderRadius: RADIUS.row },
});
