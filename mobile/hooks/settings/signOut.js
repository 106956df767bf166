/** Signing out at the user's wish. */
import { signOut } from '@/hooks/account';
import { useUnsentPhotos } from '@/hooks/photos/records';
import { readState } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { t } from '@/locales';

const warn = (title, text) =>
  confirm({ title, text, confirmLabel: t('settings.signOut.anyway'), danger: true });

async function askAndSignOut(unsentPhotos) {
  const { unsent, lostCopies } = readState();
  // A photo whose record is still queued is in both counts, so they are not added up.
  const count = Math.max(unsent, unsentPhotos);
  const warnings = [
    count > 0 && [t('settings.signOut.unsentTitle'), t('settings.signOut.unsent', { count })],
    lostCopies.length > 0 && [t('settings.signOut.lostCopyTitle'), t('settings.signOut.lostCopy')],
  ];
  for (const [title, text] of warnings.filter(Boolean)) {
    if (!(await warn(title, text))) return false;
  }
  await signOut();
  return true;
}

/** A function that signs out, asking first if this device alone holds something. It says if it did. */
export function useConfirmedSignOut() {
  const unsentPhotos = useUnsentPhotos();
  return () => askAndSignOut(unsentPhotos);
}
