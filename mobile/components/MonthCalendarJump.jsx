/** A year's twelve months, shown in place of the calendar's days for jumping to any of them. */
import { FIRST_DAY, LAST_DAY, monthsFrom, yearOf } from '@couple-wallet/core/days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { Button } from './Button';
import { YearSwitcher } from './YearSwitcher';

export function MonthCalendarJump({ month, onChoose }) {
  const { formatMonth } = useText();
  const [year, setYear] = useState(yearOf(month));
  return (
    <View>
      <YearSwitcher year={year} onChange={setYear} min={yearOf(FIRST_DAY)} max={yearOf(LAST_DAY)} />
      <View style={styles.months}>
        {monthsFrom(`${year}-01`, `${year}-12`).map((each) => (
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
