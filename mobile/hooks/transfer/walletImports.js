/** The wallet imports that the couple has made, and undoing one. */
import { createdAtOf } from '@couple-wallet/core/records/merge';
import { loadAllRecords, useRecords } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { showProblem, showToast } from '@/hooks/toasts';
import { changeOrThrow } from '@/hooks/writes';
import { t } from '@/locales';

/** Those that can still be undone, the latest first. */
export const useWalletImports = () =>
  useRecords('imports')
    .filter(({ undoneAt }) => !undoneAt)
    .sort((a, b) => (createdAtOf(a) < createdAtOf(b) ? 1 : -1));

/** Asks, and then removes all that an import added. Resolves to whether it did. */
export async function undoWalletImport({ id, count }) {
  const agreed = await confirm({
    title: t('transfer.wallet.undoQuestion'),
    text: t('transfer.wallet.undoText', { count }),
    confirmLabel: t('transfer.wallet.undo'),
    danger: true,
  });
  if (!agreed) return false;
  try {
    await loadAllRecords();
    await changeOrThrow('undoImport', { id });
    showToast(t('transfer.wallet.undone'));
    return true;
  } catch (problem) {
    showProblem(problem);
    return false;
  }
}
