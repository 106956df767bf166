/** The news that the partner ended the couple. */
import { useAppState, usePreferences } from './records';
import { useComplete } from './sync';
import { tellIfRefused } from './toasts';
import { savePreferences } from './writes';

/** `{reason, at, dismiss}` until the user dismisses it on any device; otherwise null. */
export function usePartnerLeft() {
  const left = useAppState(({ me }) => me?.partnerLeft);
  const { seenPartnerLeftAt } = usePreferences();
  const complete = useComplete();
  if (!left || !complete || left.at === seenPartnerLeftAt) return null;
  const dismiss = () => savePreferences({ seenPartnerLeftAt: left.at }).then(tellIfRefused);
  return { ...left, dismiss };
}
