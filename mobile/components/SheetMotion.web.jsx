/**
 * How a sheet slides and follows a drag in a browser. CSS moves it off the main thread, and spares
 * the first sheet a megabyte of animation and gesture code. The keyframes are in public/index.html.
 */
import { createContext, use, useMemo, useState } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { DRAG_START, SHEET_ENTER_MS, SHEET_LEAVE_MS, closesSheet } from '@/constants/motion';

const DragContext = createContext(null);

/** Whether the device asks for less motion. The page's own style then stops these animations. */
export function useReducedMotion() {
  const [reduced] = useState(() => matchMedia('(prefers-reduced-motion: reduce)').matches);
  return reduced;
}

/** The view that holds one sheet and its scrim. */
export function SheetLayer({ style, ...props }) {
  return <View style={[style, styles.layer]} {...props} />;
}

/** Fades in, and out once `leaving`. */
export function Fade({ leaving, style, children }) {
  return (
    <View dataSet={{ moves: 'fade' }} style={[style, styles.moves, leaving && styles.fadeOut]}>
      {children}
    </View>
  );
}

/** Slides up, and down once `leaving`. A long drag of its DragHandle calls `onDragAway`. */
export function Slide({ leaving, onDragAway, style, children }) {
  const [dragged, setDragged] = useState(0);
  // A new responder would forget the drag under way.
  const handlers = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (event, { dy }) => setDragged(Math.max(0, dy - DRAG_START)),
        onPanResponderTerminate: () => setDragged(0),
        onPanResponderRelease(event, { dy, vy }) {
          setDragged(0);
          if (dy > DRAG_START && closesSheet(dy, vy * 1000)) onDragAway();
        },
      }).panHandlers,
    [onDragAway],
  );
  const held = dragged > 0 && { transform: `translateY(${dragged}px)`, transitionDuration: '0s' };
  return (
    <View
      dataSet={{ moves: 'slide' }}
      style={[style, styles.moves, leaving ? styles.slideOut : held]}
    >
      <DragContext value={handlers}>{children}</DragContext>
    </View>
  );
}

/** The part of a Slide by which it is dragged. */
export function DragHandle({ children }) {
  return (
    <View style={styles.handle} {...use(DragContext)}>
      {children}
    </View>
  );
}

const EASE_OUT = 'cubic-bezier(0.33, 1, 0.68, 1)';
const LEAVE = { transitionDuration: `${SHEET_LEAVE_MS}ms`, transitionTimingFunction: 'ease-in' };

const styles = StyleSheet.create({
  // Were it only hidden, the browser would scroll it to a focused field that is still sliding in.
  layer: { overflow: 'clip' },
  moves: {
    animationDuration: `${SHEET_ENTER_MS}ms`,
    animationTimingFunction: EASE_OUT,
    transitionProperty: 'opacity, transform',
    transitionDuration: `${SHEET_ENTER_MS}ms`,
    transitionTimingFunction: EASE_OUT,
  },
  fadeOut: { ...LEAVE, opacity: 0 },
  slideOut: { ...LEAVE, transform: 'translateY(100%)' },
  handle: { touchAction: 'none', userSelect: 'none' },
});
