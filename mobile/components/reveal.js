/** Scrolls a sheet to the field that needs to be seen: the first refused one, or the one in use. */
import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

// Leaves a field's label and the end of the one before it in view.
const ROOM_ABOVE = 64;

/** The function by which a field with an error asks to be seen. */
export const RevealContext = createContext(() => {});

/** Gives the value for RevealContext around the content of this ScrollView. */
export function useRevealer(scrollRef) {
  const asked = useRef(false);
  const reveal = useCallback(
    (node) => {
      const scroll = scrollRef.current;
      if (!node || !scroll || asked.current) return;
      // Errors arrive together, and the first in the form wins.
      asked.current = true;
      queueMicrotask(() => (asked.current = false));
      node.measureLayout(
        scroll.getInnerViewRef(),
        (x, y) => scroll.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) }),
        () => {},
      );
    },
    [scrollRef],
  );

  // Android and browsers follow the caret by themselves.
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [reveal]);
  return reveal;
}

/** A ref for a field's view, which is brought into sight when the field gets an error. */
export function useRevealOnError(error) {
  const reveal = use(RevealContext);
  const view = useRef(null);
  useEffect(() => {
    if (error) reveal(view.current);
  }, [error, reveal]);
  return view;
}
