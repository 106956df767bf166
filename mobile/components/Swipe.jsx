/** A sideways swipe on a phone, which leaves upward and downward drags to the page. */
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { SIZE, SPACE } from '@/constants/layout';

/** `onSwipe` gets 1 for a swipe to the left, and -1 for one to the right. */
export function Swipe({ onSwipe, children }) {
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SPACE.md, SPACE.md],
    failOffsetY: [-SPACE.md, SPACE.md],
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= SIZE.target) onSwipe(-Math.sign(translationX));
    },
  });
  // With no style of its own, the root view would stretch to fill its parent.
  return (
    <GestureHandlerRootView style={{}}>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
