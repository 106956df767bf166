/** A year's twelve months, shown in place of the calendar's days for jumping to any of them. */
import { addMonths } from '@couple-wallet/core/days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { Button } from './Button';
import { YearSwitcher } from './YearSwitcher';

const yearOf = (month) => Number(month.slice(0, 4));

export function MonthCalendarJump({ month, min, max, onChoose }) {
  const { formatMonth } = useText();
  const [year, setYear] = useState(yearOf(month));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <View>
      <YearSwitcher year={year} onChange={setYear} min={yearOf(min)} max={yearOf(max)} />
      <View style={styles.months}>
        {months.map((each) => (
          <Button
            key={each}
            label={formatMonth(each, 'short')}
            variant={each === month ? 'primary' : 'secondary'}
            small
            onPress={() => onChoose(each)}
            style={styles.month}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  months: { padding: SPACE.sm, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  month: { flexBasis: '30%', flexGrow: 1 },
});
