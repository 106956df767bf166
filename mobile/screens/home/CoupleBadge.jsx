/** The two partners' initials, side by side. */
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { ARTWORK } from '@/constants/palette';
import { useText } from '@/locales';

const GROUNDS = [ARTWORK.yellow, ARTWORK.blush];

export function CoupleBadge({ names }) {
  const styles = useStyles();
  const { t } = useText();
  const [first, second] = names;
  if (!first || !second) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.couple', { first, second })}
      style={styles.pair}
    >
      {names.map((name, place) => {
        const initial = name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
        return (
          <View key={place} style={[styles.circle, { backgroundColor: GROUNDS[place] }]}>
            {initial ? (
              <Text variant="strong" color={ARTWORK.ink} allowFontScaling={false}>
                {initial}
              </Text>
            ) : (
              <Icon name="happy-outline" color={ARTWORK.ink} />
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
