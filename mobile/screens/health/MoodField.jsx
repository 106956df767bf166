/** The mood from 1 to 5, as labelled faces. Tapping the chosen one clears it. */
import { View } from 'react-native';
import { Labelled } from '@/components/Labelled';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useText } from '@/locales';
import { MoodFace } from './MoodFace';

const MOODS = [1, 2, 3, 4, 5];

export function MoodField({ label, value, onChange, error }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useText();
  return (
    <Labelled label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {MOODS.map((mood) => {
          const chosen = mood === value;
          const color = chosen ? colors.onAccent : colors.text;
          const name = t(`health.moods.${mood}`);
          return (
            <Tappable
              key={mood}
              role="radio"
              label={t('health.form.moodOf', { name, mood })}
              aria-checked={chosen}
              onPress={() => onChange(chosen ? null : mood)}
              style={[styles.mood, chosen && styles.chosen]}
            >
              <MoodFace mood={mood} size={30} color={color} />
              <Text variant="caption" color={color} center>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  mood: {
    flexGrow: 1,
    minWidth: SIZE.target + SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 2,
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.secondary,
  },
  chosen: { backgroundColor: colors.accent },
}));
