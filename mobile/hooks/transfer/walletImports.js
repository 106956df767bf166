/** The wallet imports that the couple has made, and undoing one. */
import { createdAtOf } from '@couple-wallet/core/records/merge';
import { callServer, catchUp } from '@/hooks/account';
import { useRecords } from '@/hooks/records';
import { confirm } from '@/hooks/sheets';
import { showToast } from '@/hooks/toasts';
import { t } from '@/locales';

// Ten years of rows can take longer than a usual call.
const UNDO_TIMEOUT_MS = 120_000;

/** Those that can still be undone, the latest first. */
export const useWalletImports = () =>
  useRecords('imports')
    .filter(({ undoneAt }) => !undoneAt)
    .sort((a, b) => (createdAtOf(a) < createdAtOf(b) ? 1 : -1));

/** Asks, and then removes all that an import added, which needs the server. Resolves to whether it did. */
export async function undoWalletImport({ id, count }) {
  const agreed = await confirm({
    title: t('transfer.wallet.undoQuestion'),
    text: t('transfer.wallet.undoText', { count }),
    confirmLabel: t('transfer.wallet.undo'),
    danger: true,
  });
  if (!agreed) return false;
  await callServer({ method: 'DELETE', url: `/wallet/imports/${id}`, timeout: UNDO_TIMEOUT_MS });
  // It is undone by now, and the next poll would bring that anyway.
  await catchUp().catch(() => {});
  showToast(t('transfer.wallet.undone'));
  return true;
}
