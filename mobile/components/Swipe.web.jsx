/** A sideways swipe in a browser, where the phones' gesture library is a megabyte of script. */
import { StyleSheet, View } from 'react-native';
import { useSwipeable } from 'react-swipeable';
import { SIZE } from '@/constants/layout';

/** `onSwipe` gets 1 for a swipe to the left, and -1 for one to the right. */
export function Swipe({ onSwipe, children }) {
  const handlers = useSwipeable({
    delta: SIZE.target,
    onSwipedLeft: () => onSwipe(1),
    onSwipedRight: () => onSwipe(-1),
  });
  return (
    <View {...handlers} style={styles.area}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { touchAction: 'pan-y', userSelect: 'none' } });
