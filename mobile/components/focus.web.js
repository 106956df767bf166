/** Where the keyboard's focus goes as sheets open and close, in a browser. */
import { useEffect, useState } from 'react';

const DOUBLE_ENTER_MS = 450;

/** Props that put a view out of reach of the keyboard and screen readers while a sheet covers it. */
export const coveredProps = (covered) => ({ inert: covered, 'aria-hidden': covered });

// The page turns inert, and so loses its focus, before a sheet whose code is still loading mounts.
let lastFocused = null;
let lastEnterAt = -Infinity;
document.addEventListener('focusin', ({ target }) => (lastFocused = target));
document.addEventListener('pointerdown', () => (lastFocused = null), true);
document.addEventListener(
  'keydown',
  ({ key }) => key === 'Enter' && (lastEnterAt = performance.now()),
  true,
);

function returnFocus(opener) {
  const { activeElement } = document;
  const movedOn = !activeElement.contains(opener) && !activeElement.closest('[inert]');
  if (movedOn) return;
  // A second Enter would press the button that opened the sheet.
  const wait = lastEnterAt + DOUBLE_ENTER_MS - performance.now();
  if (wait > 0) setTimeout(returnFocus, wait, opener);
  else opener.focus({ preventScroll: true });
}

/** Moves focus into a sheet when it comes on top, and back to what opened it when it leaves. */
export function useSheetFocus(ref, onTop, leaving) {
  const [opener] = useState(() => lastFocused);
  useEffect(() => {
    const sheet = ref.current;
    if (onTop && !sheet.contains(document.activeElement)) sheet.focus({ preventScroll: true });
    if (leaving && opener) returnFocus(opener);
  }, [ref, onTop, leaving, opener]);
}
