/** The dates calendar for choosing a day, opened at that day's month. */
import { monthOf } from '@couple-wallet/core/days';
import { useState } from 'react';
import { useToday } from '@/hooks/clock';
import { DatesCalendar } from './DatesCalendar';

/** `range` is `{first, last}`, the days that the date covers so far. */
export function DayChooser({ day, range, onChoose }) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(day ?? range?.first ?? today));
  return (
    <DatesCalendar
      {...{ month, range }}
      selected={day}
      onMonthChange={setMonth}
      onDayPress={onChoose}
    />
  );
}
