/** Saving the wallet as a CSV file. It comes from the store, so it works offline. */
import { categoryName } from '@couple-wallet/core/wallet/categories';
import { ENTRY_KINDS } from '@couple-wallet/core/wallet/entries';
import { readAccount } from '@/hooks/account';
import { readRecords } from '@/hooks/records';
import { refuseUntilComplete, save } from '@/hooks/transfer/exports';
import { getText } from '@/locales';

export const exportWallet = () =>
  save('wallet', 'csv', async () => {
    refuseUntilComplete();
    const { writeWalletCsv } = await import('@couple-wallet/core/wallet/csv');
    const { user, partner } = readAccount();
    const { language } = getText();
    const names = new Map([
      ...readRecords('categories').map((each) => [each.id, categoryName(each, language)]),
      ...[user, partner].map(({ id, displayName }) => [id, displayName]),
    ]);
    const nameOf = (id) => names.get(id);
    const entries = Object.fromEntries(ENTRY_KINDS.map((kind) => [kind, readRecords(kind)]));
    return writeWalletCsv(entries, { category: nameOf, member: nameOf });
  });
