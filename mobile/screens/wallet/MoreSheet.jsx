/** What a couple does with the wallet now and then: set it up, match the bank, export and import. */
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { openSheet } from '@/hooks/sheets';
import { useTask } from '@/hooks/task';
import { exportWallet } from '@/hooks/wallet/export';
import { useText } from '@/locales';
import WalletSetUp from './WalletSetUp';

export default function MoreSheet() {
  const { t } = useText();
  const exporting = useTask(exportWallet);
  return (
    <Sheet title={t('wallet.more.heading')}>
      <Stack gap="sm">
        <WalletSetUp />
        <Row
          icon="scale"
          tint="teal"
          title={t('wallet.bank.title')}
          note={t('wallet.bank.about')}
          chevron
          onPress={() => openSheet('matchBank')}
        />
        <Row
          icon="share-outline"
          title={t('wallet.more.export')}
          note={t(exporting.busy ? 'common.loading' : 'wallet.more.exportAbout')}
          aria-busy={exporting.busy}
          onPress={exporting.run}
        />
        <Row
          icon="download-outline"
          title={t('transfer.wallet.open')}
          chevron
          onPress={() => openSheet('walletImport')}
        />
      </Stack>
    </Sheet>
  );
}
