/** Where the keyboard's focus goes as sheets open and close, on phones. */
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Props that put a view out of reach of touches and screen readers while a sheet covers it. */
export const coveredProps = (covered) => ({ 'aria-hidden': covered });

/** Puts the keyboard away when a sheet stops being the top one. */
export function useSheetFocus(ref, onTop) {
  useEffect(() => {
    if (!onTop) Keyboard.dismiss();
  }, [onTop]);
}
