/** The month that the wallet or its report shows: a step either way, or a jump to any other. */
import { FIRST_DAY, LAST_DAY, monthOf } from '@couple-wallet/core/days';
import { useState } from 'react';
import { View } from 'react-native';
import { MonthCalendarJump } from '@/components/MonthCalendarJump';
import { MonthSwitcher } from '@/components/MonthSwitcher';

const MONTHS = { min: monthOf(FIRST_DAY), max: monthOf(LAST_DAY) };

export function MonthChooser({ month, onChange }) {
  const [jumping, setJumping] = useState(false);
  const show = (next) => {
    setJumping(false);
    onChange(next);
  };
  return (
    <View>
      <MonthSwitcher
        month={month}
        onChange={show}
        onPressTitle={() => setJumping(!jumping)}
        {...MONTHS}
      />
      {jumping && <MonthCalendarJump month={month} onChoose={show} {...MONTHS} />}
    </View>
  );
}
