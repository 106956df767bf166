/** The panel around a sheet: it slides in over a scrim, follows a drag, and slides away. */
import { createContext, use, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { SheetContext } from './Sheet';
import { coveredProps, useSheetFocus } from './focus';
import { makeStyles } from './theme';

const ENTER = { duration: 240, easing: Easing.out(Easing.cubic) };
const LEAVE = { duration: 160, easing: Easing.in(Easing.quad) };
const CLOSING_DISTANCE = 100;
const CLOSING_SPEED = 800;

const DragContext = createContext(null);

function DragArea({ children }) {
  const { dragged, requestClose } = use(DragContext);
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => dragged.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      dragged.set(withTiming(0, ENTER));
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED) requestClose();
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

/** Calls `onGone` once it has slid away after `leaving` turned true. */
export function SheetFrame({ title, onTop, leaving, onGone, children, ...controls }) {
  const { describe, close, requestClose } = controls;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const still = useReducedMotion();
  const panel = useRef(null);
  const shown = useSharedValue(still ? 1 : 0);
  const dragged = useSharedValue(0);
  const travel = useSharedValue(height);

  // In step with the page below, which takes focus again only once it is uncovered.
  const left = useDeferredValue(leaving);

  useSheetFocus(panel, onTop, left);
  useEffect(() => {
    shown.set(leaving ? withTiming(0, LEAVE) : withTiming(1, ENTER));
    // Stops the spring back, so that a dragged sheet leaves from where it was let go.
    if (leaving) dragged.set(dragged.get());
  }, [leaving, shown, dragged]);
  useEffect(() => {
    if (!left) return undefined;
    const timer = setTimeout(onGone, still ? 0 : LEAVE.duration);
    return () => clearTimeout(timer);
  }, [left, onGone, still]);

  // The second half of a double tap lands here while the sheet is still coming in.
  const pressOutside = () => shown.get() === 1 && requestClose();

  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * travel.get() + dragged.get() }],
  }));
  const sheet = useMemo(
    () => ({ describe, close, requestClose, DragArea }),
    [describe, close, requestClose],
  );
  const drag = useMemo(() => ({ dragged, requestClose }), [dragged, requestClose]);

  return (
    <View
      {...coveredProps(leaving ? left : !onTop)}
      style={[styles.layer, { paddingTop: insets.top + SPACE.xl }, leaving && styles.untouchable]}
    >
      <Animated.View style={[styles.scrim, fading]}>
        <Pressable aria-hidden tabIndex={-1} onPress={pressOutside} style={styles.outside} />
      </Animated.View>
      <Animated.View
        onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.height)}
        style={[styles.slider, sliding]}
      >
        <View
          ref={panel}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onAccessibilityEscape={requestClose}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <SheetContext value={sheet}>
            <DragContext value={drag}>{children}</DragContext>
          </SheetContext>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  outside: { flex: 1, cursor: 'auto' },
  slider: { flexShrink: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
}));
