/** A year between arrows to the years around it. */
import { StyleSheet } from 'react-native';
import { useText } from '@/locales';
import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

export function YearSwitcher({ year, onChange, min, max }) {
  const { t } = useText();
  const arrow = (step, label, icon, disabled) => (
    <IconButton {...{ label, icon, disabled }} tone="link" onPress={() => onChange(year + step)} />
  );
  return (
    <Stack row style={styles.row}>
      {arrow(-1, t('dates.previousYear'), 'chevron-back', year <= min)}
      <Text variant="heading" aria-live="polite">
        {t('dates.year', { year })}
      </Text>
      {arrow(1, t('dates.nextYear'), 'chevron-forward', year >= max)}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
