/** The Escape key, which is a browser's way back. */
import { useEffect } from 'react';

/** Runs `action` on Escape. Pass null while it should not. */
export function useBackAction(action) {
  useEffect(() => {
    if (!action) return undefined;
    const onKey = (event) => {
      // While Japanese is being typed, Escape belongs to the conversion.
      const meant = event.key === 'Escape' && !event.isComposing && !event.repeat;
      if (meant) action();
    };
    // Text inputs stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [action]);
}
