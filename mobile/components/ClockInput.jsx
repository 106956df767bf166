/** A day or a time chosen with the system's picker: a dialog on Android, a wheel in place on iOS. */
import { dateToDay, dayToDate } from '@couple-wallet/core/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useText } from '@/locales';
import { PickerBox } from './PickerBox';
import { useTheme } from './theme';

const MODES = {
  date: {
    icon: 'calendar-outline',
    toDate: dayToDate,
    fromDate: dateToDay,
    show: (day, text) => text.formatDay(day, 'weekdayYear'),
  },
  time: {
    icon: 'time-outline',
    // No clocks change on this day, so every time exists on it.
    toDate: (time) => new Date(2001, 0, 10, ...time.split(':').map(Number)),
    fromDate: (date) => date.toTimeString().slice(0, 5),
    show: (time, text) => text.formatTime(time),
  },
};

function within(value, min, max) {
  if (value < min) return min;
  return value > max ? max : value;
}

/** `mode` is 'date' or 'time'; values are 'YYYY-MM-DD' or 'HH:mm'. */
export function ClockInput({ mode, label, value, onChange, min, max, error, children }) {
  const text = useText();
  const { scheme } = useTheme();
  const [open, setOpen] = useState(false);
  const { icon, toDate, fromDate, show } = MODES[mode];
  const inPlace = Platform.OS === 'ios';
  const start = value ?? within(fromDate(new Date()), min, max);

  const toggle = () => {
    // A wheel reports only turns, so the value that it opens on must already be the field's.
    if (inPlace && !value) onChange(start);
    setOpen(!open);
  };

  // Android's dialog goes back to `value` whenever it is given a new callback.
  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });
  const dismiss = useCallback(() => setOpen(false), []);
  const choose = useCallback(
    (event, date) => {
      setOpen(inPlace);
      latestOnChange.current(fromDate(date));
    },
    [fromDate, inPlace],
  );

  return (
    <>
      <PickerBox
        {...{ label, icon, error, open }}
        shown={value ? show(value, text) : undefined}
        placeholder={text.t('common.choose')}
        onPress={toggle}
      >
        {children}
      </PickerBox>
      {open && (
        <DateTimePicker
          mode={mode}
          display={inPlace ? 'spinner' : 'default'}
          value={toDate(start)}
          minimumDate={min ? toDate(min) : undefined}
          maximumDate={max ? toDate(max) : undefined}
          locale={text.language}
          themeVariant={scheme}
          onValueChange={choose}
          onDismiss={dismiss}
          onError={dismiss}
          style={styles.wheel}
        />
      )}
    </>
  );
}

// The wheel sets its own width, which is more than a card has on a small phone.
const styles = StyleSheet.create({ wheel: { alignSelf: 'center', maxWidth: '100%' } });
