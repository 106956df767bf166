/** Where the keyboard's focus goes as sheets open and close, on phones. */
import { useEffect, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';

/**
 * Props that put a view out of reach of screen readers while a sheet covers it. A view that could
 * be flattened would have all its children moved each time.
 */
export const coveredProps = (covered) => ({ 'aria-hidden': covered, collapsable: false });

/** Takes the keyboard from a field that a sheet covers, and from a sheet that stops being on top. */
export function useSheetFocus(ref, onTop) {
  const [opener] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    opener?.blur();
  }, [opener]);
  useEffect(() => {
    if (!onTop) Keyboard.dismiss();
  }, [onTop]);
}
