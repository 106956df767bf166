/**
 * Holds back what opens while the app is locked, as by a shortcut or a tapped notice. A form's first
 * field would otherwise raise the keyboard over the keypad. What has once been shown stays.
 */
import { useState } from 'react';
import { useIsLocked } from '@/hooks/lock/state';

export function AfterUnlock({ children }) {
  const locked = useIsLocked();
  const [waiting, setWaiting] = useState(locked);
  if (waiting && !locked) setWaiting(false);
  return waiting ? null : children;
}
