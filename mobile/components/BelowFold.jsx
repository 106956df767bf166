/** Content that starts out of sight, so it is drawn just after what is in sight. */
import { useDeferredValue } from 'react';

/** Only the first drawing waits. A field whose updates waited too would lose what is typed in it. */
export function BelowFold({ children }) {
  return useDeferredValue(true, false) && children;
}
