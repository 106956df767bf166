/** What each sort of entry is called, and its icon and tint. */
import { isImportOffset } from '@couple-wallet/core/transfer/importedEntries';
import { isCorrection, isRefund } from '@couple-wallet/core/wallet/totals';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { useCategories } from './categories';

/** A function that gives `{label, icon, tint}` for `(kind, entry)`, and for a recurring entry too. */
export function useEntryLook() {
  const { t } = useText();
  const categories = useCategories();
  return (kind, entry) => {
    if (kind === 'repayments') {
      const label = t(`wallet.sorts.${entry.toWallet ? 'toWallet' : 'payBack'}`);
      return { label, icon: 'swap-horizontal' };
    }
    if (isCorrection(entry)) {
      const key = `wallet.sorts.${entry.corrects ?? 'correction'}`;
      return { label: t(isImportOffset(entry) ? 'transfer.wallet.offset' : key), icon: 'scale' };
    }
    if (kind === 'expenses') return categories.find(entry.categoryId);
    if (!isRefund(entry)) return { label: t('wallet.deposit'), icon: 'wallet', tint: 'green' };
    const { label, tint } = categories.find(entry.categoryId);
    return { label: joined(t('wallet.sorts.refund'), label), icon: 'return-down-back', tint };
  };
}
