/** A rounded ground for related content. */
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { Tappable } from './Tappable';
import { makeStyles } from './theme';

/**
 * With `onPress` the whole card is one button, so it must hold no other control.
 * @param tint blue, green, orange, purple, pink, or summary (aqua; muted text is too faint on it)
 */
export function Card({ tint, onPress, style, ...props }) {
  const styles = useStyles();
  const all = [styles.card, styles[tint], style];
  return onPress ? (
    <Tappable onPress={onPress} style={all} {...props} />
  ) : (
    <View style={all} {...props} />
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: SPACE.lg,
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  ...Object.fromEntries(
    Object.entries({ ...colors.tints, summary: colors.summary }).map(([name, backgroundColor]) => [
      name,
      { backgroundColor },
    ]),
  ),
}));
