/** The month that the wallet or its report shows: a step either way, or a jump to any other. */
import { useState } from 'react';
import { View } from 'react-native';
import { MonthCalendarJump } from '@/components/MonthCalendarJump';
import { MonthSwitcher } from '@/components/MonthSwitcher';

export function MonthChooser({ month, onChange }) {
  const [jumping, setJumping] = useState(false);
  const show = (next) => {
    setJumping(false);
    onChange(next);
  };
  return (
    <View>
      <MonthSwitcher month={month} onChange={show} onPressTitle={() => setJumping(!jumping)} />
      {jumping && <MonthCalendarJump month={month} onChoose={show} />}
    </View>
  );
}
