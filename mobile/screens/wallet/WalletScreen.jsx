/** The Wallet tab. */
import { Screen } from '@/components/Screen';
import { useText } from '@/locales';

export default function WalletScreen() {
  const { t } = useText();
  return <Screen title={t('common.tabs.Wallet')} />;
}
