/** The two partners' initials, side by side, each in their own colour. */
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { usePeople } from '@/hooks/people';
import { useText } from '@/locales';

export function CoupleBadge() {
  const styles = useStyles();
  const { t } = useText();
  const { colors } = useTheme();
  const { people } = usePeople();
  const [first, second] = people.map(({ name }) => name);
  if (!first || !second) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.couple', { first, second })}
      style={styles.pair}
    >
      {people.map(({ id, name, tint }) => {
        const initial = name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
        return (
          <View key={id} style={[styles.circle, { backgroundColor: colors.tints[tint] }]}>
            {initial ? (
              <Text variant="strong" color={colors.inks[tint]} allowFontScaling={false}>
                {initial}
              </Text>
            ) : (
              <Icon name="happy-outline" color={colors.inks[tint]} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pair: { flexDirection: 'row', paddingLeft: SPACE.md },
  circle: {
    width: SIZE.target,
    height: SIZE.target,
    marginLeft: -SPACE.sm - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
