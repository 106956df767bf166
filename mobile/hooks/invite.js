/** Invites that arrive as links. */
import { findInviteLink } from '@couple-wallet/core/accounts/inviteCode';
import { useEffect } from 'react';
import { t } from '@/locales';
import { watchLinks } from '@/services/inviteLinks';
import { checkServerAddress } from '@/services/serverAddress';
import { dropInvite, holdInvite, loadHeldInvite, useHeldInvite } from '@/store/invite';
import { readAccount, startSession, useAccount } from './account';
import { showProblem, showToast } from './toasts';

export { dropInvite, holdInvite, useHeldInvite };

/** Holds `{server, code}`. It throws a Problem if the server's address is wrong or unsafe. */
export const receiveInvite = ({ server, code }) =>
  holdInvite({ server: checkServerAddress(server).address, code });

async function openLink(url) {
  const invite = findInviteLink(url);
  if (!invite) return;
  await startSession();
  const { linked, couple } = readAccount();
  if (linked) showToast(t('link.alreadyLinked'), { tone: 'info' });
  else if (couple?.invite?.code === invite.code) showToast(t('link.ownInvite'), { tone: 'info' });
  else receiveInvite(invite);
}

/** Holds each invite whose link opens the app, until the user has linked. */
export function useInviteLinks() {
  const { linked } = useAccount();
  const invite = useHeldInvite();
  useEffect(() => {
    loadHeldInvite();
    return watchLinks((url) => openLink(url).catch(showProblem));
  }, []);
  useEffect(() => {
    if (linked && invite) dropInvite();
  }, [linked, invite]);
}
