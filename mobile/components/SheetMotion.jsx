/** How a sheet slides and follows a drag on phones. The browser's twin uses CSS. */
import { createContext, use, useEffect } from 'react';
import { View, useWindowDimensions } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DRAG_START, SHEET_ENTER_MS, SHEET_LEAVE_MS, closesSheet } from '@/constants/motion';

export { useReducedMotion } from 'react-native-reanimated';

const ENTER = { duration: SHEET_ENTER_MS, easing: Easing.out(Easing.cubic) };
const LEAVE = { duration: SHEET_LEAVE_MS, easing: Easing.in(Easing.quad) };

const DragContext = createContext(null);

/** The view that holds one sheet and its scrim. */
export const SheetLayer = GestureHandlerRootView;

/** Goes from 0 to 1 as a sheet comes in, and back as it leaves. */
function useShown(leaving) {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(leaving ? withTiming(0, LEAVE) : withTiming(1, ENTER));
  }, [leaving, shown]);
  return shown;
}

/** Fades in, and out once `leaving`. */
export function Fade({ leaving, style, children }) {
  const shown = useShown(leaving);
  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  return <Animated.View style={[style, fading]}>{children}</Animated.View>;
}

/** Slides up, and down once `leaving`. A long drag of its DragHandle calls `onDragAway`. */
export function Slide({ leaving, onDragAway, style, children }) {
  const shown = useShown(leaving);
  const dragged = useSharedValue(0);
  const travel = useSharedValue(useWindowDimensions().height);
  useEffect(() => {
    // Stops the spring back, so that a dragged sheet leaves from where it was let go.
    if (leaving) dragged.set(dragged.get());
  }, [leaving, dragged]);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * travel.get() + dragged.get() }],
  }));
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.height)}
      style={[style, sliding]}
    >
      <DragContext value={{ dragged, onDragAway }}>{children}</DragContext>
    </Animated.View>
  );
}

/** The part of a Slide by which it is dragged. */
export function DragHandle({ children }) {
  const { dragged, onDragAway } = use(DragContext);
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetY: DRAG_START,
    onUpdate: ({ translationY }) => dragged.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      dragged.set(withTiming(0, ENTER));
      if (closesSheet(translationY, velocityY)) onDragAway();
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
