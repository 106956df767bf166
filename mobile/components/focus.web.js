/** Where the keyboard's focus goes as sheets open and close, in a browser. */
import { useEffect, useState } from 'react';

/** Props that put a view out of reach of the keyboard and screen readers while a sheet covers it. */
export const coveredProps = (covered) => ({ inert: covered, 'aria-hidden': covered });

// The page turns inert, and so loses its focus, before a sheet whose code is still loading mounts.
let lastFocused = null;
document.addEventListener('focusin', ({ target }) => (lastFocused = target));
document.addEventListener('pointerdown', () => (lastFocused = null), true);

/** Moves focus into a sheet when it comes on top, and back to what opened it when it leaves. */
export function useSheetFocus(ref, onTop, leaving) {
  const [opener] = useState(() => lastFocused);
  useEffect(() => {
    const sheet = ref.current;
    if (onTop && !sheet.contains(document.activeElement)) sheet.focus({ preventScroll: true });
    if (leaving) opener?.focus({ preventScroll: true });
  }, [ref, onTop, leaving, opener]);
}
