/** Signing out at the user's wish. */
import { signOut } from '@/hooks/account';
import { readState } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { t } from '@/locales';

/** Signs out, asking first if that would lose unsent changes. Resolves to whether it did. */
export async function askAndSignOut() {
  const { unsent } = readState();
  const sure =
    unsent === 0 ||
    (await confirm({
      title: t('settings.signOut.unsentTitle'),
      text: t('settings.signOut.unsent', { count: unsent }),
      confirmLabel: t('settings.signOut.anyway'),
      danger: true,
    }));
  if (sure) await signOut();
  return Boolean(sure);
}
