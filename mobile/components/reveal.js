/** Scrolls to the field that needs to be seen: the first refused one, or the one in use. */
import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

// Leaves a field's label and the end of the one before it in view.
const ROOM_ABOVE = 64;

/** The function by which a field asks to be seen. */
export const RevealContext = createContext(() => {});

/** `[ref, reveal]`: the ref for a ScrollView, and the value for RevealContext around its content. */
export function useRevealer(givenRef) {
  const ownRef = useRef(null);
  const scrollRef = givenRef ?? ownRef;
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
  return [scrollRef, reveal];
}

/**
 * Reveals the field that the keyboard opens for. Android and browsers do so by themselves, and
 * KeyboardAwareScrollView cannot, since it takes its scroll view to stay where it is.
 */
export function useRevealTyping(reveal) {
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [reveal]);
}

/** A ref for a field's view, which is brought into sight whenever there is a new `reason`. */
export function useRevealFor(reason) {
  const reveal = use(RevealContext);
  const view = useRef(null);
  useEffect(() => {
    if (reason) reveal(view.current);
  }, [reason, reveal]);
  return view;
}
