/** A sideways swipe in a browser, where the phones' gesture library is a megabyte of script. */
import { PanResponder, StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/layout';

/** `onSwipe` gets 1 for a swipe to the left, and -1 for one to the right. */
export function Swipe({ onSwipe, children }) {
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dx) > SPACE.md + Math.abs(dy),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx }) => Math.abs(dx) >= SIZE.target && onSwipe(-Math.sign(dx)),
  });
  return (
    <View {...panHandlers} style={styles.area}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { touchAction: 'pan-y', userSelect: 'none' } });
