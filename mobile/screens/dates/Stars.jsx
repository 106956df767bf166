/** A rating from one to five, to read or to choose. */
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/components/theme';
import { useText } from '@/locales';

const STEPS = [1, 2, 3, 4, 5];
const iconFor = (step, rating) => (step <= rating ? 'star' : 'star-outline');

export function Stars({ rating, size }) {
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('dates.stars', { count: rating })} style={styles.row}>
      {STEPS.map((step) => (
        <Icon key={step} name={iconFor(step, rating)} size={size} color={colors.inks.orange} />
      ))}
    </View>
  );
}

/** Tapping the chosen star again clears the rating. */
export function StarChoice({ value, onChange }) {
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('dates.rating')} style={[styles.row, styles.choice]}>
      {STEPS.map((step) => (
        <IconButton
          key={step}
          role="radio"
          aria-checked={step === value}
          label={t('dates.stars', { count: step })}
          icon={iconFor(step, value)}
          size={34}
          color={colors.inks.orange}
          onPress={() => onChange(step === value ? null : step)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  choice: { justifyContent: 'center', gap: 6 },
});
