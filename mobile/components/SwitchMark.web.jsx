/** A drawn switch. The browser's would be a second control inside the Toggle's row. */
import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { makeStyles } from './theme';

export function SwitchMark({ on }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
    transitionDuration: '150ms',
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
    transitionDuration: '150ms',
  },
  thumbOn: { transform: [{ translateX: 20 }] },
}));
