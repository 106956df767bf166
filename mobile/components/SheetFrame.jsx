/** The panel around a sheet: it slides in over a scrim, follows a drag, and slides away. */
import { useDeferredValue, useEffect, useId, useLayoutEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { SHEET_LEAVE_MS } from '@/constants/motion';
import { noteTap, shieldTap } from './DoubleTapShield';
import { SheetContext } from './Sheet';
import { DragHandle, Fade, SheetLayer, Slide, useReducedMotion } from './SheetMotion';
import { coveredProps, useSheetFocus } from './focus';
import { makeStyles } from './theme';

/**
 * Calls `onGone` once it has slid away after `leaving` turned true.
 * @param roomAbove the height of what shows at the top of the screen, which the sheet stays under
 */
export function SheetFrame({ onTop, leaving, roomAbove, onGone, children, ...controls }) {
  const { setDirty, close, requestClose } = controls;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const panel = useRef(null);
  const titleId = useId();

  // In step with the page below, which takes focus again only once it is uncovered.
  const left = useDeferredValue(leaving);

  useSheetFocus(panel, onTop, left);
  useLayoutEffect(() => shieldTap(), [leaving]);
  useEffect(() => {
    if (!left) return undefined;
    const timer = setTimeout(onGone, still ? 0 : SHEET_LEAVE_MS);
    return () => clearTimeout(timer);
  }, [left, onGone, still]);

  function pressOutside(event) {
    noteTap(event);
    requestClose();
  }

  return (
    <SheetLayer
      {...coveredProps(leaving ? left : !onTop)}
      style={[
        styles.layer,
        { paddingTop: insets.top + Math.max(SPACE.xl, roomAbove) },
        leaving && styles.untouchable,
      ]}
    >
      <Fade leaving={leaving} style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={pressOutside} style={styles.outside} />
      </Fade>
      <Slide leaving={leaving} onDragAway={requestClose} style={styles.slider}>
        <View
          ref={panel}
          role="dialog"
          aria-modal
          aria-labelledby={titleId}
          tabIndex={-1}
          onAccessibilityEscape={requestClose}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <SheetContext value={{ titleId, setDirty, close, requestClose, DragHandle }}>
            {children}
          </SheetContext>
        </View>
      </Slide>
    </SheetLayer>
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
