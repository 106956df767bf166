/**
 * The rest of a form, drawn while its sheet slides in with the first field. Unlike BelowFold it gives
 * way to no other work, since the finger is on its way there.
 */
import { useEffect, useState } from 'react';

export function AfterFirstFrame({ children }) {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setShown(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return shown && children;
}
