/** A month's name between arrows to the months around it. */
import { FIRST_DAY, LAST_DAY, addMonths, monthOf } from '@couple-wallet/core/days';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The first and the last month that can be shown. */
export const MONTHS = { min: monthOf(FIRST_DAY), max: monthOf(LAST_DAY) };

/** Months are 'YYYY-MM'. The name is a button, for jumping to any month. */
export function MonthSwitcher({ month, onChange, onPressTitle, style }) {
  const { t, formatMonth } = useText();
  const arrow = (step, label, icon, disabled) => (
    <IconButton
      {...{ label, icon, disabled }}
      tone="link"
      onPress={() => onChange(addMonths(month, step))}
    />
  );
  return (
    <View style={[styles.row, style]}>
      {arrow(-1, t('common.previousMonth'), 'chevron-back', month <= MONTHS.min)}
      <Tappable onPress={onPressTitle} style={styles.title}>
        <Text
          variant="heading"
          center
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {formatMonth(month)}
        </Text>
        <Icon name="caret-down" size={14} tone="muted" />
      </Tappable>
      {arrow(1, t('common.nextMonth'), 'chevron-forward', month >= MONTHS.max)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  name: { flexShrink: 1 },
});
