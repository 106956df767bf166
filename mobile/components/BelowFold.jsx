/** Content that starts out of sight, so it is drawn just after what is in sight. */
import { useDeferredValue } from 'react';

export function BelowFold({ children }) {
  return useDeferredValue(children, null);
}
