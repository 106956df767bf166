/** On which cycle days symptoms and low moods tend to fall, as one strip of days for each. */
import { View } from 'react-native';
import { SectionHeading } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { usePatterns } from '@/hooks/health/patterns';
import { useText } from '@/locales';
import { signName, usualDaysText } from './wording';

export function Patterns({ view }) {
  const styles = useStyles();
  const words = useText();
  const { t } = words;
  const patterns = usePatterns(view);
  const signs = patterns?.signs ?? [];
  if (signs.length === 0 && !view.editable) return null;
  const about = signs.length > 0 ? 'about' : 'none';
  return (
    <Stack>
      <SectionHeading title={t('cycles.patterns.title')} />
      <Text variant="small" tone="muted">
        {patterns
          ? t(`cycles.patterns.${about}`, { cycles: patterns.cycles })
          : t('cycles.patterns.tooEarly')}
      </Text>
      {signs.map(({ sign, name, counts, usualDays }) => (
        <Stack key={sign} gap="xs" accessible>
          <Stack row wrap gap="xs" style={styles.apart}>
            <Text variant="label">{signName(words, { sign, name })}</Text>
            <Text variant="small" tone="muted">
              {usualDaysText(words, usualDays)}
            </Text>
          </Stack>
          <View style={styles.strip}>
            {counts.map((count, index) => (
              <View
                key={index}
                style={[
                  styles.cell,
                  count > 0 && [styles.seen, { opacity: 0.15 + (0.85 * count) / patterns.cycles }],
                ]}
              />
            ))}
          </View>
        </Stack>
      ))}
      {signs.length > 0 && (
        <Stack row aria-hidden style={styles.apart}>
          {[1, patterns.days].map((day) => (
            <Text key={day} variant="caption" tone="muted">
              {t('health.cycleDay', { day })}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  apart: { justifyContent: 'space-between' },
  strip: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1, height: 14, borderRadius: 3, backgroundColor: colors.secondary },
  seen: { backgroundColor: colors.inks.purple },
}));
