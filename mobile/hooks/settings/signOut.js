/** Signing out at the user's wish. */
import { signOut } from '@/hooks/account';
import { readState } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { t } from '@/locales';

const warn = (title, text) =>
  confirm({ title, text, confirmLabel: t('settings.signOut.anyway'), danger: true });

/** Signs out, asking first if this device alone holds something. Resolves to whether it did. */
export async function askAndSignOut() {
  const { unsent, lostCopies } = readState();
  const warnings = [
    unsent > 0 && [
      t('settings.signOut.unsentTitle'),
      t('settings.signOut.unsent', { count: unsent }),
    ],
    lostCopies.length > 0 && [t('settings.signOut.lostCopyTitle'), t('settings.signOut.lostCopy')],
  ];
  for (const [title, text] of warnings.filter(Boolean)) {
    if (!(await warn(title, text))) return false;
  }
  await signOut();
  return true;
}
