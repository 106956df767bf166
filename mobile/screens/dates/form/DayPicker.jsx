/** A day field that opens the couple's own calendar under it, so that a free day is easy to find. */
import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/Button';
import { Labelled } from '@/components/Labelled';
import { PickerBox } from '@/components/PickerBox';
import { useToday } from '@/hooks/clock';
import { useText } from '@/locales';
import { DayChooser } from '../DayChooser';

// On a shorter screen, the month's last weeks would open out of sight.
const SHORT_SCREEN = 760;

/** With `optional` it can be cleared, and `onChange` then gets null. */
export function DayPicker({ label, placeholder, value, error, onChange, range, optional, opened }) {
  const text = useText();
  const today = useToday();
  const [open, setOpen] = useState(Boolean(opened));
  const needsRoom = useWindowDimensions().height < SHORT_SCREEN;
  const shown = value ? text.nameDay(value, today, 'weekday') : undefined;
  const choose = (day) => {
    setOpen(false);
    onChange(day);
  };
  return (
    <Labelled label={label} error={error}>
      <PickerBox
        {...{ shown, placeholder, error, open, needsRoom }}
        // Browsers read no value from a button, so there it is part of the name.
        label={Platform.OS === 'web' ? `${label}: ${shown ?? placeholder}` : label}
        icon={open ? 'chevron-up' : 'calendar-outline'}
        onPress={() => setOpen(!open)}
      >
        {optional && Boolean(value) && (
          <IconButton
            label={text.t('common.clearField', { label })}
            icon="close-circle"
            size={20}
            tone="muted"
            onPress={() => choose(null)}
          />
        )}
      </PickerBox>
      {open && <DayChooser day={value} range={range} onChoose={choose} />}
    </Labelled>
  );
}
