/** Lets a computer's keyboard work the keypad. */
import { useEffect, useEffectEvent } from 'react';

/** Calls back with the name of each key pressed, unless the view in `ref` is covered. */
export function useTypedKeys(ref, onKey) {
  const report = useEffectEvent(({ key, repeat, ctrlKey, metaKey, altKey }) => {
    if (!(repeat || ctrlKey || metaKey || altKey || ref.current.closest('[inert]'))) onKey(key);
  });
  useEffect(() => {
    const listener = (event) => report(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
