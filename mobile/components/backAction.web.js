/** A browser's ways back: the Escape key, and Android's Back button where CloseWatcher hears it. */
import { useEffect } from 'react';

/** Runs `action` on either. Pass null while it should not. */
export function useBackAction(action) {
  useEffect(() => {
    if (!action) return undefined;
    const onKey = (event) => {
      if (event.key !== 'Escape') return;
      // While Japanese is being typed, Escape belongs to the conversion.
      if (event.isComposing) return;
      event.preventDefault();
      if (!event.repeat) action();
    };
    // Text inputs stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    const watcher = window.CloseWatcher && new window.CloseWatcher();
    watcher?.addEventListener('close', () => action());
    return () => {
      document.removeEventListener('keydown', onKey, true);
      watcher?.destroy();
    };
  }, [action]);
}
