/** A bar filled to a share of its width. */
import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { makeStyles, useTheme } from './theme';

/** `value` runs from 0 to 1; `label` is spoken. */
export function ProgressBar({ label, value, tone = 'accent', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const backgroundColor = colors[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
