/**
 * Absorbs the second tap of a double tap whose first tap changed what is under the finger, as by
 * closing a sheet or removing a row. Repeated taps on a control that stays are not affected.
 */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 450;
const REACH = 32;

const useShieldStore = create(() => ({ tap: null }));
let lastTap = null;

const timeLeft = (tap) => tap.at + DOUBLE_TAP_MS - performance.now();

/** Remembers where a press landed, and returns that tap. A press by the keyboard lands nowhere. */
export function noteTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  lastTap = pageX || pageY ? { x: pageX, y: pageY, at: performance.now() } : null;
  return lastTap;
}

/** Covers the place of a tap, by default the last, for as long as a second could follow it. */
export function shieldTap(tap = lastTap) {
  if (tap && timeLeft(tap) > 0) useShieldStore.setState({ tap });
}

// In a browser the press would otherwise take the focus from a form's first field.
const keepFocus = (event) => event.preventDefault();

/** Mount it once, over everything else. */
export function DoubleTapShield() {
  const tap = useShieldStore((state) => state.tap);
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => useShieldStore.setState({ tap: null }), timeLeft(tap));
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  return (
    <View
      collapsable={false}
      onMouseDown={keepFocus}
      style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
