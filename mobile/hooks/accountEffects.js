/** What follows the account for as long as the app runs, whichever screen is showing. */
import { useEffect } from 'react';
import { t } from '@/locales';
import { askToKeepStorage } from '@/services/homeScreen';
import { useSessionStatus } from './account';
import { useInviteLinks } from './invite';
import { watchStore } from './records';
import { showToast } from './toasts';

// The one who was left gets a lasting notice on Link instead.
function tellOfOwnUnlink({ me }, { me: before }) {
  const ended = me && !me.partner && before?.partner && before.user.id === me.user.id;
  if (ended && !me.partnerLeft) showToast(t('link.ended'), { tone: 'info' });
}

/** Mounted once. */
export function useAccountEffects() {
  const signedIn = useSessionStatus() === 'signedIn';
  useInviteLinks();
  useEffect(() => watchStore(tellOfOwnUnlink), []);
  useEffect(() => {
    if (signedIn) askToKeepStorage();
  }, [signedIn]);
}
